import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {makePhoto} from '../../../test/support/images';
import {signedIn} from '../../../test/support/nodeOutbox';
import {until} from '../../src/api/store';
import type {Outbox} from '../../src/core/outbox/createOutbox';
import {
  answers,
  cut,
  holdReplies,
  losesReply,
  only,
  refuses,
  working,
  type Carrier,
} from '../support/link';
import {submit} from '../support/runningApp';
import {
  drained,
  mendStorage,
  setScene,
  settled,
  type Scene,
} from '../support/scene';
import {DAY, MINUTE, SECOND} from '../support/steeredTime';

type App = Awaited<ReturnType<Scene['open']>>;

const scene = setScene();
const [near, far] = [await makePhoto('near'), await makePhoto('far')];
const PROXY_413 = answers(413, '<html>Request Entity Too Large</html>');

async function queueWith(app: App, ...photos: Buffer[]): Promise<string> {
  const editor = scene.fill(app.drafts, 'Washout');
  await app.attach(editor, 'photos', ...photos);
  return submit(editor);
}

/** Gives the carrier the parts of full sizes that begin at or after this byte. */
const partsFrom =
  (byte: number, carrier: Carrier): Carrier =>
  exchange =>
    ((exchange.upload?.range?.start ?? -1) >= byte ? carrier : working)(
      exchange,
    );

/** An upload that is on its way until it is cancelled. */
const crawls: Carrier = ({upload}) =>
  new Promise((_resolve, reject) =>
    upload?.signal.addEventListener('abort', reject),
  );

const partStarts = ({link}: App): number[] =>
  link.seen.flatMap(({upload}) => upload?.range?.start ?? []);

async function reaches(
  outbox: Outbox,
  activity: 'waiting' | 'idle',
): Promise<void> {
  await new Promise(setImmediate);
  await until(outbox.activity, now => now === activity);
}

async function expectWhole(
  app: App,
  id: string,
  ...photos: Buffer[]
): Promise<void> {
  await reaches(app.outbox, 'idle');
  const {photoKeys, smallCopies} = await scene.record(id);
  const {http} = scene.company.leader;
  const same = photoKeys.map(async (key, index) =>
    photos[index]?.equals(await ok(http.get(`/media/${key}`))),
  );
  expect(await Promise.all(same)).toEqual(photos.map(() => true));
  expect(smallCopies).toEqual([]);
  expect(photoKeys.filter(key => app.disk.files.has(key))).toEqual([]);
}

test('the record goes after its small copies and counts as sent, and its full sizes resume after a restart', async () => {
  const first = await scene.open();
  first.link.carrier = partsFrom(40_000, losesReply);
  const id = await queueWith(first, near, far);
  await reaches(first.outbox, 'waiting');

  expect(
    first.link
      .lines()
      .filter(line => /media|PUT/.test(line))
      .slice(0, 3),
  ).toEqual(['POST /media', 'POST /media', `PUT /submissions/${id}`]);
  expect(first.outbox.get()).toMatchObject({count: 0, photoCount: 2});
  expect((await scene.record(id)).smallCopies).toMatchObject([
    {fullSizeComing: true},
    {fullSizeComing: true},
  ]);
  first.kill();

  first.link.carrier = working;
  const [app, tab] = await Promise.all([
    scene.reopen(first),
    scene.reopen(first),
  ]);
  await expectWhole(app, id, near, far);
  const parts = [near, far].map(({length}) => Math.ceil(length / 16_384));
  expect([first, app, tab].flatMap(partStarts)).toHaveLength(
    parts[0]! + parts[1]!,
  );
});

test('a tab shows how far another has got, though it opened in the middle of a part', async () => {
  const sender = await scene.open();
  sender.link.carrier = partsFrom(1, crawls);
  await queueWith(sender, near, far);
  await expect.poll(() => partStarts(sender)).toHaveLength(2);

  const tab = await scene.reopen(sender);
  const shown = (): unknown => tab.outbox.get().photos[0]?.progress;
  const after = (bytes: number): unknown => ({
    done: 0,
    total: 2,
    fraction: bytes / near.length / 2,
  });
  await expect.poll(shown).toEqual(after(16_384));
  sender.link.seen.findLast(({upload}) => upload)?.upload?.onProgress(0.5);
  await expect.poll(shown).toEqual(after(24_576));
});

