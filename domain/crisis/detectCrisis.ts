import {english} from './en';
import {spanish} from './es';
import {compile} from './notation';
import {portuguese} from './pt';
import {remembering} from './remembering';
import type {LanguageRules, Traces} from './rules';
import {respeller, sounder} from './spelling';
import {NO_MATCH, sortedByOpening} from './steps';
import {
  ENOUGH,
  EXPLAINED_WITHIN,
  TRACE,
  tellsAStory,
  type Mention,
  type Theme,
} from './stories';
import {wordsOf} from './words';

const SET_ASIDE = '-';

/** The words as the rules know them, and which typed word each came from. */
function hear(typed: string[], respell: (word: string) => string[]) {
  const respelled = typed.map(respell);
  return {
    words: respelled.flat(),
    origins: respelled.flatMap((parts, index) => parts.map(() => index)),
  };
}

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
            words.slice(
              Math.max(0, at - EXPLAINED_WITHIN),
              at + EXPLAINED_WITHIN,
            ),
          ),
      );
  });
  const mentioners = (phrases: Traces, most: number) =>
    Object.entries(phrases).map(([theme, phrase]) => ({
      mention: {theme: theme as Theme, most},
      ...compile([phrase], sound),
    }));
  const themes = sortedByOpening([
    ...mentioners(rules.themes, ENOUGH),
    ...mentioners(rules.traces, TRACE),
  ]);

  // What someone typed is remembered for one text only.
  return (respell = remembering(respellAnew)) => ({
    withoutHarmless(typed: string[]): string[] {
      const {words, origins} = hear(typed, respell);
      const struck = new Set(
        words.flatMap((_, at) =>
          origins.slice(at, Math.max(at, harmless.match(words, at))),
        ),
      );
      return typed.map((word, index) => (struck.has(index) ? SET_ASIDE : word));
    },
    read(typed: string[]) {
      const {words, origins} = hear(typed, respell);
      const mentionsAt = typed.map((): Mention[] => []);
      origins.forEach((origin, at) =>
        themes
          .fitting(words[at])
          .filter(({match}) => match(words, at) !== NO_MATCH)
          .forEach(({mention}) => mentionsAt[origin]?.push(mention)),
      );
      return {
        alarming: [hasSign, ...topics].some(found => found(words)),
        mentionsAt,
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
  return (
    readings.some(({alarming}) => alarming) ||
    tellsAStory(
      words.map((_, at) =>
        readings.flatMap(({mentionsAt}) => mentionsAt[at] ?? []),
      ),
    )
  );
}
