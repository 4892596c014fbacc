import {
  CURRENCY_DECIMALS,
  MAX_CHARGE_MINOR,
  minorPerUnit,
  type Currency,
} from '../core/money';
import {fold, withoutInvisibles} from '../core/text';

const PESO = ['$', 'peso', 'pesos'];

/**
 * `marks` are what people write beside an amount, apart from its code. `least`
 * is about a US dollar: twice the processor's minimum, so that rates can move.
 */
const HABITS: Record<Currency, {least: number; marks: string[]}> = {
  ARS: {least: 2000, marks: [...PESO, 'ar$']},
  BOB: {least: 10, marks: ['bs', 'bs.', 'bolivianos']},
  BRL: {least: 6, marks: ['$', 'r$', 'reais', 'reales']},
  CLP: {least: 1000, marks: PESO},
  COP: {least: 4000, marks: [...PESO, 'col$', 'm/cte']},
  CRC: {least: 500, marks: ['₡', '¢', 'colones']},
  DOP: {least: 60, marks: [...PESO, 'rd$']},
  EUR: {least: 1, marks: ['€', 'euro', 'euros']},
  GTQ: {least: 8, marks: ['q', 'q.', 'quetzales']},
  HNL: {least: 25, marks: ['l', 'l.', 'lps', 'lps.', 'lempiras']},
  MXN: {least: 20, marks: [...PESO, 'mx$', 'm.n.']},
  NIO: {least: 40, marks: ['c$', 'cordobas']},
  PEN: {least: 4, marks: ['s/', 's/.', 'soles']},
  PYG: {least: 8000, marks: ['₲', 'gs', 'gs.', 'guaranies']},
  USD: {least: 1, marks: ['$', 'us$', 'u$s', 'dolares', 'dollars']},
  UYU: {least: 40, marks: [...PESO, '$u']},
};

/** No session costs thousands of these, so `45.500` is as likely a slip for `45.50`. */
const NEVER_IN_THOUSANDS: Currency[] = ['EUR', 'USD'];

/** Units, plain or in groups of three, then up to two decimals. Millions may take an apostrophe. */
const AMOUNT =
  /^(\d+|[1-9]\d{0,2}(?:'\d{3})?([., '])\d{3}(?:\2\d{3})*)(?:([.,'])(\d{1,2}))?$/;

/** A session takes an hour of the agenda, so people price it by either. */
const PER_SESSION =
  /(\/ ?| (por|per|la|a|an) )(sesion|sessao|session|consulta|hora|hour|hr?)$/;

type PriceProblem =
  | 'missing'
  | 'notAPrice'
  | 'ambiguous'
  | 'otherCurrency'
  | 'noCents'
  | 'tooLow'
  | 'tooHigh';

const withoutMarks = (text: string, currency: Currency): string =>
  [currency.toLowerCase(), ...HABITS[currency].marks]
    .sort((a, b) => b.length - a.length)
    .reduce((rest, mark) => rest.split(mark).join('¤'), text)
    // Only at the ends: `45 € 500` is no amount. `35.000.-` is how Chile closes one.
    .replace(/^[¤ ]+|([.,]-)?[¤ ]*$/g, '');

function readAmount(text: string, currency: Currency): number | PriceProblem {
  const typed = fold(withoutInvisibles(text).replace(/[’´]/g, "'"));
  if (!typed) {
    return 'missing';
  }
  if (typed.length > 40) {
    return 'notAPrice';
  }
  const inFull = typed
    .replace(PER_SESSION, '')
    .replace(/^(\D*\d+) ?(mil|k)\b/, (_, start) => `${start}000`);
  const bare = withoutMarks(inFull, currency);
  const isFigure = (rest: string) => /^\d[\d.,' ]*$/.test(rest);
  if (!isFigure(bare)) {
    return (Object.keys(HABITS) as Currency[]).some(other =>
      isFigure(withoutMarks(inFull, other)),
    )
      ? 'otherCurrency'
      : 'notAPrice';
  }
  const [, units, groupMark, decimalMark, decimals = ''] =
    AMOUNT.exec(bare) ?? [];
  if (
    !units ||
    (groupMark && groupMark === decimalMark) ||
    (NEVER_IN_THOUSANDS.includes(currency) && /^\d+[.,']\d{3}$/.test(bare))
  ) {
    return 'ambiguous';
  }
  const cents = Number(decimals.padEnd(2, '0'));
  if (cents > 0 && CURRENCY_DECIMALS[currency] === 0) {
    return 'noCents';
  }
  const minor =
    Number(units.replace(/\D/g, '')) * minorPerUnit(currency) + cents;
  return minor > 0 && Number.isSafeInteger(minor) ? minor : 'notAPrice';
}

/** Minor units, or null when the text is ambiguous or no price. */
export function parsePrice(text: string, currency: Currency): number | null {
  const amount = readAmount(text, currency);
  return typeof amount === 'number' ? amount : null;
}

/** What the card processor will charge, in minor units. */
export const priceRange = (currency: Currency) => ({
  least: HABITS[currency].least * minorPerUnit(currency),
  most: MAX_CHARGE_MINOR,
});

/** A session's price in minor units, or why the text cannot be one. */
export function readSessionPrice(
  text: string,
  currency: Currency,
  most = priceRange(currency).most,
): number | PriceProblem {
  const amount = readAmount(text, currency);
  const {least} = priceRange(currency);
  if (typeof amount !== 'number' || (amount >= least && amount <= most)) {
    return amount;
  }
  return amount < least ? 'tooLow' : 'tooHigh';
}
