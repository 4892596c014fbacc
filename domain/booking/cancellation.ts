import {z} from 'zod';
import {defineCall} from '../serverCall';
import {HOUR} from '../time';
import type {Booking, Side} from './booking';
import {bookingInput} from './checkout';

export const FREE_CANCELLATION_HOURS = 24;

/** The last instant at which a patient's cancellation is refunded. */
export const freeCancellationUntil = (startAt: number): number =>
  startAt - FREE_CANCELLATION_HOURS * HOUR;

/** Once a session has begun, cancelling could only cost a patient the refund for an absent therapist. */
export const canCancel = (
  {status, startAt}: Pick<Booking, 'status' | 'startAt'>,
  by: Side,
  now: number,
): boolean => status === 'confirmed' && (by === 'therapist' || now < startAt);

export const refundOnCancelling = (
  {startAt, priceMinor}: Pick<Booking, 'startAt' | 'priceMinor'>,
  by: Side,
  now: number,
): number =>
  by === 'therapist' || now <= freeCancellationUntil(startAt) ? priceMinor : 0;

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
