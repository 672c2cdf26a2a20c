import type {
  NavigationAction,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import type {RouteName, RouteParams} from './routes';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<RouteParams>,
  Action
>;

const PARENTS: Partial<Record<string, RouteName>> = {
  Unit: 'Units',
  Member: 'Members',
  FormBuilder: 'Forms',
  AlertRule: 'AlertRules',
  Units: 'Admin',
  Members: 'Admin',
  Forms: 'Admin',
  AlertRules: 'Admin',
  Deliveries: 'Admin',
} satisfies Partial<Record<RouteName, RouteName>>;

/** Changes a stack so that neither the app's Back nor a browser's skips a screen. */
export function withEveryStep<Action extends NavigationAction>(
  stack: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const {routes, history = routes.map(({key}) => key)} = state;
      const top = routes.at(-1);

      // A screen that was opened by its address has nothing under it but the tabs.
      const parent = top?.path && PARENTS[top.name];
      if (action.type === 'GO_BACK' && parent && routes.length === 2) {
        const above = {key: `above-${top.key}`, name: parent, path: top.path};
        return {...state, routes: [...routes.slice(0, -1), above]};
      }

      const next = stack.getStateForAction(state, action, options);
      if (next?.stale !== false || action.type === 'RESET') return next;
      const growth = next.routes.length - routes.length;
      if (growth === 0) return next;
      const arrived = next.routes.at(-1)?.key;
      if (growth > 0) return {...next, history: [...history, arrived]};
      if (action.type !== 'NAVIGATE')
        return {...next, history: history.slice(0, growth)};
      // The menu closes screens, yet is a step forward. React Navigation adds a browser entry when `history`
      // grows. It undoes a growth of one with a plain Back, and a larger one by restoring the earlier screens.
      return {...next, history: [...history, top?.key, arrived]};
    },
  };
}
