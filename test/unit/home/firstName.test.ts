import {firstNameOf} from '../../../src/utils/firstName';

test.each([
  ['Lucía Mora', 'Lucía'],
  ['🌸 Ángela Ruiz', 'Ángela'],
  ['Dra. Inés Salgado', 'Inés'],
  ['J. Pablo Soto', 'Pablo'],
  ['Ana\u00a0Torres', 'Ana'],
  ['J. P.', 'J. P.'],
])('%s is greeted as %s', (name, first) => {
  expect(firstNameOf(name)).toBe(first);
});
