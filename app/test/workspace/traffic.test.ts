import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {never} from '../../../test/support/nodeDevice';
import {until} from '../../src/api/store';
import {keys} from '../../src/core/cache/keys';
import {cut, only, type Link} from '../support/link';
import {setScene} from '../support/scene';
import {openWorkspace, quiet, reconnect, showList} from '../support/screens';

const scene = setScene();
type App = Awaited<ReturnType<typeof openWorkspace>>;

/** From now on, each answer as the last part of its path and its status. */
function listenTo(link: Link): string[] {
  const heard: string[] = [];
  link.carrier = async ({line, pass}) => {
    const answer = await pass();
    heard.push(`${line.split('/').at(-1)} ${answer.status}`);
    return answer;
  };
  return heard;
}

function rename(unitId: string, name: string): Promise<unknown> {
  return ok(scene.company.admin.org.patch(`/units/${unitId}`, {name}));
}

function unitsOf({cache}: App): string {
  return JSON.stringify(cache.queryClient.getQueryData(keys.units));
}

test('a reconnect with nothing changed brings no list again', async () => {
  await scene.company.submit();
  const app = await openWorkspace(scene, scene.company.worker);
  const heard = listenTo(app.link);
  await reconnect(app);
  expect(heard.sort()).toEqual(['submissions 304', 'tasks 304']);
});

test('a far unit’s rename brings no list, and a near one’s only the units', async () => {
  const {worker, units, addUnit} = scene.company;
  const far = await addUnit('Yard', units.hq);
  const app = await openWorkspace(scene, worker);
  const heard = listenTo(app.link);
  const bodies = () =>
    heard
      .splice(0)
      .filter(line => line.endsWith('200'))
      .sort();

  await reconnect(app, () => rename(far, 'Depot'));
  expect(bodies()).toEqual(['me 200']);
  await reconnect(app, () => rename(units.crew, 'Crew 5'));
  expect(bodies()).toEqual(['me 200', 'units 200']);
  expect(unitsOf(app)).toContain('Crew 5');
});

test('a change that was heard of but not fetched comes with the next connection', async () => {
  const app = await openWorkspace(scene, scene.company.worker);
  for (const [name, carrier] of [
    ['Crew 5', cut],
    ['Crew 6', never<never>],
  ] as const) {
    Object.assign(app.link, {carrier: only('/units', carrier), seen: []});
    await rename(scene.company.units.crew, name);
    await expect.poll(() => app.link.lines('/units')).toHaveLength(1);

    listenTo(app.link);
    await reconnect(app);
    expect(unitsOf(app)).toContain(name);
  }
});

test('a cold start with nothing changed brings no list again', async () => {
  const {id} = await scene.company.submit();
  const first = await openWorkspace(scene, scene.company.worker);
  await expect.poll(() => first.disk.cache.size).toBe(7);
  first.kill();

  const running = await scene.launch(first.disk);
  const heard = listenTo(running.link);
  const app = {...running, ...running.startWorkspace()};
  await until(app.live, state => state === 'live');
  await quiet(app);
  expect(new Set(heard.filter(line => line.endsWith('200')))).toEqual(
    new Set(['refresh 200', 'me 200']),
  );
  expect(
    (await showList(app, {authorId: scene.company.worker.id})).ids(),
  ).toEqual([id]);
});

test('records that were dropped on an outdated tree come back, though their list has not changed', async () => {
  const {id} = await scene.company.submit();
  const app = await openWorkspace(scene, scene.company.leader);
  const list = await showList(app);
  app.cache.queryClient.setQueryData(keys.units, []);
  expect(list.ids()).toEqual([]);
  await expect.poll(list.ids).toEqual([id]);
});
