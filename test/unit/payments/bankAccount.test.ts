import fc from 'fast-check';
import {COUNTRY_CODES} from '../../../domain/core/places';
import {readAccountNumber} from '../../../domain/payments/earnings/accountNumber';
import {
  bankAccountSchema,
  payableAccount,
} from '../../../domain/payments/earnings/bankAccount';
import {readTaxId} from '../../../domain/payments/earnings/taxId';

const holds = (...property) => fc.assert(fc.property(...property), {seed: 17});
const COLOMBIAN = {
  country: 'CO',
  holder: 'Sara Quintero',
  taxId: '1020304050',
  bank: 'Bancolombia',
  kind: 'savings',
  number: '03100004821',
};
const BRAZILIAN = {
  ...COLOMBIAN,
  country: 'BR',
  taxId: '11222333000181',
  bank: 'Itaú',
  branch: '1234',
  number: '567890',
};
const withSlip = (number, place, slip) =>
  number.slice(0, place) +
  ((Number(number[place]) + slip) % 10) +
  number.slice(place + 1);

test.each([
  [{number: 'No. 031-000048-21', taxId: 'C.C. 1.020.304.050'}, COLOMBIAN],
  [
    {number: 'Cta. de ahorros Nº 031 000048 21', bank: ' Bancolombia\u200b'},
    COLOMBIAN,
  ],
  [
    {number: '031-000048-21 (ahorros)', taxId: '1.020.304.050 de Bogotá'},
    COLOMBIAN,
  ],
  [{taxId: "CC1'020.304.050", branch: 'left from Brazil'}, COLOMBIAN],
  [{number: 'Conta 56789-0', taxId: 'CNPJ 11.222.333/0001-81'}, BRAZILIAN],
  [{number: 'C/C: 56.789–0', branch: 'Ag.1234-5'}, BRAZILIAN],
])('%j is kept as its numbers alone', (typed, account) => {
  expect(bankAccountSchema.parse({...account, ...typed})).toStrictEqual(
    account,
  );
});

test.each([
  [{number: 'Nequi'}, 'number', COLOMBIAN],
  [{number: '03100004821 / 03100004822'}, 'number', COLOMBIAN],
  [{taxId: 'NIT 800.197.268-5'}, 'taxId', COLOMBIAN],
  [{taxId: 'AB123456'}, 'taxId', COLOMBIAN],
  [{bank: '\u200b'}, 'bank', COLOMBIAN],
  [{taxId: '529.982.247-26'}, 'taxId', BRAZILIAN],
  [{number: '1234 / 56789-0'}, 'numberAlone', BRAZILIAN],
  [{number: '1234 56789-0'}, 'numberAlone', BRAZILIAN],
  [{number: 'Ag 1234 Conta 56789-0'}, 'numberAlone', BRAZILIAN],
  [{branch: undefined}, 'branch', BRAZILIAN],
  [
    {branch: '021502012'},
    'routing',
    {...COLOMBIAN, country: 'PR', taxId: '660123456'},
  ],
])('%j is refused, beside its field', (typed, error, account) => {
  expect(
    bankAccountSchema.safeParse({...account, ...typed}).error.issues,
  ).toMatchObject([
    {path: Object.keys(typed), message: `earnings.account.errors.${error}`},
  ]);
});

test.each([
  ['AR', 'CUIT 20-05536168-2', '20055361682'],
  ['AR', 'DNI 20.123.456', '20123456'],
  ['BO', 'C.I. 1234567 LP', '1234567LP'],
  ['BR', 'CPF: 529.982.247-25', '52998224725'],
  ['CL', 'RUT: 12.345.678-5', '123456785'],
  ['CO', 'NIT 800.197.268-4', '8001972684'],
  ['CR', 'Cédula 1-0613-0584', '106130584'],
  ['CU', '91021027775', '91021027775'],
  ['DO', '001-1391820-5', '00113918205'],
  ['EC', 'RUC 1714307103001', '1714307103001'],
  ['ES', 'NIE x-2482300-w', 'X2482300W'],
  ['GT', 'NIT 576937-K', '576937K'],
  ['HN', '0801-1990-12345', '0801199012345'],
  ['MX', 'RFC gode 561231 gr8', 'GODE561231GR8'],
  ['NI', '001-120590-0001A', '0011205900001A'],
  ['PA', 'Cédula E-8-123456', 'E-8-123456'],
  ['PE', 'RUC 20512333797', '20512333797'],
  ['PR', 'EIN 66-0123456', '660123456'],
  ['PY', 'RUC 80028061-0', '800280610'],
  ['SV', 'DUI 04567890-1', '045678901'],
  ['UY', 'C.I. 1.234.567-2', '12345672'],
  ['VE', 'C.I. V-11.470.283', 'V11470283'],
])('in %s, %s is %s', (country, typed, id) => {
  expect([readTaxId(typed, country), readTaxId(id, country)]).toEqual([id, id]);
});

