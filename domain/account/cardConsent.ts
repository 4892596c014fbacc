import {z} from 'zod';
import {languageSchema} from '../core/language';

/** Raise it whenever the terms of saving a card, or of a plan that pays for itself, change. */
export const CARD_TERMS_VERSION = 1;

/** Which text the patient was shown. */
export const cardTermsSchema = z.strictObject({
  version: z.int(),
  language: languageSchema,
});

export type CardTerms = z.infer<typeof cardTermsSchema>;

/** A patient's consent to keep their card, or to charge it for a plan. */
export interface CardConsent extends CardTerms {
  grantedAt: number;
}
