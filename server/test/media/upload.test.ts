import {request} from 'node:http';
import {once} from 'node:events';
import {crc32} from 'node:zlib';
import {LIMITS} from '@crewline/domain';
import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {
  fileForm,
  makeJpeg,
  makePhoto,
  makePng,
  postImage,
  uploadImage,
} from '../../../test/support/images';
import {startTestServer, type TestServer} from '../../../test/support/server';

let server: TestServer;
let company: Company;
beforeAll(async () => {
  server = await startTestServer();
  company = await addCompany(server);
});
afterAll(() => server.stop());

const post = (bytes: Buffer) => postImage(company.worker, company.id, bytes);

/** What the database holds, which must also be what is served. */
async function stored(bytes: Buffer): Promise<Buffer> {
  const key = await uploadImage(company.worker, company.id, bytes);
  const served: Buffer = await ok(company.worker.http.get(`/media/${key}`));
  const row = await server.database.db
    .selectFrom('media')
    .select('bytes')
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  expect(row.bytes.equals(served)).toBe(true);
  return served;
}

describe('an accepted image', () => {
  test('is kept byte for byte when it has no tags', async () => {
    const photo = await makePhoto();
    const progressive = await sharp(photo)
      .resize(400)
      .withIccProfile('p3')
      .jpeg({progressive: true})
      .toBuffer();
    for (const image of [photo, progressive, await makePng({width: 2048})])
      expect((await stored(image)).equals(image)).toBe(true);
  });

  test('is served as what it is, whatever it was called, and never cached', async () => {
    const key = await uploadImage(company.worker, company.id, await makePng());
    const {headers} = await company.worker.http.get(`/media/${key}`);
    expect(headers.get('content-type')).toBe('image/png');
    expect(headers.get('cache-control')).toContain('no-store');
  });

  // Where the sensor puts the corner that belongs at the top left, by the EXIF standard.
  test.each([
    [1, 'northwest'],
    [2, 'northeast'],
    [3, 'southeast'],
    [4, 'southwest'],
    [5, 'northwest'],
    [6, 'southwest'],
    [7, 'southeast'],
    [8, 'northeast'],
  ])('with orientation %i ends upright', async (orientation, gravity) => {
    const [width, height] = orientation < 5 ? [80, 40] : [40, 80];
    const corner = await makePng({width: 16, height: 16, colour: 'white'});
    const taken = await sharp(await makePng({width, height, colour: 'black'}))
      .composite([{input: corner, gravity}])
      .withMetadata({orientation})
      .jpeg()
      .toBuffer();

    const image = sharp(await stored(taken));
    const header = await image.metadata();
    expect([header.width, header.height, header.exif]).toEqual([
      80,
      40,
      undefined,
    ]);
    expect((await image.raw().toBuffer())[0]).toBeGreaterThan(200);
  });

  test.each(['jpeg', 'png'] as const)(
    'loses the position in a %s and keeps its pixels',
    async format => {
      const tagged = await sharp(await makePhoto())
        .resize(200)
        .withExif({IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '38/1 8/1 13/1'}})
        .withXmp(
          '<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 38,8S</x:xmpmeta>',
        )
        .toFormat(format)
        .toBuffer();
      expect((await sharp(tagged).metadata()).exif).toBeDefined();

      const image = await stored(tagged);
      expect(image.toString('latin1')).not.toMatch(/exif|GPSLatitude/i);
      const [before, after] = await Promise.all(
        [tagged, image].map(file => sharp(file).raw().toBuffer()),
      );
      expect(Buffer.compare(before!, after!)).toBe(0);
    },
  );

  test("loses comments, a maker's blocks and whatever follows its end", async () => {
    const clean = await makeJpeg();
    const secret = Buffer.from('-38.137,176.250');
    const block = (kind: number) =>
      Buffer.from([0xff, kind, 0, secret.length + 2, ...secret]);
    const blocks = [0xfe, 0xe2, 0xe5, 0xed].map(block);
    const tagged = Buffer.concat([
      clean.subarray(0, 2),
      ...blocks,
      clean.subarray(2),
      secret,
      clean,
    ]);
    expect((await stored(tagged)).equals(clean)).toBe(true);
  });
});

describe('a refusal', () => {
  test('is 415 for other content under a .jpg name', async () => {
    const others = [
      Buffer.alloc(0),
      Buffer.from('000000186674797068656963000000006d69663168656963', 'hex'),
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
      Buffer.from('ffd8ffd9', 'hex'),
      await sharp(await makeJpeg())
        .webp()
        .toBuffer(),
    ];
    for (const bytes of others) expect((await post(bytes)).status).toBe(415);
  });

  test('is 415 for a file cut short anywhere', async () => {
    for (const whole of [await makePhoto(), await makePng()]) {
      for (const length of [
        9,
        40,
        whole.length >> 1,
        whole.length - 2,
        whole.length - 1,
      ]) {
        const {status, body} = await post(whole.subarray(0, length));
        expect([status, body.error.message]).toEqual([
          415,
          'The image is cut short or damaged.',
        ]);
      }
    }
  });

  test('is 415 for a file that ends properly and holds no picture', async () => {
    const [jpeg, png] = [await makeJpeg(), await makePng()];
    const scanAt = jpeg.indexOf('ffda', 0, 'hex');
    for (const parts of [
      [jpeg.subarray(0, 2), jpeg.subarray(-2)],
      [jpeg.subarray(0, 2), jpeg.subarray(scanAt)],
      [jpeg.subarray(0, scanAt), jpeg.subarray(-2)],
      [png.subarray(0, 8), png.subarray(33)],
      [png.subarray(0, 33), png.subarray(-12)],
    ])
      expect((await post(Buffer.concat(parts))).status).toBe(415);
  });

  test('names the pixel limit, even for a size that could never be decoded', async () => {
    const vast = await makePng();
    vast.writeUInt32BE(60_000, 16);
    vast.writeUInt32BE(60_000, 20);
    vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
    for (const bytes of [vast, await makeJpeg({height: 2049})]) {
      const {status, body} = await post(bytes);
      expect(status).toBe(413);
      expect(body.error.message).toContain('2,048 px');
    }
  });

  test('starts one byte past 2 MB', async () => {
    const jpeg = await makeJpeg();
    const padded = (length: number) => post(Buffer.concat([jpeg], length));
    expect((await padded(LIMITS.photoBytes)).status).toBe(201);
    for (const length of [LIMITS.photoBytes + 1, 3 * LIMITS.photoBytes]) {
      const {status, body} = await padded(length);
      expect(status).toBe(413);
      expect(body.error.message).toContain('2 MB');
    }
  });

  test('comes before the body when the stated length is too large', async () => {
    const upload = request(`${server.url}/media?orgId=${company.id}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${company.worker.accessToken()}`,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 50_000_000,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('is 400 without a whole part named "file"', async () => {
    const path = `/media?orgId=${company.id}`;
    const misnamed = fileForm(await makePhoto(), {part: 'photo'});
    for (const body of [undefined, {file: 'x'}, new FormData(), misnamed])
      expect((await company.worker.http.post(path, body)).status).toBe(400);

    for (const type of [
      'multipart/form-data; boundary=x',
      'multipart/form-data',
    ]) {
      const {status} = await fetch(server.url + path, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${company.worker.accessToken()}`,
          'content-type': type,
        },
        body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf',
      });
      expect(status).toBe(400);
    }
  });
});
