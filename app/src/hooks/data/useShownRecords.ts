import type {SubmissionDetail, SubmissionFilters} from '@crewline/domain';
import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {isRefusal} from '../../api/http/apiError';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {listedRows} from '../../core/cache/listedRows';
import {bestKnown, withoutHistory} from '../../core/cache/bestKnown';
import {
  queuedAsRecord,
  withUnsentActions,
  type ShownDetail,
  type ShownRecord,
  type Viewer,
} from '../../core/shownRecord';
import {shownRows} from '../../core/outbox/overlay';
import type {QueuedResponse} from '../../core/outbox/storage/format';
import {useOrganisation, useOrgChart} from './useOrganisation';
import {useOutbox, useQueuedReport, useQueuedResponses} from './useOutbox';
import {useSubmission, useSubmissions} from './useSubmissions';
import {useTemplates} from './useTemplates';
import type {PagedList} from './usePagedList';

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
  query: UseQueryResult<SubmissionDetail>;
}

/** One record: from my outbox while it is queued, and from the server after that. */
export function useShownRecord(id: string): OpenedRecord {
  const queryClient = useQueryClient();
  const viewer = useViewer();
  const query = useSubmission(id);
  const forms = useTemplates().data ?? [];
  const queued = useQueuedReport(id)?.item;
  const responses = useQueuedResponses(id).map(({item}) => item);

  const rows = listedRows(queryClient).filter(row => row.id === id);
  const known = isRefusal(query.error, 'access_denied', 'not_found')
    ? undefined
    : bestKnown(query.data, rows, forms);
  const record = known
    ? withUnsentActions(known, responses, viewer)
    : queued && {
        ...queuedAsRecord(queued, viewer),
        ...withoutHistory(queued.form.fields),
      };
  return {record, responses, query};
}

/** By id. Only admins are given archived forms, so those that have shown up in a list are added. */
export function useFormNames(): Map<string, string> {
  const rows = listedRows(useQueryClient());
  const forms = useTemplates().data ?? [];
  return new Map([
    ...rows.map(row => [row.templateId, row.templateName] as const),
    ...forms
      .filter(({version}) => version > 0)
      .map(form => [form.id, form.name] as const),
  ]);
}
