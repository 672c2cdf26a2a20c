import {
  channelBlock,
  dayIn,
  isTaskMessageNeeded,
  reminderKindOf,
  type Channel,
  type RecordState,
  type TaskMessageKind,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import type {SubmissionRow} from '../../records';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import type {VersionKey} from '../../templates/versions';
import {hasDevice, obstacleOn} from '../channels/channels';
import {SendFailure} from '../channels/sendFailure';
import type {AlertMessage} from '../messages';
import {
  FOLLOW_UP_PRIORITY,
  writeReminders,
  writeTaskMessage,
  type Envelope,
  type Reminder,
  type WordedTask,
} from './wording';

/** A task or a quiet record, as it now stands. */
interface Subject {
  task: WordedTask | null;
  record: RecordState &
    VersionKey &
    Pick<
      SubmissionRow,
      'id' | 'number' | 'confidential' | 'openTasks' | 'updatedAt'
    >;
  plannedAt: string;
}

interface QueuedFollowUp {
  id: string;
  orgId: string;
  memberId: string;
  kind: TaskMessageKind | 'reminders';
  channel: Channel;
  attempts: number;
  /** Of a morning's reminders. */
  day: string | null;
  revision: string;
  hasDevice: boolean;
  isReplaced: boolean;
  subjects: Subject[] | null;
}

async function readQueued(db: Db, ids: string[]): Promise<QueuedFollowUp[]> {
  const {rows} = await sql<QueuedFollowUp>`
    select delivery.id, org_id, member_id, kind, channel, attempts, day, revision,
      channel = 'push' and ${hasDevice(sql`delivery.member_id`)} as has_device,
      exists (
        select from deliveries newer
        where (task_id, member_id, channel, kind) = (delivery.task_id, delivery.member_id, delivery.channel, delivery.kind)
          and occasion > delivery.occasion and state in ('pending', 'sent')
      ) as is_replaced,
      (
        select json_agg(json_build_object(
          'plannedAt', at,
          'task', (
            select json_build_object(
              'id', id, 'text', text, 'state', state, 'ownerId', owner_id, 'givenById', given_by_id, 'dueOn', due_on
            ) from tasks where id = subject.task_id
          ),
          'record', json_build_object(
            'id', id, 'orgId', org_id, 'templateId', template_id, 'templateVersion', template_version,
            'authorId', author_id, 'originUnitId', origin_unit_id, 'unitId', unit_id, 'handlerId', handler_id,
            'status', status, 'priority', priority, 'waiting', waiting_since is not null,
            'number', number, 'confidential', confidential, 'openTasks', open_tasks, 'updatedAt', updated_at
          )
        ))
        from (
          select submission_id, id as task_id, delivery.at from tasks where id = delivery.task_id
          union all
          select submission_id, task_id, at from reminders where (member_id, day) = (delivery.member_id, delivery.day)
        ) subject join submissions on id = submission_id
      ) as subjects
    from deliveries delivery join organisations on organisations.id = org_id
    where delivery.id = any(${ids})`.execute(db);
  return rows;
}

/** Null when none of it is so any longer. */
async function write(
  services: Services,
  envelope: Envelope,
  {kind, channel, attempts, day, subjects}: QueuedFollowUp,
): Promise<AlertMessage | null> {
  const {to, directory} = envelope;
  const {chart, organisation} = directory;
  if (kind !== 'reminders') {
    const {task, record} = subjects?.[0] ?? {};
    return task && record && isTaskMessageNeeded(chart, to, kind, task, record)
      ? writeTaskMessage(envelope, kind, {task, record})
      : null;
  }

  const dayOf = (ms: number): string => dayIn(organisation.timeZone, ms);
  const nowMs = services.clock.now().getTime();
  const today = dayOf(nowMs);
  // A retry that a stopped server has carried into another day would be that day's second message.
  if (channel === 'email' && attempts > 1 && day && day < today) return null;
  const reminders: Reminder[] = [];
  for (const subject of subjects ?? []) {
    const {task, record} = subject;
    const reminderKind = reminderKindOf(chart, to, subject, today, nowMs);
    if (!reminderKind) continue;
    reminders.push({
      kind: reminderKind,
      task,
      record,
      day: task?.dueOn ?? dayOf(Date.parse(record.updatedAt)),
      formName: task ? undefined : (await formOf(services, record)).name,
    });
  }
  return reminders.length > 0
    ? writeReminders(envelope, today, reminders)
    : null;
}

async function prepare(
  services: Services,
  queued: QueuedFollowUp,
): Promise<AlertMessage | SendFailure> {
  const {id, orgId, revision, channel} = queued;
  const directory = await services.directories.at(orgId, revision);
  const member = directory.chart.person(queued.memberId);
  if (!member?.active) return new SendFailure('not_needed');
  if (queued.isReplaced) return new SendFailure('replaced');
  const obstacle = channelBlock(member, channel, FOLLOW_UP_PRIORITY)
    ? 'opted_out'
    : obstacleOn(services, channel, {member, hasDevice: queued.hasDevice});
  if (obstacle) return new SendFailure(obstacle);

  const envelope = {id, to: member, directory, publicUrl: services.publicUrl};
  return (
    (await write(services, envelope, queued)) ?? new SendFailure('not_needed')
  );
}

/** Decides, at the moment of sending, whether each of these task messages and reminders goes, and what it says. */
export async function prepareFollowUps(
  services: Services,
  deliveryIds: string[],
): Promise<(deliveryId: string) => AlertMessage | SendFailure> {
  const prepared = new Map<string, AlertMessage | SendFailure>();
  if (deliveryIds.length > 0)
    for (const queued of await readQueued(services.db, deliveryIds))
      prepared.set(queued.id, await prepare(services, queued));
  return id => prepared.get(id) ?? new SendFailure('not_needed');
}
