import {IsRestoringProvider, QueryClientProvider} from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {AppState} from 'react-native';
import {createStore} from '../api/store';
import {createQueryClient} from '../core/cache/createCache';
import type {Core} from '../core/createCore';
import {SessionContext} from './SessionContext';
import {WorkspaceContext} from './WorkspaceContext';

/**
 * Never remounts its children. A query hook stays with the client that it first saw, so whatever
 * uses one must be mounted under a key for the member.
 */
export function CoreProvider({
  core,
  children,
}: {
  core: Core;
  children: ReactNode;
}): ReactNode {
  const {subscribe, get} = core.foreground;
  const {state, workspace} = useSyncExternalStore(subscribe, get);
  const [signedOut] = useState(() => ({
    cache: {queryClient: createQueryClient()},
    restoring: createStore(false),
  }));
  const {cache, restoring} = workspace ?? signedOut;
  const isRestoring = useSyncExternalStore(restoring.subscribe, restoring.get);

  useEffect(() => {
    core.resume();
    const watch = AppState.addEventListener('change', appState => {
      if (appState === 'active') core.resume();
    });
    return () => watch.remove();
  }, [core]);

  const session = useMemo(() => ({...core, state}), [core, state]);
  const membership = state.status === 'signedIn' ? state.membership : null;
  const {now} = core.session;
  const member = useMemo(
    () => (workspace && membership ? {...workspace, membership, now} : null),
    [workspace, membership, now],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={cache.queryClient}>
        <IsRestoringProvider value={isRestoring}>
          <WorkspaceContext value={member}>{children}</WorkspaceContext>
        </IsRestoringProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
