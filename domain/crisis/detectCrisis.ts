import {english} from './en';
import {spanish} from './es';
import {compile} from './notation';
import {portuguese} from './pt';
import {ENOUGH_HINTS, HINT_WEIGHTS, type LanguageRules} from './rules';
import {respeller} from './spelling';
import {wordsOf} from './words';

const SET_ASIDE = '-';

function readerOf({spelling, ...rules}: LanguageRules) {
  const respell = respeller(spelling);
  const harmless = compile(rules.harmless, spelling);
  const patterns = Object.entries({sign: rules.signs, ...rules.hints}).map(
    ([name, phrases]) => ({name, pattern: compile(phrases, spelling)}),
  );

  return {
    withoutHarmless(words: string[]): string[] {
      const respelled = words.map(respell);
      const struck = ` ${respelled.join('')}`.replace(harmless, phrase =>
        SET_ASIDE.repeat(phrase.length),
      );
      let at = 1;
      return words.map((word, index) => {
        const kept = struck[at] === SET_ASIDE ? SET_ASIDE : word;
        at += respelled[index]?.length ?? 0;
        return kept;
      });
    },
    findings(words: string[]): string[] {
      const text = ` ${words.map(respell).join('')}`;
      return patterns
        .filter(({pattern}) => text.search(pattern) >= 0)
        .map(({name}) => name);
    },
  };
}

// Built on first use, to keep it out of the app's start.
let readers: ReturnType<typeof readerOf>[] | undefined;

/** Whether a text, in any of the three languages or a mix, suggests that someone's life or safety is at risk. */
export function detectCrisis(text: string): boolean {
  readers ??= [spanish, portuguese, english].map(readerOf);
  // The languages share words, so an idiom of one is set aside for all.
  const words = readers.reduce(
    (left, reader) => reader.withoutHarmless(left),
    wordsOf(text),
  );
  const found = new Set(readers.flatMap(reader => reader.findings(words)));
  const hinted = Object.entries(HINT_WEIGHTS).reduce(
    (sum, [theme, weight]) => sum + (found.has(theme) ? weight : 0),
    0,
  );
  return found.has('sign') || hinted >= ENOUGH_HINTS;
}
