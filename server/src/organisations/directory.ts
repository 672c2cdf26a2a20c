import {
  createOrgChart,
  type AlertRule,
  type Member,
  type Organisation,
  type OrgChart,
} from '@crewline/domain';
import type {Db} from '../db/database';
import {
  readConfidentialForms,
  type ConfidentialForm,
} from './confidentialForms';
import {readMembers} from './readMembers';

/** An organisation's settings, tree, people, alert rules and confidential forms at one revision. Shared, so never mutated. */
export interface Directory {
  /** Random and new at every change. Two are either equal or not: neither is the later one. */
  revision: string;
  organisation: Organisation;
  chart: OrgChart<Member>;
  rules: AlertRule[];
  confidentialForms: ReadonlyMap<string, ConfidentialForm>;
  memberOfUser(userId: string): Member | undefined;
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
    .orderBy('id')
    .execute();
  const members = await readMembers(db, orgId);
  const rules = await db
    .selectFrom('alertRules')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('deleted', '=', false)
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
    confidentialForms: await readConfidentialForms(db, orgId),
    memberOfUser: userId => membersByUser.get(userId),
  };
}
