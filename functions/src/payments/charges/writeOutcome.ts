import type {Timestamp, WriteBatch} from 'firebase-admin/firestore';
import type {Booking} from '../../../../domain/booking/booking';
import type {Outcome} from '../../../../domain/booking/outcome';
import {hourStateAfter} from '../../../../domain/plans/course';
import {bookings} from '../../collections';
import type {Context} from '../../core/context';
import {readHours} from '../../scheduling/slots/availability';
import {followInPlan} from '../../scheduling/slots/planHours';
import {writeInterval} from '../../scheduling/slots/takeInterval';

export type Closing = Outcome &
  Partial<Pick<Booking, 'cancellation' | 'attendance'>>;

/** Adds a session's end to the batch that changes its payment: its status, its slot and its plan's hour. */
export async function writeClosing(
  context: Context,
  batch: WriteBatch,
  {booking, lastUpdateTime}: {booking: Booking; lastUpdateTime?: Timestamp},
  closing: Closing,
): Promise<void> {
  const {db, now} = context;
  const {status, cancellation, attendance} = closing;
  batch.update(
    bookings(db).doc(booking.id),
    {
      status,
      ...(cancellation && {cancellation}),
      ...(attendance && {attendance}),
    },
    {lastUpdateTime},
  );
  const hours = await readHours(db, booking.therapistId);
  const state = hourStateAfter(closing);
  const reserved = await followInPlan(context, batch, hours, booking, state);
  writeInterval(batch, hours.schedule, booking.id, null, now(), reserved);
}
