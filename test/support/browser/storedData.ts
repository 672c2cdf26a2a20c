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
