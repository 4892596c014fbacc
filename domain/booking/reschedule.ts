import {z} from 'zod';
import {defineCall} from '../core/serverCall';
import {instantSchema} from '../core/time';
import type {Booking, Side} from './booking';
import {isFreeToChange, type RefundTerms} from './cancellation';
import {bookingInput} from './checkout';
import {lastAnswerAt} from './proposal';

/**
 * Whether a patient may reschedule a session, or a therapist propose a new time
 * for it.
 */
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
  /**
   * The time that the caller saw, so that a late retry cannot undo a later
   * reschedule.
   */
  from: instantSchema,
  to: instantSchema,
});

export const listNewTimesCall = defineCall<{slots: number[]}>()({
  name: 'listNewTimes',
  roles: ['patient', 'therapist'],
  input: bookingInput,
});

/** A patient accepts a proposal by rescheduling to its time. */
export const rescheduleBookingCall = defineCall()({
  // The path that released apps call.
  name: 'moveBooking',
  roles: ['patient'],
  input: rescheduleInput.extend({
    /**
     * The patient saw it as the proposed time. If it no longer is, the call is
     * refused.
     */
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

/** The proposal stays open: the therapist agrees by withdrawing it. */
export const askToKeepTimeCall = defineCall()({
  name: 'askToKeepTime',
  roles: ['patient'],
  input: bookingInput,
});
