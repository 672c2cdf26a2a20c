import * as z from 'zod';
import {parseJson, sameJson} from '../../../api/json';
import type {Device, KeyValueStore} from '../../../device/ports';
import {keptSchema} from '../sent/kept';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const keptFilesSchema = keptSchema.pick({v: true, fileIds: true});

/** A sent report still names its full sizes, and holds only what it lists. Any other record may hold every id in it. */
function filesHeldBy(key: string, text: string): string[] {
  const kept = key.includes('/sent/') && parseJson(keptFilesSchema, text);
  return kept ? kept.fileIds : (text.match(UUID) ?? []);
}

/** By anyone's records, whichever release wrote them. Null when a damaged one may have lost some. */
async function filesHeld(
  storage: KeyValueStore,
  keys: string[],
): Promise<string[] | null> {
  const ids: string[] = [];
  for (const key of keys) {
    const text = await storage.get(key);
    if (text === null) return null;
    if (key.startsWith('member/') && parseJson(z.any(), text) === undefined)
      return null;
    ids.push(...filesHeldBy(key, text));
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
  const stored = await filesHeld(storage, keys);
  // A draft that became a report meanwhile could have been missed under both keys.
  if (!stored || !sameJson(keys, (await storage.keys()).sort())) return;

  const held = new Set(stored);
  // A small copy is named after its photo, and is held with it.
  const stray = fileIds.filter(
    name => !held.has(name) && name.match(UUID)?.every(id => !held.has(id)),
  );
  await Promise.all(stray.map(id => files.remove(id)));
}
