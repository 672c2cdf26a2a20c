import {addDays, dayIn, instantIn} from '@crewline/domain';
import {expect, onTestFinished, test} from 'vitest';
import {settled} from '../alerts/story';
import {
  checkReached,
  checkReminded,
  checkShown,
  checkTheRule,
  readRecords,
  watchForStale,
} from './checks';
import {report, STEPS, TASK_STEPS} from './steps';
import {TIME_ZONE} from './workplace';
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
  `no serious report or task is left with nobody in the ${SIDE_BY_SIDE} histories of seed %i`,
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

    async function takeOneOf(steps: typeof STEPS): Promise<void> {
      await Promise.all(
        workplaces.map(async workplace =>
          workplace.story.push(await world.pick(steps)(workplace, world)),
        ),
      );
      await check();
    }

    for (let round = 0; round < ROUNDS; round++) {
      await check(await shakeWorld(world));
      await takeOneOf(round === 0 ? [report] : STEPS);
      if (round % 3 === 0) await takeOneOf(TASK_STEPS);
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

    const mailsBefore = server.mailer.sent.length;
    const nowMs = server.clock.now().getTime();
    const morningMs = instantIn(
      TIME_ZONE,
      addDays(dayIn(TIME_ZONE, nowMs), 3),
      7,
    );
    server.clock.advance({seconds: (morningMs - nowMs) / 1000});
    await check('the third morning after that');
    checkReminded(world, mailsBefore);
    expect(world.faults).toEqual([]);
  },
);
