import {launch} from './support/launch';
import '../index';
import {act, configure, screen} from '@testing-library/react-native';
import {systemRuntime} from '../src/api/runtime';
import {createSession} from '../src/api/session/createSession';
import {createNativeDevice} from '../src/device/native';
import {changeLink} from './phone/network';
import {stores} from './phone/stores';
import {system} from './phone/system';
import {serveWorkplace} from './support/workplace';

const workplace = serveWorkplace();
configure({asyncUtilTimeout: 60_000});

async function signIn(): Promise<void> {
  const session = createSession(createNativeDevice(), systemRuntime);
  const stop = session.start();
  await session.setServerUrl(workplace.serverUrl);
  await session.signInWithPassword(workplace.email, workplace.password);
  stop();
}

test('the entry makes up for what Hermes lacks', () => {
  expect(systemRuntime.newId()).toMatch(/^[0-9a-f-]{36}$/);
  expect(new Intl.PluralRules('es').select(1)).toBe('one');
  expect(new URL('HTTPS://Crewline.test:443/app').origin).toBe(
    'https://crewline.test',
  );
  expect([2, 1].toSorted()).toEqual([1, 2]);
});

test.each([
  ['en-NZ', 'Sign in'],
  ['es-MX', 'Iniciar sesión'],
])('a new install in %s starts at Sign in', async (language, name) => {
  system.languages = [language];
  await launch();
  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});

test('a worker who has signed in starts at Home with no signal', async () => {
  await signIn();
  expect(stores.keystore.size).toBe(1);
  act(() => changeLink({isConnected: false}));

  await launch();
  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});
