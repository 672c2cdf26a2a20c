import {
  COUNT_CAP,
  dayIn,
  idSchema,
  newTaskSchema,
  type Page,
  type Task,
  type TaskFilters,
  type TaskQuery,
} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import * as z from 'zod';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {decodeCursor, encodeCursor} from '../../http/cursor';
import type {Services} from '../../services';
import {
  allOf,
  filteredUnits,
  HAS_MOVED,
  inOrganisation,
  isAmong,
  touches,
  type Condition,
} from '../read/conditions';
import {intersect, reachOf} from '../read/units';
import {presentTasks} from './read';

const keySchema = z.tuple([newTaskSchema.shape.dueOn, idSchema]);

/**
 * Conditions that add up to a list, each of which an index answers. A task has its record's two units,
 * so the record lists' tests of those hold here too.
 */
function branchesOf(
  {clock}: Services,
  caller: Caller,
  {view, unitId}: TaskFilters,
): Condition[] {
  const named = filteredUnits(caller, {unitId});
  // Where a record has been escalated to is not for its task's owner to find out.
  if (view === 'mine')
    return [
      allOf(
        sql`owner_id = ${caller.member.id}`,
        isAmong('originUnitId', named),
      ),
    ];

  const {reads} = reachOf(caller);
  const today = dayIn(
    caller.directory.organisation.timeZone,
    clock.now().getTime(),
  );
  const inView = allOf(
    inOrganisation(caller),
    view === 'overdue' ? sql`due_on < ${today}` : undefined,
  );
  return [
    allOf(inView, isAmong('originUnitId', intersect(reads, named))),
    allOf(inView, HAS_MOVED, touches(reads), touches(named)),
  ];
}

function follows(cursor: string): Condition {
  const [dueOn, id] = decodeCursor(keySchema, cursor);
  return sql`(due_on, id) > (${dueOn}, ${id})`;
}

/** An SQL array. Asking for ids alone lets PostgreSQL pass over other units' tasks without leaving the index. */
function leadingIds(
  branches: Condition[],
  count: number,
  cursor?: string,
): RawBuilder<string[]> {
  const first = sql`order by due_on, id limit ${sql.lit(count)}`;
  const found = branches.map(
    branch => sql`(
      select due_on, id from tasks where state = 'open' and ${allOf(branch, cursor && follows(cursor))} ${first}
    )`,
  );
  return sql`array(select id from (${sql.join(found, sql` union `)}) found ${first})`;
}

export async function listTasks(
  services: Services,
  caller: Caller,
  {cursor, limit, ...filters}: TaskQuery,
): Promise<Page<Task>> {
  // One row more than asked for tells whether there is a next page.
  const ids = leadingIds(
    branchesOf(services, caller, filters),
    limit + 1,
    cursor,
  );
  // The best plan for the other views depends on how many units the caller has.
  const {db, prepared} = services.database;
  const rows = await (filters.view === 'mine' ? prepared : db)
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .orderBy('dueOn')
    .orderBy('id')
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: await presentTasks(services, caller, rows.slice(0, limit)),
    nextCursor: last ? encodeCursor([last.dueOn, last.id]) : null,
  };
}

export function countTasks(
  services: Services,
  caller: Caller,
  filters: TaskFilters,
): Promise<{count: number}> {
  const ids = leadingIds(branchesOf(services, caller, filters), COUNT_CAP);
  return services.db
    .selectNoFrom(sql<number>`cardinality(${ids})`.as('count'))
    .executeTakeFirstOrThrow();
}

/** Which of a member's changes a restored server lacks. Another person's reads exactly like a missing one. */
export async function findMissingEvents(
  db: Db,
  memberId: string,
  ids: string[],
): Promise<{missing: string[]}> {
  const rows = await db
    .selectFrom('taskEvents')
    .select('id')
    .where('id', '=', sql<string>`any(${ids})`)
    .where('byMemberId', '=', memberId)
    .execute();
  const found = new Set(rows.map(({id}) => id));
  return {missing: ids.filter(id => !found.has(id))};
}
