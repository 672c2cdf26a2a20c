export const PRIORITIES = ['low', 'medium', 'high', 'critical'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** A priority from a newer server ranks highest, so that an older app never plays it down. */
export function priorityRank(priority: Priority): number {
  const rank = PRIORITIES.indexOf(priority);
  return rank < 0 ? PRIORITIES.length : rank;
}

export function isAtLeast(priority: Priority, level: Priority): boolean {
  return priorityRank(priority) >= priorityRank(level);
}

export function raiseOneLevel(priority: Priority): Priority {
  return PRIORITIES[priorityRank(priority) + 1] ?? priority;
}

/** Serious records are texted and chased, and are never handled in bulk. */
export function isSerious(priority: Priority): priority is 'high' | 'critical' {
  return isAtLeast(priority, 'high');
}
