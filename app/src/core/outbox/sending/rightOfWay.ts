import {createStore, type Watched} from '../../../api/store';

/** Whether a record is waiting in any of a device's outboxes. They share one link, so they share this. */
export interface RightOfWay extends Watched<boolean> {
  claim(outbox: object, hasRecordWaiting: boolean): void;
}

export function createRightOfWay(): RightOfWay {
  const {get, set, subscribe} = createStore(false);
  const claimants = new Set<object>();
  return {
    get,
    subscribe,
    claim(outbox, hasRecordWaiting) {
      if (hasRecordWaiting) claimants.add(outbox);
      else claimants.delete(outbox);
      set(claimants.size > 0);
    },
  };
}
