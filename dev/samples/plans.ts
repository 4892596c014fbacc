import {randomUUID} from 'node:crypto';
import {DAY} from '../../domain/core/time';
import {hourStateAfter, withHour} from '../../domain/plans/lifecycle';
import type {CarePlan} from '../../domain/plans/plan';
import type {Context} from '../../functions/src/core/context';
import {announcePlan} from '../../functions/src/notices/plans';
import {acceptPlan} from '../../functions/src/plans/answers';
import {changePlan} from '../../functions/src/plans/changePlan';
import {offerSession, proposePlan} from '../../functions/src/plans/proposePlan';
import {
  freeSlots,
  readAvailability,
} from '../../functions/src/scheduling/slots/availability';
import {
  calendarOf,
  readPlan,
} from '../../functions/src/scheduling/slots/planHours';
import {sampleId} from './accounts';
import {THERAPIST, startIn, type Regular} from './caseload';
import {asOf} from './clock';
import type {EndedSession} from './pastSessions';

/** Proposed a few days before its first hour, and still unanswered if that is over a week away. */
export async function planFor(
  context: Context,
  regular: Regular,
): Promise<CarePlan | undefined> {
  const {name, plan, everyWeeks = 1} = regular;
  if (!plan) {
    return undefined;
  }
  const now = context.now();
  const {fromWeek, sessions, priceMinor = 12_000_000} = plan;
  const proposedAt = Math.min(now, startIn(fromWeek, regular, now) - 5 * DAY);
  const [planId, patientId] = [randomUUID(), sampleId(name)];
  await proposePlan.run(asOf(context, proposedAt), THERAPIST.id, {
    planId,
    patientId,
    everyWeeks,
    starts: Array.from({length: sessions}, (_, turn) =>
      startIn(fromWeek + turn * everyWeeks, regular, now),
    ),
    priceMinor,
    currency: 'COP',
  });
  await (fromWeek <= 0
    ? acceptPlan.run(asOf(context, proposedAt), patientId, {planId})
    : announcePlan.run(context, planId));
  return readPlan(context, planId);
}

/** One more session for less, at the first free hour from the day after tomorrow. */
export async function offerExtra(context: Context, patientId: string) {
  const now = context.now();
  const hours = await readAvailability(context.db, THERAPIST.id);
  const [startAt] = freeSlots(hours, now, now + 2 * DAY);
  const planId = randomUUID();
  await offerSession.run(context, THERAPIST.id, {
    planId,
    patientId,
    startAt,
    priceMinor: 8_000_000,
    currency: 'COP',
  });
  await announcePlan.run(context, planId);
}

export const recordInPlan = (
  context: Context,
  {id}: CarePlan,
  ended: EndedSession[],
) =>
  changePlan(context, id, (stored, hours) =>
    ended
      .filter(({booking}) => booking.plan?.id === id)
      .reduce(
        (plan, {booking: {id: bookingId, startAt}, outcome}) =>
          withHour(
            plan,
            {
              at: startAt,
              state: hourStateAfter(outcome),
              session: {bookingId, startAt},
            },
            calendarOf(hours, context.now()),
          ),
        stored,
      ),
  );
