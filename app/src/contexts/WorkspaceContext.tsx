import type {Membership} from '@crewline/domain';
import {IsRestoringProvider, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {systemRuntime} from '../api/runtime';
import {createStore} from '../api/store';
import {useWatched} from '../hooks/data/useWatched';
import {createQueryClient} from '../core/cache/queryClient';
import {createWorkspace, type Workspace} from '../core/workspace';
import {useDevice} from './DeviceContext';
import {createRequiredContext} from './requiredContext';
import {useSession} from './SessionContext';

interface WorkspaceValue extends Pick<
  Workspace,
  'api' | 'outbox' | 'outboxes' | 'drafts' | 'live'
> {
  membership: Membership;
  /** The device's time in milliseconds, corrected by the last known server offset. */
  now(): number;
}

const [WorkspaceContext, useWorkspace] =
  createRequiredContext<WorkspaceValue>('workspace');
export {useWorkspace};

/** One workspace for as long as one member stays signed in, whatever else about them changes. */
function useMemberWorkspace(): Workspace | null {
  const device = useDevice();
  const {session, state} = useSession();
  const member = state.status === 'signedIn' ? state : null;
  const key = member && `${member.signIn.id}/${member.membership.memberId}`;
  const [held, setHeld] = useState<{
    key: string | null;
    workspace: Workspace | null;
  }>({key: null, workspace: null});
  if (held.key === key) return held.workspace;

  const workspace =
    member && createWorkspace(device, session, member, systemRuntime);
  setHeld({key, workspace});
  return workspace;
}

/**
 * Never remounts its children. A query hook stays with the client that it first saw, so whatever
 * uses one must be mounted under a key for the member.
 */
export function WorkspaceProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const {session, state} = useSession();
  const workspace = useMemberWorkspace();
  const [signedOut] = useState(() => ({
    queryClient: createQueryClient(),
    restoring: createStore(false),
  }));
  const {queryClient, restoring} = workspace ?? signedOut;
  const isRestoring = useWatched(restoring);

  useEffect(() => workspace?.start(), [workspace]);
  useEffect(() => {
    const watch = AppState.addEventListener('change', appState => {
      if (appState === 'active') workspace?.resume();
    });
    return () => watch.remove();
  }, [workspace]);

  const membership = state.status === 'signedIn' ? state.membership : null;
  const value = useMemo(() => {
    if (!workspace || !membership) return null;
    const {api, outbox, outboxes, drafts, live} = workspace;
    return {membership, api, outbox, outboxes, drafts, live, now: session.now};
  }, [workspace, membership, session]);

  return (
    <QueryClientProvider client={queryClient}>
      <IsRestoringProvider value={isRestoring}>
        <WorkspaceContext value={value}>{children}</WorkspaceContext>
      </IsRestoringProvider>
    </QueryClientProvider>
  );
}
