import type {Action, SubmissionFilters, Template} from '@crewline/domain';
import {expect, test} from 'vitest';
import {createI18n} from '../../src/i18n';
import {withMemberTexts} from '../../src/i18n/memberTexts';
import {bestKnown, createRecords} from '../../src/core/cache/records';
import {withoutHistory, type ShownRecord} from '../../src/core/shownRecord';
import {shownRows, withPending} from '../../src/core/outbox/overlay';
import {progressOf} from '../../src/components/records/progress';
import {zonedTime} from '../../src/lib/zonedTime';
import {toOutboxView} from '../../src/core/outbox/outboxView';
import type {OutboxItem} from '../../src/core/outbox/commands';
import {
  at,
  queuedAction,
  queuedReport,
  receivedRecord,
  REFUSAL,
  viewerWith,
} from './scene';

const manager = viewerWith('manager', 'hq');
const record = receivedRecord('a');

function listed(
  items: OutboxItem[],
  filters: SubmissionFilters = {},
  fetched = [record],
): ShownRecord[] {
  const entries = items.map(
    item =>
      ({item, state: 'waiting', progress: null, nextTryAtMs: null}) as const,
  );
  return shownRows(
    fetched,
    toOutboxView('ready', entries, []),
    filters,
    {
      ...manager,
      timeZone: 'Pacific/Auckland',
    },
    new Map([[record.id, record]]),
  );
}

test('unsent actions apply in order', () => {
  const actions = [queuedAction('escalate'), queuedAction('take', 'region')];
  expect(listed(actions)).toMatchObject([
    {
      status: 'escalated',
      unitName: 'North Region',
      priority: 'medium',
      waiting: false,
      handlerName: 'The manager',
      unsent: true,
    },
  ]);
});

test('a hop that the server has already made is not shown twice', () => {
  const moved = receivedRecord('a', {status: 'escalated', unitId: 'region'});
  expect(withPending(moved, [queuedAction('escalate')], manager)).toBe(moved);
});

test('a refused action marks the record and changes nothing else', () => {
  expect(listed([{...queuedAction('close'), attention: REFUSAL}])).toEqual([
    {...record, needsAttention: true},
  ]);
});

test('queued reports lead the list, and one whose reply was lost shows once', () => {
  const rows = listed(['a', 'b', 'c'].map(queuedReport));
  expect(rows.map(({id, status}) => `${id} ${status}`)).toEqual([
    'c queued',
    'b queued',
    'a submitted',
  ]);
});

test.each<[SubmissionFilters, boolean]>([
  [{unitId: 'region', templateId: 'hazard', priority: 'low'}, true],
  [{from: '2027-03-02', to: '2027-03-02'}, true],
  [{to: '2027-03-01'}, false],
  [{from: '2027-03-03'}, false],
  [{unitId: 'yard'}, false],
  [{templateId: 'injury'}, false],
  [{priority: 'high'}, false],
  [{status: 'submitted'}, false],
  [{view: 'needsAction'}, false],
  [{view: 'open'}, false],
  [{stage: 'unresolved'}, false],
  [{counted: 'reports'}, false],
  [{filed: 'false', q: 'WASH'}, true],
  [{q: 'forklift'}, false],
])('a report queued at 00:10 is in the list %j: %s', (filters, expected) => {
  expect(listed([queuedReport('b')], filters)[0]?.id === 'b').toBe(expected);
});

test.each<[Action[], SubmissionFilters, boolean]>([
  [['acknowledge'], {view: 'open', handlerId: 'manager'}, true],
  [['acknowledge'], {view: 'open', handlerId: 'jo'}, false],
  [['acknowledge', 'close'], {view: 'open'}, false],
  [['acknowledge', 'close'], {status: 'closed'}, true],
  [['escalate'], {stage: 'waiting', priority: 'medium'}, true],
  // It is on a later page of this one already.
  [['acknowledge'], {}, false],
])(
  'after an unsent %j a record joins the list %j: %s',
  (actions, filters, joins) => {
    const items = actions.map(action => queuedAction(action));
    expect(listed(items, filters, [])).toHaveLength(Number(joins));
  },
);

test('a list row opens only under the wording of its own version', () => {
  const form = queuedReport('a').form as Template;
  expect(bestKnown(record, undefined, [form])?.fields).toBe(form.fields);
  expect(bestKnown(record, undefined, [{...form, version: 2}])?.fields).toEqual(
    [],
  );
});

test('the newer of a detail and its rows gives the status', () => {
  const closed = receivedRecord('a', {status: 'closed', updatedAt: at(20)});
  for (const [detail, rows] of [
    [record, [record, closed]],
    [closed, [record]],
  ] as const) {
    const records = createRecords();
    const history = records.holdDetail({...detail, ...withoutHistory([])});
    const [row] = records.rowsOf(records.hold(rows));
    expect(bestKnown(row!, history).status).toBe('closed');
  }
});

test('a request made afterwards is believed, even from a server that was restored to an earlier day', () => {
  const records = createRecords();
  records.hold([receivedRecord('a', {status: 'closed', updatedAt: at(20)})]);
  expect(records.rowsOf(records.hold([record], records.now()))).toEqual([
    record,
  ]);
});

test.each<[Partial<ShownRecord>, string]>([
  [{}, 'Waiting 3 min'],
  [{status: 'escalated', unitName: 'HQ'}, 'With HQ'],
  [{status: 'escalated', overdue: true}, 'Overdue'],
  [{overdue: true, waitingSince: undefined}, 'Overdue'],
  [{status: 'escalated', waiting: false, handlerName: 'Jo'}, 'Jo has it'],
  [{status: 'closed', waiting: false, handlerName: 'Jo'}, 'Closed by Jo'],
  [{status: 'closed', waiting: false, handlerName: null}, 'Someone responded'],
  [{status: 'closed', unsent: true}, 'Not sent yet'],
  [{status: 'withdrawn', waiting: false}, 'Withdrawn'],
])('%j stands as "%s"', (changes, label) => {
  const t = withMemberTexts(createI18n()).getFixedT(null, 'submissions');
  expect(progressOf({...record, ...changes}, t, () => '3 min').label).toBe(
    label,
  );
});

test("times follow the organisation's zone across a clock change", () => {
  const clock = (instant: string): string =>
    zonedTime(instant, 'Pacific/Auckland').format('D MMM HH:mm');
  expect(clock('2026-09-26T13:59:00Z')).toBe('27 Sep 01:59');
  expect(clock('2026-09-26T14:00:00Z')).toBe('27 Sep 03:00');
});

test("a zone that the device lacks reads as the device's own", () => {
  const instant = '2026-09-26T14:00:00Z';
  expect(zonedTime(instant, 'America/Not_Yet_Named').format()).toBe(
    zonedTime(instant, undefined).format(),
  );
});

test('an unsent take shows as mine only while the record is with whoever I saw', () => {
  const holderAfter = (
    handlerId: string | null,
    seen: {fromHandlerId?: string},
  ) =>
    withPending(
      receivedRecord('a', {
        status: 'escalated',
        waiting: !handlerId,
        handlerId,
      }),
      [{...queuedAction('take'), ...seen}],
      viewerWith('manager', 'region'),
    )?.handlerId;
  expect(holderAfter('jo', {fromHandlerId: 'jo'})).toBe('manager');
  expect(holderAfter('li', {fromHandlerId: 'jo'})).toBe('li');
  // An item that names nobody was for a waiting record.
  expect(holderAfter(null, {})).toBe('manager');
  expect(holderAfter('jo', {})).toBe('jo');
});
