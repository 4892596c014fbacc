import {z} from 'zod';
import type {Currency} from './money';

/** The countries that the app knows, with the currency prices default to and their time zones, main one first. */
export const COUNTRIES = {
  AR: {currency: 'ARS', zones: ['America/Argentina/Buenos_Aires']},
  BO: {currency: 'BOB', zones: ['America/La_Paz']},
  BR: {
    currency: 'BRL',
    zones: [
      'America/Sao_Paulo',
      'America/Manaus',
      'America/Rio_Branco',
      'America/Noronha',
    ],
  },
  CL: {
    currency: 'CLP',
    zones: ['America/Santiago', 'America/Punta_Arenas', 'Pacific/Easter'],
  },
  CO: {currency: 'COP', zones: ['America/Bogota']},
  CR: {currency: 'CRC', zones: ['America/Costa_Rica']},
  CU: {currency: 'USD', zones: ['America/Havana']},
  DO: {currency: 'DOP', zones: ['America/Santo_Domingo']},
  EC: {currency: 'USD', zones: ['America/Guayaquil', 'Pacific/Galapagos']},
  ES: {currency: 'EUR', zones: ['Europe/Madrid', 'Atlantic/Canary']},
  GT: {currency: 'GTQ', zones: ['America/Guatemala']},
  HN: {currency: 'HNL', zones: ['America/Tegucigalpa']},
  MX: {
    currency: 'MXN',
    zones: [
      'America/Mexico_City',
      'America/Cancun',
      'America/Mazatlan',
      'America/Hermosillo',
      'America/Ciudad_Juarez',
      'America/Matamoros',
      'America/Tijuana',
    ],
  },
  NI: {currency: 'NIO', zones: ['America/Managua']},
  PA: {currency: 'USD', zones: ['America/Panama']},
  PE: {currency: 'PEN', zones: ['America/Lima']},
  PR: {currency: 'USD', zones: ['America/Puerto_Rico']},
  PY: {currency: 'PYG', zones: ['America/Asuncion']},
  SV: {currency: 'USD', zones: ['America/El_Salvador']},
  UY: {currency: 'UYU', zones: ['America/Montevideo']},
  VE: {currency: 'USD', zones: ['America/Caracas']},
} satisfies Record<string, {currency: Currency; zones: [string, ...string[]]}>;

export type Country = keyof typeof COUNTRIES;
export const COUNTRY_CODES = Object.keys(COUNTRIES) as Country[];
export const countrySchema = z.enum(COUNTRY_CODES);

/** The ISO code for an unknown place stands for any country that is not listed. */
export const ELSEWHERE = 'ZZ';
export const residenceSchema = z.enum([...COUNTRY_CODES, ELSEWHERE]);
export type Residence = z.infer<typeof residenceSchema>;

export const currencyOf = (country: Residence): Currency =>
  country === ELSEWHERE ? 'USD' : COUNTRIES[country].currency;

/** The card processor forbids any dealing with Cuba, so no setting can serve it. */
export const hasCrisisLinesOnly = (country: Residence): boolean =>
  country === 'CU';
