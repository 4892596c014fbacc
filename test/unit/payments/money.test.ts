import fc from 'fast-check';
import Papa from 'papaparse';
import {decimalMarkIn, toCsv} from '../../../domain/core/csv';
import {addMonths} from '../../../domain/payments/earnings/ledger';
import {
  CURRENCIES,
  MAX_CHARGE_MINOR,
  percentOf,
  plainAmount,
} from '../../../domain/core/money';
import {COUNTRY_CODES} from '../../../domain/core/places';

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

test('a CSV has semicolons in the countries that write decimal commas', () => {
  expect(
    COUNTRY_CODES.filter(country => decimalMarkIn(country) === ',').join(' '),
  ).toBe('AR BO BR CL CO CR EC ES PY UY VE');
  expect(toCsv([['EUR', '45,50', 'a;b']], ',')).toBe(
    '\ufeffEUR;45,50;"a;b"\r\n',
  );
});
