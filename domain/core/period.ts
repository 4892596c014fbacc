import {addDays, startOfDate} from './time';

/** Two calendar dates, both included. */
export interface Period {
  from: string;
  to: string;
}

/** Its first instant, and the first one after it. */
export const instantsOf = ({from, to}: Period, timeZone: string) => ({
  from: startOfDate(from, timeZone),
  to: startOfDate(addDays(to, 1), timeZone),
});

export const isOverAYear = ({from, to}: Period): boolean =>
  to >= `${Number(from.slice(0, 4)) + 1}${from.slice(4)}`;
