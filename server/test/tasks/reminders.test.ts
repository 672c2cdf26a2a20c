import {addDays, dayIn, instantIn} from '@crewline/domain';
import {pino} from 'pino';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {gatherReminders} from '../../src/alerts/followUp/gatherReminders';
import {secondsAfter} from '../../src/clock';
import {createServer} from '../../src/createServer';
import {act, addRule, pass, refuse, settled} from '../alerts/story';
import {changeTask, giveTask} from './steps';
import {watchMail} from './watchMail';

const ZONE = 'Pacific/Auckland';

let server: TestServer;
let company: Company;
let fitter: TestPerson;
let firstDay: string;
let newMail: () => Promise<string[]>;

const day = (number: number): string => addDays(firstDay, number);

function goTo(dayNumber: number, hour: number): void {
  const atMs = instantIn(ZONE, day(dayNumber), hour);
  server.clock.advance({
    seconds: Math.ceil((atMs - +server.clock.now()) / 1000),
  });
}

function mailAt(dayNumber: number, hour: number): Promise<string[]> {
  goTo(dayNumber, hour);
  return newMail();
}

async function taskDue(dayNumber: number, owner = fitter) {
  const {leader} = company;
  const record = await ok(act(leader, await company.submit(), 'acknowledge'));
  return ok(giveTask(leader, record, owner, {dueOn: day(dayNumber)}));
}

const lastMailTo = ({email}: TestPerson) =>
  server.mailer.sent.findLast(({to}) => to === email)!;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  // Earlier tests' organisations would go on reminding.
  await server.database.db.deleteFrom('alertTimers').execute();
  firstDay = addDays(dayIn(ZONE, +server.clock.now()), 1);
  goTo(0, 10);
  company = await addCompany(server);
  fitter = await company.addPerson('Sam Fitter', [
    ['worker', company.units.hq],
  ]);
  const {leader, regionManager, baseManager, admin} = company;
  newMail = watchMail(
    server,
    [fitter, leader, regionManager, baseManager, admin],
    'body',
  );
});

test('the owner is reminded the day before, and an overdue task climbs until it is done', async () => {
  const task = await taskDue(2);
  await newMail();
  const overdue = (...names: string[]) =>
    names.map(name => `${name}: 1 task is overdue.`);

  expect(await mailAt(1, 6)).toEqual([]);
  expect(await mailAt(1, 7)).toEqual([
    'Sam Fitter: You have 1 task due tomorrow.',
  ]);
  expect(await mailAt(3, 7)).toEqual(overdue('Jo Park', 'Sam Fitter'));
  expect(lastMailTo(fitter).text).toContain(
    `Fit a guard (Sam Fitter, Crew 4):\n${server.url}/app/tasks/${task.id}`,
  );
  expect(lastMailTo(fitter).text).not.toMatch(/submissions|Hazard/);
  expect(await mailAt(6, 7)).toEqual(
    overdue('Jo Park', 'Ravi Nair', 'Sam Fitter'),
  );

  await ok(changeTask(fitter, task, 'done'));
  await newMail();
  expect(await mailAt(9, 7)).toEqual([]);
});

test('two processes that were down all morning send each person one message for everything', async () => {
  await Promise.all(
    Array.from({length: 6}, async () => {
      const {record} = await taskDue(0);
      for (const number of [0, 0, 0, 0, 2])
        await ok(
          giveTask(company.leader, record, fitter, {dueOn: day(number)}),
        );
    }),
  );
  await newMail();

  const other = await createServer({
    ...server,
    publicUrl: server.url,
    log: pino({level: 'error'}),
  });
  onTestFinished(() => other.close());
  await server.restart(() => {
    goTo(1, 14);
    void other.ready();
  });
  expect(await newMail()).toEqual([
    'Jo Park: 30 tasks are overdue.',
    'Sam Fitter: 30 tasks are overdue. You have 6 tasks due tomorrow.',
  ]);
  expect(lastMailTo(fitter).text).toContain('And 6 more');
});

