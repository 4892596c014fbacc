import type {Spelling} from './spelling';

/**
 * Themes that say little alone and much together. Each counts once, and the
 * light ones are common in ordinary sadness.
 */
export const HINT_WEIGHTS = {
  death: 3,
  means: 2,
  ending: 3,
  goodbye: 2,
  apology: 2,
  arrangements: 2,
  exhaustion: 2,
  despair: 2,
  burden: 2,
  resolve: 1,
  fondness: 1,
  pain: 1,
  isolation: 1,
};
export const ENOUGH_HINTS = 4;

export type Hints = Record<keyof typeof HINT_WEIGHTS, string[]>;

export type Topics = Record<string, Topic>;

/** A subject that is enough by itself, unless something near it explains it, as mourning explains death. */
interface Topic {
  about: string;
  unless: string;
}

/** All that the detector knows of one language, in the notation of `notation.ts`. */
export interface LanguageRules {
  spelling: Spelling;
  /** Idioms, denials and lookalikes. Only their own words are set aside: the rest is still read. */
  harmless: string[];
  /** Any one of these is enough. */
  signs: string[];
  topics: Topics;
  hints: Hints;
}
