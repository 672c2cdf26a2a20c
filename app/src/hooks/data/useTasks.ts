import {isTaskOverdue, type TaskDetail, type TaskView} from '@crewline/domain';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useShallow} from 'zustand/react/shallow';
import {isRefusal} from '../../api/http/apiError';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {countQuery} from '../../core/cache/queries';
import {bestKnownTask, taskQuery, tasksQuery} from '../../core/cache/tasks';
import {isTaskItem, summaryOf, type TaskItem} from '../../core/outbox/commands';
import {withPendingTasks} from '../../core/outbox/taskOverlay';
import type {ShownTask} from '../../core/shownRecord';
import {dayOf} from '../../lib/zonedTime';
import {useTimeWords} from '../words/useTimeWords';
import {useOrganisation} from './useOrganisation';
import {usePagedList, type PagedList} from './usePagedList';
import {useViewer} from './useShownRecords';
import {useWatchedPart} from './useWatched';

/** The organisation's day, by which tasks fall due. */
export function useToday(): string {
  return dayOf(useTimeWords().nowMs, useOrganisation().data?.timeZone);
}

function useTaskItems(): TaskItem[] {
  return useWatchedPart(
    useWorkspace().outbox,
    useShallow(({responses}) =>
      responses.map(({item}) => item).filter(isTaskItem),
    ),
  );
}

/** Open tasks, the earliest day first. One that I have changed stays until the server knows. */
export function useTasks(
  view: TaskView,
  unitId?: string,
): PagedList<ShownTask> {
  const viewer = useViewer();
  const today = useToday();
  const list = usePagedList(
    tasksQuery(useWorkspace().cache, {
      view: view === 'mine' ? view : 'open',
      unitId,
    }),
    useIsFocused(),
  );
  const fetched = new Map(list.rows.map(task => [task.id, task]));
  const last = list.rows.at(-1);

  function isInView(task: (typeof list.rows)[number] | undefined): boolean {
    if (task?.state !== 'open') return false;
    if (view === 'mine') return task.ownerId === viewer.me.memberId;
    return (
      task.record !== null && (view === 'open' || isTaskOverdue(task, today))
    );
  }
  const isInUnit = (task: ShownTask): boolean =>
    !unitId ||
    fetched.has(task.id) ||
    (viewer.chart?.pathUp(task.unitId) ?? []).some(({id}) => id === unitId);

  const rows = withPendingTasks(list.rows, useTaskItems(), viewer)
    .filter(
      task =>
        isInUnit(task) && (isInView(task) || isInView(fetched.get(task.id))),
    )
    .sort((a, b) => a.dueOn.localeCompare(b.dueOn));
  const isPastOverdue = view === 'overdue' && last && last.dueOn >= today;
  return isPastOverdue
    ? {...list, rows, hasMore: false, loadMore: () => undefined}
    : {...list, rows};
}

/** The server is asked to count only when they fill more than the list holds. */
export function useOverdueTaskCount(): number | undefined {
  const {cache} = useWorkspace();
  const today = useToday();
  const {rows, isKnown, hasMore} = useTasks('overdue');
  const {data: counted = 0} = useQuery({
    ...countQuery(cache, keys.taskCount, '/tasks/count?view=overdue'),
    enabled: useIsFocused() && hasMore,
  });
  const shown = rows.filter(task => isTaskOverdue(task, today)).length;
  return isKnown ? Math.max(shown, hasMore ? counted : 0) : undefined;
}

interface OpenedTask {
  task: ShownTask | undefined;
  /** My changes to it that the server has not accepted. */
  pending: TaskItem[];
  query: UseQueryResult<TaskDetail>;
}

export function useShownTask(id: string): OpenedTask {
  const {cache} = useWorkspace();
  const pending = useTaskItems().filter(
    item => summaryOf(item).task?.id === id,
  );
  const isQueued = pending.some(item => item.id === id && !item.attention);
  const query = useQuery({
    ...taskQuery(cache, id),
    enabled: !isQueued,
    // Its data is read through the cache, with the task's other copies.
    notifyOnChangeProps: 'all',
  });
  const known = isRefusal(query.error, 'access_denied', 'not_found')
    ? undefined
    : bestKnownTask(cache, id);
  const [task] = withPendingTasks(known ? [known] : [], pending, useViewer());
  return {task, pending, query};
}
