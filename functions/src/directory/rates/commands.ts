import {CURRENCIES, type Currency} from '../../../../domain/core/money';
import {dateSchema} from '../../../../domain/core/time';
import {STARTING_RATES, ageInDays} from '../../../../domain/directory/rates';
import type {Command} from '../../core/area';
import {readTextFile} from '../../core/operatorFiles';
import {parseRates} from './parseRates';
import {describeStaleness, rateTableOf, readRates} from './table';

/** A slipped decimal or a rate given the other way round moves further than this, and a currency seldom does. */
const PLAUSIBLE_RATIO = 1.1;

export const showRates: Command = {
  name: 'show-rates',
  usage: '',
  async run({db}) {
    const rates = await readRates(db);
    return [
      rates === STARTING_RATES
        ? 'Rough figures for one US dollar: no rates have been set'
        : `What one US dollar bought on ${rates.date}`,
      'currency,rate',
      ...CURRENCIES.map(code => `${code},${rates.perDollar[code]}`),
    ].join('\n');
  },
};

export const setRates: Command = {
  name: 'set-rates',
  usage: '<file.csv> <date of the rates> [currencies whose jump is real]',
  async run({db, now}, [path, date = '', ...confirmed]) {
    if (!path || !dateSchema.safeParse(date).success) {
      throw new Error(
        'Give the file and the date of its rates, as in: set-rates rates.csv 2027-01-31',
      );
    }
    const rates = {date, perDollar: parseRates(await readTextFile(path))};
    const before = await readRates(db);
    // East of Greenwich, today begins on UTC's yesterday.
    if (ageInDays(rates, now()) < -1) {
      throw new Error(`${date} has not come yet.`);
    }
    if (date < before.date) {
      throw new Error(`The rates in use are newer: of ${before.date}.`);
    }

    const ratioOf = (code: Currency) =>
      rates.perDollar[code] / before.perDollar[code];
    const describe = (code: Currency) =>
      `${code}: ${before.perDollar[code]} → ${rates.perDollar[code]} (${(
        ratioOf(code) - 1
      ).toLocaleString('en', {style: 'percent', signDisplay: 'exceptZero'})})`;
    const jumps = CURRENCIES.filter(
      code => Math.max(ratioOf(code), 1 / ratioOf(code)) > PLAUSIBLE_RATIO,
    );
    const named = confirmed.join().toUpperCase().split(',');
    if (jumps.some(code => !named.includes(code))) {
      throw new Error(
        [
          'Nothing was changed, because these jumps are implausible:',
          ...jumps.map(describe),
          `Each rate is what one US dollar buys. If they are right, add this to the command: ${jumps.join(' ')}`,
        ].join('\n'),
      );
    }

    await rateTableOf(db).set(rates);
    return [
      ...CURRENCIES.map(describe),
      `The rates of ${date} are in use. ${describeStaleness(rates, now()) ?? ''}`.trim(),
    ].join('\n');
  },
};
