import type {LanguageRules} from '../rules';
import {harmless} from './harmless';
import {hints} from './hints';
import {selfHarm} from './selfHarm';
import {spelling} from './vocabulary';
import {violence} from './violence';

export const english: LanguageRules = {
  spelling,
  harmless,
  signs: [...selfHarm, ...violence],
  hints,
};
