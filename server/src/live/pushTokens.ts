import {sql} from 'kysely';
import type {SignIn} from '../accounts/accessTokens';
import type {Db} from '../db/database';

export type Registration = SignIn & {token: string};

/** The last account to register a token owns it. A mere reconnection writes nothing. */
export async function registerPushTokens(
  db: Db,
  registrations: readonly Registration[],
): Promise<void> {
  const latest = new Map(registrations.map(one => [one.token, one]));
  await sql`
    insert into push_tokens (token, user_id, session_id)
    select token, "userId", "sessionId"
    from json_to_recordset(${JSON.stringify([...latest.values()])})
      as asked (token text, "userId" uuid, "sessionId" uuid)
    where (select session_id from push_tokens where token = asked.token) is distinct from "sessionId"
      and (select true from sessions where id = "sessionId" for key share)
    order by token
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
