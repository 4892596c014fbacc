import {languageOf} from '../../domain/language';
import {guessResidence} from '../../domain/places';

const {locale, timeZone} = Intl.DateTimeFormat().resolvedOptions();

export const device = {
  language: languageOf(locale),
  country: guessResidence(timeZone, locale),
};
