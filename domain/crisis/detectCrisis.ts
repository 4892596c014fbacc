import {english} from './en';
import {spanish} from './es';
import {compile} from './notation';
import {portuguese} from './pt';
import {ENOUGH_HINTS, HINT_WEIGHTS, type LanguageRules} from './rules';
import {respeller, sounder} from './spelling';
import {NO_MATCH} from './steps';
import {wordsOf} from './words';

const SET_ASIDE = '-';

function readerOf({spelling, ...rules}: LanguageRules) {
  const sound = sounder(spelling);
  const respell = respeller(spelling);
  const harmless = compile(rules.harmless, sound);
  const patterns = Object.entries({sign: rules.signs, ...rules.hints}).map(
    ([name, phrases]) => ({name, match: compile(phrases, sound).match}),
  );

  return {
    withoutHarmless(typed: string[]): string[] {
      const respelled = typed.map(respell);
      const words = respelled.flat();
      const origins = respelled.flatMap((parts, index) =>
        parts.map(() => index),
      );
      const struck = new Set(
        words.flatMap((_, at) =>
          origins.slice(at, Math.max(at, harmless.match(words, at))),
        ),
      );
      return typed.map((word, index) => (struck.has(index) ? SET_ASIDE : word));
    },
    findings(typed: string[]): string[] {
      const words = typed.flatMap(respell);
      return patterns
        .filter(({match}) =>
          words.some((_, at) => match(words, at) !== NO_MATCH),
        )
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
