import {z} from 'zod';
import {NAME_MAX} from '../account/user';
import {idSchema} from '../core/id';
import {languageSchema} from '../core/language';
import {currencySchema, type Price} from '../core/money';
import {countrySchema} from '../core/places';
import {defineCall} from '../core/serverCall';
import {searchForName} from '../core/search';
import {
  approachSchema,
  genderSchema,
  specialtySchema,
  type Listing,
} from './listing';
import {instantSchema} from '../core/time';
import {bandSchema, type Band} from './bands';
import {isFreeThisWeek, soonestSlot, type DirectoryRow} from './row';

export const BROWSE_PAGE = 10;

/** What a card in a list of therapists shows. */
export interface ListedTherapist {
  listing: Listing;
  nextSlot: number | null;
  /** Offers a free first meeting. */
  firstMeeting?: boolean;
}

export const searchSchema = z
  .string()
  .trim()
  .max(NAME_MAX, 'account.nameTooLong');

const filtersSchema = z.strictObject({
  search: searchSchema.optional(),
  specialty: specialtySchema.optional(),
  language: languageSchema.optional(),
  country: countrySchema.optional(),
  gender: genderSchema.optional(),
  approach: approachSchema.optional(),
  /** The dearest band to show. */
  budget: bandSchema.optional(),
  freeThisWeek: z.boolean().optional(),
});
export type Filters = z.infer<typeof filtersSchema>;

/** The end of a page. Every page is ordered as of the first one's time, so the passing of a slot moves no one. */
const cursorSchema = z.strictObject({
  asOf: instantSchema,
  slot: z.int(),
  id: idSchema,
});
export type Cursor = z.infer<typeof cursorSchema>;

export interface BrowsePage {
  offers: ListedTherapist[];
  next: Cursor | null;
}

export const browseTherapistsCall = defineCall<BrowsePage>()({
  name: 'browseTherapists',
  roles: ['patient'],
  input: filtersSchema.extend({after: cursorSchema.nullish()}),
  hourlyLimit: 1000,
});

export const browseAsVisitorCall = defineCall<BrowsePage>()({
  name: 'browseAsVisitor',
  roles: 'visitor',
  input: browseTherapistsCall.input.extend({
    /** The one in which the visitor saw the budget. */
    currency: currencySchema,
  }),
  hourlyLimit: 300,
});

export function filterBy(
  {
    search = '',
    specialty,
    language,
    country,
    gender,
    approach,
    budget,
    freeThisWeek,
  }: Filters,
  bandOf: (price: Price) => Band,
  now: number,
): (row: DirectoryRow) => boolean {
  const hasName = searchForName(search);
  return row =>
    hasName(row.foldedName) &&
    (!specialty || row.specialties.includes(specialty)) &&
    (!language || row.languages.includes(language)) &&
    (!country || row.country === country) &&
    (!gender || row.gender === gender) &&
    (!approach || row.approaches.includes(approach)) &&
    (!budget || bandOf(row) <= budget) &&
    (!freeThisWeek || isFreeThisWeek(row, now));
}

type Place = Pick<Cursor, 'slot' | 'id'>;

export const placeOf = (row: DirectoryRow): Place => ({
  slot: soonestSlot(row),
  id: row.id,
});

export const soonestFirst = (a: Place, b: Place): number =>
  a.slot - b.slot || Number(a.id > b.id) - Number(a.id < b.id);
