import type {OrgChart} from '../orgChart';
import {isSerious, type Priority} from '../priority';
import {holdersAtOrAbove, RESPONDING_ROLES} from '../scope';
import type {AlertRuleContent} from '../wire/alerts';
import {CHANNELS, type Channel} from '../wire/common';
import type {Contact, Member, Organisation, Unit} from '../wire/organisations';

/** One message to send: a delivery before it is stored. */
export interface Notice {
  memberId: string;
  channel: Channel;
  /** Null when the chain of responsibility chose the member. */
  ruleId: string | null;
}

/** What hops and chases go by. */
export interface Chain {
  chart: OrgChart<Member>;
  organisation: Pick<Organisation, 'chainChannels'>;
}

/** The people at one height of the chain. A null unit means the admins. */
export interface ChainLevel<Person extends Contact> {
  unit: Unit | null;
  people: Person[];
}

export type ChannelBlock = 'priority_too_low' | 'opted_out';

/** Why nothing is sent to this member on this channel, or null when it is. */
export function channelBlock(
  member: Pick<Member, 'optIn'>,
  channel: Channel,
  priority: Priority,
): ChannelBlock | null {
  if (channel === 'sms' && !isSerious(priority)) return 'priority_too_low';
  return member.optIn[channel] || priority === 'critical' ? null : 'opted_out';
}

export function noticesFor(
  member: Member,
  channels: readonly Channel[],
  priority: Priority,
  ruleId: string | null = null,
): Notice[] {
  return CHANNELS.filter(
    channel =>
      channels.includes(channel) && !channelBlock(member, channel, priority),
  ).map(channel => ({memberId: member.id, channel, ruleId}));
}

/** Keeps the first notice for each member and channel. */
export function oncePerChannel(notices: readonly Notice[]): Notice[] {
  const seen = new Set<string>();
  return notices.filter(({memberId, channel}) => {
    const key = `${memberId} ${channel}`;
    return !seen.has(key) && seen.add(key);
  });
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
