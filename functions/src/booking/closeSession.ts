import type {Booking} from '../../../domain/booking/booking';
import type {Outcome} from '../../../domain/booking/outcome';
import {hourStateAfter} from '../../../domain/plans/course';
import {Refusal} from '../../../domain/refusal';
import type {Context} from '../core/context';
import {logFailure} from '../core/log';
import {followInPlan} from '../plans/planSessions';
import {readHours} from '../scheduling/hours';
import {bookings} from './bookings';
import {retryOnConflict} from './conflicts';
import {changePayment, readPayment} from './payments';
import {settlePayment} from './settlePayment';
import {writeInterval} from './takeInterval';

export type Closing = Outcome & Pick<Booking, 'cancellation'>;

/**
 * Ends a session in one write: its status, its slot, and who gets the money.
 * `decide` sees the booking as it is at that write, and gives null to leave it.
 */
export async function closeSession(
  context: Context,
  id: string,
  decide: (booking: Booking) => Closing | null,
): Promise<void> {
  const {db, now} = context;
  const owesRefund = await retryOnConflict(async () => {
    const stored = await bookings(db).doc(id).get();
    const booking = stored.data();
    const read = await readPayment(db, id);
    if (!booking || !read) {
      throw new Refusal('notFound');
    }
    const closing = decide(booking);
    if (!closing) {
      return read.payment.refund?.status === 'owed';
    }

    const {refund, ...changes} = closing;
    const batch = changePayment(
      db,
      read,
      refund
        ? {refund: {status: 'owed', attempt: 1}, settleAt: now()}
        : {share: 'owed'},
    ).update(stored.ref, changes, {lastUpdateTime: stored.updateTime});
    const hours = await readHours(db, booking.therapistId);
    const state = hourStateAfter(closing);
    const reserved = await followInPlan(context, batch, hours, booking, state);
    writeInterval(batch, hours.schedule, id, null, now(), reserved);
    await batch.commit();
    return refund;
  });

  if (owesRefund) {
    // The debt is on record, so the sweep pays it if this try fails.
    await settlePayment(context, id).catch(failure =>
      logFailure(`payments/${id}`, failure),
    );
  }
}
