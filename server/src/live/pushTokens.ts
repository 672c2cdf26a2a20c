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

/** Those of these tokens that an active member's account owns now. It may own any number, so they are never all read. */
export async function ownedPushTokens(
  db: Db,
  memberId: string,
  tokens: string[],
): Promise<string[]> {
  if (tokens.length === 0) return [];
  const owned = await db
    .selectFrom('members')
    .innerJoin('pushTokens', 'pushTokens.userId', 'members.userId')
    .select('token')
    .where('members.id', '=', memberId)
    .where('active', '=', true)
    .where('token', 'in', tokens)
    .execute();
  return owned.map(({token}) => token);
}
