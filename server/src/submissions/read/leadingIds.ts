import type {SubmissionFilters} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {branchesOf, slicesOf, type Branch} from './branches';
import {
  allOf,
  inOrganisation,
  isListed,
  passesFilters,
  type Condition,
} from './conditions';
import {orderOf, type Position} from './order';

export type Ids = RawBuilder<string[]>;

/**
 * An SQL array of the ids of a list's first rows, or of those after a position. It walks the organisation's
 * records for as long as that costs less than asking each unit, and asks the units from there on.
 * A wide scope fills its page on the walk, and a quiet one never scans a history. It leaves `q` to `matchingIds`.
 */
export async function leadingIds(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  count: number,
  after?: Position,
): Promise<Ids> {
  const {columns, descending, follows} = orderOf(filters);
  const branches = branchesOf(caller, filters);
  const slices = slicesOf(filters);
  const first = (rows: number): RawBuilder<unknown> =>
    sql`order by ${descending} limit ${sql.lit(rows)}`;
  const matching = (
    slice: SubmissionFilters,
    from?: Position,
    where?: Condition,
  ): RawBuilder<unknown> =>
    sql`submissions where ${allOf(passesFilters(caller, slice), from && follows(from), where)}`;

  function ask(wanted: number, from?: Position): Ids {
    function queryFor(
      slice: SubmissionFilters,
      {where, each}: Branch,
    ): RawBuilder<unknown> {
      const matches = sql`select ${columns} from ${matching(slice, from, where)}`;
      if (!each) return sql`(${matches} ${first(wanted)})`;
      // The subquery hides how many units there are, so that one kept plan serves every member.
      return sql`(
        select ${columns} from unnest((select ${each.unitIds}::uuid[])) as place,
          lateral (${matches} and ${sql.ref(each.column)} = place ${first(wanted)}) as found
        ${first(wanted)}
      )`;
    }
    const queries = slices.flatMap(slice =>
      branches.map(branch => queryFor(slice, branch)),
    );
    const found = sql.join(queries, sql` union `);
    return sql`array(select id from (${found}) as branches ${first(wanted)})`;
  }

  async function walk(steps: number): Promise<Ids> {
    const walks = slices.map(
      slice =>
        sql`(select * from ${matching(slice, after, inOrganisation(caller))} ${first(steps)})`,
    );
    const {rows} = await sql<Position & {step: number; listed: boolean}>`
      select priority, submitted_at, id, step, listed from (
        select priority, submitted_at, id, ${isListed(caller, filters)} as listed,
          row_number() over (order by ${descending} rows current row) as step
        from (${sql.join(walks, sql` union all `)}) as walks ${first(steps)}
      ) as walked
      where listed or step = ${steps} ${first(count)}`.execute(db);
    const ids = rows.filter(({listed}) => listed).map(({id}) => id);
    const last = rows.at(-1);
    return last?.step === steps && ids.length < count
      ? sql`${ids}::uuid[] || ${ask(count - ids.length, last)}`
      : sql`${ids}::uuid[]`;
  }

  const lookUps = branches.flatMap(({each}) => each?.unitIds ?? []).length;
  return lookUps > count ? walk(lookUps) : ask(count, after);
}
