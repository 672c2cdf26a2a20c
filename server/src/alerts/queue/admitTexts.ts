import {randomInt, randomUUID} from 'node:crypto';
import {
  shareOutTexts,
  TEXT_WINDOW_MS,
  type Member,
  type TextAllowance,
} from '@crewline/domain';
import {sql} from 'kysely';
import {secondsAfter} from '../../clock';
import type {Db} from '../../db/database';
import type {Services} from '../../services';
import {withReplyCode, writeSummary, type AlertMessage} from '../messages';
import {CLOCK_TOLERANCE_SECONDS} from '../rewind';
import type {AlertClaim} from './claim';
import type {PreparedAlert} from './prepare';

/** A member never gets a code twice, so theirs grow longer as the short ones run out. */
const CODE_LENGTHS = [4, 4, 5, 6, 9];

export type ReadyAlert = AlertClaim & PreparedAlert;

interface Text {
  id: string;
  allowance: TextAllowance;
  alerts: [ReadyAlert, ...ReadyAlert[]];
  replyCode?: string;
}

export interface Admission {
  going: {alerts: ReadyAlert[]; message: AlertMessage}[];
  held: {alert: ReadyAlert; from: Date; until: Date}[];
}

async function unusedReplyCode(
  db: Db,
  {id, phone}: Member,
  unstored: Text[],
): Promise<string | undefined> {
  const codes = CODE_LENGTHS.map(length =>
    String(randomInt(10 ** (length - 1), 10 ** length)),
  );
  const used = await db
    .selectFrom('deliveries')
    .select('replyCode')
    // A reply names only its number, which several members may share.
    .where(
      sql<boolean>`member_id = any(array(
      select id from members where right(phone, 4) = right(${phone}, 4) and phone = ${phone}
    ) || ${id}::uuid)`,
    )
    .where('replyCode', 'in', codes)
    .execute();
  return codes.find(code =>
    [...used, ...unstored].every(({replyCode}) => replyCode !== code),
  );
}

/** The allowance counts from now, and so does the lease. */
async function storeTexts(db: Db, texts: Text[], now: Date): Promise<void> {
  const rows = texts.flatMap(({id: textId, allowance, alerts, replyCode}) =>
    alerts.map(({id}, index) => ({
      id,
      textId,
      replyCode,
      allowance: index === 0 ? allowance : null,
    })),
  );
  if (rows.length === 0) return;
  await sql`
    update deliveries set text_id = "textId", allowance = text.allowance,
      tried_at = ${now}, due_at = ${now}::timestamptz + (due_at - tried_at),
      reply_code = coalesce(reply_code, "replyCode")
    from json_to_recordset(${JSON.stringify(rows)}) as text (id uuid, "textId" uuid, "replyCode" text, allowance text)
    where deliveries.id = any(${rows.map(({id}) => id)}) and deliveries.id = text.id`.execute(
    db,
  );
}

function messageOf(services: Services, text: Text): AlertMessage {
  const [first, ...others] = text.alerts;
  const message = {...first.message, id: text.id};
  if (others.length > 0)
    return writeSummary(services, [message, ...others.map(one => one.message)]);
  return text.replyCode ? withReplyCode(message, text.replyCode) : message;
}

type Allowed = Pick<ReadyAlert, 'memberId' | 'confidential'>;

/** Confidential records have their own, or the delay would show in the history of a record that others read. */
function allowanceIdOf({memberId, confidential}: Allowed): string {
  return `${memberId} ${confidential}`;
}

/** Takes these alerts out of their members' allowances of texts, and gives each that can be answered its code. */
export function admitTexts(
  services: Services,
  ready: ReadyAlert[],
): Promise<Admission> {
  const memberIds = [...new Set(ready.map(({memberId}) => memberId))];

  return services.db.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('text allowances'))`.execute(
      transaction,
    );
    const now = services.clock.now();
    const {rows: recent} = await sql<{
      memberId: string;
      confidential: boolean;
      allowance: TextAllowance;
      atMs: number;
    }>`
      select member_id, allowance, (extract(epoch from tried_at) * 1000)::bigint as at_ms,
        (select confidential from submissions where id = submission_id)
      from deliveries
      where member_id = any(${memberIds}) and allowance is not null
        and tried_at between ${new Date(+now - TEXT_WINDOW_MS)} and ${secondsAfter(now, CLOCK_TOLERANCE_SECONDS)}`.execute(
      transaction,
    );

    const texts: Text[] = [];
    const held: Admission['held'] = [];
    for (const allowanceId of new Set(ready.map(allowanceIdOf))) {
      const isTheirs = (one: Allowed): boolean =>
        allowanceIdOf(one) === allowanceId;
      const share = shareOutTexts(
        recent.filter(isTheirs),
        ready.filter(isTheirs),
        +now,
      );
      const until = new Date(share.heldUntilMs);
      for (const alert of share.held) held.push({alert, from: now, until});
      for (const text of share.texts) {
        const [{asksForResponse, replyCode, message}, another] = text.alerts;
        const takesReply = services.textReplyKey && asksForResponse && !another;
        texts.push({
          ...text,
          id: randomUUID(),
          replyCode: takesReply
            ? (replyCode ??
              (await unusedReplyCode(transaction, message.to, texts)))
            : undefined,
        });
      }
    }
    await storeTexts(transaction, texts, now);
    const going = texts.map(text => ({
      ...text,
      message: messageOf(services, text),
    }));
    return {going, held};
  });
}
