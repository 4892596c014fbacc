import {z} from 'zod';
import {cardTermsSchema, type CardConsent} from '../account/cardConsent';
import {defineCall} from '../core/serverCall';

/** All that we know of a card. Its number stays at the processor. */
export interface CardSummary {
  ref: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
}

/** `savedCards/{patientId}` */
export interface SavedCard {
  /** The processor's record that holds the card. It names nobody. */
  customerRef: string;
  /** Null until the processor has one, and from its removal. */
  card: CardSummary | null;
  /** Null from the removal. The document goes once the processor has forgotten the card. */
  consent: CardConsent | null;
  /** When the sweep next compares it with the processor. */
  settleAt: number | null;
}

/** The secret opens the card sheet, which charges nothing. */
export const startSavingCardCall = defineCall<{
  clientSecret: string;
  savedRef: string | null;
}>()({
  name: 'startSavingCard',
  roles: ['patient'],
  input: z.strictObject({terms: cardTermsSchema}),
  hourlyLimit: 15,
});

/** Answers with the card that is saved now. */
export const confirmSavedCardCall = defineCall<{savedRef: string | null}>()({
  name: 'confirmSavedCard',
  roles: ['patient'],
  input: z.strictObject({}),
  hourlyLimit: 60,
});

/** It also ends the automatic payment of every plan. */
export const removeCardCall = defineCall()({
  name: 'removeCard',
  roles: ['patient'],
  input: z.strictObject({}),
});
