import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {cutNetwork, expect} from '../support/browser';
import {makeJpeg, makePhoto} from '../support/images';
import {test} from './fixtures';

const dataUrl = (bytes: Buffer): string =>
  `data:image/jpeg;base64,${bytes.toString('base64')}`;

async function shrink(page: Page, image: Buffer): Promise<Buffer> {
  const bytes = await page.evaluate(async uri => {
    const small = await device.photos.shrink(
      {uri},
      {longEdgePx: 160, quality: 0.9},
    );
    return [...new Uint8Array(await (await fetch(small.uri)).arrayBuffer())];
  }, dataUrl(image));
  return Buffer.from(bytes);
}

/** Which quarters are light when the image is shown as its tags ask. */
async function lightQuarters(image: Buffer): Promise<boolean[]> {
  const quarters = sharp(image).autoOrient().resize(2, 2, {fit: 'fill'});
  return [...(await quarters.greyscale().raw().toBuffer())].map(
    grey => grey > 127,
  );
}

test('a photo in any of the eight orientations comes out small, upright and without tags', async ({
  openDevice,
}) => {
  const page = await openDevice();
  const corner = await makeJpeg({width: 160, height: 120, colour: 'white'});
  const marked = sharp(corner).extend({
    right: 160,
    bottom: 120,
    background: 'black',
  });

  for (let orientation = 1; orientation <= 8; orientation++) {
    const photo = await marked
      .clone()
      .withMetadata({orientation})
      .withExifMerge({
        IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '35/1 39/1 0/1'},
      })
      .toBuffer();
    const small = await shrink(page, photo);
    const {format, width, height, exif} = await sharp(small).metadata();
    expect([format, width, height, exif]).toEqual([
      'jpeg',
      ...(orientation < 5 ? [160, 120] : [120, 160]),
      undefined,
    ]);
    expect(await lightQuarters(small)).toEqual(await lightQuarters(photo));
  }
});

test('a small clear image keeps its size on white, and what cannot be decoded is refused', async ({
  openDevice,
}) => {
  const page = await openDevice();
  const clear = sharp({
    create: {width: 40, height: 30, channels: 4, background: '#0000'},
  });
  const small = await shrink(page, await clear.png().toBuffer());
  expect(await sharp(small).metadata()).toMatchObject({width: 40, height: 30});
  expect(await lightQuarters(small)).toEqual([true, true, true, true]);

  for (const bytes of ['', '\0\0\0\x18ftypheic'])
    await expect(shrink(page, Buffer.from(bytes))).rejects.toThrow(/decode/);
});

test('every hairline of a large photo keeps its share of ink', async ({
  openDevice,
}) => {
  const [width, height, scale] = [2560, 64, 16];
  const lines = [203, 611, 1000, 1417, 1829, 2246];
  const pixels = Buffer.alloc(width * height).map((_, at) =>
    lines.includes(at % width) ? 0 : 255,
  );
  const photo = sharp(pixels, {raw: {width, height, channels: 1}});
  const small = await shrink(await openDevice(), await photo.png().toBuffer());
  const row = await sharp(small).greyscale().raw().toBuffer();

  for (const line of lines) {
    const at = Math.floor(line / scale);
    const ink = row
      .subarray(at - 2, at + 3)
      .reduce((sum, grey) => sum + 255 - grey, 0);
    expect(ink).toBeGreaterThan((255 / scale) * 0.7);
  }
});

test('an upload gives any answer, and rejects when it is cancelled or gets none', async ({
  openDevice,
  company,
  server,
}) => {
  const page = await openDevice();
  const photo = await makePhoto();
  await page.evaluate(uri => device.files.keep('photo', {uri}), dataUrl(photo));
  const url = `${server.url}/media?orgId=${company.id}`;
  const upload = ({
    token = company.worker.accessToken(),
    limitMs = 60_000,
  } = {}) =>
    page.evaluate(
      given =>
        device.upload({
          url: given.url,
          headers: {authorization: `Bearer ${given.token}`},
          fileId: 'photo',
          type: 'image/jpeg',
          onProgress: () => {},
          signal: AbortSignal.timeout(given.limitMs),
        }),
      {url, token, limitMs},
    );

  const {body, ...accepted} = await upload();
  expect(accepted).toEqual({status: 201});
  const stored = await company.worker.http.get(
    `/media/${JSON.parse(body).key}`,
  );
  expect(photo.equals(stored.body)).toBe(true);
  expect(await upload({token: 'expired'})).toMatchObject({status: 401});

  await page.route(url, () => undefined, {times: 1});
  await expect(upload({limitMs: 500})).rejects.toThrow('timed out');
  await cutNetwork(page);
  await expect(upload()).rejects.toThrow('Failed to fetch');
});
