import type {AlertRule, AlertRuleContent} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {withItem} from '../../lib/lists';
import {useEditList} from './useEditList';

const keys = {all: ['alertRules']} as const;

/** For admins of the whole organisation. */
export function useAlertRules(): UseQueryResult<AlertRule[]> {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: keys.all,
    queryFn: api.alertRules.list,
    staleTime: 0,
  });
}

interface RuleChanges {
  addRule(rule: AlertRuleContent): Promise<void>;
  changeRule(id: string, change: Partial<AlertRuleContent>): Promise<void>;
}

export function useRuleChanges(): RuleChanges {
  const {api} = useWorkspace();
  const editList = useEditList<AlertRule>(keys.all);
  const keep = (saved: AlertRule): void =>
    editList(rules => withItem(rules, saved));
  return {
    addRule: rule => api.alertRules.create(rule).then(keep),
    changeRule: (id, change) => api.alertRules.update(id, change).then(keep),
  };
}
