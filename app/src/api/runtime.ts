import type {AxiosRequestConfig} from 'axios';
import {v4 as uuid} from 'uuid';

export type Cancel = () => void;

/** Time, chance and connections. They are handed in so that tests can steer them. */
export interface Runtime {
  /** The device's own clock, which can be wrong. */
  now(): number;
  after(delayMs: number, task: () => void): Cancel;
  random(): number;
  newId(): string;
  openSocket(url: string): WebSocket;
  httpAdapter?: AxiosRequestConfig['adapter'];
}

export const systemRuntime: Runtime = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
  random: () => Math.random(),
  newId: () => uuid(),
  openSocket: url => new WebSocket(url),
};
