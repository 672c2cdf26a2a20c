import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {fetchCode, mailsTo, newAddress, signedIn} from './steps';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

const request = (email: string) =>
  server.anonymous.post('/auth/code/request', {email});
const verify = (email: string, code: string) =>
  server.anonymous.post('/auth/code/verify', {email, code});
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function statusesOf(
  times: number,
  call: () => Promise<{status: number}>,
) {
  const replies = await Promise.all(Array.from({length: times}, call));
  return replies.map(({status}) => status).sort();
}

describe('a one-time code', () => {
  it('signs in once, even when sent five times at once', async () => {
    const {email} = company.worker;
    const code = await fetchCode(server, email);
    expect(await statusesOf(5, () => verify(email, code))).toEqual([
      200, 400, 400, 400, 400,
    ]);
  });

  it('can be typed with a space', async () => {
    const {email} = company.worker;
    const code = await fetchCode(server, email);
    const tokens = await ok(
      verify(email, ` ${code.slice(0, 3)} ${code.slice(3)}`),
    );
    expect(await ok(signedIn(server, tokens).get('/me'))).toMatchObject({
      email,
      hasPassword: false,
    });
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes gives %i', async (minutes, status) => {
    const {email} = company.worker;
    const code = await fetchCode(server, email);
    server.clock.advance({minutes});
    expect((await verify(email, code)).status).toBe(status);
  });

  it('is ended by the next one, and works for its own address only', async () => {
    const {email} = company.worker;
    const first = await fetchCode(server, email);
    const second = await fetchCode(server, email);
    expect((await verify(company.admin.email, second)).status).toBe(400);
    expect((await verify(email, first)).status).toBe(400);
    expect((await verify(email, second)).status).toBe(200);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries gives %i', async (tries, status) => {
    const {email} = company.worker;
    const code = await fetchCode(server, email);
    await statusesOf(tries, () => verify(email, otherThan(code)));
    expect((await verify(email, code)).status).toBe(status);
  });

  it('is written in the member’s language', async () => {
    const {email} = await company.addPerson('Ana Ruiz', [], {language: 'es'});
    await fetchCode(server, email);
    expect(mailsTo(server, email)[0]?.subject).toBe('Tu código de Crewline');
  });

  it.each([
    ['hangs', () => new Promise<void>(() => undefined)],
    ['refuses', () => Promise.reject(new Error('550 Mailbox unavailable'))],
  ])('is answered for while the mail server %s', async (_, failure) => {
    const handOver = vi
      .spyOn(server.mailer, 'handOver')
      .mockImplementation(failure);
    onTestFinished(() => handOver.mockRestore());
    expect((await request(company.worker.email)).status).toBe(204);
    await expect.poll(() => handOver.mock.calls).toHaveLength(1);
  });
});

describe('limits', () => {
  it('allow five requests an hour, whether or not the address is known', async () => {
    const stranger = newAddress();
    // A code that has been replaced is not sent, so each is waited for.
    for (let count = 0; count < 5; count++) {
      await fetchCode(server, company.worker.email);
      expect((await request(stranger)).status).toBe(204);
    }
    for (const email of [stranger, company.worker.email])
      expect(await statusesOf(2, () => request(email))).toEqual([429, 429]);
    await expect
      .poll(() => mailsTo(server, company.worker.email))
      .toHaveLength(5);
    expect(mailsTo(server, stranger)).toEqual([]);

    server.clock.advance({hours: 1});
    expect((await request(company.worker.email)).status).toBe(204);
  });

  it('allow ten wrong codes a day, whether or not the address is known', async () => {
    const {email} = company.worker;
    const stranger = newAddress();
    const wrong = otherThan(await fetchCode(server, email));
    await ok(request(stranger));
    expect((await verify(stranger, wrong)).body).toEqual(
      (await verify(email, wrong)).body,
    );
    for (const address of [email, stranger]) {
      expect(await statusesOf(20, () => verify(address, wrong))).toEqual([
        ...Array(9).fill(400),
        ...Array(11).fill(429),
      ]);
    }

    server.clock.advance({hours: 23});
    expect((await verify(email, await fetchCode(server, email))).status).toBe(
      429,
    );
    server.clock.advance({hours: 1});
    expect((await verify(email, await fetchCode(server, email))).status).toBe(
      200,
    );
  });

  it('do not stop a crew of 200 behind one network address', async () => {
    expect(await statusesOf(200, () => request(newAddress()))).toEqual(
      Array(200).fill(204),
    );
  });
});
