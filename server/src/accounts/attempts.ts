import {sql} from 'kysely';
import {furthestEnd, secondsAfter} from '../clock';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';
import type {AttemptKind} from './tables';

/** Per email address, phone number or member. A whole crew can share one network address, so nothing is counted by that. */
const ALLOWANCES: Record<AttemptKind, {most: number; seconds: number}> = {
  codeRequest: {most: 5, seconds: 3600},
  wrongCode: {most: 10, seconds: 24 * 3600},
  wrongPassword: {most: 10, seconds: 15 * 60},
  profileChange: {most: 60, seconds: 10 * 60},
  wrongReplyCode: {most: 5, seconds: 3600},
  sameTextAnswer: {most: 3, seconds: 24 * 3600},
};

/** The cause, and the way in that stays open, since the tries may be a stranger's. */
const REFUSALS = {
  codeRequest:
    'This address has asked for 5 codes in an hour. Use the link in the newest email',
  wrongCode:
    'This address has had 10 wrong codes in a day. Use the link in the email',
  wrongPassword:
    'This address has had 10 wrong passwords. Ask for a one-time code',
  profileChange:
    'You have changed your profile 60 times in 10 minutes. Leave it as it is',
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

/** Undefined while the address is within its limit. */
async function limitedUntil(
  db: Db,
  kind: AttemptKind,
  address: string,
  now: Date,
): Promise<string | undefined> {
  const {most, seconds} = ALLOWANCES[kind];
  const lastAllowed = await db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('address', '=', address)
    .where('kind', '=', kind)
    .where('expiresAt', '>', now.toISOString())
    .where('expiresAt', '<=', furthestEnd(now, seconds).toISOString())
    .orderBy('expiresAt', 'desc')
    .offset(most - 1)
    .executeTakeFirst();
  return lastAllowed?.expiresAt;
}

export async function isOverLimit(
  db: Db,
  kind: AttemptKind,
  address: string,
  now: Date,
): Promise<boolean> {
  return (await limitedUntil(db, kind, address, now)) !== undefined;
}

function inWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes > 60) return `${Math.ceil(minutes / 60)} hours`;
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}

export async function refuseOverLimit(
  db: Db,
  limit: keyof typeof REFUSALS,
  address: string,
  now: Date,
): Promise<void> {
  const until = await limitedUntil(db, limit, address, now);
  if (!until) return;
  const seconds = Math.ceil((Date.parse(until) - now.getTime()) / 1000);
  throw new ApiError(
    'too_many_tries',
    `${REFUSALS[limit]}, or try again in ${inWords(seconds)}.`,
    {details: {limit, retryAfterSeconds: seconds}},
  );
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

export async function forgetAttempts(
  db: Db,
  kind: AttemptKind,
  address: string,
): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where('address', '=', address)
    .where('kind', '=', kind)
    .execute();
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
