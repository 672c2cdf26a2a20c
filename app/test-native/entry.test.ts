import {launch} from './support/launch';
import '../index';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {
  act,
  configure,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {DeviceEventEmitter, Linking, Platform} from 'react-native';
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

afterEach(
  () => void jest.mocked(Linking.getInitialURL).mockResolvedValue(null),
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
  if (Platform.OS === 'android') {
    // Back ends the selection, and stays on the list.
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await press('Select');
  }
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

test('two people share a phone, which starts locked', async () => {
  const enterPin = async (pin: string): Promise<void> => {
    for (const digit of pin) await press(digit);
  };
  await launch();
  await signIn();
  await press(/^Profile/);
  await press(/^Switch person/);
  await enterPin('2580'.repeat(2));
  await press('Add someone');
  await type('Email address', workplace.leaderEmail);
  await type('Password', workplace.password);
  await press('Sign in');
  await enterPin('7391'.repeat(2));
  await screen.findByRole('button', {name: 'Profile, JP'});

  await screen.unmountAsync();
  await launch();
  await press(/Tama Reed/);
  await enterPin('7391');
  await screen.findByText('Wrong PIN. 4 tries left.');
  await enterPin('2580');
  expect(
    await screen.findByRole('button', {name: 'Profile, TR'}),
  ).toBeOnTheScreen();
});

test('a code email’s link signs its person in, after saying who that signs out', async () => {
  await launch();
  await signIn();
  await screen.findByRole('button', {name: 'Profile, TR'});
  await screen.unmountAsync();

  jest.mocked(Linking.getInitialURL).mockResolvedValue(workplace.signInLink);
  await launch();
  await screen.findByText(`This signs ${workplace.email} out.`, {exact: false});
  await press('Sign in on this device');
  expect(
    await screen.findByRole('button', {name: 'Profile, RN'}),
  ).toBeOnTheScreen();
});

test('an invite link reaches another server only over HTTPS, once confirmed', async () => {
  let connections = 0;
  const other = createServer(socket => {
    connections += 1;
    socket.end();
  });
  await once(other.listen(0, '127.0.0.1').unref(), 'listening');
  const host = `127.0.0.1:${(other.address() as AddressInfo).port}`;
  const launchFrom = (scheme: string): Promise<void> => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue(`${scheme}://${host}/app/invite/ABCD`);
    return launch();
  };

  await launchFrom('http');
  await screen.findByText('This link is not secure');
  await screen.unmountAsync();
  await launchFrom('https');
  await screen.findByText(`Connect to ${host}?`);
  expect(connections).toBe(0);
  await press('Connect');
  await screen.findByText(/cannot reach the server/);
  expect(connections).toBe(1);

  // The link has not become the phone's server, so signing in asks for one.
  await press('Back to Sign in');
  await type('Email address', workplace.email);
  await type('Password', workplace.password);
  await press('Sign in');
  await type('Server address', `${workplace.serverUrl}/app/home`);
  await press('Save');
  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  other.close();
});

test('an admin adds a question, moves it up, publishes, and reads Trends', async () => {
  await launch();
  await signIn(workplace.adminEmail);
  await press(/^Profile/);
  await press('Admin');
  await press(/^Forms/);
  await press(/^Hazard/);
  await press('Add a question');
  await type('Question', 'Who saw it?');
  await press('Add');
  await press('Arrows', 'checkbox');
  await press('Move up: Who saw it?');
  await screen.findByText('“Who saw it?” is now question 2 of 3');
  await press('Publish');
  await screen.findByRole('button', {name: 'Version 2'});

  await press('Back');
  await press('Back');
  await press('Trends');
  const card = await screen.findByLabelText('Reports by week');
  await fireEventAsync(
    card.findAll(({props}) => props.onLayout)[0]!,
    'layout',
    {nativeEvent: {layout: {width: 320}}},
  );
  expect(
    screen.getByRole('image', {name: /^Reports by week\. Week of/}),
  ).toBeOnTheScreen();
});
