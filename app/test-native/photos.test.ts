import {pick, shrink} from '../src/device/native/photos';
import {contentsAt, writeCacheFile} from './phone/disk';
import {gallery, ImagePicker} from './phone/gallery';

const SIZE = {longEdgePx: 2048, quality: 0.57};

test('picks no more than the limit, whatever the picker allows', async () => {
  gallery.choice = {assets: [{uri: 'a'}, {uri: 'b'}, {uri: 'c'}]};
  expect(await pick(2)).toEqual([{uri: 'a'}, {uri: 'b'}]);
  expect(await pick(0)).toEqual([]);
  expect(
    ImagePicker.launchImageLibrary.mock.calls.map(([options]) => options),
  ).toMatchObject([{mediaType: 'photo', selectionLimit: 2}]);
});

test('backing out picks nothing, and a broken picker fails', async () => {
  expect(await pick(2)).toEqual([]);
  gallery.choice = {errorCode: 'others', errorMessage: 'Unsupported file type'};
  await expect(pick(2)).rejects.toThrow('Unsupported file type');
});

test('shrinks to a JPEG without metadata, and never enlarges', async () => {
  const shrunk = await shrink({uri: writeCacheFile('a.heic', 'trench')}, SIZE);
  const contents = contentsAt(shrunk.uri)!;

  expect(shrunk.bytes).toBe(contents.length);
  expect(JSON.parse(contents)).toEqual({
    source: 'trench',
    width: 2048,
    height: 2048,
    format: 'JPEG',
    quality: 57,
    mode: 'contain',
    onlyScaleDown: true,
    rotation: 0,
    keepMeta: false,
  });
});

test('an empty file is refused', async () => {
  await expect(
    shrink({uri: writeCacheFile('a.jpg', '')}, SIZE),
  ).rejects.toThrow('Unable to load');
});
