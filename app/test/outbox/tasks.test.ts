import {randomUUID} from 'node:crypto';
import {
  createOrgChart,
  type Submission,
  type Task,
  type TaskDetail,
} from '@crewline/domain';
import {beforeEach, expect, test} from 'vitest';
import {saveState} from '../../../test/support/earlierState';
import {ok} from '../../../test/support/http';
import {makeJpeg, makePhoto} from '../../../test/support/images';
import {signedIn} from '../../../test/support/nodeOutbox';
import type {TestPerson} from '../../../test/support/organisation';
import {createStore, until} from '../../src/api/store';
import {keys} from '../../src/core/cache/keys';
import {bestKnownTask, tasksQuery} from '../../src/core/cache/tasks';
import {withPending} from '../../src/core/outbox/overlay';
import {withPendingTasks} from '../../src/core/outbox/taskOverlay';
import {discreetName} from '../../src/lib/discreetName';
import {cut, losesReply, working} from '../support/link';
import type {RunningApp} from '../support/runningApp';
import {setScene, settled, storedKeys} from '../support/scene';
import {openWorkspace, quiet} from '../support/screens';
import {MINUTE} from '../support/steeredTime';
import {markDone, noteOn} from '../support/taskNotes';

const scene = setScene();
const TERMS = {text: 'Fit a guard', dueOn: '2090-01-01'};
let fitter: TestPerson;
let record: Submission;

beforeEach(async () => {
  const {addPerson, addUnit, submit, units} = scene.company;
  fitter = await addPerson('Sam Okoro', [
    ['worker', await addUnit('Workshop', units.hq)],
  ]);
  record = await submit();
});

const give = (): Promise<TaskDetail> =>
  ok(
    scene.company.leader.org.put(
      `/submissions/${record.id}/tasks/${randomUUID()}`,
      {...TERMS, ownerId: fitter.id},
    ),
  );
const change = (
  person: TestPerson,
  {id}: Task,
  body: object,
): Promise<TaskDetail> =>
  ok(person.org.post(`/tasks/${id}/events`, {id: randomUUID(), ...body}));
const asFitter = (id: string): Promise<TaskDetail> =>
  ok(fitter.org.get(`/tasks/${id}`));
const tidied = (app: RunningApp): Promise<void> =>
  expect.poll(() => storedKeys(app, 'outbox')).toEqual([]);

test('a task shows before it is sent, holds its record open until it is done, and shows once after a lost reply', async () => {
  const app = await openWorkspace(scene, scene.company.leader);
  const {outbox, cache} = app;
  const viewer = {
    me: signedIn(app.session).membership,
    chart: createOrgChart(cache.queryClient.getQueryData(keys.units)!, []),
  };
  const items = () => outbox.get().byRecord.get(record.id) ?? [];
  app.link.carrier = cut;

  const id = await outbox.addTask(record, {
    ...TERMS,
    owner: {id: fitter.id, name: fitter.name},
  });
  const [added] = withPendingTasks([], items(), viewer);
  expect(added).toMatchObject({
    id,
    state: 'open',
    ownerName: 'Sam Okoro',
    unitName: 'Crew 4',
    unsent: true,
  });
  expect(withPending(record, items(), viewer)?.openTasks).toBe(1);

  await markDone(outbox, added!, noteOn(app, added!));
  await outbox.act(record, 'close');
  expect(withPending(record, items(), viewer)).toMatchObject({
    openTasks: 0,
    status: 'closed',
  });

  app.link.carrier = losesReply;
  await outbox.sendNow();
  await expect
    .poll(async () => (await scene.record(record.id)).tasks)
    .toHaveLength(1);
  const {tasks = []} = await scene.record(record.id);
  expect(
    withPendingTasks(tasks, items(), viewer).flatMap(({events}) =>
      events.map(({action, unsent}) => [action, unsent]),
    ),
  ).toEqual([
    ['add', undefined],
    ['done', true],
  ]);

  app.link.carrier = working;
  await outbox.sendNow();
  await tidied(app);
  expect(await scene.record(record.id)).toMatchObject({
    status: 'closed',
    tasks: [{state: 'done'}],
  });
  expect(bestKnownTask(cache, id)?.state).toBe('done');
});

test('an owner’s device follows their task with no screen open, and keeps why it came back', async () => {
  const app = await openWorkspace(scene, fitter);
  const task = await give();
  await change(fitter, task, {action: 'done'});
  await change(scene.company.leader, task, {
    action: 'reopen',
    note: 'It rattles',
  });
  const stored = async (): Promise<string> => {
    await quiet(app);
    return [...app.disk.cache.values()].join();
  };
  await expect.poll(stored).toContain('It rattles');
  expect(await stored()).not.toContain(record.id);
});

