import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {describe, expect, onTestFinished, test} from 'vitest';
import {PLATFORMS} from '../../scripts/native/project';
import {Phone} from './phone';
import {serveWorkplaces} from './workplace';

const newWorkplace = serveWorkplaces();

describe.each(PLATFORMS)('on %s', platform => {
  test("a new install starts in the phone's language", async () => {
    const phone = new Phone({platform, language: 'es-MX'});
    await phone.launch();
    await phone.control('Iniciar sesión');
  });

  test("a code email's link starts the app and signs its person in, after saying who that signs out", async () => {
    const {server, signIn, signInLink, worker, regionManager} =
      await newWorkplace();
    const phone = new Phone({platform});
    await signIn(phone, worker);
    await server.anonymous.post('/auth/code/request', {
      email: regionManager.email,
    });

    await phone.launch({link: await signInLink(phone, regionManager)});
    await phone.see(new RegExp(`^This signs ${worker.email} out`));
    await phone.press('Sign in on this device');
    await phone.control('Profile, RN');
  });

  test('an invite link reaches another server only over HTTPS, once confirmed', async () => {
    const {server, enterPassword, worker} = await newWorkplace();
    let connections = 0;
    const other = createServer(socket => {
      connections += 1;
      socket.destroy();
    });
    await once(other.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void other.close());
    const host = `127.0.0.1:${(other.address() as AddressInfo).port}`;

    const phone = new Phone({platform});
    await phone.launch({link: `http://${host}/app/invite/ABCD`});
    await phone.see('This link is not secure');
    await phone.launch({link: `https://${host}/app/invite/ABCD`});
    await phone.see(`Connect to ${host}?`);
    expect(connections).toBe(0);
    await phone.press('Connect');
    await phone.see(/cannot reach the server/);
    expect(connections).toBe(1);

    // The link has not become the phone's server, so signing in asks for one.
    await phone.press('Back to Sign in');
    await enterPassword(phone, worker);
    await phone.type('Server address', `${server.url}/app/home`);
    await phone.press('Save');
    await phone.control('Profile, TR');
  });
});

test('two people share a phone, which starts locked', async () => {
  const {signIn, enterPassword, worker, leader} = await newWorkplace();
  const phone = new Phone({platform: 'android'});
  await signIn(phone, worker);
  await phone.press(/^Profile/, /^Switch person/, ...'25802580', 'Add someone');
  await enterPassword(phone, leader);
  await phone.press(...'73917391');
  await phone.control('Profile, JP');

  await phone.launch();
  await phone.press(/Tama Reed/, ...'7391');
  await phone.see('Wrong PIN. 4 tries left.');
  await phone.press(...'2580');
  await phone.control('Profile, TR');
});
