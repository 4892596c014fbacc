import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {i18n} from '../../src/i18n';

const DOMAIN = join(__dirname, '../../domain');
const TEXT_KEY = /(?<=')[a-z]\w+(\.[a-z]\w+)+(?=')/g;

// A schema's message is a plain string, so tsc cannot check it.
test('every text key that a schema gives as its error has words', () => {
  const keys = readdirSync(DOMAIN, {recursive: true})
    .filter(name => name.endsWith('.ts'))
    .map(name => readFileSync(join(DOMAIN, name), 'utf8'))
    .filter(source => source.includes("from 'zod'"))
    .flatMap(source => source.match(TEXT_KEY) ?? []);

  expect(keys).toContain('availability.tooShort');
  expect(keys.filter(key => !i18n.exists(key))).toEqual([]);
});
