import {randomUUID} from 'node:crypto';
import {LIMITS, type Submission, type TaskDetail} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {
  makeJpeg,
  uploadImage,
  uploadSmallCopy,
} from '../../../test/support/images';
import {connectLive} from '../../../test/support/live';
import type {TestPerson} from '../../../test/support/organisation';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {secondsAfter} from '../../src/clock';
import {purgeUnusedMedia} from '../../src/media/purge';
import {act, detailOf, readAllPages, settled} from '../alerts/story';
import {changeTask, deactivate, giveTask} from './steps';
import {watchMail} from './watchMail';

let server: TestServer;
let company: Company;
let leader: TestPerson;
let fitter: TestPerson;
let record: Submission;
let task: TaskDetail;
let newMail: () => Promise<string[]>;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  ({leader} = company);
  const workshop = await company.addUnit('Workshop', company.units.hq);
  fitter = await company.addPerson('Sam Fitter', [['worker', workshop]]);
  const {worker, regionManager, baseManager} = company;
  newMail = watchMail(
    server,
    [fitter, worker, leader, regionManager, baseManager],
    'title',
  );
  record = await company.submit();
  task = await ok(giveTask(leader, record, fitter));
});

const read = (by: TestPerson): Promise<TaskDetail> =>
  ok(by.org.get(`/tasks/${task.id}`));
const listed = async (by: TestPerson, query: string) =>
  (await readAllPages(by, `/tasks?limit=2&${query}`)).map(({id}) => id);

test('a task is given, done with a photo, reopened, done again, and only then lets its record close', async () => {
  expect(await newMail()).toEqual(['Sam Fitter: New task from Jo Park']);
  expect(server.mailer.sent.at(-1)?.text).toContain(
    '“Fit a guard” (Crew 4). Due Friday, January 6.',
  );
  await ok(act(company.regionManager, record, 'acknowledge'));
  expect(await act(leader, record, 'close')).toMatchObject(
    refusal(409, 'tasks_open'),
  );

  const key = await uploadSmallCopy(
    fitter,
    company.id,
    await makeJpeg({width: 640}),
  );
  const done = await ok(
    changeTask(fitter, task, 'done', {note: 'Bolted on', photoKeys: [key]}),
  );
  expect(await newMail()).toEqual(['Ravi Nair: Task done']);
  await purgeUnusedMedia(
    server.database.db,
    secondsAfter(server.clock.now(), 8 * 24 * 3600),
  );
  expect((await leader.http.get(`/media/${key}`)).status).toBe(200);

  const reopened = await ok(
    changeTask(leader, done, 'reopen', {note: 'It rattles'}),
  );
  expect(await newMail()).toEqual(['Sam Fitter: Your task has been reopened']);
  expect(await detailOf(company, record)).toMatchObject({openTasks: 1});
  await ok(changeTask(fitter, reopened, 'done'));
  const closed = await ok(act(leader, record, 'close'));
  expect(closed).toMatchObject({
    openTasks: 0,
    tasks: [
      {
        state: 'done',
        smallCopies: [{key, fullSizeComing: true}],
        events: [
          {action: 'add', byName: 'Jo Park', ownerName: 'Sam Fitter'},
          {action: 'done', note: 'Bolted on', photoKeys: [key]},
          {action: 'reopen', note: 'It rattles'},
          {action: 'done', late: false},
        ],
      },
    ],
  });

  const tooLate = {error: {details: {actedFirst: {action: 'close'}}}};
  expect(
    (await changeTask(leader, closed.tasks[0], 'reopen')).body,
  ).toMatchObject(tooLate);
  expect((await giveTask(leader, record, fitter)).body).toMatchObject(tooLate);
});

test('its owner learns nothing of the record from any reply, message or event', async () => {
  const live = await connectLive(server, company.id, fitter, 'phone');
  const photo = await uploadImage(company.worker, company.id);
  record = await company.submit({answers: {what: 'Washout', photos: [photo]}});
  task = await ok(giveTask(leader, record, fitter));
  await expect
    .poll(() => live.received('task.changed').at(-1))
    .toMatchObject({taskId: task.id});
  await ok(act(leader, record, 'escalate'));
  await settled(server);
  await expect
    .poll(() => live.received('push').find(({taskId}) => taskId === task.id))
    .toMatchObject({submissionId: null});
  expect(await listed(fitter, `unitId=${company.units.crew}`)).toContain(
    task.id,
  );

  const told = JSON.stringify([
    await ok(fitter.org.get('/tasks')),
    await ok(fitter.org.get('/tasks?view=open')),
    await ok(fitter.org.get('/alerts')),
    (await changeTask(fitter, task, 'cancel')).body,
    await ok(changeTask(fitter, task, 'done')),
    await live.flush(),
    live.messages,
    server.mailer.sent.filter(({to}) => to === fitter.email),
  ]);
  for (const secret of [
    record.id,
    record.authorId,
    'Tama',
    'Hazard',
    'Washout',
    'North Region',
    company.units.region,
  ])
    expect(told).not.toContain(secret);
  expect((await fitter.org.get(`/submissions/${record.id}`)).status).toBe(403);
  expect((await fitter.http.get(`/media/${photo}`)).status).toBe(403);
  await live.close();
});

