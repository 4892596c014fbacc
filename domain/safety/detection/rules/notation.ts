import {remembering} from './remembering';
import {RuleTree, type Phrase} from './ruleTree';
import {gap, optional, pause, where, wordLike, type Step} from './steps';

const UNBALANCED = 'A crisis rule has unbalanced brackets';
const TOKEN = /[a-z*]+|(?:<!|!|=)\(|\S/;
const BRACKET = /[()[\]]/g;
const MARK = /[|()[\]]/g;

const opens = (mark?: string) => mark === '(' || mark === '[';

/** Where a rule goes on after the bracket that opened just before `from`. */
function afterBracket(text: string, from: number): number {
  BRACKET.lastIndex = from;
  for (let depth = 1; depth > 0;) {
    if (!BRACKET.test(text)) {
      throw new Error(UNBALANCED);
    }
    depth += opens(text[BRACKET.lastIndex - 1]) ? 1 : -1;
  }
  return BRACKET.lastIndex;
}

/** Cuts a rule at each `|` outside its brackets. */
function phrasesOf<Meaning>({text, meaning}: Phrase<Meaning>) {
  const phrases: Phrase<Meaning>[] = [];
  let start = 0;
  MARK.lastIndex = 0;
  while (MARK.test(text)) {
    const after = MARK.lastIndex;
    if (text[after - 1] === '|') {
      phrases.push({text: text.slice(start, after - 1), meaning});
      start = after;
    } else if (opens(text[after - 1])) {
      MARK.lastIndex = afterBracket(text, after);
    } else {
      throw new Error(UNBALANCED);
    }
  }
  phrases.push({text: text.slice(start), meaning});
  return phrases;
}

/**
 * Rules are phrases in ordinary spelling, without accents or apostrophes:
 *
 *     (a|b c)   one of these          word*   any ending
 *     [a|b c]   one of these or none  *ing    any beginning
 *     !(a|b)    not followed by       _       up to three words of the same sentence
 *     <!(a|b)   not preceded by       ~       up to twelve words of any sentence
 *     =(a|b)    followed by           .       a pause, or either end of a sentence
 *     #         a number above five
 *
 * Nothing repeats without a bound, so matching takes time in step with the text.
 * A word or a bracket is read once, however many rules it is written into.
 * Rules keep to ASCII, since one other character doubles a string's size in Hermes.
 */
export function compiler(sound: (word: string) => string) {
  const stepOf = remembering((token): Step => {
    switch (token[0]) {
      case '(':
        return oneOf(token.slice(1, -1));
      case '[':
        return optional(oneOf(token.slice(1, -1)));
      case '=':
        return peek(token, 0, true);
      case '!':
        return peek(token, 0, false);
      case '<':
        return peek(token, -1, false);
      case '_':
        return gap(3, '.');
      case '~':
        return gap(12);
      case '.':
        return pause;
      default:
        return wordLike(token, sound);
    }
  });

  function read(text: string) {
    const first = TOKEN.exec(text);
    if (!first) {
      return undefined;
    }
    const after = first.index + first[0].length;
    const end = opens(text[after - 1]) ? afterBracket(text, after) : after;
    return {step: stepOf(text.slice(first.index, end)), rest: text.slice(end)};
  }

  function peek(token: string, offset: number, wanted: boolean): Step {
    let bracket: Step | undefined;
    return where((words, at) => {
      bracket ??= stepOf(token.slice(token.indexOf('(')));
      const isThere = bracket.ends(words, at + offset).length > 0;
      return isThere === wanted;
    });
  }

  function oneOf(text: string): Step {
    const tree = new RuleTree(phrasesOf({text, meaning: true}), read);
    return {
      openings: tree.openings(),
      optional: false,
      ends(words, at) {
        const ends: number[] = [];
        tree.find(words, at, end => ends.includes(end) || ends.push(end));
        return ends;
      },
    };
  }

  return <Meaning>(rules: Phrase<Meaning>[]) =>
    new RuleTree(rules.flatMap(phrasesOf), read);
}

/** Two ideas within twelve words of each other, in either order. */
export const near = (one: string, other: string): string =>
  `(${one} ~ ${other}|${other} ~ ${one})`;
