import fc from 'fast-check';
import {parsePrice} from '../../../domain';
import {LANGUAGES} from '../../../domain/core/language';
import {
  CURRENCIES,
  MAX_CHARGE_MINOR,
  formatMoney,
} from '../../../domain/core/money';
import {readSessionPrice} from '../../../domain/directory/price';

const seeded = {seed: 2027, numRuns: 500};
const anyCurrency = fc.constantFrom(...CURRENCIES);

test.each([
  [
    'COP',
    12_000_000,
    [
      '120.000',
      '120,000',
      '$ 120 000',
      '120000',
      ' $120.000 COP ',
      'cop 120000',
      '120.000,00',
      '120,000.00',
      '120\u00a0000',
      '120\u202f000',
      '120’000',
      '\u202a120.000\u202c',
      '120 mil',
      '$120mil pesos',
      '120K',
      '１２０.０００',
      '120.000 m/cte',
    ],
  ],
  ['COP', 120_000_000, ["1'200.000", '1.200.000', '1,200,000']],
  [
    'EUR',
    4550,
    ['45,50', '45.50 €', '€45,5', "45'50", '45´50 Euros', '45.50EUR'],
  ],
  ['EUR', 120_000, ['1200', '1 200 €', '1.200,00', '1,200.00']],
  [
    'EUR',
    6000,
    ['60€/h', '60 € / sesión', '60 euros la hora', '€60 per session'],
  ],
  ['CLP', 35_000, ['35.000', '$35.000.-', '35000,00', '35 mil']],
  ['PYG', 200_000, ['Gs. 200.000', '₲200.000', '200.000 guaraníes']],
  ['MXN', 120_050, ['$1,200.50', '1200.5 M.N.']],
  ['BRL', 18_000, ['R$ 180,00', '180 reais']],
  [
    'PEN',
    9000,
    ['S/ 90', 'S/. 90.00', 'S/ 90 por consulta', '90 soles/hora', '90 soles'],
  ],
  ['GTQ', 30_000, ['Q300', '300 quetzales', 'GTQ 300']],
])('%s %d is read however it is typed', (currency, minor, texts) => {
  expect(texts.filter(text => parsePrice(text, currency) !== minor)).toEqual(
    [],
  );
});

test.each([
  ['missing', 'COP', ['', '  ']],
  [
    'notAPrice',
    'EUR',
    [
      'gratis',
      '0',
      '0,00',
      '-45',
      '€ -45',
      '40-50',
      '1e3',
      '45 € 500',
      '€',
      ',50',
      '45%',
      '200 €/mes',
      '/h',
      '9'.repeat(30),
      '9'.repeat(5000),
    ],
  ],
  ['notAPrice', 'COP', ['1,5 mil', '120.000 mil']],
  [
    'ambiguous',
    'COP',
    [
      '12.0000',
      '1.20.000',
      '120.000.00',
      '1,200.000',
      '1200.000',
      '0.500',
      '120 00',
      '120.',
    ],
  ],
  ['ambiguous', 'EUR', ['45.500', '1,234', '45 50']],
  ['otherCurrency', 'COP', ['45 €', 'USD 30', 'US$ 30', 'R$ 180']],
  ['otherCurrency', 'EUR', ['$45']],
  ['noCents', 'CLP', ['35,50', '35.000,5']],
])('%s in %s is no price, and says why', (problem, currency, texts) => {
  expect(
    texts.map(text => [
      text,
      parsePrice(text, currency),
      readSessionPrice(text, currency),
    ]),
  ).toEqual(texts.map(text => [text, null, problem]));
});

test('a session’s price stays within what the processor charges', () => {
  expect(
    ['120', '3.999,99', '4.000', '999.999,99', '1.000.000'].map(text =>
      readSessionPrice(text, 'COP'),
    ),
  ).toEqual(['tooLow', 'tooLow', 400_000, MAX_CHARGE_MINOR, 'tooHigh']);
  expect(readSessionPrice('0,49', 'EUR')).toBe('tooLow');
});

test('a price that the app shows is read back as itself', () => {
  fc.assert(
    fc.property(
      anyCurrency,
      fc.integer({min: 1, max: MAX_CHARGE_MINOR}),
      fc.constantFrom(1, 100, 1000),
      fc.constantFrom(...LANGUAGES),
      (currency, drawn, step, language) => {
        // A bare thousand euros or dollars is ambiguous on purpose.
        const most = ['EUR', 'USD'].includes(currency)
          ? 99_000
          : MAX_CHARGE_MINOR;
        const minor = Math.ceil(((drawn % most) + 1) / step) * step;
        expect(
          parsePrice(formatMoney(minor, currency, language), currency),
        ).toBe(minor);
      },
    ),
    seeded,
  );
});

test('any text gives null, or a whole amount with the digits that were typed', () => {
  const significant = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({unit: 'binary'}),
        fc.string({unit: fc.constantFrom(..."00012345.,' $€-")}),
      ),
      anyCurrency,
      (text, currency) => {
        const minor = parsePrice(text, currency);
        return (
          minor === null ||
          (Number.isSafeInteger(minor) &&
            minor > 0 &&
            significant(String(minor)) === significant(text.normalize('NFKD')))
        );
      },
    ),
    seeded,
  );
});
