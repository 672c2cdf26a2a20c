import type {OrgChart} from '../orgChart';
import {isSerious, type Priority} from '../priority';
import {holdersAtOrAbove, RESPONDING_ROLES} from '../scope';
import type {AlertRuleContent} from '../wire/alerts';
import {CHANNELS, type Channel} from '../wire/common';
import type {Contact, Member, Organisation, Unit} from '../wire/organisations';

/** A delivery before it is stored. */
export interface PlannedMessage {
  memberId: string;
  channel: Channel;
  /** Null when the chain of responsibility chose the member. */
  ruleId: string | null;
}

/** What hops and chases go by. */
export interface Chain {
  chart: OrgChart<Member>;
  organisation: Pick<Organisation, 'chainChannels' | 'chaseSeconds'>;
}

/** The people at one height of the chain. A null unit means the admins. */
export interface ChainLevel<Person extends Contact> {
  unit: Unit | null;
  people: Person[];
}

export type ChannelBlock = 'priority_too_low' | 'opted_out';

function carries(channel: Channel, priority: Priority): boolean {
  return channel !== 'sms' || isSerious(priority);
}

/** Why nothing is sent to this member on this channel, or null when it is. */
export function channelBlock(
  member: Pick<Member, 'optIn'>,
  channel: Channel,
  priority: Priority,
): ChannelBlock | null {
  if (!carries(channel, priority)) return 'priority_too_low';
  return member.optIn[channel] || priority === 'critical' ? null : 'opted_out';
}

/** Opt-outs are left for the moment of sending, when they may have changed. */
export function messagesTo(
  memberId: string,
  channels: readonly Channel[],
  priority: Priority,
  ruleId: string | null = null,
): PlannedMessage[] {
  return CHANNELS.filter(
    channel => channels.includes(channel) && carries(channel, priority),
  ).map(channel => ({memberId, channel, ruleId}));
}

export function routeOf({
  memberId,
  channel,
}: Pick<PlannedMessage, 'memberId' | 'channel'>): string {
  return `${memberId} ${channel}`;
}

/** Keeps the first message for each member and channel. */
export function oncePerChannel(
  messages: readonly PlannedMessage[],
): PlannedMessage[] {
  const seen = new Set<string>();
  return messages.filter(
    message => !seen.has(routeOf(message)) && seen.add(routeOf(message)),
  );
}

/** The active members that a rule names for a report from this unit. */
export function ruleRecipients<Person extends Contact>(
  chart: OrgChart<Person>,
  rule: Pick<AlertRuleContent, 'recipientMemberIds' | 'recipientRoles'>,
  unitId: string,
): Person[] {
  const named = rule.recipientMemberIds
    .flatMap(id => chart.person(id) ?? [])
    .filter(person => person.active);
  const byRole = holdersAtOrAbove(chart, unitId, rule.recipientRoles);
  return [...new Set([...byRole, ...named])];
}

/** The leaders and managers who count, from this unit upward, or the admins when there are none. */
export function chainLevels<Person extends Contact>(
  chart: OrgChart<Person>,
  unitId: string,
  counts: (person: Person) => boolean,
): ChainLevel<Person>[] {
  const levels = chart
    .pathUp(unitId)
    .map(unit => ({
      unit,
      people: chart.holders(unit.id, RESPONDING_ROLES).filter(counts),
    }))
    .filter(level => level.people.length > 0);
  if (levels.length > 0) return levels;
  const admins = holdersAtOrAbove(chart, unitId, ['admin']).filter(counts);
  return admins.length > 0 ? [{unit: null, people: admins}] : [];
}

/** Who is told when a record is escalated to this unit. */
export function hopRecipients<Person extends Contact>(
  chart: OrgChart<Person>,
  toUnitId: string,
  escalatedById: string,
): ChainLevel<Person> {
  const [nearest] = chainLevels(
    chart,
    toUnitId,
    person => person.id !== escalatedById,
  );
  return nearest ?? {unit: null, people: []};
}
