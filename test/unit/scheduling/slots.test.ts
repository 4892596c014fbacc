import fc from 'fast-check';
import {listFreeSlots} from '../../../domain/scheduling/slots';
import {DAY, MINUTE, wallClock} from '../../../domain/core/time';
import cases from '../../cases/slots.json';
import {callInZone} from '../../support/inZone';

const queryOf = ({timezone, now, from, to, rules, exceptions, busy}) => ({
  timezone,
  rules,
  exceptions,
  now: Date.parse(now),
  from: Date.parse(from),
  to: Date.parse(to),
  busy: busy.map(({start, end}) => ({
    start: Date.parse(start),
    end: Date.parse(end),
  })),
});

describe('listFreeSlots', () => {
  test.each(cases)('$name', sample => {
    expect(listFreeSlots(queryOf(sample))).toEqual(
      sample.expected.map(Date.parse),
    );
  });

  test.each(['Europe/Madrid', 'America/Santiago', 'Pacific/Kiritimati'])(
    'gives the same answers on a host in %s',
    zone => {
      expect(
        callInZone(
          zone,
          'domain',
          'listFreeSlots',
          cases.map(sample => [queryOf(sample)]),
        ),
      ).toEqual(cases.map(({expected}) => expected.map(Date.parse)));
    },
  );

  test.each([undefined, '', 'Mars/Olympus'])(
    'fails loudly on the time zone %p',
    timezone => {
      expect(() => listFreeSlots({...queryOf(cases[0]), timezone})).toThrow();
    },
  );

  test('any slots lie inside a weekly block, apart from each other and from busy time', () => {
    const minute = fc.integer({min: 0, max: 1440});
    const query = fc.record({
      timezone: fc.constantFrom(
        'Europe/Madrid',
        'America/Santiago',
        'America/Havana',
        'America/Bogota',
      ),
      from: fc
        .constantFrom(
          '2027-03-12',
          '2027-03-26',
          '2027-04-01',
          '2027-09-03',
          '2027-10-29',
        )
        .map(Date.parse),
      rules: fc.array(
        fc.record({weekday: fc.nat(6), startMinute: minute, endMinute: minute}),
      ),
      spans: fc.array(
        fc.tuple(fc.nat(7 * 1440), fc.integer({min: 1, max: 300})),
      ),
    });
    fc.assert(
      fc.property(query, ({timezone, from, rules, spans}) => {
        const busy = spans.map(([at, length]) => ({
          start: from + at * MINUTE,
          end: from + (at + length) * MINUTE,
        }));
        const base = {
          timezone,
          now: 0,
          from,
          to: from + 7 * DAY,
          rules,
          exceptions: [],
        };
        const all = listFreeSlots({...base, busy: []});

        all
          .slice(1)
          .forEach((start, index) =>
            expect(start - all[index]).toBeGreaterThanOrEqual(50 * MINUTE),
          );
        for (const start of all) {
          const local = new Date(wallClock(start, timezone));
          const at = (local % DAY) / MINUTE;
          expect(
            rules.some(
              rule =>
                rule.weekday === local.getUTCDay() &&
                rule.startMinute <= at &&
                at < rule.endMinute,
            ),
          ).toBe(true);
        }
        expect(listFreeSlots({...base, busy})).toEqual(
          all.filter(
            slot =>
              !busy.some(
                ({start, end}) => start < slot + 50 * MINUTE && slot < end,
              ),
          ),
        );
      }),
      {seed: 2027, numRuns: 200},
    );
  });
});
