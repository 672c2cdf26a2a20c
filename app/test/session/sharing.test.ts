import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {signedIn} from '../../../test/support/nodeOutbox';
import type {TestPerson} from '../../../test/support/organisation';
import {until} from '../../src/api/store';
import {countUnsentReports} from '../../src/core/outbox/storage/owners';
import {isObvious} from '../../src/core/people/pin';
import {answers, cut, only, working} from '../support/link';
import type {RunningApp} from '../support/runningApp';
import {
  fillStorage,
  mendStorage,
  setScene,
  settled,
  storedKeys,
} from '../support/scene';
import {HOUR, MINUTE, SECOND} from '../support/steeredTime';

const scene = setScene();
const [WORKERS, LEADERS, WRONG] = ['2580', '7391', '1470'];

/** Leaves the device locked, and gives the id of their sign-in. */
async function add(
  app: RunningApp,
  person: TestPerson,
  pin: string,
): Promise<string> {
  await app.signIn(person);
  const {signInId} = signedIn(app.session);
  await app.session.lock.choosePin(pin);
  await app.session.lock.handOver();
  return signInId;
}

async function sharedTablet() {
  const app = await scene.launch();
  const worker = await add(app, scene.company.worker, WORKERS);
  const leader = await add(app, scene.company.leader, LEADERS);
  return {...app, lock: app.session.lock, worker, leader};
}

const statusOf = ({session}: RunningApp): string => session.get().status;

async function queueOffline(app: RunningApp, what: string): Promise<void> {
  app.link.carrier = cut;
  await scene.queue(app.member().drafts, what);
  await settled(app.member().outbox);
}

test('people take turns with no signal, and a locked device sends for each of them', async () => {
  const app = await sharedTablet();
  app.link.carrier = cut;
  await app.lock.unlock(app.worker, WORKERS);
  await queueOffline(app, 'Washout');
  expect(await app.lock.unlock(app.leader, WORKERS)).toEqual({triesLeft: 4});
  await app.lock.unlock(app.leader, LEADERS);
  expect(app.member().outbox.get().count).toBe(0);
  await queueOffline(app, 'Rockfall');
  app.kill();

  const next = await scene.launch(app.disk);
  await expect.poll(() => storedKeys(app, 'outbox')).toEqual([]);
  expect(statusOf(next)).toBe('locked');
  const arrived = await scene.arrived();
  expect(
    arrived.map(({answers, authorId}) => [answers.what, authorId]).sort(),
  ).toEqual([
    ['Rockfall', scene.company.leader.id],
    ['Washout', scene.company.worker.id],
  ]);
});

test('a locked device notices that the signal is back, though its network flag never changed', async () => {
  const app = await sharedTablet();
  app.resume();
  await app.lock.unlock(app.worker, WORKERS);
  await queueOffline(app, 'Washout');
  const {outbox} = app.member();
  await app.lock.handOver();
  const pass = async (spanMs: number): Promise<void> => {
    app.time.advance(spanMs);
    await scene.arrived();
    await settled(outbox);
  };
  for (const minutes of [1, 2, 4]) await pass(minutes * MINUTE);

  // A server that answers and fails gets one early try, and then the usual gaps.
  app.link.carrier = only('PUT', answers(500));
  app.link.seen = [];
  await pass(15 * SECOND);
  await expect.poll(() => app.link.lines('PUT')).toHaveLength(1);
  await pass(15 * SECOND);
  app.link.carrier = cut;
  await pass(15 * SECOND);
  expect(app.link.lines('PUT')).toHaveLength(1);

  app.link.carrier = working;
  app.time.advance(15 * SECOND);
  await expect.poll(scene.arrived).toHaveLength(1);
});

test('the same PIN is stored differently for two people', async () => {
  const app = await scene.launch();
  await add(app, scene.company.worker, WORKERS);
  await add(app, scene.company.leader, WORKERS);
  const [one, other] = JSON.parse(app.disk.storage.get('session')!).sharers;
  expect(one.pin.hash).toMatch(/^[0-9a-f]{64}$/);
  expect(one.pin.hash).not.toBe(other.pin.hash);
  expect(Object.values(one.pin)).not.toContain(WORKERS);
});

