import type * as z from 'zod';
import {parseJson} from '../../../api/json';
import {createEmitter, createStore, type Watched} from '../../../api/store';
import type {Device, Unsubscribe} from '../../../device/ports';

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
  followOthers(): Unsubscribe;
  onChange(listener: (id: string) => void): Unsubscribe;
  get(id: string): Value | undefined;
  all(): Value[];
  damaged(): Damaged[];
  /** Ids of the records that hold this file. */
  holdersOf(fileId: string): readonly string[];
  read(id: string): Promise<Value | undefined>;
  /** `edit` answers with the new record, null to remove it, or undefined to leave it. */
  change(
    id: string,
    edit: (stored: Value | undefined) => Value | null | undefined,
  ): Promise<Value | undefined>;
}

interface CollectionParts<Value> extends Pick<Device, 'storage' | 'instances'> {
  prefix: string;
  schema: z.ZodType<Value>;
  filesOf(value: Value): string[];
}

export function createCollection<Value>({
  storage,
  instances,
  prefix,
  schema,
  filesOf,
}: CollectionParts<Value>): Collection<Value> {
  const slots = new Map<string, {text: string; value: Value | undefined}>();
  const holders = new Map<string, string[]>();
  const status = createStore<LoadStatus>('loading');
  const changes = createEmitter<string>();

  const get = (id: string): Value | undefined => slots.get(id)?.value;
  const holdersOf = (fileId: string): string[] => holders.get(fileId) ?? [];

  function mirror(id: string, text: string | null, known?: Value): void {
    const before = slots.get(id);
    if ((before?.text ?? null) === text) return;
    for (const fileId of before?.value ? filesOf(before.value) : []) {
      const others = holdersOf(fileId).filter(holder => holder !== id);
      if (others.length > 0) holders.set(fileId, others);
      else holders.delete(fileId);
    }
    if (text === null) {
      slots.delete(id);
    } else {
      const value = known ?? parseJson(schema, text);
      slots.set(id, {text, value});
      for (const fileId of value ? filesOf(value) : [])
        holders.set(fileId, [...holdersOf(fileId), id]);
    }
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

  async function readEach(): Promise<LoadStatus> {
    const stored = (await storage.keys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
    const ids = new Set([...stored, ...slots.keys()]);
    // One entry that cannot be read must not hide the others.
    const results = await Promise.allSettled([...ids].map(read));
    return results.some(result => result.status === 'rejected')
      ? 'failed'
      : 'ready';
  }

  return {
    status,
    get,
    holdersOf,
    read,
    change,
    onChange: changes.on,
    load: () => readEach().then(status.set, () => status.set('failed')),
    followOthers: () =>
      instances.onAnnounce(key => {
        if (key.startsWith(prefix))
          read(key.slice(prefix.length)).catch(() => status.set('failed'));
      }),
    all: () => [...slots.values()].flatMap(({value}) => (value ? [value] : [])),
    damaged: () =>
      [...slots].flatMap(([id, {text, value}]) => (value ? [] : [{id, text}])),
  };
}
