import type {
  AlertRule,
  AlertRuleContent,
  OrganisationChange,
} from '@crewline/domain';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useWorkspace} from '../contexts/WorkspaceContext';
import {organisationKeys} from '../lib/query/keys';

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

interface AlertingChanges {
  addRule(rule: AlertRuleContent): Promise<void>;
  changeRule(id: string, change: Partial<AlertRuleContent>): Promise<void>;
  changeChase(
    change: Pick<OrganisationChange, 'chaseSeconds' | 'chainChannels'>,
  ): Promise<void>;
}

export function useAlertingChanges(): AlertingChanges {
  const {api} = useWorkspace();
  const queryClient = useQueryClient();

  function keep(saved: AlertRule): void {
    queryClient.setQueryData<AlertRule[]>(keys.all, (rules = []) =>
      rules.some(({id}) => id === saved.id)
        ? rules.map(rule => (rule.id === saved.id ? saved : rule))
        : [...rules, saved],
    );
  }
  return {
    addRule: rule => api.alertRules.create(rule).then(keep),
    changeRule: (id, change) => api.alertRules.update(id, change).then(keep),
    async changeChase(change) {
      queryClient.setQueryData(
        organisationKeys.settings,
        await api.organisation.update(change),
      );
    },
  };
}
