import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {
  fileForm,
  makeJpeg,
  makePhoto,
  uploadImage,
  uploadSmallCopy,
} from '../../../test/support/images';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {secondsAfter} from '../../src/clock';
import {purgeAbandonedParts} from '../../src/media/purge';

const photo = await makePhoto();
let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

async function reportWith(key: string) {
  const {id} = await company.submit({answers: {what: 'Slip', photos: [key]}});
  return {
    key,
    marks: async () =>
      (await ok(company.leader.org.get(`/submissions/${id}`))).smallCopies,
    read: (query = ''): Promise<Buffer> =>
      ok(company.leader.http.get(`/media/${key}${query}`)),
  };
}
const reportDeclaring = async (full: Buffer) =>
  reportWith(await uploadSmallCopy(company.worker, company.id, full));
const postPart = (
  key: string,
  file: Buffer,
  start: number,
  end?: number,
  {http} = company.worker,
) =>
  http.post(
    `/media/${key}/full?offset=${start}`,
    fileForm(file.subarray(start, end)),
  );
const received = async (key: string) =>
  (await ok(company.worker.http.get(`/media/${key}/full`))).received;
const widthOf = async (image: Buffer) => (await sharp(image).metadata()).width;

test('readers have the small copy, marked, until parts that repeat and race have made up the full size', async () => {
  const {key, marks, read} = await reportDeclaring(photo);
  await Promise.all([1, 2, 3].map(() => ok(postPart(key, photo, 0, 20_000))));
  expect(await ok(postPart(key, photo, 40_000))).toMatchObject({
    received: 20_000,
    bytes: photo.length,
  });
  expect(await marks()).toEqual([{key, fullSizeComing: true}]);
  expect(await widthOf(await read())).toBe(320);

  await ok(postPart(key, photo, 20_000));
  await ok(postPart(key, photo, 20_000));
  await uploadSmallCopy(company.worker, company.id, photo, key);
  await ok(company.worker.http.delete(`/media/${key}/full`));
  expect(await received(key)).toBe(photo.length);
  expect(await marks()).toEqual([]);
  expect(photo.equals(await read())).toBe(true);
  expect(await widthOf(await read('?size=small'))).toBe(320);
});

test('another image than the declared one is refused, and the right one can follow', async () => {
  const {key, marks, read} = await reportDeclaring(photo);
  const other = Buffer.from(photo).fill(7, 9000, 9100);
  expect((await postPart(key, other, 0)).body.error.code).toBe('wrong_image');
  expect(await marks()).toEqual([{key, fullSizeComing: false}]);
  expect((await postPart(key, Buffer.concat([photo, photo]), 0)).status).toBe(
    400,
  );
  expect((await postPart(key, photo, 0, 10)).status).toBe(400);
  await expect(
    uploadSmallCopy(company.worker, company.id, other, key),
  ).rejects.toThrow('id_taken');

  await ok(postPart(key, photo, 0));
  expect(photo.equals(await read())).toBe(true);
});

test('only its uploader can send, replace or give up a photo', async () => {
  const {leader} = company;
  const {key} = await reportDeclaring(photo);
  expect((await postPart(key, photo, 0, undefined, leader)).status).toBe(403);
  expect((await leader.http.delete(`/media/${key}/full`)).status).toBe(403);
  await expect(uploadSmallCopy(leader, company.id, photo, key)).rejects.toThrow(
    'id_taken',
  );
});

test('a full size is cleaned and checked like a whole upload', async () => {
  const tagged = await sharp(photo)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'S'}})
    .toBuffer();
  const turned = await reportDeclaring(tagged);
  await ok(postPart(turned.key, tagged, 0));
  const {width, exif} = await sharp(await turned.read()).metadata();
  expect([width, exif]).toEqual([1200, undefined]);

  const page = Buffer.from('<html>Not an image</html>');
  const {key, marks} = await reportDeclaring(page);
  expect((await postPart(key, page, 0)).status).toBe(415);
  expect(await marks()).toEqual([{key, fullSizeComing: false}]);
});

test('after a silent week the parts go and the full size is no longer promised, but is still taken', async () => {
  const purgeAfter = (days: number) =>
    purgeAbandonedParts(
      server.database.db,
      secondsAfter(server.clock.now(), days * 24 * 3600),
    );
  const {key, marks} = await reportDeclaring(photo);
  await ok(postPart(key, photo, 0, 20_000));
  await purgeAfter(6);
  expect(await received(key)).toBe(20_000);
  await purgeAfter(8);
  expect(await received(key)).toBe(0);
  expect(await marks()).toEqual([{key, fullSizeComing: false}]);

  await ok(postPart(key, photo, 0, 20_000));
  expect(await marks()).toEqual([{key, fullSizeComing: true}]);
});

test('a small copy that declares nothing promises nothing, and half a declaration is refused', async () => {
  const post = async (query: string) =>
    company.worker.http.post(
      `/media?orgId=${company.id}&${query}`,
      fileForm(await makeJpeg()),
    );
  const {key, marks} = await reportWith(
    (await ok(post(`smallCopyOf=${randomUUID()}`))).key,
  );
  expect(await marks()).toEqual([{key, fullSizeComing: false}]);
  expect((await postPart(key, photo, 0)).status).toBe(404);
  expect((await post('fullBytes=9')).body.error.fields).toEqual({
    smallCopyOf: 'required',
    fullSha256: 'required',
  });
});

test('a photo that came whole has a small copy too', async () => {
  const {marks, read} = await reportWith(
    await uploadImage(company.worker, company.id, photo),
  );
  const small = await read('?size=small');
  expect(await widthOf(small)).toBe(320);
  expect(small.equals(await read('?size=small'))).toBe(true);
  expect(photo.equals(await read())).toBe(true);
  expect(await marks()).toEqual([]);
});
