import {mendFutureStamps, purgeAccounts} from './accounts/purge';
import {secondsAfter} from './clock';
import type {Api} from './http/api';
import {purgeAbandonedParts, purgeUnusedMedia} from './media/purge';
import type {Services} from './services';
import {BELIEVED_LEAP_SECONDS} from './trustedTime';

const HOUR_MS = 3600_000;
const LONGEST_DELETE_MS = 20_000;

/** Clears expired codes and sign-ins, and uploads that no record holds: at the start, then every hour. */
export function registerPurge(
  api: Api,
  {database, log, loops, trustedTime}: Services,
): void {
  const db = database.allowing(LONGEST_DELETE_MS);

  loops.create(
    {name: 'delete what has expired', everyMs: HOUR_MS},
    async () => {
      await trustedTime.save();
      const {earliest, latest} = trustedTime.bounds();
      // Even a clock that is believed may be this fast.
      const surelyPast = secondsAfter(earliest, -BELIEVED_LEAP_SECONDS);
      await purgeAccounts(db, surelyPast);
      await mendFutureStamps(db, latest);
      await purgeUnusedMedia(db, surelyPast);
      await purgeAbandonedParts(db, surelyPast);
    },
  );

  api.addHook('onClose', () =>
    trustedTime
      .save()
      .catch((err: unknown) => log.warn({err}, 'Could not store the time')),
  );
}
