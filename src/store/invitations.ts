import {
  acceptInvitationCall,
  createInvitationCall,
  previewInvitationCall,
  withdrawInvitationCall,
} from '../../domain/patients/invitation';
import {watchOpenInvitations} from '../services/patients/invitations';
import {api, fromServer} from './api';
import {live} from './live';

export const {
  useOpenInvitationsQuery,
  useCreateInvitationMutation,
  useWithdrawInvitationMutation,
  useInvitationPreviewQuery,
  useAcceptInvitationMutation,
} = api.injectEndpoints({
  endpoints: build => ({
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
