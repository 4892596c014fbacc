import {z} from 'zod';
import {CHART_DAYS} from '../journal/entry';
import {residenceSchema} from '../core/places';
import {dateSchema} from '../core/time';
import {personSchema} from './plan';

export const ADDRESS_MAX = 300;

/** Where a patient takes their sessions, and whom their therapist may call. */
export const emergencyDetailsSchema = z.object({
  country: residenceSchema,
  address: z.string(),
  contact: personSchema.nullable(),
});

export type EmergencyDetails = z.infer<typeof emergencyDetailsSchema>;

/** Each day's mean mood, and nothing else of the journal. */
export const moodSummarySchema = z.object({
  days: z
    .array(
      z.object({date: dateSchema, mood: z.number().min(1).max(5).nullable()}),
    )
    .max(CHART_DAYS),
});
