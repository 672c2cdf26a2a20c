import type {Submission, SubmissionDetail} from '@crewline/domain';
import {
  InfiniteQueryObserver,
  QueryObserver,
  type QueryClient,
} from '@tanstack/react-query';
import type {Api} from '../../api/createApi';
import {ignore} from '../../api/store';
import type {Unsubscribe} from '../../device/ports';
import {meKey, submissionKeys} from './keys';
import {editCached, firstPageOnly, rowsOf} from './pages';
import {
  contactsQuery,
  organisationQuery,
  submissionQuery,
  submissionsQuery,
  templatesQuery,
  unitsQuery,
  type PlainQuery,
} from './queries';

const OWN_RECORDS_IN_FULL = 20;

/** Fetches what a day without signal needs, and keeps it fresh, whichever screens are opened. */
export function keepEssentials(
  queryClient: QueryClient,
  api: Api,
  memberId: string,
  refreshMe: () => Promise<void>,
): Unsubscribe {
  let newest: Submission[] = [];
  let filling = Promise.resolve();

  async function fillDetails(rows: Submission[]): Promise<void> {
    for (const {id, updatedAt} of rows) {
      if (rows !== newest) return;
      const held = queryClient.getQueryData<SubmissionDetail>(
        submissionKeys.detail(id),
      );
      if (held?.updatedAt !== updatedAt || held.events.length === 0)
        await queryClient.query({...submissionQuery(api, id), staleTime: 0});
    }
  }

  const plain: PlainQuery<unknown>[] = [
    {queryKey: meKey, queryFn: () => refreshMe().then(() => null)},
    templatesQuery(api),
    unitsQuery(api),
    contactsQuery(api),
    organisationQuery(api),
  ];
  const own = new InfiniteQueryObserver(
    queryClient,
    submissionsQuery(api, {authorId: memberId}),
  );
  const stops = [
    ...plain.map(query =>
      new QueryObserver(queryClient, query).subscribe(ignore),
    ),
    // Once its screen has gone, the pages that were scrolled to need not be kept fresh.
    queryClient.getQueryCache().subscribe(({type, query}) => {
      if (
        type === 'observerRemoved' &&
        query === own.getCurrentQuery() &&
        query.getObserversCount() === 1
      )
        editCached(queryClient, query, firstPageOnly);
    }),
    own.subscribe(({data, isSuccess, isFetching}) => {
      if (!isSuccess || isFetching) return;
      const rows = (newest = rowsOf(data).slice(0, OWN_RECORDS_IN_FULL));
      filling = filling.then(() => fillDetails(rows)).catch(ignore);
    }),
  ];
  return () => {
    newest = [];
    stops.forEach(stop => stop());
  };
}
