import {
  OPEN_STATUSES,
  PRIORITIES,
  WELLBEING_MIN_PEOPLE,
  type Trends,
  type TrendsQuery,
} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import type {Services} from '../services';
import {
  allOf,
  filteredUnits,
  inOrganisation,
  IS_WAITING,
  isAmong,
  isReadable,
  passesFilters,
  type Condition,
} from '../submissions/read/conditions';
import {localTimeWriter} from './localTime';
import {readPublishedForms} from './publishedForms';
import {trendRange} from './trendRange';

/** Null when nothing was counted. */
type Tally = Record<string, number> | null;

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

const WELLBEING_BY_WEEK = sql<Tally>`(
  select json_object_agg(week, average)
  from (
    select week, round(avg(wellbeing)::numeric, 2) as average
    from counted where wellbeing is not null
    group by week having count(distinct author_id) >= ${WELLBEING_MIN_PEOPLE}
  ) as groups
)`;

/** The wide rows are read once, and every figure is taken from a narrow copy. */
function readTallies(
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
            sql`date_part('epoch', responded_at - submitted_at)`.as(
              'toRespond',
            ),
            sql`date_part('epoch', closed_at - submitted_at)`.as('toClose'),
          ])
          .where(counts)
          .where('status', '<>', 'withdrawn'),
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

function readBacklog(db: Db, counts: Condition): Promise<Trends['backlog']> {
  const countWhere = (state: Condition): RawBuilder<number> =>
    sql`(select count(*) from submissions where ${allOf(counts, state)})`;
  return db
    .selectNoFrom([
      countWhere(sql`status = any(${OPEN_STATUSES})`).as('open'),
      countWhere(IS_WAITING).as('waiting'),
    ])
    .executeTakeFirstOrThrow();
}

function largestFirst(
  tally: Tally,
  nameOf: (id: string) => string | undefined,
): Trends['byUnit'] {
  return Object.entries(tally ?? {})
    .map(([id, count]) => ({id, name: nameOf(id) ?? '', count}))
    .sort(
      (one, other) =>
        other.count - one.count || one.name.localeCompare(other.name),
    );
}

export async function readTrends(
  services: Services,
  caller: Caller,
  query: TrendsQuery,
): Promise<Trends> {
  const {db, clock} = services;
  const {organisation, chart} = caller.directory;
  const today = localTimeWriter(organisation.timeZone)(clock.now()).slice(
    0,
    10,
  );
  const {from, to, mondays} = trendRange(query, today);
  const inRange = passesFilters(caller, {from, to});
  const inScope = allOf(
    inOrganisation(caller),
    isReadable(caller),
    isAmong('originUnitId', filteredUnits(caller, query)),
    passesFilters(caller, {templateId: query.templateId}),
  );

  const [tallies, backlog, published] = await Promise.all([
    readTallies(db, allOf(inScope, inRange), organisation.timeZone),
    readBacklog(db, inScope),
    readPublishedForms(services, organisation.id),
  ]);
  const {weeks, wellbeing, forms, units, priorities, ...overall} = tallies;

  return {
    from,
    to,
    ...overall,
    backlog,
    weeks: mondays.map(week => ({
      week,
      count: weeks?.[week] ?? 0,
      wellbeing: wellbeing?.[week] ?? null,
    })),
    byTemplate: largestFirst(
      forms,
      id => published.find(form => form.id === id)?.name,
    ),
    byUnit: largestFirst(units, id => chart.unit(id)?.name),
    byPriority: PRIORITIES.map(priority => ({
      priority,
      count: priorities?.[priority] ?? 0,
    })),
  };
}
