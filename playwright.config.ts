import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {launchOptions, phoneOptions} from './test/support/chromium';

const V8_FLAGS = [
  // A page lives for seconds, so compiling ahead or optimising costs more than it saves.
  '--max-lazy',
  '--no-opt',
  '--no-maglev',
  '--min-semi-space-size=32',
  '--initial-old-space-size=256',
  // The first stack trace would otherwise have the whole build parsed again.
  '--no-enable-lazy-source-positions',
];

export default defineConfig({
  testDir: 'test/e2e',
  reporter: [['list'], [require.resolve('./test/support/renewalReporter')]],
  fullyParallel: true,
  workers: availableParallelism() > 2 ? 4 : 2,
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    ...phoneOptions,
    launchOptions: {
      ...launchOptions,
      args: [
        ...launchOptions.args,
        // Half the frames to encode and decode with no GPU.
        '--use-fake-device-for-media-stream=fps=10',
        `--js-flags=${V8_FLAGS.join(' ')}`,
      ],
    },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // A test that breaks a stand-in for everyone, runs a job over everyone or fires dozens of triggers would disturb the others, so it is tagged to run alone.
  projects: [
    {
      name: 'together',
      grepInvert: /@alone/,
      outputDir: 'test-results/together',
    },
    {
      name: 'alone',
      grep: /@alone/,
      workers: 1,
      outputDir: 'test-results/alone',
    },
  ],
});
