import {useMutation} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useErrorWords} from '../words/useErrorWords';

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
