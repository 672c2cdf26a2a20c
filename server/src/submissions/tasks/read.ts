import {
  canRead,
  type Task,
  type TaskDetail,
  type TaskEvent,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import {accessDenied, notFound} from '../../http/errors';
import {findSmallCopies} from '../../media/store';
import type {Directory} from '../../organisations/directory';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import type {SubmissionRow} from '../tables';
import type {Actor} from '../write/refusals';
import type {TaskEventRow, TaskRow} from './tables';

const RECORD_COLUMNS = [
  'id',
  'orgId',
  'templateId',
  'templateVersion',
  'authorId',
  'originUnitId',
  'unitId',
  'priority',
  'status',
  'confidential',
] as const;
type TaskRecord = Pick<SubmissionRow, (typeof RECORD_COLUMNS)[number]>;

async function presentRecord(
  services: Services,
  record: TaskRecord,
): Promise<Task['record']> {
  const {id, confidential, priority, status, unitId} = record;
  const {name: templateName} = await formOf(services, record);
  return {id, templateName, confidential, priority, status, unitId};
}

function presentTask(
  {chart}: Directory,
  row: TaskRow,
  record: Task['record'],
): Task {
  return {
    id: row.id,
    text: row.text,
    state: row.state,
    dueOn: row.dueOn,
    ownerId: row.ownerId,
    ownerName: chart.person(row.ownerId)?.name ?? '',
    givenById: row.givenById,
    givenByName: chart.person(row.givenById)?.name ?? '',
    unitId: row.originUnitId,
    unitName: chart.unit(row.originUnitId)?.name ?? '',
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    record,
  };
}

function presentEvent({chart}: Directory, row: TaskEventRow): TaskEvent {
  return {
    id: row.id,
    action: row.action,
    byMemberId: row.byMemberId,
    byName: row.byMemberId && (chart.person(row.byMemberId)?.name ?? ''),
    at: row.at,
    note: row.note,
    photoKeys: row.photoKeys,
    ownerId: row.ownerId,
    ownerName: chart.person(row.ownerId)?.name ?? '',
    dueOn: row.dueOn,
    late: row.late,
  };
}

/** Each with its record, where the caller reads that. */
export async function presentTasks(
  services: Services,
  {member, directory}: Actor,
  rows: TaskRow[],
): Promise<Task[]> {
  if (rows.length === 0) return [];
  const records = await services.db
    .selectFrom('submissions')
    .select(RECORD_COLUMNS)
    .where('id', '=', sql<string>`any(${rows.map(row => row.submissionId)})`)
    .execute();
  const shown = new Map<string, Task['record']>();
  for (const record of records)
    if (canRead(directory.chart, member, record))
      shown.set(record.id, await presentRecord(services, record));
  return rows.map(row =>
    presentTask(directory, row, shown.get(row.submissionId) ?? null),
  );
}

/** Oldest first. */
export function readTaskEvents(
  db: Db,
  tasks: {id: string}[],
): Promise<TaskEventRow[]> {
  return db
    .selectFrom('taskEvents')
    .selectAll()
    .where('taskId', '=', sql<string>`any(${tasks.map(({id}) => id)})`)
    .orderBy('position')
    .execute();
}

async function withEvents(
  db: Db,
  directory: Directory,
  tasks: Task[],
  events: TaskEventRow[],
): Promise<TaskDetail[]> {
  const smallCopies = await findSmallCopies(
    db,
    events.flatMap(({photoKeys}) => photoKeys),
  );
  return tasks.map(task => {
    const own = events.filter(({taskId}) => taskId === task.id);
    const keys = new Set(own.flatMap(({photoKeys}) => photoKeys));
    return {
      ...task,
      events: own.map(event => presentEvent(directory, event)),
      smallCopies: smallCopies.filter(({key}) => keys.has(key)),
    };
  });
}

/** For a reader of the record, oldest first. */
export async function readRecordTasks(
  services: Services,
  directory: Directory,
  record: TaskRecord,
): Promise<TaskDetail[]> {
  const {db} = services;
  const rows = await db
    .selectFrom('tasks')
    .selectAll()
    .where('submissionId', '=', record.id)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  if (rows.length === 0) return [];
  const shown = await presentRecord(services, record);
  const tasks = rows.map(row => presentTask(directory, row, shown));
  return withEvents(db, directory, tasks, await readTaskEvents(db, rows));
}

export async function findTask(
  db: Db,
  {member}: Actor,
  id: string,
): Promise<TaskRow> {
  const row = await db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (row?.orgId !== member.orgId) throw notFound('task');
  return row;
}

/** Its owner and its record's readers get all of its history. A past owner gets their own part. */
export async function readTask(
  services: Services,
  caller: Actor,
  id: string,
): Promise<TaskDetail> {
  const {db} = services;
  const me = caller.member.id;
  const row = await findTask(db, caller, id);
  const tasks = await presentTasks(services, caller, [row]);
  const seesAll = row.ownerId === me || tasks.some(({record}) => record);
  const events = (await readTaskEvents(db, tasks)).filter(
    event => seesAll || event.ownerId === me || event.byMemberId === me,
  );
  const [task] = await withEvents(db, caller.directory, tasks, events);
  if (!task || !(seesAll || events.some(({ownerId}) => ownerId === me)))
    throw accessDenied();
  return task;
}
