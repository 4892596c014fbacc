import {z} from 'zod';

const LONGEST_LINE = 1000;

/** A line that is tidied before its length is checked. Normalising takes quadratic time on a run of accents, so a huge one is refused first. */
export const typedLine = (tooLong: string) =>
  z.string().max(LONGEST_LINE, {error: tooLong, abort: true});

/** Text without case, accents or spare spaces, for comparing what people type. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Chat and contact apps wrap what is copied from them in marks that have no width. */
export const withoutInvisibles = (text: string): string =>
  text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');

/** Tests folded text for every word of a search, in any order. */
export function searchFor(search: string): (folded: string) => boolean {
  const words = fold(search).split(' ');
  return folded => words.every(word => folded.includes(word));
}
