import type {Firestore} from 'firebase-admin/firestore';
import {DAY} from '../../../../domain/core/time';
import {
  STALE_DAYS,
  STARTING_RATES,
  VERY_STALE_DAYS,
  ageInDays,
  canEstimate,
  type Rates,
} from '../../../../domain/directory/rates';
import {jobCursors, rateTables} from '../../collections';
import type {Job} from '../../core/area';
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

/** Mails the operator once a week for as long as the table is stale. */
export const checkRates: Job = {
  name: 'checkRates',
  schedule: 'every 24 hours',
  backlog: null,
  async run({db, mail, now, settings}) {
    const staleness = describeStaleness(await readRates(db), now());
    if (!staleness) {
      return;
    }
    const lastMail = jobCursors(db).doc(checkRates.name);
    const mailedAt = (await lastMail.get()).data()?.succeededAt ?? 0;
    if (now() - mailedAt >= 7 * DAY) {
      await mail.send({
        to: settings.OPERATOR_EMAIL,
        subject: 'Amaina’s exchange rates need updating',
        text: `${staleness}\n\n${HOW_TO_SET_RATES}`,
      });
      await lastMail.set({succeededAt: now()});
    }
  },
};
