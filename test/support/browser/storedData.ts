import type {Page} from '@playwright/test';

type StoreName = 'storage' | 'files';
type Call =
  ['getAllKeys'] | ['get' | 'delete', string] | ['put', string, string];

/** One call on the app's IndexedDB, behind its back, as a failing device would make. */
export function callStore<Result>(
  page: Page,
  name: StoreName,
  ...call: Call
): Promise<Result> {
  return page.evaluate(
    async ([storeName, [method, ...values]]) => {
      const done = <Value>(request: IDBRequest<Value>): Promise<Value> =>
        new Promise((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      const db = await done(indexedDB.open(`crewline-${storeName}`));
      const store = db
        .transaction(storeName, 'readwrite')
        .objectStore(storeName);
      return done<Result>(Reflect.apply(store[method], store, values));
    },
    [name, call] as const,
  );
}

/** All that a browser holds, by store and key. A file's bytes are numbers. */
export type StoredData = Record<string, Record<string, unknown>>;

// As text, because tsx would add calls to its own helpers to a function.
const STORE_ACCESS = `
  const done = request => new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
  const open = async name => {
    const request = indexedDB.open('crewline-' + name);
    request.onupgradeneeded = () => request.result.createObjectStore(name);
    return (await done(request)).transaction(name, 'readwrite').objectStore(name);
  };`;

export function readStoredData(page: Page): Promise<StoredData> {
  return page.evaluate(`(async () => {
    ${STORE_ACCESS}
    const data = {storage: {}, cache: {}, secrets: {}, files: {}};
    for (const name in data) {
      const store = await open(name);
      for (const key of await done(store.getAllKeys())) {
        const value = await done(store.get(key));
        data[name][key] = value.bytes ? {...value, bytes: [...new Uint8Array(value.bytes)]} : value;
      }
    }
    return data;
  })()`);
}

export function writeStoredData(page: Page, data: StoredData): Promise<void> {
  return page.evaluate(`(async () => {
    ${STORE_ACCESS}
    for (const [name, values] of Object.entries(${JSON.stringify(data)})) {
      const store = await open(name);
      for (const [key, value] of Object.entries(values))
        await done(store.put(value.bytes ? {...value, bytes: new Uint8Array(value.bytes).buffer} : value, key));
    }
  })()`);
}
