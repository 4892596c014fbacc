import moment from 'moment-timezone';

/** Outside these years, a zone keeps the offset that it has at the nearer end. */
const [FROM, UNTIL] = [Date.UTC(2025, 0), Date.UTC(2040, 0)];

/** The IANA database for the app's years. Zones that agree throughout share a row. */
export function extractZoneRules() {
  const namesByRules = new Map<string, string[]>();
  for (const name of moment.tz.names()) {
    const zone = moment.tz.zone(name)!;
    const changes = zone.untils.filter(at => FROM < at && at < UNTIL);
    const rules = JSON.stringify({
      offsets: [FROM, ...changes].map(at => -zone.utcOffset(at)),
      changes: changes.map(at => at / 60_000),
    });
    namesByRules.set(rules, [...(namesByRules.get(rules) ?? []), name]);
  }
  return {
    version: moment.tz.dataVersion,
    rows: [...namesByRules].map(([rules, names]) => ({
      names: names.join(' '),
      ...JSON.parse(rules),
    })),
  };
}
