import type {WriteBatch} from 'firebase-admin/firestore';
import type {Booking} from '../../../domain/booking/booking';
import {planAsOf, withHour} from '../../../domain/plans/course';
import {
  hourAt,
  payFrom,
  type CarePlan,
  type HourState,
} from '../../../domain/plans/plan';
import {Refusal} from '../../../domain/refusal';
import type {Reservations} from '../../../domain/scheduling/schedule';
import type {Context} from '../core/context';
import {readDocument} from '../core/readDocument';
import type {Hours} from '../scheduling/hours';
import {calendarOf, carePlans, writePlan} from './plans';

export const readPlan = async ({db}: Context, id: string | undefined) =>
  id ? (await readDocument(carePlans(db).doc(id))).data() : undefined;

/** Refuses unless the plan keeps this very hour for this patient, and it can be paid for now. */
export function requirePayable(
  plan: CarePlan | undefined,
  wanted: Pick<Booking, 'patientId' | 'therapistId' | 'startAt'>,
  now: number,
): void {
  if (
    plan?.patientId !== wanted.patientId ||
    plan.therapistId !== wanted.therapistId
  ) {
    throw new Refusal('notFound');
  }
  const state = hourAt(planAsOf(plan, now), wanted.startAt)?.state;
  if (plan.status !== 'active' || state !== 'reserved') {
    throw new Refusal(state === 'paid' ? 'planHourPaid' : 'planHourGone');
  }
  if (now < payFrom(wanted.startAt)) {
    throw new Refusal('planHourTooFar');
  }
}

/** False once the hour was skipped or the plan ended. A checkout that only outlasted the deadline goes on. */
export const stillAwaitsPayment = (plan: CarePlan, at: number): boolean =>
  ['reserved', 'released'].includes(hourAt(plan, at)?.state ?? '') &&
  plan.status !== 'ended';

/** Has the batch that changes a session change its plan too, if it has one. What this returns goes to the schedule. */
export async function followInPlan(
  {db, now}: Context,
  batch: WriteBatch,
  hours: Hours,
  {id, startAt, plan: part}: Pick<Booking, 'id' | 'startAt' | 'plan'>,
  state: HourState,
): Promise<Reservations> {
  const stored = part && (await readDocument(carePlans(db).doc(part.id)));
  const plan = stored?.data();
  if (!part || !stored || !plan) {
    return {};
  }
  const changed = withHour(
    // A late card can still win the last hour of a plan that was taken for finished.
    plan.status === 'finished' ? {...plan, status: 'active'} : plan,
    {at: part.at, state, session: {bookingId: id, startAt}},
    calendarOf(hours, now()),
  );
  return writePlan(batch, stored, changed, now());
}
