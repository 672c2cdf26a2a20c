import type {QueryClient, QueryFilters, QueryKey} from '@tanstack/react-query';
import {isUnreachable} from '../../api/http/apiError';
import type {Live, LiveEvent} from '../../api/live/createLive';
import type {Cancel, Runtime} from '../../api/runtime';
import type {Unsubscribe} from '../../device/ports';
import {
  alertKeys,
  deliveryKeys,
  mediaKeys,
  organisationKeys,
  submissionKeys,
} from './keys';
import type {Refresh} from './refresher';

const POLL_MS = 30_000;
const DELIVERIES_SETTLE_MS = 3000;

function allBut(...roots: string[]): QueryFilters {
  return {predicate: ({queryKey}) => !roots.includes(String(queryKey[0]))};
}

/** An image never changes. */
export const EVERYTHING = allBut(...mediaKeys.all);
const UNANSWERED: QueryFilters = {
  predicate: ({state}) => isUnreachable(state.error),
};

/** Keeps the cache in step: by `/live` while it is up, and by polling while it is down. */
export function followServer(
  queryClient: QueryClient,
  refresh: Refresh,
  live: Live,
  runtime: Runtime,
): Unsubscribe {
  const {lists, count, detail} = submissionKeys;
  let cancelPoll = runtime.after(POLL_MS, poll);
  let cancelSettling: Cancel | null = null;

  function refreshKeys(...keys: QueryKey[]): void {
    for (const queryKey of keys) refresh({queryKey});
  }

  function poll(): void {
    cancelPoll = runtime.after(POLL_MS, poll);
    if (live.get() === 'live') return refresh(UNANSWERED);
    refresh(allBut(...mediaKeys.all, ...organisationKeys.all));
    // The unit tree can be large, so it is not asked for every time.
    refresh({queryKey: organisationKeys.all, stale: true});
  }

  function onEvent(event: LiveEvent): void {
    switch (event.type) {
      case 'submission.created':
        return refreshKeys(lists, count);
      case 'submission.status':
        return refreshKeys(
          detail(event.submissionId),
          lists,
          count,
          alertKeys.all,
        );
      case 'submission.comment':
        return refreshKeys(detail(event.submissionId));
      case 'submission.alerts':
        // These come in runs, and change nothing in a list but "overdue".
        cancelSettling ??= runtime.after(DELIVERIES_SETTLE_MS, () => {
          cancelSettling = null;
          refreshKeys(lists, deliveryKeys.all);
        });
        return refreshKeys(detail(event.submissionId));
      case 'alert.delivered':
        return refreshKeys(alertKeys.all);
      case 'organisation.changed':
        return refresh(EVERYTHING);
      case 'refetch':
        // A refetch begun on the dead link would hold the new one up until it timed out.
        void queryClient.cancelQueries({
          predicate: ({state}) => state.data !== undefined,
        });
        refresh({...UNANSWERED, queryKey: mediaKeys.all});
        return refresh(EVERYTHING);
    }
  }

  const stopListening = live.onEvent(onEvent);
  return () => {
    stopListening();
    cancelPoll();
    cancelSettling?.();
  };
}
