import {english} from './en';
import {spanish} from './es';
import {portuguese} from './pt';
import {
  readerOf,
  type Mention,
  type Raised,
  type Reading,
} from './rules/reader';
import {lastSentencesOf, wordsOf} from './words';

interface Findings {
  /** Whether a sign or an unexplained topic settles that it is a crisis. */
  isSure: boolean;
  /** With the harmless phrases set aside. */
  words: string[];
  mentions: Mention[];
}

/** Where two languages read the same words as one topic, either may explain it. */
function anyUnexplained(raised: Raised[]): boolean {
  const placeOf = ({topic, at}: Raised) => `${topic} ${at}`;
  const settled = new Set(raised.filter(one => one.explained).map(placeOf));
  return raised.some(one => !settled.has(placeOf(one)));
}

const findingsOf = (words: string[], readings: Reading[]): Findings => ({
  isSure:
    readings.some(({hasSign}) => hasSign) ||
    anyUnexplained(readings.flatMap(({raised}) => raised)),
  words,
  mentions: readings.flatMap(({mentions}) => mentions),
});

const LANGUAGES = [spanish, portuguese, english];
// Built on first use, to keep it out of the app's start.
const compiled: ReturnType<typeof readerOf>[] = [];

/** What the rules of all three languages find in a whole text, then in its last sentences alone. Pauses every few words. */
export function* applyRules(text: string): Generator<void, Findings[]> {
  const readers = [];
  let words = wordsOf(text);
  yield;
  for (const [at, rules] of LANGUAGES.entries()) {
    const reader = (compiled[at] ??= readerOf(rules))();
    readers.push(reader);
    yield;
    // The languages share words, so an idiom of one is set aside for all.
    words = yield* reader.withoutHarmless(words);
  }
  const findings = [];
  // People leave the worst for last, where the small talk before it would explain it away.
  for (const part of [words, ...lastSentencesOf(words)]) {
    const readings = [];
    for (const reader of readers) {
      readings.push(yield* reader.read(part));
    }
    findings.push(findingsOf(part, readings));
  }
  return findings;
}
