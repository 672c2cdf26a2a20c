import '../src/device/native/polyfills';
import {checkAnswers, type Submission, type Template} from '@crewline/domain';
import {AppState, Platform} from 'react-native';
import * as z from 'zod';
import {until} from '../src/api/store';
import {createCore} from '../src/core/createCore';
import {createNativeDevice} from '../src/device/native';
import {createBackground} from '../src/device/native/background';
import {REPEATING, startTask, tasks, tellApp} from './phone/backgroundTasks';
import {uploads} from './phone/blobUtil';
import {writeCacheFile} from './phone/disk';
import {link} from './phone/network';
import {moveApp} from './phone/system';
import {serveWorkplace} from './support/workplace';

const NEXT_RUN = 'app.crewline.send';
/** A grey JPEG of 8 by 8, in base64, since the stand-in's files hold text. */
const PHOTO =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AW//Z';

const workplace = serveWorkplace();
const isAndroid = Platform.OS === 'android';
const onAndroid = isAndroid ? test : test.skip;
const settle = () => new Promise(setImmediate);

// As in a paused Android app, no timer fires.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
  });
  AppState.currentState = 'active';
});

/** The worker signs in, loses the signal, submits a report with a photo and locks the phone. */
async function pocketAReport(what: string) {
  const device = createNativeDevice();
  const core = createCore({
    ...device,
    photos: {
      ...device.photos,
      capture: async () => ({uri: writeCacheFile('photo.jpg', PHOTO)}),
      shrink: async image => ({...image, bytes: PHOTO.length}),
    },
  });
  await core.session.setServerUrl(workplace.serverUrl);
  const {memberships} = await core.auth.signInWithPassword(workplace);
  const {orgId, memberId, primaryUnitId} = memberships[0]!;
  const {signInId, client} = core.session.account();
  const {drafts, outbox} = core.member(signInId, memberId)!;
  const token = await client.credentials.accessToken();
  const list = async <Item>(path: string): Promise<Item[]> =>
    (
      await client.transport.send(z.any(), {
        method: 'GET',
        path: `/orgs/${orgId}${path}`,
        headers: {Authorization: `Bearer ${token}`},
      })
    ).items;
  const forms = await list<Template>('/templates');

  link.isConnected = false;
  const editor = drafts.start(
    forms.find(({name}) => name === 'Hazard')!,
    primaryUnitId!,
  );
  editor.setInput('what', what);
  await editor.addPhotos('photos', 'camera');
  await editor.submit(checkAnswers);
  await until(outbox.activity, activity => activity === 'waiting');
  moveApp('background');

  async function expectArrival(): Promise<void> {
    const records = await list<Submission>('/submissions');
    expect(records.filter(({answers}) => answers.what === what)).toMatchObject([
      {authorId: memberId, photoKeys: [expect.any(String)]},
    ]);
    expect(tasks.asked.size).toBe(0);
  }
  return {core, expectArrival};
}

async function upload(number: number) {
  while (uploads.byTask.size < number) await settle();
  return [...uploads.byTask.values()][number - 1]!;
}

/** Carries an upload to the real server. */
async function deliverUpload(number: number): Promise<void> {
  const {url, headers, parts, answer} = await upload(number);
  const body = new FormData();
  for (const {name, data, type, filename} of parts)
    body.append(
      name,
      new Blob([Buffer.from(data, 'base64')], {type}),
      filename,
    );
  const reply = await fetch(url, {
    method: 'POST',
    headers: {Authorization: headers.Authorization!},
    body,
  });
  answer(reply.status, await reply.text());
}

test('only an Android that does not restrict the app promises to send', async () => {
  const background = createBackground();
  await settle();
  expect(background.get()).toBe(isAndroid ? 'sends' : 'waits');

  tasks.restricted = true;
  moveApp('active');
  await settle();
  expect(background.get()).toBe('waits');
});

test('a paused app sends from its task, and asks for none once all has gone', async () => {
  const {core, expectArrival} = await pocketAReport('Washout');
  const task = isAndroid ? NEXT_RUN : REPEATING;
  for (const minutes of [1, 2]) {
    expect(await startTask(task, 'paused')).toBe('finished');
    if (isAndroid) expect(tasks.asked.get(task)?.delay).toBe(minutes * 60_000);
  }

  link.isConnected = true;
  const run = startTask(task, 'paused');
  await deliverUpload(1);
  expect(await run).toBe('finished');
  await expectArrival();
  core.stop();
});

test('an upload that hangs until its task is cut short is replaced in the next', async () => {
  const {core, expectArrival} = await pocketAReport('Slip');
  link.isConnected = true;
  const cutShort = startTask(REPEATING, 'paused');
  const hanging = await upload(1);
  jest.setSystemTime(Date.now() + 60_000);
  tellApp(REPEATING, 'paused', true);
  expect(await cutShort).toBe('finished');
  expect(hanging.cancelled).toBe(false);

  const next = startTask(isAndroid ? NEXT_RUN : REPEATING, 'paused');
  await deliverUpload(2);
  expect([await next, hanging.cancelled]).toEqual(['finished', true]);
  await expectArrival();
  core.stop();
});

onAndroid(
  'with the app ended, the entry sends a report and its photo from the headless task',
  async () => {
    const {core, expectArrival} = await pocketAReport('Rockfall');
    // An app that is ended gets no chance to take its tasks back.
    const asked = new Map(tasks.asked);
    core.stop();
    tasks.asked = asked;
    expect(asked.get(NEXT_RUN)).toMatchObject({
      requiredNetworkType: 1,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    });

    link.isConnected = true;
    const run = startTask(NEXT_RUN, 'ended');
    jest.requireActual('../index');
    // The core has begun by the time that the task reaches it, and the task sends nothing twice.
    await upload(1);
    tellApp(NEXT_RUN, 'ended', false);
    await deliverUpload(1);
    expect(await run).toBe('finished');
    await expectArrival();
    expect(uploads.byTask.size).toBe(1);
  },
);
