import {endOf} from '../booking/booking';
import type {Thread} from './thread';

/** The stored one can be past, while it waits to be judged or for a new time. */
export const nextSessionOf = (
  {nextSessionAt}: Thread,
  now: number,
): number | null =>
  nextSessionAt && now < endOf(nextSessionAt) ? nextSessionAt : null;
