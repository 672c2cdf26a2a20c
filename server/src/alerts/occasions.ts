import {
  NEWS_KINDS,
  type PlannedOccasion,
  type RecordEvent,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import type {Signal} from '../db/signals';
import type {SubmissionRow} from '../records';

/** What fits in a signal beside the rest of it. */
const MOST_SIGNALLED_MEMBERS = 150;

export const ARRIVAL = 0;

/** For `kind in`. */
export const NEWS = sql`(${sql.join(NEWS_KINDS.map(kind => sql.lit(kind)))})`;

export interface Occasion extends PlannedOccasion {
  number: number;
  /** Where the record was: for a hop, the unit that it came from. */
  unitId: string;
  at: string;
}

/** Two `with` queries that queue occasions, for a statement whose `record` query gives submissions, each with its `occasion` as JSON. */
export const OCCASION_QUERIES = sql`
  queued as (
    insert into deliveries
      (id, org_id, submission_id, member_id, rule_id, channel, priority, unit_id, occasion, kind, at, due_at)
    select gen_random_uuid(), record.org_id, record.id, "memberId", "ruleId", channel, record.priority,
      "unitId", number, kind, at, at
    from record,
      json_to_record(record.occasion) as occasion (number integer, kind text, "unitId" uuid, at timestamptz, messages json),
      json_to_recordset(messages) as message ("memberId" uuid, "ruleId" uuid, channel text)
    returning submission_id, member_id, unit_id, occasion, kind, priority, at
  ),
  listed as (
    insert into alerts (submission_id, member_id, unit_id, occasion, kind, priority, at)
    select distinct * from queued where kind <> 'retry'
  )`;

/** The transaction must hold the record's lock. */
export async function queueOccasion(
  transaction: Db,
  {id, priority}: Pick<SubmissionRow, 'id' | 'priority'>,
  occasion: Occasion,
): Promise<void> {
  await sql`
    with record as (
      select id, org_id, ${priority}::priority as priority, ${JSON.stringify(occasion)}::json as occasion
      from submissions where id = ${id}
    ), ${OCCASION_QUERIES}
    select`.execute(transaction);
}

/** Brings Home's unacknowledged alerts into line with a record that has just changed. */
export async function refreshUnacknowledged(
  transaction: Db,
  submissionId: string,
  waiting: boolean,
): Promise<void> {
  await sql`
    update alerts set unacknowledged = not unacknowledged
    where submission_id = ${submissionId} and unacknowledged <> (${waiting} and kind not in ${NEWS} and not exists (
      select from alerts newer
      where (newer.submission_id, newer.member_id) = (alerts.submission_id, alerts.member_id)
        and newer.occasion > alerts.occasion and newer.kind not in ${NEWS}
    ))`.execute(transaction);
}

type SignalledRecord = Pick<
  SubmissionRow,
  'id' | 'orgId' | 'authorId' | 'originUnitId' | 'unitId'
>;

export function taskSignal(
  taskId: string,
  ownerIds: string[],
  {orgId, authorId, originUnitId, unitId}: SignalledRecord,
): Signal {
  const place = {authorId, originUnitId, unitId};
  return {type: 'task', orgId, taskId, ownerIds, ...place};
}

export function recordSignal(
  event: RecordEvent,
  record: SignalledRecord,
  occasion?: Occasion | null,
): Signal {
  const {id, orgId, authorId, originUnitId, unitId} = record;
  const memberIds = [
    ...new Set(occasion?.messages.map(({memberId}) => memberId)),
  ];
  return {
    type: 'record',
    event,
    orgId,
    submissionId: id,
    authorId,
    originUnitId,
    unitId,
    alerted:
      occasion && memberIds.length > 0
        ? {
            occasion: occasion.number,
            memberIds:
              memberIds.length > MOST_SIGNALLED_MEMBERS ? null : memberIds,
          }
        : undefined,
  };
}
