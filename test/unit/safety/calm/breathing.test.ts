import {
  BREATHING_MINUTES,
  breathStartOf,
  paceAt,
} from '../../../../domain/safety/calm/breathing';
import {MINUTE, SECOND} from '../../../../domain/core/time';

test('a breath counts four in and six out, and every length ends on a breath out', () => {
  const counts = Array.from({length: 11}, (_, second) =>
    Object.values(paceAt(second * SECOND + 1)).join(' '),
  );
  expect(counts.join()).toBe(
    'in 4,in 3,in 2,in 1,out 6,out 5,out 4,out 3,out 2,out 1,in 4',
  );
  for (const minutes of BREATHING_MINUTES) {
    expect(paceAt(minutes * MINUTE - 1)).toEqual({
      phase: 'out',
      secondsLeft: 1,
    });
  }
  expect([0, 9_999, 27_500].map(breathStartOf)).toEqual([0, 0, 20_000]);
});
