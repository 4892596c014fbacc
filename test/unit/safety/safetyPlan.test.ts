import fc from 'fast-check';
import {joinPlans, linesOf} from '../../../domain/safety/plan';
import {emergencyDetailsSchema} from '../../../domain/safety/sharing';
import {fold} from '../../../domain/core/text';

const text = fc
  .array(fc.constantFrom('Música', 'musica ', 'Correr', 'Té', '', '🌊'))
  .map(lines => lines.join('\n'));
const plan = fc.record({
  signs: text,
  helps: text,
  people: fc.array(
    fc.record({
      name: fc.constantFrom('Ana', 'Luis'),
      number: fc.constantFrom('106', '+57 300 1234567'),
    }),
  ),
});
const partsOf = ({signs, helps, people}) => [
  ...linesOf(signs).map(line => `sign ${fold(line)}`),
  ...linesOf(helps).map(line => `help ${fold(line)}`),
  ...people.map(({name, number}) => name + number),
];

test('joined plans hold all that any version held and nothing else, and joining again adds nothing', () =>
  fc.assert(
    fc.property(fc.array(plan, {maxLength: 4}), versions => {
      const joined = joinPlans(versions);
      expect(new Set(partsOf(joined))).toEqual(
        new Set(versions.flatMap(partsOf)),
      );
      expect(joinPlans([joined, ...versions])).toEqual(joined);
    }),
    {seed: 9},
  ));

test.each([
  ['+57 300 1234567', true],
  ['**21*3001234567#', false],
  ['123;ext=1?body=x', false],
])(
  'a contact’s number %s opens on the therapist’s phone: %s',
  (number, opens) => {
    const details = {
      country: 'CO',
      address: '',
      contact: {name: 'Ana', number},
    };
    expect(emergencyDetailsSchema.safeParse(details).success).toBe(opens);
  },
);
