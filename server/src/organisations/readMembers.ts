import type {Member} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';

const collator = new Intl.Collator('en');

/** By name. They come as one JSON value, which is read several times faster than thousands of rows. */
export async function readMembers(db: Db, orgId: string): Promise<Member[]> {
  const {rows} = await sql<{members: Member[] | null}>`
    select json_agg(member order by name, id) as members from (
      select members.id, org_id as "orgId", user_id as "authUserId", name, email, phone, active, language,
        opt_in as "optIn", primary_unit_id as "primaryUnitId",
        array(
          select json_build_object('unitId', unit_id, 'role', role) from role_assignments
          where member_id = members.id and ended_at is null order by id
        ) as roles
      from members join users on users.id = user_id
      where org_id = ${orgId}
    ) as member`.execute(db);
  return (rows[0]?.members ?? []).sort((a, b) =>
    collator.compare(a.name, b.name),
  );
}
