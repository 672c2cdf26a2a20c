import {expect, test} from 'vitest';
import {issueInvite} from '../../../server/src/accounts/invites/queries';
import {addCompany} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {until} from '../../src/api/store';
import {IDLE_QUERIES_KEPT} from '../../src/core/cache/createCache';
import {keys} from '../../src/core/cache/keys';
import {cut, holdReplies, only, working} from '../support/link';
import type {RunningApp} from '../support/runningApp';
import {drained, setScene, settled} from '../support/scene';
import {openWorkspace, quiet, showDetail, showList} from '../support/screens';

const scene = setScene();

function storedCache({disk}: RunningApp): string {
  return [...disk.cache.values()].join();
}

test('cold starts with no signal, months apart, have forms, units, contacts and own records', async () => {
  const {worker, leader, submit} = scene.company;
  const {id} = await submit();
  let app = await openWorkspace(scene, worker);
  await expect.poll(() => app.disk.cache.size).toBe(7);

  for (const what of ['First month', 'Second month']) {
    app.kill();
    scene.server.clock.advance({days: 31});
    const running = await scene.launch(app.disk);
    Object.assign(running.link, {carrier: cut, sockets: 'silent'});
    app = {...running, ...running.startWorkspace()};
    await until(app.restoring, restoring => !restoring);
    await quiet(app);

    const cached = (key: readonly unknown[]) =>
      app.cache.queryClient.getQueryData(key);
    expect(cached(keys.templates)).toEqual([scene.hazard]);
    expect(cached(keys.units)).toHaveLength(3);
    expect(cached(keys.contacts)).toContainEqual(
      expect.objectContaining({phone: leader.phone}),
    );
    expect((await showList(app, {authorId: worker.id})).ids()).toEqual([id]);
    expect(
      (await showDetail(app, id)).getCurrentResult().data?.events,
    ).toHaveLength(1);
    await scene.queue(app.drafts, what);
    await settled(app.outbox);
  }

  app.link.carrier = working;
  app.resume();
  await drained(app.outbox);
  expect(await scene.arrived()).toHaveLength(3);
});

test('sign-out clears the cache for good', async () => {
  const app = await openWorkspace(scene, scene.company.worker);
  await expect.poll(() => storedCache(app)).toContain('Hazard');

  app.cache.queryClient.setQueryData(keys.templates, []);
  app.time.advance(100);
  await app.session.signOut();
  await expect.poll(() => app.disk.cache.size).toBe(0);
  await quiet(app);
  expect(app.disk.cache.size).toBe(0);
});

test('the cache is bounded, and never at the cost of the essentials', async () => {
  const app = await openWorkspace(scene, scene.company.worker);
  const record = await scene.record(
    (await scene.company.submit({by: scene.company.leader})).id,
  );
  for (let n = 0; n < 2 * IDLE_QUERIES_KEPT; n++)
    app.cache.queryClient.setQueryData(
      keys.history(String(n)),
      app.cache.records.holdDetail({...record, id: String(n)}),
    );
  await expect.poll(() => app.disk.cache.size).toBe(IDLE_QUERIES_KEPT + 6);
  expect(app.cache.queryClient.getQueryData(keys.templates)).toHaveLength(1);
});

test('searches are not stored, and push nothing out of the cache', async () => {
  const {leader, submit} = scene.company;
  const opened = await submit();
  await submit({answers: {what: 'Forklift with no horn'}});
  const app = await openWorkspace(scene, leader);
  const {queryClient, records} = app.cache;
  const history = keys.history(opened.id);
  const {observer} = await showList(app, {q: 'horn'});
  queryClient.setQueryData(
    history,
    records.holdDetail(await scene.record(opened.id)),
    {updatedAt: 1},
  );
  for (let n = 0; n < 2 * IDLE_QUERIES_KEPT; n++)
    queryClient.setQueryData(
      keys.list({q: `horn ${n}`}),
      observer.getCurrentResult().data,
    );

  await expect.poll(() => storedCache(app)).toContain('Washout');
  expect(records.get().size).toBe(2);
  expect(JSON.stringify([...app.disk.cache])).not.toContain('horn');
});

test('newer queries never push out the history of my own record', async () => {
  const {worker, leader, submit} = scene.company;
  const {id} = await submit();
  const other = await scene.record((await submit({by: leader})).id);
  const app = await openWorkspace(scene, worker);
  const {queryClient, records} = app.cache;
  for (let n = 0; n < 2 * IDLE_QUERIES_KEPT; n++)
    queryClient.setQueryData(
      keys.history(`${n}`),
      records.holdDetail({...other, id: `${n}`}),
    );

  await expect.poll(() => app.disk.cache.size).toBe(IDLE_QUERIES_KEPT + 7);
  expect(queryClient.getQueryData(keys.history(id))).toMatchObject({
    events: [{action: 'submit'}],
  });
  expect(records.get().size).toBe(IDLE_QUERIES_KEPT + 1);
});

