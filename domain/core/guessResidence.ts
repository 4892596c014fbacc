import {getTimezone} from 'countries-and-timezones';
import {COUNTRIES, COUNTRY_CODES, ELSEWHERE, type Residence} from './places';

const continentOf = (zone: string) => zone.split('/')[0];

/** Where a phone probably is. Its locale is often `es-ES` or `en-US` anywhere, so it counts only for a zone that names no country. */
export function guessResidence(timeZone: string, locale: string): Residence {
  // The first is the zone's own. Countries that share its clock have names of their own for it, such as America/Aruba.
  const [own] = getTimezone(timeZone)?.countries ?? [];

  return (
    COUNTRY_CODES.find(code =>
      own
        ? code === own
        : locale.split('-').includes(code) &&
          continentOf(COUNTRIES[code].zones[0]) === continentOf(timeZone),
    ) ?? ELSEWHERE
  );
}
