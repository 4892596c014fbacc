import {fold} from '../../core/text';

const LOOKALIKES: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
};

/** `m4t4rme` becomes `matarme`, and a number stays a number. */
const unmask = (word: string): string =>
  /[a-z]/.test(word)
    ? word.replace(/[\d@$]/g, sign => LOOKALIKES[sign] ?? sign)
    : word;

/**
 * Cuts a text into plain lower-case words, with `.` around each sentence and
 * `,` at each pause. A `*` that hides a letter stays in its word.
 */
export function wordsOf(text: string): string[] {
  const words = fold(text.replace(/\n/g, ' , '))
    .replace(/['’‘`]/g, '')
    // An apostrophe typed as a space.
    .replace(
      /(?<=\b(?:(?:do|ca|wo|is|was|did|does|would|should|could)n(?= t\b)|i(?= (?:m|ve|ll|d)\b))) /g,
      '',
    )
    // s.p.e.l.l.e.d o u t
    .replace(/\b[a-z]([ ._-])(?:[a-z]\1){2,12}[a-z]\b/g, letters =>
      letters.replace(/[ ._-]/g, ''),
    )
    .replace(/\b(\d{2,4})(?=[a-z])/g, '$1 ')
    .replace(/(?<=\b(?:[a-z]|su|su[i!]c))!(?=[a-z])/g, 'i')
    .match(/[a-z\d@$]+(?:[*#]{1,4}[a-z\d]+){0,4}|[.!?]+|[,;:()]/g);

  const plain = (words ?? []).map(word => {
    if (/^[.!?]/.test(word)) {
      return '.';
    }
    return /^[,;:()]/.test(word) ? ',' : unmask(word.replace(/#/g, '*'));
  });
  return ['.', ...plain, '.'];
}

const LONG_TEXT = 20;
const LONGEST_TAIL = 60;

/** The last sentence of a long text, and its last two. */
export function lastSentencesOf(words: string[]): string[][] {
  const earliest = Math.max(LONG_TEXT, words.length - LONGEST_TAIL);
  const tail = words.slice(earliest);
  return tail
    .flatMap((word, at) =>
      word === '.' && (tail[at + 1] ?? '.') !== '.' ? [tail.slice(at)] : [],
    )
    .slice(-2);
}
