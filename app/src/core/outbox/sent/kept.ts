import * as z from 'zod';
import {parseJson} from '../../../api/json';
import type {Device} from '../../../device/ports';
import {itemSchema} from '../commands';

const KEPT_MS = 14 * 24 * 3600_000;
const UUID_LENGTH = 36;

/** What to send again if the server loses it. `id` is the record's, or for a change to a task its own. */
export const keptSchema = z.object({
  v: z.literal(1),
  id: z.string(),
  keptAtMs: z.number(),
  /** Once a report has been withdrawn, the withdrawal alone. */
  item: itemSchema,
  fileIds: z.array(z.string()),
});
export type Kept = z.infer<typeof keptSchema>;

export function hasExpired(sinceMs: number, nowMs: number): boolean {
  return nowMs - sinceMs > KEPT_MS;
}

type Disk = Pick<Device, 'storage' | 'files' | 'instances'>;
type Found = Pick<Kept, 'keptAtMs' | 'fileIds'> & {key: string};
const foundSchema = keptSchema.pick({keptAtMs: true, fileIds: true});

/** Anyone's on this device, oldest first. What cannot be understood counts as the oldest. */
async function findKept(
  {storage}: Disk,
  isChosen: (key: string) => boolean = () => true,
): Promise<Found[]> {
  const keys = (await storage.keys()).filter(
    key => /^member\/.+\/sent(\/|Check$)/.test(key) && isChosen(key),
  );
  const found = await Promise.all(
    keys.map(async key => {
      const kept = parseJson(foundSchema, (await storage.get(key)) ?? '');
      return {key, keptAtMs: 0, fileIds: [], ...kept};
    }),
  );
  return found.sort((a, b) => a.keptAtMs - b.keptAtMs);
}

/** It takes no lock, since the write that needs the room may hold one. */
async function drop(
  {storage, files, instances}: Disk,
  going: Found[],
): Promise<void> {
  if (going.length === 0) return;
  const unsent = (await storage.keys()).filter(key =>
    /\/(draft|outbox)\//.test(key),
  );
  const inUse = (await Promise.all(unsent.map(storage.get))).join();
  for (const {key, fileIds} of going) {
    await storage.remove(key);
    instances.announce(key);
    const free = fileIds.filter(
      id => !inUse.includes(id.slice(0, UUID_LENGTH)),
    );
    await Promise.allSettled(free.map(id => files.remove(id)));
  }
}

export async function dropKeptOf(disk: Disk, prefix: string): Promise<void> {
  await drop(disk, await findKept(disk, key => key.startsWith(prefix)));
}

/** For people whose sign-in ended and who have not come back. A running outbox sees to its own. */
export async function dropAbandoned(
  disk: Disk,
  running: {memberId: string}[],
  nowMs: number,
): Promise<void> {
  const found = await findKept(disk, key =>
    running.every(({memberId}) => !key.includes(memberId)),
  );
  await drop(
    disk,
    found.filter(({keptAtMs}) => hasExpired(keptAtMs, nowMs)),
  );
}

/** While the write fails, kept reports give way to it, whoever's they are. */
export async function makingRoom<Result>(
  disk: Disk,
  write: () => Promise<Result>,
): Promise<Result> {
  let oldestFirst: Found[] | undefined;
  // None goes at first, in case the fault was not a lack of room.
  for (let count = 0; ; count = count * 2 + 1) {
    try {
      return await write();
    } catch (error) {
      oldestFirst ??= await findKept(disk);
      if (oldestFirst.length === 0) throw error;
      await drop(disk, oldestFirst.splice(0, count));
    }
  }
}
