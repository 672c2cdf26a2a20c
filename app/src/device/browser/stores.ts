import {createStore, del, get, keys, set, type UseStore} from 'idb-keyval';
import type {KeyValueStore} from '../ports';

/** With `strict` durability a write resolves once it is on disk, so it outlives a flat battery. */
export function openStore(
  name: string,
  durability: IDBTransactionDurability,
): UseStore {
  const withStore = createStore(`crewline-${name}`, name);
  // idb-keyval keeps the connection open, but takes no transaction options.
  return (mode, task) =>
    withStore('readonly', ({transaction: {db}}) =>
      task(db.transaction(name, mode, {durability}).objectStore(name)),
    );
}

export function createKeyValueStore(store: UseStore): KeyValueStore {
  return {
    get: async key => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: key => del(key, store),
    keys: () => keys<string>(store),
  };
}

/** Asks the browser never to evict this site's storage. Some ask the person, so it waits for the first write. */
export function persistOnFirstWrite(store: UseStore): UseStore {
  let asked = false;
  return (mode, task) => {
    if (mode === 'readwrite' && !asked) {
      asked = true;
      navigator.storage.persist().catch(() => undefined);
    }
    return store(mode, task);
  };
}
