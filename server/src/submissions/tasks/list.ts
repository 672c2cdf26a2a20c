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
import {sql} from 'kysely';
import * as z from 'zod';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {decodeCursor, encodeCursor} from '../../http/cursor';
import type {Services} from '../../services';
import {
  allOf,
  filteredUnits,
  inOrganisation,
  isAmong,
  touches,
  type Condition,
} from '../read/conditions';
import {reachOf} from '../read/units';
import {presentTasks} from './read';

const keySchema = z.tuple([newTaskSchema.shape.dueOn, idSchema]);

/** A task has its record's two units, so the lists' conditions on those hold here too. */
function isListed(
  {clock}: Services,
  caller: Caller,
  {view, unitId}: TaskFilters,
): Condition {
  const {timeZone} = caller.directory.organisation;
  return allOf(
    sql`state = 'open'`,
    view === 'mine'
      ? sql`owner_id = ${caller.member.id}`
      : allOf(inOrganisation(caller), touches(reachOf(caller).reads)),
    view === 'overdue'
      ? sql`due_on < ${dayIn(timeZone, clock.now().getTime())}`
      : undefined,
    // Where a record has been escalated to is not its task's owner's to find out.
    view === 'mine'
      ? isAmong('originUnitId', filteredUnits(caller, {unitId}))
      : touches(filteredUnits(caller, {unitId})),
  );
}

function follows(cursor: string): Condition {
  const [dueOn, id] = decodeCursor(keySchema, cursor);
  return sql`(due_on, id) > (${dueOn}, ${id})`;
}

export async function listTasks(
  services: Services,
  caller: Caller,
  {cursor, limit, ...filters}: TaskQuery,
): Promise<Page<Task>> {
  // One row more than asked for tells whether there is a next page.
  const rows = await services.db
    .selectFrom('tasks')
    .selectAll()
    .where(
      allOf(isListed(services, caller, filters), cursor && follows(cursor)),
    )
    .orderBy('dueOn')
    .orderBy('id')
    .limit(limit + 1)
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
  const capped = services.db
    .selectFrom('tasks')
    .select('id')
    .where(isListed(services, caller, filters))
    // With no order, PostgreSQL may look for them by reading the table, finished tasks and all.
    .orderBy('dueOn')
    .limit(COUNT_CAP);
  return services.db
    .selectFrom(capped.as('capped'))
    .select(({fn}) => fn.countAll<number>().as('count'))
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
