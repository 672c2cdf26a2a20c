import {sql} from 'kysely';
import type {Db} from '../db/database';
import {joinLine} from '../db/deadlines';
import {sendSignal} from '../db/signals';
import {callerIn, type Caller} from '../http/authentication';
import {readDirectory} from './directory';

/**
 * Every change to an organisation's settings, units, members, forms or rules goes through here.
 * Changes take turns on the organisation's row, and `change` gets the caller and directory as the
 * previous one left them, so checks such as "not under itself" hold under races.
 */
export function changeOrganisation<Result>(
  db: Db,
  caller: Caller,
  change: (transaction: Db, caller: Caller) => Promise<Result>,
): Promise<Result> {
  const orgId = caller.member.orgId;
  return inNextRevision(db, orgId, async (transaction, previous) => {
    const directory =
      previous === caller.directory.revision
        ? caller.directory
        : await readDirectory(transaction, orgId);
    return change(transaction, callerIn(directory, caller));
  });
}

/** For each pool, the end of each organisation's line of changes. */
const lines = new WeakMap<Db, Map<string, Promise<unknown>>>();

/** Changes wait in line here before they take a connection, so a burst of them leaves the pool free for reports. */
export function inNextRevision<Result>(
  db: Db,
  orgId: string,
  change: (transaction: Db, previousRevision: string) => Promise<Result>,
): Promise<Result> {
  const tooLate = joinLine();
  async function run(): Promise<Result> {
    const error = tooLate();
    if (error) throw error;
    return db.transaction().execute(async transaction => {
      const {revision} = await transaction
        .selectFrom('organisations')
        .select('revision')
        .where('id', '=', orgId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      await renewRevision(transaction, orgId);
      return change(transaction, revision);
    });
  }

  const last = lines.get(db) ?? new Map<string, Promise<unknown>>();
  const turn = last.get(orgId)?.then(run, run) ?? run();
  lines.set(db, last.set(orgId, turn));
  return turn.finally(() => {
    if (last.get(orgId) === turn) last.delete(orgId);
  });
}

/** Locks the organisation until the transaction ends, and then makes every process reload its directory. */
export async function renewRevision(
  transaction: Db,
  orgId: string,
): Promise<void> {
  const {revision} = await transaction
    .updateTable('organisations')
    .set({revision: sql`default`})
    .where('id', '=', orgId)
    .returning('revision')
    .executeTakeFirstOrThrow();
  await sendSignal(transaction, {type: 'organisation', orgId, revision});
}
