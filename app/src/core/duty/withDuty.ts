import * as z from 'zod';
import {systemRuntime, type Runtime} from '../../api/runtime';
import {createStore, ignore, until, type Watched} from '../../api/store';
import {createCollection} from '../collection';
import type {Core} from '../createCore';
import {
  dutyMembership,
  followPerson,
  recordPushSchema,
  type DutyDevice,
} from './dutyPerson';
import {offerSchema} from './lookUp';
import {createResponses} from './responses';
import {startShift, type Shift} from './shift';

/** True while the phone stays connected for whoever holds it, and sounds their critical alerts. */
export interface Duty extends Watched<boolean> {
  /** For the person at the device. It lasts through restarts, idle locks and changes of organisation. */
  start(): Promise<void>;
  end(): Promise<void>;
  /** They have opened the record. */
  silence(submissionId: string): void;
}

const storedSchema = z.object({
  v: z.literal(1),
  signInId: z.string(),
  /** Their notifications outlive the program, and so do their buttons. */
  alarms: z.array(
    z.object({push: recordPushSchema, offer: offerSchema.optional()}),
  ),
  heard: z.array(z.tuple([z.string(), z.number()])),
});

/** Adds On duty where the device has it. An entry point calls this, so browsers load none of it. */
export function withDuty(
  core: Core,
  device: DutyDevice,
  runtime: Runtime = systemRuntime,
): Core & {duty?: Duty} {
  const service = device.dutyService;
  if (!service) return core;
  const parts = {core, device, service, runtime};
  const {session} = core;
  const stored = createCollection(device, 'duty', storedSchema);
  const shift = createStore<Shift | undefined>(undefined);
  const responses = createResponses(parts);
  const opened = until(
    session,
    ({status}) => status !== 'starting' && status !== 'storageFailed',
  );

  const forget = (): Promise<unknown> => stored.change('', () => null);

  async function followStored(): Promise<void> {
    await opened;
    const wanted = stored.get('') ?? (await stored.read(''));
    const holder = session.holder.get();
    const membership = holder && dutyMembership(holder.me);

    if (!wanted || !membership || holder.signInId !== wanted.signInId) {
      const ending = shift.get();
      if (wanted && !holder && ending?.mustSoundOn()) return;
      shift.set(undefined);
      await ending?.stop({unasked: wanted !== undefined});
      if (wanted) await forget();
    } else if (!shift.get()) {
      const person = followPerson(parts, holder.signInId, membership);
      const starting = startShift(parts, person, {
        responses,
        earlier: wanted,
        // On a full disk they still sound.
        save: change =>
          void stored
            .change('', held => held && {...held, ...change})
            .catch(ignore),
      });
      await starting.catch(forget);
      shift.set(await starting);
    }
  }

  function settle(change?: () => Promise<unknown>): Promise<void> {
    return device.instances.exclusive('shift', async () => {
      await change?.();
      await followStored();
    });
  }

  session.holder.subscribe(() => void settle().catch(ignore));
  settle().catch(ignore);
  opened.then(responses.resume).catch(ignore);
  service.onAnswer(async (submissionId, how) => {
    // The answer may be what started the program.
    await settle();
    await shift.get()?.alarms.answer(submissionId, how);
    // That alarm may be all that kept the shift going.
    await settle();
  });

  return {
    ...core,
    duty: {
      get: () => shift.get() !== undefined,
      subscribe: shift.subscribe,
      async start() {
        const {signInId} = session.account();
        await settle(() =>
          stored.change('', held =>
            held?.signInId === signInId
              ? undefined
              : {v: 1, signInId, alarms: [], heard: []},
          ),
        );
      },
      end: () => settle(forget),
      silence: id => shift.get()?.alarms.silence(id),
    },
  };
}
