import type {Payment} from '../../../../domain/payments/payment';
import {payments} from '../../collections';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {logFailure} from '../../core/log';
import {advanceCheckout} from './advanceCheckout';
import {advanceReversals} from './advanceReversals';
import {
  changePayment,
  readPayment,
  type PaymentSnapshot,
} from './changePayment';

/** More than any payment needs. It stops a loop against a processor that never moves. */
const MOST_STEPS = 12;

/**
 * A charge stays payable until it is cancelled, which in an outage is left to the
 * sweep: the result is known either way. A hold that never reached a card leaves no record.
 */
async function cleanUpFailure({db, cards}: Context, read: PaymentSnapshot) {
  const {payment, lastUpdateTime} = read;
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
    await db
      .batch()
      .delete(payments(db).doc(payment.id), {lastUpdateTime})
      .commit();
  }
  return true;
}

interface SettleOptions {
  /** Gives up a hold, and records that before it asks the processor anything. */
  release?: boolean;
  /** The processor has sent word of this payment. */
  notified?: boolean;
}

function advance(
  context: Context,
  read: PaymentSnapshot,
  {release = false, notified = false}: SettleOptions,
) {
  const {status, refund, returnedMinor} = read.payment;
  switch (status) {
    case 'pending':
      return advanceCheckout(context, read, release);
    case 'failed':
      return cleanUpFailure(context, read);
    default:
      // A checkout that has just been confirmed does not wait to hear that nothing went back.
      return (
        (notified || refund !== null || returnedMinor !== undefined) &&
        advanceReversals(context, read)
      );
  }
}

/**
 * Takes a payment as far as it can go, from what the processor says now. The
 * app, the webhook and the sweep all call it: any number may run at once, and
 * any may stop after any step.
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
