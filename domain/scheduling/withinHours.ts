import {SESSION_MINUTES, endOf} from '../booking/booking';
import {
  DAY,
  MINUTE,
  dayNumber,
  firstInstantFrom,
  localDate,
  wallClock,
} from '../core/time';
import {MINUTES_IN_DAY, type Availability} from './availability';
import {mergeIntervals, overlaps, type Interval} from './intervals';
import {hoursOn} from './weeklyHours';

const exceptionalOn = (
  {exceptions}: Availability,
  date: string,
  blocked: boolean,
): Interval[] =>
  exceptions
    .filter(
      exception => exception.date === date && exception.blocked === blocked,
    )
    .map(({startMinute = 0, endMinute = blocked ? MINUTES_IN_DAY : 0}) => ({
      start: startMinute,
      end: endMinute,
    }));

/** A date's weekly blocks and extra hours, in wall-clock minutes. */
export function windowsOn(hours: Availability, date: string): Interval[] {
  const usual = hoursOn(hours.rules, new Date(date).getUTCDay());
  return mergeIntervals([
    ...(usual.open ? usual.blocks : []),
    ...exceptionalOn(hours, date, false),
  ]);
}

/** Whether a whole session lies in open, unblocked hours. It need not start on their grid. */
export function isWithinHours(hours: Availability, startAt: number): boolean {
  const {timezone} = hours;
  const session = {start: startAt, end: endOf(startAt)};
  const date = localDate(startAt, timezone);
  const instantsOf = ({start, end}: Interval): Interval => ({
    start: firstInstantFrom(dayNumber(date), start, timezone),
    end: firstInstantFrom(dayNumber(date), end, timezone),
  });
  // A window is measured on the wall clock and a blocked range in real time, as when slots are listed.
  const minute = (wallClock(startAt, timezone) % DAY) / MINUTE;

  return (
    windowsOn(hours, date).some(
      ({start, end}) => start <= minute && minute + SESSION_MINUTES <= end,
    ) &&
    !exceptionalOn(hours, date, true).some(minutes =>
      overlaps(instantsOf(minutes), session),
    )
  );
}
