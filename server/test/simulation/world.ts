import fc from 'fast-check';
import {pino} from 'pino';
import type {MovableClock} from '../../../test/support/clock';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {SendFailure} from '../../src/alerts/channels/sendFailure';
import {addWorkplace, type Workplace} from './workplace';

/** One server and its channels, on which several histories run side by side. */
export interface World {
  server: TestServer;
  workplaces: Workplace[];
  down: Set<'email' | 'sms'>;
  /** Whatever the server logged with an exception. */
  faults: object[];
  pick<Item>(items: readonly Item[]): Item;
}

/** Stands still, so that nothing comes due in the middle of a step. */
function createStillClock(): MovableClock {
  let nowMs = Date.UTC(2030, 0, 7);
  let elapsedMs = 0;
  return {
    now: () => new Date(nowMs),
    elapsedMs: () => elapsedMs,
    advance({seconds = 0, minutes = 0}) {
      const ms = Math.round((seconds + minutes * 60) * 1000);
      nowMs += ms;
      elapsedMs += ms;
    },
    set: time => void (nowMs = new Date(time).getTime()),
  };
}

export async function createWorld(seed: number, size: number): Promise<World> {
  const choices = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: 200 * size});
  const clock = createStillClock();
  const faults: object[] = [];
  const write = (line: string) =>
    line.includes('"err"') && faults.push(JSON.parse(line));
  const started = await startTestServer({
    clock,
    log: pino({level: 'warn'}, {write}),
  });
  const world: World = {
    server: {...started, clock},
    workplaces: [],
    down: new Set(),
    faults,
    pick: items => items[choices.pop()! % items.length]!,
  };

  let phone = 64_210_000_000;
  world.workplaces = await Promise.all(
    Array.from({length: size}, () =>
      addWorkplace(world.server, () => `+${phone++}`),
    ),
  );
  const people = world.workplaces.flatMap(workplace => workplace.people);
  started.mailer.handOver = async ({to}) => {
    if (world.down.has('email')) throw new Error('Down');
    if (people.find(({email}) => email === to)!.hasBadAddress)
      throw new SendFailure('refused', 'No such address.', false);
  };
  started.smsSender.handOver = async () => {
    if (world.down.has('sms')) throw new Error('Down');
  };
  return world;
}

/** Something that befalls every organisation at once. Gives its line of the story. */
export async function shakeWorld({server, down, pick}: World): Promise<string> {
  const {clock} = server;
  const kind = pick([
    'time',
    'time',
    'time',
    'outage',
    'outage',
    'restart',
    'clock',
  ] as const);
  if (kind === 'outage') {
    down.clear();
    for (const channel of pick([
      [],
      ['email'],
      ['sms'],
      ['email', 'sms'],
      ['email', 'sms'],
    ] as const))
      down.add(channel);
    return `down: ${[...down].join() || 'nothing'}`;
  }
  if (kind === 'clock') {
    const hours = pick([-48, -3, 3, 48]);
    clock.set(new Date(clock.now().getTime() + hours * 3_600_000));
    return `the clock is set ${hours} hours on`;
  }
  const minutes = pick([0.2, 1, 5, 5, 30, 60, 20 * 60, 3 * 24 * 60]);
  const wait = () => clock.advance({minutes});
  await (kind === 'restart' ? server.restart(wait) : wait());
  return `${kind}: ${minutes} minutes`;
}
