import type {WriteBatch} from 'firebase-admin/firestore';
import type {CarePlan} from '../../../domain/plans/plan';
import {Refusal} from '../../../domain/refusal';
import {carePlans} from '../collections';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {readDocument} from '../core/readDocument';
import {
  readAvailability,
  type AvailabilitySnapshot,
} from '../scheduling/slots/availability';
import {writePlan} from '../scheduling/slots/planHours';
import {writeReservations} from '../scheduling/slots/takeInterval';

/**
 * Changes a plan and its reserved slots in one write. `decide` gets the current
 * plan and availability, may add to the batch, and returns null to change
 * nothing.
 */
export const changePlan = (
  {db, now}: Context,
  id: string,
  decide: (
    plan: CarePlan,
    availability: AvailabilitySnapshot,
    batch: WriteBatch,
  ) => CarePlan | null | Promise<CarePlan | null>,
): Promise<void> =>
  retryOnConflict(async () => {
    const stored = await readDocument(carePlans(db).doc(id));
    const plan = stored.data();
    if (!plan) {
      throw new Refusal('notFound');
    }
    const availability = await readAvailability(db, plan.therapistId);
    const batch = db.batch();
    const changed = await decide(plan, availability, batch);
    if (changed) {
      const reserved = writePlan(batch, stored, changed, now());
      writeReservations(batch, availability.schedule, reserved);
      await batch.commit();
    }
  });
