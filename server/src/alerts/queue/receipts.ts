import type {FailureCause, PushMessage} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import {sendSignal} from '../../db/signals';
import type {Caller} from '../../http/authentication';
import type {Services} from '../../services';
import {CHANNEL_TABLE} from '../channels/channels';
import {noteChannel} from '../channels/health';
import {FAILURE_WORDING, SendFailure} from '../channels/sendFailure';
import {prepareFollowUps} from '../followUp/prepare';
import {signalHistories} from '../history';
import {asPush} from '../messages';
import {changeDeliveries} from './outcomes';
import {ALERT_FACTS, prepareAlert, type QueuedAlert} from './prepare';

/** The most urgent and newest pushes. The rest follow on the next hello. */
const MOST_AT_ONCE = 100;

export type TextReport = 'taken' | 'delivered' | 'undeliverable' | 'refused';

/** False when no delivery fits. */
async function settle(
  {db, clock}: Services,
  change: RawBuilder<unknown>,
): Promise<boolean> {
  const changed = await changeDeliveries(
    db,
    sql`update deliveries set ${change}`,
    clock.now(),
  );
  await signalHistories(db, changed);
  return changed.length > 0;
}

function asSent({clock}: Services): RawBuilder<unknown> {
  return sql`state = case when state = 'read' then state else 'sent' end,
    sent_at = coalesce(sent_at, ${clock.now()}), due_at = null, cause = null, last_error = null, may_pass = false`;
}

/** A device belongs to an account, and takes its pushes from every organisation. */
function unconfirmedPushTo(
  userId: string | RawBuilder<unknown>,
): RawBuilder<boolean> {
  return sql`state = 'pending' and channel = 'push' and attempts > 0
    and member_id = any(array(select id from members where user_id = ${userId} and active))`;
}

/** What each account's devices missed while they were away, and is still worth saying. */
export async function pendingPushes(
  services: Services,
  userIds: readonly string[],
): Promise<PushMessage[][]> {
  const {rows} = await sql<
    (QueuedAlert | {id: string; submissionId: null}) & {userId: string}
  >`
    select account as user_id, id, kind, channel, facts.*
    from unnest(${[...new Set(userIds)]}::uuid[]) account, lateral (
      select * from deliveries where ${unconfirmedPushTo(sql`account`)}
      order by priority desc, at desc limit ${sql.lit(MOST_AT_ONCE)}
    ) delivery left join ${ALERT_FACTS} on true
    order by delivery.priority desc, at desc`.execute(services.db);
  const followUpOf = await prepareFollowUps(
    services,
    rows.flatMap(row => (row.submissionId === null ? row.id : [])),
  );
  const messages = await Promise.all(
    rows.map(async row => {
      if (row.submissionId === null) return followUpOf(row.id);
      const alert = await prepareAlert(services, row);
      return alert instanceof SendFailure ? alert : alert.message;
    }),
  );
  return userIds.map(userId =>
    messages.flatMap((message, index) =>
      message instanceof SendFailure || rows[index]?.userId !== userId
        ? []
        : asPush(message),
    ),
  );
}

/** A push counts as sent only now. A receipt for someone else's changes nothing. */
export async function confirmPush(
  services: Services,
  caller: Caller,
  deliveryId: string,
): Promise<void> {
  const isStored = await settle(
    services,
    sql`${asSent(services)} where id = ${deliveryId} and ${unconfirmedPushTo(caller.userId)}`,
  );
  if (!isStored)
    await sendSignal(services.db, {
      type: 'pushConfirmed',
      userId: caller.userId,
      deliveryId,
    });
}

/** Reports come in any order and more than once. Delivered outranks a failure, which outranks taken. */
export async function takeTextReport(
  services: Services,
  textId: string,
  report: TextReport,
): Promise<void> {
  const asFailed = (cause: FailureCause, wording: string) => sql`
    state = 'failed', cause = ${cause}, last_error = ${wording}, may_pass = false, due_at = null, sent_at = null
    where delivered_at is null`;
  const change = {
    taken: sql`${asSent(services)} where state not in ('sent', 'read') and (state <> 'failed' or may_pass)`,
    delivered: sql`${asSent(services)}, delivered_at = ${services.clock.now()} where delivered_at is null`,
    undeliverable: asFailed('undeliverable', FAILURE_WORDING.undeliverable),
    refused: asFailed('refused', 'The carrier refused the text.'),
  }[report];
  await settle(services, sql`${change} and text_id = ${textId}`);
  if (report === 'taken') await noteChannel(services, 'sms', null);
}

/** Says that a push's device is away, and in the end gives up on a push or a text that the gateway holds. */
export function chaseReceipts(services: Services): Promise<boolean> {
  const now = services.clock.now();
  const expiry = sql`offered_at + interval '1 second' * case channel
    when 'push' then ${sql.lit(CHANNEL_TABLE.push.receiptSeconds)} else ${sql.lit(CHANNEL_TABLE.sms.receiptSeconds)} end`;
  return settle(
    services,
    sql`
      cause = coalesce(cause, 'device_away'), last_error = coalesce(last_error, ${FAILURE_WORDING.device_away}),
      state = case when ${expiry} <= ${now} then 'failed' else state end,
      due_at = case when ${expiry} > ${now} then ${expiry} end
    where id = any(array(
      select id from deliveries where state = 'pending' and offered_at is not null and due_at <= ${now}
      order by due_at limit 200 for update skip locked
    ))`,
  );
}
