import {checkIn} from '../../functions/src/call/checkIn';
import {checkInsOf} from './checkIns';

/** Plays visits against the server, as if every other check-in were lost. It moves the clock. */
export async function attend(world, bookingId, ...visits) {
  const booking = await world.read(`bookings/${bookingId}`);
  let advice;
  for (const {after, side, ...report} of checkInsOf(visits, 2)) {
    world.clock.now = booking.startAt + after;
    const user = {id: booking[`${side}Id`]};
    advice = await world.call(checkIn, user, {bookingId, ...report});
  }
  return advice;
}

export const MEETING = ['patient', 0, 10, 0];
export const THERAPISTS_WAIT = ['therapist', 0, 10];
