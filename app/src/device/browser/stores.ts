import {del, get, keys, promisifyRequest, set, type UseStore} from 'idb-keyval';
import type {KeyValueStore, Remembered} from '../ports';

/** How browsers fail on a connection that they have closed, often with no `close` event. */
const LOST_CONNECTION = ['InvalidStateError', 'UnknownError', 'AbortError'];
/** Chromium also refuses a new one for a moment, while it erases the site's data. */
const RETRY_GAPS_MS = [0, 100, 1000];

/** With `strict` durability a write resolves once it is on disk, so it outlives a flat battery. */
export function openStore(
  name: string,
  durability: IDBTransactionDurability,
  remembered: ReadonlySet<Remembered> = new Set(),
): UseStore {
  let connection: Promise<IDBDatabase> | undefined;

  function connect(): Promise<IDBDatabase> {
    const request = indexedDB.open(`crewline-${name}`);
    // In the transaction that makes the store, so that nobody ever reads an erased one as empty.
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore(name);
      for (const entries of remembered)
        for (const [key, value] of entries()) store.put(value, key);
    };
    const opening = promisifyRequest(request);
    opening.then(
      db => db.addEventListener('close', reopen),
      () => drop(opening),
    );
    return opening;
  }

  function drop(lost: Promise<IDBDatabase>): void {
    if (connection === lost) connection = undefined;
  }

  /** At once, since the page may be closed before it next needs the store. */
  function reopen(): void {
    if (remembered.size > 0) keys(withStore).catch(() => undefined);
  }

  const tryOnce: UseStore = async (mode, task) => {
    const used = (connection ??= connect());
    const db = await used;
    try {
      return await task(
        db.transaction(name, mode, {durability}).objectStore(name),
      );
    } catch (error) {
      if (isLostConnection(error)) {
        db.close();
        drop(used);
      }
      throw error;
    }
  };

  // Each task is one read or one whole write, so it is safe to repeat.
  const withStore: UseStore = async (mode, task) => {
    for (const gapMs of RETRY_GAPS_MS) {
      try {
        return await tryOnce(mode, task);
      } catch (error) {
        if (!isLostConnection(error)) throw error;
        await new Promise(resolve => setTimeout(resolve, gapMs));
      }
    }
    return tryOnce(mode, task);
  };
  return withStore;
}

function isLostConnection(error: unknown): boolean {
  return error instanceof DOMException && LOST_CONNECTION.includes(error.name);
}

export function openKeyValueStore(
  name: string,
  durability: IDBTransactionDurability,
): KeyValueStore {
  const remembered = new Set<Remembered>();
  const store = openStore(name, durability, remembered);
  return {
    get: async key => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: key => del(key, store),
    keys: () => keys<string>(store),
    putBackIfErased(entries) {
      remembered.add(entries);
      return () => void remembered.delete(entries);
    },
  };
}
