import {bookableFrom} from '../scheduling/availability';
import {fold} from '../core/text';
import type {Listing} from './listing';
import {DAY, MINUTE} from '../core/time';
import {bandOf, type Band} from './bands';

export const WEEK = 7 * DAY;

/** A week, and two days to spare: a row stays exact as time passes, even if one daily renewal is missed. */
const PACKED_SPAN = WEEK + 2 * DAY;

/** All that ranking and filtering need to know of an approved therapist. */
export interface Row extends Pick<
  Listing,
  'id' | 'specialties' | 'languages' | 'gender'
> {
  foldedName: string;
  band: Band;
  /** Free starts, soonest first. */
  slots: number[];
}

export const rowOf = (listing: Listing, slots: number[]): Row => ({
  id: listing.id,
  foldedName: fold(listing.name),
  specialties: listing.specialties,
  languages: listing.languages,
  gender: listing.gender,
  band: bandOf(listing.priceMinor, listing.currency),
  slots,
});

/** For sorting: someone with no free slot comes last. */
export const soonestSlot = ({slots}: Row): number =>
  slots[0] ?? Number.MAX_SAFE_INTEGER;

export const isFreeThisWeek = (row: Row, now: number): boolean =>
  soonestSlot(row) < now + WEEK;

type Packed = [
  foldedName: string,
  specialties: Row['specialties'],
  languages: Row['languages'],
  gender: Row['gender'],
  band: Band,
  minutesSinceLastSlot: number[],
  noticeHours: number,
];

/** One short string. It keeps the slots of the packed span, and the first one after it. */
export function packRow(row: Row, now: number, noticeHours: number): string {
  const before = (index: number) => row.slots[index - 1] ?? 0;
  const packed: Packed = [
    row.foldedName,
    row.specialties,
    row.languages,
    row.gender,
    row.band,
    row.slots
      .filter((_, index) => before(index) < now + PACKED_SPAN)
      .map((slot, index) => (slot - before(index)) / MINUTE),
    noticeHours,
  ];
  return JSON.stringify(packed);
}

/** Leaves out the slots that have come too near since the row was packed. */
export function unpackRow(id: string, text: string, now: number): Row {
  const [
    foldedName,
    specialties,
    languages,
    gender,
    band,
    gaps,
    noticeHours,
  ]: Packed = JSON.parse(text);
  const from = Math.max(now + 1, bookableFrom({noticeHours}, now));
  let minute = 0;
  const slots = gaps
    .map(gap => (minute += gap) * MINUTE)
    .filter(slot => slot >= from);
  return {id, foldedName, specialties, languages, gender, band, slots};
}
