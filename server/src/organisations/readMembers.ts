import type {Member} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';

const presentRoles = sql<Member['roles']>`(
  select coalesce(json_agg(json_build_object('unitId', unit_id, 'role', role) order by id), '[]')
  from role_assignments
  where member_id = members.id and ended_at is null
)`;

/** The members whose row or roles were written in this revision or a later one. */
export function readMembers(
  db: Db,
  orgId: string,
  sinceRevision: number,
): Promise<Member[]> {
  return db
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
    .where(row =>
      row('writtenIn', '>=', sinceRevision).or(
        'members.id',
        'in',
        row
          .selectFrom('roleAssignments as roles')
          .select('memberId')
          .where('roles.orgId', '=', orgId)
          .where('roles.writtenIn', '>=', sinceRevision),
      ),
    )
    .execute();
}
