import fc from 'fast-check';
import {anonymise} from '../../../functions/src/assistant/anonymise';

const from = (displayName, text) => anonymise(text, {id: 'u-1', displayName});

test.each([
  ['Elena Paz', 'Paz es lo único que pido.'],
  ['Elena Paz', 'No duermo. ¿Paz? Ninguna.'],
  ['Elena Paz', 'NO TENGO PAZ'],
  ['Elena Paz', 'quiero paz, paz de verdad'],
  ['Elena Paz', 'a eso lo llamo paz'],
  ['Elena Paz', 'Vivo en La Paz.'],
  ['Luz Paz', 'busco luz, paz y calma'],
  ['Soledad Ruiz', 'Soledad'],
  ['Dolores Gil', 'Dolores de cabeza, todos los días'],
  ['Tomás Vidal', '¿Tomas en serio lo que digo?'],
  ['Maria do Socorro', 'Socorro, não sei o que fazer'],
  ['Will Stone', 'Will I ever feel better?'],
])('%s keeps the word in “%s”', (name, text) => {
  expect(from(name, text)).toBe(text);
});

test.each([
  ['Soy Paz y no tengo paz', 'Soy [name] y no tengo paz'],
  ['me llamo paz', 'me llamo [name]'],
  ['SOY PAZ', 'SOY [name]'],
  ['Paz es mi nombre', '[name] es mi nombre'],
  ['mi nombre es paz', 'mi nombre es [name]'],
  ['Para todos, la Sra. Paz', 'Para todos, la Sra. [name]'],
  ['Dicen que Paz exagera', 'Dicen que [name] exagera'],
  ['Elena no puede con todo', '[name] no puede con todo'],
  ['firma elena de la paz.', 'firma [name] de la [name].'],
  ['Gracias,\nPaz', 'Gracias,\n[name]'],
])('Elena Paz loses the name in “%s”', (text, sent) => {
  expect(from('Elena Paz', text)).toBe(sent);
});

test('a whole name never gets through, in any case or company', () => {
  const names = fc.constantFrom('Luz Paz', 'luz paz', 'LUZ PAZ', 'Luz\npaz');
  fc.assert(
    fc.property(fc.string(), names, fc.string(), (before, name, after) => {
      expect(from('Luz Paz', `${before} ${name} ${after}`)).toMatch(
        /\[name]\s\[name]/,
      );
    }),
    {seed: 17},
  );
});
