import {z} from 'zod';
import {defineCall} from '../core/serverCall';
import {HOUR} from '../core/time';
import {isFree, type Booking, type Side} from './booking';
import {bookingInput} from './checkout';
import {isExcused, type WithProposal} from './proposal';

export const FREE_CANCELLATION_HOURS = 24;

export type RefundTerms = Pick<Booking, 'startAt' | 'refundable'> &
  Partial<Pick<Booking, 'priceMinor'>>;

/** The last instant at which a patient's cancellation is refunded. */
export const freeCancellationUntil = (terms: RefundTerms): number =>
  terms.refundable || isFree(terms)
    ? terms.startAt
    : terms.startAt - FREE_CANCELLATION_HOURS * HOUR;

type Terms = RefundTerms & WithProposal;

/** Whether a patient can cancel or reschedule a session at no cost. */
export const isFreeToChange = (booking: Terms, now: number): boolean =>
  now <= freeCancellationUntil(booking) || isExcused(booking);

/** Once a session has begun, cancelling could only cost a patient the refund for an absent therapist. */
export const canCancel = (
  booking: Terms & Pick<Booking, 'status'>,
  by: Side,
  now: number,
): boolean =>
  booking.status === 'confirmed' &&
  (by === 'therapist' || now < booking.startAt || isExcused(booking));

export const isFreeToCancel = (
  booking: Terms,
  by: Side,
  now: number,
): boolean => by === 'therapist' || isFreeToChange(booking, now);

export const refundOnCancelling = (
  booking: Terms & Pick<Booking, 'priceMinor'>,
  by: Side,
  now: number,
): number => (isFreeToCancel(booking, by, now) ? booking.priceMinor : 0);

export const quoteCancellationCall = defineCall<{refundMinor: number}>()({
  name: 'quoteCancellation',
  roles: ['patient', 'therapist'],
  input: bookingInput,
});

export const cancelBookingCall = defineCall()({
  name: 'cancelBooking',
  roles: ['patient', 'therapist'],
  input: bookingInput.extend({
    /** The refund that the person agreed to. If it no longer holds, nothing is cancelled. */
    refundMinor: z.int().min(0),
  }),
});
