import {
  HOW_TO_SET_RATES,
  describeStaleness,
  readRates,
} from '../../functions/src/directory/rates/table';
import {Fault, type Check} from './check';

export const exchangeRates: Check = {
  name: 'Exchange rates',
  remedy: 'Mend Firestore first.',
  async run({db, now}) {
    const rates = await readRates(db);
    const staleness = describeStaleness(rates, now());
    if (staleness) {
      throw new Fault(staleness, HOW_TO_SET_RATES);
    }
    return `they are of ${rates.date}`;
  },
};
