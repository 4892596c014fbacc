import {z} from 'zod';
import {defineCall} from '../core/serverCall';
import {instantSchema} from '../core/time';
import type {Booking, Side} from './booking';
import {isFreeToChange, type RefundTerms} from './cancellation';
import {bookingInput} from './checkout';
import {lastAnswerAt} from './proposal';

/** Whether a patient may move a session, or a therapist propose a new time for it. */
export const canReschedule = (
  booking: Booking,
  by: Side,
  now: number,
): boolean =>
  booking.status === 'confirmed' &&
  (by === 'patient'
    ? isFreeToChange(booking, now)
    : now < lastAnswerAt(booking.startAt));

/** A time that the therapist proposed stays refundable. Any other has the usual terms. */
export const termsAfterReschedule = (
  {proposal}: Booking,
  startAt: number,
): RefundTerms =>
  proposal?.startAt === startAt
    ? {startAt, refundable: 'proposedTime'}
    : {startAt};

const rescheduleInput = bookingInput.extend({
  /** The time that the caller saw, so that a late retry cannot undo a later move. */
  from: instantSchema,
  to: instantSchema,
});

/** With the server's time, so that a phone with a wrong clock still says which moves give up the refund. */
export const listNewTimesCall = defineCall<{
  slots: number[];
  serverNow: number;
}>()({
  name: 'listNewTimes',
  roles: ['patient', 'therapist'],
  input: bookingInput,
});

/** Moving to the time that the therapist proposed is how a patient accepts it. */
export const rescheduleBookingCall = defineCall()({
  // The path that released apps call.
  name: 'moveBooking',
  roles: ['patient'],
  input: rescheduleInput.extend({
    /** The patient saw it as the proposed time. If it no longer is, nothing moves. */
    asProposed: z.boolean().optional(),
  }),
  hourlyLimit: 30,
});

export const proposeTimeCall = defineCall()({
  name: 'proposeTime',
  roles: ['therapist'],
  input: rescheduleInput,
  hourlyLimit: 120,
});

export const withdrawProposalCall = defineCall()({
  name: 'withdrawProposal',
  roles: ['therapist'],
  input: bookingInput,
});
