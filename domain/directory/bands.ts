import {z} from 'zod';
import type {Currency, Price} from '../core/money';
import {priceIn, type Rates} from './rates';

/** Price bands, cheapest first. The last has no ceiling. */
export const BANDS = [1, 2, 3, 4, 5] as const;
export const bandSchema = z.literal(BANDS);
export type Band = z.infer<typeof bandSchema>;

const CEILINGS_IN_DOLLARS = [20, 35, 50, 75];

export const dearestOf = (band: Band): Price => ({
  priceMinor: (CEILINGS_IN_DOLLARS[band - 1] ?? Infinity) * 100,
  currency: 'USD',
});

/** The highest price within a band, in minor units. */
export const ceilingOf = (
  band: Band,
  currency: Currency,
  rates: Rates,
): number => priceIn(currency, dearestOf(band), rates);

/** Bands prices by the figures that someone sees in their own currency, so that the two always agree. */
export function bandsIn(
  currency: Currency,
  rates: Rates,
): (price: Price) => Band {
  const ceilings = BANDS.map(band => ceilingOf(band, currency, rates));
  return price => {
    const seen = priceIn(currency, price, rates);
    return BANDS[ceilings.findIndex(ceiling => seen <= ceiling)] ?? 5;
  };
}
