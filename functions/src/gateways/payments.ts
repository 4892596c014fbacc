import type {IncomingHttpHeaders} from 'node:http';
import type {Payment} from '../../../domain/payments/payment';
import type {Reversal} from '../../../domain/payments/reversals';

export interface Charge {
  ref: string;
  /** Lets the phone pay this one charge, straight at the processor. */
  clientSecret: string;
  /** `open` is waiting for a card, for 3-D Secure or for the bank. */
  state: 'open' | 'declined' | 'authorised' | 'captured' | 'cancelled';
}

/**
 * The card processor. Capturing, cancelling and refunding do nothing when the
 * charge has already moved on, so a caller reads its state again afterwards.
 */
export interface PaymentGateway {
  /** The card is only authorised until `capture`. */
  open(
    payment: Pick<Payment, 'id' | 'amountMinor' | 'currency'>,
  ): Promise<Charge>;
  read(ref: string): Promise<Charge>;
  capture(ref: string): Promise<void>;
  cancel(ref: string): Promise<void>;
  /** Refunds all that is left of the charge. Requests with the same key make one refund. */
  refund(ref: string, request: {paymentId: string; key: string}): Promise<void>;
  /** Every refund and dispute of the charge, whoever started it. */
  readReversals(ref: string): Promise<Reversal[]>;
  /** The payment that a webhook is about, if it is one of ours. It refuses a wrong or old signature. */
  paymentIdOfWebhook(request: {
    rawBody: Buffer;
    headers: IncomingHttpHeaders;
  }): Promise<string | undefined>;
}
