import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{app,domain,server}/test/**/*.test.ts', 'test/**/*.test.ts'],
    // These two need programs that `npm test` does not ask for.
    exclude: ['test/kannel/**', 'test/backup/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 10_000, interval: 20}},
  },
});
