import type {Currency} from '../money';
import type {Booking} from './booking';
import type {CheckoutFailure} from './refusals';

export type PaymentStatus = 'pending' | 'succeeded' | 'failed' | 'refunded';

/** `owed` is ours: the refund is due and the processor has not yet accepted it. */
export type RefundStatus = 'owed' | 'pending' | 'succeeded' | 'failed';

/** `payments/{id}`. A payment has its booking's id. */
export interface Payment extends Pick<Booking, 'plan'> {
  id: string;
  bookingId: string;
  patientId: string;
  therapistId: string;
  therapistName: string;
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
  /** The slot can no longer lapse, so the card may be charged. */
  pinned: boolean;
  createdAt: number;
  paidAt: number | null;
  /** Always of the whole amount. `attempt` rises when the operator retries a failed one. */
  refund: {status: RefundStatus; attempt: number} | null;
  /** Where the therapist's share is. Null until they have earned it. */
  share: 'owed' | 'batched' | 'paid' | null;
  receiptNumber: string | null;
  /** When the sweep next settles this payment, and next mails its receipt. Null with nothing left to do. */
  settleAt: number | null;
  mailReceiptAt: number | null;
}

export type PaymentStanding =
  'paid' | 'refundPending' | 'refunded' | 'refundFailed';

const STANDINGS: Record<RefundStatus, PaymentStanding> = {
  owed: 'refundPending',
  pending: 'refundPending',
  succeeded: 'refunded',
  failed: 'refundFailed',
};

/** A charged payment's state, as the patient is told it. */
export const standingOf = ({refund}: Payment): PaymentStanding =>
  refund ? STANDINGS[refund.status] : 'paid';
