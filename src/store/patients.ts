import {
  archivePatientCall,
  restorePatientCall,
} from '../../domain/messages/calls';
import {
  acceptInvitationCall,
  createInvitationCall,
  previewInvitationCall,
  withdrawInvitationCall,
} from '../../domain/patients/invitation';
import {watchOpenInvitations} from '../services/patients/invitations';
import {
  countPatients,
  watchFirstSessions,
  watchLastFiled,
  watchNewestPatient,
  watchPatient,
  watchPatients,
} from '../services/patients/patients';
import {api, fromServer, fromService} from './api';
import {live} from './live';

export const {
  usePatientsQuery,
  usePatientQuery,
  useFirstSessionsQuery,
  useNewestPatientQuery,
  useLastFiledQuery,
  usePatientCountQuery,
  useArchivePatientMutation,
  useRestorePatientMutation,
  useOpenInvitationsQuery,
  useCreateInvitationMutation,
  useWithdrawInvitationMutation,
  useInvitationPreviewQuery,
  useAcceptInvitationMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    patients: build.query({
      ...live(watchPatients),
      // Each search is a listener of its own.
      keepUnusedDataFor: 5,
    }),
    patient: build.query(live(watchPatient)),
    firstSessions: build.query(live(watchFirstSessions)),
    newestPatient: build.query(live(watchNewestPatient)),
    lastFiled: build.query(live(watchLastFiled)),
    patientCount: build.query(fromService(countPatients)),
    archivePatient: build.mutation(fromServer(archivePatientCall)),
    restorePatient: build.mutation(fromServer(restorePatientCall)),
    openInvitations: build.query(live(watchOpenInvitations)),
    createInvitation: build.mutation(fromServer(createInvitationCall)),
    withdrawInvitation: build.mutation(fromServer(withdrawInvitationCall)),
    invitationPreview: build.query({
      ...fromServer(previewInvitationCall),
      keepUnusedDataFor: 0,
    }),
    acceptInvitation: build.mutation(fromServer(acceptInvitationCall)),
  }),
});
