import {describe, expect, test} from 'vitest';
import {PLATFORMS} from '../../scripts/native/project';
import {REPEATING_TASK} from './host/libraries';
import type {Platform} from './host/state';
import {Phone} from './phone';
import {serveWorkplaces} from './workplace';

const NEXT_TASK = {android: 'app.crewline.send', ios: REPEATING_TASK};

const newWorkplace = serveWorkplaces();

/** A worker submits a report with a photo and no signal, and locks the phone. From then on no timer fires. */
async function pocketAReport(platform: Platform) {
  const {signIn, worker, records} = await newWorkplace();
  const phone = new Phone({platform});
  const {state} = phone;
  await signIn(phone, worker);
  await phone.setSignal(false);
  await phone.press(/^Hazard/);
  await phone.type('What is the hazard?', 'Rockfall');
  await phone.press('Gallery', 'Submit');
  await phone.see('1 report in your outbox');
  await phone.moveApp('background');

  const tellPausedApp = (task: object): void => phone.app.emit('fetch', task);

  /** The system starts a task that the app has asked for. True if the app finishes it. */
  async function run(taskId: string, tell = tellPausedApp): Promise<boolean> {
    expect([...state.tasks.keys()]).toContain(taskId);
    state.runningTasks.add(taskId);
    tell({taskId, timeout: false});
    await phone.app.idle();
    return !state.runningTasks.has(taskId);
  }

  async function expectArrival(): Promise<void> {
    expect(await records()).toMatchObject([
      {authorId: worker.id, answers: {what: 'Rockfall', photos: {length: 1}}},
    ]);
    expect(state.tasks.size).toBe(0);
  }
  return {phone, state, run, expectArrival};
}

describe.each(PLATFORMS)('on %s', platform => {
  const next = NEXT_TASK[platform];

  test('only an Android that does not restrict the app promises to send', async () => {
    const {phone, state} = await pocketAReport(platform);
    await phone.moveApp('active');
    await phone.see(
      platform === 'android' ? /Sending goes on/ : /Keep Crewline open/,
    );

    await phone.moveApp('background');
    state.isRestricted = true;
    await phone.moveApp('active');
    await phone.see(/Keep Crewline open/);
  });

  test('a paused app sends from its task, and asks for none once all has gone', async () => {
    const {state, run, expectArrival} = await pocketAReport(platform);
    for (const minutes of [1, 2]) {
      expect(await run(next)).toBe(true);
      if (platform === 'android')
        expect(state.tasks.get(next)?.delay).toBe(minutes * 60_000);
    }

    state.online = true;
    expect(await run(next)).toBe(true);
    await expectArrival();
  });

  test('an upload that hangs until its task is cut short is replaced in the next', async () => {
    const {phone, state, run, expectArrival} = await pocketAReport(platform);
    state.online = true;
    state.uploadsHang = true;
    expect(await run(REPEATING_TASK)).toBe(false);

    const {app} = phone;
    app.clock.setSystemTime(app.clock.now + 60_000);
    app.emit('fetch', {taskId: REPEATING_TASK, timeout: true});
    await app.idle();
    const {cancelled} = state.uploads[0]!;
    expect([state.runningTasks.size, cancelled.aborted]).toEqual([0, false]);

    state.uploadsHang = false;
    expect([await run(next), cancelled.aborted]).toEqual([true, true]);
    await expectArrival();
  });
});

test("with the app ended, Android's headless task sends a report and its photo once", async () => {
  const {phone, state, run, expectArrival} = await pocketAReport('android');
  phone.app.end();
  expect(state.tasks.get(NEXT_TASK.android)).toMatchObject({
    requiredNetworkType: 1,
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });

  state.online = true;
  const finished = await run(NEXT_TASK.android, task => {
    phone.load('background');
    phone.app.startHeadlessTask('BackgroundFetch', task);
  });
  expect(finished).toBe(true);
  await expectArrival();
  expect(state.uploads).toHaveLength(1);
  expect(phone.screen.views.roots).toEqual([]);
});

test('started by iOS with no scene, the app sends what it holds', async () => {
  const {phone, state, expectArrival} = await pocketAReport('ios');
  state.online = true;
  phone.load('background');
  phone.mount('NoScreens');
  await phone.app.idle();
  await expectArrival();
});
