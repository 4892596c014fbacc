import type {LanguageRules} from '../rules';
import {harmless} from './harmless';
import {harmThemes} from './harmThemes';
import {indirect} from './indirect';
import {lifeThemes} from './lifeThemes';
import {selfHarm} from './selfHarm';
import {topics} from './topics';
import {traces} from './traces';
import {spelling} from './vocabulary';
import {violence} from './violence';

export const english: LanguageRules = {
  spelling,
  harmless,
  signs: [...selfHarm, ...violence, ...indirect],
  topics,
  themes: {...lifeThemes, ...harmThemes},
  traces,
};