test('a passport is taken once it is called one', () => {
  expect(readTaxId('Pasaporte ab123456', 'ES', true)).toBe('AB123456');
});

describe.each([
  ['ES', 'IBAN', 'ES9121000418450200051332'],
  ['ES', 'iban:', 'DE89370400440532013000'],
  ['CR', 'Cuenta IBAN', 'CR05015202001026284066'],
  ['MX', 'CLABE:', '032180000118359719'],
  // A bank founded since 2017.
  ['MX', 'CLABE interbancaria', '638180000118359715'],
  ['AR', 'CBU', '2850590940090418135201'],
  // Its first check digit is 0.
  ['AR', 'CVU:', '0000003100010000000009'],
])('an account in %s, after “%s”', (country, label, number) => {
  test('is read however it is grouped', () => {
    const gap = fc.constantFrom('', '', '', ' ', '-', '.', '\u2011');
    holds(fc.infiniteStream(gap), gaps => {
      const typed = number
        .toLowerCase()
        .replace(/\d/g, digit => digit + gaps.next().value);
      expect(readAccountNumber(`${label} ${typed}`, country)).toBe(number);
    });
  });

  test('is refused with any one digit wrong', () => {
    holds(
      fc.integer({min: 2, max: number.length - 1}),
      fc.integer({min: 1, max: 9}),
      (place, slip) => {
        expect(
          readAccountNumber(withSlip(number, place, slip), country),
        ).toBeUndefined();
      },
    );
  });
});

test('an IBAN must have its country’s length', () => {
  // One digit short, with check digits to match.
  expect(readAccountNumber('ES982100041845020005133', 'ES')).toBeUndefined();
});

test('whatever is typed, an accepted number has exactly the digits typed, and reads back as itself', () => {
  const noise = fc.string({
    unit: fc.constantFrom(...'Cn.º /-=😀7'),
    maxLength: 5,
  });
  const accepted = fc
    .sample(
      fc.tuple(
        fc.constantFrom(readTaxId, readAccountNumber),
        fc.constantFrom(...COUNTRY_CODES),
        fc
          .tuple(noise, fc.stringMatching(/^\d{4,14}$/), noise)
          .map(parts => parts.join('')),
      ),
      {seed: 17, numRuns: 4000},
    )
    .filter(([read, country, typed]) => read(typed, country));

  expect(accepted.length).toBeGreaterThan(200);
  for (const [read, country, typed] of accepted) {
    const number = read(typed, country);
    expect(number).toMatch(/^[A-Z\d][A-Z\d-]+$/);
    expect(number.replace(/\D/g, '')).toBe(typed.replace(/\D/g, ''));
    expect(read(number, country)).toBe(number);
  }
});

describe('an account that version 1 stored', () => {
  const {branch, ...brazilian} = BRAZILIAN;

  test('is paid without the letters that were joined to it', () => {
    expect(
      payableAccount({
        ...COLOMBIAN,
        number: 'NO03100004821',
        taxId: 'CC1020304050',
      }),
    ).toEqual(COLOMBIAN);
    const bank = `Itaú, agência ${branch}`;
    expect(
      payableAccount({
        ...brazilian,
        bank,
        number: 'CONTA567890',
        taxId: 'CNPJ11222333000181',
      }),
    ).toEqual({...BRAZILIAN, bank});
  });

  test('is not paid if it is no account, or may be joined to its branch', () => {
    expect(payableAccount({...COLOMBIAN, number: 'NEQUI'})).toBeUndefined();
    expect(
      payableAccount({...brazilian, number: '1234567890'}),
    ).toBeUndefined();
  });
});
