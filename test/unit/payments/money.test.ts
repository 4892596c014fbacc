import fc from 'fast-check';
import Papa from 'papaparse';
import {toCsv} from '../../../domain/core/csv';
import {
  ACCOUNT_FORMATS,
  bankAccountSchema,
} from '../../../domain/payments/earnings/bankAccount';
import {addMonths} from '../../../domain/payments/earnings/ledger';
import {
  CURRENCIES,
  MAX_CHARGE_MINOR,
  percentOf,
  plainAmount,
} from '../../../domain/core/money';

const holds = (...property) => fc.assert(fc.property(...property), {seed: 1});

test('the fee is the exact percentage, rounded down to a whole minor unit', () => {
  holds(fc.nat(MAX_CHARGE_MINOR), fc.nat(10_000), (minor, hundredths) => {
    const left =
      minor * hundredths - percentOf(minor, hundredths / 100) * 10_000;
    expect(left).toBe((minor * hundredths) % 10_000);
  });
});

test('an amount in a file keeps every digit', () => {
  holds(
    fc.integer({min: 0, max: 240 * MAX_CHARGE_MINOR}),
    fc.constantFrom(...CURRENCIES),
    (minor, currency) => {
      expect(Number(plainAmount(minor, currency).replace('.', ''))).toBe(minor);
    },
  );
  expect([plainAmount(35_000, 'CLP'), plainAmount(4505, 'EUR')]).toEqual([
    '35000',
    '45.05',
  ]);
});

test('any text stays one cell of a CSV, and never a formula', () => {
  holds(fc.string({unit: fc.constantFrom(...'=+-@\t\r\n",;añ1 ')}), text => {
    const [row] = Papa.parse(toCsv([['a', text, 'b']]), {
      delimiter: ',',
      newline: '\r\n',
    }).data;
    expect(row).toEqual([
      'a',
      /^[=+\-@\t\r]/.test(text) ? `'${text}` : text,
      'b',
    ]);
  });
});

test('months are counted across years', () => {
  expect([addMonths('2027-01', -5), addMonths('2027-12', 2)]).toEqual([
    '2026-08',
    '2028-02',
  ]);
});

describe.each([
  ['ES', 'es91 2100 0418 4502 0005 1332', 'ES9121000418450200051332', 'IBAN'],
  ['MX', '032-180-00011835971-9', '032180000118359719', 'CLABE'],
  ['AR', '28505909 40090418135201', '2850590940090418135201', 'CBU'],
])('an account in %s', (country, typed, clean, format) => {
  const parse = number =>
    bankAccountSchema.safeParse({
      country,
      number,
      holder: 'Sara',
      taxId: 'RUT: 12.345.678-k',
      bank: ' BBVA ',
      kind: 'checking',
    });

  test('is read as people type it', () => {
    expect(parse(typed).data).toMatchObject({
      number: clean,
      taxId: '12345678K',
      bank: 'BBVA',
    });
  });

  test('is read as it is pasted, with its label or invisible marks', () => {
    for (const pasted of [
      `${format} ${typed}`,
      `${format}: ${typed}`,
      `\u202a${typed}\u202c\u200b`,
    ]) {
      expect(parse(pasted).data?.number).toBe(clean);
    }
  });

  test('is refused with any one digit wrong', () => {
    holds(
      fc.integer({min: 2, max: clean.length - 1}),
      fc.integer({min: 1, max: 9}),
      (place, slip) => {
        const wrong =
          clean.slice(0, place) +
          ((Number(clean[place]) + slip) % 10) +
          clean.slice(place + 1);
        expect(parse(wrong).error.issues).toMatchObject([
          {path: ['number'], message: `earnings.account.errors.${format}`},
        ]);
      },
    );
  });
});

test('an IBAN may be of any country, and must have that country’s length', () => {
  const {accepts} = ACCOUNT_FORMATS.ES;

  expect(accepts('DE89370400440532013000')).toBe(true);
  // One digit short, with check digits to match.
  expect(accepts('ES982100041845020005133')).toBe(false);
});
