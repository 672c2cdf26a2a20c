import type {KeyValueStore} from '../ports';

const PREFIX = 'crewline-storage/';

/**
 * A page that is closing cannot finish a write to IndexedDB, and can to `localStorage`. What is
 * written there stands in for the store's entry, in every tab, until that is next set or removed.
 */
export function withLastWrites(store: KeyValueStore): KeyValueStore {
  const lastWrite = (key: string): string | null =>
    localStorage.getItem(PREFIX + key);

  async function replace(
    key: string,
    write: () => Promise<void>,
  ): Promise<void> {
    const replaced = lastWrite(key);
    await write();
    if (lastWrite(key) === replaced) localStorage.removeItem(PREFIX + key);
  }

  return {
    ...store,
    get: async key => lastWrite(key) ?? store.get(key),
    set: (key, value) => replace(key, () => store.set(key, value)),
    remove: key => replace(key, () => store.remove(key)),
    async keys() {
      const standIns = Object.keys(localStorage)
        .filter(key => key.startsWith(PREFIX))
        .map(key => key.slice(PREFIX.length));
      return [...new Set([...standIns, ...(await store.keys())])];
    },
    setAtOnce(key, value) {
      try {
        localStorage.setItem(PREFIX + key, value);
      } catch {
        // It is full. The ordinary write that follows says so, if the page lives.
      }
    },
  };
}
