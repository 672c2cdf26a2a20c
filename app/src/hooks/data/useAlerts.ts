import {
  alertSchema,
  countSchema,
  isNews,
  pageOf,
  type Alert,
  type AlertQuery,
} from '@crewline/domain';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {mapPages, type Pages} from '../../core/cache/pages';
import {countQuery, pagedQuery} from '../../core/cache/queries';
import {usePagedList, type PagedList} from './usePagedList';

const schema = pageOf(alertSchema);

export function useAlerts(): PagedList<Alert> {
  return useAlertList('all', 'all');
}

/** Unacknowledged alerts and unread news come together, which saves a request at each reconnect. */
function usePendingAlerts(): PagedList<Alert> {
  // Under the key where 1.0.0 stored the first of the two.
  return useAlertList('pending', 'unacknowledged');
}

function useAlertList(view: AlertQuery['view'], key: string): PagedList<Alert> {
  const {cache} = useWorkspace();
  const read = {schema, path: '/alerts', query: {view}};
  return usePagedList(
    pagedQuery(cache, [...keys.alertLists, key], read, rows => rows),
  );
}

export function useUnacknowledgedAlerts(): PagedList<Alert> {
  const list = usePendingAlerts();
  return {...list, rows: list.rows.filter(({exactKind}) => !isNews(exactKind))};
}

/** The latest on each record, newest first. */
export function useUnreadNews(): Alert[] {
  return usePendingAlerts()
    .rows.filter(({exactKind}) => isNews(exactKind))
    .filter(
      (alert, _place, all) =>
        !alert.read &&
        alert === all.find(one => one.submissionId === alert.submissionId),
    );
}

/** The server is asked to count only when they fill more than the list holds. */
export function useUnacknowledgedAlertCount(): number | undefined {
  const {cache} = useWorkspace();
  const {rows, isKnown, hasMore} = useUnacknowledgedAlerts();
  const {data: counted = 0} = useQuery({
    ...countQuery(cache, keys.alertCount, '/alerts/count'),
    enabled: hasMore,
  });
  return isKnown ? Math.max(rows.length, hasMore ? counted : 0) : undefined;
}

/** Marks my alerts on a record as read. If the server cannot be told, they show as unread again later. */
export function useMarkAlertsRead(): (submissionId: string) => void {
  const {api, queryClient} = useWorkspace().cache;
  const queryKey = keys.alertLists;
  return useMutation({
    mutationFn: (submissionId: string) =>
      api.post(countSchema, '/alerts/read', {submissionId}),
    onMutate(submissionId) {
      const mark = (alert: Alert): Alert =>
        alert.submissionId === submissionId ? {...alert, read: true} : alert;
      queryClient.setQueriesData<Pages<Alert>>(
        {queryKey},
        data => data && mapPages(data, rows => rows.map(mark)),
      );
    },
    onSettled: () => void queryClient.invalidateQueries({queryKey}),
  }).mutate;
}
