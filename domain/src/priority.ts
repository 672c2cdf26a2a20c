export const PRIORITIES = ['low', 'medium', 'high', 'critical'] as const;
export type Priority = (typeof PRIORITIES)[number];

export function priorityRank(priority: Priority): number {
  return PRIORITIES.indexOf(priority);
}

export function isAtLeast(priority: Priority, level: Priority): boolean {
  return priorityRank(priority) >= priorityRank(level);
}

export function raiseOneLevel(priority: Priority): Priority {
  return PRIORITIES[priorityRank(priority) + 1] ?? 'critical';
}

/** Serious records are texted and chased, and are never handled in bulk. */
export function isSerious(priority: Priority): priority is 'high' | 'critical' {
  return isAtLeast(priority, 'high');
}
