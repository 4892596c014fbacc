import type {Side} from '../booking/booking';
import {bookingInput} from '../booking/checkout';
import {defineCall} from '../core/serverCall';
import {MINUTE} from '../core/time';
import {sidesThere, type Visit} from './visits';

/** The other person is told no more often than this. */
export const IM_HERE_INTERVAL = 5 * MINUTE;

/** Tells the other person that this one waits in the room. It answers when they were last told. */
export const sayImHereCall = defineCall<{toldAt: number}>()({
  name: 'sayImHere',
  roles: ['patient', 'therapist'],
  input: bookingInput,
  hourlyLimit: 30,
});

/** Whether the other is still in the room, and `side` has not been there since they were told. */
export const isAwaited = (
  side: Side,
  visits: Visit[],
  toldAt: number,
  now: number,
): boolean =>
  [...sidesThere(visits, now)].some(there => there !== side) &&
  !visits.some(visit => visit.side === side && visit.end >= toldAt);
