import * as z from 'zod';
import {parseJson, sameJson} from '../../../api/json';
import type {Device, KeyValueStore} from '../../../device/ports';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Each id in anyone's records, whichever release wrote them. Null when a damaged one may have lost some. */
async function idsStored(
  storage: KeyValueStore,
  keys: string[],
): Promise<string[] | null> {
  const ids: string[] = [];
  for (const key of keys) {
    const text = await storage.get(key);
    if (text === null) return null;
    if (key.startsWith('member/') && parseJson(z.any(), text) === undefined)
      return null;
    ids.push(...(text.match(UUID) ?? []));
  }
  return ids;
}

/**
 * Removes the files that the app copied and then ended before it could save their draft. In any doubt
 * it leaves them for the next start. Call it before a form can be open, since a form holds files
 * that storage does not know of yet.
 */
export async function removeStrayFiles({
  files,
  storage,
  instances,
}: Pick<Device, 'files' | 'storage' | 'instances'>): Promise<void> {
  const fileIds = await files.ids();
  // Another tab may have such a form.
  if (fileIds.length === 0 || !(await instances.isAlone())) return;

  const keys = (await storage.keys()).sort();
  const stored = await idsStored(storage, keys);
  // A draft that became a report meanwhile could have been missed under both keys.
  if (!stored || !sameJson(keys, (await storage.keys()).sort())) return;

  const held = new Set(stored);
  // A small copy is named after its photo.
  const stray = fileIds.filter(name =>
    name.match(UUID)?.every(id => !held.has(id)),
  );
  await Promise.all(stray.map(id => files.remove(id)));
}
