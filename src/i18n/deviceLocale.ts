import {guessResidence} from '../../domain/core/guessResidence';
import {languageOf} from '../../domain/core/language';

const {locale, timeZone} = Intl.DateTimeFormat().resolvedOptions();

export const deviceLocale = {
  language: languageOf(locale),
  country: guessResidence(timeZone, locale),
};
