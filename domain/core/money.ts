import {z} from 'zod';

/**
 * Decimal places as the card processor counts them. `Intl` cannot be asked:
 * it gives COP none, while the processor counts two.
 */
export const CURRENCY_DECIMALS = {
  ARS: 2,
  BOB: 2,
  BRL: 2,
  CLP: 0,
  COP: 2,
  CRC: 2,
  DOP: 2,
  EUR: 2,
  GTQ: 2,
  HNL: 2,
  MXN: 2,
  NIO: 2,
  PEN: 2,
  PYG: 0,
  USD: 2,
  UYU: 2,
} as const;

export type Currency = keyof typeof CURRENCY_DECIMALS;
export const CURRENCIES = Object.keys(CURRENCY_DECIMALS) as Currency[];
export const currencySchema = z.enum(CURRENCIES);

export interface Price {
  priceMinor: number;
  currency: Currency;
}

/** The most that the card processor charges at once. */
export const MAX_CHARGE_MINOR = 99_999_999;

export const minorPerUnit = (currency: Currency): number =>
  10 ** CURRENCY_DECIMALS[currency];

/** `120.000` or `45,50`: decimals appear only when the amount has some. */
export function formatAmount(
  minor: number,
  currency: Currency,
  language: string,
): string {
  const decimals =
    minor % minorPerUnit(currency) === 0 ? 0 : CURRENCY_DECIMALS[currency];
  return (minor / minorPerUnit(currency)).toLocaleString(language, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

/** `120.000 COP`. The code is spelled out, since `$` means seven currencies here. */
export const formatMoney = (
  minor: number,
  currency: Currency,
  language: string,
): string => `${formatAmount(minor, currency, language)}\u00a0${currency}`;

/** `120000.00`, as a bank or a spreadsheet reads an amount. */
export const plainAmount = (minor: number, currency: Currency): string =>
  (minor / minorPerUnit(currency)).toFixed(CURRENCY_DECIMALS[currency]);

/** A percentage with up to two decimals, rounded down to a whole minor unit. */
export const percentOf = (minor: number, percent: number): number =>
  Math.floor((minor * Math.round(percent * 100)) / 10_000);
