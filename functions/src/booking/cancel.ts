import {sideOf, type Booking, type Side} from '../../../domain/booking/booking';
import {
  canCancel,
  cancelBookingCall,
  isFreeToCancel,
  quoteCancellationCall,
  refundOnCancelling,
} from '../../../domain/booking/cancellation';
import {sessionStateOf} from '../../../domain/booking/proposal';
import {DAY} from '../../../domain/core/time';
import type {Payment} from '../../../domain/payments/payment';
import {Refusal} from '../../../domain/refusal';
import {bookings} from '../collections';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {readPayment} from '../payments/charges/changePayment';
import {settlePayment} from '../payments/charges/settlePayment';
import type {BookingEnding} from '../payments/charges/writeOutcome';
import {endSession} from './endSession';

export function cancellationBy(
  by: Side,
  booking: Booking,
  at: number,
): BookingEnding {
  const refund = isFreeToCancel(booking, by, at);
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
    await endSession(context, bookingId, (booking, payment) => {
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

/** A session can await the answer to a proposed time for so long after its start. */
export const LONGEST_UNFINISHED = DAY;

/** A session that is over is left to its attendance. */
export const isCancelledOnLeaving = (
  booking: Booking,
  side: Side,
  at: number,
): boolean =>
  canCancel(booking, side, at) && sessionStateOf(booking, at) !== 'over';

/** A suspension and a therapist's closing are recorded alike, so that no patient can tell which it was. */
export async function cancelOnBehalfOf(
  context: Context,
  side: Side,
  {id, status}: Booking,
) {
  if (
    status === 'held' &&
    (await settlePayment(context, id, {release: true}))?.status !== 'succeeded'
  ) {
    return;
  }
  await endSession(context, id, booking => {
    const at = context.now();
    const by = side === 'therapist' ? 'operator' : side;
    return isCancelledOnLeaving(booking, side, at)
      ? {...cancellationBy(side, booking, at), cancellation: {by, at}}
      : null;
  });
}
