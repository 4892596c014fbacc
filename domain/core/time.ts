import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import {z} from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch milliseconds, the form of every instant that is stored or sent. */
export const instantSchema = z.int().min(0).max(Date.UTC(2200, 0));

/** A calendar date with no zone, as `2027-02-01`. */
export const dateSchema = z.iso.date();

function isTimeZone(name: string): boolean {
  return (
    /^[A-Za-z][\w/+-]*$/.test(name) && !Number.isNaN(getTimezoneOffset(name))
  );
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone);

/**
 * What a zone's clocks read at an instant, as if that reading were UTC. Only
 * the offset comes from `formatInTimeZone`, because the time that it gives is
 * an hour off inside the host's own clock gap.
 */
export function wallClock(instant: number, timeZone: string): number {
  if (!timeZone) {
    throw new RangeError('A time zone is required');
  }
  const offset = formatInTimeZone(instant, timeZone, 'xxx');
  return instant - Date.parse(`1970-01-01T00:00:00${offset}`);
}

/** Days since 1970-01-01, which is how dates are counted with. */
export const dayNumber = (date: string): number => Date.parse(date) / DAY;

export const dateOfDay = (day: number): string =>
  new Date(day * DAY).toISOString().slice(0, 10);

export const addDays = (date: string, days: number): string =>
  dateOfDay(dayNumber(date) + days);

export const localDate = (instant: number, timeZone: string): string =>
  dateOfDay(Math.floor(wallClock(instant, timeZone) / DAY));

// Asking Intl for an offset is nearly all the cost of listing slots.
const noonOffsets = new Map<string, Map<number, number>>();

function lookUpNoonOffset(day: number, timeZone: string): number {
  let known = noonOffsets.get(timeZone);
  if (!known) {
    known = new Map();
    noonOffsets.set(timeZone, known);
  }
  let offset = known.get(day);
  if (offset === undefined) {
    const utcNoon = day * DAY + 12 * HOUR;
    const noon = utcNoon - (wallClock(utcNoon, timeZone) - utcNoon);
    offset = wallClock(noon, timeZone) - noon;
    known.set(day, offset);
  }
  return offset;
}

/** No zone changes its clocks and changes them back within this many days. */
const STEADY_DAYS = 6;

function noonOffset(day: number, timeZone: string): number {
  const first = Math.floor(day / STEADY_DAYS) * STEADY_DAYS;
  const offset = lookUpNoonOffset(first, timeZone);
  return offset === lookUpNoonOffset(first + STEADY_DAYS, timeZone)
    ? offset
    : lookUpNoonOffset(day, timeZone);
}

/**
 * Turns one day's wall-clock minutes into instants. A minute that a clock
 * change skips gives null, and one that it repeats gives its first occurrence.
 */
export function instantsOfDay(
  day: number,
  timeZone: string,
): (minute: number) => number | null {
  const before = noonOffset(day - 1, timeZone);
  const after = noonOffset(day + 1, timeZone);
  if (before === after) {
    return minute => day * DAY + minute * MINUTE - before;
  }
  return minute => {
    const reading = day * DAY + minute * MINUTE;
    return (
      [Math.max(before, after), Math.min(before, after)]
        .map(offset => reading - offset)
        .find(instant => wallClock(instant, timeZone) === reading) ?? null
    );
  };
}

/** The first instant at which a day's clocks read that minute or a later one. */
export function firstInstantFrom(
  day: number,
  minute: number,
  timeZone: string,
): number {
  return (
    instantsOfDay(day, timeZone)(minute) ??
    firstInstantFrom(day, minute + 1, timeZone)
  );
}

export const startOfDate = (date: string, timeZone: string): number =>
  firstInstantFrom(dayNumber(date), 0, timeZone);
