import type {LimitRefusal} from './limits';

/** Why a checkout ended with nothing charged. */
export type CheckoutFailure =
  | 'slotTaken'
  | 'ownSessionOverlaps'
  | 'holdExpired'
  | 'cardDeclined'
  | 'consentMissing'
  | 'therapistUnavailable'
  | 'planHourGone';

export type BookingRefusal =
  | CheckoutFailure
  | LimitRefusal
  | 'hoursAreOpen'
  | 'paymentIncomplete'
  | 'paymentInProgress'
  | 'paymentRefunded'
  | 'paymentsUnavailable'
  | 'refundChanged'
  | 'sessionChanged'
  | 'tooLateToCancel'
  | 'tooLateToMove'
  | 'tooSoon';
