import {
  createOrgChart,
  type RoleHolder,
  type Submission,
  type Task,
  type Unit,
} from '@crewline/domain';
import {replaceEqualDeep, type Query} from '@tanstack/query-core';
import {isRefusal} from '../../api/http/apiError';
import {ignore, stopAll} from '../../api/store';
import type {Unsubscribe} from '../../device/ports';
import {mayRead} from '../../lib/understood';
import type {Session} from '../people/session';
import {isUnder, keys} from './keys';
import type {Cache} from './queries';
import type {Refresh} from './refresher';
import {tasksIn} from './tasks';

interface Scope {
  units: Unit[];
  me: RoleHolder;
}

/** A new role's part of the tree has not been fetched yet. */
function treeLags({units, me}: Scope): boolean {
  return me.roles.some(
    ({unitId}) => unitId !== null && !units.some(({id}) => id === unitId),
  );
}

/** Takes records out of the cache once a changed tree, a changed role or a 403 shows that they are no longer mine to read. */
export function dropUnreadable(
  {queryClient, records}: Cache,
  refresh: Refresh,
  session: Session,
): Unsubscribe {
  let scope = readScope();

  function readScope(): Scope | undefined {
    const units = queryClient.getQueryData<Unit[]>(keys.units);
    const state = session.get();
    if (!units || state.status !== 'signedIn') return undefined;
    const {memberId: id, roles} = state.membership;
    return {units, me: {id, roles}};
  }

  function dropTasks(isLost: (task: Task) => boolean): void {
    void queryClient.resetQueries({
      queryKey: keys.tasks,
      predicate: query => tasksIn(query).some(isLost),
    });
  }

  function drop(isLost: (record: Submission) => boolean): void {
    const ids = records.drop(isLost);
    if (ids.length === 0) return;
    void queryClient.resetQueries({
      queryKey: keys.histories,
      predicate: ({queryKey, state}) =>
        state.data !== undefined && ids.includes(String(queryKey.at(-1))),
    });
    queryClient.removeQueries({queryKey: keys.media, type: 'inactive'});
    dropTasks(({record}) => ids.some(id => id === record?.id));
    // Roles and tree arrive apart, so the server has the last word.
    refresh({queryKey: keys.lists});
  }

  function dropOutside({units, me}: Scope): void {
    const chart = createOrgChart(units, []);
    drop(record => !mayRead(chart, me, record));
    // A task names its record, which the device may never have held.
    dropTasks(({record, unitId: originUnitId, ownerId}) => {
      if (!record || ownerId === me.id) return false;
      const place = {...record, originUnitId, authorId: ''};
      return !mayRead(chart, me, records.get().get(record.id) ?? place);
    });
  }

  /** For records that come after the change: in a late reply, or stored by another tab. */
  function checkAgain(): void {
    if (scope && !treeLags(scope)) dropOutside(scope);
  }

  function checkScope(): void {
    const before = scope;
    scope = replaceEqualDeep(before, readScope());
    if (scope) dropOutside(scope);
    if (scope === before) return;
    const queryKey = keys.submissions;
    for (const {promise} of queryClient.getQueryCache().findAll({queryKey}))
      promise?.then(checkAgain, ignore);
  }

  function onDenied(query: Query): void {
    const {queryKey} = query;
    if (isUnder(queryKey, keys.histories)) {
      query.setState({data: undefined});
      drop(record => record.id === queryKey.at(-1));
      refresh({queryKey: keys.units});
    }
    if (isUnder(queryKey, keys.taskDetails)) query.setState({data: undefined});
    if (!isUnder(queryKey, keys.me)) refresh({queryKey: keys.me});
  }

  checkAgain();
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
