import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {systemRuntime} from '../api/runtime';
import {createSession, type Session} from '../core/people/createSession';
import type {SessionState} from '../core/people/sessionState';
import {ignore} from '../api/store';
import {useWatched} from '../hooks/data/useWatched';
import {clearOtherCaches} from '../core/cache/cachePersister';
import {useDevice} from './DeviceContext';
import {createRequiredContext} from './requiredContext';

const [SessionContext, useSession] = createRequiredContext<{
  session: Session;
  state: SessionState;
}>('session');
export {useSession};

export function SessionProvider({children}: {children: ReactNode}): ReactNode {
  const device = useDevice();
  const [session] = useState(() => createSession(device, systemRuntime));
  const state = useWatched(session);

  useEffect(() => session.start(), [session]);
  useEffect(() => {
    clearOtherCaches(device, session.get).catch(ignore);
  }, [device, session, state]);
  // The stored list of organisations may be old, and no workspace is there to refresh it.
  useEffect(() => {
    if (state.status === 'choosingOrganisation')
      session.refreshMe().catch(ignore);
  }, [session, state.status]);

  const value = useMemo(() => ({session, state}), [session, state]);
  return <SessionContext value={value}>{children}</SessionContext>;
}
