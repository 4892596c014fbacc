import type {Language} from './language';
import {wallClock} from './time';
import {knownZone} from './zones';

/** `17:00`, on the 24-hour clock in every language. */
export const formatTime = (instant: number, timeZone: string): string =>
  new Date(wallClock(instant, timeZone)).toISOString().slice(11, 16);

const DATE_STYLES = {
  /** jueves, 7 de enero */
  long: {weekday: 'long', day: 'numeric', month: 'long'},
  /** jueves, 7 ene */
  medium: {weekday: 'long', day: 'numeric', month: 'short'},
  /** 7 ene */
  short: {day: 'numeric', month: 'short'},
  /** 7 ene, where something beside it gives the year */
  withoutYear: {day: 'numeric', month: 'short'},
  /** 7 ene 2027 */
  withYear: {day: 'numeric', month: 'short', year: 'numeric'},
  weekday: {weekday: 'long'},
  shortWeekday: {weekday: 'short'},
  month: {month: 'long'},
  shortMonth: {month: 'short'},
  shortMonthAndYear: {month: 'short', year: 'numeric'},
  monthAndYear: {month: 'long', year: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const formats: Record<string, Intl.DateTimeFormat> = {};

const SAY_ANOTHER_YEAR: DateStyle[] = ['long', 'medium', 'short', 'month'];

export const isSameYear = (date: string, other: string): boolean =>
  date.slice(0, 4) === other.slice(0, 4);

/** Spells out a calendar date such as `2027-01-07`, with its year if `today` is in another. */
export function formatDate(
  date: string,
  style: DateStyle,
  language: Language,
  today = date,
): string {
  const addsYear = SAY_ANOTHER_YEAR.includes(style) && !isSameYear(date, today);
  const format = (formats[`${language} ${style} ${addsYear}`] ??=
    new Intl.DateTimeFormat(language, {
      ...DATE_STYLES[style],
      ...(addsYear && {year: 'numeric'}),
      timeZone: 'UTC',
    }));
  return format.format(Date.parse(date));
}

const CITIES: Record<string, string | Record<Language, string>> = {
  Asuncion: 'Asunción',
  Bogota: 'Bogotá',
  Canary: {es: 'Canarias', en: 'Canary Islands', pt: 'Canárias'},
  Cancun: 'Cancún',
  Ciudad_Juarez: 'Ciudad Juárez',
  Easter: {es: 'Isla de Pascua', en: 'Easter Island', pt: 'Ilha de Páscoa'},
  Galapagos: 'Galápagos',
  Havana: {es: 'La Habana', en: 'Havana', pt: 'Havana'},
  Lisbon: {es: 'Lisboa', en: 'Lisbon', pt: 'Lisboa'},
  London: {es: 'Londres', en: 'London', pt: 'Londres'},
  Mazatlan: 'Mazatlán',
  Mexico_City: {
    es: 'Ciudad de México',
    en: 'Mexico City',
    pt: 'Cidade do México',
  },
  Montevideo: {es: 'Montevideo', en: 'Montevideo', pt: 'Montevidéu'},
  New_York: {es: 'Nueva York', en: 'New York', pt: 'Nova York'},
  Panama: {es: 'Panamá', en: 'Panama', pt: 'Panamá'},
  Sao_Paulo: 'São Paulo',
};

/** A zone is named by its city, because iOS can abbreviate one to a bare "GMT". */
export function zoneCity(timeZone: string, language: Language): string {
  const id = knownZone(timeZone)
    .replace(/.*\//, '')
    // Etc/GMT+5 is five hours behind.
    .replace(/^GMT([+-])(?!0)/, (_, sign) => (sign === '+' ? 'GMT-' : 'GMT+'));
  const city = CITIES[id] ?? id.replace(/_/g, ' ');
  return typeof city === 'string' ? city : city[language];
}
