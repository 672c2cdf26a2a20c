import {useMutation} from '@tanstack/react-query';
import {useShallow} from 'zustand/react/shallow';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {RecordItem} from '../../core/outbox/commands';
import type {OutboxView} from '../../core/outbox/outboxView';
import {useErrorWords} from '../words/useErrorWords';
import {useWatched, useWatchedPart} from './useWatched';

export function useOutbox(): OutboxView {
  return useWatched(useWorkspace().outbox);
}

/** What I have done to a record that the server has not accepted, oldest first. */
export function usePending(recordId: string): RecordItem[] {
  return useWatchedPart(
    useWorkspace().outbox,
    useShallow(({byRecord}) => byRecord.get(recordId) ?? []),
  );
}

interface ItemRepairs {
  retry(): void;
  sendWithoutImages(): void;
  reopenAsDraft(open: (draftId: string) => void): void;
  discard(): Promise<void>;
  busy: boolean;
  error: string | undefined;
}

/** What can be done about an item of the outbox that needs attention. */
export function useRepairs(id: string): ItemRepairs {
  const {outbox} = useWorkspace();
  const words = useErrorWords();
  const {mutate, isPending, error} = useMutation({
    mutationFn: (repair: () => Promise<void>) => repair(),
  });
  return {
    retry: () => mutate(() => outbox.retry(id)),
    sendWithoutImages: () => mutate(() => outbox.sendWithoutImages(id)),
    reopenAsDraft: open =>
      mutate(async () => {
        const draftId = await outbox.reopenAsDraft(id);
        if (draftId) open(draftId);
      }),
    discard: () => outbox.discard(id),
    busy: isPending,
    error: error ? words.error(error) : undefined,
  };
}
