import {sampleEnding} from '../../dev/samples/attendance';
import {wasHeld} from '../../domain/booking/outcome';
import {instantsOf, isOverAYear} from '../../domain/core/period';

test.each([
  ['2028-01-01', '2028-12-31', false],
  ['2027-01-01', '2028-01-01', true],
  ['2028-02-29', '2029-02-28', false],
  ['2028-02-29', '2029-03-01', true],
])('%s to %s is over a year: %s', (from, to, expected) => {
  expect(isOverAYear({from, to})).toBe(expected);
});

test('a period runs to the end of its last date, in its zone', () => {
  expect(
    instantsOf({from: '2027-03-01', to: '2027-03-31'}, 'Europe/Madrid'),
  ).toEqual({
    from: Date.parse('2027-02-28T23:00Z'),
    to: Date.parse('2027-03-31T22:00Z'),
  });
});

test.each([
  ['a whole call', sampleEnding(0), true],
  ['one refunded later', {...sampleEnding(0), status: 'refunded'}, true],
  ['one not yet closed', {status: 'confirmed', attendance: {met: true}}, true],
  ['version 1’s', {status: 'completed', attendance: {connectedAt: 1}}, true],
  ['five minutes', sampleEnding(0, {patient: 5, therapist: 50}), false],
  ['a no-show', sampleEnding(0, {patient: 0, therapist: 15}), false],
])('a document counts %s as held or not', (_, booking, expected) => {
  expect(wasHeld(booking)).toBe(expected);
});
