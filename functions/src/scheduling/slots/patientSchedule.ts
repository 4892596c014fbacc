import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';
import type {Booking} from '../../../../domain/booking/booking';
import {CANCELLATION_DAYS} from '../../../../domain/booking/limits';
import {DAY} from '../../../../domain/core/time';
import {
  clashOf,
  commitmentsOf,
  type Commitment,
  type WantedTime,
} from '../../../../domain/plans/commitments';
import {Refusal} from '../../../../domain/refusal';
import {
  bookingActivity,
  bookings,
  carePlans,
  payments,
} from '../../collections';
import type {BookingActivity} from '../../collections/documents';
import {createOrUpdate} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {readDocument} from '../../core/readDocument';

export type ActivitySnapshot = DocumentSnapshot<
  BookingActivity,
  BookingActivity
>;

export const readActivity = (
  {db}: Context,
  patientId: string,
): Promise<ActivitySnapshot> =>
  readDocument(bookingActivity(db).doc(patientId));

/** The batch commits only if the patient has taken no other time since the read. */
export function writeActivity(
  batch: WriteBatch,
  activity: ActivitySnapshot,
  holds = activity.data()?.holds ?? [],
): void {
  // Firestore does not count a write that changes nothing.
  const next = {holds, revision: (activity.data()?.revision ?? 0) + 1};
  createOrUpdate(batch, activity, next);
}

/** A patient's active plans, and their bookings as far back as a limit looks. */
export async function readPatientBookings(
  {db, now}: Context,
  patientId: string,
) {
  const [booked, planned] = await Promise.all([
    bookings(db)
      .where('patientId', '==', patientId)
      .where('status', 'in', ['held', 'confirmed', 'refunded'])
      .where('startAt', '>', now() - CANCELLATION_DAYS * DAY)
      .get(),
    carePlans(db)
      .where('patientId', '==', patientId)
      .where('status', '==', 'active')
      .get(),
  ]);
  return {
    bookings: booked.docs.map(booking => booking.data()),
    plans: planned.docs.map(plan => plan.data()),
  };
}

async function pinnedAmong({db}: Context, own: Booking[], now: number) {
  const lapsed = own.filter(
    ({status, holdExpiresAt}) =>
      status === 'held' && (holdExpiresAt ?? 0) < now,
  );
  const stored = await Promise.all(
    lapsed.map(({id}) => readDocument(payments(db).doc(id))),
  );
  return stored.filter(payment => payment.data()?.pinned).map(({id}) => id);
}

interface PatientSchedule {
  activity: ActivitySnapshot;
  commitments: Commitment[];
}

/**
 * Derives the patient's commitments from their bookings and plans. The activity
 * is read first, so that its precondition covers the later reads.
 */
export async function readPatientSchedule(
  context: Context,
  patientId: string,
): Promise<PatientSchedule> {
  const activity = await readActivity(context, patientId);
  const own = await readPatientBookings(context, patientId);
  const now = context.now();
  const pinned = await pinnedAmong(context, own.bookings, now);
  return {activity, commitments: commitmentsOf({...own, pinned}, now)};
}

/**
 * The patient's counterpart of `takeInterval`. Paying, rescheduling and
 * accepting a plan all use it, so a patient's sessions never overlap.
 */
export function takePatientTime(
  batch: WriteBatch,
  {activity, commitments}: PatientSchedule,
  ...wanted: WantedTime[]
): void {
  if (wanted.some(time => clashOf(commitments, time))) {
    throw new Refusal('ownSessionOverlaps');
  }
  writeActivity(batch, activity);
}
