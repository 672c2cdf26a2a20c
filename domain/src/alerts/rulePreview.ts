import {conditionLevel} from '../conditions';
import {isHiddenFrom} from '../confidential';
import type {Priority} from '../priority';
import {covers, READING_ROLES} from '../scope';
import type {RecordState} from '../status';
import type {AlertRuleContent} from '../wire/alerts';
import {CHANNELS, type Channel} from '../wire/common';
import type {Member} from '../wire/organisations';
import {highestPriority} from './conditions';
import {openingMessages} from './opening';
import {
  channelBlock,
  ruleRecipients,
  type Chain,
  type ChannelBlock,
} from './recipients';

export interface RuleReach {
  member: Member;
  channels: Channel[];
  /** The other channels meant for them, with why each would not get through. */
  skipped: {channel: Channel; reason: ChannelBlock | 'no_phone'}[];
  canOpen: boolean;
  /** Told for being nearest in the chain, where the rule alone would not reach them. */
  asNearest: boolean;
}

export interface RulePreview {
  /** The lowest that a matching report can end up with. */
  priority: Priority;
  recipients: RuleReach[];
  reachesNobody: boolean;
}

/** Who would be told of a worker's report from the unit that matched only this rule. */
export function previewRule(
  chain: Chain,
  rule: AlertRuleContent,
  fromUnitId: string,
  defaultPriority: Priority = 'low',
  sendToUnitId: string | null = null,
): RulePreview {
  const {chart} = chain;
  const unitId = sendToUnitId ?? fromUnitId;
  const priority = highestPriority(defaultPriority, [
    rule.priority,
    conditionLevel(rule.condition) ?? 'low',
  ]);
  const record: RecordState = {
    authorId: '',
    originUnitId: unitId,
    unitId,
    priority,
    confidential: sendToUnitId !== null,
    status: 'submitted',
    waiting: true,
    handlerId: null,
  };
  const byChain = openingMessages(chain, record, [
    {...rule, id: 'previewed', orgId: ''},
  ]).filter(({ruleId}) => ruleId === null);
  const named = new Set(
    ruleRecipients(chart, rule, unitId).filter(
      person => !isHiddenFrom(chart, person, record),
    ),
  );
  const nearest = byChain.flatMap(({memberId}) => chart.person(memberId) ?? []);

  const recipients = [...new Set([...nearest, ...named])].map(member => {
    const added = byChain.filter(({memberId}) => memberId === member.id);
    const meant = [
      ...(named.has(member) ? rule.channels : []),
      ...added.map(({channel}) => channel),
    ];
    const reach: RuleReach = {
      member,
      channels: [],
      skipped: [],
      canOpen: covers(chart, member, unitId, READING_ROLES),
      asNearest: added.length > 0,
    };
    for (const channel of CHANNELS.filter(one => meant.includes(one))) {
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
