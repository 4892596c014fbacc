import {fold} from './text';

const WORDS = /[\p{L}\p{N}]+/gu;
const APOSTROPHES = /['’‘`ʼ]/g;
const TITLES =
  /^((dr\.a|dra?|doctora?|doutora?|lic|licd[oa]|lcd[oa]|ps|psic?|psicolog[oa]|mtr[oa]|mg|profa?|sr|srt?a|dona?|mrs?|ms)(\. ?| ))+/;
/** What stands inside a name that people also write as one word: a hyphen, or the space after a particle. */
const JOINS = /-|\b(d|d[aeio]|del|d[ao]s|las?|los|ma?c|o|san|v[ao]n) /g;

/** `d'angelo` as `dangelo`, and `de la cruz` as `delacruz`. */
const joined = (folded: string) =>
  folded.replace(APOSTROPHES, '').replace(JOINS, '$1');

const plainName = (search: string) =>
  fold(search).replace(TITLES, '').replace(APOSTROPHES, '');

/** Tests folded text for every word of a search, in any order. */
export function searchFor(search: string): (folded: string) => boolean {
  const plain = fold(search).replace(APOSTROPHES, '');
  const words = plain.match(WORDS) ?? [plain];
  return folded =>
    words.every(word => folded.includes(word) || joined(folded).includes(word));
}

/** The same for a name, which people may type after a title. */
export const searchForName = (search: string) => searchFor(plainName(search));

/** A longer word is cut to this in a name and in a search alike. */
const KEY_LETTERS = 20;
const MOST_SEARCH_WORDS = 8;

/** Every beginning of every word of a name, for the database to search by. */
export const nameKeysOf = (name: string): Record<string, true> =>
  Object.fromEntries(
    [fold(name), joined(fold(name))]
      .flatMap(form => form.match(WORDS) ?? [])
      .flatMap(word =>
        [...word]
          .slice(0, KEY_LETTERS)
          .map((_, last, letters) => [
            letters.slice(0, last + 1).join(''),
            true,
          ]),
      ),
  );

/** The keys that a name must all have to answer a search. */
export const searchKeysOf = (search: string): string[] =>
  (plainName(search).match(WORDS) ?? [])
    .slice(0, MOST_SEARCH_WORDS)
    .map(word => [...word].slice(0, KEY_LETTERS).join(''));
