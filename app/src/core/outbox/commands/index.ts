import * as z from 'zod';
import {statusAction, type QueuedAction} from './action';
import type {Command, Summary} from './command';
import {comment} from './comment';
import {report, type QueuedReport} from './report';

/** Everything that the outbox can hold, by its stored `kind`. */
const COMMANDS = {report, action: statusAction, comment};

type Entry<Kind extends keyof typeof COMMANDS> = (typeof COMMANDS)[Kind];
type NameOf<Item extends OutboxItem> = ReturnType<
  Entry<Item['kind']>['summary']
>['name'];

export const itemSchema = z.union(
  Object.values(COMMANDS).map(({schema}) => schema),
);
export type OutboxItem = z.infer<typeof itemSchema>;
/** An item about a record that already exists. */
export type QueuedResponse = Exclude<OutboxItem, QueuedReport>;
export type {QueuedReport};

export function commandOf<Item extends OutboxItem>({
  kind,
}: Item): Command<Item, NameOf<Item>> {
  // TypeScript cannot see that a kind picks the entry for its own items.
  return COMMANDS[kind] as unknown as Command<Item, NameOf<Item>>;
}

export function summaryOf<Item extends OutboxItem>(
  item: Item,
): Summary<NameOf<Item>> {
  return commandOf(item).summary(item);
}

export function filesOf(item: OutboxItem): string[] {
  return commandOf(item).files?.(item) ?? [];
}

/** Only a report comes from a draft, and can go back to being one. */
export function isReport(item: OutboxItem | undefined): item is QueuedReport {
  return item?.kind === 'report';
}

/** Only an action changes its record's status. */
export function isAction(item: OutboxItem): item is QueuedAction {
  return item.kind === 'action';
}
