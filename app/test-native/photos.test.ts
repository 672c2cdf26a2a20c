import {Platform} from 'react-native';
import {files} from '../src/device/native/files';
import {holdLooseImages} from '../src/device/native/looseImages';
import {pick, shrink} from '../src/device/native/photos';
import {contentsAt, disk, writeCacheFile} from './phone/disk';
import {gallery, ImagePicker} from './phone/gallery';
import {settle} from './support/settle';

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

test('originals and resized copies go once nothing holds them, and other files stay', async () => {
  const id = '0f8fad5b-d9cb-469f-a165-70867728950e';
  const [first, second] = [holdLooseImages(), holdLooseImages()];
  const uri = writeCacheFile('VisionCamera_4417.jpg', 'taken');
  if (Platform.OS === 'ios')
    disk.files.set(`/app/first install/tmp/${id.toUpperCase()}.jpg`, 'picked');
  else writeCacheFile(`rn_image_picker_lib_temp_${id}.heic`, 'picked');
  writeCacheFile(`${id}.JPEG`, 'resized');
  writeCacheFile('0.part', 'being sent');

  first();
  await settle();
  await files.keep(id, {uri});
  second();
  await settle();
  expect([...disk.files.values()]).toEqual(['being sent', 'taken']);
  expect(await files.has(id)).toBe(true);
});
