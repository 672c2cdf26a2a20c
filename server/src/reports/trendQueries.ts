import {WELLBEING_MIN_PEOPLE, type Trends} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../db/database';
import {COUNTED_IN, type Condition} from '../submissions/read/conditions';

/** Null when nothing was counted. */
export type Tally = Record<string, number> | null;

type Tallies = Record<
  'weeks' | 'wellbeing' | 'forms' | 'units' | 'priorities',
  Tally
> &
  Pick<Trends, 'total' | 'medianSecondsToAcknowledge' | 'medianSecondsToClose'>;

function tallyBy(column: string): RawBuilder<Tally> {
  return sql`(
    select json_object_agg(key, count)
    from (select ${sql.ref(column)} as key, count(*) from counted group by 1) as groups
  )`;
}

function medianOf(column: string): RawBuilder<number | null> {
  return sql`round(percentile_cont(0.5) within group (order by ${sql.ref(column)}))`;
}

function secondsUntil(
  event: 'responded' | 'closed',
): RawBuilder<number | null> {
  return sql`case when ${COUNTED_IN[event]} then date_part('epoch', ${sql.ref(`${event}At`)} - submitted_at) end`;
}

const WELLBEING_BY_WEEK = sql<Tally>`(
  select json_object_agg(week, average)
  from (
    select week, round(avg(wellbeing)::numeric, 2) as average
    from counted where ${COUNTED_IN.wellbeing}
    group by week having count(distinct author_id) >= ${WELLBEING_MIN_PEOPLE}
  ) as groups
)`;

/** The wide rows are read once, and every figure is taken from a narrow copy. */
function queryTallies(
  db: Db,
  counts: Condition,
  timeZone: string,
): Promise<Tallies> {
  return db
    .with(
      table => table('counted').materialized(),
      query =>
        query
          .selectFrom('submissions')
          .select([
            'templateId',
            'originUnitId',
            'priority',
            'authorId',
            'wellbeing',
          ])
          .select([
            sql`date_trunc('week', submitted_at at time zone ${timeZone})::date`.as(
              'week',
            ),
            secondsUntil('responded').as('toRespond'),
            secondsUntil('closed').as('toClose'),
          ])
          .where(counts),
    )
    .selectFrom('counted')
    .select([
      sql<number>`count(*)`.as('total'),
      tallyBy('week').as('weeks'),
      tallyBy('templateId').as('forms'),
      tallyBy('originUnitId').as('units'),
      tallyBy('priority').as('priorities'),
      WELLBEING_BY_WEEK.as('wellbeing'),
      medianOf('toRespond').as('medianSecondsToAcknowledge'),
      medianOf('toClose').as('medianSecondsToClose'),
    ])
    .executeTakeFirstOrThrow();
}

export function readTallies(
  db: Db,
  counts: Condition,
  timeZone: string,
): Promise<Tallies> {
  return db.transaction().execute(async transaction => {
    // The narrow copy should stay off the disk.
    await sql`set local work_mem = '32MB'`.execute(transaction);
    return queryTallies(transaction, counts, timeZone);
  });
}

export async function readBacklog(
  db: Db,
  isHeld: Condition,
  isWaiting: Condition,
): Promise<Trends['backlog']> {
  const countWhere = (counts: Condition): RawBuilder<number> =>
    sql`(select count(*)::int from submissions where ${counts})`;
  const {held, waiting} = await db
    .selectNoFrom([
      countWhere(isHeld).as('held'),
      countWhere(isWaiting).as('waiting'),
    ])
    .executeTakeFirstOrThrow();
  return {open: held + waiting, waiting};
}
