import fc from 'fast-check';
import {offsetFrom} from '../../domain/core/clock';
import {DAY, HOUR, SECOND} from '../../domain/core/time';

const readingOf = (offset, there, back) => ({
  sentAt: DAY,
  serverTime: DAY + there + offset,
  answeredAt: DAY + there + back,
});
const leg = fc.nat(7 * SECOND);
const anyOffset = fc.integer({min: -DAY, max: DAY});

test('however slow the answer, a right clock is left alone and a known offset stands', () => {
  fc.assert(
    fc.property(leg, leg, anyOffset, (there, back, known) => {
      expect(offsetFrom(readingOf(0, there, back), known)).toBe(0);
      expect(offsetFrom(readingOf(HOUR, there, back), HOUR)).toBe(HOUR);
    }),
    {seed: 1},
  );
});

test('a wrong clock is put right to within the round trip', () => {
  fc.assert(
    fc.property(
      leg,
      leg,
      anyOffset,
      anyOffset,
      (there, back, offset, known) => {
        const error =
          offsetFrom(readingOf(offset, there, back), known) - offset;
        expect(Math.abs(error)).toBeLessThanOrEqual(there + back + SECOND);
      },
    ),
    {seed: 1},
  );
});

test('a cold start does not put the app ahead of the server', () => {
  expect(offsetFrom(readingOf(HOUR, 6 * SECOND, 80), 0)).toBe(HOUR - 80);
});
