import type {Booking} from '../../../domain/booking/booking';
import {REFUND_OWED, type Payment} from '../../../domain/payments/payment';
import {Refusal} from '../../../domain/refusal';
import {bookings} from '../collections';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {logFailure} from '../core/log';
import {changePayment, readPayment} from '../payments/charges/changePayment';
import {settlePayment} from '../payments/charges/settlePayment';
import {writeClosing, type Closing} from '../payments/charges/writeOutcome';

/**
 * Ends a session in one write: its status, its slot, and who gets the money.
 * `decide` sees both records as they are at that write, and gives null to leave them.
 */
export async function closeSession(
  context: Context,
  id: string,
  decide: (booking: Booking, payment: Payment) => Closing | null,
): Promise<void> {
  const {db, now} = context;
  const owesRefund = await retryOnConflict(async () => {
    const stored = await bookings(db).doc(id).get();
    const booking = stored.data();
    const read = await readPayment(db, id);
    if (!booking || !read) {
      throw new Refusal('notFound');
    }
    const closing = decide(booking, read.payment);
    if (!closing) {
      return read.payment.refund?.status === 'owed';
    }

    const batch = changePayment(
      db,
      read,
      closing.refund ? {refund: REFUND_OWED, settleAt: now()} : {share: 'owed'},
    );
    const lastUpdateTime = stored.updateTime;
    await writeClosing(context, batch, {booking, lastUpdateTime}, closing);
    await batch.commit();
    return closing.refund;
  });

  if (owesRefund) {
    // The debt is on record, so the sweep pays it if this try fails.
    await settlePayment(context, id).catch(failure =>
      logFailure(`payments/${id}`, failure),
    );
  }
}
