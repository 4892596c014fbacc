import {canJoin} from '../../domain/booking/booking';
import {formatDate, zoneCity} from '../../domain/core/formatTime';
import {formatMoney} from '../../domain/core/money';
import {searchForName} from '../../domain/core/search';
import {fold} from '../../domain/core/text';
import {MINUTE, localDate, startOfDate} from '../../domain/core/time';
import {callInZone} from '../support/inZone';

test('a device in Madrid shows 2027-03-28T07:00Z in Bogotá time as 02:00', () => {
  expect(
    callInZone('Europe/Madrid', 'domain/core/formatTime', 'formatTime', [
      [Date.parse('2027-03-28T07:00Z'), 'America/Bogota'],
    ]),
  ).toEqual(['02:00']);
});

test('dates follow the zone, even where a day has no midnight', () => {
  expect(localDate(Date.parse('2027-02-02T03:00Z'), 'America/Bogota')).toBe(
    '2027-02-01',
  );
  expect(startOfDate('2027-09-05', 'America/Santiago')).toBe(
    Date.parse('2027-09-05T04:00Z'),
  );
  expect(formatDate('2027-01-07', 'long', 'es')).toBe('jueves, 7 de enero');
  expect(zoneCity('America/Argentina/Buenos_Aires', 'es')).toBe('Buenos Aires');
});

test.each([
  [35000, 'CLP', 'es', '35.000 CLP'],
  [12000000, 'COP', 'es', '120.000 COP'],
  [12000000, 'COP', 'en', '120,000 COP'],
  [4500, 'EUR', 'es', '45 EUR'],
  [4550, 'EUR', 'pt', '45,50 EUR'],
])(
  '%i minor units of %s read in %s as %s',
  (minor, currency, language, shown) => {
    expect(formatMoney(minor, currency, language).replace('\u00a0', ' ')).toBe(
      shown,
    );
  },
);

test('a search ignores case, accents, spaces and word order', () => {
  expect(searchForName('  NUNEZ   rodrí ')(fold('Rodrigo Núñez'))).toBe(true);
  expect(searchForName('rodrigo perez')(fold('Rodrigo Núñez'))).toBe(false);
});

test('Join is open from 10 minutes before a confirmed session until 50 after its start', () => {
  const at = offset => canJoin({status: 'confirmed', startAt: 0}, offset);

  expect(
    [-10 * MINUTE - 1, -10 * MINUTE, 50 * MINUTE - 1, 50 * MINUTE].map(at),
  ).toEqual([false, true, true, false]);
  expect(canJoin({status: 'cancelled', startAt: 0}, 0)).toBe(false);
});
