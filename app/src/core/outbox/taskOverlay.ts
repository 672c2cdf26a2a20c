import type {Task} from '@crewline/domain';
import type {ShownTask, Viewer} from '../shownRecord';
import {commandOf, summaryOf, type OutboxItem} from './commands';

/** The server's tasks with my items applied, oldest first, and then those that I have added. */
export function withPendingTasks(
  fetched: readonly Task[],
  items: readonly OutboxItem[],
  viewer: Viewer,
): ShownTask[] {
  const tasks = new Map<string, ShownTask>(
    fetched.map(task => [task.id, {events: [], smallCopies: [], ...task}]),
  );
  for (const item of items) {
    const id = summaryOf(item).task?.id;
    const after = id && commandOf(item).showTask?.(item, tasks.get(id), viewer);
    if (after)
      tasks.set(id, item.attention ? {...after, needsAttention: true} : after);
  }
  return [...tasks.values()];
}
