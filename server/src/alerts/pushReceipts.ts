import type {PushMessage} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import {sendSignal} from '../db/signals';
import type {Caller} from '../http/authentication';
import type {Services} from '../services';
import {signalHistories} from './history';
import {asPush, MESSAGE_COLUMNS, writeAlert} from './messages';

/** The most urgent and newest. The rest follow on the next hello. */
const MOST_AT_ONCE = 100;

/** A device belongs to an account, and takes its pushes from every organisation. */
function unconfirmedPushTo({userId}: Caller): RawBuilder<boolean> {
  return sql`state = 'pending' and channel = 'push' and attempts > 0
    and member_id = any(array(select id from members where user_id = ${userId} and active))`;
}

/** What a device missed while it was away. */
export async function pendingPushes(
  services: Services,
  caller: Caller,
): Promise<PushMessage[]> {
  const sources = await services.db
    .selectFrom('deliveries')
    .innerJoin('submissions', 'submissions.id', 'submissionId')
    .innerJoin('organisations', 'organisations.id', 'deliveries.orgId')
    .select(MESSAGE_COLUMNS)
    .where(unconfirmedPushTo(caller))
    .orderBy('deliveries.priority', 'desc')
    .orderBy('at', 'desc')
    .limit(MOST_AT_ONCE)
    .execute();
  return Promise.all(
    sources.map(async source => asPush(await writeAlert(services, source))),
  );
}

/** A push counts as sent only now. A receipt for someone else's changes nothing. */
export async function confirmPush(
  {db, clock}: Services,
  caller: Caller,
  deliveryId: string,
): Promise<void> {
  const confirmed = await db
    .updateTable('deliveries')
    .set({
      state: 'sent',
      sentAt: clock.now(),
      dueAt: null,
      cause: null,
      lastError: null,
    })
    .where('id', '=', deliveryId)
    .where(unconfirmedPushTo(caller))
    .returning('submissionId')
    .execute();
  if (confirmed.length > 0) return signalHistories(db, confirmed);
  await sendSignal(db, {
    type: 'pushConfirmed',
    userId: caller.userId,
    deliveryId,
  });
}
