import type {SubmissionFilters} from '@crewline/domain';
import type {QueryKey} from '@tanstack/query-core';

/** A cache belongs to one member, so no key names the member or the organisation. */
export const keys = {
  me: ['me'],
  organisation: ['organisation'],
  settings: ['organisation', 'settings'],
  units: ['organisation', 'units'],
  contacts: ['organisation', 'contacts'],
  taskOwners: ['organisation', 'taskOwners'],
  templates: ['templates'],
  members: ['members'],
  invites: ['invites'],
  alertRules: ['alertRules'],
  submissions: ['submissions'],
  lists: ['submissions', 'list'],
  /** Lists that are never stored, and are soon forgotten. */
  searches: ['submissions', 'list', 'search'],
  list: (filters: SubmissionFilters): QueryKey => [
    ...(filters.q ? keys.searches : keys.lists),
    filters,
  ],
  count: ['submissions', 'count'],
  histories: ['submissions', 'detail'],
  history: (id: string): QueryKey => [...keys.histories, id],
  tasks: ['tasks'],
  taskLists: ['tasks', 'list'],
  taskDetails: ['tasks', 'detail'],
  task: (id: string): QueryKey => [...keys.taskDetails, id],
  taskCount: ['tasks', 'count'],
  alerts: ['alerts'],
  alertLists: ['alerts', 'list'],
  alertCount: ['alerts', 'count'],
  /** Refreshed when a record's deliveries move on. */
  deliveries: ['deliveries'],
  media: ['media'],
};

export function isUnder(key: QueryKey, ...roots: QueryKey[]): boolean {
  return roots.some(root => root.every((part, index) => part === key[index]));
}
