import {writeFileSync} from 'node:fs';
import {extractZoneRules} from './extract';

const {version, rows} = extractZoneRules();
const lines = rows.map(row => JSON.stringify(row)).join(',\n');
writeFileSync(
  'domain/core/zoneRules.json',
  `{"version":"${version}","rows":[\n${lines}\n]}\n`,
);
console.log(`Wrote the zone rules of IANA release ${version}.`);
