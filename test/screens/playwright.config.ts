import {defineConfig} from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.tour.ts',
  timeout: 600_000,
  expect: {timeout: 90_000},
  use: {...base.use, actionTimeout: 90_000},
  projects: [{outputDir: '../../test-results/tours'}],
});
