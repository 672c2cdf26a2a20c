import fc from 'fast-check';
import {afterEach, expect, test, vi} from 'vitest';
import {
  isSkippedTime,
  readWallTime,
  wallTimeAt,
  writeWallTime,
} from '../../src';

const NOW = Date.parse('2027-01-07T22:00:00Z');

afterEach(() => void vi.unstubAllEnvs());

test('a date picked in Auckland is the same date in Los Angeles', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const picked = writeWallTime('date', wallTimeAt(NOW), NOW);
  expect(picked).toBe('2027-01-08');

  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(wallTimeAt(NOW).day).toBe(7);
  expect(readWallTime('date', picked)).toMatchObject({
    year: 2027,
    month: 1,
    day: 8,
  });
});

test('a date-time takes the offset of its own day', () => {
  vi.stubEnv('TZ', 'America/St_Johns');
  const july = {year: 2026, month: 7, day: 1, hour: 9, minute: 5};
  expect(writeWallTime('dateTime', july, NOW)).toBe(
    '2026-07-01T09:05:00-02:30',
  );
});

test('a time that the clocks skipped stays on the wheel, and is not moved by an hour', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const wall = {year: 2026, month: 9, day: 27, hour: 2, minute: 30};
  const input = writeWallTime('dateTime', wall, NOW);
  expect(isSkippedTime(input)).toBe(true);
  expect(readWallTime('dateTime', input)).toEqual(wall);
  expect(writeWallTime('time', wall, NOW)).toBe('02:30');
});

test('Now is right in both passes of an hour that the clocks repeat', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  for (const time of [
    '2026-04-05T02:30:00+13:00',
    '2026-04-05T02:30:00+12:00',
  ]) {
    const nowMs = Date.parse(time);
    expect(writeWallTime('dateTime', wallTimeAt(nowMs), nowMs)).toBe(time);
  }
});

test.each([
  'Pacific/Chatham',
  'America/Santiago',
  'Australia/Lord_Howe',
  'UTC',
])('in %s the wheels stand where they were left', zone => {
  vi.stubEnv('TZ', zone);
  fc.assert(
    fc.property(fc.integer({min: 0, max: 2 * NOW}), instantMs => {
      const wall = wallTimeAt(instantMs);
      const input = writeWallTime('dateTime', wall, NOW);
      expect(isSkippedTime(input)).toBe(false);
      expect(readWallTime('dateTime', input)).toEqual(wall);
    }),
    {seed: 22, numRuns: 500},
  );
});
