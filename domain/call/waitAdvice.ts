import type {Side} from '../booking/booking';
import {waitLeft} from '../booking/outcome';
import type {WaitAdvice} from './checkIn';
import {graceEndsAt, tally, type Attended, type Visit} from './visits';

/** Applies the outcome rule to a simulated wait, so that the advice cannot differ from the rule. */
export function waitAdviceFor(
  side: Side,
  booking: Attended,
  visits: Visit[],
  now: number,
): WaitAdvice {
  const {startAt} = booking;
  const {times, verdict} = tally(booking, visits);
  const afterStaying = (end: number) =>
    tally(booking, [
      ...visits,
      {id: 'wait', side, start: now, end, connectedMs: 0},
    ]);

  const enough = Math.max(now, startAt) + waitLeft(times[side]);
  const end =
    waitLeft(afterStaying(enough).times[side]) === 0
      ? enough
      : graceEndsAt(startAt);
  return end <= now || verdict === 'met' || verdict === 'callFailed'
    ? {stayUntil: null, verdict}
    : {stayUntil: end, verdict: afterStaying(end).verdict};
}
