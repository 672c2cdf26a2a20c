import type {OrgChart} from '../orgChart';
import type {Priority} from '../priority';
import {covers, READING_ROLES} from '../scope';
import type {AlertRuleContent} from '../wire/alerts';
import {CHANNELS, type Channel} from '../wire/common';
import type {Member} from '../wire/organisations';
import {conditionLevel, highestPriority} from './conditions';
import {channelBlock, ruleRecipients, type ChannelBlock} from './recipients';

export interface RuleReach {
  member: Member;
  channels: Channel[];
  /** The rule's other channels, with why each would not get through. */
  skipped: {channel: Channel; reason: ChannelBlock | 'no_phone'}[];
  canOpen: boolean;
}

export interface RulePreview {
  /** The lowest that a matching report can end up with. */
  priority: Priority;
  recipients: RuleReach[];
  reachesNobody: boolean;
}

/** Who this rule alone would reach for a report from the unit. */
export function previewRule(
  chart: OrgChart<Member>,
  rule: AlertRuleContent,
  unitId: string,
  defaultPriority: Priority = 'low',
): RulePreview {
  const priority = highestPriority(defaultPriority, [
    rule.priority,
    conditionLevel(rule.condition) ?? 'low',
  ]);
  const recipients = ruleRecipients(chart, rule, unitId).map(member => {
    const reach: RuleReach = {
      member,
      channels: [],
      skipped: [],
      canOpen: covers(chart, member, unitId, READING_ROLES),
    };
    for (const channel of CHANNELS.filter(one => rule.channels.includes(one))) {
      const reason =
        channelBlock(member, channel, priority) ??
        (channel === 'sms' && !member.phone ? 'no_phone' : null);
      if (reason) reach.skipped.push({channel, reason});
      else reach.channels.push(channel);
    }
    return reach;
  });
  return {
    priority,
    recipients,
    reachesNobody: recipients.every(({channels}) => channels.length === 0),
  };
}
