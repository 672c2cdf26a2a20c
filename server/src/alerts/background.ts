import type {Signal} from '../db/signals';
import type {Services} from '../services';
import {takeDueSteps} from './chase/steps';
import {signalHistories} from './history';
import type {Outcome} from './queue/attempt';
import {followUp} from './queue/followUp';
import {createRoutine, type Routine} from './queue/routine';
import {createSending} from './queue/sending';

const TICK_MS = 1000;

/** Sending, following up and chasing. All their state is in the database, so any process can do any of it. */
export function createAlertWork(services: Services): Routine & {start(): void} {
  const {db, log, listener} = services;
  const unannounced: Outcome[] = [];
  let tick: NodeJS.Timeout | undefined;

  function inBatches(
    name: string,
    batch: (services: Services) => Promise<boolean>,
  ): Routine {
    const routine = createRoutine(log, {name, restMs: 100}, async () => {
      if (await batch(services)) routine.wake();
    });
    return routine;
  }

  const chasing = inBatches('chase waiting records', takeDueSteps);
  const followingUp = inBatches('follow up failed alerts', followUp);
  const announcing = createRoutine(
    log,
    {name: 'update open histories', restMs: 200},
    () => signalHistories(db, unannounced.splice(0)),
  );
  const sending = createSending(services, outcomes => {
    unannounced.push(...outcomes);
    announcing.wake();
    if (outcomes.some(({state}) => state === 'failed')) followingUp.wake();
  });
  const routines = [chasing, followingUp, sending, announcing];

  function wake(): void {
    for (const routine of routines) routine.wake();
  }

  function hear(signal: Signal): void {
    if (signal.type === 'record' && signal.alerted) sending.wake();
  }

  return {
    wake,
    start() {
      listener.events.on('signal', hear).on('resumed', wake);
      tick = setInterval(wake, TICK_MS);
      wake();
    },
    async stop() {
      clearInterval(tick);
      listener.events.off('signal', hear).off('resumed', wake);
      await Promise.all(routines.map(routine => routine.stop()));
    },
  };
}
