import {createStore as createVanillaStore} from 'zustand/vanilla';
import type {Unsubscribe, Watched} from '../device/ports';

export type {Watched};

export interface Emitter<Event> {
  emit(event: Event): void;
  on(listener: (event: Event) => void): Unsubscribe;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: event => [...listeners].forEach(listener => listener(event)),
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createStore<Value>(
  first: Value,
): Watched<Value> & {set(next: Value): void} {
  const {getState, setState, subscribe} = createVanillaStore(() => first);
  return {get: getState, set: next => setState(next, true), subscribe};
}

/** Resolves with the value once it passes the test. */
export function until<Value>(
  watched: Watched<Value>,
  test: (value: Value) => boolean,
): Promise<Value> {
  return new Promise(resolve => {
    const stop = watched.subscribe(check);
    function check(): void {
      if (!test(watched.get())) return;
      stop();
      resolve(watched.get());
    }
    check();
  });
}

export function stopAll(stops: Unsubscribe[]): Unsubscribe {
  return () => stops.forEach(stop => stop());
}

/** For work whose failure changes nothing, because it is tried again later. */
export function ignore(): void {}
