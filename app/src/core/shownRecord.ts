import {
  applyAction,
  excerptOf,
  judgeAction,
  locationOf,
  photoKeysOf,
  type Membership,
  type OrgChart,
  type Status,
  type Submission,
  type SubmissionDetail,
} from '@crewline/domain';
import type {QueuedReport, QueuedResponse} from './outbox/storage/format';

interface OnThisDevice {
  status: Status | 'queued';
  /** It shows a report or an action of mine that the server does not have yet. */
  unsent?: boolean;
  /** The server refused the report, or something that I did to it. */
  needsAttention?: boolean;
}

/** A record as I should see it: the server's, with what is in my outbox laid over it. */
type Shown<Base extends Submission> = Omit<Base, 'status'> & OnThisDevice;
export type ShownRecord = Shown<Submission>;
export type ShownDetail = Shown<SubmissionDetail>;

export interface Viewer {
  me: Pick<Membership, 'orgId' | 'memberId' | 'name' | 'roles'>;
  chart: OrgChart | undefined;
}

export function queuedAsRecord(
  {id, form, unitId, answers, createdAt, queuedAt, attention}: QueuedReport,
  {me, chart}: Viewer,
): ShownRecord {
  const unitName = chart?.unit(unitId)?.name ?? '';
  return {
    id,
    orgId: me.orgId,
    templateId: form.id,
    templateVersion: form.version,
    templateName: form.name,
    unitId,
    unitName,
    originUnitId: unitId,
    originUnitName: unitName,
    authorId: me.memberId,
    authorName: me.name,
    answers,
    excerpt: excerptOf(form.fields, answers),
    location: locationOf(form.fields, answers),
    photoKeys: photoKeysOf(form.fields, answers),
    priority: form.defaultPriority,
    status: 'queued',
    waiting: false,
    waitingSince: null,
    overdue: false,
    handlerId: null,
    handlerName: null,
    clockSuspect: false,
    createdAt,
    filledAt: queuedAt,
    submittedAt: queuedAt,
    updatedAt: queuedAt,
    unsent: true,
    needsAttention: attention !== null,
  };
}

/** `responses` are mine on this record, oldest first. One that the record has moved past changes nothing. */
export function withUnsentActions<Base extends Submission>(
  record: Base,
  responses: readonly QueuedResponse[],
  {me, chart}: Viewer,
): Shown<Base> {
  const self = {id: me.memberId, roles: me.roles};
  let shown: Base & Partial<OnThisDevice> = record;

  for (const item of responses) {
    if (item.attention) shown = {...shown, needsAttention: true};
    if (item.attention || item.kind !== 'action' || !chart) continue;
    if (judgeAction(chart, self, shown, item.action) !== 'allowed') continue;
    if (item.action === 'escalate' && item.fromUnitId !== shown.unitId)
      continue;

    const after = applyAction(chart, shown, item.action);
    const isMine = !after.waiting && item.action !== 'withdraw';
    shown = {
      ...after,
      unitName: chart.unit(after.unitId)?.name ?? after.unitName,
      waitingSince: after.waiting ? item.queuedAt : null,
      overdue: false,
      handlerId: isMine ? me.memberId : null,
      handlerName: isMine ? me.name : null,
      unsent: true,
    };
  }
  return shown;
}
