import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  addDays,
  dayIn,
  instantIn,
  nextQuietReminder,
  planFollowUp,
  type FollowedRecord,
} from '../../src';
import {chainOf, member, record} from './scene';

const chain = chainOf(
  member('fitter', 'worker', 'hq'),
  member('leader', 'leader', 'crew'),
  member('region', 'manager', 'region'),
  member('base', 'manager', 'hq'),
  member('admin', 'admin', null),
);

interface Story extends Partial<FollowedRecord> {
  /** When the record last changed, and its task was given. */
  from: string;
  dueOn?: string;
  ownerId?: string;
  timeZone?: string;
  /** When the plan is first asked. */
  upAt?: string;
}

/** The first reminders, each as its time in UTC and who gets it. */
function remindersOf(count: number, story: Story): string[] {
  const {from, dueOn, ownerId = 'fitter', timeZone = 'UTC', upAt} = story;
  const setup = {...chain, organisation: {...chain.organisation, timeZone}};
  const reminded = {atMs: Date.parse(`${from}Z`), steps: 0};
  let followed: FollowedRecord = {
    ...record({status: 'acknowledged', waiting: false, handlerId: 'leader'}),
    updatedAt: `${from}Z`,
    tasks: dueOn
      ? [{id: 'task', ownerId, givenById: 'leader', dueOn, reminded}]
      : [],
    quiet: null,
    isDormant: false,
    ...story,
  };
  const lines: string[] = [];
  let nowMs: number | null = Date.parse(`${upAt ?? from}Z`);
  while (nowMs !== null && lines.length < count) {
    const {reminders, tasks, quiet, lookAgainMs} = planFollowUp(
      setup,
      followed,
      nowMs,
    );
    const at = new Date(nowMs).toISOString().slice(5, 16);
    if (reminders.length > 0)
      lines.push([at, ...reminders.map(one => one.memberId)].join(' '));
    followed = {...followed, tasks, quiet};
    nowMs = lookAgainMs;
  }
  return lines;
}

const from = '2030-03-04T10:00';

test('a task reminds the day before, then climbs a level every three days, without end', () => {
  expect(remindersOf(6, {from, dueOn: '2030-03-08'})).toEqual([
    '03-07T07:00 fitter',
    '03-09T07:00 leader fitter',
    '03-12T07:00 leader fitter region',
    '03-15T07:00 leader fitter region base',
    '03-18T07:00 leader fitter region base admin',
    '03-21T07:00 leader fitter region base admin',
  ]);
});

test.each<[string, Partial<Story>, string[]]>([
  [
    'given for tomorrow needs no reminder first',
    {dueOn: '2030-03-05'},
    ['03-06T07:00 leader fitter'],
  ],
  [
    'given long overdue starts its climb at the bottom',
    {dueOn: '2030-01-01'},
    ['03-05T07:00 leader fitter', '03-08T07:00 leader fitter region'],
  ],
  [
    'never goes down from its handler',
    {dueOn: '2030-03-04', handlerId: 'region'},
    ['03-05T07:00 region fitter', '03-08T07:00 region fitter base'],
  ],
  [
    'spends no step on a level that knows',
    {dueOn: '2030-03-04', ownerId: 'region'},
    ['03-05T07:00 leader region', '03-08T07:00 leader region base'],
  ],
  [
    'on a record that nobody has falls to its giver',
    {dueOn: '2030-03-04', handlerId: null, waiting: true},
    ['03-05T07:00 leader fitter'],
  ],
  [
    'missed in the morning is reminded in the afternoon',
    {dueOn: '2030-03-08', upAt: '2030-03-07T15:20'},
    ['03-07T15:20 fitter', '03-09T07:00 leader fitter'],
  ],
  [
    'missed all day waits out the night',
    {dueOn: '2030-03-08', upAt: '2030-03-07T23:00'},
    ['03-08T07:00 fitter', '03-09T07:00 leader fitter'],
  ],
  [
    'missed for weeks still climbs a level at a time',
    {dueOn: '2030-03-08', upAt: '2030-04-01T03:00'},
    ['04-01T07:00 leader fitter', '04-04T07:00 leader fitter region'],
  ],
  [
    'keeps to 7:00 as the clocks change',
    {dueOn: '2030-03-09', timeZone: 'America/New_York'},
    ['03-08T12:00 fitter', '03-10T11:00 leader fitter'],
  ],
  [
    'given under a fast clock is reminded on time',
    {from: '2031-01-01T10:00', upAt: from, dueOn: '2030-03-08'},
    ['03-07T07:00 fitter'],
  ],
])('a task %s', (_, story, lines) => {
  expect(remindersOf(lines.length, {from, ...story})).toEqual(lines);
});

test('a quiet serious record reminds after seven whole days, then climbs weekly', () => {
  expect(remindersOf(3, {from})).toEqual([
    '03-12T07:00 leader',
    '03-19T07:00 leader region',
    '03-26T07:00 leader region base',
  ]);
});

test('the quiet days of an old record are counted from when it is first watched', () => {
  expect(remindersOf(1, {from: '2027-01-01T10:00', upAt: from})).toEqual([
    '03-12T07:00 leader',
  ]);
});

test.each<Partial<Story>>([
  {priority: 'medium'},
  {status: 'closed'},
  {waiting: true, handlerId: null},
])('a record with %o is never called quiet', story =>
  expect(remindersOf(1, {from, ...story})).toEqual([]),
);

test('a dormant record is in the next morning’s message, and climbs every three days', () => {
  const dormant = {waiting: true, handlerId: null, isDormant: true};
  expect(remindersOf(4, {from: '2030-03-04T10:00', ...dormant})).toEqual([
    '03-05T07:00 leader',
    '03-08T07:00 leader region',
    '03-11T07:00 leader region base',
    '03-14T07:00 leader region base admin',
  ]);
  const {chart} = chainOf(member('admin', 'admin', null));
  const organisation = {...chain.organisation, timeZone: 'UTC'};
  expect(
    nextQuietReminder({chart, organisation}, record(), {atMs: 0, steps: 0}, 0),
  ).toEqual({atMs: 7 * 3600_000, memberIds: ['admin']});
});

test('every zone’s morning is at 7:00 on its own day', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  // Sundays in spring and autumn, when most clocks change.
  const sundays = fc
    .tuple(fc.constantFrom('2030-03-03', '2030-09-29'), fc.nat(5))
    .map(([first, weeks]) => addDays(first, 7 * weeks));
  fc.assert(
    fc.property(zones, sundays, (timeZone, day) => {
      const atMs = instantIn(timeZone, day, 7);
      expect(dayIn(timeZone, atMs)).toBe(day);
      expect(new Date(atMs).toLocaleString('sv-SE', {timeZone})).toBe(
        `${day} 07:00:00`,
      );
    }),
    {seed: 1, numRuns: 500},
  );
});
