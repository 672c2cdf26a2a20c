import type {Submission, SubmissionFilters} from '@crewline/domain';
import type {OutboxView} from './outboxView';
import {zonedTime} from '../../lib/zonedTime';
import {
  queuedAsRecord,
  withUnsentActions,
  type ShownRecord,
  type Viewer,
} from '../shownRecord';

interface ListViewer extends Viewer {
  /** The organisation's, in which date filters count their days. */
  timeZone: string | undefined;
}

/** The server cannot filter what it has not received. */
function queuedMatches(
  row: ShownRecord,
  {
    view,
    status,
    templateId,
    authorId,
    priority,
    unitId,
    from,
    to,
  }: SubmissionFilters,
  {chart, timeZone}: ListViewer,
): boolean {
  const day = (): string =>
    zonedTime(row.filledAt, timeZone).format('YYYY-MM-DD');
  const path = chart?.pathUp(row.unitId) ?? [];
  return (
    view !== 'needsAction' &&
    !status &&
    (!templateId || templateId === row.templateId) &&
    (!authorId || authorId === row.authorId) &&
    (!priority || priority === row.priority) &&
    (!unitId || path.some(({id}) => id === unitId)) &&
    (!from || from <= day()) &&
    (!to || day() <= to)
  );
}

/** My queued reports, newest first, above the server's rows. Rows that my outbox does not touch keep their identity. */
export function shownRows(
  fetched: readonly Submission[],
  {reports, responses}: Pick<OutboxView, 'reports' | 'responses'>,
  filters: SubmissionFilters,
  viewer: ListViewer,
): ShownRecord[] {
  // After a lost reply a report is in both.
  const received = new Set(fetched.map(({id}) => id));
  const queued = reports
    .filter(({item}) => !received.has(item.id))
    .map(({item}) => queuedAsRecord(item, viewer))
    .filter(row => queuedMatches(row, filters, viewer))
    .reverse();
  const mine = responses.map(({item}) => item);
  return [
    ...queued,
    ...fetched.map(row =>
      withUnsentActions(
        row,
        mine.filter(({record}) => record.id === row.id),
        viewer,
      ),
    ),
  ];
}
