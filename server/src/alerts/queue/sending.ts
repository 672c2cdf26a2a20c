import {setTimeout as delay} from 'node:timers/promises';
import {CHANNELS, type Channel} from '@crewline/domain';
import type {Services} from '../../services';
import {attempt, recordOutcomes, type Outcome} from './attempt';
import {claimDeliveries, type Claim, type Vacancy} from './claim';
import {CRITICAL_SLOTS, SLOTS} from './policy';
import {createRoutine, type Routine} from './routine';

/** How long a shutdown waits for sends under way. The lease recovers the rest. */
const DRAIN_MS = 3000;

/** Sends what is due. `onRecorded` hears of each batch of outcomes once it is stored. */
export function createSending(
  services: Services,
  onRecorded: (outcomes: Outcome[]) => void,
): Routine {
  const {db, clock, log} = services;
  const underWay = new Map<Claim, Promise<void>>();
  // Kept until stored, so a cut database connection does not get a message sent twice.
  const unrecorded: Outcome[] = [];
  let mayBeDue = false;

  function vacancyOn(channel: Channel): Vacancy {
    const busy = [...underWay.keys()].filter(one => one.channel === channel);
    const free = SLOTS[channel] - busy.length;
    return free > 0
      ? {channel, lowest: 'low', slots: free}
      : {channel, lowest: 'critical', slots: free + CRITICAL_SLOTS};
  }

  async function send(claim: Claim): Promise<void> {
    try {
      unrecorded.push(await attempt(services, claim));
    } catch (error) {
      log.warn({err: error}, 'Could not write an alert, and will try again');
    }
    underWay.delete(claim);
    routine.wake();
  }

  async function record(): Promise<void> {
    if (unrecorded.length === 0) return;
    const count = unrecorded.length;
    await recordOutcomes(db, unrecorded.slice());
    onRecorded(unrecorded.splice(0, count));
  }

  async function claim(): Promise<void> {
    if (!mayBeDue) return;
    mayBeDue = false;
    const vacancies = CHANNELS.map(vacancyOn);
    const heldIds = [...underWay.keys(), ...unrecorded].map(({id}) => id);
    const claims = await claimDeliveries(db, vacancies, heldIds, clock.now());
    for (const one of claims) underWay.set(one, send(one));
    // A channel that ran out of room is looked at again when a send ends.
    mayBeDue ||= vacancies.some(
      ({channel, lowest, slots}) =>
        lowest !== 'low' ||
        claims.filter(one => one.channel === channel).length === slots,
    );
  }

  const routine = createRoutine(
    log,
    {name: 'send alerts', restMs: 10},
    async () => {
      await record();
      await claim();
    },
  );

  return {
    wake() {
      mayBeDue = true;
      routine.wake();
    },
    async stop() {
      await routine.stop();
      await Promise.race([
        Promise.all(underWay.values()),
        delay(DRAIN_MS, undefined, {ref: false}),
      ]);
      await record().catch((error: unknown) =>
        log.warn({err: error}, 'Could not record the last alerts sent'),
      );
    },
  };
}
