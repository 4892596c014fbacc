import type {Firestore} from 'firebase-admin/firestore';
import {
  STALE_DAYS,
  STARTING_RATES,
  VERY_STALE_DAYS,
  ageInDays,
  canEstimate,
  type Rates,
} from '../../../../domain/directory/rates';
import {rateTables} from '../../collections';
import {readDocument} from '../../core/readDocument';

export const HOW_TO_SET_RATES =
  'Run `npm run operator -- set-rates <file.csv> <date>`. `show-rates` prints a file to start from.';

export const rateTableOf = (db: Firestore) => rateTables(db).doc('current');

export const readRates = async (db: Firestore): Promise<Rates> =>
  (await readDocument(rateTableOf(db))).data() ?? STARTING_RATES;

/** What to tell the operator of a table that is stale, or null. */
export function describeStaleness(rates: Rates, now: number): string | null {
  const age = ageInDays(rates, now);
  if (age <= STALE_DAYS) {
    return null;
  }
  const cause =
    rates === STARTING_RATES
      ? 'No exchange rates have been set.'
      : `The exchange rates are of ${rates.date}, ${age} days ago.`;
  return canEstimate(rates, now)
    ? `${cause} Estimates stop showing after ${VERY_STALE_DAYS} days.`
    : `${cause} Patients see no estimates in their own currency.`;
}
