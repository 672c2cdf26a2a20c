import {useMemo} from 'react';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {OutboxEntry, OutboxView} from '../../core/outbox/outboxView';
import type {
  QueuedReport,
  QueuedResponse,
} from '../../core/outbox/storage/format';
import {useWatched, useWatchedPart} from './useWatched';

export function useOutbox(): OutboxView {
  return useWatched(useWorkspace().outbox);
}

export function useQueuedReport(
  id: string,
): OutboxEntry<QueuedReport> | undefined {
  return useWatchedPart(useWorkspace().outbox, ({reports}) =>
    reports.find(({item}) => item.id === id),
  );
}

/** My actions and comments on a record that the server has not accepted, oldest first. */
export function useQueuedResponses(
  recordId: string,
): OutboxEntry<QueuedResponse>[] {
  const {responses} = useOutbox();
  return useMemo(
    () => responses.filter(({item}) => item.record.id === recordId),
    [responses, recordId],
  );
}
