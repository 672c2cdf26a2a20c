import type {DehydratedState} from '@tanstack/react-query';
import type {Persister} from '@tanstack/react-query-persist-client';
import type {SessionState} from '../people/sessionState';
import {ignore} from '../../api/store';
import type {Device} from '../../device/ports';
import {firstPageOnly} from './pages';

type CacheDevice = Pick<Device, 'cache' | 'instances'>;
type StoredQuery = DehydratedState['queries'][number];

const LOCK = 'cache';
/** Raise it when a cached reply changes its shape. Older caches are then cleared. */
const VERSION = 1;

export function cachePrefix(signInId: string, memberId: string): string {
  return `v${VERSION}/${signInId}/${memberId}/`;
}

/** Clears every cache but those of the present sign-in's memberships. */
export function clearOtherCaches(
  {cache, instances}: CacheDevice,
  presentState: () => SessionState,
): Promise<void> {
  return instances.exclusive(LOCK, async () => {
    const keys = await cache.keys();
    const state = presentState();
    if (!('serverUrl' in state)) return;
    const kept =
      'me' in state
        ? state.me.memberships.map(({memberId}) =>
            cachePrefix(state.signIn.id, memberId),
          )
        : [];
    const others = keys.filter(
      key => !kept.some(prefix => key.startsWith(prefix)),
    );
    await Promise.all(others.map(key => cache.remove(key)));
  });
}

/** One key a query, so that a save writes only what changed and one bad entry spoils no other. */
export function createCachePersister(
  {cache, instances}: CacheDevice,
  prefix: string,
  isOpen: () => boolean,
): Persister {
  const written = new Map<string, unknown>();

  function write(queries: StoredQuery[]): Promise<void> {
    return instances.exclusive(LOCK, async () => {
      if (!isOpen()) return;
      const gone = new Set(written.keys());
      for (const query of queries) gone.delete(prefix + query.queryHash);
      for (const key of gone)
        await cache.remove(key).then(() => written.delete(key), ignore);

      for (const query of queries) {
        const key = prefix + query.queryHash;
        const {data} = query.state;
        if (written.get(key) === data) continue;
        // A refetch that failed offline leaves the data as good as it was.
        const state = {
          ...query.state,
          data: firstPageOnly(data),
          status: 'success',
          error: null,
          fetchFailureReason: null,
          isInvalidated: true,
        };
        await cache
          .set(key, JSON.stringify({...query, state}))
          .then(() => written.set(key, data), ignore);
      }
    });
  }

  async function read(key: string): Promise<StoredQuery> {
    const query = JSON.parse((await cache.get(key)) ?? '') as StoredQuery;
    written.set(key, query.state.data);
    return query;
  }

  return {
    persistClient: ({clientState}) => write(clientState.queries),
    removeClient: () => write([]),
    async restoreClient() {
      const keys = await cache.keys().catch(() => []);
      const results = await Promise.allSettled(
        keys.filter(key => key.startsWith(prefix)).map(read),
      );
      const queries = results.flatMap(result =>
        result.status === 'fulfilled' ? [result.value] : [],
      );
      return {
        timestamp: Date.now(),
        buster: '',
        clientState: {queries, mutations: []},
      };
    },
  };
}
