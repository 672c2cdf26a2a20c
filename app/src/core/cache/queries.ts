import type {
  Contact,
  Organisation,
  Page,
  Submission,
  SubmissionDetail,
  SubmissionFilters,
  Template,
  Unit,
} from '@crewline/domain';
import type {QueryKey} from '@tanstack/react-query';
import type {Api} from '../../api/createApi';
import {organisationKeys, submissionKeys, templateKeys} from './keys';
import {pagedQuery, type PagedQuery} from './pages';

// The queries that are both shown by hooks and kept ready for going offline.

export interface PlainQuery<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
  staleTime?: number;
}

/** Many components read these, and `/live` says when they change. */
const staleTime = 10 * 60_000;

export function organisationQuery(api: Api): PlainQuery<Organisation> {
  return {
    queryKey: organisationKeys.settings,
    queryFn: api.organisation.get,
    staleTime,
  };
}

export function unitsQuery(api: Api): PlainQuery<Unit[]> {
  return {queryKey: organisationKeys.units, queryFn: api.units.list, staleTime};
}

export function contactsQuery(api: Api): PlainQuery<Contact[]> {
  return {
    queryKey: organisationKeys.contacts,
    queryFn: api.organisation.contacts,
    staleTime,
  };
}

export function templatesQuery(api: Api): PlainQuery<Template[]> {
  return {queryKey: templateKeys.all, queryFn: api.templates.list};
}

export function submissionsQuery(
  api: Api,
  filters: SubmissionFilters,
): PagedQuery<Submission> {
  // One list has one key, whether or not it spells out the default view.
  const view = filters.view === 'all' ? undefined : filters.view;
  return pagedQuery(
    submissionKeys.list({...filters, view}),
    (cursor): Promise<Page<Submission>> =>
      api.submissions.list({...filters, cursor}),
  );
}

export function submissionQuery(
  api: Api,
  id: string,
): PlainQuery<SubmissionDetail> {
  return {
    queryKey: submissionKeys.detail(id),
    queryFn: () => api.submissions.get(id),
  };
}
