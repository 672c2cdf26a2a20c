import type {Clock} from '../../server/src/clock';

export interface MovableClock extends Clock {
  /** Time passes. */
  advance(span: {
    seconds?: number;
    minutes?: number;
    hours?: number;
    days?: number;
  }): void;
  /** No time passes: the clock goes wrong, or is put right. */
  set(time: Date | string): void;
}

/** Runs with real time, and jumps when told to. */
export function createMovableClock(onJump?: () => void): MovableClock {
  let offsetMs = 0;
  let skippedMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    elapsedMs: () => performance.now() + skippedMs,
    advance({seconds = 0, minutes = 0, hours = 0, days = 0}) {
      const ms = (seconds + 60 * (minutes + 60 * (hours + 24 * days))) * 1000;
      offsetMs += ms;
      skippedMs += ms;
      onJump?.();
    },
    set(time) {
      offsetMs = new Date(time).getTime() - Date.now();
      onJump?.();
    },
  };
}
