import {launch} from './support/launch';
import '../index';
import {
  act,
  configure,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {systemRuntime} from '../src/api/runtime';
import {uploads} from './phone/blobUtil';
import {purgeCache} from './phone/disk';
import {changeLink} from './phone/network';
import {system} from './phone/system';
import {serveWorkplace} from './support/workplace';

const workplace = serveWorkplace();
configure({asyncUtilTimeout: 60_000});
// The server's answers come when they come, outside React's `act`.
beforeAll(
  () => void Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false}),
);

async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEventAsync.press(
    await screen.findByRole(role, {name, disabled: false}),
  );
}

async function type(label: string, text: string): Promise<void> {
  const labelled = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(labelled.at(-1)!, text);
}

async function signIn(email = workplace.email): Promise<void> {
  await press("Set the server's address");
  await type('Server address', workplace.serverUrl);
  await press('Save');
  await type('Email address', email);
  await type('Password', workplace.password);
  await press('Sign in');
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

test('a worker signs in and queues a report, which outlives the app', async () => {
  await launch();
  await signIn();
  await press('New form', 'tab');
  await press(/^Hazard/);
  await type('What is the hazard?', 'Washout on the access road');

  act(() => changeLink({isConnected: false}));
  await press('Camera');
  await press('Take photo');
  await screen.findByRole('button', {name: 'Photo 1'});
  await press('Submit');
  await screen.findByText('1 report in your outbox');

  await screen.unmountAsync();
  purgeCache();
  await launch();
  expect(await screen.findByText('1 report in your outbox')).toBeOnTheScreen();

  act(() => changeLink({isConnected: true}));
  await waitFor(() =>
    expect([...uploads.byTask.values()]).toMatchObject([
      {
        url: expect.stringContaining(`${workplace.serverUrl}/media`),
        parts: [{data: expect.stringContaining('photo, flash off')}],
      },
    ]),
  );
});

test('a leader acknowledges one report from the list and escalates another', async () => {
  await launch();
  await signIn(workplace.leaderEmail);
  await press('Submissions', 'tab');
  await press('Select');
  await press(/Frayed strop/, 'checkbox');
  await press('Acknowledge 1');
  await screen.findByText('Needs action 1');

  await press(/Hung-up tree/);
  await press('Escalate');
  await screen.findByText('Ravi Nair');
  await type('What do they need to know?', 'Needs the big winch');
  await fireEventAsync.press(
    screen.getAllByRole('button', {name: 'Escalate'}).at(-1)!,
  );
  expect(
    await screen.findByText('Jo Park escalated it from Crew 4 to North Region'),
  ).toBeOnTheScreen();
});
