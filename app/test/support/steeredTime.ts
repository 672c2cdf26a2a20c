import type {Runtime} from '../../src/api/runtime';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface SteeredTime extends Pick<Runtime, 'now' | 'after'> {
  /** Moves the clock, and fires the timers that come due. */
  advance(spanMs: number): void;
  /** Sets the clock without firing timers, as a person or the mobile network does. */
  set(timeMs: number): void;
  stop(): void;
}

/** Timers under a second also fire by themselves. Longer ones wait to be moved, so a busy machine trips no timeout. */
export function createSteeredTime(startMs: number): SteeredTime {
  const timers = new Set<{dueMs: number; task(): void}>();
  let offsetMs = startMs - Date.now();
  let movedMs = 0;
  let stopped = false;

  return {
    now: () => Date.now() + offsetMs,
    after(delayMs, task) {
      const timer = {
        dueMs: movedMs + delayMs,
        task: () => timers.delete(timer) && !stopped && task(),
      };
      timers.add(timer);
      if (delayMs < SECOND) setTimeout(timer.task, delayMs);
      return () => void timers.delete(timer);
    },
    advance(spanMs) {
      movedMs += spanMs;
      offsetMs += spanMs;
      const due = [...timers].filter(({dueMs}) => dueMs <= movedMs);
      for (const {task} of due.sort((a, b) => a.dueMs - b.dueMs)) task();
    },
    set: timeMs => void (offsetMs = timeMs - Date.now()),
    stop: () => void (stopped = true),
  };
}
