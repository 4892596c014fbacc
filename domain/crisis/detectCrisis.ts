import {english} from './en';
import {spanish} from './es';
import {compile} from './notation';
import {portuguese} from './pt';
import {remembering} from './remembering';
import {ENOUGH_HINTS, HINT_WEIGHTS, type LanguageRules} from './rules';
import {respeller, sounder} from './spelling';
import {NO_MATCH} from './steps';
import {wordsOf} from './words';

const SET_ASIDE = '-';
/** How far from a topic its explanation may lie. */
const CONTEXT_WORDS = 30;

function readerOf({spelling, ...rules}: LanguageRules) {
  const sound = remembering(sounder(spelling));
  const respellAnew = respeller(spelling);
  const harmless = compile(rules.harmless, sound);
  const finder = (phrases: string[]) => {
    const {match} = compile(phrases, sound);
    return (words: string[]) =>
      words.some((_, at) => match(words, at) !== NO_MATCH);
  };
  const hasSign = finder(rules.signs);
  const topics = Object.values(rules.topics).map(({about, unless}) => {
    const {match} = compile([about], sound);
    const explains = finder([unless]);
    return (words: string[]) =>
      words.some(
        (_, at) =>
          match(words, at) !== NO_MATCH &&
          !explains(
            words.slice(Math.max(0, at - CONTEXT_WORDS), at + CONTEXT_WORDS),
          ),
      );
  });
  const hints = Object.entries(rules.hints).map(([theme, phrases]) => ({
    theme,
    found: finder(phrases),
  }));

  // What someone typed is remembered for one text only.
  return (respell = remembering(respellAnew)) => ({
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
    read(typed: string[]) {
      const words = typed.flatMap(respell);
      return {
        alarming: [hasSign, ...topics].some(found => found(words)),
        themes: hints.filter(({found}) => found(words)).map(({theme}) => theme),
      };
    },
  });
}

// Built on first use, to keep it out of the app's start.
let languages: ReturnType<typeof readerOf>[] | undefined;

/** Whether a text, in any of the three languages or a mix, suggests that someone's life or safety is at risk. */
export function detectCrisis(text: string): boolean {
  languages ??= [spanish, portuguese, english].map(readerOf);
  const readers = languages.map(newReader => newReader());
  // The languages share words, so an idiom of one is set aside for all.
  const words = readers.reduce(
    (left, reader) => reader.withoutHarmless(left),
    wordsOf(text),
  );
  const readings = readers.map(reader => reader.read(words));
  const themes = readings.flatMap(reading => reading.themes);
  const hinted = Object.entries(HINT_WEIGHTS).reduce(
    (sum, [theme, weight]) => sum + (themes.includes(theme) ? weight : 0),
    0,
  );
  return readings.some(({alarming}) => alarming) || hinted >= ENOUGH_HINTS;
}
