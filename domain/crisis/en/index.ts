import type {LanguageRules} from '../rules';
import {bareWords} from './bareWords';
import {harmless} from './harmless';
import {hints} from './hints';
import {indirect} from './indirect';
import {selfHarm} from './selfHarm';
import {topics} from './topics';
import {spelling} from './vocabulary';
import {violence} from './violence';

export const english: LanguageRules = {
  spelling,
  harmless,
  signs: [...selfHarm, ...violence, ...indirect],
  topics: {...topics, ...bareWords},
  hints,
};
