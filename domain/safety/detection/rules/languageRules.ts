import type {Spelling} from './spelling';
import type {Theme} from './themes';

export type Topics = Record<string, Topic>;

/** A subject that is enough by itself, unless something near it explains it, as mourning explains death. */
interface Topic {
  about: string;
  unless?: string;
}

/** All that the detector knows of one language, in the notation of `notation.ts`. */
export interface LanguageRules {
  spelling: Spelling;
  /** Idioms, denials and lookalikes. Only their own words are set aside: the rest is still read. */
  harmless: string[];
  /** Any one of these is enough. */
  signs: string[];
  topics: Topics;
  /** None decides anything: the classifier learns what each weighs. */
  themes: Record<Theme, string>;
}
