import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {launchOptions, phoneOptions} from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: availableParallelism() > 2 ? 3 : 2,
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    ...phoneOptions,
    launchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // A test that breaks a stand-in, runs a job or fires dozens of triggers would disturb the others, so it is tagged to run alone.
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