test('its owner hears when a photo’s full size is settled', async () => {
  const key = await uploadSmallCopy(
    fitter,
    company.id,
    await makeJpeg({width: 640}),
  );
  await ok(changeTask(fitter, task, 'done', {photoKeys: [key]}));
  await settled(server);
  const live = await connectLive(server, company.id, fitter, 'phone');
  await ok(fitter.http.delete(`/media/${key}/full`));
  expect(await live.next('task.changed')).toMatchObject({taskId: task.id});
  await live.close();
});

test('only those who may act give and change tasks, and only to active members', async () => {
  const {worker} = company;
  expect((await giveTask(worker, record, fitter)).status).toBe(403);
  expect((await changeTask(worker, task, 'done')).status).toBe(403);
  expect(
    (await changeTask(fitter, task, 'redate', {dueOn: '2041-01-01'})).status,
  ).toBe(403);
  expect(await giveTask(leader, record, {id: randomUUID()})).toMatchObject(
    refusal(422, {ownerId: 'not_found'}),
  );
  await deactivate(company, worker);
  for (const call of [
    giveTask(leader, record, worker),
    changeTask(leader, task, 'reassign', {ownerId: worker.id}),
  ])
    expect(await call).toMatchObject(refusal(422, {ownerId: 'deactivated'}));
});

test('a repeat changes nothing, however the task has moved on, and a restored server says what it lacks', async () => {
  const done = {id: randomUUID(), note: 'Fitted'};
  const [once] = await Promise.all(
    [1, 2].map(() => ok(changeTask(fitter, task, 'done', done))),
  );
  const reopened = await ok(
    changeTask(leader, once, 'reopen', {dueOn: '2040-02-01'}),
  );
  await ok(changeTask(fitter, task, 'done', done));
  expect(await giveTask(leader, record, fitter, {id: task.id})).toMatchObject({
    status: 200,
    body: reopened,
  });
  expect(reopened.events).toHaveLength(3);

  for (const call of [
    giveTask(leader, record, fitter, {id: task.id, text: 'Paint it'}),
    giveTask(leader, await company.submit(), fitter, {id: task.id}),
    changeTask(leader, reopened, 'cancel', {id: done.id}),
  ])
    expect(await call).toMatchObject(refusal(409, 'id_taken'));

  const ids = [task.id, done.id, randomUUID()];
  expect(await ok(leader.org.post('/tasks/check', {ids}))).toEqual({
    missing: ids.slice(1),
  });
});

