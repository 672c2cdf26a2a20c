import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {makeJpeg, makePhoto} from '../../../test/support/images';
import {until} from '../../src/api/store';
import type {QueuedReport} from '../../src/core/outbox/commands';
import {cut, holdReplies, losesReply, only, working} from '../support/link';
import {submit} from '../support/runningApp';
import {
  drained,
  fillStorage,
  setScene,
  settled,
  storedKeys,
} from '../support/scene';

const scene = setScene();
type App = Awaited<ReturnType<typeof scene.open>>;

async function queue(app: App, ...photos: Buffer[]): Promise<QueuedReport> {
  const editor = scene.fill(app.drafts, 'Wrong site');
  if (photos.length > 0) await app.attach(editor, 'photos', ...photos);
  await submit(editor);
  return app.outbox.get().reports[0]!.item;
}

function setSignal({device, link}: App, online: boolean): void {
  link.carrier = online ? working : cut;
  device.setOnline(online);
}

const draftsOf = ({drafts}: App): unknown[] =>
  drafts.get().drafts.map(({inputs}) => inputs.what);
const statuses = async (): Promise<string[]> =>
  (await scene.arrived()).map(({status}) => status);

test('with no signal it comes back at once as one draft, whose photo can still be sent', async () => {
  for (const photos of [[], [await makeJpeg()]]) {
    const app = await scene.open();
    setSignal(app, false);
    const report = await queue(app, ...photos);
    await settled(app.outbox);
    const {takeBack} = app.outbox;
    expect(await Promise.all([takeBack(report), takeBack(report)])).toEqual([
      'draft',
      'already',
    ]);
    expect([draftsOf(app), app.outbox.get().count]).toEqual([
      ['Wrong site'],
      0,
    ]);

    setSignal(app, true);
    const id = await submit(app.drafts.edit(app.drafts.get().drafts[0]!));
    await drained(app.outbox);
    expect((await scene.record(id)).photoKeys).toHaveLength(photos.length);
  }
  expect(await statuses()).toEqual(['submitted', 'submitted']);
});

test('while another tab uploads its photo, it is stopped before its request', async () => {
  const sender = await scene.open();
  const upload = holdReplies();
  sender.link.carrier = only('/media', upload.carrier);
  const report = await queue(sender, await makeJpeg());
  await upload.answered;
  const other = await scene.reopen(sender);
  expect(await other.outbox.takeBack(report)).toBe('draft');
  upload.release();
  await scene.queue(sender.drafts, 'Right site');
  await drained(sender.outbox);
  await until(sender.outbox.activity, activity => activity === 'idle');
  expect(
    [sender, other].flatMap(({link}) =>
      link.lines(`PUT /submissions/${report.id}`),
    ),
  ).toEqual([]);
  expect(await statuses()).toEqual(['submitted']);
});

test('once another tab’s request has left, it is withdrawn', async () => {
  const sender = await scene.open();
  const put = holdReplies();
  sender.link.carrier = only('PUT', put.carrier);
  const report = await queue(sender);
  await put.answered;
  const other = await scene.reopen(sender);
  expect(await other.outbox.takeBack(report)).toBe('withdrawal');
  put.release();
  await expect.poll(statuses).toEqual(['withdrawn']);
  expect(draftsOf(other)).toEqual([]);
});

test('one whose request never arrived is not sent just to be withdrawn', async () => {
  const app = await scene.open();
  app.link.carrier = cut;
  const report = await queue(app);
  await settled(app.outbox);
  expect(await app.outbox.takeBack(report)).toBe('withdrawal');
  app.link.carrier = working;
  await app.outbox.sendNow();
  await drained(app.outbox);
  expect([draftsOf(app), await statuses()]).toEqual([['Wrong site'], []]);
});

test('a leader who got there first is named', async () => {
  const app = await scene.open();
  app.link.carrier = only('PUT', losesReply, cut);
  const report = await queue(app);
  await settled(app.outbox);
  const event = {id: randomUUID(), action: 'acknowledge'};
  await ok(
    scene.company.leader.org.post(`/submissions/${report.id}/events`, event),
  );
  await app.outbox.takeBack(report);
  app.link.carrier = working;
  await app.outbox.sendNow();
  await expect
    .poll(() => app.outbox.get().entries)
    .toMatchObject([
      {item: {attention: {details: {actedFirst: {byName: 'Jo Park'}}}}},
    ]);
  expect([draftsOf(app), await statuses()]).toEqual([[], ['acknowledged']]);
});

test('one that left while storage could not note it is withdrawn all the same', async () => {
  const first = await scene.open();
  setSignal(first, false);
  const report = await queue(first);
  await settled(first.outbox);
  fillStorage(first);
  first.link.carrier = losesReply;
  first.device.setOnline(true);
  await expect.poll(statuses).toEqual(['submitted']);
  first.kill();

  first.link.carrier = cut;
  const app = await scene.reopen(first);
  await app.outbox.takeBack(report);
  app.link.carrier = working;
  await app.outbox.sendNow();
  await expect.poll(statuses).toEqual(['withdrawn']);
});

test('a deactivated worker’s report with a photo is made known to admins, and goes on reactivation', async () => {
  const {admin, worker} = scene.company;
  const refused = async (): Promise<unknown> =>
    (await ok(admin.org.get('/refused-reports'))).items;
  const app = await scene.open();
  setSignal(app, false);
  const {id} = await queue(app, await makeJpeg());
  await ok(admin.org.patch(`/members/${worker.id}`, {active: false}));
  app.link.carrier = only('GET /me', working, cut);
  await app.session.refreshMe();
  expect(app.session.get().status).toBe('choosingOrganisation');

  setSignal(app, true);
  await expect
    .poll(() => app.outbox.get().reports[0]?.item.attention?.details)
    .toEqual({deactivated: {adminsTold: true}});
  expect(await refused()).toMatchObject([{id, memberName: 'Tama Reed'}]);

  await ok(admin.org.patch(`/members/${worker.id}`, {active: true}));
  await app.outbox.sendNow();
  await expect.poll(() => storedKeys(app, 'outbox')).toEqual([]);
  expect([await statuses(), await refused()]).toEqual([['submitted'], []]);
});

test('a refused report holds up nobody else’s full-size photos', async () => {
  const {admin, worker, leader} = scene.company;
  const app = await scene.open();
  await ok(admin.org.patch(`/members/${worker.id}`, {active: false}));
  await queue(app);
  await settled(app.outbox);
  await app.session.lock.choosePin('2580');
  await app.session.lock.handOver();
  await app.signIn(leader);

  const next = {...app, ...app.member()};
  await drained(next.outbox);
  await queue(next, await makePhoto());
  await expect
    .poll(() => storedKeys(app, 'outbox'))
    .toEqual([expect.stringContaining(worker.id)]);
});
