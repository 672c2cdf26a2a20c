import {sql} from 'kysely';
import sharp, {type Sharp} from 'sharp';
import {expect, onTestFinished, test, vi} from 'vitest';
import {ok} from '../../../test/support/http';
import {
  fileForm,
  makeJpeg,
  makePhoto,
  postImage,
  uploadImage,
  uploadSmallCopy,
} from '../../../test/support/images';
import {reportOf} from '../../../test/support/organisation';
import {refusal} from '../../../test/support/refusal';
import {
  MOST_DAILY_BYTES,
  MOST_UNHELD_BYTES,
} from '../../src/media/uploadLimits';
import {setScene, tally, times} from './scene';

const scene = setScene();
const photo = await makePhoto();
const heavy = await sharp(photo)
  .resize(900)
  .png({compressionLevel: 0})
  .toBuffer();
const room = Math.floor(MOST_UNHELD_BYTES / heavy.length);
const OVER_LIMIT = refusal(429, 'upload_limit');

/** As if the greedy worker had sent this much today, all of it for records. */
async function pretendSent(bytes: number): Promise<void> {
  await sql`update upload_totals set day_bytes = ${bytes} where member_id = ${scene.greedy.worker.id}`.execute(
    scene.server.database.db,
  );
}

test('a member can have 100 MB that no record holds, and a report makes room for more', async () => {
  const {id, worker, leader, submit} = scene.greedy;
  const uploads = times(room + 3, () => postImage(worker, id, heavy));
  expect(await tally(uploads)).toEqual({201: room, 429: 3});
  await uploadImage(leader, id, heavy);

  const keys = (await Promise.all(uploads)).flatMap(({body}) => body.key ?? []);
  await submit({answers: {what: 'Slip', photos: keys.slice(0, 2)}});
  for (let count = 0; count < 2; count++) await uploadImage(worker, id, heavy);
  expect(await postImage(worker, id, heavy)).toMatchObject(OVER_LIMIT);
});

test('photos left by reports that were cut short or refused give way, oldest first, and hold up no full size', async () => {
  const {id, worker, leader, hazard, units, submit} = scene.greedy;
  const held = await uploadSmallCopy(worker, id, heavy);
  await submit({answers: {what: 'Slip', photos: [held]}});
  const anothers = await uploadImage(leader, id);
  const oldest = await uploadImage(worker, id, heavy);
  scene.server.clock.advance({seconds: 1});
  await Promise.all(times(room - 2, () => uploadImage(worker, id, heavy)));
  scene.server.clock.advance({seconds: 1});
  const newest = await uploadImage(worker, id, heavy);
  expect(await postImage(worker, id, heavy)).toMatchObject(OVER_LIMIT);
  await ok(worker.http.post(`/media/${held}/full?offset=0`, fileForm(heavy)));

  scene.server.clock.advance({minutes: 16});
  const photos = [await uploadImage(worker, id, heavy), newest, held];
  await submit({answers: {what: 'Fall', photos}});
  await ok(leader.http.get(`/media/${anothers}`));
  expect(
    await worker.http.put(
      `/submissions/${crypto.randomUUID()}`,
      reportOf(hazard, units.crew, {what: 'Rut', photos: [oldest]}),
    ),
  ).toMatchObject(refusal(422, 'media_missing'));
});

test('the daily limit counts the parts of full sizes, spares reports, and lifts the next day', async () => {
  const {id, worker, submit} = scene.greedy;
  expect(MOST_DAILY_BYTES).toBeGreaterThan(1.5 * 500 * 10 * photo.length);
  const key = await uploadSmallCopy(worker, id, photo);
  const sendPart = (start: number, end?: number) =>
    worker.http.post(
      `/media/${key}/full?offset=${start}`,
      fileForm(photo.subarray(start, end)),
    );

  await pretendSent(MOST_DAILY_BYTES - 100_000);
  await ok(sendPart(0, 100_000));
  expect(await sendPart(100_000)).toMatchObject(OVER_LIMIT);
  expect(await postImage(worker, id, await makeJpeg())).toMatchObject(
    OVER_LIMIT,
  );
  await submit({answers: {what: 'Slip', photos: [key]}});

  scene.server.clock.advance({days: 1});
  expect((await ok(sendPart(100_000))).received).toBe(photo.length);
});

test('one organisation’s images are turned one at a time, beside another’s', async () => {
  const {greedy, other} = scene;
  const sideways = await sharp(await makeJpeg())
    .withMetadata({orientation: 6})
    .toBuffer();
  const decode = vi.spyOn(sharp.prototype as Sharp, 'toBuffer');
  onTestFinished(() => decode.mockRestore());
  const finishFirst = new Promise<(bytes: never) => void>(begun =>
    decode.mockImplementationOnce(() => new Promise(begun)),
  );

  const uploads = [greedy.worker, greedy.leader, greedy.admin].flatMap(person =>
    times(3, () => postImage(person, greedy.id, sideways)),
  );
  const finish = await finishFirst;
  await scene.arrived(9);
  await uploadImage(other.worker, other.id, sideways);
  await uploadImage(greedy.baseManager, greedy.id, photo);
  expect(decode).toHaveBeenCalledTimes(2);

  finish(photo as never);
  expect(await tally(uploads)).toEqual({201: 9});
});
