import sharp from 'sharp';
import {expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {makeJpeg} from '../support/images';
import {
  answerBox,
  attachPhotos,
  choosePhotos,
  onlyReportOf,
  openForm,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';

/** For EXIF orientations 1 to 8, the stored corner that is shown top left. */
const CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

/** Shown upright, it is 320 by 240 and black, with its top left corner white. */
async function fromCamera(gravity: string, index: number): Promise<Buffer> {
  const [width, height] = index < 4 ? [320, 240] : [240, 320];
  const input = await makeJpeg({width: 80, height: 80, colour: 'white'});
  return sharp(await makeJpeg({width, height, colour: 'black'}))
    .composite([{input, gravity}])
    .withMetadata({orientation: index + 1})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '38/1 8/1 13/1'}})
    .toBuffer();
}

test('photos in every orientation reach the leader upright, with no location tag', async ({
  openAs,
  company,
}) => {
  const page = await openAs(company.worker);
  await openForm(page, 'Hazard');
  await answerBox(page, 'What is the hazard?').fill('Leaning tree');
  await attachPhotos(page, await Promise.all(CORNERS.map(fromCamera)));
  await submitForm(page);

  const {photoKeys} = await onlyReportOf(company.leader);
  expect(photoKeys).toHaveLength(8);
  for (const key of photoKeys) {
    const photo = sharp(await ok(company.leader.http.get(`/media/${key}`)));
    const {width, height, exif} = await photo.metadata();
    expect({width, height, exif}).toEqual({width: 320, height: 240});
    expect((await photo.raw().toBuffer())[0]).toBeGreaterThan(200);
  }
});

test('files that are left out are counted, and a photo can be seen and removed', async ({
  openAs,
  company,
}) => {
  const page = await openAs(company.worker);
  const photos = question(page, 'Photos');
  const jpeg = await makeJpeg();
  await openForm(page, 'Hazard');

  await choosePhotos(page, [HEIC_HEADER, jpeg, Buffer.alloc(0)]);
  await expect(photos.getByRole('alert')).toContainText(
    '2 files were left out',
  );
  await expect(photos).toContainText('1 of 10');
  await choosePhotos(page, Array(11).fill(jpeg));
  await expect(photos.getByRole('alert')).toHaveText(
    '2 photos were left out: a report holds 10.',
  );
  await expect(photos.getByRole('button', {name: 'Camera'})).toBeHidden();

  await tap(photos, 'Photo 3');
  await expect(page.getByRole('dialog')).toContainText('3 of 10');
  await tap(page, 'Dismiss');
  await tap(photos, 'Remove photo 3');
  await expectAccessible(page);
  await tap(page, 'Remove');
  await expect(photos).toContainText('9 of 10');
  await expect(photos.getByRole('button', {name: 'Camera'})).toBeVisible();
});
