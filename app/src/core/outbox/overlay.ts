import type {Submission, SubmissionFilters} from '@crewline/domain';
import {zonedTime} from '../../lib/zonedTime';
import type {ShownRecord, Viewer} from '../shownRecord';
import {commandOf, type OutboxItem} from './commands';
import type {OutboxView} from './outboxView';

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

/** The server's record with my items on it applied, oldest first. With none it keeps its identity. */
export function withPending(
  record: Submission | undefined,
  items: readonly OutboxItem[],
  viewer: Viewer,
): ShownRecord | undefined {
  return items.reduce<ShownRecord | undefined>((before, item) => {
    const after = commandOf(item).show?.(item, before, viewer) ?? before;
    const refused = after && item.attention && after.status !== 'queued';
    return refused ? {...after, needsAttention: true} : after;
  }, record);
}

/** My queued reports, newest first, above the server's rows. */
export function shownRows(
  fetched: readonly Submission[],
  {byRecord}: Pick<OutboxView, 'byRecord'>,
  filters: SubmissionFilters,
  viewer: ListViewer,
): ShownRecord[] {
  const received = new Set(fetched.map(({id}) => id));
  const queued = [...byRecord]
    .filter(([id]) => !received.has(id))
    .flatMap(([, items]) => withPending(undefined, items, viewer) ?? [])
    .filter(row => queuedMatches(row, filters, viewer));
  return [
    ...queued.reverse(),
    ...fetched.flatMap(
      row => withPending(row, byRecord.get(row.id) ?? [], viewer) ?? [],
    ),
  ];
}
