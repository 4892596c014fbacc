import {SESSION_MINUTES, type Side} from '../../../domain/booking/booking';
import {MINUTE} from '../../../domain/core/time';
import {ended} from '../../../domain/plans/lifecycle';
import {isOpenPlan} from '../../../domain/plans/plan';
import {cancelOnBehalfOf} from '../booking/cancel';
import {bookings} from '../collections';
import {openPlansWith} from '../collections/queries';
import type {Context} from '../core/context';
import {changePlan} from './changePlan';

/** Frees the unpaid hours of a pair's or a person's plans. Paid sessions stay. */
export async function endPlansWith(
  context: Context,
  field: 'threadId' | `${Side}Id`,
  id: string,
  by: Side,
): Promise<void> {
  // One at a time, since they may all write the same schedule.
  for (const open of (await openPlansWith(context.db, field, id)).docs) {
    await changePlan(context, open.id, plan =>
      isOpenPlan(plan) ? ended(plan, by) : null,
    );
  }
}

/**
 * Cancels someone's plans, unfinished sessions and holds as if they had done it
 * themselves. Withdraw a therapist's listing first, so that no new one appears.
 */
export async function cancelFutureSessions(
  context: Context,
  userId: string,
): Promise<void> {
  const failures: unknown[] = [];
  for (const side of ['therapist', 'patient'] as const) {
    await endPlansWith(context, `${side}Id`, userId, side).catch(failure =>
      failures.push(failure),
    );
    const {docs} = await bookings(context.db)
      .where(`${side}Id`, '==', userId)
      .where('status', 'in', ['held', 'confirmed'])
      .where('startAt', '>', context.now() - SESSION_MINUTES * MINUTE)
      .get();
    // One at a time, since they all write the same schedule.
    for (const booking of docs) {
      await cancelOnBehalfOf(context, side, booking.data()).catch(failure =>
        failures.push(failure),
      );
    }
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}
