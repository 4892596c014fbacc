export const NO_MATCH = -1;

/** The rest of a rule, from some point in it on. */
export interface Step {
  /** The first letters of each word that it can start on, so that a choice tries only the branches that might fit. */
  openings: string[];
  /** Where the match ends, or `NO_MATCH`. */
  match(words: string[], at: number): number;
}

const ANY = '';
const OPENING = 3;
const openingOf = (word: string) => word.slice(0, OPENING);

export const end: Step = {openings: [ANY], match: (_, at) => at};

const one = (
  opening: string,
  fits: (word: string) => boolean,
  next: Step,
): Step => ({
  openings: [opening],
  match(words, at) {
    const found = words[at];
    return found !== undefined && fits(found)
      ? next.match(words, at + 1)
      : NO_MATCH;
  },
});

/** A word, of which `*` leaves the beginning or the ending open. */
export function wordLike(pattern: string, next: Step): Step {
  const letters = pattern.replace('*', '');
  if (pattern.startsWith('*')) {
    return one(ANY, word => word.endsWith(letters), next);
  }
  if (pattern.endsWith('*')) {
    const opening = letters.length < OPENING ? ANY : openingOf(letters);
    return one(opening, word => word.startsWith(letters), next);
  }
  return one(openingOf(letters), word => word === letters, next);
}

export const numberAbove = (least: number, next: Step): Step =>
  one(ANY, word => Number(word) > least, next);

/** Built when a text first reaches it. Most of the rules never are. */
class Deferred implements Step {
  private readonly build: () => Step;
  private built?: Step;

  constructor(build: () => Step) {
    this.build = build;
  }

  get openings(): string[] {
    return (this.built ??= this.build()).openings;
  }

  match(words: string[], at: number): number {
    return (this.built ??= this.build()).match(words, at);
  }
}

export const deferred = (build: () => Step): Step => new Deferred(build);

/** Sorts steps by their openings, so that a word is tried only on those that might start with it. */
export function sortedByOpening<Branch extends Step>(branches: Branch[]) {
  const onAny = branches.filter(({openings}) => openings[0] === ANY);
  const byOpening = new Map<string, Branch[]>();
  for (const branch of branches) {
    for (const opening of branch.openings) {
      const alike = byOpening.get(opening) ?? [...onAny];
      alike.push(branch);
      byOpening.set(opening, alike);
    }
  }
  return {
    openings: onAny.length > 0 ? [ANY] : [...byOpening.keys()],
    fitting: (word = '.') => byOpening.get(openingOf(word)) ?? onAny,
  };
}

/** The longest match of several. */
export function either(branches: Step[]): Step {
  if (branches.length === 1) {
    return branches[0]!;
  }
  const {openings, fitting} = sortedByOpening(branches);

  return {
    openings,
    match(words, at) {
      const candidates = fitting(words[at]);
      let best = NO_MATCH;
      // By index, because an interpreter pays for an iterator even over nothing.
      for (let index = 0; index < candidates.length; index += 1) {
        best = Math.max(best, candidates[index]!.match(words, at));
      }
      return best;
    },
  };
}

/** Skips as few words as it can: `most` at most, and never a `barrier`. */
export const gap = (most: number, next: Step, barrier?: string): Step => ({
  openings: [ANY],
  match(words, from) {
    for (let at = from; at <= from + most; at += 1) {
      const matched = next.match(words, at);
      if (matched !== NO_MATCH || words[at] === barrier) {
        return matched;
      }
    }
    return NO_MATCH;
  },
});

/** Goes on only where a condition holds, and takes no word itself. */
export const where = (
  holds: (words: string[], at: number) => boolean,
  next: Step,
): Step => ({
  openings: next.openings,
  match: (words, at) => (holds(words, at) ? next.match(words, at) : NO_MATCH),
});
