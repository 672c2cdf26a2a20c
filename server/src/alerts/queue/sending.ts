import {setTimeout as delay} from 'node:timers/promises';
import type {Channel} from '@crewline/domain';
import type {Loop} from '../../loops';
import type {Services} from '../../services';
import {noteChannel} from '../channels/health';
import type {SendFailure} from '../channels/sendFailure';
import {signalHistories} from '../history';
import {createAttempts, type Tally} from './attempt';
import {claimDeliveries, LEASE_SECONDS, renewLeases, type Claim} from './claim';
import {createMailPace} from './mailPace';
import {recordOutcomes, type Outcome} from './outcomes';
import {createSlotSharing} from './slotSharing';

/** How long a shutdown waits for sends under way. The lease recovers the rest. */
const DRAIN_MS = 3000;

/** Sends what is due. `onRecorded` hears of each batch of outcomes once it is stored. */
export function createSending(
  services: Services,
  onRecorded: () => void,
): Loop {
  const {db, clock, log, loops} = services;
  const underWay = new Map<string, Claim>();
  const batches = new Set<Promise<void>>();
  // Kept until stored, so a cut database connection does not get a message sent twice.
  const unrecorded: Outcome[] = [];
  const unannounced: {submissionId: string}[] = [];
  const latestAnswers = new Map<Channel, SendFailure | null>();
  /** Where the last claim had no room for all that may be due. */
  let backlogged: Channel[] = [];

  const tally: Tally = {
    mailPace: createMailPace(clock),
    outcome(outcome) {
      underWay.delete(outcome.claim.id);
      unrecorded.push(outcome);
      recording.wake();
      if (backlogged.includes(outcome.claim.channel)) sending.wake();
    },
    answer(channel, failure) {
      if (!failure || failure.isChannelFault)
        latestAnswers.set(channel, failure);
    },
  };

  const attemptAll = createAttempts(services, tally);
  const sharing = createSlotSharing(services, tally.mailPace);

  async function record(): Promise<void> {
    const count = unrecorded.length;
    if (count === 0) return;
    unannounced.push(
      ...(await recordOutcomes(db, unrecorded.slice(), clock.now())),
    );
    unrecorded.splice(0, count);
    announcing.wake();
    onRecorded();
  }

  async function claim(): Promise<void> {
    const busyIds = [
      ...underWay.keys(),
      ...unrecorded.map(one => one.claim.id),
    ];
    const vacancies = sharing.vacanciesBeside([...underWay.values()]);
    const claims = await claimDeliveries(db, vacancies, busyIds, clock.now());
    backlogged = vacancies
      .filter(
        ({channel, lowest, slots}) =>
          lowest !== 'low' ||
          claims.filter(one => one.channel === channel).length >= slots,
      )
      .map(({channel}) => channel);
    sharing.noteServed(claims);
    for (const one of claims) underWay.set(one.id, one);
    const batch = attemptAll(claims).then(() => {
      batches.delete(batch);
      // Any that could not even be written.
      for (const one of claims)
        if (underWay.get(one.id) === one) underWay.delete(one.id);
    });
    batches.add(batch);
  }

  async function announce(): Promise<void> {
    for (const [channel, failure] of [...latestAnswers]) {
      await noteChannel(services, channel, failure);
      if (latestAnswers.get(channel) === failure) latestAnswers.delete(channel);
    }
    await signalHistories(db, unannounced.splice(0));
  }

  const sending = loops.create(
    {name: 'send alerts', everyMs: 1000, restMs: 2},
    claim,
  );
  const recording = loops.create(
    {name: 'record what was sent', everyMs: 1000, restMs: 50},
    record,
  );
  const announcing = loops.create(
    {name: 'update open histories', everyMs: 60_000, restMs: 200},
    announce,
  );
  loops.create(
    {name: 'renew leases', everyMs: (LEASE_SECONDS * 1000) / 4},
    async () => {
      if (underWay.size > 0)
        await renewLeases(db, [...underWay.keys()], clock.now());
    },
  );

  return {
    wake: sending.wake,
    async stop() {
      await sending.stop();
      await Promise.race([
        Promise.all(batches),
        delay(DRAIN_MS, undefined, {ref: false}),
      ]);
      await recording.stop();
      await record()
        .then(announce)
        .catch((err: unknown) =>
          log.warn({err}, 'Could not record the last alerts sent'),
        );
    },
  };
}
