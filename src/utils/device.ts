import {languageOf} from '../../domain/language';
import {guessResidence} from '../../domain/places';

const {locale, timeZone} = Intl.DateTimeFormat().resolvedOptions();

export const device = {
  timeZone,
  language: languageOf(locale),
  country: guessResidence(timeZone, locale),
};

/** Read anew each time, because a phone changes zone as it travels. */
export const readPhoneZone = (): string =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;
