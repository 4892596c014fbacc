import {ANY, openingOf, type Step} from './steps';

/** What is left of one phrase of a rule, and what finding it means. */
export interface Phrase<Meaning> {
  text: string;
  meaning: Meaning;
}

/** A phrase's first step and the text after it, or nothing at its end. */
type Reader = (text: string) => {step: Step; rest: string} | undefined;

interface Branch<Meaning> {
  step: Step;
  rest: RuleTree<Meaning>;
}

interface Fork<Meaning> {
  /** Of the phrases that end here. */
  meanings: Meaning[];
  byOpening: Map<string, Branch<Meaning>[]>;
  /** The branches that are tried whatever the word. */
  always: Branch<Meaning>[];
}

/**
 * Phrases, merged for as long as they start alike, so that a step which many
 * share is tried once. Each fork is built when a text first reaches it, and
 * most never are.
 */
export class RuleTree<Meaning> {
  private readonly phrases: Phrase<Meaning>[];
  private readonly read: Reader;
  private built?: Fork<Meaning>;

  constructor(phrases: Phrase<Meaning>[], read: Reader) {
    this.phrases = phrases;
    this.read = read;
  }

  /** Reports every phrase that starts at a word. */
  find(
    words: string[],
    at: number,
    found: (end: number, meaning: Meaning) => void,
  ): void {
    const {meanings, byOpening, always} = (this.built ??= this.build());
    const branches = byOpening.get(openingOf(words[at] ?? '.')) ?? always;
    // By index, because an interpreter pays for an iterator even over nothing.
    for (let index = 0; index < meanings.length; index += 1) {
      found(at, meanings[index]!);
    }
    for (let index = 0; index < branches.length; index += 1) {
      const {step, rest} = branches[index]!;
      const ends = step.ends(words, at);
      for (let end = 0; end < ends.length; end += 1) {
        rest.find(words, ends[end]!, found);
      }
    }
  }

  /** Reads each phrase's first step, which is most of the work of building this fork, with a pause after each. */
  *prepare(): Generator<void, void> {
    for (let at = 0; !this.built && at < this.phrases.length; at += 1) {
      this.read(this.phrases[at]!.text);
      yield;
    }
  }

  /** What its phrases can start on. */
  openings(): string[] {
    const {meanings, byOpening, always} = (this.built ??= this.build());
    return meanings.length + always.length > 0 ? [ANY] : [...byOpening.keys()];
  }

  private build(): Fork<Meaning> {
    const meanings: Meaning[] = [];
    const rests = new Map<Step, RuleTree<Meaning>>();
    this.phrases.forEach(({text, meaning}) => {
      const first = this.read(text);
      if (first) {
        const rest = rests.get(first.step) ?? new RuleTree([], this.read);
        rest.phrases.push({text: first.rest, meaning});
        rests.set(first.step, rest);
      } else {
        meanings.push(meaning);
      }
    });

    const byOpening = new Map<string, Branch<Meaning>[]>();
    rests.forEach((rest, step) => {
      const branch = {step, rest};
      openingsOf(branch).forEach(opening => {
        const alike = byOpening.get(opening);
        if (!alike) {
          byOpening.set(opening, [branch]);
        } else if (alike[alike.length - 1] !== branch) {
          alike.push(branch);
        }
      });
    });
    const always = byOpening.get(ANY) ?? [];
    if (byOpening.delete(ANY)) {
      byOpening.forEach(alike => alike.push(...always));
    }
    return {meanings, byOpening, always};
  }
}

function openingsOf<Meaning>({step, rest}: Branch<Meaning>): string[] {
  if (!step.optional || step.openings[0] === ANY) {
    return step.openings;
  }
  const later = rest.openings();
  return later[0] === ANY ? later : step.openings.concat(later);
}
