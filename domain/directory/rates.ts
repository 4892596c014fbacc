import {minorPerUnit, type Currency, type Price} from '../core/money';
import {DAY, dayNumber} from '../core/time';

/** Past this age the operator is told. */
export const STALE_DAYS = 14;
/** Past this age no estimate is shown. The price bands still use the table. */
export const VERY_STALE_DAYS = 60;

/** `rates/current`: what a US dollar bought of each currency on one date. */
export interface Rates {
  date: string;
  perDollar: Record<Currency, number>;
}

/** Until the operator sets a table. These round figures are fit for the bands alone, so they are dated to give no estimate. */
export const STARTING_RATES: Rates = {
  date: '1970-01-01',
  perDollar: {
    ARS: 1400,
    BOB: 7,
    BRL: 5.6,
    CLP: 1000,
    COP: 4000,
    CRC: 500,
    DOP: 60,
    EUR: 0.9,
    GTQ: 7.7,
    HNL: 26,
    MXN: 18.6,
    NIO: 37,
    PEN: 3.6,
    PYG: 7500,
    USD: 1,
    UYU: 40,
  },
};

export const ageInDays = ({date}: Rates, now: number): number =>
  Math.floor(now / DAY) - dayNumber(date);

/** A price in minor units of a currency. A converted one is whole units with two significant digits, so that it does not look exact. */
export function priceIn(
  wanted: Currency,
  {priceMinor, currency}: Price,
  {perDollar}: Rates,
): number {
  if (currency === wanted) {
    return priceMinor;
  }
  const dollars = priceMinor / minorPerUnit(currency) / perDollar[currency];
  const units = Number((dollars * perDollar[wanted]).toPrecision(2));
  return Math.max(1, Math.round(units)) * minorPerUnit(wanted);
}

/** Whether the table is near enough to a moment to estimate a price of that moment. */
export const canEstimate = (rates: Rates, at: number): boolean =>
  Math.abs(ageInDays(rates, at)) <= VERY_STALE_DAYS;
