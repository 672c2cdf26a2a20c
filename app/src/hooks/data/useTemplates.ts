import {
  confidentialUnitId,
  fillableUnits,
  priorityRank,
  type Publishing,
  type Template,
  type TemplateChange,
  type TemplateWithRules,
} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {TEMPLATES} from '../../core/cache/queries';
import {useList, useListChanges} from './useList';
import {useContacts, useOrgChart, useSelf, useUnits} from './useOrganisation';

/** An admin's list also holds draft and archived forms. */
export function useTemplates(): UseQueryResult<Template[]> {
  return useList(TEMPLATES);
}

/** Where the server will send a report on this copy of a form, if that or the live version is confidential. */
export function useConfidentialUnitId(): (
  copy: Pick<Template, 'id' | 'sendToUnitId'>,
) => string | null {
  const forms = useTemplates().data;
  return copy =>
    confidentialUnitId(
      copy,
      forms?.find(({id}) => id === copy.id),
    );
}

export function useTemplateChanges(): {
  create(template: TemplateWithRules): Promise<Template>;
  update(id: string, change: TemplateChange): Promise<Template>;
  publish(id: string, publishing: Publishing): Promise<Template>;
  archive(id: string): Promise<Template>;
  remove(id: string, seenAt: string): Promise<void>;
} {
  const {save, remove} = useListChanges(TEMPLATES);
  return {
    create: template => save('post', '', template),
    update: (id, change) => save('patch', `/${id}`, change),
    publish: (id, publishing) => save('post', `/${id}/publish`, publishing),
    archive: id => save('post', `/${id}/archive`, {}),
    remove: (id, seenAt) => remove(id, `?seenAt=${encodeURIComponent(seenAt)}`),
  };
}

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
