import {createOrgChart, type Contact, type Unit} from '@crewline/domain';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {until} from '../../src/api/store';
import {keys} from '../../src/core/cache/keys';
import {withPending} from '../../src/core/outbox/overlay';
import {personToCall} from '../../src/screens/home/outboxNews';
import {cut, holdReplies, only, working} from '../support/link';
import {setScene} from '../support/scene';
import {
  openWorkspace,
  quiet,
  reconnect,
  showDetail,
  showList,
} from '../support/screens';
import {SECOND} from '../support/steeredTime';

const scene = setScene();
type App = Awaited<ReturnType<typeof openWorkspace>>;

/** Answers with a way to put the row back, as a restore or a failover does. */
async function backUp(table: string, id: string) {
  const {db} = scene.server.database;
  const from = sql.table(table);
  const {rows} = await sql<{copy: string}>`
    select to_json(kept)::text as copy from ${from} kept where id = ${id}`.execute(
    db,
  );
  const {copy} = rows[0]!;
  const names = sql.join(Object.keys(JSON.parse(copy)).map(key => sql.id(key)));
  return () =>
    sql`update ${from} set (${names}) = (
      select ${names} from json_populate_record(null::${from}, ${copy})
    ) where id = ${id}`.execute(db);
}

async function restart(app: App, carrier = working): Promise<App> {
  app.kill();
  const running = await scene.launch(app.disk);
  running.link.carrier = carrier;
  const next = {...running, ...running.startWorkspace()};
  await until(next.restoring, restoring => !restoring);
  await quiet(next);
  return next;
}

const stored = ({disk}: App): string => [...disk.cache.values()].join();
const cached = ({cache}: App, key: string[]): string =>
  JSON.stringify(cache.queryClient.getQueryData(key));

function demoteLeader(): Promise<unknown> {
  const {admin, leader, units} = scene.company;
  const path = `/members/${leader.id}/roles/${units.crew}`;
  return ok(admin.org.put(path, {role: 'worker'}));
}

test.each(['running', 'restarted'])(
  'a record whose Close a restore lost waits again, in a list last seen before it (%s)',
  async how => {
    const {leader, submit} = scene.company;
    const {id} = await submit();
    const restore = await backUp('submissions', id);
    let app = await openWorkspace(scene, leader);
    (await showList(app, {view: 'needsAction'})).observer.destroy();
    const closing = {id: crypto.randomUUID(), action: 'close'};
    await ok(leader.org.post(`/submissions/${id}/events`, closing));
    (await showDetail(app, id)).destroy();
    await quiet(app);

    await reconnect(app, restore);
    if (how === 'restarted') app = await restart(app);
    expect((await showList(app, {view: 'needsAction'})).rows()).toMatchObject([
      {status: 'submitted', waiting: true},
    ]);
  },
);

test('a reply from a dead link does not undo what a newer one said', async () => {
  const {leader, submit} = scene.company;
  const {id} = await submit();
  const app = await openWorkspace(scene, leader);
  const list = await showList(app);
  const detail = await showDetail(app, id);
  app.link.sockets = 'silent';
  const comment = {id: crypto.randomUUID(), text: 'Seen'};
  await ok(leader.org.post(`/submissions/${id}/comments`, comment));
  const held = holdReplies();
  app.link.carrier = only(id, held.carrier);
  void detail.refetch();
  await held.answered;
  app.link.carrier = working;

  // Becoming overdue leaves `updatedAt` as it was.
  await reconnect(app, () =>
    sql`update submissions set overdue = true where id = ${id}`.execute(
      scene.server.database.db,
    ),
  );
  held.release();
  await quiet(app);
  expect(list.rows()).toMatchObject([{overdue: true}]);
});

test('a change that a poll fetched and a failover lost goes, though the revision is the old one', async () => {
  const {id, admin, worker} = scene.company;
  const app = await openWorkspace(scene, worker);
  const failOver = await backUp('organisations', id);
  await reconnect(app, async () => {
    await ok(admin.org.patch('', {name: 'Lost Name'}));
    app.time.advance(30 * SECOND);
    await expect.poll(() => cached(app, keys.settings)).toContain('Lost Name');
    await quiet(app);
    await failOver();
  });
  expect(cached(app, keys.settings)).not.toContain('Lost Name');
});

test('so does one that was fetched before the socket was known to be dead', async () => {
  const {id, admin} = scene.company;
  const app = await openWorkspace(scene, admin);
  const failOver = await backUp('organisations', id);
  app.link.sockets = 'silent';
  await ok(admin.org.patch('', {name: 'Lost Name'}));
  await app.cache.queryClient.refetchQueries({queryKey: keys.settings});
  await reconnect(app, failOver);
  expect(cached(app, keys.settings)).not.toContain('Lost Name');
});

test('a list that lands after its reader has lost the role is not kept', async () => {
  const {leader, submit} = scene.company;
  const app = await openWorkspace(scene, leader);
  const list = await showList(app, {priority: 'low'});
  const held = holdReplies();
  app.link.carrier = only('/submissions', held.carrier);
  await submit();
  await held.answered;
  await expect
    .poll(() => list.observer.getCurrentResult().isFetching)
    .toBe(true);
  await scene.arrived();
  list.observer.destroy();
  await demoteLeader();
  await expect
    .poll(app.session.get)
    .toMatchObject({membership: {roles: [{role: 'worker'}]}});
  await expect
    .poll(() => app.cache.queryClient.isFetching({queryKey: keys.units}))
    .toBe(0);

  held.release();
  await quiet(app);
  expect(app.cache.records.get().size).toBe(0);
  await expect.poll(() => stored(app)).not.toContain('Washout');
});

test('what a closed tab stored does not open offline once the role has gone', async () => {
  const {id} = await scene.company.submit();
  const app = await openWorkspace(scene, scene.company.leader);
  const running = await scene.launch(app.disk);
  const tab = {...running, ...running.startWorkspace()};
  await until(tab.restoring, restoring => !restoring);
  await showDetail(tab, id);
  await expect.poll(() => stored(tab)).toContain('Washout');
  await quiet(tab);
  tab.kill();
  await demoteLeader();
  await expect
    .poll(app.session.get)
    .toMatchObject({membership: {roles: [{role: 'worker'}]}});
  await quiet(app);

  const next = await restart(app, cut);
  expect(next.cache.records.get().size).toBe(0);
  await expect.poll(() => stored(next)).not.toContain('Washout');
});

test('a report that waits through its author’s move keeps its unit’s name, and someone to call', async () => {
  const {admin, worker, baseManager, units, addUnit} = scene.company;
  const yard = await addUnit('Yard', units.hq);
  const app = await openWorkspace(scene, worker);
  app.link.carrier = only('PUT', cut);
  const id = await scene.queue(app.drafts, 'Washout');
  const roles = `/members/${worker.id}/roles`;
  await reconnect(app, async () => {
    await ok(admin.org.put(`${roles}/${yard}`, {role: 'worker'}));
    await ok(admin.org.delete(`${roles}/${units.crew}`));
  });

  const {queryClient} = app.cache;
  const chart = createOrgChart(
    queryClient.getQueryData<Unit[]>(keys.units)!,
    queryClient.getQueryData<Contact[]>(keys.contacts)!,
  );
  const [me] = (await ok(worker.http.get('/me'))).memberships;
  const outbox = app.outbox.get();
  const shown = withPending(undefined, outbox.byRecord.get(id)!, {me, chart});
  expect([shown?.unitName, personToCall(chart, outbox, me)?.id]).toEqual([
    'Crew 4',
    baseManager.id,
  ]);
});
