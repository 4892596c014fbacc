import {english} from './en';
import {spanish} from './es';
import {portuguese} from './pt';
import {readerOf} from './reader';
import {tellsAStory} from './stories';
import {wordsOf} from './words';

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
    tellsAStory(readings.flatMap(({mentions}) => mentions))
  );
}
