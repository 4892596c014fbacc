import {initialsOf} from '../../src/utils/initials';

test.each([
  ['María de los Ángeles Paz', 'MÁ'],
  ['🌸 María', 'M'],
  ['Íñigo 🙂 de Loyola', 'ÍL'],
  ['  josé “pepe” ruiz', 'JP'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
