import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';
import {planToStore} from '../../../domain/plans/course';
import type {Calendar} from '../../../domain/plans/layout';
import {
  OPEN_STATUSES,
  reservationOf,
  type CarePlan,
} from '../../../domain/plans/plan';
import {Refusal} from '../../../domain/refusal';
import {busyAt, type Reservations} from '../../../domain/scheduling/schedule';
import {writeReservations} from '../scheduling/takeInterval';
import {defineCollection} from '../core/collection';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {readDocument} from '../core/readDocument';
import {readHours, type Hours} from '../scheduling/hours';

export const carePlans = defineCollection<CarePlan>('carePlans');

export const openPlansWith = (
  {db}: Context,
  field: 'threadId' | 'patientId' | 'therapistId',
  id: string,
  ...selected: string[]
) =>
  carePlans(db)
    .where(field, '==', id)
    .where('status', 'in', OPEN_STATUSES)
    .select(...selected)
    .get();

export const calendarOf = (
  {offered, schedule}: Hours,
  now: number,
): Calendar | undefined =>
  offered && {offered, now, busy: busyAt(schedule.data(), now)};

/** The batch commits only if the plan is still as read. It must also write what this returns to the schedule. */
export function writePlan(
  batch: WriteBatch,
  stored: DocumentSnapshot<CarePlan, CarePlan>,
  changed: CarePlan,
  now: number,
): Reservations {
  const plan = planToStore(changed, now);
  if (stored.exists) {
    batch.update(stored.ref, plan, {lastUpdateTime: stored.updateTime});
  } else {
    batch.create(stored.ref, plan);
  }
  return {[plan.id]: reservationOf(plan)};
}

/**
 * Changes a plan and the hours that it keeps in one write. `decide` sees both as
 * they are at that write, may add to it, and gives null to leave them.
 */
export const changePlan = (
  {db, now}: Context,
  id: string,
  decide: (
    plan: CarePlan,
    hours: Hours,
    batch: WriteBatch,
  ) => CarePlan | null | Promise<CarePlan | null>,
): Promise<void> =>
  retryOnConflict(async () => {
    const stored = await readDocument(carePlans(db).doc(id));
    const plan = stored.data();
    if (!plan) {
      throw new Refusal('notFound');
    }
    const hours = await readHours(db, plan.therapistId);
    const batch = db.batch();
    const changed = await decide(plan, hours, batch);
    if (changed) {
      const reserved = writePlan(batch, stored, changed, now());
      writeReservations(batch, hours.schedule, reserved);
      await batch.commit();
    }
  });
