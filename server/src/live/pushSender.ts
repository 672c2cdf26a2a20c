import type {Db} from '../db/database';
import {sendSignal} from '../db/signals';
import type {PushSender} from '../senders';

/** Whichever process holds the device's socket passes the push on. */
export function createLivePushSender(db: Db): PushSender {
  return {send: push => sendSignal(db, {type: 'push', ...push})};
}
