import {
  authorFieldOf,
  sealedCollection,
  sealedNames,
  timeFieldOf,
} from '../../domain/sealing/collections';

function syncQueriesOf(name) {
  const {path, key} = sealedCollection(name);
  const owner = key === 'owner' ? `${authorFieldOf(name)} ` : '';
  const orders =
    timeFieldOf(name) === 'sentAt' ? ['sentAt'] : ['at', 'changedAt'];
  return path === 'share'
    ? [`${name}: therapistId patientId`]
    : orders.map(field => `${name}: ${owner}-${field}`);
}

/**
 * Every query that filters or sorts, by the file that makes it. A bare field is
 * compared for equality; `+` and `-` mark the one that is sorted or ranged over, and its direction.
 */
export const QUERIES = {
  'functions/src/account/measureStorage.ts': [
    'users: storageFull',
    'rooms: +closesAt',
    'files: +changedAt',
    'files: ownerId +size',
    ...sealedNames(({path}) => path !== 'share').flatMap(name => {
      // A star marks a collection group. A sum needs the index that a sort would.
      const all = sealedCollection(name).path === 'thread' ? `*${name}` : name;
      return [
        `${all}: +${timeFieldOf(name)}`,
        `${all}: ${authorFieldOf(name)} +size`,
      ];
    }),
  ],
  'functions/src/account/names.ts': [
    'threads: patientId +patientName',
    'threads: therapistId +therapistName',
    'bookings: patientId status',
    'bookings: therapistId status',
  ],
  'functions/src/booking/limits.ts': [
    'bookings: therapistId patientId status +startAt',
  ],
  'functions/src/booking/onBookingEnd.ts': [
    'bookings: status proposal.withdrawn',
    'bookings: status +startAt',
    'bookings: therapistId status +startAt',
  ],
  'functions/src/call/rooms.ts': ['rooms: +closesAt'],
  'functions/src/collections/queries.ts': [
    'carePlans: threadId status',
    'carePlans: patientId status',
    'carePlans: therapistId status',
  ],
  'functions/src/core/auditLog.ts': ['auditLog: subjectId action -at'],
  'functions/src/support/desk/facts.ts': ['payouts: therapistId -createdAt'],
  'functions/src/support/desk/listCases.ts': [
    'supportCases: status +createdAt',
    'supportCases: status takenBy.id +createdAt',
    'supportCases: status -closedAt',
  ],
  'functions/src/support/desk/lookUp.ts': [
    'payments: receiptNumber',
    'bookings: patientId status -startAt',
    'bookings: therapistId status -startAt',
  ],
  'functions/src/support/desk/moneyCases.ts': [
    'supportCases: bookingId kind',
    'payments: refund.status',
    'payments: dispute',
    'payouts: status',
  ],
  'functions/src/support/desk/rows.ts': [
    'supportCases: userId kind -createdAt',
    'supportCases: aboutId -createdAt',
    'supportCases: bookingId',
  ],
  'functions/src/directory/matchInputs.ts': ['threads: patientId'],
  'functions/src/sealing/sweepFiles.ts': ['files: uses +changedAt'],
  'functions/src/support/health/countWeeks.ts': [
    'users: +createdAt',
    'bookings: +createdAt',
    'weeklyTotals: stale',
    'weeklyTotals: -week',
  ],
  'functions/src/support/health/mailOperator.ts': ['supportCases: announced'],
  'functions/src/support/health/readStatus.ts': [
    'payments: +mailReceiptAt',
    'payments: refund.status',
    'notifications: +mailingSince',
    'therapistProfiles: +waitingSince',
    'supportCases: status +createdAt',
  ],
  'functions/src/support/health/signUps.ts': ['users: role +createdAt'],
  'functions/src/support/health/totals.ts': [
    'bookings: status +createdAt',
    'bookings: status +startAt',
    'bookings: patientId status +createdAt',
    'bookings: patientId status +startAt',
    'payments: +paidAt',
  ],
  'functions/src/messages/lastMessage.ts': ['messages: senderId -sentAt'],
  'functions/src/messages/sessionSummary.ts': [
    'bookings: therapistId patientId status +startAt',
    'bookings: therapistId patientId status -startAt',
  ],
  'functions/src/messages/threadAccess.ts': [
    'threads: closedBy',
    'threads: patientId',
    'threads: therapistId',
  ],
  'functions/src/migrations/attributeCancellations.ts': [
    'auditLog: details.verdict',
    'bookings: therapistId status +startAt',
  ],
  'functions/src/migrations/closeThreads.ts': [
    'therapistProfiles: status',
    'users: +deletedAt',
    'threads: +endedAt',
  ],
  'functions/src/migrations/markPurgedAccounts.ts': ['auditLog: action'],
  'functions/src/notices/inbox.ts': [
    'notifications: userId read -createdAt',
    'notifications: userId kind read',
    'notifications: params.bookingId read',
    'notifications: params.planId read',
  ],
  'functions/src/notices/mail.ts': ['notifications: +mailAt'],
  'functions/src/notices/messages.ts': [
    'notifications: userId params.threadId',
  ],
  'functions/src/notices/reminders.ts': ['bookings: status +startAt'],
  'functions/src/record/patients/issueInvitation.ts': [
    'invitations: therapistId status -expiresAt',
  ],
  'functions/src/payments/charges/failedRefunds.ts': [
    'payments: refund.status',
  ],
  'functions/src/payments/charges/sweepPayments.ts': [
    'payments: +settleAt',
    'payments: +mailReceiptAt',
    'savedCards: +settleAt',
  ],
  'functions/src/payments/earnings/addTransfer.ts': [
    'payments: therapistId currency share',
    'payments: therapistId currency share livemode',
  ],
  'functions/src/payments/earnings/gatherPayouts.ts': ['earnings: +owedMinor'],
  'functions/src/payments/earnings/transfers.ts': ['payouts: batch'],
  'functions/src/plans/advancePlans.ts': ['carePlans: +dueAt'],
  'functions/src/plans/settleTimeOff.ts': [
    'carePlans: therapistId status',
    'bookings: therapistId status +startAt',
    'schedules: +timeOff.start',
  ],
  'functions/src/scheduling/slots/newPatients.ts': [
    'bookings: patientId therapistId status',
    'bookings: patientId firstMeeting',
  ],
  'functions/src/plans/endPlans.ts': [
    'bookings: patientId status +startAt',
    'bookings: therapistId status +startAt',
  ],
  'functions/src/privacy/accountClosureMail.ts': [
    'bookings: patientId status +startAt',
    'bookings: therapistId status +startAt',
  ],
  'functions/src/privacy/accountClosureTerms.ts': [
    'bookings: patientId status +startAt',
    'bookings: therapistId status +startAt',
    'earnings: therapistId +owedMinor',
    'clinicalNotes: therapistId +updatedAt',
  ],
  'functions/src/privacy/creditors.ts': [
    'payments: patientId refund.status',
    'payments: patientId +openCases',
    'payments: therapistId dispute',
    'payments: therapistId +openCases',
    'payouts: therapistId +markedAt',
  ],
  'functions/src/privacy/purge.ts': ['users: +deletedAt'],
  'functions/src/privacy/purgeCases.ts': [
    'supportCases: aboutId',
    'supportCases: userId +closedAt',
    'caseMessages: caseId',
  ],
  'functions/src/scheduling/calendar/events.ts': [
    'bookings: therapistId status +startAt',
  ],
  'functions/src/scheduling/slots/patientSchedule.ts': [
    'bookings: patientId status +startAt',
    'carePlans: patientId status',
  ],
  'functions/src/scheduling/slots/waitingList.ts': [
    'waitingList: therapistId',
    'waitingList: +dueAt',
  ],
  'functions/src/support/cases/askForHelp.ts': [
    'supportCases: userId status',
    'supportCases: shownTo kind status',
  ],
  'functions/src/support/cases/ownCases.ts': [
    'supportCases: shownTo -createdAt',
  ],
  'functions/src/support/cases/messages.ts': ['caseMessages: caseId party'],
  'functions/src/verification/applyRevision.ts': [
    'therapistProfiles: unsettled',
  ],
  'functions/src/verification/files.ts': [
    'credentialFiles: +discardAt',
    'credentialFiles: ownerId +discardAt',
  ],
  'functions/src/verification/reports.ts': [
    'reports: +report.createdAt',
    'reports: report.therapistId +report.createdAt',
  ],
  'functions/src/verification/review.ts': ['therapistProfiles: licenseKeys'],
  'src/services/call/signalling.ts': ['signals: +sentAt'],
  'src/services/messages/threads.ts': [
    'threads: patientId -createdAt',
    'threads: therapistId -createdAt',
    'threads: patientId -changedAt',
    'threads: therapistId -changedAt',
  ],
  'src/services/record/intake/offers.ts': [
    'intakeOffers: therapistId -version',
    'intakeOffers: therapistId version',
  ],
  'src/services/payments/earnings.ts': [
    'earnings: therapistId +month',
    'earnings: therapistId +owedMinor',
    'payouts: therapistId -createdAt',
    'payments: therapistId month',
    'payments: therapistId +openCases',
    'payments: therapistId +payableAt',
  ],
  'src/services/record/patients/invitations.ts': [
    'invitations: therapistId id',
    'invitations: therapistId status -expiresAt',
  ],
  'src/services/payments/payments.ts': [
    'patientPayments: patientId status',
    'patientPayments: patientId -paidAt',
  ],
  'src/services/plans/plans.ts': [
    'carePlans: therapistId patientId status',
    'carePlans: patientId status',
    'carePlans: therapistId status',
  ],
  'src/services/scheduling/waitingList.ts': [
    'waitingList: patientId therapistId',
  ],
  'src/services/verification/profile.ts': [
    'therapistProfiles: +waitingSince',
    'therapistProfiles: status +sortName',
    'therapistProfiles: nameKeys',
  ],
  'src/services/notices/notices.ts': [
    'notifications: userId -createdAt',
    'notifications: userId read -createdAt',
  ],
  'src/services/booking/proposals.ts': [
    'bookings: therapistId status proposal.withdrawn',
  ],
  'src/services/booking/sessions.ts': [
    'bookings: patientId status +startAt',
    'bookings: patientId status -startAt',
    'bookings: therapistId status +startAt',
    'bookings: therapistId status -startAt',
    'bookings: therapistId patientId status +startAt',
    'bookings: therapistId patientId status -startAt',
  ],
  'src/services/sealing/documents.ts': sealedNames().flatMap(syncQueriesOf),
  'src/services/sealing/lists.ts': ['assistantMessages: patientId -at'],
};
