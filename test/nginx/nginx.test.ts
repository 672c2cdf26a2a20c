import {LIMITS} from '@crewline/domain';
import {Agent, setGlobalDispatcher} from 'undici';
import {expect, onTestFinished, test} from 'vitest';
import {createLog} from '../../server/src/log';
import {givePassword, PASSWORD} from '../support/browser/signIn';
import {addCompany} from '../support/company';
import {createHttpClient, ok} from '../support/http';
import {fileForm, makeJpeg} from '../support/images';
import {openSocket} from '../support/live';
import {reportOf} from '../support/organisation';
import {startTestServer} from '../support/server';
import {startProxy} from './proxy';

test('through nginx and TLS, two people sign in, and the leader hears of a report with the heaviest photo', async () => {
  const log: string[] = [];
  const server = await startTestServer({
    trustProxy: true,
    log: createLog({write: line => log.push(line)}),
  });
  onTestFinished(() => server.stop());
  const proxy = await startProxy(server.url);
  onTestFinished(() => proxy.stop());
  const {url, ca} = proxy;
  const {id: orgId, worker, leader, hazard, units} = await addCompany(server);

  await expect(fetch(`${url}/ping`)).rejects.toMatchObject({
    cause: {code: 'DEPTH_ZERO_SELF_SIGNED_CERT'},
  });
  setGlobalDispatcher(new Agent({connect: {ca}}));

  async function signIn(person: typeof worker): Promise<string> {
    await givePassword(server, person);
    const login = {email: person.email, password: PASSWORD};
    const tokens = await ok(createHttpClient(url).post('/auth/login', login));
    return tokens.accessToken;
  }
  const [workers, leaders] = [await signIn(worker), await signIn(leader)];
  const asWorker = createHttpClient(url, () => workers);
  const asLeader = createHttpClient(url, () => leaders);

  const live = await openSocket(proxy, {ca});
  live.send({type: 'hello', accessToken: leaders, orgId});
  await live.next('ready');

  const heaviest = Buffer.concat([await makeJpeg()], LIMITS.photoBytes);
  const {key} = await ok(
    asWorker.post(`/media?orgId=${orgId}`, fileForm(heaviest)),
  );
  const id = crypto.randomUUID();
  const report = reportOf(hazard, units.crew, {what: 'Slip', photos: [key]});
  await ok(asWorker.put(`/submissions/${id}`, report));

  expect(await live.next('submission.created')).toMatchObject({
    submissionId: id,
  });
  const fetched: Buffer = await ok(asLeader.get(`/media/${key}`));
  expect(fetched.equals(await ok(leader.http.get(`/media/${key}`)))).toBe(true);

  // A caller cannot choose the address that is logged.
  await fetch(`${url}/me`, {headers: {'x-forwarded-for': '203.0.113.7'}});
  await expect
    .poll(() => log.find(line => line.includes('"route":"/me"')))
    .toContain('"ip":"127.0.0.1"');
});
