import {zoneCity} from '../../domain/core/formatTime';
import type {Language} from '../../domain/core/language';
import {COUNTRIES} from '../../domain/core/places';

const SERVED = Object.values(COUNTRIES).flatMap(({zones}) => zones);

/** The zones of the countries served and some more, by city. Of two names for one city, the later is kept. */
export function zoneOptions(language: Language, more: string[]) {
  const byCity = new Map(
    [...SERVED, ...more].map(zone => [zoneCity(zone, language), zone]),
  );
  return [...byCity]
    .map(([label, value]) => ({label, value}))
    .sort((a, b) => a.label.localeCompare(b.label));
}
