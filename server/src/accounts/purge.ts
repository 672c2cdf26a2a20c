import {secondsAfter} from '../clock';
import type {Db} from '../db/database';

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
  for (const table of ['refreshTokens', 'oneTimeCodes', 'attempts'] as const) {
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
