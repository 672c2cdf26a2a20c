import {
  isSerious,
  type Comment,
  type NextAlert,
  type OccasionKind,
  type Reassignment,
  type StatusEvent,
} from '@crewline/domain';
import type {ShownDetail, ShownTaskEvent} from '../../../core/shownRecord';
import type {QueuedResponse} from '../../../core/outbox/commands';
import {groupedBy, messagesOf, type Message} from './messages';

const SAME_MOMENT_MS = 60_000;
const WAITS_ANEW: readonly OccasionKind[] = ['hop', 'released', 'moved'];

export type WhyUntold = 'noRule' | 'nobody' | 'inherited';

export type HistoryEntry = {id: string; at: string} & (
  | {kind: 'written' | 'received' | 'receivedAtOnce' | 'overdue'}
  | {kind: 'event'; event: StatusEvent; takenFrom: string | null}
  | {kind: 'reassignment'; reassignment: Reassignment}
  /** A wait began, and no alert went with it. */
  | {kind: 'untold'; why: WhyUntold}
  | {kind: 'comment'; comment: Comment}
  | {kind: 'task'; event: ShownTaskEvent; text: string}
  /** One person's messages on one occasion. */
  | {kind: 'alert'; messages: [Message, ...Message[]]}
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

const msOf = ({at}: {at: string}): number => Date.parse(at);

/** Who had the record when it was taken, if anyone. */
function takenFrom(
  event: StatusEvent,
  {events, reassignments}: ShownDetail,
): string | null {
  const before = events[events.indexOf(event) - 1];
  const hadIt = before?.action === 'acknowledge' || before?.action === 'take';
  if (event.action !== 'take' || !hadIt) return null;
  const letGo = reassignments.some(
    one => msOf(before) <= msOf(one) && msOf(one) <= msOf(event),
  );
  return letGo ? null : before.byName;
}

function untoldOf(
  {events, reassignments}: ShownDetail,
  messages: readonly Message[],
): HistoryEntry[] {
  // With no events the history has not loaded, so nothing is known.
  const [arrival] = events;
  if (!arrival) return [];
  const anew = messages.filter(({kind}) => WAITS_ANEW.includes(kind));
  const toldOnArrival =
    messages.find(({kind}) => kind !== 'lateComment') !== anew[0];
  const later = [
    ...events.filter(({action}) => action === 'escalate'),
    ...reassignments,
  ].filter(start =>
    anew.every(one => Math.abs(msOf(one) - msOf(start)) >= SAME_MOMENT_MS),
  );

  return (toldOnArrival ? later : [arrival, ...later]).map((start, index) => {
    const then = events.findLast(one => msOf(one) <= msOf(start)) ?? arrival;
    const needsNoRule = isSerious(then.priority) || then.to === 'escalated';
    const usual = needsNoRule ? 'nobody' : 'noRule';
    return {
      kind: 'untold',
      id: `untold/${index}`,
      at: start.at,
      why: 'inherited' in start && start.inherited ? 'inherited' : usual,
    };
  });
}

/** What people have done to a record after this time, oldest first. */
export function changesSince(record: ShownDetail, at: string): HistoryEntry[] {
  return historyOf(record, []).filter(
    entry =>
      ['event', 'comment', 'task'].includes(entry.kind) &&
      msOf(entry) > msOf({at}),
  );
}

/** Everything that has happened to a record, oldest first, then what is still to come. */
export function historyOf(
  record: ShownDetail,
  responses: readonly QueuedResponse[],
): HistoryEntry[] {
  const {events, comments, nextAlert: next, overdue, updatedAt} = record;
  const messages = messagesOf(record);
  const taskChanges = record.tasks.flatMap(({text, ...task}) =>
    task.events.map(
      event =>
        ({kind: 'task', id: event.id, at: event.at, event, text}) as const,
    ),
  );
  // The sort is stable, so an event or comment stays ahead of the alerts that it caused.
  const past: HistoryEntry[] = [
    ...events
      .filter(({action}) => action !== 'submit')
      .map(
        event =>
          ({
            kind: 'event',
            id: event.id,
            at: event.at,
            event,
            takenFrom: takenFrom(event, record),
          }) as const,
      ),
    ...record.reassignments.map(
      (reassignment, index) =>
        ({
          kind: 'reassignment',
          id: `reassignment/${index}`,
          at: reassignment.at,
          reassignment,
        }) as const,
    ),
    ...untoldOf(record, messages),
    ...comments.map(
      comment =>
        ({kind: 'comment', id: comment.id, at: comment.at, comment}) as const,
    ),
    ...taskChanges.filter(({event}) => !event.unsent),
    ...groupedBy(messages, one => `${one.occasion}/${one.memberId}`).map(
      group =>
        ({
          kind: 'alert',
          id: group[0].id,
          at: group[0].at,
          messages: group,
        }) as const,
    ),
  ].sort((a, b) => msOf(a) - msOf(b));

  // After a lost reply the server has it while the outbox still does.
  const arrived = new Set(past.map(({id}) => id));
  const entries = [...arrivalOf(record), ...past];
  if (overdue) entries.push({kind: 'overdue', id: 'overdue', at: updatedAt});
  const unsent: HistoryEntry[] = taskChanges.filter(({event}) => event.unsent);
  for (const item of responses) {
    if (!item.attention && !arrived.has(item.id))
      unsent.push({kind: 'unsent', id: item.id, at: item.queuedAt, item});
  }
  entries.push(...unsent.sort((a, b) => msOf(a) - msOf(b)));
  if (next) entries.push({kind: 'next', id: 'next', at: next.at, next});
  return entries;
}
