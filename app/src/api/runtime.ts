import type {AxiosRequestConfig} from 'axios';
import {v4 as uuid} from 'uuid';

export type Cancel = () => void;

/** Time, chance and connections. They are handed in so that tests can steer them. */
export interface Runtime {
  /** The device's own clock, which can be wrong. */
  now(): number;
  after(delayMs: number, task: () => void): Cancel;
  /** Android stops a paused app's timers, even while it lets the app work. This runs those that are due. */
  fireOverdue(): void;
  random(): number;
  newId(): string;
  openSocket(url: string): WebSocket;
  httpAdapter?: AxiosRequestConfig['adapter'];
}

/** When each is due, by the function that fires it. */
const timers = new Map<() => void, number>();

export const systemRuntime: Runtime = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(fire, delayMs);
    function cancel(): void {
      clearTimeout(timer);
      timers.delete(fire);
    }
    function fire(): void {
      cancel();
      task();
    }
    timers.set(fire, Date.now() + delayMs);
    return cancel;
  },
  fireOverdue() {
    for (const [fire, dueMs] of [...timers])
      if (dueMs <= Date.now() && timers.has(fire)) fire();
  },
  random: () => Math.random(),
  newId: () => uuid(),
  openSocket: url => new WebSocket(url),
};
