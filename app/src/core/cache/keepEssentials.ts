import type {Submission, Task} from '@crewline/domain';
import {InfiniteQueryObserver, QueryObserver} from '@tanstack/query-core';
import {ignore, stopAll} from '../../api/store';
import type {Unsubscribe} from '../../device/ports';
import {keys} from './keys';
import {editCached, firstPageOnly, rowsOf} from './pages';
import {
  CONTACTS,
  historyQuery,
  listQuery,
  organisationQuery,
  submissionsQuery,
  TEMPLATES,
  UNITS,
  type Cache,
  type PlainQuery,
} from './queries';
import type {History} from './records';
import {taskQuery, tasksQuery} from './tasks';

const OWN_RECORDS_IN_FULL = 20;

/** Fetches what a day without signal needs, and keeps it fresh, whichever screens are opened. */
export function keepEssentials(
  cache: Cache,
  memberId: string,
  refreshMe: () => Promise<void>,
): Unsubscribe {
  const {queryClient, records} = cache;
  let newest: Submission[] = [];
  let myTasks: Task[] = [];

  async function fillHistories(rows: Submission[]): Promise<void> {
    for (const {id, updatedAt} of rows) {
      if (rows !== newest) return;
      const held = queryClient.getQueryData<History>(keys.history(id));
      if (held?.updatedAt !== updatedAt || held.events.length === 0)
        await queryClient.query({...historyQuery(cache, id), staleTime: 0});
    }
  }

  /** The row of a task that has never changed is all there is to know. Another may have come back with a note. */
  async function fillTasks(tasks: Task[]): Promise<void> {
    for (const {id, createdAt, updatedAt} of tasks) {
      if (tasks !== myTasks) return;
      const held = queryClient.getQueryData<Task>(keys.task(id));
      if (updatedAt !== (held?.updatedAt ?? createdAt))
        await queryClient.query({...taskQuery(cache, id), staleTime: 0});
    }
  }

  const plain: PlainQuery<unknown>[] = [
    {queryKey: keys.me, queryFn: () => refreshMe().then(() => null)},
    listQuery(cache, TEMPLATES),
    listQuery(cache, UNITS),
    listQuery(cache, CONTACTS),
    organisationQuery(cache),
  ];
  const own = new InfiniteQueryObserver(
    queryClient,
    submissionsQuery(cache, {authorId: memberId}),
  );
  const tasks = new InfiniteQueryObserver(
    queryClient,
    tasksQuery(cache, {view: 'mine'}),
  );
  return stopAll([
    ...plain.map(query =>
      new QueryObserver(queryClient, query).subscribe(ignore),
    ),
    // Once its screen has gone, the pages that were scrolled to need not be kept fresh.
    queryClient.getQueryCache().subscribe(({type, query}) => {
      if (
        type === 'observerRemoved' &&
        query === own.getCurrentQuery() &&
        query.getObserversCount() === 1
      )
        editCached(queryClient, query, firstPageOnly);
    }),
    own.subscribe(({data, isSuccess, isFetching}) => {
      if (!isSuccess || isFetching) return;
      newest = records.rowsOf(rowsOf(data).slice(0, OWN_RECORDS_IN_FULL));
      fillHistories(newest).catch(ignore);
    }),
    tasks.subscribe(({data, isSuccess, isFetching}) => {
      if (!isSuccess || isFetching) return;
      myTasks = rowsOf(data).slice(0, OWN_RECORDS_IN_FULL);
      fillTasks(myTasks).catch(ignore);
    }),
    () => (newest = []),
    () => (myTasks = []),
  ]);
}
