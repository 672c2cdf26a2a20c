import type {Checkpoint, SentCheck, SentCheckResult} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';

const MOST_IN_A_CHECKPOINT = 5000;

/** One pass over the author's index. Null when the span holds too many records to stand for. */
async function checkpointOver(
  db: Db,
  authorId: string,
  {fromMs, toMs}: Omit<Checkpoint, 'digest'>,
): Promise<Checkpoint | null> {
  const {rows} = await sql<{digest: string}>`
    select encode(sha256(coalesce(string_agg(entry, '' order by entry), '')), 'base64') as digest
    from (
      select uuid_send(id) || boolsend(status = 'withdrawn') as entry from submissions
      where author_id = ${authorId}
        and submitted_at >= ${new Date(fromMs)} and submitted_at < ${new Date(toMs + 1)}
      limit ${MOST_IN_A_CHECKPOINT}
    ) own
    having count(*) < ${MOST_IN_A_CHECKPOINT}`.execute(db);
  return rows[0] ? {fromMs, toMs, digest: rows[0].digest} : null;
}

async function check(
  db: Db,
  authorId: string,
  {ids, checkpoint = null}: SentCheck,
): Promise<SentCheckResult> {
  const same = {changed: false, missing: [], withdrawn: [], checkpoint};
  const present =
    checkpoint && (await checkpointOver(db, authorId, checkpoint));
  if (present?.digest !== checkpoint?.digest)
    return {...same, changed: true, checkpoint: null};
  if (ids.length === 0) return same;

  const found = await db
    .selectFrom('submissions')
    .select(['id', 'status', 'submittedAt'])
    .where(sql<boolean>`id = any(${ids})`)
    .where('authorId', '=', authorId)
    .execute();
  if (found.length === 0) return {...same, missing: ids};

  const foundIds = new Set(found.map(({id}) => id));
  const times = found.map(({submittedAt}) => Date.parse(submittedAt));
  if (checkpoint) times.push(checkpoint.fromMs, checkpoint.toMs);
  return {
    changed: false,
    missing: ids.filter(id => !foundIds.has(id)),
    withdrawn: found.flatMap(row => (row.status === 'withdrawn' ? row.id : [])),
    checkpoint: await checkpointOver(db, authorId, {
      fromMs: Math.min(...times),
      toMs: Math.max(...times),
    }),
  };
}

/**
 * Which of an author's reports the server lacks. It goes by the records themselves, since a restored
 * server gives every number out again. Another person's record reads exactly like a missing one.
 */
export function checkSent(
  db: Db,
  authorId: string,
  asked: SentCheck,
): Promise<SentCheckResult> {
  if (asked.ids.length === 0) return check(db, authorId, asked);
  // The new checkpoint must describe the very state in which the reports were found.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(transaction => check(transaction, authorId, asked));
}
