import {
  CommonActions,
  NavigationContainerRefContext,
  type InitialState,
} from '@react-navigation/native';
import {useContext} from 'react';
import type {TabParams} from './routes';

// The list's view and filters are the parameters of its tab. A record's address repeats them, and names
// the tab under it, so that a reload brings back the list beside it and the screen that Back leads to.

export const TAB_PATHS: Record<keyof TabParams, string> = {
  Home: 'home',
  NewForm: 'forms',
  Submissions: 'submissions',
  Alerts: 'alerts',
};

interface Routes {
  key?: string;
  index?: number;
  routes: readonly {
    key?: string;
    name: string;
    params?: object;
    state?: Routes;
  }[];
}

function routeNamed(
  state: Routes | undefined,
  name: string,
): Routes['routes'][number] | undefined {
  return state?.routes.find(route => route.name === name);
}

export function listParamsIn(state: Routes): object | undefined {
  return routeNamed(routeNamed(state, 'Tabs')?.state, 'Submissions')?.params;
}

/** Works from beside a record too, where the tab is covered. */
export function useSetListParams(): (
  params: NonNullable<TabParams['Submissions']>,
) => void {
  const root = useContext(NavigationContainerRefContext);
  return params => {
    const tabs = routeNamed(root?.getRootState(), 'Tabs')?.state;
    root?.dispatch({
      ...CommonActions.replaceParams(params),
      target: tabs?.key,
      source: routeNamed(tabs, 'Submissions')?.key,
    });
  };
}

/** For writing an address. */
export function withTabsInRecord(state: InitialState): InitialState {
  const record = state.routes.at(-1);
  const tabs = routeNamed(state, 'Tabs')?.state;
  if (record?.name !== 'Submission' || !tabs) return state;
  const name = tabs.routes[tabs.index ?? 0]?.name as keyof TabParams;
  const tab = name === 'Home' ? undefined : TAB_PATHS[name];
  const params = {...listParamsIn(state), ...record.params, tab};
  return {routes: [{name: record.name, params}]};
}

/** For reading one. */
export function withTabsUnderRecord(state: InitialState): InitialState {
  const record = state.routes.at(-1);
  if (record?.name !== 'Submission') return state;
  const {id, tab, ...list} = record.params as Record<string, string>;
  const [current = 'Home'] =
    Object.entries(TAB_PATHS).find(([, path]) => path === tab) ?? [];
  const routes = [...new Set([current, 'Submissions'])].map(name =>
    name === 'Submissions' ? {name, params: list} : {name},
  );
  return {
    routes: [
      {name: 'Tabs', state: {index: 0, routes}},
      {name: record.name, params: {id}},
    ],
  };
}
