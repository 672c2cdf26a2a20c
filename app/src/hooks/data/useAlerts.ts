import type {Alert} from '@crewline/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {AlertView} from '../../api/alerts/alertCalls';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {alertKeys} from '../../core/cache/keys';
import {mapPages, pagedQuery, type Pages} from '../../core/cache/pages';
import {usePagedList, type PagedList} from './usePagedList';

export function useAlerts(view: AlertView = 'all'): PagedList<Alert> {
  const {api} = useWorkspace();
  return usePagedList(
    pagedQuery(alertKeys.list(view), cursor => api.alerts.list({view, cursor})),
  );
}

export function useUnacknowledgedAlertCount(): UseQueryResult<number> {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: alertKeys.count,
    queryFn: api.alerts.countUnacknowledged,
  });
}

/** Marks my alerts on a record as read. If the server cannot be told, they show as unread again later. */
export function useMarkAlertsRead(): (submissionId: string) => void {
  const {api} = useWorkspace();
  const queryClient = useQueryClient();
  const queryKey = alertKeys.lists;
  return useMutation({
    mutationFn: api.alerts.markRead,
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
