import {ping} from '../api/http/ping';
import type {Cancel, Runtime} from '../api/runtime';
import type {Outbox} from './outbox/createOutbox';
import type {Account, Session} from './people/session';

const EVERY_MS = 15_000;

/**
 * Stands in for the live connection while nobody is at the device. On a site's Wi-Fi the network flag
 * stays up when the uplink drops, so a report would otherwise sit out a gap of up to 15 minutes.
 */
export function listenForSignal(
  {accounts}: Session,
  outboxesOf: (account: Account) => Outbox[],
  runtime: Runtime,
): Cancel {
  /** Sign-ins whose server answered last time. Whatever holds those up is not the signal. */
  const answered = new Set<string>();
  let cancel = runtime.after(EVERY_MS, listen);

  async function ask(account: Account): Promise<void> {
    const {signInId, client} = account;
    const unsent = outboxesOf(account).filter(
      ({activity}) => activity.get() !== 'idle',
    );
    if (unsent.length === 0) return void answered.delete(signInId);
    await ping(client.transport);
    if (answered.has(signInId)) return;
    answered.add(signInId);
    await Promise.all(unsent.map(outbox => outbox.sendNow()));
  }

  function listen(): void {
    for (const account of accounts.get())
      ask(account).catch(() => answered.delete(account.signInId));
    cancel = runtime.after(EVERY_MS, listen);
  }
  return () => cancel();
}
