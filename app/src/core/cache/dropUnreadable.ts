import {createOrgChart, type Submission, type Unit} from '@crewline/domain';
import type {Query} from '@tanstack/query-core';
import {isRefusal} from '../../api/http/apiError';
import {stopAll} from '../../api/store';
import type {Unsubscribe} from '../../device/ports';
import {mayRead} from '../../lib/understood';
import type {Session} from '../people/createSession';
import {isUnder, keys} from './keys';
import type {Cache} from './queries';
import type {Refresh} from './refresher';

/** Takes records out of the cache once a changed tree, a changed role or a 403 shows that they are no longer mine to read. */
export function dropUnreadable(
  cache: Cache,
  refresh: Refresh,
  session: Session,
): Unsubscribe {
  const {queryClient, records} = cache;

  function drop(isLost: (record: Submission) => boolean): void {
    const ids = records.drop(isLost);
    if (ids.length === 0) return;
    // Roles and tree arrive apart, so the server has the last word, and must give it in full.
    cache.etags = new WeakMap();
    void queryClient.resetQueries({
      queryKey: keys.histories,
      predicate: ({queryKey, state}) =>
        state.data !== undefined && ids.includes(String(queryKey.at(-1))),
    });
    queryClient.removeQueries({queryKey: keys.media, type: 'inactive'});
    refresh({queryKey: keys.lists});
  }

  function checkScope(): void {
    const units = queryClient.getQueryData<Unit[]>(keys.units);
    const state = session.get();
    if (!units || state.status !== 'signedIn') return;
    const chart = createOrgChart(units, []);
    const {memberId: id, roles} = state.membership;
    drop(record => !mayRead(chart, {id, roles}, record));
  }

  function onDenied(query: Query): void {
    const {queryKey} = query;
    if (isUnder(queryKey, keys.histories)) {
      query.setState({data: undefined});
      drop(record => record.id === queryKey.at(-1));
      refresh({queryKey: keys.units});
    }
    if (!isUnder(queryKey, keys.me)) refresh({queryKey: keys.me});
  }

  return stopAll([
    session.subscribe(checkScope),
    queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated') return;
      const {action, query} = event;
      if (action.type === 'error' && isRefusal(action.error, 'access_denied'))
        onDenied(query);
      else if (action.type === 'success' && isUnder(query.queryKey, keys.units))
        checkScope();
    }),
  ]);
}
