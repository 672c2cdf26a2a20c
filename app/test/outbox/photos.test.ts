import {checkAnswers} from '@crewline/domain';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {purgeUnusedMedia} from '../../../server/src/media/purge';
import {ok} from '../../../test/support/http';
import {makeJpeg} from '../../../test/support/images';
import {looseImage, never} from '../../../test/support/nodeDevice';
import {readDraft} from '../../src/core/outbox/drafts/readDraft';
import {shrinkPhoto} from '../../src/core/outbox/drafts/shrinkPhoto';
import {cut, holdReplies, only, working} from '../support/link';
import {submit} from '../support/runningApp';
import {drained, setScene, settled, type Scene} from '../support/scene';
import {DAY, MINUTE, SECOND} from '../support/steeredTime';

const scene = setScene();

// Each photo is known by its width.
const photo = (width: number): Promise<Buffer> => makeJpeg({width});

async function widthsOf(keys: unknown): Promise<number[]> {
  const {http} = scene.company.leader;
  const widthOf = async (key: string): Promise<number> =>
    (await sharp(await ok(http.get(`/media/${key}`))).metadata()).width;
  return Promise.all((keys as string[]).map(widthOf));
}

async function queueWith(
  app: Awaited<ReturnType<Scene['open']>>,
  ...photos: Buffer[]
): Promise<string> {
  const editor = scene.fill(app.drafts, 'Washout');
  await app.attach(editor, 'photos', ...photos);
  return submit(editor);
}

test('two photos with one file name each arrive once, under their field, across a drop and a restart', async () => {
  const after = {key: 'after', label: 'After', type: 'photo'} as const;
  const form = await scene.addForm({
    name: 'Repair',
    fields: [...scene.hazard.fields, after],
  });
  const first = await scene.open();
  const editor = scene.fill(first.drafts, 'Washout', form);
  for (const [key, width] of [
    ['photos', 101],
    ['after', 102],
  ] as const) {
    first.device.offered = [
      looseImage(first.disk, await photo(width), 'image.jpg'),
    ];
    await editor.addPhotos(key, 'camera', checkAnswers);
  }
  first.disk.loose.clear();
  first.link.carrier = exchange =>
    (first.link.lines('/media').length > 1 ? cut : working)(exchange);
  const id = await submit(editor);
  await settled(first.outbox);
  first.kill();

  first.link.carrier = working;
  const app = await scene.reopen(first);
  await drained(app.outbox);
  const {answers} = await scene.record(id);
  expect([
    await widthsOf(answers.photos),
    await widthsOf(answers.after),
  ]).toEqual([[101], [102]]);
  expect(app.link.lines('/media')).toHaveLength(1);
  await app.session.signOut();
  await expect.poll(() => app.disk.files.size).toBe(0);
});

test.each([
  ['has gone', 'image_lost', undefined],
  ['is spoilt', 'unsupported_media', Buffer.from('not an image')],
])('a report can be sent without a photo that %s', async (_, code, spoilt) => {
  const app = await scene.open();
  app.link.carrier = cut;
  const id = await queueWith(app, await photo(101), await photo(102));
  await settled(app.outbox);
  const [fileId = ''] = app.disk.files.keys();
  if (spoilt) app.disk.files.set(fileId, spoilt);
  else app.disk.files.delete(fileId);

  app.link.carrier = working;
  await app.outbox.sendNow();
  const {entries} = await settled(app.outbox);
  expect(entries[0]?.item.attention).toMatchObject({code, fileIds: [fileId]});

  await app.outbox.sendWithoutImages(id);
  await drained(app.outbox);
  expect(await widthsOf((await scene.record(id)).photoKeys)).toEqual([102]);
});

