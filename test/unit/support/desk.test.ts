import fc from 'fast-check';
import {
  choicesFor,
  isPlain,
  readRefund,
  remedyOf,
} from '../../../domain/support/desk/decision';
import {readSearch} from '../../../domain/support/desk/lookUp';
import {
  allowsRemedy,
  movesMoney,
} from '../../../domain/payments/earnings/remedy';
import {
  receiptNumberOf,
  receiptSeriesOf,
} from '../../../domain/payments/receiptNumber';

const SEED = {seed: 20};
const EARNED = {
  amountMinor: 12_000_000,
  platformFeeMinor: 1_800_000,
  currency: 'COP',
  paidAt: 1,
  share: 'owed',
  refund: null,
};

test('a receipt number is read in any case and with any separators', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 2026, max: 2099}),
      fc.integer({min: 1, max: 5_000_000}),
      fc.boolean(),
      fc.constantFrom('-', '', ' ', ' – ', '/', '.', '_', '\u200b'),
      fc.constantFrom('', 'Recibo n.º ', '#'),
      (year, place, isTest, separator, lead) => {
        const value = receiptNumberOf(receiptSeriesOf(year, isTest), place);
        const typed = lead + value.toLowerCase().replaceAll('-', separator);
        expect(readSearch(typed)).toEqual({by: 'receipt', value});
      },
    ),
    SEED,
  );
});

test.each([
  ['2027-123', 'AM-2027-000123'],
  ['Ana Ruiz <Ana@Example.com>', 'ana@example.com'],
  ['123', undefined],
  ['AM-2027-000000', undefined],
  ['Ana Ruiz', undefined],
  ['@example.com', undefined],
  ['ana2027123@', undefined],
])('%s is looked up as %s', (typed, value) => {
  expect(readSearch(typed)?.value).toBe(value);
});

test.each([
  ['60.000', 6_000_000],
  ['$ 60,000 COP', 6_000_000],
  ['60 mil', 6_000_000],
  ['50 %', 6_000_000],
  ['120000', 12_000_000],
  ['120.001', null],
  ['101%', null],
  ['0%', null],
  ['-5', null],
  ['60 €', null],
  ['', null],
])('a refund typed as “%s” is %s', (typed, minor) => {
  expect(readRefund(typed, EARNED)).toBe(minor);
});

test('every choice on offer gives a remedy that the server allows, and that moves money', () => {
  const payments = fc
    .record({
      returnedMinor: fc.constantFrom(0, 3_000_000, 12_000_000),
      dispute: fc.constantFrom(null, 'open', 'lost'),
      share: fc.constantFrom(null, 'owed', 'paid'),
      livemode: fc.boolean(),
      refund: fc.constantFrom(
        null,
        {status: 'succeeded', attempt: 1},
        {status: 'failed', attempt: 1, upToMinor: 3_000_000},
      ),
    })
    .map(state => ({...EARNED, ...state}));

  fc.assert(
    fc.property(
      payments,
      fc.boolean(),
      fc.boolean(),
      (payment, therapistGone, covers) => {
        const session = {payment, therapistGone};
        for (const choice of choicesFor({kind: 'problem', session})) {
          const remedy = remedyOf({choice, covers, amount: '10%'}, session);
          expect(
            remedy &&
              movesMoney(remedy) &&
              allowsRemedy(payment, remedy, therapistGone),
          ).toBe(isPlain(choice) ? undefined : true);
        }
      },
    ),
    {...SEED, numRuns: 500},
  );
});
