import {expect, onTestFinished, test} from 'vitest';
import {settled} from '../alerts/story';
import {
  checkReached,
  checkShown,
  checkTheRule,
  readRecords,
  watchForStale,
} from './checks';
import {report, STEPS} from './steps';
import {createWorld, shakeWorld} from './world';

const HISTORIES = Number(process.env.ALERT_HISTORIES ?? 75);
const FIRST_SEED = Number(process.env.ALERT_SEED ?? 1);
const SIDE_BY_SIDE = 25;
const ROUNDS = 10;

const seeds = Array.from(
  {length: Math.ceil(HISTORIES / SIDE_BY_SIDE)},
  (_, index) => FIRST_SEED + index,
);

test.each(seeds)(
  `no serious report is left with nobody in the ${SIDE_BY_SIDE} histories of seed %i`,
  {timeout: 300_000},
  async seed => {
    const world = await createWorld(seed, SIDE_BY_SIDE);
    const {server, workplaces} = world;
    onTestFinished(() => server.stop());
    const checkNothingStale = watchForStale(world);

    async function check(whatHappened?: string): Promise<void> {
      if (whatHappened)
        for (const {story} of workplaces) story.push(whatHappened);
      await settled(server);
      await readRecords(world);
      await checkTheRule(world);
      checkNothingStale();
    }

    for (let round = 0; round < ROUNDS; round++) {
      await check(await shakeWorld(world));
      await Promise.all(
        workplaces.map(async workplace => {
          const step = round === 0 ? report : world.pick(STEPS);
          workplace.story.push(await step(workplace, world));
        }),
      );
      await check();
    }

    world.down.clear();
    for (const person of workplaces.flatMap(({people}) => people))
      person.hasBadAddress = false;
    server.clock.advance({minutes: 2});
    await check('the channels work again, for two minutes');
    await checkReached(world, person => person.alwaysTookMail);
    await Promise.all(workplaces.map(checkShown));

    server.clock.advance({minutes: 24 * 60});
    await check('a day passes');
    await checkReached(
      world,
      ({optIn}, {priority}, {isChasing}) =>
        isChasing && (optIn.email || priority === 'critical'),
    );
    expect(world.faults).toEqual([]);
  },
);
