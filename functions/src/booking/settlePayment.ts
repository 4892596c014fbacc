import type {Payment} from '../../../domain/booking/payment';
import type {Context} from '../core/context';
import {retryOnConflict} from './conflicts';
import {
  changePayment,
  payments,
  readPayment,
  type PaymentAsRead,
} from './payments';
import {advanceCheckout} from './settleCheckout';
import {advanceRefund} from './settleRefund';

/** More than any payment needs. It stops a loop against a processor that never moves. */
const MOST_STEPS = 12;

/** A charge stays payable until it is cancelled. A hold that never reached a card leaves no record. */
async function tidyFailure({db, cards}: Context, read: PaymentAsRead) {
  const {payment, lastUpdateTime} = read;
  if (payment.settleAt === null) {
    return false;
  }
  if (payment.providerRef) {
    await cards.cancel(payment.providerRef);
    await changePayment(db, read, {settleAt: null}).commit();
  } else {
    await db
      .batch()
      .delete(payments(db).doc(payment.id), {lastUpdateTime})
      .commit();
  }
  return true;
}

function advance(context: Context, read: PaymentAsRead, release: boolean) {
  switch (read.payment.status) {
    case 'pending':
      return advanceCheckout(context, read, release);
    case 'failed':
      return tidyFailure(context, read);
    default:
      return advanceRefund(context, read);
  }
}

/**
 * Takes a payment as far as it can go, from what the processor says now. The
 * app, the webhook and the sweep all call it: any number may run at once, and
 * any may stop after any step. `release` gives up a hold that is still unpaid.
 */
export async function settlePayment(
  context: Context,
  id: string,
  {release = false} = {},
): Promise<Payment | undefined> {
  for (let step = 0; step < MOST_STEPS; step++) {
    const {payment, moved} = await retryOnConflict(async () => {
      const read = await readPayment(context.db, id);
      return {...read, moved: read && (await advance(context, read, release))};
    });
    if (!moved) {
      return payment;
    }
  }
  throw new RangeError('The payment did not come to rest');
}
