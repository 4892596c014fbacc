import {
  archivePatientCall,
  restorePatientCall,
} from '../../../domain/messages/calls';
import {
  acceptInvitationCall,
  createInvitationCall,
  previewInvitationCall,
  withdrawInvitationCall,
} from '../../../domain/record/patients/invitation';
import {
  watchInvitation,
  watchOpenInvitations,
} from '../../services/record/patients/invitations';
import {watchPatient} from '../../services/record/patients/patients';
import {api, fromServer} from '../api';
import {live} from '../live';
import {fromServerOrSeen} from '../lostReply';

const archiving = (call: typeof archivePatientCall, archived: boolean) =>
  fromServerOrSeen(
    call,
    (services, {patientId}) => watchPatient(services, patientId),
    thread => thread?.archived === archived,
  );

export const {
  useArchivePatientMutation,
  useRestorePatientMutation,
  useOpenInvitationsQuery,
  useCreateInvitationMutation,
  useWithdrawInvitationMutation,
  useInvitationPreviewQuery,
  useAcceptInvitationMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    archivePatient: build.mutation(archiving(archivePatientCall, true)),
    restorePatient: build.mutation(archiving(restorePatientCall, false)),
    openInvitations: build.query(live(watchOpenInvitations)),
    createInvitation: build.mutation(fromServer(createInvitationCall)),
    withdrawInvitation: build.mutation(
      fromServerOrSeen(
        withdrawInvitationCall,
        watchInvitation,
        ([invitation]) => invitation?.status === 'withdrawn',
      ),
    ),
    invitationPreview: build.query({
      ...fromServer(previewInvitationCall),
      keepUnusedDataFor: 0,
    }),
    acceptInvitation: build.mutation(fromServer(acceptInvitationCall)),
  }),
});