test.each([
  'another tab hears of its receipt',
  'they cannot be queued at first',
])('a sign-out waits for a report’s full sizes when %s', async when => {
  const app = await scene.open();
  const put = holdReplies();
  app.link.carrier = only('PUT', put.carrier);
  const id = await queueWith(app, near);
  await put.answered;
  if (when.includes('tab')) {
    const tab = await scene.reopen(app);
    await until(tab.outbox.activity, activity => activity === 'sending');
    // Until its view is at rest, it would hear of the receipt a moment late.
    for (let turn = 0; turn < 3; turn++) tab.time.advance(SECOND);
  } else
    app.device.beforeAccess = ({kind, key}) => {
      if (kind !== 'write' || !key.endsWith('-photos')) return;
      mendStorage(app);
      throw new Error('No space left');
    };
  await app.session.signOut();
  put.release();
  await drained(app.outbox);
  await scene.arrived();
  await app.sendAll();
  await until(app.session.accounts, ({length}) => length === 0);
  expect((await scene.record(id)).smallCopies).toEqual([]);
});

test('full sizes wait out a deactivation, and go after their author has signed out', async () => {
  const {admin, worker} = scene.company;
  const setActive = (active: boolean): Promise<unknown> =>
    ok(admin.org.patch(`/members/${worker.id}`, {active}));
  const app = await scene.open();
  app.link.carrier = partsFrom(1, cut);
  const id = await queueWith(app, near);
  await reaches(app.outbox, 'waiting');
  await setActive(false);
  app.link.carrier = working;
  await app.outbox.sendNow();
  await until(app.outbox, ({photos}) => photos[0]?.state === 'needsAttention');
  expect((await scene.record(id)).smallCopies).toMatchObject([
    {fullSizeComing: false},
  ]);

  await app.session.signOut();
  await setActive(true);
  await app.sendAll();
  await expectWhole(app, id, near);
  await expect
    .poll(() => [app.disk.files.size, app.disk.secrets.size])
    .toEqual([0, 0]);
});

test('a part on its way is cancelled for a comment on its own record, and goes on afterwards', async () => {
  const app = await scene.open();
  app.link.carrier = partsFrom(1, crawls);
  const id = await queueWith(app, near);
  await expect.poll(() => partStarts(app)).toHaveLength(2);
  const {upload} = app.link.seen.findLast(exchange => exchange.upload)!;

  app.link.carrier = working;
  await app.outbox.comment(await scene.record(id), 'It is getting worse');
  await drained(app.outbox);
  expect(upload?.signal.aborted).toBe(true);
  await expectWhole(app, id, near);
});

test('full sizes wait for a record in any outbox of the device, unless the server keeps failing that record', async () => {
  const app = await scene.open();
  app.link.carrier = partsFrom(0, crawls);
  const id = await queueWith(app, near);
  await expect.poll(() => partStarts(app)).toHaveLength(1);
  await app.session.signOut(signedIn(app.session).signInId);
  await app.signIn(scene.company.leader);
  const next = app.member();

  app.link.carrier = only('PUT', cut);
  await scene.queue(next.drafts, 'Rockfall');
  await settled(next.outbox);
  await app.outbox.sendNow();
  await reaches(app.outbox, 'waiting');
  expect(partStarts(app)).toHaveLength(1);

  app.link.carrier = only('PUT', answers(500));
  await next.outbox.sendNow();
  await expect
    .poll(async () => (await scene.record(id)).smallCopies)
    .toEqual([]);
});

test('small copies give way to a more urgent report’s, and a report with no photos passes both', async () => {
  const emergency = await scene.addForm({
    name: 'Emergency',
    fields: scene.hazard.fields,
    defaultPriority: 'critical',
  });
  const app = await scene.open();
  app.link.carrier = only('/media', crawls);
  await queueWith(app, far);
  await expect.poll(() => app.link.lines('/media')).toHaveLength(1);
  const editor = scene.fill(app.drafts, 'Rollover', emergency);
  await app.attach(editor, 'photos', near);
  await submit(editor);
  const id = await scene.queue(app.drafts, 'Loose rail');
  const view = await until(app.outbox, ({sentSoFar}) => sentSoFar === 1);
  expect(view.entries).toMatchObject([
    {state: 'waiting', nextTryAtMs: null},
    {state: 'sending'},
  ]);
  expect(await scene.arrived()).toMatchObject([{id}]);
});

test('a drop of a few seconds costs no minute, for the item that met it or those behind it', async () => {
  const app = await scene.open();
  app.link.carrier = cut;
  const ids = [await queueWith(app, near), await queueWith(app, far)];
  for (let second = 0; second < 3; second++) {
    await reaches(app.outbox, 'waiting');
    app.time.advance(SECOND);
  }
  await reaches(app.outbox, 'waiting');
  app.link.carrier = working;
  app.time.advance(SECOND);
  await expectWhole(app, ids[0]!, near);
  await expectWhole(app, ids[1]!, far);
});

