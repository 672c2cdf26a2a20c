import {sql} from 'kysely';
import type {Db} from '../../db/database';

/** Whether a role that the member holds or held has ever covered the unit, wherever it has stood. */
export async function onceCovered(
  db: Db,
  member: {id: string; orgId: string},
  unitId: string,
): Promise<boolean> {
  const {rows} = await sql`
    with recursive above (id, last_role_id) as (
      select ${unitId}::uuid, null::bigint
      union
      select parent.id, least(above.last_role_id, parent.last_role_id) from above, lateral (
        select parent_id, null from units where units.id = above.id
        union all
        select from_parent_id, last_role_id from unit_moves where unit_id = above.id
      ) parent (id, last_role_id)
    )
    select from role_assignments role join above on role.unit_id is not distinct from above.id
    where role.org_id = ${member.orgId} and role.member_id = ${member.id}
      and (above.last_role_id is null or role.id <= above.last_role_id)
    limit 1`.execute(db);
  return rows.length > 0;
}
