import type {Side} from '../../../domain/booking/booking';
import {ended} from '../../../domain/plans/lifecycle';
import {isOpenPlan} from '../../../domain/plans/plan';
import {LONGEST_UNFINISHED, cancelOnBehalfOf} from '../booking/cancel';
import {bookings} from '../collections';
import {openPlansWith} from '../collections/queries';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {forEachDocument} from '../core/paging';
import {changePlan} from './changePlan';

/** Frees the unpaid hours of a pair's or a person's plans. Paid sessions stay. */
export async function endPlansWith(
  context: Context,
  field: 'threadId' | `${Side}Id`,
  id: string,
  by: Side,
): Promise<void> {
  const {docs} = await openPlansWith(context.db, field, id);
  // One at a time, since they may all write the same schedule.
  await tryAll(
    ...docs.map(
      open => () =>
        changePlan(context, open.id, plan =>
          isOpenPlan(plan) ? ended(plan, by) : null,
        ),
    ),
  );
}

const cancelBookings = (context: Context, side: Side, userId: string) =>
  forEachDocument(
    bookings(context.db)
      .where(`${side}Id`, '==', userId)
      .where('status', 'in', ['held', 'confirmed'])
      .where('startAt', '>', context.now() - LONGEST_UNFINISHED),
    booking => cancelOnBehalfOf(context, side, booking.data()),
    // They all write the same schedule.
    {atOnce: 1},
  );

/**
 * Cancels someone's plans, unfinished sessions and holds as if they had done it
 * themselves. Withdraw a therapist's listing first, so that no new one appears.
 */
export const cancelFutureSessions = (
  context: Context,
  userId: string,
): Promise<void> =>
  tryAll(
    ...(['therapist', 'patient'] as const).flatMap(side => [
      () => endPlansWith(context, `${side}Id`, userId, side),
      () => cancelBookings(context, side, userId),
    ]),
  );
