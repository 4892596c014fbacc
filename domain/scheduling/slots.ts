import {z} from 'zod';
import {SESSION_MINUTES} from '../booking/booking';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';
import {
  DAY,
  MINUTE,
  dayNumber,
  firstInstantFrom,
  instantsOfDay,
} from '../core/time';
import {
  MINUTES_IN_DAY,
  bookableFrom,
  type Availability,
  type AvailabilityException,
  type Away,
} from './availability';
import {mergeIntervals, type Interval} from './intervals';

/** How many days ahead a session can be booked. */
export const BOOKABLE_DAYS = 30;

export const MINUTES_BETWEEN_STARTS = 60;
const WEEKDAY_OF_DAY_ZERO = 4;

export interface SlotQuery extends Availability {
  now: number;
  from: number;
  to: number;
  busy: readonly Interval[];
}

export const minutesOf = ({
  startMinute,
  endMinute,
}: Pick<AvailabilityException, 'startMinute' | 'endMinute'>): Interval => ({
  start: startMinute ?? 0,
  end: endMinute ?? MINUTES_IN_DAY,
});

/** The sorted starts of every session that fits in a range. */
export function listFreeSlots({
  timezone,
  now,
  from,
  to,
  rules,
  exceptions,
  busy,
}: SlotQuery): number[] {
  const earliest = Math.max(from, now + 1);
  // A local date lies within a day of the UTC date.
  const firstDay = Math.floor(earliest / DAY) - 1;
  const lastDay = Math.floor(to / DAY) + 1;

  const weekly = [0, 1, 2, 3, 4, 5, 6].map(weekday =>
    mergeIntervals(
      rules
        .filter(rule => rule.weekday === weekday && rule.active !== false)
        .map(minutesOf),
    ),
  );

  const extra = new Map<number, Interval[]>();
  const closed = [...busy];
  for (const exception of exceptions) {
    const day = dayNumber(exception.date);
    const minutes = minutesOf(exception);
    if (day < firstDay || day > lastDay) {
      continue;
    }
    if (exception.blocked) {
      closed.push({
        start: firstInstantFrom(day, minutes.start, timezone),
        end: firstInstantFrom(day, minutes.end, timezone),
      });
    } else if (
      exception.startMinute !== undefined &&
      exception.endMinute !== undefined
    ) {
      extra.set(day, [...(extra.get(day) ?? []), minutes]);
    }
  }

  const starts: number[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    const usual = weekly[(day + WEEKDAY_OF_DAY_ZERO) % 7] ?? [];
    const added = extra.get(day);
    const instantAt = instantsOfDay(day, timezone);
    for (const window of added ? mergeIntervals([...usual, ...added]) : usual) {
      for (
        let minute = window.start;
        minute + SESSION_MINUTES <= window.end;
        minute += MINUTES_BETWEEN_STARTS
      ) {
        const start = instantAt(minute);
        if (start !== null && start >= earliest && start < to) {
          starts.push(start);
        }
      }
    }
  }
  return withoutClosed(starts, mergeIntervals(closed));
}

/** The free starts that a patient is offered: after the minimum notice, and within the bookable days. */
export const listBookableSlots = (query: SlotQuery): number[] =>
  listFreeSlots({
    ...query,
    from: Math.max(query.from, bookableFrom(query, query.now)),
    to: Math.min(query.to, query.now + BOOKABLE_DAYS * DAY),
  });

/** Both lists are sorted, so one pass over each is enough. */
function withoutClosed(starts: number[], closed: Interval[]): number[] {
  let index = 0;
  return starts.filter(start => {
    let next = closed[index];
    while (next && next.end <= start) {
      next = closed[++index];
    }
    return !next || next.start >= start + SESSION_MINUTES * MINUTE;
  });
}

/** What the caller can book with a therapist. */
export interface Bookable {
  slots: number[];
  /** Any of the slots can be a free first meeting. */
  firstMeeting?: true;
  /** The therapist takes no new patients, and the caller would be one. */
  notTakingNew?: true;
  /** Time off that begins within the bookable days. */
  away?: Away;
}

export const listSlotsCall = defineCall<Bookable>()({
  name: 'listSlots',
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  input: z.strictObject({therapistId: idSchema}),
});

/** An open profile asks once a minute, and a carrier puts many phones behind one address. */
export const listSlotsAsVisitorCall = defineCall<Bookable>()({
  name: 'listSlotsAsVisitor',
  roles: 'visitor',
  input: listSlotsCall.input,
  hourlyLimit: 1000,
});
