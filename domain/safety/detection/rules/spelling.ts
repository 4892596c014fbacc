import {remembering} from './remembering';

export interface Spelling {
  /** Letters that sound alike, each with the one that stands for them. Applied in order. */
  sounds: [RegExp, string][];
  /** A word or phrase as the rules write it, and the other ways that people type it. */
  variants: Record<string, string>;
  /** Words that add only emphasis. They are dropped, so that no rule has to allow for them. */
  fillers: string;
  /** Recognised with one letter wrong, missing, added or swapped. None is one slip from a common word. */
  oftenMistyped: string;
  /** Recognised with letters hidden by `*`, as the mistyped ones also are. */
  oftenMasked: string;
}

/** The rules know every number above a few as one word. */
const FEW = 5;
const MANY = '#';

const list = (words: string) => words.trim().split(/\s+/);

/** Gives one spelling to all that sound alike, however far their letters are stretched. */
export const sounder =
  ({sounds}: Spelling) =>
  (word: string): string =>
    sounds
      // By index, because an interpreter takes a pair apart with an iterator.
      .reduce((sound, alike) => sound.replace(alike[0], alike[1]), word)
      .replace(/([a-z])(?=\1)/g, '');

function isOneSlipFrom(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1 || typed[0] !== word[0]) {
    return false;
  }
  let same = 0;
  while (same < word.length && typed[same] === word[same]) {
    same += 1;
  }
  const [rest, wanted] = [typed.slice(same), word.slice(same)];
  return (
    rest.slice(1) === wanted.slice(1) ||
    rest.slice(1) === wanted ||
    rest === wanted.slice(1) ||
    `${rest[1]}${rest[0]}${rest.slice(2)}` === wanted
  );
}

const isMaskOf = (typed: string, word: string): boolean =>
  typed.length === word.length &&
  [...typed].every((letter, at) => letter === '*' || letter === word[at]);

/** Respells a typed word as a language's rules know it: as no word, one or several. */
export function respeller(spelling: Spelling): (typed: string) => string[] {
  const sound = sounder(spelling);
  const heardIn = (words: string) => list(words).map(sound);
  const mistyped = list(spelling.oftenMistyped).map(written => ({
    written,
    heard: sound(written),
  }));
  const mistypedWith = remembering(initial =>
    mistyped.filter(({heard}) => heard[0] === initial),
  );
  const masked = list(`${spelling.oftenMasked} ${spelling.oftenMistyped}`);
  const known = new Map(mistyped.map(({heard}) => [heard, [heard]]));
  heardIn(spelling.fillers).forEach(word => known.set(word, []));
  Object.entries(spelling.variants).forEach(([phrase, variants]) =>
    heardIn(variants).forEach(word => known.set(word, heardIn(phrase))),
  );

  return typed => {
    if (Number(typed) > FEW) {
      return [MANY];
    }
    const unmasked =
      typed.includes('*') && masked.find(word => isMaskOf(typed, word));
    const heard = sound(unmasked || typed);
    return (
      known.get(heard) ?? [
        mistypedWith(heard.slice(0, 1)).find(
          word =>
            isOneSlipFrom(heard, word.heard) ||
            isOneSlipFrom(typed, word.written),
        )?.heard ?? heard,
      ]
    );
  };
}
