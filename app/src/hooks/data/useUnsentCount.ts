import {useCallback, useSyncExternalStore} from 'react';
import {useWorkspace} from '../../contexts/WorkspaceContext';

/** What I have queued on this device, in all my organisations. Null while an outbox has not been read. */
export function useUnsentCount(): number | null {
  const {outboxes} = useWorkspace();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = outboxes.map(each => each.subscribe(onChange));
      return () => stops.forEach(stop => stop());
    },
    [outboxes],
  );
  return useSyncExternalStore(subscribe, () => {
    const views = outboxes.map(each => each.get());
    return views.every(({status}) => status === 'ready')
      ? views.reduce((sum, {count}) => sum + count, 0)
      : null;
  });
}
