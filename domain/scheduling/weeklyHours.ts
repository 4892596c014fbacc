import {z} from 'zod';
import {SESSION_MINUTES} from '../booking/booking';
import {MINUTES_IN_DAY, type AvailabilityRule} from './availability';
import {mergeIntervals, type Interval} from './intervals';

/** Monday first, as calendars in the region are printed. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** A stretch of one day, in wall-clock minutes. */
export const minutesSchema = z
  .object({start: z.int(), end: z.int()})
  .refine(({start, end}) => start < end, 'availability.endsBeforeStart');

export const openMinutesSchema = minutesSchema.refine(
  ({start, end}) => end - start >= SESSION_MINUTES,
  'availability.tooShort',
);

/** One weekday's hours. A closed day keeps its blocks for when it opens again. */
export interface DayHours {
  open: boolean;
  blocks: Interval[];
}

export function hoursOn(rules: AvailabilityRule[], weekday: number): DayHours {
  const own = rules.filter(rule => rule.weekday === weekday);
  const active = own.filter(rule => rule.active !== false);
  const open = active.length > 0;
  return {
    open,
    blocks: mergeIntervals(
      (open ? active : own).map(rule => ({
        start: rule.startMinute,
        end: rule.endMinute,
      })),
    ),
  };
}

/** Gives these weekdays the same hours. Blocks that touch become one, as they do when slots are listed. */
export const withHoursOn = (
  rules: AvailabilityRule[],
  weekdays: number[],
  {open, blocks}: DayHours,
): AvailabilityRule[] => [
  ...rules.filter(({weekday}) => !weekdays.includes(weekday)),
  ...weekdays.flatMap(weekday =>
    mergeIntervals(blocks).map(({start, end}) => ({
      weekday,
      startMinute: start,
      endMinute: end,
      active: open,
    })),
  ),
];

/** Where a new block starts out: a working day, or two hours after a break. */
export function suggestBlock(blocks: Interval[]): Interval {
  const last = blocks[blocks.length - 1];
  if (!last) {
    return {start: 9 * 60, end: 17 * 60};
  }
  const end = Math.min(last.end + 3 * 60, MINUTES_IN_DAY);
  return {start: end - 2 * 60, end};
}

/** `09:30`, and `24:00` for the end of the day. */
export const formatMinute = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

export const parseMinute = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const formatMinutes = ({start, end}: Interval): string =>
  `${formatMinute(start)}–${formatMinute(end)}`;
