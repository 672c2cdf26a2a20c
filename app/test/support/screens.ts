import type {SubmissionDetail, SubmissionFilters} from '@crewline/domain';
import {InfiniteQueryObserver, QueryObserver} from '@tanstack/react-query';
import {expect} from 'vitest';
import type {TestPerson} from '../../../test/support/organisation';
import {until} from '../../src/api/store';
import {rowsOf} from '../../src/core/cache/pages';
import {submissionQuery, submissionsQuery} from '../../src/core/cache/queries';
import type {Workspace} from '../../src/core/workspace';
import type {RunningApp} from './runningApp';
import type {Scene} from './scene';

/** Waits out the fetches under way and any that they have held back. */
export async function quiet({
  queryClient,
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

/** Watches a list as its screen would. */
export async function showList(
  {queryClient, api}: Workspace,
  filters: SubmissionFilters & {limit?: number} = {},
) {
  const observer = new InfiniteQueryObserver(
    queryClient,
    submissionsQuery(api, filters),
  );
  observer.subscribe(() => {});
  await expect.poll(() => observer.getCurrentResult().isFetching).toBe(false);
  const rows = () => rowsOf(observer.getCurrentResult().data);
  return {observer, rows, ids: () => rows().map(({id}) => id)};
}

export async function showDetail(
  {queryClient, api}: Workspace,
  id: string,
): Promise<QueryObserver<SubmissionDetail>> {
  const observer = new QueryObserver(queryClient, submissionQuery(api, id));
  observer.subscribe(() => {});
  await expect.poll(() => observer.getCurrentResult().isFetching).toBe(false);
  return observer;
}
