import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {useHeldLink} from './HeldLinkContext';
import {useSession} from '../contexts/SessionContext';
import type {Destination, RouteName, RouteParams} from './routes';
import {sectionOf} from './sections';

const EDITORS: string[] = ['FormBuilder', 'AlertRule'] satisfies RouteName[];

/** Keeps the open screen for someone who is put out by a lock, by another organisation's link, or by the end of their sign-in. */
export function useHoldPlace(
  navigator: NavigationContainerRef<RouteParams>,
): void {
  const {session} = useSession();
  const held = useHeldLink();
  useEffect(() => {
    const mine = session.get();
    if (!('me' in mine)) return;
    return session.subscribe(() => {
      const state = session.get();
      const hasSwitched =
        state.status === 'signedIn' &&
        mine.status === 'signedIn' &&
        state.membership.orgId !== mine.membership.orgId;
      const top =
        navigator.isReady() &&
        navigator
          .getRootState()
          ?.routes.findLast(({name}) => !hasSwitched || EDITORS.includes(name));
      if (!top) return;
      const {name, params} = top;
      const place = {name, params} as Destination;
      // The app opens a link before it learns that the sign-in has ended.
      if (state.status === 'signedOut' && state.expired) {
        if (name === 'Submission' || name === 'AcceptInvite')
          held.destination = place;
      } else if (
        (hasSwitched || state.status === 'locked') &&
        mine.status === 'signedIn'
      ) {
        if (name !== 'Tabs' && sectionOf(top))
          held.places.set(mine.membership.memberId, place);
      }
    });
  }, [session, held, navigator]);
}
