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
import {
  watchInvitation,
  watchOpenInvitations,
} from '../services/patients/invitations';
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
import {fromServerOrSeen} from './lostReply';

const filing = (call: typeof archivePatientCall, archived: boolean) =>
  fromServerOrSeen(
    call,
    (services, {patientId}) => watchPatient(services, patientId),
    ([thread]) => thread?.archived === archived,
  );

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
    archivePatient: build.mutation(filing(archivePatientCall, true)),
    restorePatient: build.mutation(filing(restorePatientCall, false)),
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
