import type {SubmissionDetail, SubmissionFilters} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import {isRefusal} from '../../api/http/apiError';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {historyQuery} from '../../core/cache/queries';
import {bestKnown, type History} from '../../core/cache/records';
import {isReport, type QueuedResponse} from '../../core/outbox/commands';
import {shownRows, withPending} from '../../core/outbox/overlay';
import {
  withoutHistory,
  type ShownDetail,
  type ShownRecord,
  type Viewer,
} from '../../core/shownRecord';
import {useOrganisation, useOrgChart} from './useOrganisation';
import {useOutbox, usePending} from './useOutbox';
import type {PagedList} from './usePagedList';
import {useSubmissions} from './useSubmissions';
import {useTemplates} from './useTemplates';
import {useWatchedPart} from './useWatched';

function useViewer(): Viewer {
  return {me: useWorkspace().membership, chart: useOrgChart()};
}

/** A list with my queued reports on top, and my unsent actions applied. */
export function useShownRecords(
  filters: SubmissionFilters,
  enabled = true,
): PagedList<ShownRecord> {
  const list = useSubmissions(filters, enabled);
  const viewer = {...useViewer(), timeZone: useOrganisation().data?.timeZone};
  return {...list, rows: shownRows(list.rows, useOutbox(), filters, viewer)};
}

interface OpenedRecord {
  record: ShownDetail | undefined;
  /** My actions and comments on it that the server has not accepted. */
  responses: QueuedResponse[];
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
  const shown = withPending(known, pending, useViewer());
  return {
    record: shown && {
      ...withoutHistory(queued?.form.fields ?? []),
      ...known,
      ...shown,
    },
    responses: pending.filter(item => !isReport(item)),
    query,
  };
}
