import fc from 'fast-check';
import {personNameSchema} from '../../domain/account/user';
import {
  nameKeysOf,
  searchForName,
  searchKeysOf,
} from '../../domain/core/search';
import {fold, isBlank, typedText} from '../../domain/core/text';
import {parsePrice} from '../../domain/directory/price';
import {readInvitationCode} from '../../domain/record/patients/invitationCode';
import {documentTypeOf} from '../../domain/verification/documents';

const holds = (...property) => fc.assert(fc.property(...property), {seed: 17});
const marks = fc.string({
  unit: fc.constantFrom(
    ...'\u00ad\u034f\u061c\u115f\u180e\u200b\u200d\u202e\u2060\u3164\ufe0f\ufeff\uffa0\u{e0041}\u{e0100}',
  ),
  minLength: 1,
  maxLength: 3,
});

describe('invisible marks', () => {
  test('are no name and no text by themselves', () => {
    holds(marks, marks, (some, more) => {
      const typed = `${some} ${more}`;
      expect(personNameSchema.safeParse(typed).error.issues).toMatchObject([
        {message: 'account.nameMissing'},
      ]);
      expect([isBlank(typed), typedText().parse(typed)]).toEqual([true, '']);
    });
  });

  test('change nothing that they stand in', () => {
    holds(marks, mark => {
      const marked = text => mark + [...text].join(mark) + mark;
      expect(personNameSchema.parse(marked('María Paz'))).toBe('María Paz');
      expect(fold(marked('María Paz'))).toBe('maria paz');
      expect(parsePrice(marked('45,50 €'), 'EUR')).toBe(4550);
      expect(readInvitationCode(marked('Tu código: CRGG-NQP6-M47S'))).toEqual({
        code: 'CRGGNQP6M47S',
      });
    });
  });

  test('include control characters, in a name', () => {
    expect(personNameSchema.parse('María\tPaz\0')).toBe('María Paz');
  });

  test.each(['Alex 🏳️‍🌈', 'Ana 👩🏽‍⚕️', 'Luz ❤️'])(
    'stay in the emoji of %s',
    name => {
      expect(personNameSchema.parse(name)).toBe(name);
    },
  );
});

test.each([
  ['dangelo', "Lucía D'Angelo", true],
  ['dangelo', 'Lucía D’Angelo', true],
  ['dangelo', 'Lucía D´Angelo', true],
  ['angelo', "Lucía D'Angelo", true],
  ['d’angelo', 'Lucía Dangelo', true],
  ['Dra. Camila Restrepo', 'Camila Restrepo', true],
  ['dra.camila', 'Camila Restrepo', true],
  ['Dr.ª Camila', 'Camila Restrepo', true],
  ['Lic. Psic. Restrepo', 'Camila Restrepo', true],
  ['psicóloga camila', 'Camila Restrepo', true],
  ['Restrepo, Camila', 'Camila Restrepo', true],
  ['delacruz', 'Ana de la Cruz', true],
  ['mariajose', 'María-José Núñez', true],
  ['dra', 'Iván Drago', true],
  ['dra', 'Camila Restrepo', false],
  ['Dra. Marta', 'Camila Restrepo', false],
  ['nant', 'Juan Antonio', false],
])('a search for “%s” finds %s: %s', (search, name, found) => {
  expect({
    inList: searchForName(search)(fold(name)),
    inDatabase: searchKeysOf(search).every(key => nameKeysOf(name)[key]),
  }).toEqual({inList: found, inDatabase: found});
});

test.each([
  ['%PDF-1.7', 'pdf'],
  ['\ufeff%PDF-1.4', 'pdf'],
  ['\r\n%PDF-1.4', 'pdf'],
  ['\ufeff\n \t\n%PDF-1.4', 'pdf'],
  [`${' '.repeat(1024)}%PDF-1.4`, undefined],
  ['<html>%PDF-1.4', undefined],
  ['\0\0\0\x18ftypheic', undefined],
])('a document is known by how it begins (%#)', (beginning, type) => {
  expect(documentTypeOf(Buffer.from(beginning))).toBe(type);
});
