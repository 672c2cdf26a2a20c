import {sql} from 'kysely';
import type {Db} from '../db/database';
import {sendSignal} from '../db/signals';
import {callerIn, type Caller} from '../http/authentication';
import {createLine, type Line} from '../limits/line';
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
  const {id, orgId} = caller.member;
  async function changeLatest(
    transaction: Db,
    previous: string,
  ): Promise<Result> {
    const directory =
      previous === caller.directory.revision
        ? caller.directory
        : await readDirectory(transaction, orgId);
    return change(transaction, callerIn(directory, caller));
  }
  return inNextRevision(db, orgId, changeLatest, id);
}

/** One for each pool. */
const lines = new WeakMap<Db, Line>();

/** Changes wait in line before they take a connection. Organisations take turns, and so do the members of each. */
export function inNextRevision<Result>(
  db: Db,
  orgId: string,
  change: (transaction: Db, previousRevision: string) => Promise<Result>,
  byMemberId = '',
): Promise<Result> {
  const line = lines.get(db) ?? createLine({atOnce: [4, 1]});
  lines.set(db, line);
  return line.run([orgId, byMemberId], () =>
    db.transaction().execute(async transaction => {
      const {revision} = await transaction
        .selectFrom('organisations')
        .select('revision')
        .where('id', '=', orgId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      await renewRevision(transaction, orgId);
      return change(transaction, revision);
    }),
  );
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
