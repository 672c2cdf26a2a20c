import {
  createOrgChart,
  type AlertRule,
  type Member,
  type Organisation,
  type OrgChart,
} from '@crewline/domain';
import type {Db} from '../db/database';
import {primaryUnitOf} from './primaryUnit';

/** An organisation's settings, tree, people and alert rules at one revision. Shared, so never mutated. */
export interface Directory {
  revision: number;
  organisation: Organisation;
  chart: OrgChart<Member>;
  rules: AlertRule[];
  memberOfUser(userId: string): Member | undefined;
}

async function readMembers(db: Db, orgId: string): Promise<Member[]> {
  const rows = await db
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
    .where('orgId', '=', orgId)
    .orderBy('name')
    .execute();
  const roles = await db
    .selectFrom('roleAssignments')
    .select(['memberId', 'unitId', 'role'])
    .where('orgId', '=', orgId)
    .where('endedAt', 'is', null)
    .orderBy('id')
    .execute();

  const members = new Map(
    rows.map((row): [string, Member] => [row.id, {...row, roles: []}]),
  );
  for (const {memberId, unitId, role} of roles)
    members.get(memberId)?.roles.push({unitId, role});
  return [...members.values()];
}

/** Several queries: call it in a repeatable-read transaction, or with the organisation's row locked. */
export async function readDirectory(db: Db, orgId: string): Promise<Directory> {
  const {revision, chaseHighSeconds, chaseCriticalSeconds, ...settings} =
    await db
      .selectFrom('organisations')
      .selectAll()
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
  const units = await db
    .selectFrom('units')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('name')
    .execute();
  const members = await readMembers(db, orgId);
  const rules = await db
    .selectFrom('alertRules')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('position')
    .execute();

  const chart = createOrgChart(units, members);
  for (const member of members)
    member.primaryUnitId = primaryUnitOf(chart, member);
  const membersByUser = new Map(
    members.map(member => [member.authUserId, member]),
  );
  return {
    revision,
    organisation: {
      ...settings,
      chaseSeconds: {high: chaseHighSeconds, critical: chaseCriticalSeconds},
    },
    chart,
    rules,
    memberOfUser: userId => membersByUser.get(userId),
  };
}
