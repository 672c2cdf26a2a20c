import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{app,domain,server}/test/**/*.test.ts', 'test/**/*.test.ts'],
    // These need programs or bundles that `npm test` does not ask for.
    exclude: [
      'test/kannel/**',
      'test/nginx/**',
      'test/backup/**',
      'test/phone/**',
    ],
    // No module holds state, and loading the server anew for each file would take a third of the run.
    isolate: false,
    unstubEnvs: true,
    // Each worker's servers take their share of PostgreSQL's 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 10_000, interval: 20}},
  },
});
