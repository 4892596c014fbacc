import type {LanguageRules} from '../rules/languageRules';
import {brink, brinkThemes} from './brink';
import {despair} from './despair';
import {eating, eatingThemes} from './eating';
import {harmless} from './harmless';
import {harmThemes} from './harmThemes';
import {impulses, impulseThemes} from './impulses';
import {indirect} from './indirect';
import {injury, injuryThemes} from './injury';
import {lifeThemes} from './lifeThemes';
import {methods, methodThemes} from './methods';
import {overdose, overdoseThemes} from './overdose';
import {selfHarm} from './selfHarm';
import {topics} from './topics';
import {violence} from './violence';
import {spelling} from './vocabulary';

export const english: LanguageRules = {
  spelling,
  harmless,
  signs: [...selfHarm, ...violence, ...indirect],
  topics: {
    ...topics,
    ...methods,
    ...injury,
    ...eating,
    ...overdose,
    ...brink,
    ...despair,
    ...impulses,
  },
  themes: {
    ...lifeThemes,
    ...harmThemes,
    ...methodThemes,
    ...injuryThemes,
    ...eatingThemes,
    ...overdoseThemes,
    ...brinkThemes,
    ...impulseThemes,
  },
};
