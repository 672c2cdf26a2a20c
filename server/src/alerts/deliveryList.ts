import {
  canRead,
  deliveryStateSchema,
  holdsAnyRole,
  inBroadTerms,
  runsWholeOrganisation,
  type Delivery,
  type DeliveryQuery,
  type Page,
} from '@crewline/domain';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied} from '../http/errors';
import {presentDelivery} from './history';
import {olderThan, takePage} from './newestFirst';
import {findReadableSubmission} from '../records';

/** How far one page looks for an admin of part of the tree. Their page can be short and still have a cursor. */
const MOST_SEARCHED = 1000;

/** One record's deliveries for whoever reads it, or for an admin those of all the records that they read. */
export async function listDeliveries(
  db: Db,
  caller: Caller,
  {submissionId, state, cursor, limit}: DeliveryQuery,
): Promise<Page<Delivery>> {
  const {member, directory} = caller;
  if (submissionId) await findReadableSubmission(db, caller, submissionId);
  else if (!holdsAnyRole(member, ['admin'])) throw accessDenied();
  const readsAll =
    submissionId || runsWholeOrganisation(directory.chart, member);
  const searched = readsAll ? limit : MOST_SEARCHED;

  // The index is ordered within each state, so each is read apart and they are merged.
  const newestByState = (state ? [state] : deliveryStateSchema.options).map(
    one =>
      db
        .selectFrom(
          db
            .selectFrom('deliveries')
            .selectAll()
            .where(({and}) =>
              and(submissionId ? {submissionId} : {orgId: member.orgId}),
            )
            .where('submissionId', 'is not', null)
            .where('state', '=', one)
            .where(olderThan(cursor))
            .orderBy('at', 'desc')
            .orderBy('id', 'desc')
            .limit(searched + 1)
            .as('inState'),
        )
        .selectAll(),
  );
  const rows = await db
    .selectFrom(
      newestByState.reduce((all, next) => all.unionAll(next)).as('newest'),
    )
    .innerJoin('submissions', 'submissions.id', 'submissionId')
    .selectAll('newest')
    .select(['authorId', 'originUnitId', 'submissions.unitId as heldByUnitId'])
    .orderBy('at', 'desc')
    .orderBy('newest.id', 'desc')
    .limit(searched + 1)
    .$narrowType<Pick<Delivery, 'state'>>()
    .execute();

  const readable = rows
    .slice(0, searched)
    .filter(row =>
      canRead(directory.chart, member, {...row, unitId: row.heldByUnitId}),
    )
    .slice(0, limit);
  const lastOfFullPage = readable[limit - 1];
  const covered = lastOfFullPage ? rows.indexOf(lastOfFullPage) + 1 : searched;
  return {
    items: readable.map(row => inBroadTerms(presentDelivery(directory, row))),
    nextCursor: takePage(rows, covered).nextCursor,
  };
}
