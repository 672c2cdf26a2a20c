import {openStore, secrets} from '../src/device/native/stores';
import {disk} from './phone/disk';
import {stores} from './phone/stores';

test('two stores keep their keys apart', async () => {
  const [storage, cache] = [openStore('storage'), openStore('cache')];
  await storage.set('draft', 'ladder');
  await cache.set('draft', 'other');
  await cache.remove('draft');

  expect(await storage.get('draft')).toBe('ladder');
  expect(await storage.keys()).toEqual(['draft']);
  expect(await cache.get('draft')).toBeNull();
});

test('a write to a full disk fails', async () => {
  disk.full = true;
  await expect(openStore('storage').set('draft', 'ladder')).rejects.toThrow(
    'full',
  );
});

test('a failed read is never an empty answer', async () => {
  stores.unreadable = true;
  await expect(openStore('storage').keys()).rejects.toThrow('I/O');
  await expect(openStore('storage').get('draft')).rejects.toThrow('I/O');
  await expect(secrets.get('refresh')).rejects.toThrow('locked');
});

test('secrets are kept apart, on this device only, with no prompt', async () => {
  await secrets.set('first', 'one');
  await secrets.set('second', 'two');
  await secrets.remove('first');

  expect(await secrets.get('first')).toBeNull();
  expect(await secrets.get('second')).toBe('two');
  expect(stores.keystore.get('second')?.options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
