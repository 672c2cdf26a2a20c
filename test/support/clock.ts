import type {Clock} from '../../server/src/clock';

export interface MovableClock extends Clock {
  advance(span: {
    seconds?: number;
    minutes?: number;
    hours?: number;
    days?: number;
  }): void;
  set(time: Date | string): void;
}

/** Runs with real time, and jumps when told to. */
export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance({seconds = 0, minutes = 0, hours = 0, days = 0}) {
      offsetMs += (seconds + 60 * (minutes + 60 * (hours + 24 * days))) * 1000;
    },
    set(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
