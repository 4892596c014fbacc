import {DAY, MINUTE, dateOfDay, instantsOfDay, wallClock} from '../core/time';

/** An hour that comes back at the same wall-clock time of a zone. */
export interface Rhythm {
  firstAt: number;
  everyWeeks: 1 | 2;
  timezone: string;
}

export interface Occurrence {
  date: string;
  /** Null when that date has no such hour to give. */
  startAt: number | null;
}

/** A rhythm's turns from `from` until `to`. One that a clock change skips has no start. */
export function* turnsOf(
  {firstAt, everyWeeks, timezone}: Rhythm,
  from: number,
  to: number,
): Generator<Occurrence> {
  const reading = wallClock(firstAt, timezone);
  const minute = (reading % DAY) / MINUTE;
  for (let ahead = 0; firstAt + ahead * DAY < to; ahead += 7 * everyWeeks) {
    const day = Math.floor(reading / DAY) + ahead;
    const startAt = instantsOfDay(day, timezone)(minute);
    if ((startAt ?? firstAt + ahead * DAY) >= from) {
      yield {date: dateOfDay(day), startAt};
    }
  }
}

/** The next time that a session's weekday and hour come round. */
export function sameHourAgain(
  firstAt: number,
  timezone: string,
  now: number,
): number | null {
  const from = Math.max(firstAt, now) + 1;
  const [next] = turnsOf({firstAt, everyWeeks: 1, timezone}, from, Infinity);
  return next?.startAt ?? null;
}
