import {english} from './en';
import {spanish} from './es';
import {portuguese} from './pt';
import {readerOf, type Raised, type Reading} from './reader';
import {tellsAStory} from './stories';
import {closingsOf, wordsOf} from './words';

/** Where two languages read the same words as one topic, either may explain it. */
function anyUnexplained(raised: Raised[]): boolean {
  const placeOf = ({topic, at}: Raised) => `${topic} ${at}`;
  const settled = new Set(raised.filter(one => one.explained).map(placeOf));
  return raised.some(one => !settled.has(placeOf(one)));
}

const isAlarming = (readings: Reading[]): boolean =>
  readings.some(({hasSign}) => hasSign) ||
  anyUnexplained(readings.flatMap(({raised}) => raised)) ||
  tellsAStory(readings.flatMap(({mentions}) => mentions));

const LANGUAGES = [spanish, portuguese, english];
// Built on first use, to keep it out of the app's start.
const compiled: ReturnType<typeof readerOf>[] = [];

/** `detectCrisis` with a pause after each pass, for a caller that must not hold up the screen. */
export function* detectCrisisInSteps(text: string): Generator<void, boolean> {
  const readers = [];
  let words = wordsOf(text);
  for (const [at, rules] of LANGUAGES.entries()) {
    const reader = (compiled[at] ??= readerOf(rules))();
    readers.push(reader);
    yield;
    // The languages share words, so an idiom of one is set aside for all.
    words = reader.withoutHarmless(words);
    yield;
  }
  // People leave the worst for last, where the small talk before it would explain it away.
  for (const part of [words, ...closingsOf(words)]) {
    const readings = [];
    for (const reader of readers) {
      readings.push(reader.read(part));
      yield;
    }
    if (isAlarming(readings)) {
      return true;
    }
  }
  return false;
}

/** Whether a text, in any of the three languages or a mix, suggests that someone's life or safety is at risk. */
export function detectCrisis(text: string): boolean {
  const steps = detectCrisisInSteps(text);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
