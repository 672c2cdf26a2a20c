import type * as z from 'zod';
import {parseJson} from '../api/json';
import {
  createEmitter,
  createStore,
  ignore,
  stopAll,
  type Watched,
} from '../api/store';
import type {Device, Unsubscribe} from '../device/ports';

/** `failed`: some or all of it could not be read, so there may be more than is shown. */
export type LoadStatus = 'loading' | 'ready' | 'failed';

/** An entry that cannot be understood, with what is left of it. Only its owner discards it. */
export interface Damaged {
  id: string;
  text: string;
}

/** Records under one key each, mirrored in memory. Storage is the truth: every change starts from it. */
export interface Collection<Value> {
  status: Watched<LoadStatus>;
  load(): Promise<void>;
  /** Follows other tabs. If the browser erases the site's data meanwhile, what is in memory is put back. */
  followOthers(): Unsubscribe;
  onChange(listener: (id: string) => void): Unsubscribe;
  get(id: string): Value | undefined;
  all(): Value[];
  damaged(): Damaged[];
  read(id: string): Promise<Value | undefined>;
  /** Asks storage, since memory can be a step behind another tab. Damaged entries are not tested. */
  holdsAny(test: (value: Value) => boolean): Promise<boolean>;
  /** `edit` answers with the new record, null to remove it, or undefined to leave it. */
  change(
    id: string,
    edit: (stored: Value | undefined) => Value | null | undefined,
  ): Promise<Value | undefined>;
  /** For a page that may be closing. It takes no turn, so follow it with a `change`. */
  setAtOnce(id: string, value: Value): void;
}

export function createCollection<Value>(
  {storage, instances}: Pick<Device, 'storage' | 'instances'>,
  prefix: string,
  schema: z.ZodType<Value>,
): Collection<Value> {
  const slots = new Map<string, {text: string; value: Value | undefined}>();
  const status = createStore<LoadStatus>('loading');
  const changes = createEmitter<string>();

  const get = (id: string): Value | undefined => slots.get(id)?.value;

  function mirror(id: string, text: string | null, known?: Value): void {
    if ((slots.get(id)?.text ?? null) === text) return;
    if (text === null) slots.delete(id);
    else slots.set(id, {text, value: known ?? parseJson(schema, text)});
    changes.emit(id);
  }

  const change: Collection<Value>['change'] = (id, edit) => {
    const key = prefix + id;
    return instances.exclusive(key, async () => {
      mirror(id, await storage.get(key));
      const next = edit(get(id));
      if (next === undefined) return get(id);
      const text = next && JSON.stringify(next);
      await (text ? storage.set(key, text) : storage.remove(key));
      mirror(id, text, next ?? undefined);
      instances.announce(key);
      return get(id);
    });
  };
  const read: Collection<Value>['read'] = id => change(id, () => undefined);

  async function storedIds(): Promise<string[]> {
    return (await storage.keys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  async function holdsAny(test: (value: Value) => boolean): Promise<boolean> {
    const ids = await storedIds();
    const values = await Promise.all(ids.map(read));
    if (values.some(value => value && test(value))) return true;
    // One that has gone since the keys were listed may have left a successor.
    return ids.some(id => !slots.has(id)) && holdsAny(test);
  }

  async function readEach(): Promise<LoadStatus> {
    const ids = new Set([...(await storedIds()), ...slots.keys()]);
    // One entry that cannot be read must not hide the others.
    const results = await Promise.allSettled([...ids].map(read));
    return results.some(result => result.status === 'rejected')
      ? 'failed'
      : 'ready';
  }

  return {
    status,
    get,
    read,
    holdsAny,
    change,
    setAtOnce(id, value) {
      storage.setAtOnce?.(prefix + id, JSON.stringify(value));
      instances.announce(prefix + id);
    },
    onChange: changes.on,
    load: () => readEach().then(status.set, () => status.set('failed')),
    followOthers: () =>
      stopAll([
        instances.onAnnounce(key => {
          if (key.startsWith(prefix))
            read(key.slice(prefix.length)).catch(() => status.set('failed'));
        }),
        storage.putBackIfErased?.(() =>
          [...slots].map(([id, {text}]) => [prefix + id, text]),
        ) ?? ignore,
      ]),
    all: () =>
      [...slots.values()]
        .map(({value}) => value)
        .filter(value => value !== undefined),
    damaged: () =>
      [...slots].flatMap(([id, {text, value}]) => (value ? [] : [{id, text}])),
  };
}
