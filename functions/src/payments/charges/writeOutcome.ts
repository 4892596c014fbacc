import type {Timestamp, WriteBatch} from 'firebase-admin/firestore';
import type {Booking} from '../../../../domain/booking/booking';
import type {Outcome} from '../../../../domain/booking/outcome';
import {hourStateAfter} from '../../../../domain/plans/lifecycle';
import {bookings} from '../../collections';
import type {Context} from '../../core/context';
import {readAvailability} from '../../scheduling/slots/availability';
import {writePlanHour} from '../../scheduling/slots/planHours';
import {writeInterval} from '../../scheduling/slots/takeInterval';

export type BookingEnding = Outcome &
  Partial<Pick<Booking, 'cancellation' | 'attendance'>>;

/** Adds a session's end to the batch that changes its payment: its status, its slot and its plan's hour. */
export async function writeOutcome(
  context: Context,
  batch: WriteBatch,
  {booking, lastUpdateTime}: {booking: Booking; lastUpdateTime?: Timestamp},
  outcome: BookingEnding,
): Promise<void> {
  const {db, now} = context;
  const {status, cancellation, attendance} = outcome;
  batch.update(
    bookings(db).doc(booking.id),
    {
      status,
      ...(cancellation && {cancellation}),
      ...(attendance && {attendance}),
    },
    {lastUpdateTime},
  );
  const availability = await readAvailability(db, booking.therapistId);
  const state = hourStateAfter(outcome);
  const reserved = await writePlanHour(
    context,
    batch,
    availability,
    booking,
    state,
  );
  writeInterval(
    batch,
    availability.schedule,
    booking.id,
    null,
    now(),
    reserved,
  );
}
