export const en = {
  booked: {title: 'Session booked', body: 'You have a session on {when}.'},
  confirmedLate: {
    title: 'Your session was confirmed late',
    body: 'It is on {when}. If it no longer suits you, cancel it free before it starts.',
  },
  cancelled: {
    title: 'Session cancelled',
    body: 'Your session on {when} was cancelled.',
  },
  refunded: {
    title: 'Refund sent',
    body: 'It is going back to your card. Your bank may take a few days to show it.',
  },
  paymentReviewed: {
    title: 'We reviewed a session’s payment',
    body: 'See what you now earn for it.',
  },
  refundFailed: {
    title: 'Your refund is delayed',
    body: 'We could not return it to your card. We still owe it to you.',
  },
  reminderDay: {
    title: 'A reminder of your session',
    body: 'It is on {when}.',
  },
  reminderSoon: {
    title: 'Your session is about to start',
    body: 'You can join now. It is on {when}.',
  },
  awaited: {
    title: 'Someone is waiting for you',
    body: 'The other person has joined your session.',
  },
  message: {
    title: 'You have a new message',
    body: 'Open the conversation to read it.',
  },
  profileApproved: {
    title: 'Your credentials are verified',
    body: 'The review is over and all is in order.',
  },
  profileRejected: {
    title: 'Your profile needs changes',
    body: 'See what is missing and send it again.',
  },
  profileSuspended: {
    title: 'Your profile is no longer shown',
    body: 'Home has the reason, and what changes.',
  },
  profileReinstated: {
    title: 'Your profile is shown again',
    body: 'People can write to you and book you again.',
  },
  lowAvailability: {
    title: 'You are out of free hours',
    body: 'No one can book you in the next {days} days. Open more hours if you like.',
  },
  moved: {title: 'Your session has a new time', body: 'It is now on {when}.'},
  timeProposed: {
    title: 'You are offered another time',
    body: 'It would be on {when}. Accept it, or cancel at no cost.',
  },
  keepAsked: {
    title: 'You are asked to keep a time',
    body: 'They would like the session to stay on {when}. See if you can make it.',
  },
  timeKept: {
    title: 'Your session keeps its time',
    body: 'It no longer needs to move. It is on {when}.',
  },
  sessionOffered: {
    title: 'You are offered a session',
    body: 'It would be on {when}. Look at it and decide.',
  },
  offerLapsed: {
    title: 'An offered session is off',
    body: 'It was to be on {when}.',
  },
  planProposed: {
    title: 'You are offered a regular hour',
    body: 'It would start on {when}. Look at the plan and decide.',
  },
  planAccepted: {title: 'Your plan was accepted', body: 'It starts on {when}.'},
  planLapsed: {
    title: 'A proposed plan is off',
    body: 'It was to start on {when}. Its hours are free again.',
  },
  planEnded: {
    title: 'A plan was ended',
    body: 'Its unpaid hours are free again.',
  },
  planSkipped: {
    title: 'A week with no session',
    body: 'There is no session on {when}. The plan goes on: check its dates.',
  },
  planLastSkipped: {
    title: 'A plan has ended',
    body: 'There is no session on {when}, and the plan has no more dates.',
  },
  planPaymentDue: {
    title: 'Pay for your next session',
    body: 'It is on {when}. We keep the hour for you until a day before.',
  },
  planChargeComing: {
    title: 'Your next session will pay for itself',
    body: 'We’ll charge your card on {when}. Until then you can skip it or turn automatic payment off.',
  },
  planChargeFailed: {
    title: 'We couldn’t charge your next session',
    body: 'It is on {when}. Pay in the app: we keep the hour for you until a day before.',
  },
  planChargeNeedsApproval: {
    title: 'Your bank asks you to confirm a payment',
    body: 'Your session is on {when}. Pay in the app: we keep the hour for you until a day before.',
  },
  planHourReleased: {
    title: 'An unpaid hour was released',
    body: 'There is no session on {when}.',
  },
  planClockChange: {
    title: 'The clock change moves your sessions',
    body: 'The next one is on {when}.',
  },
  hourOpened: {
    title: 'An hour has opened',
    body: 'The profile you were waiting for has free hours. They go to whoever books first.',
  },
  caseAsked: {
    title: 'Amaina’s team wrote to you',
    body: 'Read their message in Help. You can answer there.',
  },
  caseReplied: {
    title: 'Amaina’s team has replied',
    body: 'Read their reply in Help.',
  },
  caseClosed: {title: 'We closed a case', body: 'See in Help how it ended.'},
  payoutBounced: {
    title: 'The bank returned a transfer',
    body: 'Check and save your bank account so that we can send it again.',
  },
  payoutAccountNeeded: {
    title: 'We couldn’t send your earnings',
    body: 'We need a working bank account. Save one, and they will go in the next transfer.',
  },
  invitationAccepted: {
    title: 'Your invitation was accepted',
    body: 'You can now write to each other, and they can book you.',
  },
  tasksChanged: {
    title: 'There is news for you',
    body: 'Open it in Amaina when you have a moment.',
  },
  taskReminder: {
    title: 'A moment for you',
    body: 'If it suits you, there is something for you in Amaina. No hurry.',
  },
  summaryShared: {
    title: 'Something was shared with you',
    body: 'Open it in Amaina to see it.',
  },
  therapistUnavailable: {
    title: 'Someone you talked with is no longer available',
    body: 'See what happens next. We can help you find someone else.',
  },
};
