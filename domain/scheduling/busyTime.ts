import {z} from 'zod';
import {sessionEndOf, type SessionTime} from '../booking/booking';
import {defineCall} from '../core/serverCall';
import {overlaps, type Interval} from './intervals';

/** A therapist with no free slot in this many days is told so. */
export const LOW_AVAILABILITY_DAYS = 7;

export const isBusyDuring = (busy: Interval[], session: SessionTime): boolean =>
  busy.some(interval =>
    overlaps(interval, {start: session.startAt, end: sessionEndOf(session)}),
  );

/** The caller's own taken time, so that the app can list the slots of hours that are not saved yet. `calendar` is the part from their linked calendar. */
export const listBusyTimeCall = defineCall<{
  busy: Interval[];
  calendar: Interval[];
}>()({
  name: 'listBusyTime',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({}),
});