describe('from an old view', () => {
  test('a past owner’s note and photo are kept as late, and they see nothing that followed', async () => {
    const {worker} = company;
    const given = await ok(
      changeTask(leader, task, 'reassign', {
        ownerId: worker.id,
        note: 'Sam is slow',
      }),
    );
    expect(await newMail()).toEqual(
      expect.arrayContaining([
        'Sam Fitter: A task is no longer yours',
        'Tama Reed: New task from Jo Park',
      ]),
    );
    const [theirs, mine] = [
      await uploadImage(worker, company.id),
      await uploadImage(fitter, company.id),
    ];
    await ok(changeTask(worker, given, 'done', {photoKeys: [theirs]}));
    await ok(act(leader, record, 'close'));
    await newMail();

    expect(
      await changeTask(fitter, task, 'done', {photoKeys: [theirs]}),
    ).toMatchObject(refusal(422, 'media_missing'));
    expect(
      await ok(
        changeTask(fitter, task, 'done', {note: 'Fitted', photoKeys: [mine]}),
      ),
    ).toMatchObject({
      record: null,
      events: [
        {action: 'add'},
        {note: 'Fitted', photoKeys: [mine], late: true},
      ],
    });
    expect(await newMail()).toEqual(['Jo Park: A late note on a task']);
    expect((await leader.http.get(`/media/${mine}`)).status).toBe(200);
    expect((await fitter.http.get(`/media/${theirs}`)).status).toBe(403);
  });

  test('a new owner sees the photos of the work so far', async () => {
    const key = await uploadImage(fitter, company.id);
    const done = await ok(changeTask(fitter, task, 'done', {photoKeys: [key]}));
    const welder = await company.addPerson('Li Wen', [
      ['worker', company.units.hq],
    ]);
    expect((await welder.http.get(`/media/${key}`)).status).toBe(403);
    expect((await welder.org.get(`/tasks/${task.id}`)).status).toBe(403);
    await ok(changeTask(leader, done, 'reopen', {ownerId: welder.id}));
    expect((await welder.http.get(`/media/${key}`)).status).toBe(200);
  });

  test('a new day does not stop it being done, and a rejection of the work does', async () => {
    await ok(changeTask(leader, task, 'redate', {dueOn: '2040-01-09'}));
    const done = await ok(changeTask(fitter, task, 'done'));
    expect(done.state).toBe('done');
    await ok(changeTask(leader, done, 'reopen'));
    expect(await ok(changeTask(fitter, task, 'done'))).toMatchObject({
      state: 'open',
    });
  });

  test('the second of two new days is refused, again when repeated, and its note is kept once', async () => {
    await ok(
      changeTask(company.regionManager, task, 'redate', {dueOn: '2040-01-09'}),
    );
    const second = {id: randomUUID(), dueOn: '2040-03-01', note: 'No parts'};
    for (let sent = 0; sent < 2; sent++)
      expect(
        (await changeTask(leader, task, 'redate', second)).body.error,
      ).toMatchObject({
        code: 'already_handled',
        details: {
          actedFirst: {byName: 'Ravi Nair', action: 'task_redate'},
          noteAdded: true,
        },
      });
    expect(await read(leader)).toMatchObject({
      dueOn: '2040-01-09',
      events: [{}, {}, {note: 'No parts', late: true}],
    });
  });

  test('a day that came with a new owner is a new day too, whichever is second', async () => {
    const {regionManager, worker} = company;
    const monday = {ownerId: worker.id, dueOn: '2040-01-09'};
    const march = {dueOn: '2040-03-01'};
    const given = await ok(changeTask(regionManager, task, 'reassign', monday));
    expect(await changeTask(leader, task, 'redate', march)).toMatchObject(
      refusal(409, 'already_handled'),
    );

    await ok(changeTask(regionManager, given, 'redate', march));
    const back = {ownerId: fitter.id};
    expect(
      await changeTask(leader, given, 'reassign', {...monday, ...back}),
    ).toMatchObject(refusal(409, 'already_handled'));
    expect(await ok(changeTask(leader, given, 'reassign', back))).toMatchObject(
      {...back, ...march},
    );
  });

  test('closing does not pass work that the closer has not seen', async () => {
    const close = (seenAt: string) =>
      leader.org.post(`/submissions/${record.id}/events`, {
        id: randomUUID(),
        action: 'close',
        seenAt,
      });
    const done = await ok(
      changeTask(fitter, task, 'done', {note: 'The interlock is broken too'}),
    );
    expect((await close(record.updatedAt)).body.error.details).toMatchObject({
      actedFirst: {byName: 'Sam Fitter', action: 'task_done'},
    });
    await ok(close(done.updatedAt));
  });

  test('nor does a task that was added since hide that work', async () => {
    await ok(
      changeTask(fitter, task, 'done', {note: 'The interlock is broken too'}),
    );
    const added = await ok(giveTask(company.regionManager, record, leader));
    await ok(changeTask(leader, added, 'done'));
    const reply = await act(leader, record, 'close', {seenAt: task.updatedAt});
    expect(reply.body).toMatchObject({
      error: {
        details: {actedFirst: {byName: 'Sam Fitter', action: 'task_done'}},
      },
    });
  });

  test('a task for a record that has gone up names who sent it', async () => {
    await ok(act(company.regionManager, record, 'escalate'));
    await ok(act(company.baseManager, record, 'take'));
    expect((await giveTask(leader, record, fitter)).body.error).toMatchObject({
      details: {actedFirst: {byName: 'Ravi Nair', action: 'escalate'}},
    });
  });

  test('one person’s own changes never overtake each other', async () => {
    for (const dueOn of ['2040-01-09', '2040-01-10'])
      await ok(changeTask(leader, task, 'redate', {dueOn}));
    for (const action of ['cancel', 'reopen', 'done'] as const)
      await ok(changeTask(leader, task, action));
    expect(await read(leader)).toMatchObject({
      state: 'done',
      dueOn: '2040-01-10',
    });
  });
});

test('closing and a new task at the same moment never both succeed', async () => {
  const records = await Promise.all(
    [1, 2, 3, 4, 5, 6].map(() => company.submit()),
  );
  for (const one of records) {
    const replies = await Promise.all([
      giveTask(leader, one, fitter),
      act(company.regionManager, one, 'close'),
    ]);
    expect(replies.map(({status}) => status)).toBeOneOf([
      [201, 409],
      [409, 200],
    ]);
  }
});

test('withdrawing cancels open tasks, without naming the author', async () => {
  await newMail();
  expect(await ok(act(company.worker, record, 'withdraw'))).toMatchObject({
    openTasks: 0,
  });
  expect(await newMail()).toEqual(['Sam Fitter: Your task has been cancelled']);
  expect(await read(fitter)).toMatchObject({
    state: 'cancelled',
    events: [{}, {byMemberId: null, byName: null}],
  });
});

