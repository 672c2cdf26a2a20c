import type {Signal} from '../db/signals';
import type {Loop} from '../loops';
import type {Services} from '../services';
import {reviewDueRecords} from './chase/dueTimers';
import {sweepChangedOrganisations} from './chase/sweep';
import {gatherReminders} from './followUp/gatherReminders';
import {chaseReceipts} from './queue/receipts';
import {createSending} from './queue/sending';
import {watchClock} from './rewind';

/** Chasing and sending. All their state is in the database, so any process can do any of it. Gives the sending loop. */
export function createAlertWork(services: Services): Loop {
  const {loops, listener} = services;
  const everySecond = (name: string, work: () => Promise<boolean | void>) =>
    loops.create({name, everyMs: 1000, restMs: 100}, work);

  const chasing = everySecond('chase waiting records', () =>
    reviewDueRecords(services),
  );
  const thenChase = (found: boolean): boolean => {
    if (found) chasing.wake();
    return found;
  };
  const sweeping = everySecond('follow changes to organisations', () =>
    sweepChangedOrganisations(services).then(thenChase),
  );
  everySecond('chase receipts', () => chaseReceipts(services).then(thenChase));
  everySecond('follow the clock', watchClock(services));
  const sending = createSending(services, chasing.wake);
  everySecond('gather reminders', async () => {
    if (await gatherReminders(services)) sending.wake();
  });

  listener.events.on('signal', (signal: Signal) => {
    if (signal.type === 'organisation') sweeping.wake();
    if (
      signal.type === 'mailQueued' ||
      signal.type === 'task' ||
      (signal.type === 'record' && signal.alerted)
    )
      sending.wake();
  });
  return sending;
}
