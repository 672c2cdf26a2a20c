import type {Query, QueryClient, QueryKey} from '@tanstack/query-core';
import {mayPass} from '../../api/http/apiError';
import type {Live, LiveEvent} from '../../api/live/createLive';
import type {Cancel, Runtime} from '../../api/runtime';
import {stopAll} from '../../api/store';
import {isUnder, keys} from './keys';
import type {Refresh} from './refresher';
import {tasksIn} from './tasks';

const POLL_MS = 30_000;
/** Time for `/live` to connect, since that fetches less than a poll. */
const CONNECT_MS = 3000;
const DELIVERIES_SETTLE_MS = 3000;

/** These change only with the organisation's revision. */
const REVISED = [
  keys.me,
  keys.organisation,
  keys.templates,
  keys.members,
  keys.alertRules,
];

const isUnanswered = ({state}: Query): boolean => mayPass(state.error);

/** Keeps the cache in step: by `/live` while it is up, and by polling while it is down. */
export function followServer(
  queryClient: QueryClient,
  refresh: Refresh,
  live: Live,
  runtime: Runtime,
): {pollSoon(): void; stop(): void} {
  const {lists, count, history, alerts} = keys;
  let cancelPoll = runtime.after(POLL_MS, poll);
  let cancelSettling: Cancel | null = null;
  /** Forgotten when what is held may have moved on, since a failover can bring the same one back. */
  let revision: string | undefined;
  const answers = new WeakMap<Query, unknown>();

  function refreshKeys(...chosen: QueryKey[]): void {
    for (const queryKey of chosen) refresh({queryKey});
  }

  /** Asks again for whatever may have changed. An image never does. */
  function refreshAll(newRevision?: string): void {
    const unrevised = newRevision !== undefined && newRevision === revision;
    revision = newRevision;
    refresh({
      predicate(query) {
        if (isUnder(query.queryKey, keys.media)) return isUnanswered(query);
        const same = unrevised && isUnder(query.queryKey, ...REVISED);
        return !same || query.state.isInvalidated;
      },
    });
  }

  function poll(): void {
    cancelPoll = runtime.after(POLL_MS, poll);
    if (live.get() === 'live') refresh({predicate: isUnanswered});
    else refreshAll();
  }

  function onEvent(event: LiveEvent): void {
    switch (event.type) {
      case 'submission.created':
        return refreshKeys(lists, count);
      case 'submission.status':
        // A task says where its record stands, which decides who may change it.
        refresh({
          queryKey: keys.tasks,
          predicate: query =>
            tasksIn(query).some(
              ({record}) => record?.id === event.submissionId,
            ),
        });
        return refreshKeys(history(event.submissionId), lists, count, alerts);
      case 'submission.tasks':
        return refreshKeys(history(event.submissionId), lists);
      case 'task.changed':
        return refreshKeys(
          keys.task(event.taskId),
          keys.taskLists,
          keys.taskCount,
        );
      case 'submission.comment':
        // It adds words to search for, ends a quiet spell, and can make a filed check wait.
        return refreshKeys(history(event.submissionId), lists, count);
      case 'submission.media':
        return refreshKeys(history(event.submissionId));
      case 'submission.alerts':
        // These come in runs, and change nothing in a list but "overdue".
        cancelSettling ??= runtime.after(DELIVERIES_SETTLE_MS, () => {
          cancelSettling = null;
          refreshKeys(lists, keys.alertLists, keys.deliveries);
        });
        return refreshKeys(history(event.submissionId));
      case 'alert.delivered':
        return refreshKeys(alerts);
      case 'organisation.changed':
        return refreshAll(event.revision);
      case 'refetch':
        // A refetch begun on the dead link would hold the new one up until it timed out.
        if (!event.isFirstTry)
          void queryClient.cancelQueries({
            predicate: ({queryKey, state}) =>
              state.data !== undefined || isUnder(queryKey, keys.searches),
          });
        return refreshAll(event.revision);
    }
  }

  const stopListening = stopAll([
    live.onEvent(onEvent),
    queryClient.getQueryCache().subscribe(({type, query}) => {
      if (type !== 'updated' || !isUnder(query.queryKey, ...REVISED)) return;
      const {data} = query.state;
      if ((answers.get(query) ?? data) !== data) revision = undefined;
      answers.set(query, data);
    }),
  ]);
  return {
    pollSoon() {
      cancelPoll();
      cancelPoll = runtime.after(CONNECT_MS, poll);
    },
    stop() {
      stopListening();
      cancelPoll();
      cancelSettling?.();
    },
  };
}
