import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Route,
} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../contexts/DeviceContext';
import {useSession} from '../contexts/SessionContext';
import {useIsShared} from '../hooks/data/useAccount';
import {useHeldLink} from './HeldLinkContext';
import {dotted} from '../lib/lists';
import {createLinking, opensOver} from './linking';
import type {Destination, Entrance, RouteParams} from './routes';
import {sectionOf} from './sections';
import {useHoldPlace} from './useHoldPlace';
import {useNavigationTheme} from './useNavigationTheme';

type FirstScreen = Entrance | 'Tabs';

function stackOf(
  firstScreen: FirstScreen,
  top: Destination = {name: firstScreen},
): InitialState {
  return {
    routes: top.name === firstScreen ? [top] : [{name: firstScreen}, top],
  };
}

/** Mount it under a new key for each person and organisation, so that no screen outlives them. */
export function AppNavigator({
  firstScreen,
  children,
}: {
  firstScreen: FirstScreen;
  children: ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const theme = useNavigationTheme();
  const held = useHeldLink();
  const navigator = useNavigationContainerRef<RouteParams>();
  const {kind, wasReopened, launchLink} = useDevice();
  const {state} = useSession();
  const isShared = useIsShared();
  const memberId = state.status === 'signedIn' ? state.membership.memberId : '';
  useHoldPlace(navigator);

  // The address bar can still hold the last person's screen, and so can a shared browser's history. Neither is a link to follow.
  // Nor is the address of a tab that was put to sleep on Sign in, holding a link, while its person signed in elsewhere.
  const isOldAddress = isShared || (firstScreen === 'Tabs' && held.destination);
  const [isLaunch] = useState(!held.launched && !(wasReopened && isOldAddress));
  const followsAddress = useRef(isLaunch);
  const [linking] = useState(() =>
    createLinking(
      firstScreen,
      link => (held.destination = link),
      isLaunch ? {link: launchLink} : null,
      () => followsAddress.current,
      isShared,
    ),
  );
  const [destination] = useState(() => {
    const wanted = held.destination ?? held.places.get(memberId);
    return wanted && opensOver(firstScreen, wanted) ? wanted : undefined;
  });
  const [initialState] = useState(
    isLaunch ? undefined : stackOf(firstScreen, destination),
  );

  // Only the section: a shared browser's history must not name anyone's reports.
  function titleOf(route: Route<string> | undefined): string {
    const section =
      route?.name === 'Outbox' ? 'Outbox' : route && sectionOf(route);
    return dotted(section && t(`tabs.${section}`), t('appName'));
  }

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{formatter: (_options, route) => titleOf(route)}}
      onReady={() => {
        held.launched = true;
        followsAddress.current = !(isShared && kind === 'browser');
        if (firstScreen === 'Tabs') held.places.delete(memberId);
        if (destination && (firstScreen === 'Tabs' || !isLaunch))
          held.destination = undefined;
      }}>
      {children}
    </NavigationContainer>
  );
}
