import {SESSION_MINUTES} from '../booking/booking';
import {mergeIntervals, overlaps, type Interval} from './intervals';
import {MINUTES_BETWEEN_STARTS} from './slots';

interface MovedStarts {
  /** The first start of the block that would move, and what it would become. */
  from: number;
  to: number;
  /** Hours close to the added ones that move nothing. */
  instead: Interval[];
}

const sinceLastStart = (minute: number, window: Interval) =>
  (minute - window.start) % MINUTES_BETWEEN_STARTS;

function firstMoved(blocks: Interval[], added: Interval) {
  const window =
    mergeIntervals([...blocks, added]).find(joined =>
      overlaps(joined, added),
    ) ?? added;
  const block = blocks.find(
    other => overlaps(other, window) && sinceLastStart(other.start, window) > 0,
  );
  return (
    block && {
      from: block.start,
      startBefore: block.start - sinceLastStart(block.start, window),
    }
  );
}

/** Blocks that touch count their starts from the earliest one's, so adding hours to a day can move the starts that it had. */
export function movedStartsOf(
  blocks: Interval[],
  added: Interval,
): MovedStarts | undefined {
  const moved = firstMoved(blocks, added);
  if (!moved) {
    return undefined;
  }
  const {from, startBefore} = moved;
  const inStep =
    from -
    Math.ceil((from - added.start) / MINUTES_BETWEEN_STARTS) *
      MINUTES_BETWEEN_STARTS;
  const lastEnd = startBefore + SESSION_MINUTES;
  const near = [
    {...added, start: inStep},
    {...added, start: inStep + MINUTES_BETWEEN_STARTS},
    {
      ...added,
      end: lastEnd < from ? lastEnd : lastEnd - MINUTES_BETWEEN_STARTS,
    },
  ];
  return {
    from,
    to: startBefore + MINUTES_BETWEEN_STARTS,
    instead: near.filter(
      hours =>
        hours.start >= 0 &&
        hours.start < from &&
        hours.end - hours.start >= SESSION_MINUTES &&
        !firstMoved(blocks, hours),
    ),
  };
}
