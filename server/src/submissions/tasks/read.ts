import {
  canRead,
  isHiddenFrom,
  type SmallCopy,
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
  'number',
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
  const {id, number, confidential, priority, status, unitId} = record;
  const {name: templateName} = await formOf(services, record);
  return {id, number, templateName, confidential, priority, status, unitId};
}

/** Owning a task opens nothing of its record. */
async function recordShownTo(
  services: Services,
  {member, directory}: Actor,
  record: TaskRecord,
): Promise<Task['record']> {
  return canRead(directory.chart, member, record)
    ? presentRecord(services, record)
    : null;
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

export async function presentTasks(
  services: Services,
  caller: Actor,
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
    shown.set(record.id, await recordShownTo(services, caller, record));
  return rows.map(row =>
    presentTask(caller.directory, row, shown.get(row.submissionId) ?? null),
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

function photosOf(events: TaskEventRow[]): string[] {
  return events.flatMap(({photoKeys}) => photoKeys);
}

function withEvents(
  directory: Directory,
  task: Task,
  events: TaskEventRow[],
  smallCopies: SmallCopy[],
): TaskDetail {
  const own = events.filter(({taskId}) => taskId === task.id);
  const photos = new Set(photosOf(own));
  return {
    ...task,
    events: own.map(event => presentEvent(directory, event)),
    smallCopies: smallCopies.filter(({key}) => photos.has(key)),
  };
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
  const events = await readTaskEvents(db, rows);
  const smallCopies = await findSmallCopies(db, photosOf(events));
  return rows.map(row =>
    withEvents(
      directory,
      presentTask(directory, row, shown),
      events,
      smallCopies,
    ),
  );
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

/** A task is seen by its record's readers, and by those who own it or once did. */
export function requireVisible(
  {member, directory: {chart}}: Actor,
  {record, events}: {record: TaskRecord; events: TaskEventRow[]},
): void {
  if (events.some(({ownerId}) => ownerId === member.id)) return;
  if (isHiddenFrom(chart, member, record)) throw notFound('task');
  if (!canRead(chart, member, record)) throw accessDenied();
}

/** A past owner gets only their own part of its history. */
export async function readTask(
  services: Services,
  caller: Actor,
  id: string,
): Promise<TaskDetail> {
  const {db} = services;
  const task = await findTask(db, caller, id);
  const record = await db
    .selectFrom('submissions')
    .select(RECORD_COLUMNS)
    .where('id', '=', task.submissionId)
    .executeTakeFirstOrThrow();
  const all = await readTaskEvents(db, [task]);
  requireVisible(caller, {record, events: all});

  const {member, directory} = caller;
  const shown = await recordShownTo(services, caller, record);
  const events = all.filter(
    ({ownerId, byMemberId}) =>
      shown || [task.ownerId, ownerId, byMemberId].includes(member.id),
  );
  const smallCopies = await findSmallCopies(db, photosOf(events));
  return withEvents(
    directory,
    presentTask(directory, task, shown),
    events,
    smallCopies,
  );
}
