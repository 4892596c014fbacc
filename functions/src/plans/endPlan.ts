import type {Side} from '../../../domain/booking/booking';
import {ended} from '../../../domain/plans/course';
import {isOpenPlan} from '../../../domain/plans/plan';
import type {Context} from '../core/context';
import {changePlan, openPlansWith} from './plans';

/** Frees the unpaid hours of a pair's or a person's plans. Paid sessions stay. */
export async function endPlansWith(
  context: Context,
  field: 'threadId' | `${Side}Id`,
  id: string,
  by: Side,
): Promise<void> {
  // In turn, since they may all write one schedule.
  for (const open of (await openPlansWith(context, field, id)).docs) {
    await changePlan(context, open.id, plan =>
      isOpenPlan(plan) ? ended(plan, by) : null,
    );
  }
}
