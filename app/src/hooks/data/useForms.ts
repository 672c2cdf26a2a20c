import {fillableUnits, priorityRank, type Template} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useContacts, useOrgChart, useSelf, useUnits} from './useOrganisation';
import {useTemplates} from './useTemplates';

interface FillableForms {
  /** The most urgent first, then by name. Undefined until they are known. */
  forms: Template[] | undefined;
  queries: UseQueryResult[];
}

function urgentFirst(a: Template, b: Template): number {
  return (
    priorityRank(b.defaultPriority) - priorityRank(a.defaultPriority) ||
    a.name.localeCompare(b.name)
  );
}

/** The published forms that I can fill for at least one unit. */
export function useFillableForms(): FillableForms {
  const templates = useTemplates();
  const queries = [templates, useUnits(), useContacts()];
  const chart = useOrgChart();
  const self = useSelf();
  const forms = useMemo(
    () =>
      chart &&
      templates.data
        ?.filter(
          ({status, unitIds}) =>
            status !== 'draft' &&
            status !== 'archived' &&
            fillableUnits(chart, self, unitIds).length > 0,
        )
        .sort(urgentFirst),
    [chart, self, templates.data],
  );
  return {forms, queries};
}
