import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

/** Where modules are shared, `vi.mock` misses those already loaded, and outlasts its file. */
const MOCKING = ['app/test/core.test.ts'];

const COMMON = {
  unstubEnvs: true,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: {poll: {timeout: 30_000, interval: 20}},
};

export default defineConfig({
  test: {
    projects: [
      {test: {...COMMON, name: 'isolated', include: MOCKING}},
      {
        test: {
          ...COMMON,
          name: 'shared',
          include: [
            '{app,domain,server}/test/**/*.test.ts',
            'test/**/*.test.ts',
          ],
          exclude: [
            ...MOCKING,
            // These need programs or bundles that `npm test` does not ask for.
            'test/{backup,kannel,nginx,phone}/**',
          ],
          // No module holds state, and loading the server anew for each file would take a third of the run.
          isolate: false,
        },
      },
    ],
    // Each worker's servers take their share of PostgreSQL's 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
  },
});
