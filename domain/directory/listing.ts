import {z} from 'zod';
import {idSchema} from '../core/id';
import type {Language} from '../core/language';
import type {Currency} from '../core/money';
import type {Country} from '../core/places';
import {defineCall} from '../core/serverCall';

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

export const APPROACHES = [
  'cognitiveBehavioral',
  'acceptance',
  'dialectical',
  'psychodynamic',
  'humanistic',
  'gestalt',
  'systemic',
  'emotionFocused',
  'emdr',
  'mindfulness',
  'solutionFocused',
  'narrative',
  'motivational',
  'integrative',
] as const;
export const approachSchema = z.enum(APPROACHES);
export type Approach = z.infer<typeof approachSchema>;

/** A degree or a course. */
export interface Training {
  title: string;
  school: string;
  year: string;
}

/** `therapistListings/{id}`: what patients see of a therapist. It exists only while they are approved. Version 1's lack the optional fields. */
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
  /** Null unless the therapist chose to show it. */
  licenseNumber?: string | null;
  /** A year, so that their experience grows by itself. */
  practisingSince?: number | null;
  approaches?: Approach[];
  training?: Training[];
  /** What a first session is like. */
  firstSession?: string;
}

/** The rules cannot limit how often a listing is read, so a visitor asks the server. */
export const readListingAsVisitorCall = defineCall<Listing | null>()({
  name: 'readListingAsVisitor',
  roles: 'visitor',
  input: z.strictObject({therapistId: idSchema}),
  hourlyLimit: 300,
});
