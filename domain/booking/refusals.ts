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
  | 'paymentsUnavailable'
  | 'refundChanged'
  | 'sessionChanged'
  | 'tooLateToCancel'
  | 'tooLateToMove'
  | 'tooSoon';
