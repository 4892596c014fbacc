import {z} from 'zod';
import {cardTermsSchema, type CardConsent} from '../account/cardConsent';
import {idSchema} from '../core/id';
import type {Currency} from '../core/money';
import {defineCall} from '../core/serverCall';
import {MINUTE, instantSchema} from '../core/time';
import type {FirstMeetingRefusal} from './firstMeeting';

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
  firstMeeting?: true;
  /** Set when its plan pays for itself, to the consent that allows it. */
  autoPay?: CardConsent;
}

/** What a patient, or their plan, asks to hold. */
export type WantedSlot = Pick<
  Hold,
  'therapistId' | 'startAt' | 'planId' | 'firstMeeting' | 'autoPay'
>;

export const bookingInput = z.strictObject({bookingId: idSchema});

/** The answer carries the server's time, so that a phone with a wrong clock still counts down right. */
export const createHoldCall = defineCall<Hold & {serverNow: number}>()({
  name: 'createHold',
  roles: ['patient'],
  input: z.strictObject({
    therapistId: idSchema,
    startAt: instantSchema,
    /** The care plan or offer that keeps this hour, and sets its price. */
    planId: idSchema.optional(),
    firstMeeting: z.literal(true).optional(),
  }),
  hourlyLimit: 60,
});

export const releaseHoldCall = defineCall()({
  name: 'releaseHold',
  roles: ['patient'],
  input: bookingInput,
});

const cardChoiceSchema = z.union([
  z.strictObject({savedRef: idSchema}),
  z.strictObject({saveUnder: cardTermsSchema}),
]);

/** The saved card that the patient was shown, or a new one that they want saved. */
export type CardChoice = z.infer<typeof cardChoiceSchema>;

/**
 * The secret opens the card sheet or, for a saved card, the bank's check. It is
 * null when the phone has nothing to ask.
 */
export const startPaymentCall = defineCall<{clientSecret: string | null}>()({
  name: 'startPayment',
  roles: ['patient'],
  input: bookingInput.extend({card: cardChoiceSchema.optional()}),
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
  | FirstMeetingRefusal
  | 'slotTaken'
  | 'ownSessionOverlaps'
  | 'holdExpired'
  | 'cardDeclined'
  | 'consentMissing'
  | 'therapistUnavailable'
  | 'blockedByTherapist'
  | 'planHourGone';
