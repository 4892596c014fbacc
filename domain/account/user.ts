import {z} from 'zod';
import {languageSchema, type Language} from '../core/language';
import {
  hasCrisisLinesOnly,
  residenceSchema,
  type Residence,
} from '../core/places';
import type {Role} from '../core/role';
import {defineCall} from '../core/serverCall';
import {typedLine} from '../core/text';
import {timeZoneSchema} from '../core/time';

/** `users/{id}` */
export interface User {
  id: string;
  role: Role;
  displayName: string;
  email: string;
  country: Residence;
  language: Language;
  /** The zone of e-mails and notices: the chosen one, or else the phone's. */
  timezone: string;
  chosenTimezone?: string | null;
  createdAt: number;
  deletedAt?: number;
  /** The allowance is used up, so the rules accept only deletions. */
  storageFull?: true;
}

export const NAME_MAX = 80;

export const personNameSchema = typedLine('account.nameTooLong')
  .normalize()
  .min(1, 'account.nameMissing')
  .max(NAME_MAX, 'account.nameTooLong');

export const chooseRoleCall = defineCall()({
  name: 'chooseRole',
  roles: 'newcomer',
  input: z.strictObject({
    role: z.enum(['patient', 'therapist']),
    displayName: personNameSchema,
    country: residenceSchema.refine(
      country => !hasCrisisLinesOnly(country),
      'market.notAvailable',
    ),
    adult: z.boolean().refine(Boolean, 'account.adultsOnly'),
    language: languageSchema,
    timezone: timeZoneSchema,
  }),
});

/** A therapist's name changes with their profile, which is verified. */
export const changeNameCall = defineCall()({
  name: 'changeName',
  roles: ['patient'],
  hourlyLimit: 20,
  input: z.strictObject({displayName: personNameSchema}),
});
