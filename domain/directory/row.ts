import {bookableFrom} from '../scheduling/availability';
import {fold} from '../core/text';
import type {Currency} from '../core/money';
import type {Country} from '../core/places';
import type {Approach, Listing} from './listing';
import {DAY, MINUTE, WEEK} from '../core/time';
import {dearestOf, type Band} from './bands';

/** A week, and two days to spare: a row stays exact as time passes, even if one daily renewal is missed. */
const PACKED_SPAN = WEEK + 2 * DAY;

/** All that ranking and filtering need to know of an approved therapist. */
export interface DirectoryRow extends Pick<
  Listing,
  'id' | 'specialties' | 'languages' | 'gender' | 'priceMinor' | 'currency'
> {
  foldedName: string;
  country: Country | null;
  approaches: Approach[];
  /** Free starts, soonest first. */
  slots: number[];
}

export const rowOf = (listing: Listing, slots: number[]): DirectoryRow => ({
  id: listing.id,
  foldedName: fold(listing.name),
  specialties: listing.specialties,
  languages: listing.languages,
  gender: listing.gender,
  priceMinor: listing.priceMinor,
  currency: listing.currency,
  country: listing.licenseCountry,
  approaches: listing.approaches ?? [],
  slots,
});

/** For sorting: someone with no free slot comes last. */
export const soonestSlot = ({slots}: DirectoryRow): number =>
  slots[0] ?? Number.MAX_SAFE_INTEGER;

export const isFreeThisWeek = (row: DirectoryRow, now: number): boolean =>
  soonestSlot(row) < now + WEEK;

/** Version 1 packed a band for the price, and no country or approaches. */
type Packed = [
  foldedName: string,
  specialties: DirectoryRow['specialties'],
  languages: DirectoryRow['languages'],
  gender: DirectoryRow['gender'],
  price: [number, Currency] | Band,
  minutesSinceLastSlot: number[],
  noticeHours: number,
  country?: DirectoryRow['country'],
  approaches?: Approach[],
];

/** One short string. It keeps the slots of the packed span, and the first one after it. */
export function packRow(
  row: DirectoryRow,
  now: number,
  noticeHours: number,
): string {
  const before = (index: number) => row.slots[index - 1] ?? 0;
  const packed: Packed = [
    row.foldedName,
    row.specialties,
    row.languages,
    row.gender,
    [row.priceMinor, row.currency],
    row.slots
      .filter((_, index) => before(index) < now + PACKED_SPAN)
      .map((slot, index) => (slot - before(index)) / MINUTE),
    noticeHours,
    row.country,
    row.approaches,
  ];
  return JSON.stringify(packed);
}

/** Leaves out the slots that have come too near since the row was packed. */
export function unpackRow(id: string, text: string, now: number): DirectoryRow {
  const [
    foldedName,
    specialties,
    languages,
    gender,
    price,
    gaps,
    noticeHours,
    country = null,
    approaches = [],
  ]: Packed = JSON.parse(text);
  const from = Math.max(now + 1, bookableFrom({noticeHours}, now));
  let minute = 0;
  const slots = gaps
    .map(gap => (minute += gap) * MINUTE)
    .filter(slot => slot >= from);
  return {
    id,
    foldedName,
    specialties,
    languages,
    gender,
    ...(Array.isArray(price)
      ? {priceMinor: price[0], currency: price[1]}
      : dearestOf(price)),
    country,
    approaches,
    slots,
  };
}
