import {SESSION_STATUSES, type Booking} from '../../../domain/booking/booking';
import {
  MOST_PROPOSALS_A_WEEK,
  proposalTimesOf,
} from '../../../domain/booking/limits';
import {Refusal} from '../../../domain/refusal';
import {DAY} from '../../../domain/core/time';
import type {Context} from '../core/context';
import {bookings} from './bookings';

/** Counts over all of a pair's sessions. Call it after reading the therapist's schedule, which every proposal changes. */
export async function requireRoomForProposal(
  {db, now}: Context,
  {therapistId, patientId}: Booking,
): Promise<void> {
  const since = now() - 7 * DAY;
  const {docs} = await bookings(db)
    .where('therapistId', '==', therapistId)
    .where('patientId', '==', patientId)
    .where('status', 'in', SESSION_STATUSES)
    // A time can be proposed until a day after the session.
    .where('startAt', '>', since - DAY)
    .get();
  const recent = docs
    .flatMap(booking => proposalTimesOf(booking.data()))
    .filter(at => at > since);
  if (recent.length >= MOST_PROPOSALS_A_WEEK) {
    throw new Refusal('tooManyProposals');
  }
}
