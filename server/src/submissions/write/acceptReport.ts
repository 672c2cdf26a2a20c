import {
  checkAnswers,
  covers,
  fingerprintOf,
  mediaKeysOf,
  type NewSubmission,
  type Problems,
  type Submission,
  type TemplateContent,
} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {accessDenied, ApiError, refuseFields} from '../../http/errors';
import type {Services} from '../../services';
import {presentSubmission} from '../present';
import {contentHash} from './contentHash';
import {onceCovered} from './pastScope';
import {planRecord, type PlannedRecord} from './planRecord';
import {findSendToUnitId} from './sendToUnit';
import {ownUploads} from './storeRecords';

interface Acceptance {
  isNew: boolean;
  submission: Submission;
}

export async function acceptReport(
  services: Services,
  caller: Caller,
  id: string,
  report: NewSubmission,
): Promise<Acceptance> {
  const form = await services.templateVersions.find(report);
  try {
    return await storeNew(services, caller, form, id, report);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // A report that is already stored gets its receipt, whatever would refuse it as a new one.
    const resent = await findResent(services.db, caller, form, id, report);
    if (!resent) throw error;
    return resent;
  }
}

async function storeNew(
  {db, recordWriter, clock}: Services,
  caller: Caller,
  form: TemplateContent | undefined,
  id: string,
  report: NewSubmission,
): Promise<Acceptance> {
  if (!form)
    throw new ApiError(
      'invalid_values',
      'This organisation has published no form with that templateId and templateVersion.',
      {fields: {templateVersion: 'not_found'}},
    );
  if (report.fingerprint && report.fingerprint !== fingerprintOf(form.fields))
    throw new ApiError(
      'invalid_values',
      'That templateVersion has other questions than the ones that were answered.',
      {fields: {templateVersion: 'invalid'}},
    );
  const sendToUnitId = await findSendToUnitId(
    db,
    caller.directory,
    form,
    report,
  );
  // As after a restore. Taking it could hand it to the very leaders that it was to go round.
  if (report.sendToUnitId && report.sendToUnitId !== sendToUnitId)
    throw new ApiError(
      'invalid_values',
      'A report on that templateVersion cannot go to that sendToUnitId.',
      {fields: {templateVersion: 'invalid'}},
    );
  if (!sendToUnitId) await requireUnit(db, caller, report.unitId);
  const addressed = {...form, sendToUnitId};
  const plan = planRecord(caller, addressed, id, report, clock.now());
  const number = await recordWriter.store(plan);
  if (number === null)
    throw refuseFields(await missingMedia(db, form, plan), 'media_missing');
  const submission = presentSubmission(caller.directory, form, {
    ...plan.row,
    number,
  });
  return {isNew: true, submission};
}

/** The record as it now stands, if this report has arrived before. Refuses anything else under its id. */
async function findResent(
  db: Db,
  {member, directory}: Caller,
  form: TemplateContent | undefined,
  id: string,
  report: NewSubmission,
): Promise<Acceptance | undefined> {
  const row = await db
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  if (row.authorId !== member.id) throw accessDenied();

  if (form) {
    const {answers, problems} = checkAnswers(
      form.fields,
      report.answers,
      Infinity,
    );
    if (
      Object.keys(problems).length === 0 &&
      contentHash(report, answers).equals(row.contentHash)
    )
      return {
        isNew: false,
        submission: presentSubmission(directory, form, row),
      };
  }
  throw new ApiError('id_taken', 'This id already holds a different report.');
}

async function requireUnit(
  db: Db,
  {member, directory: {chart}}: Caller,
  unitId: string,
): Promise<void> {
  if (!chart.unit(unitId)) throw refuseFields({unitId: 'not_found'});
  if (covers(chart, member, unitId) || (await onceCovered(db, member, unitId)))
    return;
  throw accessDenied('You have never held a role on this unit or above it.');
}

async function missingMedia(
  db: Db,
  {fields}: TemplateContent,
  {row, mediaKeys}: PlannedRecord,
): Promise<Problems> {
  const uploads = ownUploads(mediaKeys, row.orgId, row.authorId);
  const {rows} = await uploads.execute(db);
  const uploaded = new Set(rows.map(({key}) => key));
  const lacking = fields.filter(field =>
    mediaKeysOf([field], row.answers).some(key => !uploaded.has(key)),
  );
  return Object.fromEntries(lacking.map(({key}) => [key, 'media_missing']));
}
