import fc from 'fast-check';
import {
  RANDOM_LETTERS,
  codeFrom,
  codeSchema,
  isInvitationLink,
  linkTo,
  pageLinkTo,
  readInvitationCode,
  spellCode,
} from '../../../../domain/record/patients/invitationCode';
import {ALPHABET} from '../../../../domain/core/typedCode';
import * as words from '../../../../src/i18n/text/record/patients/invitations';

const check = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 9, numRuns: 300});
const codes = fc
  .uint8Array({minLength: RANDOM_LETTERS, maxLength: RANDOM_LETTERS})
  .map(codeFrom);
const twelve = part => fc.array(part, {minLength: 12, maxLength: 12});
const LOOKALIKES = {0: '0Oo', 1: '1IilL'};

test('a code reads the same in any case, with any separators and with look-alike letters', () => {
  const gaps = fc.constantFrom(
    '',
    ' ',
    '-',
    ' – ',
    '.',
    '\n',
    '\u00a0',
    '\u200e',
    '\u202a',
  );
  check(codes, twelve(gaps), twelve(fc.nat()), (code, before, picks) => {
    const typed = [...code].map((letter, at) => {
      const ways = LOOKALIKES[letter] ?? letter + letter.toLowerCase();
      return before[at] + ways[picks[at] % ways.length];
    });
    expect(readInvitationCode(typed.join(''))).toEqual({code});
  });
});

test('a code is found in its link, and in the message of any language and sender, even with the link cut', () => {
  const names = fc.oneof(fc.string(), codes.map(spellCode));
  check(
    codes,
    fc.constantFrom(words.es, words.en, words.pt),
    names,
    (code, {message}, name) => {
      const fill = values =>
        message.replace(
          /{{(\w+)}}/g,
          (_, gap) => ({code: spellCode(code), date: '1', ...values})[gap],
        );
      const link = pageLinkTo(code, 'https://amaina.example/pages/');
      for (const text of [
        link,
        linkTo(code),
        `(${link.toUpperCase()}).`,
        fill({name, link}),
        fill({name: 'Sara', link: link.slice(0, -3)}),
      ]) {
        expect(readInvitationCode(text)).toEqual({code});
      }
    },
  );
});

test('any one wrong character is caught on the phone', () => {
  check(codes, fc.nat(11), fc.constantFrom(...ALPHABET), (code, at, letter) => {
    fc.pre(letter !== code[at]);
    const typed = spellCode(code.slice(0, at) + letter + code.slice(at + 1));
    expect(readInvitationCode(typed)).toEqual({problem: 'checksum'});
  });
});

test('any text gives a code that the server takes, or a problem that has words', () => {
  check(
    fc.oneof(fc.string({unit: 'binary'}), fc.string().map(linkTo), codes),
    text => {
      const {code, problem} = readInvitationCode(text);
      expect(
        codeSchema.safeParse(code).success || problem in words.es.problems,
      ).toBe(true);
    },
  );
});

test.each([
  ['  ', {problem: 'empty'}],
  ['7K2M-Q9XD', {problem: 'length', length: 8}],
  ['7K2M-Q9ÑD-4TBH', {problem: 'character', character: 'Ñ'}],
  ['amaina://invite/7K2M-Q9', {problem: 'length', length: 6}],
  ['Hola, soy Sara. Te invito a Amaina, donde podemos', {problem: 'absent'}],
])('the problem with %j is named', (typed, problem) => {
  expect(readInvitationCode(typed)).toEqual(problem);
});

test('the card processor’s return is not an invitation', () => {
  expect(isInvitationLink('amaina://stripe-redirect')).toBe(false);
});
