import {z} from 'zod';
import type {Language} from '../core/language';
import type {Currency} from '../core/money';
import type {Country} from '../core/places';

export const SPECIALTIES = [
  'anxiety',
  'depression',
  'couples',
  'family',
  'grief',
  'workStress',
  'selfEsteem',
  'trauma',
  'eatingDisorders',
  'addictions',
  'career',
  'personalGrowth',
  'other',
] as const;
export const specialtySchema = z.enum(SPECIALTIES);
export type Specialty = z.infer<typeof specialtySchema>;

export const GENDERS = ['female', 'male', 'nonBinary'] as const;
export const genderSchema = z.enum(GENDERS);
type Gender = z.infer<typeof genderSchema>;

/** `therapistListings/{id}`: what patients see of a therapist. It exists only while they are approved. */
export interface Listing {
  id: string;
  name: string;
  /** A JPEG of at most 40 KB, in base64. */
  photo: string | null;
  bio: string;
  specialties: Specialty[];
  languages: Language[];
  gender: Gender | null;
  priceMinor: number;
  currency: Currency;
  licenseCountry: Country;
}
