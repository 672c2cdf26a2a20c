import {sql} from 'kysely';
import type {SignIn} from '../accounts/accessTokens';
import type {Db} from '../db/database';

/** The last account to register a token owns it. A mere reconnection writes nothing. */
export async function registerPushToken(
  db: Db,
  {userId, sessionId}: SignIn,
  token: string,
): Promise<void> {
  await sql`
    insert into push_tokens (token, user_id, session_id)
    select ${token}, ${userId}, ${sessionId}
    where not exists (select from push_tokens where token = ${token} and session_id = ${sessionId})
    on conflict (token) do update set user_id = excluded.user_id, session_id = excluded.session_id
  `.execute(db);
}

/** The tokens that an active member's account owns now. */
export function pushTokensOf(
  db: Db,
  memberId: string,
): Promise<{userId: string; token: string}[]> {
  return db
    .selectFrom('members')
    .innerJoin('pushTokens', 'pushTokens.userId', 'members.userId')
    .select(['members.userId', 'token'])
    .where('members.id', '=', memberId)
    .where('active', '=', true)
    .execute();
}
