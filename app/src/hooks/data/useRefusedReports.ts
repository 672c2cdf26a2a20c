import {
  holdsAnyRole,
  refusedReportSchema,
  type RefusedReport,
} from '@crewline/domain';
import {useEffect} from 'react';
import {isRefusal} from '../../api/http/apiError';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {listAt} from '../../core/cache/queries';
import {useList, useListChanges} from './useList';

const REFUSED = listAt('/refused-reports', refusedReportSchema, [
  'refusedReports',
]);

/** What deactivated members tried to send. There are none for anyone but an admin. */
export function useRefusedReports(): {
  refused: RefusedReport[];
  dismiss(id: string): Promise<void>;
} {
  const {membership, live} = useWorkspace();
  const isAdmin = holdsAnyRole(membership, ['admin']);
  const {data, refetch} = useList(REFUSED, isAdmin);
  const {remove} = useListChanges(REFUSED);

  useEffect(
    () =>
      live.onEvent(event => {
        if (
          event.type === 'submission.created' &&
          data?.some(({id}) => id === event.submissionId)
        )
          void refetch();
      }),
    [live, data, refetch],
  );

  return {
    refused: (isAdmin && data) || [],
    dismiss: id =>
      remove(id).catch(async (error: unknown) => {
        // Another admin got there first, or the report has arrived.
        if (!isRefusal(error, 'not_found')) throw error;
        await refetch();
      }),
  };
}
