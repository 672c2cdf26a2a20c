import {
  canRead,
  createOrgChart,
  type RoleHolder,
  type Submission,
  type Unit,
} from '@crewline/domain';
import {matchQuery, type Query, type QueryClient} from '@tanstack/react-query';
import {isRefusal} from '../../api/http/apiError';
import type {Watched} from '../../api/store';
import type {Unsubscribe} from '../../device/ports';
import {mediaKeys, meKey, organisationKeys, submissionKeys} from './keys';
import {editCached, mapPages, rowsOf, type Pages} from './pages';
import type {Refresh} from './refresher';

/** Takes records out of the cache once a changed tree, a changed role or a 403 shows that they are no longer mine to read. */
export function dropUnreadable(
  queryClient: QueryClient,
  refresh: Refresh,
  self: Watched<RoleHolder>,
): Unsubscribe {
  const cache = queryClient.getQueryCache();

  function drop(isLost: (record: Submission) => boolean): void {
    let dropped = false;
    for (const list of cache.findAll({queryKey: submissionKeys.lists})) {
      editCached<Pages<Submission>>(queryClient, list, data => {
        if (!rowsOf(data).some(isLost)) return data;
        dropped = true;
        return mapPages(data, rows => rows.filter(row => !isLost(row)));
      });
    }
    for (const {queryKey, state} of cache.findAll({
      queryKey: submissionKeys.details,
    })) {
      if (!state.data || !isLost(state.data as Submission)) continue;
      dropped = true;
      void queryClient.resetQueries({queryKey});
    }
    if (!dropped) return;
    queryClient.removeQueries({queryKey: mediaKeys.all, type: 'inactive'});
    // Roles and tree arrive apart, so the server has the last word.
    refresh({queryKey: submissionKeys.lists});
  }

  function checkScope(): void {
    const units = queryClient.getQueryData<Unit[]>(organisationKeys.units);
    if (!units) return;
    const chart = createOrgChart(units, []);
    const person = self.get();
    drop(record => !canRead(chart, person, record));
  }

  function onDenied(query: Query): void {
    if (matchQuery({queryKey: submissionKeys.details}, query)) {
      query.setState({data: undefined});
      drop(record => record.id === query.queryKey.at(-1));
      refresh({queryKey: organisationKeys.units});
    }
    if (!matchQuery({queryKey: meKey}, query)) refresh({queryKey: meKey});
  }

  const stopWatchingRoles = self.subscribe(checkScope);
  const stopWatchingCache = cache.subscribe(event => {
    if (event.type !== 'updated') return;
    const {action, query} = event;
    if (action.type === 'error' && isRefusal(action.error, 'access_denied'))
      onDenied(query);
    else if (
      action.type === 'success' &&
      matchQuery({queryKey: organisationKeys.units}, query)
    )
      checkScope();
  });
  return () => {
    stopWatchingRoles();
    stopWatchingCache();
  };
}
