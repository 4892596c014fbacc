/** Why a checkout ended with nothing charged. */
export type CheckoutFailure =
  'slotTaken' | 'holdExpired' | 'cardDeclined' | 'therapistUnavailable';

export type BookingRefusal =
  | CheckoutFailure
  | 'ownSessionOverlaps'
  | 'paymentIncomplete'
  | 'paymentInProgress'
  | 'paymentsUnavailable'
  | 'refundChanged'
  | 'tooLateToCancel';
