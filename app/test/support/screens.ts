import type {SubmissionFilters} from '@crewline/domain';
import {InfiniteQueryObserver, QueryObserver} from '@tanstack/react-query';
import {expect} from 'vitest';
import type {TestPerson} from '../../../test/support/organisation';
import {until} from '../../src/api/store';
import {rowsOf} from '../../src/core/cache/pages';
import {historyQuery, submissionsQuery} from '../../src/core/cache/queries';
import {bestKnown, type History} from '../../src/core/cache/records';
import type {Workspace} from '../../src/core/workspace';
import type {RunningApp} from './runningApp';
import type {Scene} from './scene';

/** Waits out the fetches under way and any that they have held back. */
export async function quiet({
  cache: {queryClient},
  time,
}: Workspace & RunningApp): Promise<void> {
  for (let round = 0; round < 3; round++) {
    await expect.poll(() => queryClient.isFetching()).toBe(0);
    time.advance(500);
    await new Promise(setImmediate);
  }
}

/** Signed in and live, with the essentials fetched. */
export async function openWorkspace(
  scene: Scene,
  person: TestPerson,
): Promise<RunningApp & Workspace> {
  const running = await scene.launch();
  await running.signIn(person);
  const app = {...running, ...running.startWorkspace()};
  await until(app.live, state => state === 'live');
  await until(app.restoring, restoring => !restoring);
  await quiet(app);
  return app;
}

export async function reconnect(
  app: Workspace & RunningApp,
  meanwhile?: () => unknown,
): Promise<void> {
  app.link.sockets = 'silent';
  app.link.dropSockets();
  await until(app.live, state => state !== 'live');
  await meanwhile?.();
  app.link.sockets = 'working';
  app.live.check();
  await until(app.live, state => state === 'live');
  await quiet(app);
}

/** Watches a list as its screen would. */
export async function showList(
  {cache}: Workspace,
  filters: SubmissionFilters & {limit?: number} = {},
) {
  const observer = new InfiniteQueryObserver(
    cache.queryClient,
    submissionsQuery(cache, filters),
  );
  observer.subscribe(() => {});
  await expect.poll(() => observer.getCurrentResult().isFetching).toBe(false);
  const rows = () =>
    cache.records.rowsOf(rowsOf(observer.getCurrentResult().data));
  return {observer, rows, ids: () => rows().map(({id}) => id)};
}

export async function showDetail({cache}: Workspace, id: string) {
  const observer = new QueryObserver(cache.queryClient, {
    ...historyQuery(cache, id),
    select: (history: History) =>
      bestKnown(cache.records.get().get(id)!, history),
  });
  observer.subscribe(() => {});
  await expect.poll(() => observer.getCurrentResult().isFetching).toBe(false);
  return observer;
}
