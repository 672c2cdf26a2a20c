import {sql} from 'kysely';
import {furthestEnd, secondsAfter} from '../clock';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';
import type {AttemptKind} from './tables';

/** Per email address or phone number. A whole crew can share one network address, so nothing is counted by that. */
const ALLOWANCES: Record<AttemptKind, {most: number; seconds: number}> = {
  codeRequest: {most: 5, seconds: 3600},
  wrongCode: {most: 10, seconds: 24 * 3600},
  wrongPassword: {most: 10, seconds: 15 * 60},
  wrongReplyCode: {most: 5, seconds: 3600},
  sameTextAnswer: {most: 3, seconds: 24 * 3600},
};

const REFUSALS = {
  codeRequest:
    'An address can ask for 5 codes an hour. Use the last one, or try again later.',
  wrongCode:
    'This address has had 10 wrong codes in a day. Use your password, or try again tomorrow.',
  wrongPassword:
    'This address has had 10 wrong passwords. Use a one-time code, or try again in 15 minutes.',
};

/** What a right password or code unlocks. It runs in the transaction that accepted it. */
export type OnProof<Result> = (
  transaction: Db,
  userId: string,
) => Promise<Result>;

/**
 * Requests about one address take turns, on every server process, so parallel guesses cannot outrun a limit.
 * A refusal that `work` returns is thrown after the commit, which keeps the attempt that it counted.
 */
export async function inTurn<Result>(
  db: Db,
  address: string,
  work: (transaction: Db) => Promise<Result | ApiError>,
): Promise<Result> {
  const outcome = await db.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${address}, 0))`.execute(
      transaction,
    );
    return work(transaction);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

export async function isOverLimit(
  db: Db,
  kind: AttemptKind,
  address: string,
  now: Date,
): Promise<boolean> {
  const {most, seconds} = ALLOWANCES[kind];
  const {count} = await db
    .selectFrom('attempts')
    .select(({fn}) => fn.countAll<number>().as('count'))
    .where('address', '=', address)
    .where('kind', '=', kind)
    .where('expiresAt', '>', now.toISOString())
    .where('expiresAt', '<=', furthestEnd(now, seconds).toISOString())
    .executeTakeFirstOrThrow();
  return count >= most;
}

export async function refuseOverLimit(
  db: Db,
  kind: keyof typeof REFUSALS,
  address: string,
  now: Date,
): Promise<void> {
  if (await isOverLimit(db, kind, address, now))
    throw new ApiError('too_many_tries', REFUSALS[kind]);
}

export async function countAttempt(
  db: Db,
  kind: AttemptKind,
  address: string,
  now: Date,
): Promise<void> {
  const expiresAt = secondsAfter(now, ALLOWANCES[kind].seconds);
  await db.insertInto('attempts').values({address, kind, expiresAt}).execute();
}

/** Those that a fast clock stamped do not count now, and must not start to when their time comes. */
export async function forgetFutureAttempts(db: Db, now: Date): Promise<void> {
  for (const [kind, {seconds}] of Object.entries(ALLOWANCES)) {
    await db
      .deleteFrom('attempts')
      .where('kind', '=', kind as AttemptKind)
      .where('expiresAt', '>', furthestEnd(now, seconds).toISOString())
      .execute();
  }
}
