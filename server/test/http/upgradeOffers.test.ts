import {once} from 'node:events';
import {Agent, request, type IncomingMessage} from 'node:http';
import {json} from 'node:stream/consumers';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {addCompany} from '../../../test/support/company';
import {connectLive} from '../../../test/support/live';
import {reportOf} from '../../../test/support/organisation';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});

test.each([
  // As `curl --http2` sends it.
  {
    upgrade: 'h2c',
    connection: 'Upgrade, HTTP2-Settings',
    'http2-settings': 'AAMAAABkAAQCAAAAAAIAAAAA',
  },
  {upgrade: 'websocket', connection: 'keep-alive, Upgrade'},
])(
  'requests that offer $upgrade are answered, on one connection',
  async offer => {
    const {id, worker, leader, hazard, units} = await addCompany(server);
    const live = await connectLive(server, id, leader);
    const agent = new Agent({keepAlive: true, maxSockets: 1});
    onTestFinished(() => agent.destroy());
    const sockets = new Set();

    async function call(method: string, path: string, body?: object) {
      const headers = {
        ...offer,
        authorization: `Bearer ${worker.accessToken()}`,
        'content-type': 'application/json',
      };
      const sent = request(server.url + path, {method, agent, headers});
      sent.end(JSON.stringify(body));
      const [reply] = (await once(sent, 'response')) as [IncomingMessage];
      sockets.add(reply.socket);
      return {status: reply.statusCode, body: await json(reply)};
    }

    const report = reportOf(hazard, units.crew, {what: 'Slip'});
    expect(
      await call('PUT', `/submissions/${crypto.randomUUID()}`, report),
    ).toMatchObject({status: 201, body: {answers: {what: 'Slip'}}});
    expect(await call('GET', '/me')).toMatchObject({
      status: 200,
      body: {email: worker.email},
    });
    expect(await call('GET', '/nowhere')).toMatchObject(
      refusal(404, 'not_found'),
    );
    expect(sockets.size).toBe(1);
    await live.next('submission.created');
  },
);
