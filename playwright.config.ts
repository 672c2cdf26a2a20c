import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './test/support/browser/chromium';

/** A journey's page lives for seconds, which repays little of V8's optimising and collecting. */
const V8_FLAGS = [
  '--invocation-count-for-maglev=10000',
  '--invocation-count-for-turbofan=100000',
  '--single-threaded-gc',
  '--min-semi-space-size=16',
  '--initial-old-space-size=128',
];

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
    launchOptions: chromiumOptions(`--js-flags=${V8_FLAGS.join(' ')}`),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
