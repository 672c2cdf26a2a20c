import {canEditForm, type OrgChart, type Template} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {
  useContacts,
  useOrgChart,
  useSelf,
  useUnits,
} from '../../../hooks/data/useOrganisation';
import {useTemplates} from '../../../hooks/data/useTemplates';

export interface EditableForms {
  /** Undefined until all of it is known. */
  known: {chart: OrgChart; forms: Template[]} | undefined;
  queries: UseQueryResult[];
}

export function useEditableForms(): EditableForms {
  const templates = useTemplates();
  const chart = useOrgChart();
  const self = useSelf();
  return {
    known: chart &&
      templates.data && {
        chart,
        forms: templates.data.filter(form => canEditForm(chart, self, form)),
      },
    queries: [templates, useUnits(), useContacts()],
  };
}
