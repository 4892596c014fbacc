import fc from 'fast-check';
import {weekly} from '../../../dev/samples/therapists';
import {formatTime} from '../../../domain/core/formatTime';
import {layOutPlan, startsOf} from '../../../domain/plans/layout';
import {overlaps} from '../../../domain/scheduling/intervals';
import {sameHourAgain} from '../../../domain/scheduling/recurrence';
import {
  DAY,
  HOUR,
  MINUTE,
  dayNumber,
  localDate,
} from '../../../domain/core/time';

const NOW = Date.parse('2027-02-01T12:00Z');

test('a plan’s hours keep one weekday and wall-clock time through any clock change, and avoid busy time', () =>
  fc.assert(
    fc.property(
      fc.constantFrom('Europe/Madrid', 'America/Santiago', 'America/Havana'),
      fc.integer({min: 48, max: 700}),
      fc.constantFrom(1, 2),
      fc.integer({min: 2, max: 18}),
      fc.array(fc.nat(250), {maxLength: 4}),
      (timezone, ahead, everyWeeks, sessions, daysAway) => {
        const firstAt = NOW + ahead * HOUR;
        const rules = weekly([0, 1, 2, 3, 4, 5, 6], 0, 24);
        const busy = daysAway.map(day => ({
          start: NOW + day * DAY,
          end: NOW + (day + 5) * DAY,
        }));
        const starts = startsOf(
          layOutPlan(
            {offered: {timezone, rules, exceptions: []}, busy, now: NOW},
            {firstAt, everyWeeks, timezone},
            sessions,
          ),
        );
        const dayOf = at => dayNumber(localDate(at, timezone));

        expect(new Set(starts).size).toBe(sessions);
        for (const start of starts) {
          const session = {start, end: start + 50 * MINUTE};
          expect([
            formatTime(start, timezone),
            (dayOf(start) - dayOf(firstAt)) % (7 * everyWeeks),
            busy.some(away => overlaps(away, session)),
          ]).toEqual([formatTime(firstAt, timezone), 0, false]);
        }
      },
    ),
    {seed: 9, numRuns: 60},
  ));

test.each([
  ['next week', '02-03T16', '02-01T12', '02-10T16'],
  ['across a clock change', '03-24T16', '03-24T17', '03-31T15'],
  ['weeks after the last session', '01-06T16', '02-01T12', '02-03T16'],
])('the same hour comes round %s', (_, ...times) => {
  const [last, now, again] = times.map(time => Date.parse(`2027-${time}:00Z`));
  expect(sameHourAgain(last, 'Europe/Madrid', now)).toBe(again);
});
