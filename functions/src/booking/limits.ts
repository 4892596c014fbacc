import type {WriteBatch} from 'firebase-admin/firestore';
import {SESSION_STATUSES, type Booking} from '../../../domain/booking/booking';
import type {WantedSlot} from '../../../domain/booking/checkout';
import {
  limitOnBooking,
  limitOnHolding,
  MOST_PROPOSALS_A_WEEK,
  proposalTimesOf,
} from '../../../domain/booking/limits';
import {DAY} from '../../../domain/core/time';
import {clashOf, commitmentsOf} from '../../../domain/plans/commitments';
import {Refusal} from '../../../domain/refusal';
import {bookings} from '../collections';
import type {Context} from '../core/context';
import {
  readPatientBookings,
  writeActivity,
  type ActivitySnapshot,
} from '../scheduling/slots/patientSchedule';

type PatientBookings = Awaited<ReturnType<typeof readPatientBookings>>;

/**
 * Refuses a hold that overlaps the patient's other sessions or passes their
 * limits, and otherwise counts it in the batch. An overlap that arises
 * concurrently is caught by `pin`, before any charge.
 */
export function enforceHoldLimits(
  batch: WriteBatch,
  {own, activity}: {own: PatientBookings; activity: ActivitySnapshot},
  {therapistId, startAt, planId}: WantedSlot,
  now: number,
): void {
  if (clashOf(commitmentsOf(own, now), {startAt, planId})) {
    throw new Refusal('ownSessionOverlaps');
  }
  // A plan has already reserved its slot, so the limits do not apply to it.
  if (!planId) {
    const hold = {therapistId, startAt, at: now};
    const lastDay =
      activity.data()?.holds.filter(({at}) => at > now - DAY) ?? [];
    const limit =
      limitOnBooking(own.bookings, now) ?? limitOnHolding(lastDay, hold);
    if (limit) {
      throw new Refusal(limit);
    }
    writeActivity(batch, activity, [...lastDay, hold]);
  }
}

/**
 * Counts the week's proposals over all of a pair's sessions. Call it after
 * reading the therapist's schedule: every proposal writes that, so a concurrent
 * one causes a retry.
 */
export async function enforceProposalLimit(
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
