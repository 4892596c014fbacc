import {SESSION_MINUTES} from '../booking/booking';
import {DAY, MINUTE, localDate, wallClock} from '../core/time';
import {
  isDayOff,
  type Availability,
  type AvailabilityException,
} from './availability';
import {subtractIntervals} from './intervals';
import {
  MINUTES_BETWEEN_STARTS,
  listFreeSlots,
  minutesOf,
  type SlotQuery,
} from './slots';

/** A slot that nobody has taken. Its therapist may have blocked it. */
export interface OpenHour {
  startAt: number;
  blocked: boolean;
}

const isBlockedRange = (exception: AvailabilityException) =>
  exception.blocked && !isDayOff(exception);

export function listOpenHours(query: SlotQuery): OpenHour[] {
  const free = new Set(listFreeSlots(query));
  const exceptions = query.exceptions.filter(one => !isBlockedRange(one));
  return listFreeSlots({...query, exceptions}).map(startAt => ({
    startAt,
    blocked: !free.has(startAt),
  }));
}

/** The exceptions with a free hour blocked, or a blocked one freed. No other hour changes. */
export function withHourToggled(
  {timezone, exceptions}: Availability,
  {startAt, blocked}: OpenHour,
): AvailabilityException[] {
  const date = localDate(startAt, timezone);
  const start = (wallClock(startAt, timezone) % DAY) / MINUTE;
  if (!blocked) {
    return [
      ...exceptions,
      {
        date,
        blocked: true,
        startMinute: start,
        endMinute: start + SESSION_MINUTES,
      },
    ];
  }
  // The break after it goes too, or a sliver of the range would stay behind.
  const hour = {start, end: start + MINUTES_BETWEEN_STARTS};
  return exceptions.flatMap(exception =>
    exception.date === date && isBlockedRange(exception)
      ? subtractIntervals([minutesOf(exception)], [hour]).map(left => ({
          ...exception,
          startMinute: left.start,
          endMinute: left.end,
        }))
      : exception,
  );
}
