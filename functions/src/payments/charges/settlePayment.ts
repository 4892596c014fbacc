import type {Payment} from '../../../../domain/payments/payment';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {logFailure} from '../../core/log';
import {advanceCheckout} from './advanceCheckout';
import {advanceReversals} from './advanceReversals';
import {
  changePayment,
  deletePayment,
  readPayment,
  type PaymentSnapshot,
} from './changePayment';

/**
 * More than any payment needs. It ends the loop if the processor's state never
 * changes.
 */
const MOST_STEPS = 12;

/**
 * Cancels a failed payment's charge, which could otherwise still be paid. In an
 * outage that is left to `sweepPayments`. A payment with no charge is deleted.
 */
async function cleanUpFailure({db, cards}: Context, read: PaymentSnapshot) {
  const {payment} = read;
  if (payment.settleAt === null) {
    return false;
  }
  if (payment.providerRef) {
    try {
      await cards.cancel(payment.providerRef);
    } catch (failure) {
      logFailure(`payments/${payment.id}`, failure);
      return false;
    }
    await changePayment(db, read, {settleAt: null}).commit();
  } else {
    await deletePayment(db, read).commit();
  }
  return true;
}

interface SettleOptions {
  /**
   * Releases the hold. This is stored before the processor is asked anything.
   */
  release?: boolean;
  /** The patient has said yes, which is all that a free session waits for. */
  accepted?: boolean;
  /** A webhook named this payment. */
  notified?: boolean;
}

function advance(
  context: Context,
  read: PaymentSnapshot,
  {notified = false, ...answer}: SettleOptions,
) {
  const {status, refund, returnedMinor} = read.payment;
  switch (status) {
    case 'pending':
      return advanceCheckout(context, read, answer);
    case 'failed':
      return cleanUpFailure(context, read);
    default:
      // Ask for refunds and disputes only when there may be one, to keep
      // checkout fast.
      return (
        (notified || refund !== null || returnedMinor !== undefined) &&
        advanceReversals(context, read)
      );
  }
}

/**
 * Advances a payment as far as the processor's current state allows. Calls, the
 * webhook and `sweepPayments` all use it. Any number may run at once, and any
 * may stop after any step.
 */
export async function settlePayment(
  context: Context,
  id: string,
  options: SettleOptions = {},
): Promise<Payment | undefined> {
  for (let step = 0; step < MOST_STEPS; step++) {
    const {payment, advanced} = await retryOnConflict(async () => {
      const read = await readPayment(context.db, id);
      return {
        ...read,
        advanced: read && (await advance(context, read, options)),
      };
    });
    if (!advanced) {
      return payment;
    }
  }
  throw new RangeError('The payment did not come to rest');
}

/** The refund is stored as owed, so `sweepPayments` retries it if this fails. */
export const sendOwedRefund = (context: Context, id: string) =>
  settlePayment(context, id).catch(failure =>
    logFailure(`payments/${id}`, failure),
  );
