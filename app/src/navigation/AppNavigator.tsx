import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Route,
} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useHeldLink} from './HeldLinkContext';
import {dotted} from '../lib/lists';
import {createLinking} from './linking';
import type {Destination, RouteParams} from './routes';
import {sectionOf} from './sections';
import {useHoldOnExpiry} from './useHoldOnExpiry';
import {useNavigationTheme} from './useNavigationTheme';

type FirstScreen = 'SignIn' | 'ChooseOrganisation' | 'Tabs';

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
  useHoldOnExpiry(navigator);

  // After a sign-out the address bar still holds the last person's screen, which is not a link to follow.
  const holdsLinks = useRef(!held.launched);
  const [linking] = useState(() =>
    createLinking(
      firstScreen,
      destination => {
        if (holdsLinks.current) held.destination = destination;
      },
      !held.launched,
    ),
  );
  // An invite opens even for an account that has no organisation left.
  const [destination] = useState(
    firstScreen === 'Tabs' || held.destination?.name === 'AcceptInvite'
      ? held.destination
      : undefined,
  );
  const [initialState] = useState(
    held.launched ? stackOf(firstScreen, destination) : undefined,
  );

  // Only the section: a shared browser's history must not name anyone's reports.
  function titleOf(route: Route<string> | undefined): string {
    const section = route && sectionOf(route);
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
        holdsLinks.current = true;
        if (destination) held.destination = undefined;
      }}>
      {children}
    </NavigationContainer>
  );
}
