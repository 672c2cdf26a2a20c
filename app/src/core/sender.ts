import type {Runtime} from '../api/runtime';
import {createStore, stopAll, until, type Watched} from '../api/store';
import type {Sender, Unsubscribe} from '../device/ports';
import type {Outbox} from './outbox/createOutbox';
import type {Activity} from './outbox/sending/scheduler';
import type {Session} from './people/session';

const BUSIEST_FIRST = ['sending', 'reading', 'waiting'] as const;

const isAtRest = (activity: Activity): boolean =>
  activity === 'waiting' || activity === 'idle';

/** What cannot be read may be a report. */
function activityOf({activity, get}: Outbox): Activity {
  const unread = activity.get() === 'idle' && get().status === 'failed';
  return unread ? 'waiting' : activity.get();
}

/** Everyone's outboxes as one. Nothing here waits on a timer, since a paused Android app has none. */
export function createSender(
  session: Session,
  outboxes: Watched<Outbox[]>,
  runtime: Runtime,
): Sender {
  const overall = createStore<Activity>('reading');
  let stopFollowing: Unsubscribe | undefined;

  function sumUp(): void {
    const {status} = session.get();
    const each = outboxes.get().map(activityOf);
    if (status === 'starting') each.push('reading');
    if (status === 'storageFailed') each.push('waiting');
    overall.set(BUSIEST_FIRST.find(one => each.includes(one)) ?? 'idle');
  }

  outboxes.subscribe(() => {
    stopFollowing?.();
    stopFollowing = stopAll(
      outboxes.get().map(({activity}) => activity.subscribe(sumUp)),
    );
    sumUp();
  });
  session.subscribe(sumUp);

  return {
    onNeed(listener) {
      let told: boolean | undefined;
      overall.subscribe(() => {
        const needed = overall.get() !== 'idle';
        if (overall.get() === 'reading' || needed === told) return;
        told = needed;
        listener(needed);
      });
    },
    async sendAll() {
      await session.reload();
      await Promise.all(outboxes.get().map(outbox => outbox.sendNow()));
      // A request that hung while the timers stood still is cancelled now, and tried again.
      runtime.fireOverdue();
      // One outbox can start its photos a moment after another has made way.
      while (!isAtRest(overall.get())) await until(overall, isAtRest);
      return overall.get() === 'idle';
    },
  };
}
