import AsyncLock from 'async-lock';
import type {Instances} from '../ports';

/** A phone runs one copy of the app, so tasks only take turns within it. */
export function createInstances(): Instances {
  const lock = new AsyncLock({maxPending: Infinity});
  return {
    exclusive: (name, task) => lock.acquire(name, () => task()),
    isBusy: async name => lock.isBusy(name),
    isAlone: async () => true,
    announce: () => {},
    onAnnounce: () => () => {},
  };
}
