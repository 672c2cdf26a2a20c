import type {Cancel, Runtime} from '../../api/runtime';

export const IDLE_MINUTES = 5;
const TICK_MS = 10_000;

export interface IdleWatch {
  /** Starts the count again. */
  restart(): void;
  /** Timers stand still while a device sleeps, so call this before trusting them. */
  check(): void;
  stop(): void;
}

/** Counts by timers and by the clock, whichever says more. A clock that is put back counts as time gone by. */
export function createIdleWatch(
  runtime: Pick<Runtime, 'now' | 'after'>,
  onIdle: () => void,
): IdleWatch {
  let count: {idleMs: number; sinceMs: number; cancel: Cancel} | null = null;

  function stop(): void {
    count?.cancel();
    count = null;
  }

  function countFrom(idleMs: number): void {
    stop();
    if (idleMs >= IDLE_MINUTES * 60_000) return onIdle();
    const cancel = runtime.after(TICK_MS, () => add(TICK_MS));
    count = {idleMs, sinceMs: runtime.now(), cancel};
  }

  function add(atLeastMs: number): void {
    if (!count) return;
    const byClockMs = Math.abs(runtime.now() - count.sinceMs);
    countFrom(count.idleMs + Math.max(atLeastMs, byClockMs));
  }

  return {restart: () => countFrom(0), check: () => add(0), stop};
}
