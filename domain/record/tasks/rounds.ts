import {addDays, dateOfDay, dayNumber} from '../../core/time';
import type {Repeat, TaskSchedule} from './task';

/** How far ahead a task's last day may lie. It bounds how much a phone opens to know this week's. */
export const MOST_WEEKS = 26;

const ROUND_DAYS: Record<Exclude<Repeat, 'once'>, number> = {
  daily: 7,
  weekly: 7,
  everyTwoWeeks: 14,
  everyFourWeeks: 28,
};

/** The days, both included, in which a task asks for `target` answers. */
export interface Round {
  from: string;
  to: string;
  target: number;
}

/**
 * The round that a date falls in, or the nearest. Each ends on the weekday on which the task was
 * assigned, so the next session still finds the week that it follows.
 */
export function roundOn(schedule: TaskSchedule, date: string): Round {
  const {repeat, times, startsOn, endsOn} = schedule;
  if (repeat === 'once') {
    return {from: startsOn, to: endsOn, target: times};
  }
  const length = ROUND_DAYS[repeat];
  const [first, last] = [dayNumber(startsOn), dayNumber(endsOn)];
  const day = Math.min(dayNumber(date), last);
  const index = Math.max(0, Math.ceil((day - first) / length) - 1);
  const from = index === 0 ? first : first + index * length + 1;
  const to = Math.min(first + (index + 1) * length, last);
  return {
    from: dateOfDay(from),
    to: dateOfDay(to),
    target: repeat === 'daily' ? Math.min(length, to - from + 1) : times,
  };
}

export const roundBefore = (schedule: TaskSchedule, {from}: Round) =>
  from > schedule.startsOn ? roundOn(schedule, addDays(from, -1)) : undefined;

export const roundAfter = (schedule: TaskSchedule, {to}: Round) =>
  to < schedule.endsOn ? roundOn(schedule, addDays(to, 1)) : undefined;

/** Only a wrong clock gives such a date. Zones differ by a day. */
export const isBeforeTask = (date: string, {startsOn}: TaskSchedule): boolean =>
  date < addDays(startsOn, -1);

/** How many of these dates count for a round. A daily task counts each day once. */
export function countIn(schedule: TaskSchedule, round: Round, dates: string[]) {
  const counted = dates.filter(
    date =>
      !isBeforeTask(date, schedule) &&
      roundOn(schedule, date).from === round.from,
  );
  return schedule.repeat === 'daily' ? new Set(counted).size : counted.length;
}

export const latestEndFrom = (today: string): string =>
  addDays(today, 7 * MOST_WEEKS);

/** A task done once is due by the next session, or in a week. One that repeats runs four rounds. */
export function usualEndOf(
  repeat: Repeat,
  today: string,
  nextSessionOn?: string,
): string {
  if (repeat !== 'once') {
    return addDays(today, 4 * ROUND_DAYS[repeat]);
  }
  return nextSessionOn &&
    nextSessionOn > today &&
    nextSessionOn <= latestEndFrom(today)
    ? nextSessionOn
    : addDays(today, 7);
}
