import type {Template} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {templatesQuery} from '../../core/cache/queries';

/** An admin's list also holds draft and archived forms. */
export function useTemplates(): UseQueryResult<Template[]> {
  return useQuery(templatesQuery(useWorkspace().api));
}
