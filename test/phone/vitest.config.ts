import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/phone/**/*.test.ts'],
    // One worker loads the server and compiles each bundle once.
    isolate: false,
    maxWorkers: 1,
    // Each start of the app is too short-lived to repay V8's optimiser.
    execArgv: ['--no-opt', '--max-semi-space-size=64'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
