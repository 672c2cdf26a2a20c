import {setTimeout as delay} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

/** A run that takes longer is left behind, so that the next can start. */
const DEADLINE_MS = 60_000;
const RETRY_MS = 5000;
/** How far past its time a loop may be before it counts as stalled. */
const GRACE_MS = 30_000;

interface LoopTiming {
  /** Completes "Could not ...". */
  name: string;
  /** The longest wait between runs. */
  everyMs: number;
  /** The shortest, which lets a busy server gather work into batches. */
  restMs?: number;
}

export interface Loop {
  /** Runs the work now, or once more after the run that is under way. */
  wake(): void;
  /** Lets the present run finish. */
  stop(): Promise<void>;
}

/** A server's background work. A run that fails, as when the database is away, is made good by the next. */
export interface Loops {
  /** `work` gives true when it has left more to do. */
  create(timing: LoopTiming, work: () => Promise<boolean | void>): Loop;
  /** The names of those that have not finished a run lately. */
  stalled(): string[];
  start(): void;
  stop(): Promise<void>;
}

function createLoop(
  log: FastifyBaseLogger,
  {name, everyMs, restMs = 0}: LoopTiming,
  work: () => Promise<boolean | void>,
): Loop & {name: string; isStalled(): boolean} {
  let wanted = false;
  let stopped = false;
  let running: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;
  let finishedMs = performance.now();

  async function run(): Promise<void> {
    clearTimeout(timer);
    let waitMs = everyMs;
    while (wanted && !stopped) {
      wanted = false;
      try {
        if (await pTimeout(work(), {milliseconds: DEADLINE_MS})) wanted = true;
        finishedMs = performance.now();
        waitMs = everyMs;
      } catch (err) {
        log.warn({err}, `Could not ${name}, and will try again`);
        waitMs = Math.min(everyMs, RETRY_MS);
      }
      await delay(restMs);
    }
    running = undefined;
    if (!stopped) timer = setTimeout(wake, waitMs);
  }

  function wake(): void {
    wanted = true;
    if (!stopped) running ??= Promise.resolve().then(run);
  }

  return {
    name,
    wake,
    isStalled: () => performance.now() - finishedMs > everyMs + GRACE_MS,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}

export function createLoops(log: FastifyBaseLogger): Loops {
  const loops: ReturnType<typeof createLoop>[] = [];
  return {
    create(timing, work) {
      const loop = createLoop(log, timing, work);
      loops.push(loop);
      return loop;
    },
    stalled: () => loops.filter(loop => loop.isStalled()).map(({name}) => name),
    start: () => loops.forEach(loop => loop.wake()),
    stop: async () => void (await Promise.all(loops.map(loop => loop.stop()))),
  };
}

/** Works through a run's batch two at a time, leaving the pool to requests. One item's failure holds up no other. */
export async function tryEach<Item, Result>(
  batch: Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const inTurn = pLimit(2);
  const tries = batch.map(item => inTurn(work, item));
  await Promise.allSettled(tries);
  return Promise.all(tries);
}
