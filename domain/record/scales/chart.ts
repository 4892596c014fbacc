import {hasTotal, type Course} from './course';

/** More totals than this would crowd their figures on a small phone. */
const MOST_CHARTED = 10;

/** What a course's chart draws, and what it leaves for words to say. */
export function chartOf({measurements}: Course) {
  const all = measurements.filter(hasTotal);
  const totals = all.slice(-MOST_CHARTED);

  return {
    totals,
    hasOlder: all.length > totals.length,
    /** The risk answers that have no total or are too old to be drawn, oldest first. */
    undrawnRisks: measurements.filter(
      one => one.risk && !totals.some(drawn => drawn === one),
    ),
  };
}
