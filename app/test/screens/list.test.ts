import {expect, test} from 'vitest';
import {createI18n} from '../../src/i18n';
import {createTimeWords} from '../../src/lib/timeWords';
import {readListParams} from '../../src/screens/submissions/list/readListParams';

test.each([
  [
    {view: 'all', priority: 'high', to: '2027-03-01'},
    {view: 'all', priority: 'high', to: '2027-03-01'},
  ],
  [{status: 'closed', unitId: '7b1f', view: 'needsAc'}, {status: 'closed'}],
  [{from: '2027-03-02', to: '2027-03-01', view: 'all'}, {view: 'all'}],
  [{priority: ['low', 'high'], authorId: crypto.randomUUID(), other: '1'}, {}],
])('a list’s address with %j is read as %j', (params, read) => {
  expect(readListParams(params)).toStrictEqual(read);
});

test.each([
  ['Pacific/Auckland', '2027-03-01T11:30Z', '2027-03-01T10:30Z', 'Yesterday'],
  ['America/Los_Angeles', '2027-03-01T11:30Z', '2027-03-01T10:30Z', 'Today'],
  ['America/Havana', '2026-11-01T12:00Z', '2026-11-01T04:30Z', 'Today'],
  ['America/Havana', '2026-03-09T12:00Z', '2026-03-08T12:00Z', 'Yesterday'],
  ['Pacific/Auckland', '2027-03-05T00:00Z', '2027-03-01T11:30Z', 'Tuesday'],
  ['Pacific/Auckland', '2027-04-01T00:00Z', '2027-03-01T11:30Z', '2 Mar 2027'],
])('in %s at %s, %s is headed %s', (zone, now, time, heading) => {
  const {day} = createTimeWords(createI18n().t, 'en', Date.parse(now));
  expect(day(time, zone)).toBe(heading);
});

test('a Spanish weekday has a capital, and an age never breaks across lines', () => {
  const now = Date.parse('2027-03-05T00:00Z');
  const inLanguage = (language: string) =>
    createTimeWords(createI18n().t, language, now);
  expect(inLanguage('es').day('2027-03-02T12:00Z', 'UTC')).toBe('Martes');
  expect(inLanguage('en').ago('2027-03-04T17:00Z')).toBe('7\u00a0h\u00a0ago');
  expect(inLanguage('en').ago('2027-01-12')).toBe('12\u00a0Jan\u00a02027');
});
