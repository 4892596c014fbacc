import {guessResidence} from '../../domain/guessResidence';
import {languageOf} from '../../domain/language';

const {locale, timeZone} = Intl.DateTimeFormat().resolvedOptions();

export const device = {
  language: languageOf(locale),
  country: guessResidence(timeZone, locale),
};
