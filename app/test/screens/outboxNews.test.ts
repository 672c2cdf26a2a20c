import {
  createOrgChart,
  exampleForm,
  type Contact,
  type Priority,
  type Role,
} from '@crewline/domain';
import {expect, test} from 'vitest';
import {createI18n} from '../../src/i18n';
import {withMemberTexts} from '../../src/i18n/memberTexts';
import {toOutboxView, type OutboxView} from '../../src/core/outbox/outboxView';
import type {OutboxItem, QueuedReport} from '../../src/core/outbox/commands';
import {withdrawalOf} from '../../src/core/outbox/commands/action';
import {outlookAtSignOut} from '../../src/core/people/finishSignOut';
import {salvage} from '../../src/core/outbox/storage/salvage';
import {outboxNews, personToCall} from '../../src/screens/home/outboxNews';

const t = withMemberTexts(createI18n()).getFixedT('en', ['home', 'common']);
const at = '2027-03-01T00:00:00Z';

const reportFor = (
  unitId: string,
  defaultPriority: Priority = 'low',
): QueuedReport => ({
  v: 1,
  id: `from ${unitId}`,
  order: 1,
  queuedAt: at,
  attention: null,
  kind: 'report',
  form: {
    id: 'form',
    version: 1,
    ...exampleForm('wellbeing', 'en'),
    defaultPriority,
  },
  unitId,
  answers: {feeling: 2, notes: 'Slept in the "ute",\nagain'},
  uploads: {},
  createdAt: at,
  draftRevision: 1,
});

const holding = (...items: OutboxItem[]): OutboxView =>
  toOutboxView(
    'ready',
    items.map(item => ({
      item,
      state: 'waiting',
      progress: null,
      nextTryAtMs: null,
    })),
    [],
  );

test('a report whose reply was lost is not said to be unknown to everyone', () => {
  const outbox = holding(reportFor('crew'), reportFor('yard'));
  expect(outboxNews(outbox, ['from crew'], 'waits', t)).toMatchObject({
    title: '2 reports in your outbox',
    message: expect.stringMatching(/^Nobody has been told yet/),
    worthACall: true,
  });
  expect(
    outboxNews(outbox, ['from crew', 'from yard'], 'waits', t),
  ).toMatchObject({
    message: expect.stringMatching(/^The server has what you sent/),
    worthACall: false,
  });
});

test('Home says to keep Crewline open only on a device that needs it, also for photos alone', () => {
  const report = reportFor('crew');
  const photos: OutboxItem = {
    ...report,
    kind: 'photos',
    record: {id: report.id, templateName: 'Hazard', priority: 'low'},
    excerpt: null,
    fileIds: ['near', 'far', 'sent'],
    done: ['sent'],
    leftOut: [],
    sentAtMs: 0,
  };
  for (const outbox of [holding(report), holding(photos)]) {
    const says = (['waits', 'tries', 'sends'] as const).map(onceLeft =>
      outboxNews(outbox, [], onceLeft, t).message.includes(
        'Keep Crewline open',
      ),
    );
    expect(says).toEqual([true, false, false]);
  }
  expect(outboxNews(holding(photos), [], 'sends', t)).toMatchObject({
    title: '2 full-size photos still to send',
    message: expect.stringMatching(/^Your report has arrived/),
    worthACall: false,
  });
});

const BLOCKED = {
  code: 'upload_blocked',
  message: '',
  fields: {},
  details: {},
  fileIds: ['near'],
};

test('a blocked picture is not blamed on the signal', () => {
  const outbox = holding({...reportFor('crew'), attention: BLOCKED});
  expect(outboxNews(outbox, [], 'sends', t)).toMatchObject({
    state: 'stuck',
    message:
      'Nobody has been told yet. The server answers, but a picture does not get through. You can send without it.',
  });
});

test('nobody is invited to send without a picture that the form requires', () => {
  const report = reportFor('crew');
  const [field] = exampleForm('hazard', 'en').fields.filter(
    ({type}) => type === 'photo',
  );
  const outbox = holding({
    ...report,
    form: {...report.form, fields: [{...field!, required: true}]},
    answers: {[field!.key]: ['near']},
    attention: BLOCKED,
  });
  expect(outboxNews(outbox, [], 'sends', t).message).toMatch(
    /a picture that the form requires does not get through\.$/,
  );
});

test('a report that the server lost is neither untold nor received, whatever an old list holds', () => {
  const outbox = holding({...reportFor('crew'), lostByServer: true});
  for (const listed of [[], ['from crew']])
    expect(outboxNews(outbox, listed, 'sends', t).message).toMatch(
      /^It is saved on this device/,
    );
});

test('a report that is being taken back is not promised, or worth a call', () => {
  const report = {...reportFor('crew'), takenBack: true};
  const outbox = holding(report, withdrawalOf(report, 'withdrawal'));
  expect(outboxNews(outbox, [], 'sends', t)).toMatchObject({
    message: expect.stringMatching(/^Nobody else can see your actions/),
    worthACall: false,
  });
});

test('signing out promises to send only what is still tried', () => {
  const refused = {...BLOCKED, code: 'invalid_values'};
  const views = [
    holding(reportFor('crew'), {...reportFor('yard'), attention: BLOCKED}),
    holding({...reportFor('depot'), attention: refused}),
    toOutboxView('ready', [], [{id: 'torn', text: '{'}]),
  ];
  expect(outlookAtSignOut(views)).toEqual({
    isKnown: true,
    going: 2,
    photosGoing: 0,
    staying: 2,
  });
});

test('the call goes to the nearest other leader with a phone, for the most urgent report', () => {
  const unit = (id: string, parentId: string | null) => ({
    id,
    parentId,
    name: id,
    orgId: 'org',
    archived: false,
  });
  const person = (
    id: string,
    role: Role,
    unitId: string | null,
    phone: string | null = '+6421555012',
  ): Contact => ({
    id,
    name: id,
    phone,
    active: true,
    roles: [{role, unitId}],
  });
  const chart = createOrgChart(
    [
      unit('region', null),
      unit('crew', 'region'),
      unit('yard', 'region'),
      unit('depot', null),
    ],
    [
      person('jo', 'leader', 'crew'),
      person('priya', 'leader', 'yard', null),
      person('ravi', 'manager', 'region'),
      person('alex', 'admin', null),
    ],
  );
  const callOf = (
    memberId: string,
    ...reports: QueuedReport[]
  ): string | undefined =>
    personToCall(chart, holding(...reports), {memberId, primaryUnitId: 'crew'})
      ?.id;

  expect(callOf('tama')).toBe('jo');
  expect(callOf('jo', reportFor('crew'))).toBe('ravi');
  expect(callOf('tama', reportFor('crew'), reportFor('yard', 'high'))).toBe(
    'ravi',
  );
  expect(callOf('tama', reportFor('depot'))).toBe('alex');
});

test('a damaged entry gives up its answers under their questions', () => {
  const whole = JSON.stringify(reportFor('crew'));
  const start =
    'How are you feeling today?\n2\n\nAnything else?\nSlept in the "ute",\n';
  expect(salvage(whole.slice(0, -1))).toEqual({
    form: 'Wellbeing check-in',
    words: `${start}again`,
  });
  expect(salvage(whole.slice(0, whole.indexOf('ain"}'))).words).toBe(
    `${start}ag`,
  );
  expect(salvage('\0\0 the ute')).toEqual({
    form: undefined,
    words: '\0\0 the ute',
  });
});
