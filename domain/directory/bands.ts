import {z} from 'zod';
import {minorPerUnit, type Currency} from '../core/money';

/** Price bands, cheapest first. The last has no ceiling. */
export const BANDS = [1, 2, 3, 4, 5] as const;
export const bandSchema = z.literal(BANDS);
export type Band = z.infer<typeof bandSchema>;

/** Round figures worth about 20, 35, 50 and 75 US dollars, so that bands compare across currencies. */
const CEILINGS: Record<Currency, [number, number, number, number]> = {
  ARS: [30_000, 50_000, 70_000, 100_000],
  BOB: [140, 250, 350, 500],
  BRL: [110, 200, 280, 400],
  CLP: [20_000, 35_000, 50_000, 70_000],
  COP: [80_000, 140_000, 200_000, 300_000],
  CRC: [10_000, 18_000, 25_000, 38_000],
  DOP: [1200, 2100, 3000, 4500],
  EUR: [20, 30, 45, 65],
  GTQ: [150, 270, 400, 600],
  HNL: [500, 900, 1300, 2000],
  MXN: [400, 650, 900, 1400],
  NIO: [750, 1300, 1800, 2800],
  PEN: [70, 130, 180, 270],
  PYG: [150_000, 260_000, 380_000, 560_000],
  USD: [20, 35, 50, 75],
  UYU: [800, 1400, 2000, 3000],
};

/** The highest price within a band, in minor units. */
export const ceilingOf = (band: Band, currency: Currency): number =>
  (CEILINGS[currency][band - 1] ?? Infinity) * minorPerUnit(currency);

export const bandOf = (priceMinor: number, currency: Currency): Band =>
  BANDS.find(band => priceMinor <= ceilingOf(band, currency)) ?? 5;