test('a half-written note and its photo outlast a restart, and arrive even if the task was cancelled', async () => {
  const task = await asFitter((await give()).id);
  const first = await scene.open(fitter);
  const editor = noteOn(first, task);
  editor.setInput('note', 'Bolted on');
  await first.attach(editor, 'photos', await makePhoto());
  first.kill();
  await change(scene.company.leader, task, {action: 'cancel'});

  const app = await scene.reopen(first);
  await markDone(app.outbox, task, noteOn(app, task));
  await tidied(app);
  expect(await asFitter(task.id)).toMatchObject({
    state: 'cancelled',
    events: [
      {},
      {},
      {late: true, note: 'Bolted on', photoKeys: [expect.any(String)]},
    ],
    smallCopies: [],
  });
  expect(storedKeys(app, 'draft')).toEqual([]);
});

test('a task that is opened again before its first photo is ready is done with that photo', async () => {
  const task = await give();
  const app = await openWorkspace(scene, fitter);
  const ready = createStore(false);
  const {shrink} = app.device.photos;
  app.device.photos.shrink = (...photo) =>
    until(ready, Boolean).then(() => shrink(...photo));
  const left = noteOn(app, task);
  const adding = app.attach(left, 'photos', await makeJpeg());
  await until(left.underWay, ({length}) => length > 0);

  const finishing = markDone(app.outbox, task, noteOn(app, task));
  ready.set(true);
  await Promise.all([adding, finishing]);
  await tidied(app);
  expect((await asFitter(task.id)).events.at(-1)).toMatchObject({
    action: 'done',
    photoKeys: {length: 1},
  });
  expect(storedKeys(app, 'draft')).toEqual([]);
});

test('a task for a record that has closed keeps its words', async () => {
  const {leader, regionManager} = scene.company;
  await ok(
    regionManager.org.post(`/submissions/${record.id}/events`, {
      id: randomUUID(),
      action: 'close',
    }),
  );
  const {outbox} = await scene.open(leader);
  await outbox.addTask(record, {
    ...TERMS,
    owner: {id: fitter.id, name: fitter.name},
  });
  expect((await settled(outbox)).responses[0]?.item).toMatchObject({
    ...TERMS,
    attention: {details: {actedFirst: {byName: 'Ravi Nair', action: 'close'}}},
  });
});

test('passing a task on leaves alone a day that someone else has changed', async () => {
  const {leader, regionManager, worker} = scene.company;
  const task = await give();
  await change(regionManager, task, {action: 'redate', dueOn: '2090-02-02'});
  const app = await scene.open(leader);
  await app.outbox.changeTask(task, 'reassign', {
    owner: {id: worker.id, name: worker.name},
    dueOn: task.dueOn,
  });
  await tidied(app);
  expect((await scene.record(record.id)).tasks).toMatchObject([
    {ownerId: worker.id, dueOn: '2090-02-02'},
  ]);
});

test('the draft of a note on a confidential record’s task is confidential too', async () => {
  const task = await give();
  const {form} = noteOn(await scene.open(scene.company.leader), {
    ...task,
    record: {...task.record!, confidential: true},
  }).get().draft;
  expect(discreetName(form, 'Confidential')).toBe('Confidential');
});

test('a leader who loses the role keeps none of their unit’s tasks', async () => {
  const {admin, leader, units} = scene.company;
  const {id} = await give();
  const {cache} = await openWorkspace(scene, leader);
  await cache.queryClient.infiniteQuery(tasksQuery(cache, {view: 'open'}));
  expect(bestKnownTask(cache, id)?.record?.id).toBe(record.id);
  await ok(
    admin.org.put(`/members/${leader.id}/roles/${units.crew}`, {
      role: 'worker',
    }),
  );
  await expect.poll(() => bestKnownTask(cache, id)).toBeUndefined();
});

test('after a restore, a task and its note come back from two devices, whichever asks first', async () => {
  const [leading, fitting] = [
    await scene.open(scene.company.leader),
    await scene.open(fitter),
  ];
  const restore = await saveState(scene.server);
  const id = await leading.outbox.addTask(record, {
    ...TERMS,
    owner: {id: fitter.id, name: fitter.name},
  });
  await tidied(leading);
  const task = await asFitter(id);
  const editor = noteOn(fitting, task);
  editor.setInput('note', 'Bolted on');
  await fitting.attach(editor, 'photos', await makePhoto());
  await markDone(fitting.outbox, task, editor);
  await tidied(fitting);

  await restore();
  scene.server.clock.advance({minutes: 61});
  fitting.time.advance(61 * MINUTE);
  await expect
    .poll(() => fitting.outbox.get().entries[0]?.item.attention?.code)
    .toBe('not_found');
  leading.time.advance(61 * MINUTE);
  await expect
    .poll(async () => (await scene.record(record.id)).openTasks)
    .toBe(1);
  scene.server.clock.advance({minutes: 61});
  fitting.time.advance(61 * MINUTE);
  await tidied(fitting);
  expect(await asFitter(id)).toMatchObject({
    state: 'done',
    events: [{action: 'add'}, {note: 'Bolted on', late: false}],
    smallCopies: [{fullSizeComing: false}],
  });
});
