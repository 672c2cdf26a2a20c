import {randomUUID} from 'node:crypto';
import type {PushMessage} from '@crewline/domain';
import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {until} from '../../src/api/store';
import type {Live} from '../../src/api/live/createLive';
import {cut, holdReplies, only, working, type Link} from '../support/link';
import {drained, setScene, settled} from '../support/scene';
import {openWorkspace, quiet, showDetail, showList} from '../support/screens';
import {MINUTE, SECOND} from '../support/steeredTime';

const scene = setScene();

function heardOn(live: Live, type: string): unknown[] {
  const events: unknown[] = [];
  live.onEvent(event => event.type === type && events.push(event));
  return events;
}

function fetchesOf({seen}: Link, query: string): number {
  return seen.filter(({url}) => url.includes(query)).length;
}

test('an open list and an open record follow what others do', async () => {
  const {leader, regionManager, submit} = scene.company;
  const app = await openWorkspace(scene, leader);
  const list = await showList(app);
  const {id} = await submit();
  await expect.poll(list.ids).toEqual([id]);

  const detail = await showDetail(app, id);
  const path = `/submissions/${id}`;
  await ok(
    regionManager.org.post(`${path}/events`, {
      id: randomUUID(),
      action: 'acknowledge',
    }),
  );
  await ok(
    regionManager.org.post(`${path}/comments`, {
      id: randomUUID(),
      text: 'Seen',
    }),
  );
  await expect.poll(list.rows).toMatchObject([{status: 'acknowledged'}]);
  await expect
    .poll(() => detail.getCurrentResult().data)
    .toMatchObject({status: 'acknowledged', comments: [{text: 'Seen'}]});
});

test('a burst of events during a fetch makes one more fetch, and none is lost', async () => {
  const app = await openWorkspace(scene, scene.company.leader);
  const list = await showList(app, {view: 'needsAction'});
  const created = heardOn(app.live, 'submission.created');
  const held = holdReplies();
  Object.assign(app.link, {carrier: held.carrier, seen: []});

  for (let sent = 0; sent < 20; sent++) await scene.company.submit();
  await expect.poll(() => created).toHaveLength(20);
  held.release();
  await quiet(app);
  expect(list.ids()).toHaveLength(20);
  expect(fetchesOf(app.link, 'needsAction')).toBe(2);
});

test('a list that is scrolled deep is refetched at once, and then rests longer', async () => {
  const {leader, submit} = scene.company;
  const app = await openWorkspace(scene, leader);
  const created = heardOn(app.live, 'submission.created');
  for (let sent = 0; sent < 6; sent++) await submit();
  await expect.poll(() => created).toHaveLength(6);
  const list = await showList(app, {limit: 1});
  for (let page = 1; page < 5; page++) await list.observer.fetchNextPage();
  app.link.seen = [];

  const first = await submit();
  await expect.poll(list.ids).toContain(first.id);
  const second = await submit();
  await expect.poll(() => created).toHaveLength(8);
  await quiet(app);
  expect(fetchesOf(app.link, 'limit=1')).toBe(5);
  app.time.advance(3 * SECOND);
  await expect.poll(list.ids).toContain(second.id);
});

test('a socket that goes silent starts polling, and each row appears once', async () => {
  const {leader, submit} = scene.company;
  const app = await openWorkspace(scene, leader);
  const list = await showList(app);
  app.link.sockets = 'silent';
  const first = await submit();
  app.time.advance(20 * SECOND);
  app.time.advance(10 * SECOND);
  expect([app.live.get(), list.ids()]).toEqual(['reconnecting', []]);
  app.time.advance(30 * SECOND);
  await expect.poll(list.ids).toEqual([first.id]);

  await quiet(app);
  const missed = await submit();
  app.link.sockets = 'working';
  app.live.check();
  await expect.poll(list.ids).toEqual([missed.id, first.id]);

  await quiet(app);
  app.link.seen = [];
  app.time.advance(30 * SECOND);
  await quiet(app);
  expect([app.live.get(), app.link.lines()]).toEqual(['live', []]);
});

test('the connection returns by itself after a server restart, and sends the outbox', async () => {
  const app = await openWorkspace(scene, scene.company.worker);
  await scene.server.restart(async () => {
    await until(app.live, state => state === 'reconnecting');
    await scene.queue(app.drafts, 'Washout');
    await settled(app.outbox);
  });
  app.time.advance(SECOND);
  await drained(app.outbox);
  expect(app.live.get()).toBe('live');
});

test('one connection outlives its first token', async () => {
  const {leader, submit} = scene.company;
  const app = await openWorkspace(scene, leader);
  const list = await showList(app);
  const gaps = heardOn(app.live, 'refetch');
  scene.server.clock.advance({minutes: 13});
  app.time.advance(13 * MINUTE);
  await expect
    .poll(() => app.link.heard.filter(text => text.includes('ready')))
    .toHaveLength(2);

  scene.server.clock.advance({minutes: 5});
  const {id} = await submit();
  await expect.poll(list.ids).toEqual([id]);
  expect(gaps).toEqual([]);
});

test('a network flag stuck on offline stops nothing, and a true reconnect sends at once', async () => {
  const app = await openWorkspace(scene, scene.company.worker);
  app.device.setOnline(false);
  expect(app.live.get()).toBe('offline');
  const id = await scene.queue(app.drafts, 'With the flag stuck');
  await drained(app.outbox);
  expect((await showList(app, {status: 'submitted'})).ids()).toEqual([id]);
  await until(app.live, state => state === 'live');

  app.link.carrier = cut;
  await scene.queue(app.drafts, 'With no signal');
  await settled(app.outbox);
  app.link.carrier = working;
  app.device.setOnline(true);
  await drained(app.outbox);
  expect(await scene.arrived()).toHaveLength(2);
});

test('a push counts as sent once confirmed, and never reaches the next person on the device', async () => {
  const {leader, regionManager, addRule, submit} = scene.company;
  await addRule({
    condition: {kind: 'always'},
    priority: 'low',
    channels: ['push'],
    recipientMemberIds: [leader.id, regionManager.id],
  });
  const app = await openWorkspace(scene, leader);

  async function listen(live: Live): Promise<PushMessage[]> {
    const pushes: PushMessage[] = [];
    live.onPush(push => pushes.push(push));
    await until(live, state => state === 'live');
    app.link.heard = [];
    live.setPushToken('shared-tablet');
    await expect.poll(() => app.link.heard.join()).toContain('ready');
    return pushes;
  }
  const deliveryTo = async (memberId: string, id: string) =>
    (await scene.record(id)).deliveries.find(
      delivery => delivery.memberId === memberId,
    );

  const leaders = await listen(app.live);
  const confirmed = await submit();
  await expect.poll(() => leaders).toHaveLength(1);
  app.live.confirmPush(leaders[0]!.deliveryId);
  await expect
    .poll(() => deliveryTo(leader.id, confirmed.id))
    .toMatchObject({state: 'sent'});
  const unconfirmed = await submit();
  await expect.poll(() => leaders.at(-1)?.submissionId).toBe(unconfirmed.id);

  app.link.carrier = only('/auth/logout', cut);
  await app.session.signOut();
  await app.signIn(regionManager);
  const managers = await listen(app.startWorkspace().live);
  const {id} = await submit();
  await expect.poll(() => managers.at(-1)?.submissionId).toBe(id);
  for (const {deliveryId, submissionId} of managers)
    expect((await deliveryTo(regionManager.id, submissionId!))?.id).toBe(
      deliveryId,
    );
});
