import {
  LIMITS,
  matchIn,
  parseSearch,
  passagesOf,
  type SearchMatch,
  type Submission,
  type SubmissionFilters,
} from '@crewline/domain';
import {inListOrder, isListed, type ListViewer} from '../listed';
import {keys} from './keys';
import type {Cache} from './queries';
import type {History} from './records';

export interface FoundRows {
  rows: Submission[];
  /** By record id. */
  matches: Record<string, SearchMatch | undefined>;
}

/** A list or a search, over the records that are held. Those that have been opened have their comments and notes too. */
export function listOnDevice(
  {queryClient}: Cache,
  held: ReadonlyMap<string, Submission>,
  filters: SubmissionFilters,
  viewer: ListViewer,
): FoundRows {
  const withHistory = (row: Submission): Submission & Partial<History> => ({
    ...queryClient.getQueryData<History>(keys.history(row.id)),
    ...row,
  });
  const listed = [...held.values()].filter(row =>
    isListed(withHistory(row), filters, viewer),
  );
  const rows = inListOrder(listed, filters).slice(0, LIMITS.pageRows);

  const matches: FoundRows['matches'] = {};
  if (!filters.q) return {rows, matches};
  const search = parseSearch(filters.q);
  // A wellbeing record has no excerpt, and a search shows none of its words either.
  for (const row of rows) {
    if (row.excerpt !== null && !row.confidential)
      matches[row.id] =
        matchIn(search, passagesOf(withHistory(row))) ?? undefined;
  }
  return {rows, matches};
}
