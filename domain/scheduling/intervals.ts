/** From `start` up to, but not including, `end`. */
export interface Interval {
  start: number;
  end: number;
}

export const overlaps = (a: Interval, b: Interval): boolean =>
  a.start < b.end && b.start < a.end;

/** Sorted, with empty intervals dropped and those that touch or overlap joined. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  const sorted = intervals
    .filter(({start, end}) => start < end)
    .sort((a, b) => a.start - b.start);
  let last: Interval | undefined;
  for (const {start, end} of sorted) {
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      last = {start, end};
      merged.push(last);
    }
  }
  return merged;
}

/** What is left of some intervals once others are cut out of them. */
export const subtractIntervals = (
  intervals: readonly Interval[],
  cuts: readonly Interval[],
): Interval[] =>
  cuts.reduce<Interval[]>(
    (left, cut) =>
      mergeIntervals(
        left.flatMap(({start, end}) => [
          {start, end: Math.min(end, cut.start)},
          {start: Math.max(start, cut.end), end},
        ]),
      ),
    mergeIntervals(intervals),
  );
