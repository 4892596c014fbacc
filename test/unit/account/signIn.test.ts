import fc from 'fast-check';
import {emailSchema} from '../../../domain/account/email';
import {signInCodeSchema} from '../../../domain/account/signInCode';
import {LANGUAGES} from '../../../domain/core/language';
import {signInCodeMail} from '../../../functions/src/account/signInCodeMail';
import {originOf} from '../../../functions/src/core/origin';

const check = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 15, numRuns: 200});
const codes = fc.stringMatching(/^\d{8}$/);

test.each([
  ' Ana.Paz+t@Correo.COM\r\n',
  'ana. paz+t @ correo. com ',
  '\ufeff\u202aana.paz+t@correo.com\u202c\u00a0',
  'ａｎａ.paz+t＠correo．com',
  'mailto:ana.paz+t@correo.com',
  '"Paz, Ana" <ana.paz+t@correo.com>;',
  '«ana.paz+t@correo.com».',
])('%j is the same address', typed => {
  expect(emailSchema.parse(typed)).toBe('ana.paz+t@correo.com');
});

test.each([
  [' ', 'emailMissing'],
  ['ana', 'emailInvalid'],
  ['ana@correo', 'emailInvalid'],
  ['ana@correo,com', 'emailInvalid'],
  ['ana paz@correo.com', 'emailInvalid'],
  ['muñoz@correo.com', 'emailInvalid'],
  ['ana@correo.com, eva@correo.com', 'emailInvalid'],
  ['Ana <ana@correo.com>, Eva <eva@correo.com>', 'emailInvalid'],
  ['ana@correo.com\nbcc: eva@correo.com', 'emailInvalid'],
])('%j is not guessed at', (typed, problem) => {
  expect(emailSchema.safeParse(typed).error.issues[0].message).toBe(
    `signIn.${problem}`,
  );
});

test('a code reads the same with any separators, and from its whole e-mail', () => {
  const gaps = fc.constantFrom(...' -–.\n\u00a0\u202f\u200e\ufeff');
  check(codes, gaps, fc.constantFrom(...LANGUAGES), (code, gap, language) => {
    for (const typed of [
      ['', ...code, ''].join(gap),
      signInCodeMail('', code, language).text,
    ]) {
      expect(signInCodeSchema.parse(typed)).toBe(code);
    }
  });
});

test('a digit too few or too many is no code', () => {
  check(codes, code => {
    expect(signInCodeSchema.safeParse(code.slice(1)).success).toBe(false);
    expect(signInCodeSchema.safeParse(`${code} 1`).success).toBe(false);
  });
});

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:a:1:2:3:4', '2001:db8:0:a'],
  ['2001:0DB8::A:9:9:9:9', '2001:db8:0:a'],
  ['2001:db8::1', '2001:db8:0:0'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
])('a caller forwarded for %s is on the network %s', (header, network) => {
  expect(originOf({rawRequest: {get: () => header}})).toEqual({network});
});
