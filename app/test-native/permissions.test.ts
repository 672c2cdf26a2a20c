import {Platform} from 'react-native';
import {createPermissions} from '../src/device/native/permissions';
import {openStore} from '../src/device/native/stores';
import {disk} from './phone/disk';
import {changeAllInSettings, consent} from './phone/permissions';

const afterRestart = () => createPermissions(openStore('storage'));

describe.each(['camera', 'location', 'notifications'] as const)('%s', name => {
  test('is unasked until it is granted, and a check never prompts', async () => {
    expect(await afterRestart().check(name)).toBe('unasked');
    expect(consent.decided.size).toBe(0);
    expect(await afterRestart().request(name)).toBe('granted');
    expect(await afterRestart().check(name)).toBe('granted');
  });

  test('stays denied until it is allowed in the settings', async () => {
    consent.allows = () => false;
    expect(await afterRestart().request(name)).toBe('denied');
    expect(await afterRestart().check(name)).toBe('denied');
    changeAllInSettings(true);
    expect(await afterRestart().check(name)).toBe('granted');
  });
});

test('a grant for "only this time" can be asked for again', async () => {
  await afterRestart().request('location');
  consent.decided.clear();
  expect(await afterRestart().check('location')).toBe('unasked');
});

test('a full disk does not undo a grant', async () => {
  disk.full = true;
  expect(await afterRestart().request('camera')).toBe('granted');
});

if (Platform.OS === 'android')
  test('an approximate location is enough', async () => {
    consent.allows = permission => permission.endsWith('COARSE_LOCATION');
    expect(await afterRestart().request('location')).toBe('granted');
    expect(await afterRestart().check('location')).toBe('granted');
  });
