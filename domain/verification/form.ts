import {z} from 'zod';
import {personNameSchema, type User} from '../account/user';
import {LANGUAGES, languageSchema} from '../core/language';
import {currencySchema} from '../core/money';
import {ELSEWHERE, countrySchema, currencyOf} from '../core/places';
import {defineCall} from '../core/serverCall';
import {lengthOf, typedLine, typedText} from '../core/text';
import {
  approachSchema,
  genderSchema,
  specialtySchema,
} from '../directory/listing';
import {readSessionPrice} from '../directory/price';
import {sizeOfBase64} from './documents';

export const BIO_MAX = 1000;
export const FIRST_SESSION_MAX = 500;
export const MOST_SPECIALTIES = 6;
export const MOST_APPROACHES = 3;
export const MOST_TRAINING = 4;
const PHOTO_MAX_BYTES = 40_000;
/** A square of this size and JPEG quality is about half of the limit. */
export const PHOTO = {pixels: 320, quality: 0.7};

export const photoSchema = z
  .base64()
  // A JPEG's first three bytes.
  .startsWith('/9j/')
  .refine(photo => sizeOfBase64(photo) <= PHOTO_MAX_BYTES);

export const trimmedLengthOf = (text: string): number => lengthOf(text.trim());

const isDistinct = (list: string[]) => new Set(list).size === list.length;

const YEAR = /^(19[5-9]|20\d)\d$/;

const trainingLine = (missing: string) =>
  typedLine('background.errors.lineTooLong')
    .min(1, missing)
    .max(100, 'background.errors.lineTooLong');

const trainingSchema = z.strictObject({
  title: trainingLine('background.errors.titleMissing'),
  school: trainingLine('background.errors.schoolMissing'),
  year: typedLine('background.errors.notAYear').regex(
    YEAR,
    'background.errors.notAYear',
  ),
});

const priceFieldsSchema = z.object({
  price: typedLine('profile.priceProblems.notAPrice'),
  currency: currencySchema,
});

/** The profile form's rules, for the screen and the server alike. The price stays as it was typed. */
export const profileFormSchema = z
  .strictObject({
    name: personNameSchema,
    photo: photoSchema.nullable(),
    bio: typedText()
      .min(1, 'profile.errors.bioMissing')
      .refine(bio => trimmedLengthOf(bio) <= BIO_MAX, 'profile.errors.tooLong'),
    gender: genderSchema.nullable(),
    practisingSince: typedLine('background.errors.notAYear').refine(
      year => year === '' || YEAR.test(year),
      'background.errors.notAYear',
    ),
    specialties: z
      .array(specialtySchema)
      .min(1, 'profile.errors.specialtiesMissing')
      .max(MOST_SPECIALTIES, 'profile.errors.tooManySpecialties')
      .refine(isDistinct),
    languages: z
      .array(languageSchema)
      .min(1, 'profile.errors.languagesMissing')
      .max(LANGUAGES.length)
      .refine(isDistinct),
    approaches: z.array(approachSchema).max(MOST_APPROACHES).refine(isDistinct),
    firstSession: typedText().refine(
      text => trimmedLengthOf(text) <= FIRST_SESSION_MAX,
      'profile.errors.tooLong',
    ),
    ...priceFieldsSchema.shape,
    licenseCountry: countrySchema
      .nullable()
      .refine(Boolean, 'profile.errors.countryMissing'),
    licenseNumber: typedLine('profile.errors.licenseTooLong')
      // NFKC makes plain digits of wide ones, but would also make `no` of `nº`.
      .overwrite(text => text.replace(/[^ºª]+/g, run => run.normalize('NFKC')))
      .trim()
      .regex(/\d/, 'profile.errors.licenseMissing')
      .max(40, 'profile.errors.licenseTooLong'),
    showsLicense: z.boolean(),
    training: z.array(trainingSchema).max(MOST_TRAINING),
  })
  .superRefine(({price, currency}, context) => {
    const reading = readSessionPrice(price, currency);
    if (typeof reading !== 'number') {
      context.addIssue({
        code: 'custom',
        path: ['price'],
        message: `profile.priceProblems.${reading}`,
      });
    }
  });

export type ProfileForm = z.input<typeof profileFormSchema>;

export const blankForm = ({
  displayName,
  country,
  language,
}: User): ProfileForm => ({
  name: displayName,
  photo: null,
  bio: '',
  gender: null,
  practisingSince: '',
  specialties: [],
  languages: [language],
  approaches: [],
  firstSession: '',
  price: '',
  currency: currencyOf(country),
  licenseCountry: country === ELSEWHERE ? null : country,
  licenseNumber: '',
  showsLicense: true,
  training: [],
});

/** Sends the form with the documents uploaded so far. */
export const submitProfileCall = defineCall<{inReview: boolean}>()({
  name: 'submitProfile',
  roles: ['therapist'],
  whileSuspended: true,
  input: profileFormSchema,
  hourlyLimit: 30,
});

/** Goes back to the approved credentials, and gives the form as it then stands. */
export const revertProfileCall = defineCall<ProfileForm>()({
  name: 'revertProfile',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({}),
  hourlyLimit: 30,
});

export const readPlatformFeeCall = defineCall<{percent: number}>()({
  name: 'readPlatformFee',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({}),
});
