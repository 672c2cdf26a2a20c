import type {Submission, SubmissionFilters} from '@crewline/domain';
import {inListOrder, isListed, type ListViewer} from '../listed';
import type {ShownRecord, Viewer} from '../shownRecord';
import {commandOf, isReport, type OutboxItem} from './commands';
import type {OutboxView} from './outboxView';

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

/**
 * My queued reports, newest first, above the server's rows. A `held` record that an unsent action brings into
 * the list joins it. One that it takes out stays, marked as not sent, since to everyone else it is still there.
 */
export function shownRows(
  fetched: readonly Submission[],
  {byRecord}: Pick<OutboxView, 'byRecord'>,
  filters: SubmissionFilters,
  viewer: ListViewer,
  held: ReadonlyMap<string, Submission>,
): ShownRecord[] {
  const received = new Set(fetched.map(({id}) => id));
  const queued: ShownRecord[] = [];
  const joining: ShownRecord[] = [];
  for (const [id, items] of byRecord) {
    if (received.has(id)) continue;
    const before = items.some(isReport) ? undefined : held.get(id);
    const after = withPending(before, items, viewer);
    if (!after || !isListed(after, filters, viewer)) continue;
    if (!before) queued.unshift(after);
    else if (!isListed(before, filters, viewer)) joining.push(after);
  }
  const rows = fetched.flatMap(
    row => withPending(row, byRecord.get(row.id) ?? [], viewer) ?? [],
  );
  return [
    ...queued,
    ...(joining.length > 0
      ? inListOrder([...rows, ...joining], filters)
      : rows),
  ];
}
