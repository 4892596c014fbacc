/** Why a checkout ended with nothing charged. */
export type CheckoutFailure =
  | 'slotTaken'
  | 'holdExpired'
  | 'cardDeclined'
  | 'consentMissing'
  | 'therapistUnavailable'
  | 'planHourGone';

export type BookingRefusal =
  | CheckoutFailure
  | 'hoursAreOpen'
  | 'ownSessionOverlaps'
  | 'paymentIncomplete'
  | 'paymentInProgress'
  | 'paymentRefunded'
  | 'paymentsUnavailable'
  | 'refundChanged'
  | 'sessionChanged'
  | 'tooLateToCancel'
  | 'tooLateToMove'
  | 'tooSoon';
