import {hash} from 'node:crypto';
import type {FullSize} from '@crewline/domain';
import {sql} from 'kysely';
import {recordSignal, taskSignal} from '../alerts/occasions';
import type {Db} from '../db/database';
import {sendSignals} from '../db/signals';
import {ApiError, notFound} from '../http/errors';
import {prepareImage} from './prepareImage';
import {chargeUpload, IS_HELD} from './uploadLimits';

/** Bounds the rows that one image can take. */
const SHORTEST_PART_BYTES = 1024;

export async function readFullSize(db: Db, key: string): Promise<FullSize> {
  const row = await db
    .selectFrom('media')
    .select(['onlySmall', 'fullBytes', 'fullSha256'])
    .select(
      sql<number>`(
        select coalesce(max(start + length(part.bytes)), 0)
        from media_parts part where media_key = key
      )`.as('inParts'),
    )
    .where('key', '=', key)
    .executeTakeFirst();
  if (!row?.fullBytes || !row.fullSha256) throw notFound('full size');
  const {onlySmall, inParts, fullBytes: bytes, fullSha256: sha256} = row;
  return {key, bytes, sha256, received: onlySmall ? inParts : bytes};
}

async function tellReaders(db: Db, keys: string[]): Promise<void> {
  const tasks = sql<{id: string; owner: string}[] | null>`(
    select jsonb_agg(jsonb_build_object('id', id, 'owner', owner_id)) from tasks
    where submission_id = submissions.id
      and exists (select from task_events where task_id = tasks.id and photo_keys && ${keys})
  )`;
  const records = await db
    .selectFrom('submissionMedia')
    .innerJoin('submissions', 'submissions.id', 'submissionId')
    .select(['id', 'orgId', 'authorId', 'originUnitId', 'unitId'])
    .select(tasks.as('tasks'))
    .distinct()
    .where('mediaKey', 'in', keys)
    .execute();
  await sendSignals(
    db,
    records.flatMap(record => [
      recordSignal('submission.media', record),
      ...(record.tasks ?? []).map(({id, owner}) =>
        taskSignal(id, [owner], record),
      ),
    ]),
  );
}

/** Drops these images' parts, and stops promising readers a full size. One that comes later is still taken. */
export async function stopAwaiting(
  transaction: Db,
  keys: string[],
): Promise<void> {
  await transaction
    .updateTable('media')
    .set({awaitedSince: null})
    .where('key', 'in', keys)
    .execute();
  await transaction
    .deleteFrom('mediaParts')
    .where('mediaKey', 'in', keys)
    .execute();
  await tellReaders(transaction, keys);
}

/** Puts the whole in the small copy's place, cleaned like any upload. */
async function join(
  transaction: Db,
  {key, sha256}: FullSize,
  sender: {orgId: string; uploaderId: string; at: Date},
): Promise<void> {
  const parts = await transaction
    .selectFrom('mediaParts')
    .select('bytes')
    .where('mediaKey', '=', key)
    .orderBy('start')
    .execute();
  await stopAwaiting(transaction, [key]);

  const file = Buffer.concat(parts.map(({bytes}) => bytes));
  if (hash('sha256', file) !== sha256) {
    throw new ApiError(
      'wrong_image',
      'The parts are not the image that was declared with the small copy.',
    );
  }
  const image = await prepareImage(file, sender.orgId);
  const growth = image.bytes.length - file.length;
  if (growth > 0) await chargeUpload(transaction, {...sender, bytes: growth});
  await transaction
    .updateTable('media')
    .set(({ref}) => ({...image, small: ref('bytes'), onlySmall: false}))
    .where('key', '=', key)
    .execute();
}

/** A part that does not begin where the others end changes nothing, and the answer says where that is. */
export async function addPart(
  db: Db,
  key: string,
  part: {start: number; bytes: Buffer},
  now: Date,
): Promise<FullSize> {
  const outcome = await db.transaction().execute(async transaction => {
    // Locked in a statement of its own, so the next one sees a part that came at the same moment.
    const before = await transaction
      .selectFrom('media')
      .select(['orgId', 'uploaderId', 'awaitedSince', IS_HELD.as('isHeld')])
      .where('key', '=', key)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('image'));
    const sender = {...before, at: now};
    const full = await readFullSize(transaction, key);
    if (part.start !== full.received || full.received === full.bytes)
      return full;

    const left = full.bytes - full.received;
    const {length} = part.bytes;
    if (length > left || length < Math.min(left, SHORTEST_PART_BYTES)) {
      throw new ApiError(
        'malformed',
        `${left} bytes are left to send, and only the last part can be under 1,024.`,
      );
    }
    await chargeUpload(transaction, {...sender, bytes: length});
    await transaction
      .insertInto('mediaParts')
      .values({mediaKey: key, ...part})
      .execute();
    const after = {...full, received: full.received + length};

    if (length < left) {
      await transaction
        .updateTable('media')
        .set({awaitedSince: now})
        .where('key', '=', key)
        .execute();
      if (!before.awaitedSince) await tellReaders(transaction, [key]);
      return after;
    }
    return join(transaction, full, sender).then(
      () => after,
      // A refusal is thrown after the commit, so that the bad parts stay dropped.
      (error: unknown) =>
        error instanceof ApiError ? error : Promise.reject(error),
    );
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
