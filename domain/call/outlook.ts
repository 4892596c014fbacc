import type {Side} from '../booking/booking';
import {waitLeft} from '../booking/outcome';
import type {Outlook} from './checkIn';
import {tally, waitCountsUntil, type Attended, type Visit} from './visits';

/** It plays the wait out, so the advice cannot differ from the rule. */
export function outlookFor(
  side: Side,
  booking: Attended,
  visits: Visit[],
  now: number,
): Outlook {
  const {startAt} = booking;
  const {times, verdict} = tally(booking, visits);
  const end = Math.min(
    Math.max(now, startAt) + waitLeft(times[side]),
    waitCountsUntil(startAt, side, times.togetherMs),
  );
  if (end <= now || verdict === 'met' || verdict === 'callFailed') {
    return {stayUntil: null, verdict};
  }
  const wait = {id: 'wait', side, start: now, end, connectedMs: 0};
  return {stayUntil: end, verdict: tally(booking, [...visits, wait]).verdict};
}
