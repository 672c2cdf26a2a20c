import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import {Linking} from 'react-native';
import {TAB_PATHS, withTabsInRecord, withTabsUnderRecord} from './listAddress';
import {
  ENTRANCES,
  type Destination,
  type RouteName,
  type RouteParams,
} from './routes';

const SCHEME = 'crewline://';

const PATHS: PathConfigMap<RouteParams> = {
  SignIn: 'sign-in',
  People: 'people',
  ChoosePin: 'pin',
  AcceptInvite: 'invite/:code?',
  ChooseOrganisation: 'organisations',
  Tabs: {screens: TAB_PATHS},
  FillForm: 'forms/:templateId/:draftId?',
  Outbox: 'outbox',
  Submission: 'submissions/:id',
  Tasks: 'tasks',
  Task: 'tasks/:id',
  Profile: 'profile',
  Trends: 'trends',
  Admin: 'admin',
  Units: 'admin/units',
  Unit: 'admin/units/:id',
  Members: 'admin/members',
  Member: 'admin/members/:id',
  Forms: 'admin/forms',
  FormBuilder: 'admin/forms/:id',
  AlertRules: 'admin/alert-rules',
  AlertRule: 'admin/alert-rules/:id',
  Deliveries: 'admin/deliveries',
};

/** An invite opens even for an account that has no organisation left, but a PIN comes first. */
export function opensOver(
  firstScreen: RouteName,
  {name}: Destination,
): boolean {
  return (
    firstScreen === 'Tabs' ||
    (name === 'AcceptInvite' && firstScreen !== 'ChoosePin')
  );
}

/** A phone gets links to any server. An invite's link keeps its server, to be confirmed on that screen. */
function asAppLink(url: string): string {
  const [, server, path] =
    /^(https?:\/\/[^/?#]+)\/(app\/[^?#]*)/i.exec(url) ?? [];
  if (!server || !path) return url;
  return (
    SCHEME +
    path +
    (path.startsWith('app/invite/')
      ? `?server=${encodeURIComponent(server)}`
      : '')
  );
}

/** A shared browser's history would show the next person what was searched for. */
function withoutSearch(address: string): string {
  const [path = '', query = ''] = address.split('?');
  const others = query
    .split('&')
    .filter(pair => pair && !pair.startsWith('q='));
  return others.length > 0 ? `${path}?${others.join('&')}` : path;
}

/** `firstScreen` goes under a linked screen, so Back always works. A link that needs a sign-in goes to `hold`. */
export function createLinking(
  firstScreen: RouteName,
  hold: (destination: Destination) => void,
  launch: {link?: string} | null,
  isLink: () => boolean,
  isShared: boolean,
): LinkingOptions<RouteParams> {
  return {
    prefixes: [SCHEME],
    config: {path: 'app', initialRouteName: firstScreen, screens: PATHS},

    getPathFromState(state, config) {
      const path = getPathFromState(withTabsInRecord(state), config);
      return isShared ? withoutSearch(path) : path;
    },
    getStateFromPath(path, config) {
      if (!isLink()) return {routes: [{name: firstScreen}]};
      const named = getStateFromPath(path, config);
      const state = named && withTabsUnderRecord(named);
      const target = state?.routes.at(-1) as Destination | undefined;
      if (!target || ENTRANCES.some(name => name === target.name))
        return undefined;
      if (opensOver(firstScreen, target)) return state;
      hold(target);
      return undefined;
    },

    // Phones only: in a browser React Navigation reads the address bar.
    async getInitialURL() {
      const url = launch && (launch.link ?? (await Linking.getInitialURL()));
      return url && asAppLink(url);
    },
    subscribe(open) {
      const subscription = Linking.addEventListener('url', ({url}) =>
        open(asAppLink(url)),
      );
      return () => subscription.remove();
    },
  };
}
