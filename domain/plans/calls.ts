import {z} from 'zod';
import {cardTermsSchema} from '../account/cardConsent';
import {idSchema} from '../core/id';
import {MAX_CHARGE_MINOR, currencySchema} from '../core/money';
import {defineCall} from '../core/serverCall';
import {instantSchema} from '../core/time';

export const LEAST_SESSIONS = 2;
export const MOST_SESSIONS = 24;
export const ANSWER_DAYS = 7;
/** Two weekly plans, and a follow-up plan for each. */
export const MOST_PLANS_OF_PAIR = 4;
export const MOST_OPEN_PLANS = 150;
/** To one patient. Each of a pair's plans can be withdrawn and sent again. */
export const MOST_PLANS_A_WEEK = 2 * MOST_PLANS_OF_PAIR;

const planInput = z.strictObject({planId: idSchema});

/** The phone chooses the id, so that a retry makes no second plan. */
export const proposePlanCall = defineCall()({
  name: 'proposePlan',
  roles: ['therapist'],
  input: z.strictObject({
    planId: z.uuid(),
    patientId: idSchema,
    everyWeeks: z.literal([1, 2]),
    /** The hours that the therapist was shown. If they are no longer the plan's, nothing is proposed. */
    starts: z.array(instantSchema).min(LEAST_SESSIONS).max(MOST_SESSIONS),
    priceMinor: z.int().min(1).max(MAX_CHARGE_MINOR),
    currency: currencySchema,
  }),
  hourlyLimit: 120,
});

export const offerSessionCall = defineCall()({
  name: 'offerSession',
  roles: ['therapist'],
  input: proposePlanCall.input
    .pick({planId: true, patientId: true, currency: true})
    .extend({
      startAt: instantSchema,
      priceMinor: z.int().min(0).max(MAX_CHARGE_MINOR),
    }),
  hourlyLimit: 120,
});

export const acceptPlanCall = defineCall()({
  name: 'acceptPlan',
  roles: ['patient'],
  input: planInput,
});

export const skipPlanHourCall = defineCall()({
  name: 'skipPlanHour',
  roles: ['patient', 'therapist'],
  input: planInput.extend({at: instantSchema}),
});

/** It also turns down or withdraws a proposal or an offer. */
export const endPlanCall = defineCall()({
  name: 'endPlan',
  roles: ['patient', 'therapist'],
  input: planInput,
});

export const startAutoPayCall = defineCall()({
  name: 'startAutoPay',
  roles: ['patient'],
  input: planInput.extend({terms: cardTermsSchema}),
  hourlyLimit: 30,
});

export const endAutoPayCall = defineCall()({
  name: 'endAutoPay',
  roles: ['patient'],
  input: planInput,
});
