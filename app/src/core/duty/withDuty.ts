import {pushMessageSchema} from '@crewline/domain';
import * as z from 'zod';
import {systemRuntime, type Runtime} from '../../api/runtime';
import {createStore, ignore, until, type Watched} from '../../api/store';
import {createCollection} from '../collection';
import type {Core} from '../createCore';
import {dutyMembership, type DutyDevice} from './dutyPerson';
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
  alarms: z.array(pushMessageSchema.extend({submissionId: z.string()})),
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

  const forget = (): Promise<unknown> => stored.change('', () => null);

  async function followStored(): Promise<void> {
    await until(
      session,
      ({status}) => status !== 'starting' && status !== 'storageFailed',
    );
    const wanted = stored.get('') ?? (await stored.read(''));
    const holder = session.holder.get();
    const membership = holder && dutyMembership(holder.me);

    if (!wanted || !membership || holder.signInId !== wanted.signInId) {
      const ending = shift.get();
      shift.set(undefined);
      await ending?.stop({unasked: wanted !== undefined});
      if (wanted) await forget();
    } else if (!shift.get()) {
      const starting = startShift(parts, holder, membership, {
        earlier: wanted.alarms,
        // On a full disk they still sound.
        save: alarms =>
          void stored
            .change('', held => held && {...held, alarms})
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
  service.onAnswer(async (submissionId, how) => {
    // The answer may be what started the program.
    await settle();
    await shift
      .get()
      ?.alarms[how === 'button' ? 'respond' : 'silence'](submissionId);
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
              : {v: 1, signInId, alarms: []},
          ),
        );
      },
      end: () => settle(forget),
      silence: id => shift.get()?.alarms.silence(id),
    },
  };
}
