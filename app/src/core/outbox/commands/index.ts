import * as z from 'zod';
import {statusAction, type QueuedAction} from './action';
import {isUploadHeldUp, type Command, type Lane, type Summary} from './command';
import {comment} from './comment';
import {photos, type QueuedPhotos} from './photos';
import {report, type QueuedReport} from './report';
import {task, type QueuedTask} from './task';
import {taskChange, type QueuedTaskChange} from './taskChange';

/** Everything that the outbox can hold, by its stored `kind`. */
const COMMANDS = {
  report,
  action: statusAction,
  comment,
  task,
  taskChange,
  photos,
};

type Entry<Kind extends keyof typeof COMMANDS> = (typeof COMMANDS)[Kind];
type NameOf<Item extends OutboxItem> = ReturnType<
  Entry<Item['kind']>['summary']
>['name'];

export const itemSchema = z.union(
  Object.values(COMMANDS).map(({schema}) => schema),
);
export type OutboxItem = z.infer<typeof itemSchema>;
/** An item that makes or changes a record. */
export type RecordItem = Exclude<OutboxItem, QueuedPhotos>;
export type TaskItem = QueuedTask | QueuedTaskChange;
/** An action or comment on a record that already exists. */
export type QueuedResponse = Exclude<RecordItem, QueuedReport | TaskItem>;
export type {QueuedPhotos, QueuedReport};

export function commandOf<Item extends OutboxItem>({
  kind,
}: Item): Command<Item, NameOf<Item>, OutboxItem> {
  // TypeScript cannot see that a kind picks the entry for its own items.
  return COMMANDS[kind] as unknown as Command<Item, NameOf<Item>, OutboxItem>;
}

export function summaryOf<Item extends OutboxItem>(
  item: Item,
): Summary<NameOf<Item>> {
  return commandOf(item).summary(item);
}

export function filesOf(item: OutboxItem): string[] {
  return commandOf(item).files?.(item) ?? [];
}

export function laneOf(item: OutboxItem): Lane {
  return commandOf(item).lane?.(item) ?? 'words';
}

/** False for one that waits for its owner. */
export function isStillTried({attention}: OutboxItem): boolean {
  return (
    !attention ||
    isUploadHeldUp(attention) ||
    attention.details.deactivated !== undefined
  );
}

/** Only a report comes from a draft, and can go back to being one. */
export function isReport(item: OutboxItem | undefined): item is QueuedReport {
  return item?.kind === 'report';
}

/** Only an action changes its record's status. */
export function isAction(item: OutboxItem): item is QueuedAction {
  return item.kind === 'action';
}

export function isTaskItem(item: OutboxItem): item is TaskItem {
  return commandOf(item).showTask !== undefined;
}
