import {isDeepStrictEqual} from 'node:util';
import {HOUR} from '../../../../domain/core/time';
import {shareAfter} from '../../../../domain/payments/earnings/ledger';
import {REFUND_OWED, refundDueOf} from '../../../../domain/payments/payment';
import {
  recordOfReversals,
  refundToRequest,
  requestsIn,
} from '../../../../domain/payments/reversals';
import {bookings} from '../../collections';
import type {Context} from '../../core/context';
import {changePayment, type PaymentSnapshot} from './changePayment';
import {writeOutcome} from './writeOutcome';

/**
 * Cancels a session whose payment was refunded or disputed, unless its call has
 * connected. Returns whether it did.
 */
async function cancelUnpaidSession(context: Context, read: PaymentSnapshot) {
  const {db, now} = context;
  const stored = await bookings(db).doc(read.payment.bookingId).get();
  const booking = stored.data();
  if (booking?.status !== 'confirmed' || booking.attendance.connectedAt) {
    return false;
  }
  // From here on the money is the patient's, even if the refund fails or the dispute is won.
  const batch = changePayment(db, read, {refund: REFUND_OWED, settleAt: now()});
  await writeOutcome(
    context,
    batch,
    {booking, lastUpdateTime: stored.updateTime},
    {
      status: 'refunded',
      refund: true,
      cancellation: {by: 'processor', at: now()},
    },
  );
  await batch.commit();
  return true;
}

/**
 * Reconciles a charged payment with the processor by one step: it requests an
 * owed refund, cancels the session, or records refunds and disputes. Returns
 * false when nothing is left to do.
 */
export async function advanceReversals(
  context: Context,
  read: PaymentSnapshot,
): Promise<boolean> {
  const {db, cards, now} = context;
  const payment = {returnedMinor: 0, dispute: null, ...read.payment};
  const {id, providerRef, amountMinor, share, settleAt} = payment;
  if (!providerRef) {
    return false;
  }

  const reversals = await cards.readReversals(providerRef);
  const wantedMinor = refundToRequest(payment, reversals);
  if (wantedMinor > 0) {
    // The processor caches even a failure under an idempotency key, for a day.
    // The whole can be asked for twice, so its key changes with each reversal
    // and each hour. A part would go back twice, so its key stays.
    const request =
      refundDueOf(payment) === amountMinor && !payment.refundedByHand
        ? {key: `refund-${id}-${reversals.length}-${Math.floor(now() / HOUR)}`}
        : {
            key: `part-${id}-${requestsIn(reversals)}`,
            amountMinor: wantedMinor,
          };
    await cards.refund(providerRef, {paymentId: id, ...request});
    return true;
  }

  const record = recordOfReversals(payment, reversals);
  const hasOutcome = payment.refund !== null || share !== null;
  const isUnpaid =
    !hasOutcome &&
    (record.dispute !== null || record.returnedMinor === amountMinor);
  if (isUnpaid && (await cancelUnpaidSession(context, read))) {
    return true;
  }

  const recorded = {...payment, ...record};
  if (isDeepStrictEqual(recorded, payment) && (settleAt ?? Infinity) > now()) {
    return false;
  }
  // A session that was left because its call had begun may yet be rescheduled,
  // and must then be cancelled.
  const needsRecheck =
    isUnpaid || reversals.some(({state}) => state === 'pending');
  await changePayment(db, read, {
    ...record,
    ...(share && shareAfter(recorded)),
    settleAt: needsRecheck ? now() + HOUR : null,
  }).commit();
  return true;
}
