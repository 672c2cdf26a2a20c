import {isHiddenFrom} from '../confidential';
import type {OrgChart} from '../orgChart';
import {canRead, covers, READING_ROLES} from '../scope';
import type {RecordState} from '../status';
import type {AlertRule} from '../wire/alerts';
import {isNews, type FailureCause, type OccasionKind} from '../wire/deliveries';
import type {Member} from '../wire/organisations';
import {channelBlock, type PlannedMessage} from './recipients';

export interface Audience {
  chart: OrgChart<Member>;
  rules: readonly Pick<
    AlertRule,
    'id' | 'recipientMemberIds' | 'recipientRoles'
  >[];
}

/**
 * Why a message would not be sent as things now stand, or null. Someone whom a rule names hears
 * of a record whoever else has it. Anyone else is only being asked to respond, or to read what is new.
 */
export function whyNotSend(
  {chart, rules}: Audience,
  record: RecordState,
  {memberId, channel, ruleId, kind}: PlannedMessage & {kind?: OccasionKind},
): FailureCause | null {
  const member = chart.person(memberId);
  if (!member || record.status === 'withdrawn') return 'not_needed';
  if (isHiddenFrom(chart, member, record)) return 'not_needed';

  const rule = rules.find(({id}) => id === ruleId);
  const holds = (unitId: string, roles: typeof READING_ROLES): boolean =>
    member.active && covers(chart, member, unitId, roles);
  const isAsked =
    rule?.recipientMemberIds.includes(memberId) ||
    holds(record.originUnitId, rule?.recipientRoles ?? []) ||
    (record.waiting && holds(record.unitId, READING_ROLES));
  const isNeeded =
    kind === 'lateComment' || isNews(kind)
      ? canRead(chart, member, record)
      : isAsked && record.handlerId !== memberId;
  if (!isNeeded) return 'not_needed';
  if (!member.active) return 'member_deactivated';
  const urgency = isNews(kind) ? 'low' : record.priority;
  return channelBlock(member, channel, urgency) && 'opted_out';
}
