import {DAY, dateOfDay} from '../../domain/core/time';
import {STARTING_RATES} from '../../domain/directory/rates';
import type {Context} from '../../functions/src/core/context';
import {rateTableOf} from '../../functions/src/directory/rates/table';

/** The starting figures under today's date, so that estimates show. */
export const seedRates = ({db, now}: Context) =>
  rateTableOf(db).set({
    ...STARTING_RATES,
    date: dateOfDay(Math.floor(now() / DAY)),
  });
