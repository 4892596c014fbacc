import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import table from './zoneRules.json';

const MINUTE = 60_000;

// A phone's own zone data is as old as its last system update, so the app and the server carry the same copy.
const RULES = new Map(
  table.rows.flatMap(row => row.names.split(' ').map(name => [name, row])),
);

export const isKnownZone = (name: string): boolean => RULES.has(name);

function zoneFixedAt(minutes: number): string {
  // The database writes these signs backwards.
  const numbered = `Etc/GMT${minutes > 0 ? '-' : '+'}${Math.abs(minutes) / 60}`;
  const isFixed = (name: string) =>
    RULES.get(name)?.offsets.join() === `${minutes}`;
  return ['UTC', numbered, ...RULES.keys()].find(isFixed) ?? 'UTC';
}

const substitutes = new Map<string, string>();

/**
 * A zone that has rules here. For an offset such as `GMT-05:00`, or a name newer than the rules,
 * it is one whose clocks now read the same. For anything else it is UTC.
 */
export function knownZone(name: string): string {
  if (!isKnownZone(name) && !substitutes.has(name)) {
    // date-fns-tz caches zones in a plain object, and throws on a name such as `constructor`.
    const offset =
      name in Object.prototype
        ? 0
        : getTimezoneOffset(name.replace(/^(GMT|UTC)(?=[+-])/, ''));
    substitutes.set(name, zoneFixedAt(offset / MINUTE));
  }
  return substitutes.get(name) ?? name;
}

/** How many milliseconds a known zone's clocks are ahead of UTC at an instant. */
export function offsetAt(instant: number, timeZone: string): number {
  const rules = RULES.get(timeZone);
  if (!rules) {
    throw new RangeError('Unknown time zone');
  }
  // Both are in minutes. Each offset holds until the change of the same index.
  const {offsets, changes} = rules;
  const next = changes.findIndex(change => instant < change * MINUTE);
  return offsets[next < 0 ? changes.length : next]! * MINUTE;
}
