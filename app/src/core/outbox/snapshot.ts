import type {Runtime} from '../../api/runtime';
import {createEmitter, type Watched} from '../../api/store';

const QUIET_MS = 100;

export interface Snapshot<Value> extends Watched<Value> {
  /** The next `get` builds it again. */
  outdate(): void;
}

/**
 * A view that is costly to build. It is built only when read, and a run of changes wakes its
 * listeners at once and then ten times a second, so a long outbox drains as fast as a short one.
 */
export function createSnapshot<Value>(
  runtime: Runtime,
  build: () => Value,
): Snapshot<Value> {
  const changes = createEmitter();
  let built: Value | undefined;
  let quiet = false;
  let untold = false;

  function tell(): void {
    quiet = untold;
    if (!untold) return;
    untold = false;
    runtime.after(QUIET_MS, tell);
    changes.emit();
  }

  return {
    get: () => (built ??= build()),
    subscribe: changes.on,
    outdate() {
      built = undefined;
      untold = true;
      if (!quiet) tell();
    },
  };
}
