import {fold} from '../text';
import {dateSchema} from '../time';

const MONTHS = [
  'enero january janeiro',
  'febrero february fevereiro',
  'marzo march marco',
  'abril april',
  'mayo maio',
  'junio june junho',
  'julio july julho',
  'agosto august',
  'septiembre setiembre september setembro',
  'octubre october outubro',
  'noviembre november novembro',
  'diciembre december dezembro',
].map(names => names.split(' '));

/** What joins a date's parts, and the ends of ordinals. */
const FILLER = /^(de|del|of|the|st|nd|rd|th|o|ro|ero)$/;

function monthNamed(word: string): string {
  const index = MONTHS.findIndex(names =>
    names.some(name => word.length >= 3 && name.startsWith(word)),
  );
  return String(index + 1);
}

/** The ways to take the parts as day, month and year, the likeliest first. */
function interpretationsOf(parts: string[]): string[][] {
  const [first = '', second = '', third = ''] = parts;
  if (parts.length === 1) {
    return [
      first.match(/^(\d\d)(\d\d)(\d\d|\d{4})$/)?.slice(1) ?? [],
      first
        .match(/^(\d{4})(\d\d)(\d\d)$/)
        ?.slice(1)
        .reverse() ?? [],
    ];
  }
  if (parts.length !== 3) {
    return [];
  }
  return /^\d{4}$/.test(first)
    ? [[third, second, first]]
    : [parts, [second, first, third]];
}

/**
 * Reads `14/3/95`, `14031995`, `1995-03-14`, `14 de marzo de 1995` or `March 14th, 1995`. The day comes
 * first wherever it can. A year of two digits is the latest that is not after `latestYear`.
 */
export function readDate(typed: string, latestYear: number): string | null {
  const parts = (fold(typed).match(/\d+|[a-z]+/g) ?? []).filter(
    part => !FILLER.test(part),
  );
  const dates = interpretationsOf(parts).map(
    ([day = '', month = '', year = '']) =>
      [
        year.length === 2 ? latestYear - ((latestYear - +year) % 100) : year,
        (/\d/.test(month) ? month : monthNamed(month)).padStart(2, '0'),
        day.padStart(2, '0'),
      ].join('-'),
  );
  return (
    dates.find(
      date => /^(19|20)/.test(date) && dateSchema.safeParse(date).success,
    ) ?? null
  );
}

export const yearOf = (date: string): number => Number(date.slice(0, 4));

export const ageOn = (today: string, birthDate: string): number =>
  yearOf(today) -
  yearOf(birthDate) -
  (today.slice(5) < birthDate.slice(5) ? 1 : 0);
