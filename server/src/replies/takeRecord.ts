import {canRead, mayRespond} from '@crewline/domain';
import {recordName} from '../alerts/messages';
import type {DeliveryRow} from '../alerts/tables';
import type {Caller} from '../http/authentication';
import {ApiError} from '../http/errors';
import {translate} from '../messages/translate';
import type {SubmissionRow} from '../records';
import type {Services} from '../services';
import {addEvent} from '../submissions/write/addEvent';
import {formOf} from '../templates/formOf';

export type AnsweredAlert = Pick<
  DeliveryRow,
  'id' | 'orgId' | 'memberId' | 'submissionId'
>;

/** Where a reply has left things for its sender, as a key in `replies.json`. */
function outcomeOf(
  {member, directory}: Pick<Caller, 'member' | 'directory'>,
  before: SubmissionRow,
  {status, handlerId, unitId}: SubmissionRow,
): string {
  if (status === 'closed' || status === 'withdrawn') return status;
  if (handlerId === null)
    return mayRespond(directory.chart, member, unitId)
      ? 'waitsAnew'
      : 'outOfReach';
  if (handlerId !== member.id) return 'withAnother';
  if (before.handlerId === member.id) return 'alreadyYours';
  return status === 'escalated' ? 'taken' : 'acknowledged';
}

/** Gives the alert's record to its member if it waits and they may act, and says how it then stands. */
export async function takeRecord(
  services: Services,
  alert: AnsweredAlert,
): Promise<string> {
  const {db, directories, publicUrl} = services;
  const directory = await directories.current(alert.orgId);
  const {chart} = directory;
  const member = chart.person(alert.memberId);
  const t = translate(member?.language ?? 'en');
  if (!member?.active) return t('replies:noAccess');

  const readRecord = (): Promise<SubmissionRow> =>
    db
      .selectFrom('submissions')
      .selectAll()
      .where('id', '=', alert.submissionId)
      .executeTakeFirstOrThrow();
  const before = await readRecord();
  const record = await addEvent(services, {member, directory}, before.id, {
    // So a code acts once, even if the carrier repeats the reply when the record waits again.
    id: alert.id,
    action: before.status === 'escalated' ? 'take' : 'acknowledge',
    fromHandlerId: null,
  }).catch((error: unknown) => {
    if (error instanceof ApiError && error.status < 500) return readRecord();
    throw error;
  });
  if (!canRead(chart, member, record)) return t('replies:noAccess');

  const outcome = outcomeOf({member, directory}, before, record);
  const answer = t(`replies:${outcome}`, {
    form: recordName(member, record, (await formOf(services, record)).name),
    origin: chart.unit(record.originUnitId)?.name ?? '',
    unit: chart.unit(record.unitId)?.name ?? '',
    handler: chart.person(record.handlerId ?? '')?.name ?? '',
  });
  return `${answer} ${publicUrl}/app/submissions/${record.id}`;
}
