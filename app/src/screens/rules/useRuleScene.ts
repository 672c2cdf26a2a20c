import {createOrgChart, type AlertRule} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {isRefusal} from '../../api/http/apiError';
import {useAlertRules} from '../../hooks/alertRules';
import {useMembers} from '../../hooks/members';
import {useUnits} from '../../hooks/organisation';
import {useTemplates} from '../../hooks/templates';
import type {RuleScene} from './ruleScene';

interface LoadedRules {
  /** Undefined until all of it is here, and once I may no longer see it. */
  scene: (RuleScene & {rules: AlertRule[]}) | undefined;
  queries: UseQueryResult[];
}

export function useRuleScene(): LoadedRules {
  const queries = [
    useAlertRules(),
    useTemplates(),
    useUnits(),
    useMembers(),
  ] as const;
  const [{data: rules, error}, {data: forms}, {data: units}, {data: members}] =
    queries;
  const scene = useMemo(
    () =>
      rules &&
      forms &&
      units &&
      members && {rules, forms, chart: createOrgChart(units, members)},
    [rules, forms, units, members],
  );
  return {
    scene: isRefusal(error, 'access_denied') ? undefined : scene,
    queries: [...queries],
  };
}