test('a process whose clock is a second behind waits for the whole morning too', async () => {
  const [{id, record}] = [await taskDue(2), await taskDue(2)];
  await newMail();
  const {db} = server.database;
  const morning = new Date(instantIn(ZONE, day(1), 7));

  await server.restart(async () => {
    await db
      .insertInto('reminders')
      .values({
        orgId: company.id,
        submissionId: record.id,
        memberId: fitter.id,
        taskId: id,
        at: morning,
        day: day(1),
      })
      .execute();
    const clock = {...server.clock, now: () => secondsAfter(morning, -1)};
    expect(await gatherReminders({db, clock})).toBe(false);
    goTo(1, 7);
  });
  expect(await newMail()).toEqual([
    'Sam Fitter: You have 2 tasks due tomorrow.',
  ]);
});

test.for([
  {
    early: 'two days',
    realDay: 1,
    again: ['Sam Fitter: You have 1 task due tomorrow.'],
  },
  {early: 'an hour', realDay: 3, again: []},
])(
  'a morning that a fast clock brought $early early has one message on its real day',
  async ({realDay, again}) => {
    await taskDue(4);
    await newMail();
    expect(await mailAt(3, 7)).toHaveLength(1);

    server.clock.set(new Date(instantIn(ZONE, day(realDay), 6)));
    expect(await newMail()).toEqual([]);
    expect(await mailAt(3, 7)).toEqual(again);
  },
);

test('a morning message that still waits for the mail server is dropped when its fast clock is put right', async () => {
  await taskDue(0);
  await newMail();
  expect(await mailAt(1, 7)).toHaveLength(2);
  const mend = refuse(server.mailer);
  await mailAt(4, 7);

  await server.restart(() => {
    mend();
    server.clock.set(new Date(instantIn(ZONE, day(1), 8)));
  });
  expect(await newMail()).toEqual([]);
});

test('a quiet serious record reminds its handler and then climbs, until someone writes on it', async () => {
  const {leader} = company;
  await addRule(company, {priority: 'high'});
  const record = await ok(act(leader, await company.submit(), 'acknowledge'));
  await newMail();
  const quiet = (...names: string[]) =>
    names.map(
      name => `${name}: 1 serious report has been quiet for a week or more.`,
    );

  expect(await mailAt(7, 7)).toEqual([]);
  expect(await mailAt(8, 7)).toEqual(quiet('Jo Park'));
  expect(lastMailTo(leader).text).toContain(`/app/submissions/${record.id}`);
  expect(lastMailTo(leader).text).toContain(`Hazard #${record.number} (`);
  expect(await mailAt(15, 7)).toEqual(quiet('Jo Park', 'Ravi Nair'));

  goTo(20, 10);
  await ok(
    leader.org.post(`/submissions/${record.id}/comments`, {
      id: crypto.randomUUID(),
      text: 'Parts ordered',
    }),
  );
  expect(await mailAt(22, 7)).toEqual([]);
  expect(await mailAt(28, 7)).toEqual(quiet('Jo Park'));
});

test('a serious record that a fast clock stamped is called quiet a week after the clock is put right', async () => {
  await addRule(company, {priority: 'high'});
  goTo(20, 10);
  await ok(act(company.leader, await company.submit(), 'acknowledge'));
  await newMail();

  server.clock.set(new Date(instantIn(ZONE, day(0), 10)));
  await newMail();
  expect(await mailAt(8, 7)).toEqual([
    'Jo Park: 1 serious report has been quiet for a week or more.',
  ]);
});

