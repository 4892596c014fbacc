import {z} from 'zod';
import {defineCall} from './serverCall';
import {SECOND} from './time';

export const readClockCall = defineCall<number>()({
  name: 'readClock',
  roles: 'newcomer',
  input: z.strictObject({}),
  whileClosed: true,
});

/** A question about the time. It was sent and answered by the phone's clock. */
interface ClockReading {
  sentAt: number;
  serverTime: number;
  answeredAt: number;
}

/**
 * What to add to a phone's clock to get the server's. The server looked at some moment of the
 * round trip, so the phone's own time or the known offset stands if it fits. Otherwise that
 * moment is taken as the last, since a function's cold start comes before it.
 */
export function offsetFrom(
  {sentAt, serverTime, answeredAt}: ClockReading,
  known: number,
): number {
  const [least, most] = [serverTime - answeredAt, serverTime - sentAt];
  const fits = (offset: number) =>
    offset >= least - SECOND && offset <= most + SECOND;
  return [0, known].find(fits) ?? least;
}
