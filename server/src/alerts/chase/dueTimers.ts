import {tryEach} from '../../loops';
import type {Services} from '../../services';
import {reviewAlerts} from './review';

const BATCH = 50;

/** False when someone else has the record: they review it, or it stays due. */
async function reviewRecord(
  services: Services,
  due: {id: string; orgId: string; revision: string},
): Promise<boolean> {
  const {db, directories, clock, log} = services;
  const directory = await directories.at(due.orgId, due.revision);
  return db.transaction().execute(async transaction => {
    const record = await transaction
      .selectFrom('submissions')
      .selectAll()
      .where('id', '=', due.id)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!record) return false;
    await reviewAlerts({
      transaction,
      directory,
      record,
      now: clock.now(),
      log,
    });
    return true;
  });
}

/** Reviews the records whose time has come, critical first. True when there may be more. */
export async function reviewDueRecords(services: Services): Promise<boolean> {
  const {db, clock} = services;
  const timers = db
    .selectFrom('alertTimers')
    .select('submissionId')
    .where('dueAt', '<=', clock.now().toISOString())
    .orderBy('priority', 'desc')
    .orderBy('dueAt')
    .limit(BATCH);
  const due = await db
    .selectFrom(timers.as('due'))
    .innerJoin('submissions', 'submissions.id', 'submissionId')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .select(['submissions.id', 'orgId', 'revision'])
    .orderBy('priority', 'desc')
    .execute();

  const reviewed = await tryEach(due, record => reviewRecord(services, record));
  return reviewed.includes(true);
}
