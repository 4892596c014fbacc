import {z} from 'zod';
import {idSchema} from '../core/id';
import type {Currency} from '../core/money';
import {defineCall} from '../core/serverCall';
import {MINUTE, instantSchema} from '../core/time';

export const HOLD_MINUTES = 10;

/** A hold never outlasts its session's start. */
export const holdExpiry = (startAt: number, now: number): number =>
  Math.min(now + HOLD_MINUTES * MINUTE, startAt);

/** `checkouts/{patientId}`: the one hold that a patient has not yet paid for or given up. */
export interface Hold {
  bookingId: string;
  therapistId: string;
  startAt: number;
  priceMinor: number;
  currency: Currency;
  expiresAt: number;
  planId?: string;
}

export const bookingInput = z.strictObject({bookingId: idSchema});

/** The answer carries the server's time, so that a phone with a wrong clock still counts down right. */
export const createHoldCall = defineCall<Hold & {serverNow: number}>()({
  name: 'createHold',
  roles: ['patient'],
  input: z.strictObject({
    therapistId: idSchema,
    startAt: instantSchema,
    /** The care plan that keeps this hour, and sets its price. */
    planId: idSchema.optional(),
  }),
  hourlyLimit: 60,
});

export const releaseHoldCall = defineCall()({
  name: 'releaseHold',
  roles: ['patient'],
  input: bookingInput,
});

/** The secret opens the card sheet. It is null when the session turns out to be paid already. */
export const startPaymentCall = defineCall<{clientSecret: string | null}>()({
  name: 'startPayment',
  roles: ['patient'],
  input: bookingInput,
  hourlyLimit: 30,
});

export const confirmBookingCall = defineCall()({
  name: 'confirmBooking',
  roles: ['patient'],
  input: bookingInput,
  hourlyLimit: 120,
});

/** Why a checkout ended with nothing charged. */
export type CheckoutFailure =
  | 'slotTaken'
  | 'ownSessionOverlaps'
  | 'holdExpired'
  | 'cardDeclined'
  | 'consentMissing'
  | 'therapistUnavailable'
  | 'blockedByTherapist'
  | 'planHourGone';
