import {files} from '../src/device/native/files';
import {
  contentsAt,
  disk,
  purgeCache,
  renameAppFolder,
  writeCacheFile,
} from './phone/disk';

const kept = async (id: string) => contentsAt((await files.uri(id))!);

test('our copy outlives a cache purge and an update', async () => {
  await files.keep('a', {uri: writeCacheFile('Whangārei 100%.jpg', 'trench')});
  purgeCache();
  renameAppFolder();
  expect(await kept('a')).toBe('trench');
});

test('two photos of one name are both kept', async () => {
  await files.keep('a', {uri: writeCacheFile('image.jpg', 'trench')});
  await files.keep('b', {uri: writeCacheFile('image.jpg', 'ladder')});
  expect([await kept('a'), await kept('b')]).toEqual(['trench', 'ladder']);
});

test('keeping an id again replaces its image', async () => {
  await files.keep('a', {uri: `data:image/png;base64,${btoa('ink')}`});
  expect(await kept('a')).toBe('ink');
  await files.keep('a', {uri: writeCacheFile('image.jpg', 'ladder')});
  expect(await kept('a')).toBe('ladder');
});

test('a full disk fails, and leaves no half image', async () => {
  const uri = writeCacheFile('image.jpg', 'trench');
  disk.full = true;
  await expect(files.keep('a', {uri})).rejects.toThrow('No space');
  expect(await files.has('a')).toBe(false);
});

test('a removed image has no address, and can be removed again', async () => {
  await files.keep('a', {uri: writeCacheFile('image.jpg', 'trench')});
  await files.remove('a');
  await files.remove('a');
  expect(await files.uri('a')).toBeNull();
});
