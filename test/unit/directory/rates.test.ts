import fc from 'fast-check';
import {CURRENCIES} from '../../../domain/core/money';
import {DAY} from '../../../domain/core/time';
import {
  STARTING_RATES,
  canEstimate,
  priceIn,
} from '../../../domain/directory/rates';
import {parseRates} from '../../../functions/src/directory/rates/parseRates';

const {perDollar} = STARTING_RATES;
const rowsAs = (line, rates = perDollar) =>
  CURRENCIES.map(code => line(code, rates[code])).join('\n');
const PLAIN = `currency,rate\n${rowsAs((code, rate) => `${code},${rate}`)}\n`;

test.each([
  [12_000_000, 'COP', 'MXN', 56_000],
  [35_000, 'CLP', 'MXN', 65_000],
  [70_000, 'MXN', 'CLP', 38_000],
  [4550, 'EUR', 'COP', 20_000_000],
  [18_000, 'BRL', 'EUR', 2900],
  [400_000, 'COP', 'EUR', 100],
  [4550, 'EUR', 'EUR', 4550],
])('%i minor units of %s in %s are %i', (priceMinor, currency, to, minor) => {
  expect(priceIn(to, {priceMinor, currency}, STARTING_RATES)).toBe(minor);
});

test('a table gives estimates for 60 days, and the built-in one never', () => {
  const rates = {perDollar, date: '2027-02-01'};
  const end = Date.parse(rates.date) + 61 * DAY;

  expect(canEstimate(rates, end - 1)).toBe(true);
  expect(canEstimate(rates, end)).toBe(false);
  expect(canEstimate(STARTING_RATES, Date.parse('2026-01-01'))).toBe(false);
});

describe('a file of rates', () => {
  test.each([
    ['as it is', PLAIN],
    ['without headings', PLAIN.replace(/.*\n/, '')],
    ['without the dollar', PLAIN.replace('USD,1\n', '')],
    [
      'in lower case, with Mac line ends',
      PLAIN.toLowerCase().replace(/\n/g, '\r'),
    ],
    [
      'with a title, gaps and other rows',
      `sep=,\nTasas, enero\n,\n${PLAIN}\nGBP,0.8\nFuente: banco`,
    ],
    [
      'from a Spanish Excel, with more columns',
      `;Tasa;Nombre;Moneda\r\n${rowsAs((code, rate) => `;$ ${rate.toLocaleString('es-CO')};Peso; ${code} \r`)}`,
    ],
    ['from a narrow column', PLAIN.replace('4000', '4.00E+03')],
  ])('is read %s', (_name, text) => {
    expect(parseRates(text)).toEqual(perDollar);
  });

  test('is read as any locale writes its numbers', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 99_999_999}),
        fc.constantFrom('en', 'es-CO', 'es-MX', 'pt-BR', 'fr'),
        fc.constantFrom(',', ';', '\t'),
        (thousandths, locale, delimiter) => {
          const rates = {...perDollar, ARS: thousandths / 1000};
          const line = (code, rate) =>
            `${code}${delimiter}"${rate.toLocaleString(locale)}"`;

          expect(parseRates(rowsAs(line, rates))).toEqual(rates);
        },
      ),
      {seed: 1},
    );
  });

  test.each([
    [PLAIN.replace('18.6', '18,6'), 'Line 12, MXN: it has too many cells'],
    [PLAIN.replace('18.6', '#N/A'), 'Line 12, MXN: "#n/a" is not a number'],
    [PLAIN.replace('18.6', ''), 'Line 12, MXN: "" is not a number'],
    [PLAIN.replace('18.6', '-18.6'), 'not a number above zero'],
    [PLAIN.replace('USD,1', 'USD,1.1'), 'USD: it must be 1'],
    [`${PLAIN}MXN,19`, 'an earlier line gives it another rate'],
    [PLAIN.replace('MXN,18.6\n', ''), 'no rate for MXN.'],
    [PLAIN.replace('rate', 'rate 2026,rate 2027'), 'Several columns'],
    ['COP;4.000', '"4.000" could be 4 or 4000'],
  ])('is refused with its cause: %#', (text, cause) => {
    expect(() => parseRates(text)).toThrow(cause);
  });
});
