import type {SubmissionDetail, Task} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {isRefusal, mayPass} from '../../api/http/apiError';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {listOnDevice, type FoundRows} from '../../core/cache/listOnDevice';
import {
  historyQuery,
  TEMPLATES,
  type ListQuery,
} from '../../core/cache/queries';
import {bestKnown, type History} from '../../core/cache/records';
import type {ListViewer} from '../../core/listed';
import {
  isReport,
  isTaskItem,
  type QueuedResponse,
  type TaskItem,
} from '../../core/outbox/commands';
import {shownRows, withPending} from '../../core/outbox/overlay';
import {withPendingTasks} from '../../core/outbox/taskOverlay';
import {
  withoutHistory,
  type ShownDetail,
  type ShownRecord,
} from '../../core/shownRecord';
import {useList} from './useList';
import {useLiveState} from './useLive';
import {useOrganisation, useOrgChart} from './useOrganisation';
import {useOutbox, usePending} from './useOutbox';
import type {PagedList} from './usePagedList';
import {useSubmissions} from './useSubmissions';
import {useTemplates} from './useTemplates';
import {useWatchedPart} from './useWatched';

export function useViewer(): ListViewer {
  const me = useWorkspace().membership;
  const chart = useOrgChart();
  const timeZone = useOrganisation().data?.timeZone;
  // The device always keeps them, so no list need ask again.
  const forms = useList(TEMPLATES, false).data;
  return useMemo(
    () => ({me, chart, forms, timeZone}),
    [me, chart, forms, timeZone],
  );
}

export interface ShownList extends PagedList<ShownRecord> {
  matches: FoundRows['matches'];
  /** The server has not given this list, and may not for a while. Its rows are what this device holds. */
  isCutOff: boolean;
  /** The server cannot search all of its older records yet. */
  isIndexing: boolean;
}

/** A list with my queued reports on top, and my unsent actions applied. A search starts with what the device holds. */
export function useShownRecords(filters: ListQuery, enabled = true): ShownList {
  const {cache} = useWorkspace();
  const viewer = useViewer();
  const outbox = useOutbox();
  const isLive = useLiveState() === 'live';
  const {notes, ...list} = useSubmissions(filters, enabled);
  const isCutOff = !list.isKnown && (!isLive || mayPass(list.error));

  const standsIn = isCutOff || (!list.isKnown && Boolean(filters.q));
  const held = useWatchedPart(cache.records, all => standsIn && all);
  const steadyFilters = useShallow((same: ListQuery) => same)(filters);
  const onDevice = useMemo(
    () => held && listOnDevice(cache, held, steadyFilters, viewer),
    [cache, held, steadyFilters, viewer],
  );
  const {rows, matches}: FoundRows = onDevice || {
    rows: list.rows,
    matches: Object.assign({}, ...notes.map(page => page.matches)),
  };

  return {
    ...list,
    rows: shownRows(rows, outbox, filters, viewer, cache.records.get()),
    matches,
    isCutOff,
    isIndexing: notes.some(page => page.indexing),
  };
}

function countOpen(tasks: readonly Task[]): number {
  return tasks.filter(({state}) => state === 'open').length;
}

interface OpenedRecord {
  record: ShownDetail | undefined;
  /** My actions and comments on it that the server has not accepted. */
  responses: QueuedResponse[];
  /** The same for its tasks. */
  taskItems: TaskItem[];
  /** As the server has it. Just after it is sent it has no `events`: its history has not been fetched yet. */
  query: UseQueryResult<SubmissionDetail | undefined>;
}

/** One record: from my outbox while it is queued, and from the server after that. */
export function useShownRecord(id: string): OpenedRecord {
  const {cache, outbox} = useWorkspace();
  const forms = useTemplates().data;
  const pending = usePending(id);
  const queued = pending.find(isReport);
  const outboxRead = useWatchedPart(outbox, ({status}) => status !== 'loading');
  const row = useWatchedPart(cache.records, all => all.get(id));
  const query = useQuery({
    ...historyQuery(cache, id),
    enabled: outboxRead && !queued,
    select: useCallback((held: History) => row && bestKnown(row, held), [row]),
  });

  const known =
    row && !isRefusal(query.error, 'access_denied', 'not_found')
      ? (query.data ?? bestKnown(row, undefined, forms))
      : undefined;
  const viewer = useViewer();
  const shown = withPending(known, pending, viewer);
  const tasks = withPendingTasks(known?.tasks ?? [], pending, viewer);
  return {
    record: shown && {
      ...withoutHistory(queued?.form.fields ?? []),
      ...known,
      ...shown,
      tasks,
      // A row's count cannot tell which of my changes have arrived without their receipts.
      ...(known?.tasks &&
        known.openTasks === countOpen(known.tasks) && {
          openTasks: countOpen(tasks),
        }),
    },
    responses: pending.filter(item => !isReport(item) && !isTaskItem(item)),
    taskItems: pending.filter(isTaskItem),
    query,
  };
}
