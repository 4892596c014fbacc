import {soundOf, type Spelling} from './spelling';

/**
 * Rules are phrases in ordinary spelling, without accents or apostrophes:
 *
 *     (a|b c)   one of these          word*   any ending
 *     [a|b c]   one of these or none  *ing    any beginning
 *     !(a|b)    not followed by       _       up to three words of the same sentence
 *     <!(a|b)   not preceded by       …       up to twelve words of any sentence
 *     =(a|b)    followed by           .       a pause, or either end of a sentence
 *     #         a number above five
 *
 * Nothing repeats without a bound, so matching takes time in step with the text.
 */
const SYMBOLS: Record<string, string> = {
  '(': '(?:',
  ')': ')',
  '[': '(?:',
  ']': ')?',
  '|': '|',
  '!(': '(?!',
  '=(': '(?=',
  _: '(?:[^ .]+ ){0,3}?',
  '…': '(?:[^ ]+ ){0,12}?',
  '.': '[.,] ',
  '#': '(?:[6-9]|\\d{2,5}) ',
};

const translate = (rule: string, spelling: Spelling): string =>
  rule.replace(
    /<!\(([^)]*)\)|([a-z*]+)|[!=]\(|[^a-z]/g,
    (symbol, notAfter?: string, word?: string) => {
      if (notAfter) {
        return `(?<! (?:${translate(notAfter, spelling)}))`;
      }
      return word
        ? `${soundOf(word, spelling).replace(/\*/g, '\\w*')} `
        : (SYMBOLS[symbol] ?? '');
    },
  );

/** Finds any of the rules, from the start of a word, in text that was respelled the same way. */
export const compile = (rules: string[], spelling: Spelling): RegExp =>
  new RegExp(`(?<= )(?:${translate(rules.join('|'), spelling)})`, 'g');
