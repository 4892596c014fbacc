import {
  blockPatientCall,
  unblockPatientCall,
} from '../../domain/messages/calls';
import {
  flagReplyCall,
  reportPatientCall,
} from '../../domain/support/supportCase';
import {api, fromServer} from './api';

export const {
  useFlagReplyMutation,
  useReportPatientMutation,
  useBlockPatientMutation,
  useUnblockPatientMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    flagReply: build.mutation(fromServer(flagReplyCall)),
    reportPatient: build.mutation(fromServer(reportPatientCall)),
    blockPatient: build.mutation(fromServer(blockPatientCall)),
    unblockPatient: build.mutation(fromServer(unblockPatientCall)),
  }),
});
