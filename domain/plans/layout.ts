import {DAY, HOUR} from '../core/time';
import type {Availability} from '../scheduling/availability';
import type {Interval} from '../scheduling/intervals';
import {turnsOf, type Occurrence, type Rhythm} from '../scheduling/recurrence';
import {listFreeSlots} from '../scheduling/slots';
import type {CarePlan} from './plan';

/** Time to read a proposal and pay before its first hour would be released. */
export const LEAD_HOURS = 48;
const DAYS_AHEAD = 366;
/** Past so many taken weeks in a row, the hour is no longer this patient's. */
const LONGEST_BREAK = 4;

export interface Calendar {
  offered: Availability;
  busy: readonly Interval[];
  now: number;
}

/** The free starts that a plan may use, which go further ahead than a single session's. */
export const planSlots = (
  {offered, busy, now}: Calendar,
  from: number,
  to: number,
): number[] =>
  listFreeSlots({
    ...offered,
    busy,
    now,
    from: Math.max(from, now + LEAD_HOURS * HOUR),
    to,
  });

/** A plan's weeks, until it has its sessions or a year has run out. A week whose hour is not free is passed over. */
export function layOutPlan(
  calendar: Calendar,
  rhythm: Rhythm,
  sessions: number,
  from = rhythm.firstAt,
): Occurrence[] {
  const weeks: Occurrence[] = [];
  const horizon = calendar.now + DAYS_AHEAD * DAY;
  for (const {date, startAt} of turnsOf(rhythm, from, horizon)) {
    const [free = null] = startAt
      ? planSlots(calendar, startAt, startAt + 1)
      : [];
    weeks.push({date, startAt: free});
    if (startsOf(weeks).length === sessions) {
      break;
    }
  }
  return weeks;
}

export const startsOf = (weeks: Occurrence[]): number[] =>
  weeks.flatMap(({startAt}) => startAt ?? []);

/** The first free hour after a plan's last. */
export function hourAfter(
  calendar: Calendar,
  plan: CarePlan,
): number | undefined {
  const last = Math.max(...plan.hours.map(({at}) => at));
  const weeks = layOutPlan(calendar, plan, 1, last + 1);
  return startsOf(weeks.slice(0, LONGEST_BREAK + 1))[0];
}
