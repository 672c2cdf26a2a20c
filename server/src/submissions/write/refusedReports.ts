import {
  administers,
  covers,
  LIMITS,
  pageOf,
  refusedReportSchema,
  runsWholeOrganisation,
  type Member,
  type NewSubmission,
  type RefusedReport,
} from '@crewline/domain';
import {sql} from 'kysely';
import {discreetName} from '../../alerts/messages';
import {secondsAfter} from '../../clock';
import type {Db} from '../../db/database';
import {orgItemParams, orgParams, type Api} from '../../http/api';
import type {Caller} from '../../http/authentication';
import {notFound} from '../../http/errors';
import {
  changeOrganisation,
  inNextRevision,
} from '../../organisations/changeOrganisation';
import type {Directory} from '../../organisations/directory';
import type {Services} from '../../services';
import {findSendToUnitId} from './sendToUnit';

const MOST_OF_A_MEMBER = 50;
/** For this long a dismissed one still counts, so that dismissing does not open the way for more. */
const COUNTED_SECONDS = 30 * 24 * 3600;

const IS_LISTED = sql<boolean>`(not dismissed and not exists (
  select from submissions where submissions.id = refused_reports.id and author_id = member_id
))`;

/** Whether the admins know of it now. A repeat, or one too many, writes nothing. */
export async function tellAdmins(
  {db, clock, templateVersions}: Services,
  directory: Directory,
  member: Member,
  report: NewSubmission & {id: string},
): Promise<boolean> {
  const {id, orgId} = report;
  const now = clock.now();

  /** Null while it is still to be noted. */
  async function outcome(reader: Db): Promise<boolean | null> {
    const {rows} = await sql<{told: boolean | null}>`
      select case
        when exists (select from submissions where id = ${id} and author_id = ${member.id}) then false
        when bool_or(id = ${id}) then true
        when count(*) filter (where refused_at > ${secondsAfter(now, -COUNTED_SECONDS)} or ${IS_LISTED})
          >= ${MOST_OF_A_MEMBER} then false
      end as told
      from refused_reports where org_id = ${orgId} and member_id = ${member.id}`.execute(
      reader,
    );
    return rows[0]?.told ?? null;
  }

  const known = await outcome(db);
  if (known !== null) return known;
  const form = await templateVersions.find(report);
  // What its author was promised comes first, since a restore may have lost the version that said so.
  const sendToUnitId =
    report.sendToUnitId ??
    (await findSendToUnitId(db, directory, form, report));
  const unitId = sendToUnitId ?? report.unitId;
  const {chart} = directory;
  const isPlaced = sendToUnitId
    ? chart.unit(unitId)
    : covers(chart, member, unitId);
  // A new revision is how the admins' open apps hear of it.
  return inNextRevision(db, orgId, async transaction => {
    const meanwhile = await outcome(transaction);
    if (meanwhile !== null) return meanwhile;
    await transaction
      .insertInto('refusedReports')
      .values({
        id,
        orgId,
        memberId: member.id,
        unitId: isPlaced ? unitId : null,
        confidential: sendToUnitId !== null,
        templateName: form?.name,
        refusedAt: now,
      })
      .execute();
    return true;
  });
}

async function listRefused(
  db: Db,
  {member: admin, directory: {chart}}: Caller,
): Promise<RefusedReport[]> {
  const rows = await db
    .selectFrom('refusedReports')
    .select(['id', 'memberId', 'unitId', 'templateName', 'refusedAt'])
    .select('confidential')
    .where('orgId', '=', admin.orgId)
    .where(IS_LISTED)
    .orderBy('refusedAt', 'desc')
    .orderBy('id')
    .execute();
  const seesAll = runsWholeOrganisation(chart, admin);
  return rows.flatMap(({unitId, ...row}) =>
    seesAll || administers(chart, admin, unitId)
      ? {
          ...row,
          templateName: discreetName(admin, row, row.templateName),
          memberName: chart.person(row.memberId)?.name ?? '',
        }
      : [],
  );
}

export function registerRefusedReports(api: Api, {db}: Services): void {
  api.get(
    '/orgs/:orgId/refused-reports',
    {
      config: {access: 'admin'},
      schema: {
        summary:
          'List the newest reports that deactivated members tried to send',
        params: orgParams,
        response: {200: pageOf(refusedReportSchema)},
      },
    },
    async ({caller}) => ({
      items: (await listRefused(db, caller)).slice(0, LIMITS.pageRows),
      nextCursor: null,
    }),
  );

  api.delete(
    '/orgs/:orgId/refused-reports/:id',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Take a refused report off the list',
        params: orgItemParams,
      },
    },
    async ({caller, params: {orgId, id}}, reply) => {
      await changeOrganisation(db, caller, async (transaction, admin) => {
        const listed = await listRefused(transaction, admin);
        const refused = listed.find(one => one.id === id);
        if (!refused) throw notFound('refused report');
        await transaction
          .updateTable('refusedReports')
          .set({dismissed: true})
          .where('orgId', '=', orgId)
          .where('memberId', '=', refused.memberId)
          .where('id', '=', id)
          .execute();
      });
      return reply.code(204).send();
    },
  );
}
