import {isFree, type Booking} from '../../../domain/booking/booking';
import {earnedShareOf} from '../../../domain/payments/earnings/withheld';
import {REFUND_OWED, type Payment} from '../../../domain/payments/payment';
import {Refusal} from '../../../domain/refusal';
import {bookings} from '../collections';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {changePayment, readPayment} from '../payments/charges/changePayment';
import {sendOwedRefund} from '../payments/charges/settlePayment';
import {
  writeOutcome,
  type BookingEnding,
} from '../payments/charges/writeOutcome';

/**
 * Ends a session in one write: its status, its slot, and who gets the money.
 * `decide` gets the current booking and payment, and returns null to change
 * nothing.
 */
export async function endSession(
  context: Context,
  id: string,
  decide: (booking: Booking, payment: Payment) => BookingEnding | null,
): Promise<void> {
  const {db, settings, now} = context;
  const owesRefund = await retryOnConflict(async () => {
    const stored = await bookings(db).doc(id).get();
    const booking = stored.data();
    const read = await readPayment(db, id);
    if (!booking || !read) {
      throw new Refusal('notFound');
    }
    const outcome = decide(booking, read.payment);
    if (!outcome) {
      return read.payment.refund?.status === 'owed';
    }

    const batch = isFree(booking)
      ? db.batch()
      : changePayment(
          db,
          read,
          outcome.refund
            ? {refund: REFUND_OWED, settleAt: now()}
            : earnedShareOf(read.payment, settings.PAYOUT_DELAY_HOURS),
        );
    const lastUpdateTime = stored.updateTime;
    await writeOutcome(context, batch, {booking, lastUpdateTime}, outcome);
    await batch.commit();
    return outcome.refund;
  });

  if (owesRefund) {
    await sendOwedRefund(context, id);
  }
}
