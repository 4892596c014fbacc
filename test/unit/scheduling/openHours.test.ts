import fc from 'fast-check';
import {DAY} from '../../../domain/core/time';
import {availabilitySchema} from '../../../domain/scheduling/availability';
import {mergeHours} from '../../../domain/scheduling/mergeHours';
import {
  listOpenHours,
  withHourToggled,
} from '../../../domain/scheduling/openHours';

const allWeek = startMinute =>
  [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
    weekday,
    startMinute,
    endMinute: 1440,
  }));

test('a tap flips one hour and no other, also across a clock change', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('2027-02-07', '2027-03-28', '2027-10-31'),
      fc.constantFrom(0, 10, 450),
      fc.array(fc.nat(), {minLength: 1, maxLength: 6}),
      (date, firstMinute, taps) => {
        const now = Date.parse(date) - DAY;
        const hours = {
          timezone: 'Europe/Madrid',
          rules: allWeek(firstMinute),
          exceptions: [{date, blocked: true, startMinute: 555, endMinute: 780}],
        };
        const open = () =>
          listOpenHours({
            ...hours,
            busy: [],
            now,
            from: now,
            to: now + 2 * DAY,
          });
        for (const tap of taps) {
          const before = open();
          const hour = before[tap % before.length];
          hours.exceptions = withHourToggled(hours, hour);
          expect(open()).toEqual(
            before.map(one =>
              one === hour ? {...one, blocked: !one.blocked} : one,
            ),
          );
          availabilitySchema.parse(hours);
        }
      },
    ),
    {seed: 1},
  );
});

test('saving hours keeps the switches and the away note that were set elsewhere', () => {
  const base = {timezone: 'Europe/Madrid', rules: [], exceptions: []};
  const elsewhere = {
    notTakingNew: true,
    away: [{from: '2027-02-08', to: '2027-02-08', note: ''}],
  };
  expect(
    mergeHours(base, {...base, firstMeeting: true}, {...base, ...elsewhere}),
  ).toEqual({...base, ...elsewhere, firstMeeting: true});
});
