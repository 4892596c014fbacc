import {COUNTRIES, type Country} from '../../core/places';
import {wallClock} from '../../core/time';
import type {OpeningHours, SupportLine} from './lines';
import {CRISIS_HELP} from './table';

const WEEKDAYS: Record<OpeningHours['days'], number[]> = {
  daily: [0, 1, 2, 3, 4, 5, 6],
  weekdays: [1, 2, 3, 4, 5],
  saturday: [6],
  fridayToSunday: [5, 6, 0],
};

export interface LineNow extends SupportLine {
  /** It has hours, and they do not include this moment. */
  closed: boolean;
}

function isClosed({hours}: SupportLine, clock: Date): boolean {
  const time = clock.toISOString().slice(11, 16);
  return (
    Array.isArray(hours) &&
    !hours.some(
      ({days, from, to}) =>
        WEEKDAYS[days].includes(clock.getUTCDay()) && from <= time && time < to,
    )
  );
}

/** From a mobile, now. */
export const mayAnswer = ({closed, reach}: LineNow): boolean =>
  !closed && reach !== 'landline';

/** As far as the sources tell: its number and its hours are both known. */
export const willAnswer = (line: LineNow): boolean =>
  mayAnswer(line) && line.hours !== undefined && !line.unconfirmed;

const rankOf = (line: LineNow) =>
  Number(mayAnswer(line)) + Number(willAnswer(line));

/** A country's support lines by its own clock, the likeliest to answer first. */
export function supportLinesAt(country: Country, now: number): LineNow[] {
  const clock = new Date(wallClock(now, COUNTRIES[country].zones[0]));
  return CRISIS_HELP[country].lines
    .map(line => ({...line, closed: isClosed(line, clock)}))
    .sort((a, b) => rankOf(b) - rankOf(a));
}
