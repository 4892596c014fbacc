import {transformSync} from '@babel/core';

const transformed = code =>
  transformSync(code, {
    configFile: false,
    plugins: ['./scripts/bundleDateFnsByPath'],
  }).code.split('\n');

test('each function of date-fns is imported from its own path', () => {
  expect(
    transformed("import {format, parse as read} from 'date-fns';"),
  ).toEqual([
    'import { format } from "date-fns/format";',
    'import { parse as read } from "date-fns/parse";',
  ]);
});

test.each([
  "import * as all from 'date-fns';",
  "import { format } from 'date-fns-tz';",
])('%s is left alone', code => {
  expect(transformed(code)).toEqual([code]);
});
