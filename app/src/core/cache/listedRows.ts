import type {Submission} from '@crewline/domain';
import type {QueryClient} from '@tanstack/react-query';
import {submissionKeys} from './keys';
import {rowsOf, type Pages} from './pages';

/** The rows of every cached list. A record can be in several, as it stood at different times. */
export function listedRows(queryClient: QueryClient): Submission[] {
  return queryClient
    .getQueriesData<Pages<Submission>>({queryKey: submissionKeys.lists})
    .flatMap(([, data]) => rowsOf(data));
}
