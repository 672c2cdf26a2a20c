import {meSchema} from '@crewline/domain';
import AsyncLock from 'async-lock';
import {ignore, stopAll} from '../../api/store';
import type {Unsubscribe} from '../../device/ports';
import {isStillTried} from '../outbox/commands';
import {photosLeft} from '../outbox/commands/photos';
import type {Outbox} from '../outbox/createOutbox';
import type {OutboxView} from '../outbox/outboxView';
import type {HeldAccount, Session} from './session';

const LEAVING_DAYS = 14;

/** What a sign-out would go on sending, and how many items it would leave for their owner's return. */
export function outlookAtSignOut(views: OutboxView[]): {
  isKnown: boolean;
  going: number;
  photosGoing: number;
  staying: number;
} {
  const entries = views.flatMap(view => view.entries).map(({item}) => item);
  const photos = views.flatMap(view => view.photos).map(({item}) => item);
  const untried = [...entries, ...photos].filter(item => !isStillTried(item));
  return {
    isKnown: views.every(({status}) => status === 'ready'),
    going: entries.filter(isStillTried).length,
    photosGoing: photos.filter(isStillTried).flatMap(photosLeft).length,
    staying: untried.length + views.flatMap(view => view.damaged).length,
  };
}

function canSendNoMore(outbox: Outbox): boolean {
  const {status, entries, photos} = outbox.get();
  return (
    status === 'ready' &&
    ![...entries, ...photos].some(({item}) => isStillTried(item))
  );
}

function hasTriedAll(outbox: Outbox): boolean {
  const {status, entries, photos} = outbox.get();
  return (
    status !== 'loading' &&
    [...entries, ...photos].every(
      ({item, nextTryAtMs}) => !isStillTried(item) || nextTryAtMs,
    )
  );
}

/** Ends the sign-in of someone who has signed out, once it can send no more. What is left waits for their return. */
export function finishSignOut(
  session: Pick<Session, 'now' | 'end'>,
  {signInId, client, leftAtMs = 0}: HeldAccount,
  outboxes: Outbox[],
): Unsubscribe {
  const reviews = new AsyncLock({maxPending: 1});

  async function isFinished(): Promise<boolean> {
    if (outboxes.every(canSendNoMore)) {
      // A report leaves the view on its receipt, which can be before its full sizes join it.
      const left = await Promise.all(outboxes.map(one => one.hasWorkLeft()));
      return !left.includes(true);
    }
    const days = Math.abs(session.now() - leftAtMs) / (24 * 3600_000);
    if (days < LEAVING_DAYS || !outboxes.every(hasTriedAll)) return false;
    // Having no signal is never a reason to give up, however long it lasts.
    await client.get({schema: meSchema, path: '/me'});
    return outboxes.every(hasTriedAll);
  }

  function review(): void {
    reviews
      .acquire(signInId, async () => {
        if (!(await isFinished())) return;
        await Promise.all(outboxes.map(outbox => outbox.forgetSent()));
        await session.end(signInId);
      })
      .catch(ignore);
  }

  review();
  return stopAll(outboxes.map(outbox => outbox.subscribe(review)));
}
