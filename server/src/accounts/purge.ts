import {secondsAfter} from '../clock';
import type {Db} from '../db/database';
import {BELIEVED_LEAP_SECONDS} from '../trustedTime';
import {forgetFutureAttempts} from './attempts';
import {INVITE_DAYS} from './invites/queries';
import {REFRESH_SECONDS} from './sessions';

/** For this long after it expires, an invite can be resent, and its link says why it no longer works. */
const INVITE_KEPT_SECONDS = 90 * 24 * 3600;

/** Deletes only what can no longer be used, so it may run at any time. */
export async function purgeAccounts(db: Db, now: Date): Promise<void> {
  const cutoff = now.toISOString();
  await db
    .deleteFrom('sessions')
    .where('id', 'in', query =>
      query
        .selectFrom('refreshTokens')
        .select('sessionId')
        .groupBy('sessionId')
        .having(({fn}) => fn.max('expiresAt'), '<=', cutoff),
    )
    .execute();
  for (const table of [
    'refreshTokens',
    'oneTimeCodes',
    'signInLinks',
    'attempts',
  ] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', cutoff).execute();
  }
  await db
    .deleteFrom('invites')
    .where(
      'expiresAt',
      '<=',
      secondsAfter(now, -INVITE_KEPT_SECONDS).toISOString(),
    )
    .execute();
}

/** How long each has left once a fast clock is put right. A code stopped working at that moment. */
const SECONDS_LEFT = [
  ['refreshTokens', REFRESH_SECONDS],
  ['invites', INVITE_DAYS * 24 * 3600],
  ['oneTimeCodes', 0],
  ['signInLinks', 0],
] as const;

/** Shortens the life of what a fast clock stamped. */
export async function mendFutureStamps(db: Db, now: Date): Promise<void> {
  await forgetFutureAttempts(db, now);
  for (const [table, seconds] of SECONDS_LEFT) {
    const expiresAt = secondsAfter(now, seconds);
    // Even a clock that is believed may be this slow.
    const surelyTooLate = secondsAfter(expiresAt, BELIEVED_LEAP_SECONDS);
    await db
      .updateTable(table)
      .set({expiresAt})
      .where('expiresAt', '>', surelyTooLate.toISOString())
      .execute();
  }
}