test('photos that the server has purged are uploaded again', async () => {
  const app = await scene.open();
  app.link.carrier = only('PUT', cut);
  const id = await queueWith(app, await photo(101));
  await settled(app.outbox);
  await purgeUnusedMedia(
    scene.server.database.db,
    new Date(Date.now() + 8 * DAY),
  );

  app.link.carrier = working;
  await app.outbox.sendNow();
  await drained(app.outbox);
  expect(app.link.lines('/media')).toHaveLength(2);
  expect(await widthsOf((await scene.record(id)).photoKeys)).toEqual([101]);
});

test('an upload that is never answered is cancelled, and tried again with more patience', async () => {
  const app = await scene.open();
  const {link, time, outbox} = app;
  link.carrier = never;
  await queueWith(app, await photo(101));
  await expect.poll(() => link.lines('/media')).toHaveLength(1);
  time.advance(30 * SECOND);
  await settled(outbox);
  expect(link.seen.at(-1)?.upload?.signal.aborted).toBe(true);

  const held = holdReplies();
  link.carrier = held.carrier;
  time.advance(MINUTE);
  await held.answered;
  time.advance(50 * SECOND);
  held.release();
  expect((await settled(outbox)).count).toBe(0);
});

test('a slow upload that still moves goes on, and shows its progress', async () => {
  const app = await scene.open();
  let finish = (): void => {};
  const lastByte = new Promise<void>(resolve => (finish = resolve));
  app.link.carrier = ({pass}) => lastByte.then(pass);
  await queueWith(app, await photo(101), await photo(102));
  await expect.poll(() => app.link.lines('/media')).toHaveLength(1);

  for (let tenths = 1; tenths <= 8; tenths++) {
    app.time.advance(25 * SECOND);
    app.link.seen.at(-1)?.upload?.onProgress(tenths / 10);
  }
  expect(app.outbox.get().entries).toMatchObject([
    {state: 'sending', progress: {done: 0, total: 2, fraction: 0.4}},
  ]);
  finish();
  await drained(app.outbox);
  expect(app.link.lines('/media')).toHaveLength(2);
});

test("a phone's temporary copies are held until the draft has its own", async () => {
  const app = await scene.open();
  app.device.photos.holdLooseImages = () => () => app.disk.loose.clear();
  const id = await queueWith(app, await photo(101), await photo(102));
  expect(app.disk.loose.size).toBe(0);

  await drained(app.outbox);
  expect(await widthsOf((await scene.record(id)).photoKeys)).toEqual([
    101, 102,
  ]);
});

test('the draft is saved before the camera opens', async () => {
  const first = await scene.open();
  first.device.photos.capture = () => {
    first.kill();
    return never();
  };
  void scene
    .fill(first.drafts, 'Just typed')
    .addPhotos('photos', 'camera', checkAnswers);
  await first.device.killed;

  const {drafts} = await scene.reopen(first);
  expect(drafts.get().drafts).toMatchObject([{inputs: {what: 'Just typed'}}]);
});

test('empty files and photos past the tenth are left out, and removed ones free their space', async () => {
  const app = await scene.open();
  const editor = scene.fill(app.drafts, 'Washout');
  const photos = Array(11).fill(await photo(101));
  expect(
    await app.attach(editor, 'photos', Buffer.alloc(0), ...photos),
  ).toEqual({unreadable: 1, overLimit: 1});

  editor.removeImage([...app.disk.files.keys()][0]!);
  expect(app.disk.files.size).toBe(10);
  await editor.save();
  const {photoRoom} = readDraft(editor.get().draft, checkAnswers, 0);
  expect([app.disk.files.size, photoRoom]).toEqual([9, 1]);
  await editor.discard();
  expect(app.disk.files.size).toBe(0);
});

test.each([
  [0.05, '2048'],
  [0.2, '1280'],
  [1.5, '1024'],
  [3, undefined],
])('a photo of %d bytes a pixel is kept at %s px', async (density, uri) => {
  const shrunk = await shrinkPhoto(
    {
      shrink: async (_image, {longEdgePx}) => ({
        uri: String(longEdgePx),
        bytes: longEdgePx ** 2 * density,
      }),
    },
    {uri: 'original'},
  );
  expect(shrunk?.uri).toBe(uri);
});
