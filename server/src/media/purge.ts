import {sql, type RawBuilder} from 'kysely';
import {secondsAfter} from '../clock';
import type {Db} from '../db/database';
import {stopAwaiting} from './fullSize';

/** A device that comes back later than this is told `media_missing`, and uploads again. */
const GRACE_SECONDS = 7 * 24 * 3600;
const BATCH = 200;

/** Deletes uploads that no record came to hold, and answers how many. Each upload is looked at once. */
export function purgeUnusedMedia(db: Db, now: Date): Promise<number> {
  return deleteUnheld(
    db,
    sql`created_at < ${secondsAfter(now, -GRACE_SECONDS)}`,
  );
}

/** Deletes those of the chosen images that no record holds, and answers how many. */
export async function deleteUnheld(
  db: Db,
  isChosen: RawBuilder<boolean>,
): Promise<number> {
  let total = 0;
  for (;;) {
    const {reviewed, deleted} = await db
      .transaction()
      .execute(transaction => reviewBatch(transaction, isChosen));
    total += deleted;
    if (reviewed < BATCH) return total;
  }
}

/** Gives up on each full size of which nothing has come for a week. */
export async function purgeAbandonedParts(db: Db, now: Date): Promise<void> {
  const heardBefore = secondsAfter(now, -GRACE_SECONDS).toISOString();
  for (let found = BATCH; found === BATCH;) {
    found = await db.transaction().execute(async transaction => {
      const due = await transaction
        .selectFrom('media')
        .select('key')
        .where('awaitedSince', '<', heardBefore)
        .limit(BATCH)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      const keys = due.map(({key}) => key);
      if (keys.length > 0) await stopAwaiting(transaction, keys);
      return keys.length;
    });
  }
}

async function reviewBatch(
  transaction: Db,
  isChosen: RawBuilder<boolean>,
): Promise<{reviewed: number; deleted: number}> {
  // Locked in a statement of its own, so the next one sees every record that claimed one of them.
  const due = await transaction
    .selectFrom('media')
    .select('key')
    .where(({not, ref}) => not(ref('kept')))
    .where(isChosen)
    .orderBy('createdAt')
    .limit(BATCH)
    .forUpdate()
    .skipLocked()
    .execute();
  if (due.length === 0) return {reviewed: 0, deleted: 0};
  const keys = due.map(({key}) => key);

  const {numDeletedRows} = await transaction
    .deleteFrom('media')
    .where('key', 'in', keys)
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('submissionMedia')
            .select('mediaKey')
            .whereRef('mediaKey', '=', 'media.key'),
        ),
      ),
    )
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('media')
    .set({kept: true})
    .where('key', 'in', keys)
    .execute();
  return {reviewed: keys.length, deleted: Number(numDeletedRows)};
}
