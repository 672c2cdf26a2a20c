import {
  excerptOf,
  locationOf,
  photoKeysOf,
  type Submission,
  type TemplateContent,
} from '@crewline/domain';
import type {Directory} from '../organisations/directory';
import type {SubmissionRow} from './tables';

/** A stored record as it crosses the wire. */
export function presentSubmission(
  {chart}: Directory,
  form: TemplateContent,
  row: SubmissionRow,
): Submission {
  return {
    id: row.id,
    orgId: row.orgId,
    templateId: row.templateId,
    templateVersion: row.templateVersion,
    templateName: form.name,
    unitId: row.unitId,
    unitName: chart.unit(row.unitId)?.name ?? '',
    originUnitId: row.originUnitId,
    originUnitName: chart.unit(row.originUnitId)?.name ?? '',
    authorId: row.authorId,
    authorName: chart.person(row.authorId)?.name ?? '',
    answers: row.answers,
    excerpt: excerptOf(form.fields, row.answers),
    location: locationOf(form.fields, row.answers),
    photoKeys: photoKeysOf(form.fields, row.answers),
    priority: row.priority,
    status: row.status,
    waiting: row.waitingSince !== null,
    waitingSince: row.waitingSince,
    overdue: row.overdue,
    handlerId: row.handlerId,
    handlerName: row.handlerId && (chart.person(row.handlerId)?.name ?? ''),
    clockSuspect: row.clockSuspect,
    createdAt: row.createdAt,
    filledAt: row.filledAt,
    submittedAt: row.submittedAt,
    updatedAt: row.updatedAt,
  };
}
