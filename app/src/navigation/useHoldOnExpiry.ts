import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {useHeldLink} from './HeldLinkContext';
import {useSession} from '../contexts/SessionContext';
import type {Destination, RouteParams} from './routes';

/** The app opens a link before it learns that the sign-in has ended. The link is kept for the next one. */
export function useHoldOnExpiry(
  navigator: NavigationContainerRef<RouteParams>,
): void {
  const {session} = useSession();
  const held = useHeldLink();
  useEffect(() => {
    if (session.get().status === 'signedOut') return;
    return session.subscribe(() => {
      const state = session.get();
      if (
        state.status !== 'signedOut' ||
        !state.expired ||
        !navigator.isReady()
      )
        return;
      const {name, params} = navigator.getCurrentRoute() ?? {};
      if (name === 'Submission' || name === 'AcceptInvite')
        held.destination = {name, params} as Destination;
    });
  }, [session, held, navigator]);
}
