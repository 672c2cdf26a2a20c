import {
  LIMITS,
  type Comment,
  type Submission,
  type SubmissionDetail,
  type SubmissionFilters,
} from '@crewline/domain';
import type {Query, QueryClient} from '@tanstack/react-query';
import {ignore} from '../../api/store';
import type {Receipt} from '../outbox/sending/receipt';
import {alertKeys, submissionKeys} from './keys';
import {editCached, mapPages, rowsOf, type Pages} from './pages';
import type {Refresh} from './refresher';

/** Only what can be told from the row. The refetch that follows settles every other list. */
function surelyMatches(
  {view, ...filters}: SubmissionFilters,
  row: Submission,
): boolean {
  return (
    view !== 'needsAction' &&
    Object.entries(filters).every(
      ([name, value]) =>
        value === undefined || value === row[name as keyof Submission],
    )
  );
}

function isOlder(one: Submission, other: Submission): boolean {
  return Date.parse(one.updatedAt) < Date.parse(other.updatedAt);
}

function withNewRow(
  data: Pages<Submission>,
  row: Submission,
): Pages<Submission> {
  const full = (data.pages[0]?.items.length ?? 0) >= LIMITS.pageRows;
  if (full || rowsOf(data).some(({id}) => id === row.id)) return data;
  return mapPages(data, (rows, page) => (page === 0 ? [row, ...rows] : rows));
}

function withChangedRow(
  data: Pages<Submission>,
  changed: Submission,
): Pages<Submission> {
  return mapPages(data, rows =>
    rows.map(row =>
      row.id === changed.id && !isOlder(changed, row) ? changed : row,
    ),
  );
}

function withComment(
  record: SubmissionDetail,
  comment: Comment,
): SubmissionDetail {
  if (record.comments.some(({id}) => id === comment.id)) return record;
  return {...record, comments: [...record.comments, comment]};
}

/** Puts what the server accepted into the cache as it leaves the outbox, so it is never in neither. */
export function applyReceipt(
  queryClient: QueryClient,
  refresh: Refresh,
  receipt: Receipt,
  authorContact: SubmissionDetail['authorContact'],
): void {
  const id =
    receipt.kind === 'comment'
      ? receipt.comment.submissionId
      : receipt.record.id;
  const {lists, count} = submissionKeys;
  const detail = submissionKeys.detail(id);

  function edit<Data>(
    queryKey: readonly unknown[],
    change: (data: Data, query: Query) => Data,
  ): void {
    for (const query of queryClient.getQueryCache().findAll({queryKey})) {
      const apply = (): void =>
        editCached<Data>(queryClient, query, data => change(data, query));
      apply();
      // A fetch that began earlier would put the old state back.
      query.promise?.then(apply, ignore);
    }
  }

  if (receipt.kind === 'comment') {
    edit<SubmissionDetail>(detail, held => withComment(held, receipt.comment));
    return refresh({queryKey: detail});
  }

  if (receipt.kind === 'report') {
    const {record, fields} = receipt;
    const history = {events: [], comments: [], deliveries: [], nextAlert: null};
    if (!queryClient.getQueryData(detail))
      queryClient.setQueryData<SubmissionDetail>(detail, {
        ...record,
        ...history,
        fields,
        authorContact,
      });
    edit<Pages<Submission>>(lists, (data, {queryKey}) =>
      surelyMatches(queryKey.at(-1) as SubmissionFilters, record)
        ? withNewRow(data, record)
        : data,
    );
  } else {
    const {record} = receipt;
    edit<SubmissionDetail>(detail, held =>
      isOlder(record, held) ? held : record,
    );
    edit<Pages<Submission>>(lists, data => withChangedRow(data, record));
    refresh({queryKey: alertKeys.all});
  }
  for (const queryKey of [detail, lists, count]) refresh({queryKey});
}
