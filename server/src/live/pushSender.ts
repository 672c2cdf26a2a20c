import {inBatches} from '../db/batches';
import type {Db} from '../db/database';
import {sendSignals, type Signal} from '../db/signals';
import type {PushSender} from '../senders';

/** Whichever process holds the device's socket passes the push on. */
export function createLivePushSender(db: Db): PushSender {
  const signal = inBatches(
    (all: readonly Signal[]) => sendSignals(db, all).then(() => [...all]),
    {atOnce: 1},
  );
  return {send: async push => void (await signal({type: 'push', ...push}))};
}
