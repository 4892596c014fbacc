import {
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/core';
import metadata from 'libphonenumber-js/max/metadata';
import {ELSEWHERE, type Country, type Residence} from './places';
import {withoutInvisibles} from './text';

export type PhoneProblem =
  | {problem: 'character'; character: string}
  | {
      problem:
        | 'missing'
        | 'extension'
        | 'tooShort'
        | 'tooLong'
        | 'countryCode'
        | 'unknown';
    };

const PROBLEMS = {
  NOT_A_NUMBER: 'tooShort',
  TOO_SHORT: 'tooShort',
  TOO_LONG: 'tooLong',
  INVALID_COUNTRY: 'countryCode',
  INVALID_LENGTH: 'unknown',
} as const;

const SEPARATORS = /[\s.,·/()[\]'"‘’“”\u2010-\u2015\u2212-]/g;
/** A telephone drawn beside the number, and the frame of a digit that is an emoji. */
const DECORATIONS = /☎|📞|📱|📲|\u20e3/g;
/** `Cel.`, `Teléfono:` or `tel:`. */
const LABEL = /^[a-zà-ÿ]{2,}:?/i;
const WHATSAPP_LINK = /^\s*(https?:\/\/)?wa\.me\/\+?/i;
const EXTENSION = /\d;?(x|ext|int|anexo|ramal)\D*\d+$/i;
/** A helpline, such as 106 or Chile's *4141. */
const SHORT_CODE = /^\*?\d{3,4}$/;

/** These answer only inside their country, and many networks do not take them with its code. */
const DOMESTIC_TYPES = ['TOLL_FREE', 'SHARED_COST', 'UAN'];

/** Mexico dropped these prefixes in 2019, and address books still have them. */
const withoutOldPrefix = (digits: string, country?: Country) =>
  (country === 'MX'
    ? digits.replace(/^(01|04[45])(?=\d{10}$)/, '')
    : digits
  ).replace(/^(\+|00)?521(?=\d{10}$)/, '+52');

/**
 * Reads a number as it is typed or pasted, and gives its international form, which dials from anywhere.
 * One with no country code is taken to be from `home`, and stays as it is if it is toll-free.
 */
export function readPhoneNumber(
  typed: string,
  {home, shortCodes}: {home: Residence; shortCodes?: boolean},
): {number: string} | PhoneProblem {
  const text = withoutInvisibles(typed)
    .normalize('NFKC')
    .replace(WHATSAPP_LINK, '+')
    .replace(SEPARATORS, '')
    .replace(DECORATIONS, '')
    .replace(LABEL, '');
  if (!/\d/.test(text)) {
    return {problem: 'missing'};
  }
  if (SHORT_CODE.test(text)) {
    return shortCodes ? {number: text} : {problem: 'tooShort'};
  }
  if (EXTENSION.test(text)) {
    return {problem: 'extension'};
  }
  const [character] = text.replace(/^\+|\d/g, '');
  if (character) {
    return {problem: 'character', character};
  }

  const defaultCountry = home === ELSEWHERE ? undefined : home;
  const digits = withoutOldPrefix(text, defaultCountry);
  // 00 is tried as + first: in Colombia and Brazil it could also begin a carrier's code.
  const known = [digits.replace(/^00/, '+'), digits]
    .map(reading =>
      parsePhoneNumberFromString(reading, {defaultCountry}, metadata),
    )
    .find(reading => reading?.isValid());
  if (known) {
    const isDomestic =
      DOMESTIC_TYPES.includes(known.getType() ?? '') &&
      !/^(\+|00)/.test(digits);
    return {number: isDomestic ? digits : known.formatInternational()};
  }
  const length = validatePhoneNumberLength(digits, {defaultCountry}, metadata);
  return {problem: length ? PROBLEMS[length] : 'unknown'};
}
