import {z} from 'zod';
import {residenceSchema} from '../../../domain/core/places';
import type {Services} from '../core/services';
import {reportTrouble} from '../core/troubles';

export const THEMES = ['system', 'light', 'dark'] as const;
export const LOCK_MINUTES = [1, 5, 15, 30] as const;
export const USUAL_LOCK_MINUTES = 5;

const choicesSchema = z.object({
  theme: z.enum(THEMES).default('system'),
  /** Idle minutes before the app locks. Null when it never does. */
  lockMinutes: z.literal(LOCK_MINUTES).nullable().default(null),
  /** The lock was turned off in Settings, so a therapist's does not turn itself on. */
  lockDeclined: z.boolean().optional(),
  /** The country picked on Crisis, and the zone that the phone was in. */
  crisisPlace: z
    .object({country: residenceSchema, timeZone: z.string()})
    .optional(),
});

/** What belongs to this phone and not to the account. */
export type PhoneChoices = z.output<typeof choicesSchema>;

export const NO_CHOICES = choicesSchema.parse({});

export const CHOICES_KEY = 'phone.v1';

export async function readPhoneChoices({
  storage,
}: Services): Promise<PhoneChoices> {
  try {
    return choicesSchema.parse(
      JSON.parse((await storage.getItem(CHOICES_KEY)) ?? '{}'),
    );
  } catch {
    reportTrouble('settings');
    // Unreadable choices may have had the lock on.
    return {...NO_CHOICES, lockMinutes: USUAL_LOCK_MINUTES};
  }
}

export const savePhoneChoices = (
  {storage}: Services,
  choices: PhoneChoices,
): Promise<void> => storage.setItem(CHOICES_KEY, JSON.stringify(choices));
