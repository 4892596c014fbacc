import {resolve} from 'node:path';
import {bundleFaults} from '../../scripts/bundleFaults';

const sources = (...paths) => paths.map(path => resolve(path));

test("a bundle of 12 MB ships, whatever a library's own folders are called", () => {
  expect(
    bundleFaults(
      sources('index.js', 'node_modules/a/dev/b.js', 'device.ts'),
      12e6,
    ),
  ).toEqual([]);
});

test('each file from dev/ or test/ is named, and so is one byte too many', () => {
  expect(
    bundleFaults(
      sources('dev/settings.ts', 'App.tsx', 'test/run.ts'),
      12e6 + 1,
    ),
  ).toEqual([
    'it holds dev/settings.ts',
    'it holds test/run.ts',
    'its bytecode is over 12 MB',
  ]);
});
