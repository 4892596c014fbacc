import {guessResidence} from '../../domain/core/guessResidence';
import {languageOf} from '../../domain/core/language';
import {readPhoneZone} from '../services/core/phoneZone';

const {locale} = Intl.DateTimeFormat().resolvedOptions();

export const deviceLocale = {
  language: languageOf(locale),
  country: guessResidence(readPhoneZone(), locale),
};