test('what one answer says of a record shows in every list that has it', async () => {
  const {leader, regionManager, submit} = scene.company;
  const {id} = await submit();
  const app = await openWorkspace(scene, leader);
  const [all, low] = [
    await showList(app),
    await showList(app, {priority: 'low'}),
  ];
  app.link.sockets = 'silent';
  const closing = {id: crypto.randomUUID(), action: 'close'};
  await ok(regionManager.org.post(`/submissions/${id}/events`, closing));

  await showDetail(app, id);
  expect(all.rows()).toMatchObject([{status: 'closed'}]);
  expect(low.rows()[0]).toBe(all.rows()[0]);
});

test('a sent report and comment are always in the outbox or in the cache, even past an older fetch', async () => {
  const {worker} = scene.company;
  const app = await openWorkspace(scene, worker);
  const list = await showList(app, {authorId: worker.id});
  const held = holdReplies();
  app.link.carrier = only('GET', held.carrier);
  void list.observer.refetch();
  await held.answered;

  const id = await scene.queue(app.drafts, 'Washout');
  await drained(app.outbox);
  expect(list.ids()).toEqual([id]);
  await app.outbox.comment(list.rows()[0]!, 'By the gate');
  await drained(app.outbox);
  expect(app.cache.queryClient.getQueryData(keys.history(id))).toMatchObject({
    fields: scene.hazard.fields,
    comments: [{text: 'By the gate'}],
  });

  // React is told of a change in a later task, so that is when a screen would look.
  const shown: string[][] = [];
  list.observer.subscribe(() => setImmediate(() => shown.push(list.ids())));
  held.release();
  await quiet(app);
  expect(new Set(shown.map(String))).toEqual(new Set([id]));
});

test('a leader’s own report joins All on its receipt, and not Open', async () => {
  const app = await openWorkspace(scene, scene.company.leader);
  const all = await showList(app, {view: 'all'});
  const open = await showList(app, {view: 'open'});
  app.link.carrier = only('GET', cut);

  const id = await scene.queue(app.drafts, 'Washout');
  await drained(app.outbox);
  expect([all.ids(), open.ids()]).toEqual([[id], []]);
});

test('when a site moves between regions, one manager loses its records and the other gains them', async () => {
  const {admin, regionManager, units, addUnit, addPerson, submit} =
    scene.company;
  const south = await addUnit('South Region', units.hq);
  const southManager = await addPerson('Lena Fox', [['manager', south]]);
  const {id} = await submit();
  const loser = await openWorkspace(scene, regionManager);
  const gainer = await openWorkspace(scene, southManager);
  const [lost, gained] = [await showList(loser), await showList(gainer)];
  const detail = await showDetail(loser, id);
  (await showList(loser, {status: 'submitted'})).observer.destroy();
  await expect.poll(() => storedCache(loser)).toContain('Washout');

  await ok(admin.org.patch(`/units/${units.crew}`, {parentId: south}));
  await expect.poll(gained.ids).toEqual([id]);
  await expect.poll(lost.ids).toEqual([]);
  await expect
    .poll(() => detail.getCurrentResult())
    .toMatchObject({data: undefined, error: {code: 'access_denied'}});
  await expect.poll(() => storedCache(loser)).not.toContain('Washout');
});

test('a 403 takes the record out of the cache when no event was heard', async () => {
  const {admin, regionManager, units, submit} = scene.company;
  const {id} = await submit();
  await submit();
  const app = await openWorkspace(scene, regionManager);
  const list = await showList(app);
  const detail = await showDetail(app, id);
  app.link.sockets = 'silent';
  await ok(admin.org.patch(`/units/${units.crew}`, {parentId: units.hq}));

  await detail.refetch();
  expect(detail.getCurrentResult()).toMatchObject({
    data: undefined,
    error: {status: 403},
  });
  await expect.poll(list.ids).toEqual([]);
});

test('a deactivated member is taken out of the organisation', async () => {
  const {admin, worker} = scene.company;
  const {session} = await openWorkspace(scene, worker);
  await ok(admin.org.patch(`/members/${worker.id}`, {active: false}));
  await expect
    .poll(session.get)
    .toMatchObject({status: 'choosingOrganisation', me: {memberships: []}});
});

test('a report queued in one organisation is sent while its author is in another', async () => {
  const {server, company} = scene;
  const other = await addCompany(server);
  const place = {
    email: company.worker.email,
    role: 'worker',
    unitId: other.units.crew,
  } as const;
  const {code} = await issueInvite(
    server.database.db,
    other.id,
    place,
    server.clock.now(),
  );
  const first = await scene.open();
  first.link.carrier = only('PUT', cut);
  await scene.queue(first.drafts, 'Washout');
  await first.auth.acceptInvite(code, {name: company.worker.name});
  await first.session.chooseOrganisation(other.id);
  first.kill();

  const {outbox} = (await scene.launch(first.disk)).startWorkspace();
  await expect
    .poll(scene.arrived)
    .toMatchObject([{authorId: company.worker.id}]);
  expect(outbox.get().count).toBe(0);
});
