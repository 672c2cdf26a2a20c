import {
  canRead,
  COUNT_CAP,
  isNews,
  withBroadKind,
  type Alert,
  type AlertQuery,
  type Page,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {mayKnowOfRecord} from '../records';
import type {Services} from '../services';
import {formOf} from '../templates/formOf';
import {signalHistories} from './history';
import {discreetName} from './messages';
import {olderThan, takePage} from './newestFirst';
import {NEWS} from './occasions';

export async function listAlerts(
  services: Services,
  caller: Caller,
  {view = 'all', cursor, limit}: AlertQuery,
): Promise<Page<Alert>> {
  const {prepared: db} = services.database;
  const {member} = caller;
  const {chart} = caller.directory;
  const all = db
    .selectFrom('alerts')
    .selectAll()
    .where('memberId', '=', member.id)
    .where(olderThan(cursor))
    .where(mayKnowOfRecord(caller))
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const unacknowledged = all.where('unacknowledged', '=', sql.lit(true));
  const news = all.where(sql<boolean>`not read and kind in ${NEWS}`);
  // As a union, each half is read from its own index.
  const pending = db
    .selectFrom(unacknowledged.as('waiting'))
    .selectAll()
    .union(db.selectFrom(news.as('news')).selectAll());
  const mine = {all, unacknowledged, news, pending}[view];
  const rows = await db
    .selectFrom(mine.as('mine'))
    .innerJoin('submissions', 'submissions.id', 'submissionId')
    .selectAll('mine')
    .select(['number', 'orgId', 'templateId', 'templateVersion'])
    .select(['status', 'waitingSince', 'overdue', 'handlerId'])
    .select(['confidential', 'submissions.priority as priorityNow'])
    .select(['authorId', 'originUnitId', 'submissions.unitId as heldByUnitId'])
    .orderBy('at', 'desc')
    .orderBy('mine.id', 'desc')
    .execute();

  const {items, nextCursor} = takePage(rows, limit);
  const alerts = items.map(async row => ({
    id: row.id,
    submissionId: row.submissionId,
    number: row.number,
    ...withBroadKind(row.kind),
    priority: isNews(row.kind) ? row.priorityNow : row.priority,
    templateName: discreetName(member, row, (await formOf(services, row)).name),
    unitName: chart.unit(row.unitId)?.name ?? '',
    at: row.at,
    read: row.read,
    status: row.status,
    waiting: row.waitingSince !== null,
    overdue: row.overdue,
    handlerName:
      row.handlerId &&
      canRead(chart, member, {...row, unitId: row.heldByUnitId})
        ? (chart.person(row.handlerId)?.name ?? '')
        : null,
  }));
  return {items: await Promise.all(alerts), nextCursor};
}

export function countUnacknowledged(
  db: Db,
  caller: Caller,
): Promise<{count: number}> {
  const capped = db
    .selectFrom('alerts')
    .select('id')
    .where('memberId', '=', caller.member.id)
    .where(mayKnowOfRecord(caller))
    .where('unacknowledged', '=', sql.lit(true))
    .orderBy('at', 'desc')
    .limit(COUNT_CAP);
  return db
    .selectFrom(capped.as('capped'))
    .select(({fn}) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

/** Counts the alerts that were unread. Only a delivery that was sent can become `read`. */
export async function markRead(
  db: Db,
  memberId: string,
  submissionId: string,
): Promise<{count: number}> {
  const {numUpdatedRows} = await db
    .updateTable('alerts')
    .set({read: true})
    .where('submissionId', '=', submissionId)
    .where('memberId', '=', memberId)
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
  const deliveries = await db
    .updateTable('deliveries')
    .set({state: 'read'})
    .where('submissionId', '=', submissionId)
    .where('memberId', '=', memberId)
    .where('state', '=', 'sent')
    .returning('submissionId')
    .execute();
  await signalHistories(db, deliveries);
  return {count: Number(numUpdatedRows)};
}
