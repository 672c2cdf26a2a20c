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
  return inNextRevision(db, orgId, asLatest(caller, change), id);
}

/** For a write that rests on the directory and leaves it as it is. No change can pass between its checks and its end. */
export function betweenChanges<Result>(
  db: Db,
  caller: Caller,
  write: (transaction: Db, caller: Caller) => Promise<Result>,
): Promise<Result> {
  const {id, orgId} = caller.member;
  return whileLocked(db, orgId, asLatest(caller, write), id);
}

type LockedWork<Result> = (
  transaction: Db,
  revision: string,
) => Promise<Result>;

function asLatest<Result>(
  caller: Caller,
  work: (transaction: Db, caller: Caller) => Promise<Result>,
): LockedWork<Result> {
  return async (transaction, revision) => {
    const directory =
      revision === caller.directory.revision
        ? caller.directory
        : await readDirectory(transaction, caller.member.orgId);
    return work(transaction, callerIn(directory, caller));
  };
}

/** One for each pool. */
const lines = new WeakMap<Db, Line>();

/** Work waits in line before it takes a connection. Organisations take turns, and so do the members of each. */
function whileLocked<Result>(
  db: Db,
  orgId: string,
  work: LockedWork<Result>,
  byMemberId: string,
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
      return work(transaction, revision);
    }),
  );
}

/** `change` is given the revision that it replaces. */
export function inNextRevision<Result>(
  db: Db,
  orgId: string,
  change: LockedWork<Result>,
  byMemberId = '',
): Promise<Result> {
  const renewed: LockedWork<Result> = async (transaction, previous) => {
    await renewRevision(transaction, orgId);
    return change(transaction, previous);
  };
  return whileLocked(db, orgId, renewed, byMemberId);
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
