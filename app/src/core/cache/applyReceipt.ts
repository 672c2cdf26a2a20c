import {
  LIMITS,
  type Submission,
  type SubmissionFilters,
  type Task,
} from '@crewline/domain';
import type {Query, QueryKey} from '@tanstack/query-core';
import {ignore} from '../../api/store';
import {withItem} from '../../lib/lists';
import {commandOf, summaryOf} from '../outbox/commands';
import type {Receipt} from '../outbox/sending/attempt';
import {keys} from './keys';
import {editCached, mapPages, rowsOf, type Pages} from './pages';
import type {Cache} from './queries';
import {isOlder, type History, type RecordRef} from './records';
import type {Refresh} from './refresher';
import type {TaskListFilters} from './tasks';

/** Only where the row surely belongs. The refetch that follows settles every other list. */
function withNewRow(
  data: Pages<RecordRef>,
  {view = 'all', ...filters}: SubmissionFilters,
  row: Submission,
): Pages<RecordRef> {
  const {id} = row;
  const belongs =
    view === 'all' &&
    Object.entries(filters).every(
      ([name, value]) =>
        value === undefined || value === row[name as keyof Submission],
    );
  const full = (data.pages[0]?.items.length ?? 0) >= LIMITS.pageRows;
  if (!belongs || full || rowsOf(data).some(ref => ref.id === id)) return data;
  return mapPages(data, (refs, page) => (page === 0 ? [{id}, ...refs] : refs));
}

/** Adds it, or replaces a copy that is no later. */
function withLatest<Held extends Task>(tasks: Held[], task: Held): Held[] {
  const isPassed = tasks.some(
    held => held.id === task.id && isOlder(task, held),
  );
  return isPassed ? tasks : withItem(tasks, task);
}

/** Screens sort a list of tasks and leave out what does not belong, except by its unit. */
function withTask(
  data: Pages<Task>,
  {unitId}: TaskListFilters,
  task: Task,
): Pages<Task> {
  const holdsIt = (rows: Task[]): boolean =>
    rows.some(({id}) => id === task.id);
  const isNew = !unitId && !holdsIt(rowsOf(data));
  return mapPages(data, (rows, page) =>
    holdsIt(rows) || (isNew && page === 0) ? withLatest(rows, task) : rows,
  );
}

/** Puts what the server accepted into the cache as it leaves the outbox, so it is never in neither. */
export function applyReceipt(
  {queryClient, records}: Cache,
  refresh: Refresh,
  {item, reply}: Receipt,
): void {
  const {record, comment, task} = commandOf(item).news(item, reply);
  const {id} = summaryOf(item).record;
  const historyKey = keys.history(id);
  const isNewRecord = id === item.id;

  function edit<Data>(
    queryKey: QueryKey,
    change: (data: Data, query: Query) => Data,
  ): void {
    for (const query of queryClient.getQueryCache().findAll({queryKey})) {
      const apply = (): void =>
        editCached<Data>(queryClient, query, data => change(data, query));
      apply();
      // A fetch that began earlier would put the old state back.
      query.promise?.then(apply, ignore);
    }
  }

  if (task) {
    const taskKey = keys.task(task.id);
    if (!queryClient.getQueryData(taskKey))
      queryClient.setQueryData(taskKey, task);
    edit<Task>(taskKey, held => (isOlder(task, held) ? held : task));
    edit<Pages<Task>>(keys.taskLists, (data, {queryKey}) =>
      withTask(data, queryKey.at(-1) as TaskListFilters, task),
    );
    edit<History>(historyKey, held => ({
      ...held,
      tasks: withLatest(held.tasks ?? [], task),
    }));
    for (const queryKey of [taskKey, keys.taskLists, historyKey])
      refresh({queryKey});
    if (task.record) refresh({queryKey: keys.lists});
    return;
  }
  if (record) {
    const history = records.holdDetail(record);
    if (!queryClient.getQueryData(historyKey))
      queryClient.setQueryData(historyKey, history);
    if (isNewRecord)
      edit<Pages<RecordRef>>(keys.lists, (data, {queryKey}) =>
        withNewRow(data, queryKey.at(-1) as SubmissionFilters, record),
      );
    else
      edit<History>(historyKey, held =>
        isOlder(history, held) ? held : history,
      );
  }
  if (comment)
    edit<History>(historyKey, held => ({
      ...held,
      comments: withItem(held.comments, comment),
    }));

  const outdated = comment ? [] : [keys.lists, keys.count];
  if (!comment && !isNewRecord) outdated.push(keys.alerts);
  for (const queryKey of [historyKey, ...outdated]) refresh({queryKey});
}
