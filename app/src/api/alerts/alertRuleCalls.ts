import {
  alertRuleSchema,
  type AlertRule,
  type AlertRuleContent,
  type NewAlertRule,
} from '@crewline/domain';
import type {Client} from '../http/client';

export interface AlertRuleCalls {
  list(): Promise<AlertRule[]>;
  create(rule: NewAlertRule): Promise<AlertRule>;
  update(id: string, change: Partial<AlertRuleContent>): Promise<AlertRule>;
}

export function createAlertRuleCalls(
  client: Client,
  orgId: string,
): AlertRuleCalls {
  const path = `/orgs/${orgId}/alert-rules`;
  return {
    list: () => client.getAll(alertRuleSchema, path),
    create: rule => client.post(alertRuleSchema, path, rule),
    update: (id, change) =>
      client.patch(alertRuleSchema, `${path}/${id}`, change),
  };
}
