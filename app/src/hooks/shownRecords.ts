import type {SubmissionFilters} from '@crewline/domain';
import {useWorkspace} from '../contexts/WorkspaceContext';
import type {ShownRecord} from '../lib/records/shownRecord';
import {shownRows} from '../lib/records/shownRows';
import {useOrganisation, useOrgChart} from './organisation';
import {useOutbox} from './outbox';
import {useSubmissions} from './submissions';
import type {PagedList} from './usePagedList';

/** A list with my queued reports on top, and my unsent actions applied. */
export function useShownRecords(
  filters: SubmissionFilters,
  enabled = true,
): PagedList<ShownRecord> {
  const list = useSubmissions(filters, enabled);
  const viewer = {
    me: useWorkspace().membership,
    chart: useOrgChart(),
    timeZone: useOrganisation().data?.timeZone,
  };
  return {...list, rows: shownRows(list.rows, useOutbox(), filters, viewer)};
}