test('a leaver’s task returns to the handler, or else its giver, or else the nearest who may act', async () => {
  const {baseManager} = company;
  const ownerOnceGone = async (leaver: TestPerson) => {
    await deactivate(company, leaver);
    await settled(server);
    return (await read(company.admin)).ownerName;
  };
  await ok(act(baseManager, record, 'acknowledge'));
  await newMail();
  expect(await ownerOnceGone(fitter)).toBe('Mere Hall');
  expect(await newMail()).toEqual(['Mere Hall: A task has passed to you']);
  expect(await ownerOnceGone(baseManager)).toBe('Jo Park');
  expect(await ownerOnceGone(leader)).toBe('Ravi Nair');
  expect(await ownerOnceGone(company.regionManager)).toBe('Alex Moore');
});

test('a leaver’s finished task has an active owner from the moment it is reopened', async () => {
  const done = await ok(changeTask(fitter, task, 'done'));
  await deactivate(company, fitter);
  expect(await ok(changeTask(leader, done, 'reopen'))).toMatchObject({
    state: 'open',
    ownerName: 'Jo Park',
  });
});

test('lists follow the record’s scope, the earliest day first', async () => {
  const {units, regionManager, admin} = company;
  const south = await company.addUnit('South Region', units.hq);
  const southManager = await company.addPerson('Ana Ruiz', [
    ['manager', south],
  ]);
  const due = async (dueOn: string, on = record) =>
    (await ok(giveTask(leader, on, fitter, {dueOn}))).id;
  const stays = await due('2040-01-07', await company.submit());
  const overdue = await due('2020-01-01');
  await ok(changeTask(fitter, {id: await due('2020-01-01')}, 'done'));

  const open = [overdue, task.id, stays];
  expect(await listed(fitter, 'view=mine')).toEqual(open);
  expect(await listed(leader, 'view=open')).toEqual(open);
  expect(await listed(leader, 'view=overdue')).toEqual([overdue]);
  expect(await ok(admin.org.get('/tasks/count?view=overdue'))).toEqual({
    count: 1,
  });
  for (const person of [fitter, company.worker, southManager])
    expect(await listed(person, 'view=open')).toEqual([]);

  await ok(
    act(regionManager, await ok(act(leader, record, 'escalate')), 'take'),
  );
  await ok(admin.org.patch(`/units/${units.crew}`, {parentId: south}));
  expect(await listed(southManager, 'view=open')).toEqual(open);
  expect(await listed(regionManager, 'view=open')).toEqual([overdue, task.id]);
  expect(await listed(admin, `view=open&unitId=${units.region}`)).toEqual([
    overdue,
    task.id,
  ]);
});

test('any active member is found by name, nearest first, with an address only to tell namesakes apart', async () => {
  const add = (name: string, unitId: string) =>
    company.addPerson(name, [['worker', unitId]]);
  const twins = [
    await add('José Pérez', company.units.hq),
    await add('Jose Perez', company.units.hq),
  ];
  const near = await add('José Pérez', company.units.crew);
  await deactivate(company, await add('José Pérez Ruiz', company.units.crew));

  const [first, ...rest] = (
    await ok(leader.org.get('/task-owners?q=%20PEREZ%20%20jos'))
  ).items;
  expect(first).toEqual({
    id: near.id,
    name: near.name,
    unitName: 'Crew 4',
    role: 'worker',
    email: null,
  });
  expect(new Set(rest.map(({email}: TestPerson) => email))).toEqual(
    new Set(twins.map(({email}) => email)),
  );
});

test('a record’s tasks and a task’s history are bounded, and a full one can still be finished', async () => {
  const {db} = server.database;
  const copies = <Row>(row: Row, length: number) =>
    Array.from({length}, () => ({...row, id: randomUUID()}));
  const row = await db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', task.id)
    .executeTakeFirstOrThrow();
  const {position, ...event} = await db
    .selectFrom('taskEvents')
    .selectAll()
    .where('id', '=', task.id)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('tasks')
    .values(copies({...row, state: 'done' as const}, LIMITS.tasksPerRecord - 1))
    .execute();
  await db
    .insertInto('taskEvents')
    .values(copies(event, LIMITS.eventsPerTask - 1))
    .execute();

  expect(await giveTask(leader, record, fitter)).toMatchObject(
    refusal(409, 'tasks_full'),
  );
  expect(
    await changeTask(leader, task, 'redate', {dueOn: '2040-01-09'}),
  ).toMatchObject(refusal(409, 'history_full'));
  expect(await ok(changeTask(fitter, task, 'done'))).toMatchObject({
    state: 'done',
  });
});
