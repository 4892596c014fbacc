import {
  archivePatientCall,
  closeThreadCall,
  reopenThreadCall,
  restorePatientCall,
} from '../../domain/messages/calls';
import {api, fromServer} from './api';

export const {
  useArchivePatientMutation,
  useRestorePatientMutation,
  useCloseThreadMutation,
  useReopenThreadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    archivePatient: build.mutation(fromServer(archivePatientCall)),
    restorePatient: build.mutation(fromServer(restorePatientCall)),
    closeThread: build.mutation(fromServer(closeThreadCall)),
    reopenThread: build.mutation(fromServer(reopenThreadCall)),
  }),
});