test('repeats and runs are too easy to guess', () => {
  const pins = ['0000', '1234', '7890', '4321', '2580', '1122'];
  expect(pins.filter(pin => !isObvious(pin))).toEqual(['2580', '1122']);
});

test('five wrong PINs in any tabs need a full sign-in, and lose nothing', async () => {
  const app = await sharedTablet();
  await app.lock.unlock(app.worker, WORKERS);
  await scene.fill(app.member().drafts, 'A draft').save();
  await queueOffline(app, 'Washout');
  const tab = await scene.launch(app.disk);
  tab.link.carrier = cut;

  const verdicts = await Promise.all(
    [app, tab, app, tab, tab].map(({session}) =>
      session.lock.unlock(app.worker, WRONG),
    ),
  );
  expect(verdicts).toEqual(
    expect.arrayContaining([4, 3, 2, 1, 0].map(triesLeft => ({triesLeft}))),
  );
  expect(await app.lock.unlock(app.worker, WORKERS)).toEqual({triesLeft: 0});
  expect(app.session.get()).toMatchObject({
    status: 'locked',
    people: [{needsSignIn: true}, {needsSignIn: false}],
  });

  app.link.carrier = working;
  app.time.advance(MINUTE);
  await expect
    .poll(scene.arrived)
    .toMatchObject([{authorId: scene.company.worker.id}]);

  await app.signIn(scene.company.worker);
  expect(signedIn(app.session).pin).toBe('needed');
  await expect.poll(() => app.member().drafts.get().drafts).toHaveLength(1);
  await expect.poll(() => app.disk.secrets.size).toBe(2);
});

test('a right PIN gives the tries back', async () => {
  const {lock, worker} = await sharedTablet();
  for (let n = 0; n < 4; n++) await lock.unlock(worker, WRONG);
  expect(await lock.unlock(worker, WORKERS)).toBe('right');
  expect(await lock.unlock(worker, WRONG)).toEqual({triesLeft: 4});
});

test('full storage still locks, and gives no uncounted guesses', async () => {
  const app = await sharedTablet();
  await app.lock.unlock(app.worker, WORKERS);
  fillStorage(app);
  await app.lock.handOver();
  for (const pin of [WRONG, WORKERS])
    await expect(app.lock.unlock(app.worker, pin)).rejects.toThrow('No space');
  expect(statusOf(app)).toBe('locked');
  mendStorage(app);
  expect(await app.lock.unlock(app.worker, WORKERS)).toBe('right');
});

test.each<[string, (app: RunningApp) => void]>([
  ['left alone', ({time}) => time.advance(5 * MINUTE)],
  [
    'asleep, with its timers stopped',
    ({time, resume}) => {
      time.set(time.now() + HOUR);
      resume();
    },
  ],
  [
    'touched after its clock was put back',
    ({time, session}) => {
      time.set(time.now() - HOUR);
      session.lock.noteActivity();
    },
  ],
  [
    'left alone with its clock held still',
    ({time}) => {
      const heldAt = time.now();
      for (let ticks = 0; ticks < 30; ticks++) {
        time.set(heldAt - 10 * SECOND);
        time.advance(10 * SECOND);
      }
    },
  ],
])('it stays open while in use, and locks when %s', async (_, leave) => {
  const app = await sharedTablet();
  app.resume();
  await app.lock.unlock(app.worker, WORKERS);
  for (let n = 0; n < 3; n++) {
    app.time.advance(4 * MINUTE);
    app.lock.noteActivity();
  }
  expect(statusOf(app)).toBe('signedIn');
  leave(app);
  expect(statusOf(app)).toBe('locked');
});

test('an idle tab locks only itself, and a change of person locks every tab', async () => {
  const app = await sharedTablet();
  await app.lock.unlock(app.worker, WORKERS);
  const tab = await scene.launch(app.disk);
  expect(statusOf(tab)).toBe('locked');
  await tab.session.lock.unlock(app.worker, WORKERS);
  tab.time.advance(5 * MINUTE);
  await app.session.reload();
  expect([app, tab].map(statusOf)).toEqual(['signedIn', 'locked']);

  await tab.session.lock.unlock(app.leader, LEADERS);
  await until(app.session, ({status}) => status === 'locked');
  await tab.session.lock.unlock(app.worker, WORKERS);
  await app.session.reload();
  expect(statusOf(app)).toBe('locked');

  await app.lock.handOver();
  await expect.poll(() => statusOf(tab)).toBe('locked');
});

