import {
  alertRuleSchema,
  type AlertRule,
  type AlertRuleContent,
  type NewAlertRule,
} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {keys} from '../../core/cache/keys';
import {listAt} from '../../core/cache/queries';
import {useList, useListChanges} from './useList';

const RULES = listAt('/alert-rules', alertRuleSchema, keys.alertRules, {
  staleTime: 0,
});

/** For admins of the whole organisation. */
export function useAlertRules(enabled = true): UseQueryResult<AlertRule[]> {
  return useList(RULES, enabled);
}

export function useRuleChanges(): {
  addRule(rule: NewAlertRule): Promise<AlertRule>;
  changeRule(id: string, change: Partial<AlertRuleContent>): Promise<AlertRule>;
  deleteRule(id: string): Promise<void>;
} {
  const {save, remove} = useListChanges(RULES);
  return {
    addRule: rule => save('post', '', rule),
    changeRule: (id, change) => save('patch', `/${id}`, change),
    deleteRule: remove,
  };
}
