/** One step of a rule: a word, a gap, or a whole bracket. */
export interface Step {
  /** The first letters of each word that it can start on, so that a word tries only the steps that might fit. */
  openings: string[];
  /** Whether the step after it may start where it does. */
  optional: boolean;
  /** Each place where it can end. */
  ends(words: string[], at: number): readonly number[];
}

/** The opening of a step that can start on any word. */
export const ANY = '';
const OPENING = 3;
export const openingOf = (word: string) => word.slice(0, OPENING);

const NOWHERE: readonly number[] = [];

const one = (openings: string[], fits: (word: string) => boolean): Step => ({
  openings,
  optional: false,
  ends(words, at) {
    const word = words[at];
    return word !== undefined && fits(word) ? [at + 1] : NOWHERE;
  },
});

/** A word as it sounds, of which `*` leaves the beginning or the ending open. */
export function wordLike(
  pattern: string,
  sound: (word: string) => string,
): Step {
  const letters = sound(pattern).replace('*', '');
  if (pattern.startsWith('*')) {
    return one([ANY], word => word.endsWith(letters));
  }
  if (pattern.endsWith('*')) {
    // The ending can soften a stem's last letter, as in "forced".
    const soft = /[cg]\*$/.test(pattern)
      ? sound(pattern.replace('*', 'e')).slice(0, -1)
      : letters;
    return one(
      letters.length < OPENING ? [ANY] : [letters, soft].map(openingOf),
      word => word.startsWith(letters) || word.startsWith(soft),
    );
  }
  return one([openingOf(letters)], word => word === letters);
}

export const pause = one(['.', ','], word => word === '.' || word === ',');

/** Skips up to `most` words, and never a `barrier`. */
export const gap = (most: number, barrier?: string): Step => ({
  openings: [ANY],
  optional: true,
  ends(words, from) {
    const ends = [from];
    const last = Math.min(from + most, words.length);
    for (let at = from; at < last && words[at] !== barrier; at += 1) {
      ends.push(at + 1);
    }
    return ends;
  },
});

export const optional = (step: Step): Step => ({
  openings: step.openings,
  optional: true,
  ends: (words, at) => [at].concat(step.ends(words, at)),
});

/** Goes on only where a condition holds, and takes no word itself. */
export const where = (
  holds: (words: string[], at: number) => boolean,
): Step => ({
  openings: [],
  optional: true,
  ends: (words, at) => (holds(words, at) ? [at] : NOWHERE),
});
