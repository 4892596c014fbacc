import type {Booking} from '../booking/booking';
import type {CheckoutFailure, Hold} from '../booking/checkout';
import type {Currency} from '../core/money';
import type {Country} from '../core/places';

type PaymentStatus = 'pending' | 'succeeded' | 'failed' | 'refunded';

/** `owed` is ours: the refund is due and the processor has not yet accepted it. */
export type RefundStatus = 'owed' | 'pending' | 'succeeded' | 'failed';

/**
 * `payments/{id}`. A payment has its booking's id. That of a free session
 * succeeds with no charge, and so has no `paidAt`, receipt or share.
 */
export interface Payment
  extends Pick<Booking, 'plan' | 'firstMeeting'>, Pick<Hold, 'autoPay'> {
  id: string;
  bookingId: string;
  patientId: string;
  therapistId: string;
  therapistName: string;
  /** Copied here, for receipts, when the therapist's profile is purged. */
  license?: {licenseNumber: string; licenseCountry: Country};
  startAt: number;
  /** The session's month in the therapist's zone, as `2027-02`. Earnings count it there. */
  month: string;
  amountMinor: number;
  currency: Currency;
  /** Fixed at the hold, so a later change of the setting leaves it alone. */
  platformFeeMinor: number;
  status: PaymentStatus;
  failure: CheckoutFailure | null;
  providerRef: string | null;
  /**
   * False for test money, which is never paid out. It is recorded with the
   * charge. Version 1 recorded none, so `gather-payouts` asks the processor.
   */
  livemode?: boolean;
  /** The slot can no longer lapse, so the card may be charged. */
  pinned: boolean;
  /** The patient left after it was pinned, when only the processor can say whether they were charged. */
  released?: boolean;
  /** The processor did not answer while a card may have been waiting. */
  delayed?: boolean;
  createdAt: number;
  paidAt: number | null;
  /**
   * The refund that we give. It brings what has gone back `upToMinor` in all,
   * or to the whole charge. `attempt` rises when it is raised or retried.
   */
  refund: {status: RefundStatus; attempt: number; upToMinor?: number} | null;
  /** What has gone back to the card or is on its way, by anyone's refund or by a dispute. */
  returnedMinor?: number;
  /** The part of that which the operator paid by hand, since the card would not take it, and the last attempt that ended so. */
  refundedByHand?: {amountMinor: number; attempt: number};
  /** Null again once a dispute is won. */
  dispute?: 'open' | 'lost' | null;
  /** How many disputes the charge has had. Absent until the second. */
  disputeCount?: number;
  /** Where the therapist's share is. Null until they have earned it, and `owed` again if it changes after a transfer. */
  share: 'owed' | 'batched' | 'paid' | 'test' | null;
  /**
   * How much of the share is in transfers of each status. When absent, `share`
   * applies to all of it.
   */
  transferredMinor?: {pending: number; paid: number};
  /** No transfer carries the share before this. One that has none is payable at once. */
  payableAt?: number;
  /** The support cases that withhold the share. */
  openCases?: string[];
  /** What the operator adds to the share, at its own cost, for money that went back. */
  coveredMinor?: number;
  receiptNumber: string | null;
  /** When the sweep next settles this payment, and next mails its receipt. Null with nothing left to do. */
  settleAt: number | null;
  mailReceiptAt: number | null;
}

/** The rest says what the therapist is paid, or that someone has opened a case, or is the server's own. */
const PATIENT_FIELDS = [
  'id',
  'bookingId',
  'patientId',
  'therapistId',
  'therapistName',
  'plan',
  'firstMeeting',
  'autoPay',
  'startAt',
  'amountMinor',
  'currency',
  'status',
  'failure',
  'providerRef',
  'livemode',
  'pinned',
  'delayed',
  'createdAt',
  'paidAt',
  'refund',
  'returnedMinor',
  'refundedByHand',
  'dispute',
  'receiptNumber',
] as const satisfies (keyof Payment)[];

/** `patientPayments/{id}`: all that a patient may know of a payment. Rules cannot hide a field, so it is a document of its own. */
export type PatientPayment = Pick<Payment, (typeof PATIENT_FIELDS)[number]>;

export const patientPaymentOf = (payment: Payment): PatientPayment =>
  Object.fromEntries(
    PATIENT_FIELDS.filter(field => payment[field] !== undefined).map(field => [
      field,
      payment[field],
    ]),
  ) as PatientPayment;

export const REFUND_OWED: Payment['refund'] = {status: 'owed', attempt: 1};

export const isTestMoney = ({livemode}: Pick<Payment, 'livemode'>): boolean =>
  livemode === false;

/** How much must have gone back in all, by our own refund. */
export const refundDueOf = ({refund, amountMinor}: PatientPayment): number =>
  refund ? (refund.upToMinor ?? amountMinor) : 0;

/** What the patient has got back or will. A refund of ours counts from when it is owed. */
export const returnedOf = (payment: PatientPayment): number =>
  Math.max(refundDueOf(payment), payment.returnedMinor ?? 0);

/** The part of our refund that has neither arrived nor is on its way. */
export const stillOwedOf = (payment: PatientPayment): number =>
  Math.max(0, refundDueOf(payment) - (payment.returnedMinor ?? 0));

/** Our refund, owed anew and for this much more than has gone back. With 0 it is only retried. */
export const raisedRefund = (
  payment: Payment,
  byMinor: number,
): Payment['refund'] => ({
  ...payment.refund,
  status: 'owed',
  attempt: (payment.refund?.attempt ?? 0) + 1,
  ...(byMinor > 0 && {upToMinor: returnedOf(payment) + byMinor}),
});

export const keptOf = (payment: PatientPayment): number =>
  payment.amountMinor - returnedOf(payment);

export type ReceiptStatus =
  | 'paid'
  | 'refundPending'
  | 'refunded'
  | 'partlyRefunded'
  | 'refundFailed'
  | 'disputed'
  | 'chargedBack';

/** A charged payment's state, as the patient is told it. */
export function receiptStatusOf(payment: PatientPayment): ReceiptStatus {
  const {status, refund, dispute} = payment;
  if (dispute) {
    return dispute === 'open' ? 'disputed' : 'chargedBack';
  }
  if (refund && refund.status !== 'succeeded') {
    return refund.status === 'failed' ? 'refundFailed' : 'refundPending';
  }
  if (keptOf(payment) === 0) {
    return refund || status === 'refunded' ? 'refunded' : 'refundPending';
  }
  return returnedOf(payment) > 0 ? 'partlyRefunded' : 'paid';
}
