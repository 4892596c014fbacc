import fc from 'fast-check';
import moment from 'moment-timezone';
import {formatDate, formatTime, zoneCity} from '../../domain/core/formatTime';
import {COUNTRIES} from '../../domain/core/places';
import {
  DAY,
  MINUTE,
  instantsOfDay,
  localDate,
  startOfDate,
  timeZoneSchema,
  wallClock,
} from '../../domain/core/time';
import table from '../../domain/core/zoneRules.json';
import {isKnownZone, knownZone} from '../../domain/core/zones';
import {describeNotice} from '../../domain/notices/words';
import {extractZoneRules} from '../../scripts/zoneRules/extract';

afterEach(() => jest.restoreAllMocks());

test('the shipped rules are what `npm run zones` writes, and cover every zone on offer', () => {
  expect(table).toEqual(extractZoneRules());
  expect(
    Object.values(COUNTRIES)
      .flatMap(({zones}) => zones)
      .filter(zone => !isKnownZone(zone)),
  ).toEqual([]);
});

test.each([
  ['America/Ciudad_Juarez', '2027-01-15', '11:00'],
  ['America/Ciudad_Juarez', '2027-07-15', '12:00'],
  ['America/Mexico_City', '2027-07-15', '12:00'],
  ['America/Asuncion', '2027-07-15', '15:00'],
  ['America/Coyhaique', '2027-07-15', '15:00'],
  ['America/Buenos_Aires', '2027-07-15', '15:00'],
])(
  'with no zone data on the phone, %s shows %s 18:00Z as %s',
  (zone, date, shown) => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Invalid time zone');
    });
    const instant = Date.parse(`${date}T18:00Z`);
    expect([localDate(instant, zone), formatTime(instant, zone)]).toEqual([
      date,
      shown,
    ]);
    expect(timeZoneSchema.parse(zone)).toBe(zone);
  },
);

test('around every change of every zone, clocks read as the IANA database says, in both directions', () => {
  const changes = moment.tz.names().flatMap(zone =>
    moment.tz
      .zone(zone)
      .untils.filter(at => at > Date.UTC(2025, 1) && at < Date.UTC(2039, 11))
      .map(at => ({zone, at})),
  );
  fc.assert(
    fc.property(
      fc.nat(changes.length - 1),
      fc.integer({min: -2000, max: 2000}),
      (index, minutes) => {
        const {zone, at} = changes[index];
        const instant = at + minutes * MINUTE;
        const reading = wallClock(instant, zone);
        const written = moment.tz(instant, zone).format('YYYY-MM-DDTHH:mm');
        expect(reading).toBe(Date.parse(`${written}Z`));
        expect(
          instantsOfDay(
            Math.floor(reading / DAY),
            zone,
          )((reading % DAY) / MINUTE),
        ).toBe(+moment.tz(written, zone));
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});

test.each([
  ['GMT-05:00', 'GMT-5', '13:00'],
  ['Etc/GMT+5', 'GMT-5', '13:00'],
  ['Etc/GMT-10', 'GMT+10', '04:00'],
  ['UTC+01:00', 'GMT+1', '19:00'],
  ['+00:00', 'UTC', '18:00'],
  ['GMT+05:45', 'Kathmandu', '23:45'],
  ['america/bogota', 'GMT-5', '13:00'],
  ['Mars/Olympus', 'UTC', '18:00'],
])('the zone %s can be stored, and reads as %s, at %s', (zone, name, shown) => {
  expect(timeZoneSchema.safeParse(knownZone(zone)).success).toBe(true);
  expect(zoneCity(zone, 'es')).toBe(name);
  expect(formatTime(Date.parse('2027-07-15T18:00Z'), zone)).toBe(shown);
  expect(formatTime(startOfDate('2027-07-15', zone), zone)).toBe('00:00');
});

test.each([
  ['long', 'jueves, 7 de enero', 'jueves, 7 de enero de 2027'],
  [
    'medium',
    'jueves, 7 ene',
    expect.stringMatching(/^jueves, 7 .*ene.* 2027$/),
  ],
  ['short', '7 ene', '7 ene 2027'],
  ['month', 'enero', 'enero de 2027'],
  ['weekday', 'jueves', 'jueves'],
])(
  'a %s date reads %s in its year, and gives the year in another',
  (style, inYear, outside) => {
    const seenOn = today => formatDate('2027-01-07', style, 'es', today);
    expect(['2026-12-31', '2027-12-31', '2028-01-01'].map(seenOn)).toEqual([
      outside,
      inYear,
      outside,
    ]);
  },
);

test('a notice of a session in the reader’s next year gives the year', () => {
  const {body} = describeNotice(
    {
      kind: 'booked',
      params: {startAt: Date.parse('2028-01-04T15:00Z')},
      createdAt: Date.parse('2028-01-01T02:00Z'),
    },
    {language: 'es', timezone: 'Etc/GMT+5'},
  );
  expect(body).toContain(
    'martes, 4 de enero de 2028, a las 10:00 (hora de GMT-5)',
  );
});
