import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './test/support/browser/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/support/browser/globalSetup.ts',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only the second time is listed as flaky.
  retries: 1,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
