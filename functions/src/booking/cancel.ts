import {
  SESSION_MINUTES,
  sideOf,
  type Booking,
  type Side,
} from '../../../domain/booking/booking';
import {
  canCancel,
  cancelBookingCall,
  quoteCancellationCall,
  refundOnCancelling,
} from '../../../domain/booking/cancellation';
import type {Payment} from '../../../domain/payments/payment';
import {Refusal} from '../../../domain/refusal';
import {MINUTE} from '../../../domain/core/time';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {endPlansWith} from '../plans/endPlan';
import {bookings} from './bookings';
import {closeSession} from './closeSession';
import {readPayment} from '../payments/payments';
import {settlePayment} from './settlePayment';
import type {Closing} from './writeClosing';

export function cancellationBy(
  by: Side,
  booking: Booking,
  at: number,
): Closing {
  const refund = refundOnCancelling(booking, by, at) > 0;
  return {
    status: refund ? 'refunded' : 'cancelled',
    refund,
    cancellation: {by, at},
  };
}

function termsFor(
  userId: string,
  {booking, payment}: {booking?: Booking; payment?: Payment},
  now: number,
) {
  const side = booking && sideOf(booking, userId);
  if (!side || booking.status === 'held') {
    throw new Refusal('notFound');
  }
  if (!canCancel(booking, side, now)) {
    throw new Refusal('tooLateToCancel');
  }
  const dueMinor = refundOnCancelling(booking, side, now);
  const returnedMinor = payment?.returnedMinor ?? 0;
  return {side, refundMinor: Math.max(0, dueMinor - returnedMinor)};
}

export const quoteCancellation = handle(
  quoteCancellationCall,
  async ({db, now}, caller, {bookingId}) => {
    const [stored, read] = await Promise.all([
      bookings(db).doc(bookingId).get(),
      readPayment(db, bookingId),
    ]);
    const session = {booking: stored.data(), payment: read?.payment};
    return {refundMinor: termsFor(caller.id, session, now()).refundMinor};
  },
);

/** Cancelling what is already cancelled succeeds and changes nothing. */
export const cancelBooking = handle(
  cancelBookingCall,
  async (context, caller, {bookingId, refundMinor}) => {
    await closeSession(context, bookingId, (booking, payment) => {
      if (booking.cancellation && sideOf(booking, caller.id)) {
        return null;
      }
      const now = context.now();
      const terms = termsFor(caller.id, {booking, payment}, now);
      if (terms.refundMinor !== refundMinor) {
        throw new Refusal('refundChanged');
      }
      return cancellationBy(terms.side, booking, now);
    });
    return null;
  },
);

async function cancelFor(context: Context, side: Side, {id, status}: Booking) {
  if (
    status === 'held' &&
    !(await settlePayment(context, id, {release: true}))?.paidAt
  ) {
    return;
  }
  await closeSession(context, id, booking => {
    const now = context.now();
    return canCancel(booking, side, now)
      ? cancellationBy(side, booking, now)
      : null;
  });
}

/**
 * Cancels someone's plans, unfinished sessions and holds as if they had done it
 * themselves. Withdraw a therapist's listing first, so that no new one appears.
 */
export async function cancelFutureSessions(
  context: Context,
  userId: string,
): Promise<void> {
  const failures: unknown[] = [];
  for (const side of ['therapist', 'patient'] as const) {
    await endPlansWith(context, `${side}Id`, userId, side).catch(failure =>
      failures.push(failure),
    );
    const {docs} = await bookings(context.db)
      .where(`${side}Id`, '==', userId)
      .where('status', 'in', ['held', 'confirmed'])
      .where('startAt', '>', context.now() - SESSION_MINUTES * MINUTE)
      .get();
    // In turn, since they all write one schedule.
    for (const booking of docs) {
      await cancelFor(context, side, booking.data()).catch(failure =>
        failures.push(failure),
      );
    }
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}
