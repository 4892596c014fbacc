import {getCountry} from 'countries-and-timezones';
import {
  mayAnswer,
  supportLinesAt,
  willAnswer,
} from '../../../domain/safety/crisisLines/openLines';
import {guessResidence} from '../../../domain/core/guessResidence';
import {COUNTRIES, COUNTRY_CODES} from '../../../domain/core/places';
import {DAY, HOUR} from '../../../domain/core/time';

test.each([
  ['America/Bogota', 'en-US', 'CO'],
  ['America/Monterrey', 'es-419', 'MX'],
  ['America/Argentina/Cordoba', 'es-419', 'AR'],
  ['America/Fortaleza', 'pt-PT', 'BR'],
  ['America/Coyhaique', 'es', 'CL'],
  ['Africa/Ceuta', 'es-419', 'ES'],
  // Old names
  ['America/Buenos_Aires', 'es-ES', 'AR'],
  ['America/Cordoba', 'es-419', 'AR'],
  ['Mexico/General', 'es-419', 'MX'],
  ['Brazil/East', 'es-419', 'BR'],
  ['Cuba', 'es-419', 'CU'],
  // Clocks that several countries share
  ['America/Panama', 'en-CA', 'PA'],
  ['America/Cayman', 'es-PA', 'ZZ'],
  ['America/Puerto_Rico', 'en-US', 'PR'],
  ['America/Aruba', 'es-419', 'ZZ'],
  // A locale never outweighs a zone's country
  ['America/New_York', 'es-CO', 'ZZ'],
  ['Europe/Paris', 'es-ES', 'ZZ'],
  ['UTC', 'es-ES', 'ZZ'],
  ['America/Not_Yet_Named', 'es-MX', 'MX'],
])('a phone in %s set to %s is taken to be in %s', (zone, locale, country) => {
  expect(guessResidence(zone, locale)).toBe(country);
});

test.each(COUNTRY_CODES)(
  'every zone of %s is known, also by the name that the system gives it',
  country => {
    const zones = [
      ...COUNTRIES[country].zones,
      ...getCountry(country, {deprecated: true}).timezones,
    ].flatMap(timeZone => [
      timeZone,
      Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone,
    ]);
    expect(
      zones.filter(zone => guessResidence(zone, 'es-419') !== country),
    ).toEqual([]);
  },
);

const within = (hour, from, to) => hour >= from && hour < to;

/** The line that leads at a local weekday and hour. Where none does, the emergency numbers lead. */
const LEADS = {
  AR: () => '0800 999 0091',
  BO: (_, hour) => hour >= 6 && '800 11 3040',
  BR: () => '188',
  CL: () => '*4141',
  CO: () => '106',
  CR: (day, hour) =>
    day !== 'Sun' &&
    (day === 'Sat' ? within(hour, 9, 16) : within(hour, 14, 22)) &&
    '800 273 7869',
  EC: (_, hour) => within(hour, 7, 20) && '171',
  ES: () => '024',
  HN: (_, hour) => within(hour, 8, 20) && '150',
  MX: () => '800 911 2000',
  PA: () => '147',
  PE: () => '113',
  PR: () => '1 800 981 0023',
  PY: () => '155',
  UY: () => '*0767',
};

test.each(COUNTRY_CODES)(
  'in %s, at each hour’s first and last moment, only a line that answers a mobile leads',
  country => {
    const clock = Intl.DateTimeFormat('en', {
      timeZone: COUNTRIES[country].zones[0],
      weekday: 'short',
      hour: 'numeric',
      hourCycle: 'h23',
    });
    const monday = Date.UTC(2027, 0, 11);
    for (let start = monday; start < monday + 7 * DAY; start += HOUR) {
      for (const now of [start, start + HOUR - 1]) {
        const [day, hour] = clock.format(now).split(/\W+/);
        const [first] = supportLinesAt(country, now);
        const lead = first && willAnswer(first) ? first.number : null;
        expect([day, hour, lead]).toEqual([
          day,
          hour,
          LEADS[country]?.(day, Number(hour)) || null,
        ]);
      }
    }
  },
);

test.each([
  ['CU', '2027-01-11T03:00-05:00', ['103']],
  ['DO', '2027-01-11T07:59-04:00', ['811']],
  ['DO', '2027-01-11T23:59-04:00', ['811', '809 200 1400']],
  ['VE', '2027-01-17T19:59-04:00', ['0424 290 7338']],
  ['VE', '2027-01-18T12:00-04:00', []],
  ['UY', '2027-01-11T12:00-03:00', ['*0767']],
])('in %s at %s a mobile may try %j', (country, time, numbers) => {
  expect(
    supportLinesAt(country, Date.parse(time))
      .filter(mayAnswer)
      .map(({number}) => number),
  ).toEqual(numbers);
});
