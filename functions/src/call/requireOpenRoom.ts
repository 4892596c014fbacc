import {sideOf, type Booking} from '../../../domain/booking/booking';
import {roomRefusal} from '../../../domain/call/room';
import {Refusal} from '../../../domain/refusal';
import {bookings} from '../collections';
import type {Context} from '../core/context';

/** The booking, if it is this person's and its room can be entered now. */
export async function requireOpenRoom(
  {db, now}: Context,
  bookingId: string,
  userId: string,
): Promise<Booking> {
  const booking = (await bookings(db).doc(bookingId).get()).data();
  if (!booking || !sideOf(booking, userId)) {
    throw new Refusal('notFound');
  }
  const refusal = roomRefusal(booking, now());
  if (refusal) {
    throw new Refusal(refusal);
  }
  return booking;
}
