/**
 * Every query that filters or sorts, by the file that makes it. A bare field is
 * compared for equality; `+` and `-` mark the one that is sorted or ranged over, and its direction.
 */
export const QUERIES = {
  'functions/src/account/names.ts': [
    'threads: patientId +patientName',
    'threads: therapistId +therapistName',
    'bookings: patientId status',
    'bookings: therapistId status',
  ],
  'functions/src/audit/auditLog.ts': ['auditLog: subjectId action -at'],
  'functions/src/booking/cancel.ts': [
    'bookings: patientId status +startAt',
    'bookings: therapistId status +startAt',
  ],
  'functions/src/booking/failedRefunds.ts': ['payments: refund.status'],
  'functions/src/booking/jobs.ts': [
    'payments: +settleAt',
    'payments: +mailReceiptAt',
    'bookings: status +startAt',
  ],
  'functions/src/booking/patientSchedule.ts': [
    'bookings: patientId status +startAt',
    'carePlans: patientId status',
  ],
  'functions/src/booking/proposalLimit.ts': [
    'bookings: therapistId patientId status +startAt',
  ],
  'functions/src/calendar/events.ts': ['bookings: therapistId status +startAt'],
  'functions/src/call/rooms.ts': ['rooms: +closesAt'],
  'functions/src/earnings/gatherPayouts.ts': [
    'payments: therapistId currency share',
    'earnings: +owedMinor',
  ],
  'functions/src/earnings/payouts.ts': ['payouts: batch'],
  'functions/src/invitations/issue.ts': [
    'invitations: therapistId status -expiresAt',
  ],
  'functions/src/matching/leftTherapists.ts': ['threads: patientId +endedAt'],
  'functions/src/messages/noteLastMessage.ts': ['messages: -sentAt'],
  'functions/src/migrations/closeThreads.ts': [
    'therapistProfiles: status',
    'users: +deletedAt',
    'threads: +endedAt',
  ],
  'functions/src/notices/inbox.ts': [
    'notifications: userId read -createdAt',
    'notifications: params.bookingId read',
    'notifications: params.planId read',
  ],
  'functions/src/notices/mail.ts': ['notifications: +mailAt'],
  'functions/src/notices/messages.ts': [
    'notifications: userId params.threadId',
  ],
  'functions/src/notices/reminders.ts': ['bookings: status +startAt'],
  'functions/src/plans/index.ts': ['carePlans: +dueAt'],
  'functions/src/plans/plans.ts': [
    'carePlans: threadId status',
    'carePlans: patientId status',
    'carePlans: therapistId status',
  ],
  'functions/src/rights/creditors.ts': [
    'payments: patientId refund.status',
    'payments: therapistId dispute',
    'payouts: therapistId +markedAt',
  ],
  'functions/src/rights/purge.ts': ['users: +deletedAt'],
  'functions/src/rights/purgedAccounts.ts': ['auditLog: action'],
  'functions/src/rights/terms.ts': [
    'bookings: patientId status +startAt',
    'bookings: therapistId status +startAt',
    'earnings: therapistId +owedMinor',
    'clinicalNotes: therapistId +updatedAt',
  ],
  'functions/src/threads/settleThreads.ts': [
    'threads: closedBy',
    'threads: patientId',
    'threads: therapistId',
  ],
  'functions/src/threads/linkPeople.ts': [
    'bookings: therapistId patientId status +startAt',
    'bookings: therapistId patientId status -startAt',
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
  'functions/src/verification/settle.ts': ['therapistProfiles: unsettled'],
  'functions/src/waiting/index.ts': ['waitingList: +dueAt'],
  'functions/src/waiting/waitingList.ts': ['waitingList: therapistId'],
  'src/services/call/signalling.ts': ['signals: +sentAt'],
  'src/services/clinicalRecord.ts': ['bookings: therapistId patientId'],
  'src/services/conversations.ts': [
    'threads: patientId -lastMessageAt',
    'threads: therapistId -lastMessageAt',
    'threads: patientId unreadBy',
    'threads: therapistId unreadBy',
  ],
  'src/services/earnings.ts': [
    'earnings: therapistId +month',
    'payouts: therapistId -createdAt',
    'payments: therapistId month',
  ],
  'src/services/invitations.ts': ['invitations: therapistId status -expiresAt'],
  'src/services/patients.ts': [
    'threads: therapistId -filedAt',
    'threads: therapistId archived -filedAt',
    'threads: therapistId nameKeys',
    'threads: therapistId patientId',
    'threads: therapistId +sortName',
    'threads: therapistId +firstSessionAt',
    'threads: therapistId -createdAt',
  ],
  'src/services/payments.ts': [
    'payments: patientId status',
    'payments: patientId -paidAt',
  ],
  'src/services/plans.ts': [
    'carePlans: patientId status',
    'carePlans: therapistId status',
  ],
  'src/services/waitingList.ts': ['waitingList: patientId therapistId'],
  'src/services/profile.ts': [
    'therapistProfiles: +waitingSince',
    'therapistProfiles: status +sortName',
    'therapistProfiles: nameKeys',
  ],
  'src/services/notices.ts': [
    'notifications: userId -createdAt',
    'notifications: userId read -createdAt',
  ],
  'src/services/risk/risk.ts': ['messages: +sentAt'],
  'src/services/sessions.ts': [
    'bookings: patientId status +startAt',
    'bookings: patientId status -startAt',
    'bookings: therapistId status +startAt',
    'bookings: therapistId status -startAt',
    'bookings: therapistId patientId status +startAt',
    'bookings: therapistId patientId status -startAt',
  ],
  'src/services/vault/documents.ts': [
    'messages: -sentAt',
    'journalEntries: patientId -at',
    'assistantMessages: patientId -at',
    'clinicalNotes: therapistId patientId -at',
    'safetyPlans: patientId -at',
    'emergencyDetails: therapistId patientId',
    'moodSummaries: therapistId patientId',
  ],
};
