import type {Member} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';

const presentRoles = sql<Member['roles']>`(
  select coalesce(json_agg(json_build_object('unitId', unit_id, 'role', role) order by id), '[]')
  from role_assignments
  where member_id = members.id and ended_at is null
)`;

const collator = new Intl.Collator('en');

/** By name. */
export async function readMembers(db: Db, orgId: string): Promise<Member[]> {
  const members = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'userId')
    .select([
      'members.id',
      'orgId',
      'userId as authUserId',
      'name',
      'email',
      'phone',
      'active',
      'language',
      'optIn',
      'primaryUnitId',
    ])
    .select(presentRoles.as('roles'))
    .where('orgId', '=', orgId)
    .execute();
  return members.sort(
    (a, b) => collator.compare(a.name, b.name) || collator.compare(a.id, b.id),
  );
}
