import type {AlertRule} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {isRefusal} from '../../api/http/apiError';
import {useAlertRules} from '../../hooks/data/useAlertRules';
import {useMemberChart} from '../../hooks/data/useMembers';
import {useOrganisation} from '../../hooks/data/useOrganisation';
import {useTemplates} from '../../hooks/data/useTemplates';
import type {RuleScene} from './ruleScene';

interface LoadedRules {
  /** Undefined until all of it is here, and once I may no longer see it. */
  scene: (RuleScene & {rules: AlertRule[]}) | undefined;
  queries: UseQueryResult[];
}

export function useRuleScene(): LoadedRules {
  const rules = useAlertRules();
  const forms = useTemplates();
  const organisation = useOrganisation();
  const {chart, queries} = useMemberChart();
  const scene = useMemo(
    () =>
      rules.data &&
      forms.data &&
      organisation.data &&
      chart && {
        rules: rules.data,
        forms: forms.data,
        organisation: organisation.data,
        chart,
      },
    [rules.data, forms.data, organisation.data, chart],
  );
  return {
    scene: isRefusal(rules.error, 'access_denied') ? undefined : scene,
    queries: [rules, forms, organisation, ...queries],
  };
}
