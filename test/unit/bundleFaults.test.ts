import {resolve} from 'node:path';
import {bundleFaults} from '../../scripts/bundleFaults';
import {text} from '../support/sources';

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

test.each([
  'scripts/buildBundle.ts',
  'android/app/build.gradle',
  'ios/.xcode.env',
])('%s minifies, so the bundle that is measured is the one that ships', file =>
  expect(text(file)).toContain('--minify=true'),
);
