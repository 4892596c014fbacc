import {sessionEndOf} from '../booking/booking';
import type {Thread} from './thread';

/** The stored one can be past, while it waits to be judged or for a new time. */
export const nextSessionOf = (
  {nextSessionAt: startAt, nextSessionMin: durationMin}: Thread,
  now: number,
): number | null =>
  startAt && now < sessionEndOf({startAt, durationMin}) ? startAt : null;