test.each([
  ['has gone', undefined],
  ['has changed', far],
])('a full size that %s is no longer promised', async (_, changed) => {
  const app = await scene.open();
  app.link.carrier = partsFrom(1, cut);
  const id = await queueWith(app, near);
  await reaches(app.outbox, 'waiting');
  const [key = ''] = (await scene.record(id)).photoKeys;
  if (changed) app.disk.files.set(key, changed);
  else app.disk.files.delete(key);

  await app.outbox.sendNow();
  await reaches(app.outbox, 'idle');
  expect((await scene.record(id)).smallCopies).toEqual([
    {key, fullSizeComing: false},
  ]);
});

test('a report whose full size went before it did still goes, with its small copy', async () => {
  const app = await scene.open();
  const editor = scene.fill(app.drafts, 'Washout');
  await app.attach(editor, 'photos', near);
  const [key = ''] = app.disk.files.keys();
  app.disk.files.delete(key);
  const id = await submit(editor);
  await reaches(app.outbox, 'idle');
  expect((await scene.record(id)).smallCopies).toEqual([
    {key, fullSizeComing: false},
  ]);
});

test('a full size that the server does not know is kept, holds up no other, and in the end is put to its owner', async () => {
  const app = await scene.open();
  const editor = scene.fill(app.drafts, 'Washout');
  await app.attach(editor, 'photos', near);
  const [key = ''] = app.disk.files.keys();
  app.link.carrier = only(`${key}/full`, refuses(404, 'not_found'));
  await submit(editor);
  const other = await queueWith(app, far);
  await reaches(app.outbox, 'waiting');
  expect((await scene.record(other)).smallCopies).toEqual([]);
  expect(app.outbox.get().photos).toMatchObject([{state: 'waiting'}]);

  app.time.advance(16 * DAY);
  await reaches(app.outbox, 'idle');
  expect(app.outbox.get().photos).toMatchObject([{state: 'needsAttention'}]);
  expect(app.disk.files.has(key)).toBe(true);
});

test('a proxy’s 413 is named, and the report can go without its pictures', async () => {
  const app = await scene.open();
  app.link.carrier = only('/media', PROXY_413);
  const id = await queueWith(app, near, far);
  await reaches(app.outbox, 'waiting');
  expect(app.outbox.get().entries[0]?.item.attention).toMatchObject({
    code: 'upload_blocked',
    message: 'HTTP 413',
    fileIds: {length: 2},
  });

  await app.outbox.sendWithoutImages(id);
  await reaches(app.outbox, 'idle');
  expect((await scene.record(id)).photoKeys).toEqual([]);
  expect(app.disk.files.size).toBe(0);
});

test.each([
  ['only uploads are cut', only('/media', cut), 'needsAttention'],
  ['only uploads get a 502', only('/media', answers(502)), 'needsAttention'],
  ['nothing gets through', cut, 'waiting'],
  ['everything gets a 413', PROXY_413, 'waiting'],
])(
  'when %s, the third try blames pictures only if the server answers, and the report still goes by itself',
  async (_, carrier, state) => {
    const app = await scene.open();
    app.link.carrier = carrier;
    const id = await queueWith(app, near);
    for (const minutes of [1, 2]) {
      await reaches(app.outbox, 'waiting');
      expect(app.outbox.get().entries).toMatchObject([{state: 'waiting'}]);
      app.time.advance(minutes * MINUTE);
    }
    await reaches(app.outbox, 'waiting');
    expect(app.outbox.get().entries).toMatchObject([{state}]);

    app.link.carrier = working;
    app.time.advance(4 * MINUTE);
    await expectWhole(app, id, near);
  },
);

test('a restart does not put the blame back on the signal', async () => {
  const first = await scene.open();
  first.link.carrier = only('/media', answers(502));
  await queueWith(first, near);
  for (const minutes of [1, 2, 0]) {
    await reaches(first.outbox, 'waiting');
    first.time.advance(minutes * MINUTE);
  }
  first.kill();

  const app = await scene.reopen(first);
  await reaches(app.outbox, 'waiting');
  expect(app.link.lines('POST /media')).toHaveLength(1);
  expect(app.outbox.get().entries).toMatchObject([{state: 'needsAttention'}]);
});

test('full sizes that a proxy stops can be given up, and readers are told', async () => {
  const app = await scene.open();
  app.link.carrier = partsFrom(0, PROXY_413);
  const id = await queueWith(app, near, far);
  await reaches(app.outbox, 'waiting');
  await app.outbox.sendWithoutImages(app.outbox.get().photos[0]!.item.id);
  await reaches(app.outbox, 'idle');
  expect((await scene.record(id)).smallCopies).toMatchObject([
    {fullSizeComing: false},
    {fullSizeComing: false},
  ]);
});
