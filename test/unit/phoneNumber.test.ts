import fc from 'fast-check';
import {getExampleNumber} from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import {dialLink} from '../../domain/safety/crisisLines/lines';
import {COUNTRY_CODES, ELSEWHERE} from '../../domain/core/places';
import {readPhoneNumber} from '../../domain/core/phoneNumber';
import {personSchema} from '../../domain/safety/plan';

const RUNS = {seed: 9, numRuns: 500};
const anyHome = fc.constantFrom(...COUNTRY_CODES, ELSEWHERE);
const anyMobile = fc
  .constantFrom(...COUNTRY_CODES)
  .map(country => ({country, phone: getExampleNumber(country, examples)}));
const gaps = fc.array(
  fc.constantFrom(
    '',
    '',
    '',
    ...' .-()/\u00a0\u2011\u202a\u202c\ufe0f\u061c\u3164\u{e0020}\n',
  ),
  {minLength: 20, maxLength: 20},
);
const spaced = (text, between) =>
  [...text].map((letter, at) => between[at] + letter).join('');

test('a number of any country reads the same however it is spaced or prefixed', () =>
  fc.assert(
    fc.property(anyMobile, anyHome, gaps, ({country, phone}, away, between) => {
      const digits = phone.number.slice(1);
      for (const [typed, home] of [
        [phone.formatNational().replace(/\D/g, ''), country],
        [digits, country],
        [`+${digits}`, away],
        [`00${digits}`, away],
      ]) {
        expect(readPhoneNumber(spaced(typed, between), {home})).toEqual({
          number: phone.formatInternational(),
        });
      }
    }),
    RUNS,
  ));

test('whatever is typed, what is accepted dials digits alone, can be stored, and reads back as itself', () => {
  const noise = fc.oneof(
    fc.string({unit: 'binary', maxLength: 3}),
    fc.string({unit: fc.constantFrom(...'0123+*#;,?&=%:/xpw '), maxLength: 6}),
  );
  const middle = fc.oneof(
    anyMobile.map(({phone}) => phone.number),
    fc.stringMatching(/^\d{0,13}$/),
  );
  const accepted = fc
    .sample(fc.tuple(anyHome, noise, middle, noise), {seed: 9, numRuns: 5000})
    .flatMap(([home, ...parts]) => {
      const {number} = readPhoneNumber(parts.join(''), {
        home,
        shortCodes: true,
      });
      return number ? {home, number} : [];
    });

  expect(accepted.length).toBeGreaterThan(100);
  for (const {home, number} of accepted) {
    expect(dialLink(number)).toMatch(/^tel:[+*]?\d+$/);
    expect(personSchema.safeParse({name: '', number}).success).toBe(true);
    expect(readPhoneNumber(number, {home, shortCodes: true})).toEqual({number});
  }
});

test.each([
  ['Cel. 300 123 4567', 'CO', '+57 300 1234567'],
  ['tel:+57-300-123-4567', 'ES', '+57 300 1234567'],
  ['https://wa.me/573001234567', 'ES', '+57 300 1234567'],
  ['＋３４ ６１２ ３４５ ６７８', 'CO', '+34 612 34 56 78'],
  ['+44 (0)20 7946 0958', 'ES', '+44 20 7946 0958'],
  ['009 34 612 345 678', 'CO', '+34 612 34 56 78'],
  ['(011) 15-2345-6789', 'AR', '+54 9 11 2345 6789'],
  ['0 15 11 98765-4321', 'BR', '+55 11 98765 4321'],
  ['+52 1 55 1234 5678', 'CO', '+52 55 1234 5678'],
  ['044 55 1234 5678', 'MX', '+52 55 1234 5678'],
  ['☎\ufe0f 300 123 4567', 'CO', '+57 300 1234567'],
  ['3\ufe0f\u20e300 123 4567', 'CO', '+57 300 1234567'],
  ['322 123 4567', 'MX', '+52 322 123 4567'],
  ['01 8000 112 137', 'CO', '018000112137'],
  ['800 911 2000', 'MX', '8009112000'],
  ['01 800 911 2000', 'MX', '8009112000'],
  ['0800-999-0091', 'AR', '08009990091'],
  ['0800 123 4567', 'BR', '08001234567'],
  ['900 20 20 10', 'ES', '900202010'],
  ['1-800-981-0023', 'PR', '18009810023'],
  ['+52 800 911 2000', 'CO', '+52 800 911 2000'],
  ['*4141', 'CL', '*4141'],
  ['024', 'ES', '024'],
])('%s in %s is %s', (typed, home, number) => {
  expect(readPhoneNumber(typed, {home, shortCodes: true})).toEqual({number});
});

test.each([
  ['el de mi mamá', 'CO', {problem: 'missing'}],
  ['106', 'CO', {problem: 'tooShort'}],
  ['234 5678', 'CO', {problem: 'tooShort'}],
  ['98765-4321', 'BR', {problem: 'unknown'}],
  ['612 345 678', 'CO', {problem: 'unknown'}],
  ['300 123 4567 / 310 765 4321', 'CO', {problem: 'tooLong'}],
  ['601 234 5678 ext. 12', 'CO', {problem: 'extension'}],
  ['+999 123 456 789', 'CO', {problem: 'countryCode'}],
  ['020 7946 0958', ELSEWHERE, {problem: 'countryCode'}],
  ['3OO 123 4567', 'CO', {problem: 'character', character: 'O'}],
  ['*21*3001234567#', 'CO', {problem: 'character', character: '*'}],
  ['300 123 4567 💛', 'CO', {problem: 'character', character: '💛'}],
])('%s in %s is refused with its cause', (typed, home, problem) => {
  expect(readPhoneNumber(typed, {home})).toEqual(problem);
});
