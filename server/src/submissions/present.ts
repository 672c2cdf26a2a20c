import {
  glanceAt,
  locationOf,
  photoKeysOf,
  type Comment,
  type StatusEvent,
  type Submission,
  type TemplateContent,
} from '@crewline/domain';
import type {Selectable} from 'kysely';
import type {Directory} from '../organisations/directory';
import type {SubmissionRow, SubmissionTables} from './tables';

type Row<Table extends keyof SubmissionTables> = Omit<
  Selectable<SubmissionTables[Table]>,
  'position'
>;

/** All that a record shows of the directory. */
export function namesIn(
  {chart}: Directory,
  row: Pick<
    SubmissionRow,
    'unitId' | 'originUnitId' | 'authorId' | 'handlerId'
  >,
): Pick<
  Submission,
  'unitName' | 'originUnitName' | 'authorName' | 'handlerName'
> {
  return {
    unitName: chart.unit(row.unitId)?.name ?? '',
    originUnitName: chart.unit(row.originUnitId)?.name ?? '',
    authorName: chart.person(row.authorId)?.name ?? '',
    handlerName: row.handlerId && (chart.person(row.handlerId)?.name ?? ''),
  };
}

/** A stored record as it crosses the wire. */
export function presentSubmission(
  directory: Directory,
  form: TemplateContent,
  row: SubmissionRow,
): Submission {
  return {
    id: row.id,
    number: row.number,
    orgId: row.orgId,
    templateId: row.templateId,
    templateVersion: row.templateVersion,
    templateName: form.name,
    confidential: row.confidential,
    unitId: row.unitId,
    originUnitId: row.originUnitId,
    authorId: row.authorId,
    answers: row.answers,
    ...glanceAt(form.fields, row.answers, row.confidential),
    location: locationOf(form.fields, row.answers),
    photoKeys: photoKeysOf(form.fields, row.answers),
    priority: row.priority,
    status: row.status,
    waiting: row.waitingSince !== null,
    waitingSince: row.waitingSince,
    overdue: row.overdue,
    openTasks: row.openTasks,
    handlerId: row.handlerId,
    clockSuspect: row.clockSuspect,
    createdAt: row.createdAt,
    filledAt: row.filledAt,
    submittedAt: row.submittedAt,
    updatedAt: row.updatedAt,
    ...namesIn(directory, row),
  };
}

export function presentEvent(
  {chart}: Directory,
  row: Row<'statusEvents'>,
): StatusEvent {
  return {
    id: row.id,
    submissionId: row.submissionId,
    action: row.action,
    from: row.fromStatus,
    to: row.toStatus,
    byMemberId: row.byMemberId,
    byName: chart.person(row.byMemberId)?.name ?? '',
    at: row.at,
    note: row.note,
    fromUnitId: row.fromUnitId,
    toUnitId: row.toUnitId,
    priority: row.priority,
  };
}

export function presentComment(
  {chart}: Directory,
  row: Row<'comments'>,
): Comment {
  return {
    id: row.id,
    submissionId: row.submissionId,
    authorId: row.authorId,
    authorName: chart.person(row.authorId)?.name ?? '',
    text: row.text,
    at: row.at,
    late: row.late,
  };
}