test('an opt-out holds for a critical record’s task, whose push waits for the device, in its owner’s language', async () => {
  await addRule(company);
  await ok(
    fitter.org.patch(`/members/${fitter.id}`, {
      language: 'es',
      optIn: {email: false},
    }),
  );
  await (await connectLive(server, company.id, fitter, 'phone')).close();
  const [task, cancelled] = [await taskDue(2), await taskDue(2)];
  await newMail();
  expect(await mailAt(1, 7)).toEqual([]);
  await ok(changeTask(company.leader, cancelled, 'cancel'));
  await settled(server);

  const live = await connectLive(server, company.id, fitter, 'phone');
  const pushes = [
    await live.next('push'),
    await live.next('push'),
    await live.next('push'),
  ];
  await live.flush();
  expect(live.received('push')).toEqual(pushes);
  expect(pushes).toMatchObject([
    {taskId: cancelled.id, title: 'Tu tarea se ha cancelado'},
    {taskId: task.id, body: 'Tienes 1 tarea que vence mañana.'},
    {taskId: task.id, title: 'Nueva tarea de Jo Park', priority: 'medium'},
  ]);
  expect(lastMailTo(fitter)).toBeUndefined();
  expect(server.smsSender.sent.map(({to}) => to)).not.toContain(fitter.phone);
  await live.close();
});

test('admins see and resend a task’s failed email, unless its record is confidential, whose words stay out of messages', async () => {
  const {admin} = company;
  const people = await company.addUnit('People team');
  const adviser = await company.addPerson('Ana Ruiz', [['manager', people]]);
  const form = await company.addForm({
    name: 'Speak up',
    unitIds: [company.units.hq],
    sendToUnitId: people,
    fields: [{key: 'what', label: 'What happened?', type: 'text'}],
  });
  const record = await company.submit({form});
  const secret = {text: 'Interview Jo', dueOn: day(2)};
  const mend = refuse(server.mailer);
  await ok(giveTask(adviser, record, fitter, secret));
  await taskDue(9);
  await pass(server, {minutes: 40});
  expect((await ok(admin.org.get('/deliveries/failures'))).items).toMatchObject(
    [{memberName: 'Sam Fitter', count: 1}],
  );

  mend();
  expect(await ok(admin.org.post('/deliveries/resend-all', {}))).toEqual({
    count: 1,
  });
  await ok(giveTask(adviser, record, fitter, secret));
  expect(await newMail()).toHaveLength(2);
  expect(await mailAt(1, 7)).toEqual([
    'Sam Fitter: You have 2 tasks due tomorrow.',
  ]);
  expect(JSON.stringify(server.mailer.sent)).not.toMatch(
    /Interview|People team|Speak up/,
  );
});

test('a failed reminder whose retry comes a day late is not that day’s second message', async () => {
  await taskDue(0);
  await taskDue(3);
  await newMail();
  const mend = refuse(server.mailer);
  expect(await mailAt(1, 7)).toEqual([]);
  mend();
  expect(await mailAt(2, 3)).toEqual([]);
  expect(await mailAt(2, 7)).toEqual([
    'Sam Fitter: You have 1 task due tomorrow.',
  ]);
  expect(await mailAt(4, 7)).toContain('Jo Park: 2 tasks are overdue.');
});

test('a new time zone moves the morning', async () => {
  await taskDue(3);
  await ok(company.admin.org.patch('', {timeZone: 'Europe/Madrid'}));
  await newMail();
  expect(await mailAt(2, 7)).toEqual([]);
  await ok(company.admin.org.patch('', {timeZone: ZONE}));
  expect(await newMail()).toEqual([
    'Sam Fitter: You have 1 task due tomorrow.',
  ]);
});

test('a morning message that waits outlasts a restart, in a new time zone where its day has yet to come', async () => {
  await taskDue(0);
  await newMail();
  const mend = refuse(server.mailer);
  await mailAt(2, 7);
  await ok(company.admin.org.patch('', {timeZone: 'America/Los_Angeles'}));

  await server.restart(mend);
  expect(await mailAt(2, 8)).toEqual([
    'Jo Park: 1 task is overdue.',
    'Sam Fitter: 1 task is overdue.',
  ]);
});
