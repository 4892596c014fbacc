import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';
import type {Booking} from '../../../../domain/booking/booking';
import type {Calendar} from '../../../../domain/plans/layout';
import {
  planAsOf,
  planToStore,
  withHour,
} from '../../../../domain/plans/lifecycle';
import {
  hourAt,
  isOffer,
  payFrom,
  reservationOf,
  type CarePlan,
  type ChargeFailure,
  type HourState,
  type PlanHour,
} from '../../../../domain/plans/plan';
import {Refusal} from '../../../../domain/refusal';
import {
  busyAt,
  type Reservations,
} from '../../../../domain/scheduling/schedule';
import {carePlans} from '../../collections';
import {createOrUpdate} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {readDocument} from '../../core/readDocument';
import type {AvailabilitySnapshot} from './availability';
import {readPatientSchedule, writeActivity} from './patientSchedule';

export const calendarOf = (
  {offered, schedule}: AvailabilitySnapshot,
  now: number,
): Calendar | undefined =>
  offered && {offered, now, busy: busyAt(schedule.data(), now)};

/**
 * Adds the plan to a batch, which fails if the plan changed since it was read.
 * The caller must write the returned reservations to the schedule.
 */
export function writePlan(
  batch: WriteBatch,
  stored: DocumentSnapshot<CarePlan, CarePlan>,
  changed: CarePlan,
  now: number,
): Reservations {
  const plan = planToStore(changed, now);
  createOrUpdate(batch, stored, plan);
  return {[plan.id]: reservationOf(plan)};
}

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
  if (
    plan.status !== (isOffer(plan) ? 'proposed' : 'active') ||
    state !== 'reserved'
  ) {
    throw new Refusal(state === 'paid' ? 'planHourPaid' : 'planHourGone');
  }
  if (now < payFrom(wanted.startAt)) {
    throw new Refusal('planHourTooFar');
  }
}

/**
 * False once the hour was skipped or the plan ended. A checkout that began
 * before the deadline may finish after it.
 */
export const stillAwaitsPayment = (plan: CarePlan, at: number): boolean =>
  ['reserved', 'released'].includes(hourAt(plan, at)?.state ?? '') &&
  plan.status !== 'ended';

/** The plan with one hour changed. A skipped week is made up at an hour that both people have free. */
export async function changeHour(
  context: Context,
  batch: WriteBatch,
  availability: AvailabilitySnapshot,
  plan: CarePlan,
  hour: PlanHour,
): Promise<CarePlan> {
  const calendar = calendarOf(availability, context.now());
  if (hour.state !== 'skipped' || !calendar) {
    return withHour(plan, hour);
  }
  const {activity, commitments} = await readPatientSchedule(
    context,
    plan.patientId,
  );
  writeActivity(batch, activity);
  return withHour(plan, hour, {
    ...calendar,
    busy: [...calendar.busy, ...commitments],
  });
}

/** An offer ends with its booking. A late card can still win the last hour of a plan that was taken for finished. */
function onceBooked(plan: CarePlan, now: number): CarePlan {
  if (isOffer(plan)) {
    return {...plan, status: 'finished', acceptedAt: now, endedBy: null};
  }
  return plan.status === 'finished' ? {...plan, status: 'active'} : plan;
}

/**
 * Adds a session's new state to its plan, if it has one, in the same batch. The
 * caller must write the returned reservations to the schedule.
 */
export async function writePlanHour(
  context: Context,
  batch: WriteBatch,
  availability: AvailabilitySnapshot,
  {id, startAt, plan: planHour}: Pick<Booking, 'id' | 'startAt' | 'plan'>,
  state: HourState,
): Promise<Reservations> {
  const {db, now} = context;
  const stored =
    planHour && (await readDocument(carePlans(db).doc(planHour.id)));
  const plan = stored?.data();
  if (!planHour || !stored || !plan) {
    return {};
  }
  const changed = await changeHour(
    context,
    batch,
    availability,
    onceBooked(plan, now()),
    {at: planHour.at, state, session: {bookingId: id, startAt}},
  );
  return writePlan(batch, stored, changed, now());
}

/** Records why an hour did not pay for itself. The caller must write the returned reservations to the schedule. */
export async function writeChargeFailure(
  {db, now}: Context,
  batch: WriteBatch,
  {id, at}: NonNullable<Booking['plan']>,
  failure: ChargeFailure,
): Promise<Reservations> {
  const stored = await readDocument(carePlans(db).doc(id));
  const plan = stored.data();
  if (!plan) {
    return {};
  }
  const hours = plan.hours.map(hour =>
    hour.at === at && hour.charge
      ? {...hour, charge: {...hour.charge, failure}}
      : hour,
  );
  return writePlan(batch, stored, {...plan, hours}, now());
}
