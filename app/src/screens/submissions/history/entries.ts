import type {Comment, Delivery, NextAlert, StatusEvent} from '@crewline/domain';
import type {ShownDetail} from '../../../core/shownRecord';
import type {QueuedResponse} from '../../../core/outbox/commands';

const SAME_MOMENT_MS = 60_000;

export type HistoryEntry = {id: string; at: string} & (
  | {kind: 'written' | 'received' | 'receivedAtOnce' | 'overdue'}
  | {kind: 'event'; event: StatusEvent}
  | {kind: 'comment'; comment: Comment}
  /** One person's deliveries on one occasion. */
  | {kind: 'alert'; deliveries: [Delivery, ...Delivery[]]}
  | {kind: 'unsent'; item: QueuedResponse}
  | {kind: 'next'; next: NextAlert}
);

function arrivalOf({
  status,
  filledAt,
  submittedAt,
  clockSuspect,
}: ShownDetail): HistoryEntry[] {
  const written = {kind: 'written', id: 'written', at: filledAt} as const;
  const received = {id: 'received', at: submittedAt};
  if (status === 'queued') return [written];
  const gapMs = Math.abs(Date.parse(submittedAt) - Date.parse(filledAt));
  return gapMs < SAME_MOMENT_MS && !clockSuspect
    ? [{kind: 'receivedAtOnce', ...received}]
    : [written, {kind: 'received', ...received}];
}

function alertsOf(deliveries: readonly Delivery[]): HistoryEntry[] {
  const alerts = new Map<string, HistoryEntry & {kind: 'alert'}>();
  for (const delivery of deliveries) {
    const id = `${delivery.occasion}/${delivery.memberId}`;
    const alert = alerts.get(id);
    if (alert) alert.deliveries.push(delivery);
    else
      alerts.set(id, {
        kind: 'alert',
        id,
        at: delivery.at,
        deliveries: [delivery],
      });
  }
  return [...alerts.values()];
}

/** Everything that has happened to a record, oldest first, then what is still to come. */
export function historyOf(
  record: ShownDetail,
  responses: readonly QueuedResponse[],
): HistoryEntry[] {
  const {
    events,
    comments,
    deliveries,
    nextAlert: next,
    overdue,
    updatedAt,
  } = record;
  // The sort is stable, so an event stays ahead of the alerts that it caused.
  const past: HistoryEntry[] = [
    ...events
      .filter(({action}) => action !== 'submit')
      .map(
        event => ({kind: 'event', id: event.id, at: event.at, event}) as const,
      ),
    ...alertsOf(deliveries),
    ...comments.map(
      comment =>
        ({kind: 'comment', id: comment.id, at: comment.at, comment}) as const,
    ),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  // After a lost reply the server has it while the outbox still does.
  const arrived = new Set(past.map(({id}) => id));
  const entries = [...arrivalOf(record), ...past];
  if (overdue) entries.push({kind: 'overdue', id: 'overdue', at: updatedAt});
  for (const item of responses) {
    if (!item.attention && !arrived.has(item.id))
      entries.push({kind: 'unsent', id: item.id, at: item.queuedAt, item});
  }
  if (next) entries.push({kind: 'next', id: 'next', at: next.at, next});
  return entries;
}