test('nobody can give a PIN to someone who walked away, or replace one without it', async () => {
  const app = await sharedTablet();
  await app.signIn(scene.company.baseManager);
  const {signInId} = signedIn(app.session);
  app.time.advance(5 * MINUTE);
  await expect(app.lock.choosePin(WRONG)).rejects.toThrow();
  expect(await app.lock.unlock(signInId, '')).toEqual({triesLeft: 0});

  await app.lock.unlock(app.worker, WORKERS);
  await expect(app.lock.choosePin(WRONG)).rejects.toThrow();
  expect(await app.lock.changePin(WRONG, WRONG)).toEqual({triesLeft: 4});
  expect(await app.lock.changePin(WORKERS, '8642')).toBe('right');
  expect(await app.lock.unlock(app.worker, WORKERS)).toEqual({triesLeft: 4});
  expect(await app.lock.unlock(app.worker, '8642')).toBe('right');
});

test('a sign-in that arrives after someone else has unlocked does not open', async () => {
  const app = await sharedTablet();
  app.link.carrier = only('GET /me', async ({pass}) => {
    await app.lock.unlock(app.worker, WORKERS);
    return pass();
  });
  await app.signIn(scene.company.baseManager);
  expect(signedIn(app.session)).toMatchObject({
    signInId: app.worker,
    pin: 'set',
  });
});

test.each<[string, boolean, () => Promise<unknown>]>([
  [
    'has ended',
    true,
    () =>
      scene.server.database.db
        .deleteFrom('sessions')
        .where('userId', '=', scene.company.worker.userId)
        .execute(),
  ],
  [
    'is deactivated',
    false,
    () => {
      const {admin, worker} = scene.company;
      return ok(admin.org.patch(`/members/${worker.id}`, {active: false}));
    },
  ],
])('a sign-in that %s disturbs nobody else', async (_, needsSignIn, end) => {
  const app = await sharedTablet();
  await app.lock.unlock(app.worker, WORKERS);
  await queueOffline(app, 'Washout');
  const {outbox} = app.member();
  await app.lock.unlock(app.leader, LEADERS);
  await queueOffline(app, 'Rockfall');
  const before = app.session.get();

  await end();
  app.link.carrier = working;
  app.time.advance(MINUTE);
  await (needsSignIn
    ? until(app.session.accounts, ({length}) => length === 1)
    : until(outbox, ({entries}) => entries[0]?.state === 'needsAttention'));
  await expect.poll(() => storedKeys(app, 'outbox')).toHaveLength(1);
  expect(await scene.arrived()).toMatchObject([{answers: {what: 'Rockfall'}}]);
  expect(app.session.get()).toBe(before);

  await app.lock.handOver();
  expect(app.session.get()).toMatchObject({
    people: [{needsSignIn}, {needsSignIn: false}],
  });
  const {worker, leader} = scene.company;
  const counts = [worker, leader].map(({email}) =>
    countUnsentReports(app.device.storage, {
      serverUrl: scene.server.url,
      email,
    }),
  );
  expect(await Promise.all(counts)).toEqual([1, 0]);
});

test('a device stays shared until its last person says that it is theirs', async () => {
  const app = await sharedTablet();
  await app.lock.unlock(app.worker, WORKERS);
  await app.lock.stopSharing(WORKERS);
  expect(signedIn(app.session).pin).toBe('set');

  await app.session.signOut(app.leader);
  await app.session.signOut();
  expect(app.session.get()).toMatchObject({status: 'locked', people: []});
  await app.signIn(scene.company.worker);
  await app.lock.choosePin(WORKERS);
  expect(await app.lock.stopSharing(WRONG)).toEqual({triesLeft: 4});
  await app.lock.stopSharing(WORKERS);
  app.lock.noteActivity();
  app.time.advance(HOUR);
  expect(signedIn(app.session).pin).toBe('none');
  expect(statusOf(await scene.launch(app.disk))).toBe('signedIn');
});
