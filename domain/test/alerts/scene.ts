import {
  CHANNELS,
  createOrgChart,
  fieldListSchema,
  newAlertRuleSchema,
  type AlertRule,
  type Chain,
  type Member,
  type NewAlertRule,
  type AlertedRecord,
  type PlannedMessage,
  type Role,
} from '../../src';

export const UNIT_IDS = ['hq', 'region', 'crew'];

export const fields = fieldListSchema.parse(
  [
    {key: 'note', type: 'text'},
    {key: 'count', type: 'number', min: 0, max: 50},
    {key: 'hurt', type: 'yesNo'},
    {key: 'kind', type: 'singleChoice', options: ['Cut', 'Burn', '1']},
    {key: 'parts', type: 'multiChoice', options: ['Hand', 'Head']},
    {key: 'mood', type: 'scale'},
    {key: 'sleep', type: 'scale'},
    {key: 'photo', type: 'photo'},
  ].map(field => ({...field, label: field.key})),
);

export function member(
  id: string,
  role: Role,
  unitId: string | null,
  more: Partial<Member> = {},
): Member {
  return {
    id,
    orgId: 'org',
    authUserId: id,
    name: id,
    email: `${id}@example.com`,
    phone: '+64211234567',
    active: true,
    language: 'en',
    optIn: {email: true, sms: true, push: true},
    primaryUnitId: unitId,
    roles: [{unitId, role}],
    ...more,
  };
}

/** HQ › region › crew, with these people on it. */
export function chainOf(...people: Member[]): Chain {
  const units = UNIT_IDS.map((id, depth) => ({
    id,
    orgId: 'org',
    name: id,
    parentId: UNIT_IDS[depth - 1] ?? null,
    archived: false,
  }));
  return {
    chart: createOrgChart(units, people),
    organisation: {
      chainChannels: [...CHANNELS],
      chaseSeconds: {high: 1800, critical: 300},
    },
  };
}

export function rule(
  condition: NewAlertRule['condition'] = {kind: 'always'},
  more: Partial<AlertRule> = {},
): AlertRule {
  const content = newAlertRuleSchema.parse({
    condition,
    priority: 'low',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  return {...content, id: 'rule', orgId: 'org', ...more};
}

/** A critical report that has just come from the crew. */
export function record(more: Partial<AlertedRecord> = {}): AlertedRecord {
  return {
    authorId: 'author',
    originUnitId: 'crew',
    unitId: 'crew',
    status: 'submitted',
    priority: 'critical',
    waiting: true,
    handlerId: null,
    hops: 0,
    overdue: false,
    ...more,
  };
}

export function told(messages: PlannedMessage[] = []): string[] {
  return messages.map(({memberId, channel}) => `${memberId} ${channel}`);
}
