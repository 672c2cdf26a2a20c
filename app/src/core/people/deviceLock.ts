import {signInEnded} from '../../api/http/apiError';
import type {Runtime} from '../../api/runtime';
import {ignore} from '../../api/store';
import type {Collection} from '../collection';
import {createIdleWatch} from './idleWatch';
import {hashPin, PIN_TRIES, toStoredPin} from './pin';
import {
  BLANK,
  withSharer,
  type SessionRecord,
  type Sharer,
} from './sessionRecord';

/** With no tries left, it takes a full sign-in. */
export type PinVerdict = 'right' | {triesLeft: number};

/** Keeps the people on a shared device apart. None of it needs signal. */
export interface DeviceLock {
  /** The first PIN of whoever is at the device. On a device of their own, it starts the sharing and locks. */
  choosePin(pin: string): Promise<void>;
  changePin(present: string, next: string): Promise<PinVerdict>;
  unlock(signInId: string, pin: string): Promise<PinVerdict>;
  /** Locks every tab. */
  handOver(): Promise<void>;
  /** Makes it the own device of whoever is at it. Does nothing while anyone else is listed. */
  stopSharing(pin: string): Promise<PinVerdict>;
  /** Someone has touched the screen or typed. */
  noteActivity(): void;
  lockIfIdle(): void;
}

interface LockParts {
  stored: Collection<SessionRecord>;
  runtime: Runtime;
  onChange(): void;
}

interface SessionsLock extends DeviceLock {
  unlocked(): Sharer | undefined;
  /** Stores a change that lets this person in, and opens this copy for them. */
  admit(id: string, edit: Edit): Promise<void>;
  timesIdle(): number;
}

type Edit = (record: SessionRecord) => SessionRecord;

/**
 * Being unlocked is held in memory, by each running copy for itself. So every start is locked
 * whatever the clock says, an idle tab disturbs no other, and locking needs no room in storage.
 */
export function createDeviceLock({
  stored,
  runtime,
  onChange,
}: LockParts): SessionsLock {
  let openFor: string | null = null;
  let timesIdle = 0;
  const idle = createIdleWatch(runtime, () => {
    timesIdle++;
    close();
  });

  const record = (): SessionRecord => stored.get('') ?? BLANK;
  const write = (edit: Edit): Promise<unknown> =>
    stored.change('', (held = BLANK) => edit(held));
  const sharerOf = (id: string | null, {sharers} = record()) =>
    sharers?.find(one => one.id === id);
  const unlocked = (): Sharer | undefined =>
    record().unlockedId === openFor ? sharerOf(openFor) : undefined;

  function close(): void {
    openFor = null;
    idle.stop();
    onChange();
  }

  async function admit(id: string, edit: Edit): Promise<void> {
    await write(held => {
      openFor = id;
      return {...edit(held), unlockedId: id};
    });
    idle.restart();
  }

  /** Right and wrong are both written before either is told, so full storage gives no free guesses. */
  async function tryPin(
    id: string | null,
    typed: string,
    onRight: (record: SessionRecord, sharer: Sharer) => SessionRecord,
  ): Promise<PinVerdict> {
    const recipe = sharerOf(id, await stored.read(''))?.pin;
    const hash = recipe && (await hashPin(typed, recipe));
    let verdict: PinVerdict = {triesLeft: 0};
    await write(held => {
      const sharer = sharerOf(id, held);
      if (!sharer?.pin) return held;
      const isRight = sharer.pin.hash === hash;
      const triesLeft = isRight ? PIN_TRIES : sharer.pin.triesLeft - 1;
      const pin = triesLeft > 0 ? {...sharer.pin, triesLeft} : null;
      const counted = withSharer(held, sharer.id, {pin});
      verdict = isRight ? 'right' : {triesLeft};
      return isRight ? onRight(counted, sharer) : counted;
    });
    return verdict;
  }

  // Once another tab has locked it, this one needs the PIN again even if the same person returns.
  stored.onChange(() => {
    if (record().unlockedId !== openFor) openFor = null;
  });

  return {
    unlocked,
    admit,
    timesIdle: () => timesIdle,
    lockIfIdle: idle.check,
    noteActivity() {
      idle.check();
      if (record().sharers) idle.restart();
    },
    async choosePin(typed) {
      const id = (record().account ?? unlocked())?.id;
      const pin = await toStoredPin(typed, runtime.newId());
      await write(held => {
        const {account, unlockedId} = held;
        if (account && account.id === id) {
          const sharers = [{...account, pin, expired: false}];
          return {...held, account: null, sharers};
        }
        if (id !== unlockedId || sharerOf(id, held)?.pin !== null)
          throw signInEnded();
        return withSharer(held, id, {pin});
      });
    },
    async changePin(present, next) {
      const id = openFor;
      const pin = await toStoredPin(next, runtime.newId());
      return tryPin(id, present, (held, sharer) =>
        withSharer(held, sharer.id, {pin}),
      );
    },
    async unlock(id, pin) {
      const verdict = await tryPin(id, pin, held => ({
        ...held,
        unlockedId: id,
      }));
      if (verdict === 'right') {
        openFor = id;
        idle.restart();
        onChange();
      }
      return verdict;
    },
    async handOver() {
      close();
      await write(held => ({...held, unlockedId: null})).catch(ignore);
    },
    stopSharing: pin =>
      tryPin(openFor, pin, (held, {id, serverUrl, me, orgId}) =>
        held.sharers?.length === 1
          ? {
              ...held,
              account: {id, serverUrl, me, orgId},
              sharers: null,
              unlockedId: null,
            }
          : held,
      ),
  };
}
