import {z} from 'zod';
import {isKnownZone, knownZone, offsetAt} from './zones';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** Epoch milliseconds, the form of every instant that is stored or sent. */
export const instantSchema = z.int().min(0).max(Date.UTC(2200, 0));

/** A calendar date with no zone, as `2027-02-01`. */
export const dateSchema = z.iso.date();

export const timeZoneSchema = z.string().refine(isKnownZone);

/** What a zone's clocks read at an instant, as if that reading were UTC. */
export const wallClock = (instant: number, timeZone: string): number =>
  instant + offsetAt(instant, knownZone(timeZone));

/** Days since 1970-01-01, which is how dates are counted with. */
export const dayNumber = (date: string): number => Date.parse(date) / DAY;

export const dateOfDay = (day: number): string =>
  new Date(day * DAY).toISOString().slice(0, 10);

export const addDays = (date: string, days: number): string =>
  dateOfDay(dayNumber(date) + days);

export const localDate = (instant: number, timeZone: string): string =>
  dateOfDay(Math.floor(wallClock(instant, timeZone) / DAY));

/**
 * Turns one day's wall-clock minutes into instants. A minute that a clock
 * change skips gives null, and one that it repeats gives its first occurrence.
 * An unknown zone throws, so that no hour is offered on a guess.
 */
export function instantsOfDay(
  day: number,
  timeZone: string,
): (minute: number) => number | null {
  const before = offsetAt((day - 1) * DAY, timeZone);
  const after = offsetAt((day + 2) * DAY, timeZone);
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
  firstInstantFrom(dayNumber(date), 0, knownZone(timeZone));
