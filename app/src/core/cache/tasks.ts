import {
  pageOf,
  taskDetailSchema,
  taskSchema,
  type Task,
  type TaskDetail,
} from '@crewline/domain';
import type {Query} from '@tanstack/query-core';
import {isUnder, keys} from './keys';
import {rowsOf, type Pages} from './pages';
import {
  pagedQuery,
  taggedQuery,
  type Cache,
  type PagedQuery,
  type PlainQuery,
} from './queries';
import {isOlder, type History} from './records';

/** The overdue tasks are the first of the open ones, so they need no list of their own, and turn at midnight with no signal. */
export interface TaskListFilters {
  view: 'mine' | 'open';
  unitId?: string;
}

const pageSchema = pageOf(taskSchema);

export function tasksQuery(
  cache: Cache,
  filters: TaskListFilters,
): PagedQuery<Task> {
  const read = {schema: pageSchema, path: '/tasks', query: {...filters}};
  return {
    ...pagedQuery(cache, [...keys.taskLists, filters], read, rows => rows),
    // `/live` says when they change.
    staleTime: 10 * 60_000,
  };
}

export function taskQuery(cache: Cache, id: string): PlainQuery<TaskDetail> {
  // An id can come from a link.
  const path = `/tasks/${encodeURIComponent(id)}`;
  const read = {schema: taskDetailSchema, path};
  return taggedQuery(cache, keys.task(id), read, same => same);
}

export function tasksIn({queryKey, state: {data}}: Query): Task[] {
  if (!data) return [];
  if (isUnder(queryKey, keys.taskLists)) return rowsOf(data as Pages<Task>);
  if (isUnder(queryKey, keys.taskDetails)) return [data as Task];
  return isUnder(queryKey, keys.histories)
    ? ((data as History).tasks ?? [])
    : [];
}

/** The latest that any list, record or earlier look has told of a task, so that it opens at once and with no signal. */
export function bestKnownTask(
  {queryClient}: Cache,
  id: string,
): Task | undefined {
  const copies = queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(tasksIn)
    .filter(task => task.id === id);
  // A row has no history, so it keeps that of an older copy.
  return copies.reduce<Task | undefined>(
    (best, copy) =>
      best && isOlder(copy, best) ? {...copy, ...best} : {...best, ...copy},
    undefined,
  );
}
