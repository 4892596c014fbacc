import {searchFor} from '../core/search';
import {fold, tidyLine} from '../core/text';

const WORDS_BEFORE = 3;
const MOST_WORDS = 40;

/** A text's words from just before the first that a search found, with each found one marked. */
export function markedExcerptOf(text: string, search: string) {
  const tests = (search.match(/[\p{L}\p{M}\p{N}'’]+/gu) ?? [search]).map(
    searchFor,
  );
  const words = tidyLine(text)
    .split(' ')
    .map(word => {
      const folded = fold(word);
      return {word, isFound: tests.some(test => test(folded))};
    });
  const from = words.findIndex(({isFound}) => isFound) - WORDS_BEFORE;
  return from > 1
    ? [{word: '…', isFound: false}, ...words.slice(from, from + MOST_WORDS)]
    : words.slice(0, MOST_WORDS);
}
