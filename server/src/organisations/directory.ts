import {
  createOrgChart,
  type AlertRule,
  type Member,
  type Organisation,
  type OrgChart,
} from '@crewline/domain';
import type {Db} from '../db/database';
import {readMembers} from './readMembers';

/** An organisation's settings, tree, people and alert rules at one revision. Shared, so never mutated. */
export interface Directory {
  revision: number;
  organisation: Organisation;
  chart: OrgChart<Member>;
  rules: AlertRule[];
  memberOfUser(userId: string): Member | undefined;
}

const collator = new Intl.Collator('en');

/** Members are never deleted, so an older copy only lacks those that have changed. */
async function currentMembers(
  db: Db,
  orgId: string,
  older?: Directory,
): Promise<Member[]> {
  const changed = await readMembers(db, orgId, older?.revision ?? 0);
  const changedIds = new Set(changed.map(({id}) => id));
  return (older?.chart.people ?? [])
    .filter(({id}) => !changedIds.has(id))
    .concat(changed)
    .sort(
      (a, b) =>
        collator.compare(a.name, b.name) || collator.compare(a.id, b.id),
    );
}

/** Several queries: call it in a repeatable-read transaction, or with the organisation's row locked. */
export async function readDirectory(
  db: Db,
  orgId: string,
  older?: Directory,
): Promise<Directory> {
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
  const members = await currentMembers(db, orgId, older);
  const rules = await db
    .selectFrom('alertRules')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('position')
    .execute();

  const membersByUser = new Map(
    members.map(member => [member.authUserId, member]),
  );
  return {
    revision,
    organisation: {
      ...settings,
      chaseSeconds: {high: chaseHighSeconds, critical: chaseCriticalSeconds},
    },
    chart: createOrgChart(units, members),
    rules,
    memberOfUser: userId => membersByUser.get(userId),
  };
}
