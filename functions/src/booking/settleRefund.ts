import {HOUR} from '../../../domain/time';
import type {Context} from '../core/context';
import {changePayment, type PaymentAsRead} from './payments';

/** Requests a refund that is owed, or records what became of it. False when there is nothing to do. */
export async function advanceRefund(
  {db, cards, now}: Context,
  read: PaymentAsRead,
): Promise<boolean> {
  const {id, refund, providerRef, settleAt} = read.payment;
  if (!refund || !providerRef) {
    return false;
  }

  const made = await cards.readRefunds(providerRef);
  const status = made.find(state => state !== 'failed') ?? 'failed';
  if (status === 'failed' && made.length < refund.attempt) {
    // The processor replays even its own failure for a key, so the key changes each hour.
    const key = `refund-${id}-${refund.attempt}-${Math.floor(now() / HOUR)}`;
    await cards.refund(providerRef, {paymentId: id, key});
    return true;
  }

  if (status === refund.status && (settleAt === null || settleAt > now())) {
    return false;
  }
  await changePayment(db, read, {
    status: status === 'succeeded' ? 'refunded' : 'succeeded',
    refund: {status, attempt: made.length},
    settleAt: status === 'pending' ? now() + HOUR : null,
  }).commit();
  return true;
}
