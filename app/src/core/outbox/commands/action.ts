import {
  ACTIONS,
  applyAction,
  judgeAction,
  submissionDetailSchema,
  type Action,
} from '@crewline/domain';
import * as z from 'zod';
import {isRefusal} from '../../../api/http/apiError';
import {loose} from '../../../api/http/loose';
import type {ShownRecord, Viewer} from '../../shownRecord';
import {hasEvent, responseSchema, seenAtOf, type Command} from './command';
import {report, type QueuedReport} from './report';

const schema = responseSchema.extend({
  kind: z.literal('action'),
  action: z.enum(ACTIONS),
  note: z.string().nullable(),
  /** The unit that held the record when the person acted. */
  fromUnitId: z.string(),
  /** Where they chose to escalate it, if they had a choice. */
  toUnitId: z.string().optional(),
  /** Who had it then. Null or absent if it was waiting. */
  fromHandlerId: z.string().nullish(),
});
export type QueuedAction = z.infer<typeof schema>;

export function withdrawalOf(
  withdrawn: QueuedReport,
  id: string,
): QueuedAction {
  const {v, order, queuedAt, unitId} = withdrawn;
  return {
    v,
    id,
    order,
    queuedAt,
    attention: null,
    kind: 'action',
    record: report.summary(withdrawn).record,
    action: 'withdraw',
    note: null,
    fromUnitId: unitId,
  };
}

/** One that the record has moved past changes nothing. */
function show(
  {
    action,
    attention,
    fromUnitId,
    toUnitId,
    fromHandlerId,
    queuedAt,
  }: QueuedAction,
  shown: ShownRecord | undefined,
  {me, chart}: Viewer,
): ShownRecord | undefined {
  if (!shown || shown.status === 'queued' || attention || !chart) return shown;
  const record = {...shown, status: shown.status};
  const self = {id: me.memberId, roles: me.roles};
  if (judgeAction(chart, self, record, action) !== 'allowed') return shown;
  if (action === 'escalate' && fromUnitId !== record.unitId) return shown;
  if (action === 'close' && record.openTasks) return shown;
  const changedHands = !record.waiting && record.handlerId !== fromHandlerId;
  if (action === 'take' && changedHands) return shown;

  const after = applyAction(chart, record, action, toUnitId);
  const isMine = !after.waiting && action !== 'withdraw';
  return {
    ...after,
    unitName: chart.unit(after.unitId)?.name ?? after.unitName,
    waitingSince: after.waiting ? queuedAt : null,
    overdue: false,
    handlerId: isMine ? me.memberId : null,
    handlerName: isMine ? me.name : null,
    unsent: true,
  };
}

export const statusAction: Command<QueuedAction, Action | 'takeOver'> = {
  schema,
  goesFirst: true,
  summary: ({record, action, note, fromHandlerId}) => ({
    record,
    name: action === 'take' && fromHandlerId ? 'takeOver' : action,
    words: note,
  }),
  send(item, {api}) {
    const {id, record, action, note, fromUnitId, fromHandlerId = null} = item;
    return api.post(z.unknown(), `/submissions/${record.id}/events`, {
      id,
      action,
      note,
      fromUnitId: action === 'escalate' ? fromUnitId : undefined,
      toUnitId: item.toUnitId,
      fromHandlerId: action === 'take' ? fromHandlerId : undefined,
      seenAt: seenAtOf(item),
    });
  },
  isReceipt: hasEvent,
  isMoot: ({action}, error) =>
    action === 'withdraw' && isRefusal(error, 'not_found'),
  news: (_item, reply) => ({
    record: loose(submissionDetailSchema).safeParse(reply).data,
  }),
  show,
};
