import {setTimeout as delay} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';

export interface Routine {
  /** Runs the work now, or once more after the run that is under way. */
  wake(): void;
  /** Lets the present run finish. */
  stop(): Promise<void>;
}

/**
 * Background work that never overlaps itself. A run that fails, as when the database is away, is
 * made good by the next. `restMs` after each run lets a busy server gather work into batches.
 */
export function createRoutine(
  log: FastifyBaseLogger,
  {name, restMs}: {name: string; restMs: number},
  work: () => Promise<void>,
): Routine {
  let wanted = false;
  let stopped = false;
  let running: Promise<void> | undefined;

  async function run(): Promise<void> {
    while (wanted && !stopped) {
      wanted = false;
      await work().catch((error: unknown) =>
        log.warn({err: error}, `Could not ${name}, and will try again`),
      );
      await delay(restMs);
    }
    running = undefined;
  }

  return {
    wake() {
      wanted = true;
      if (!stopped) running ??= Promise.resolve().then(run);
    },
    async stop() {
      stopped = true;
      await running;
    },
  };
}
