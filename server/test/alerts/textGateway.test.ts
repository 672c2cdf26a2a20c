import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {
  afterAll,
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
import {reportOf} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {createKannelSender} from '../../src/alerts/channels/kannelSender';
import {renewRevision} from '../../src/organisations/changeOrganisation';
import {addRule, detailOf, pass, settled} from './story';

type Answer = (response: ServerResponse) => void;
const accept: Answer = response =>
  response.writeHead(202).end('0: Accepted for delivery');
const queue: Answer = response =>
  response.writeHead(202).end('3: Queued for later delivery');
const [DELIVERED, UNDELIVERABLE, BUFFERED, TAKEN, REFUSED] = [1, 2, 4, 8, 16];

const asked: Record<string, string>[] = [];
let answerLeader: Answer;
const gateway = createServer(({url = ''}, response) => {
  const query = Object.fromEntries(new URLSearchParams(url.split('?')[1]));
  asked.push(query);
  (query.to === company.leader.phone ? answerLeader : accept)(response);
});
let gatewayUrl: string;
let server: TestServer;
let company: Company;

beforeAll(async () => {
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const {port} = gateway.address() as AddressInfo;
  gatewayUrl = `http://127.0.0.1:${port}/cgi-bin/sendsms`;
  server = await startTestServer({
    smsSender: createKannelSender(gatewayUrl),
  });
});
afterAll(async () => {
  await server.stop();
  gateway.close().closeAllConnections();
});
beforeEach(async () => {
  answerLeader = accept;
  company = await addCompany(server);
  await addRule(company, {priority: 'high', channels: ['sms']});
});

const textsTo = ({phone} = company.leader) =>
  asked.filter(({to}) => to === phone);
const reportUrl = (type: number, text = textsTo()[0]!) =>
  text['dlr-url']!.replace('%d', String(type));
const report = async (type: number) =>
  expect((await fetch(reportUrl(type))).status).toBe(200);
const historyOf = async (record: {id: string}) =>
  (await detailOf(company, record)).deliveries.find(
    ({channel}) => channel === 'sms',
  );

/** Gives a record whose text the gateway has, and has not answered. */
async function submitUnanswered() {
  const heard = new Promise<ServerResponse>(
    resolve => (answerLeader = resolve),
  );
  return {record: await company.submit(), response: await heard};
}

describe('delivery reports', () => {
  const delivered = {
    state: 'sent',
    cause: null,
    deliveredAt: expect.any(String),
  };
  const failed = (exactCause: string) => ({
    state: 'failed',
    cause: 'refused',
    exactCause,
    sentAt: null,
  });

  describe.each(['after', 'before'])(
    'that come %s the gateway’s own answer',
    when => {
      it.each([
        [[TAKEN, BUFFERED], {state: 'sent', deliveredAt: null}, 0],
        [[TAKEN, DELIVERED, DELIVERED], delivered, 0],
        [[DELIVERED, TAKEN, UNDELIVERABLE], delivered, 0],
        [[TAKEN, UNDELIVERABLE], failed('undeliverable'), 1],
        [[UNDELIVERABLE, TAKEN], failed('undeliverable'), 1],
        [[REFUSED, REFUSED], failed('refused'), 1],
      ])('leave History true after %j', async (types, history, textsAbove) => {
        const {record, response} = await submitUnanswered();
        if (when === 'after') {
          accept(response);
          await settled(server);
        }
        for (const type of types) await report(type);
        if (when === 'before') accept(response);
        await settled(server);

        expect(await historyOf(record)).toMatchObject(history);
        expect(textsTo()).toHaveLength(1);
        expect(textsTo(company.regionManager)).toHaveLength(textsAbove);
      });
    },
  );

  it('can be asked for at another address than the public one', async () => {
    await createKannelSender(gatewayUrl, server.url).send({
      to: company.leader.phone!,
      text: 'Test',
      validMinutes: 60,
      reportUrl: 'https://safety.example.com/texts/reports/1?type=%d',
    });
    expect(reportUrl(TAKEN)).toBe(`${server.url}/texts/reports/1?type=8`);
  });

  it('are refused without that text’s own signature', async () => {
    const record = await company.submit();
    await settled(server);
    await company.submit();
    await settled(server);
    const [mine, other] = textsTo().map(
      text => new URL(reportUrl(DELIVERED, text)),
    );
    for (const signature of [
      other!.searchParams.get('signature')!,
      '0'.repeat(32),
      'é'.repeat(32),
    ]) {
      mine!.searchParams.set('signature', signature);
      expect((await fetch(mine!)).status).toBe(403);
    }
    expect(await historyOf(record)).toMatchObject({deliveredAt: null});
  });
});

it('a text that the gateway holds has the next level told, and is not sent again', async () => {
  answerLeader = queue;
  const record = await company.submit();
  await pass(server, {minutes: 10});
  expect(await historyOf(record)).toMatchObject({
    state: 'pending',
    cause: 'unreachable',
    exactCause: 'no_carrier',
  });
  expect(textsTo(company.regionManager)).toHaveLength(1);

  await report(TAKEN);
  await pass(server, {minutes: 3});
  expect(await historyOf(record)).toMatchObject({state: 'sent', cause: null});
  expect(textsTo()).toHaveLength(1);
});

describe('a slow gateway', () => {
  /** Gives a way to let the sender's deadlines run. */
  function holdDeadlines(): (seconds: number) => void {
    const deadlines = new Map<AbortController, number>();
    const spy = vi.spyOn(AbortSignal, 'timeout').mockImplementation(ms => {
      const controller = new AbortController();
      deadlines.set(controller, ms);
      return controller.signal;
    });
    onTestFinished(() => spy.mockRestore());
    return seconds => {
      server.clock.advance({seconds});
      server.tick();
      for (const [controller, ms] of deadlines)
        if (ms <= seconds * 1000) controller.abort();
    };
  }

  it('that answers after 25 seconds gets the text once', async () => {
    const wait = holdDeadlines();
    const {record, response} = await submitUnanswered();
    wait(25);
    expect(await historyOf(record)).toMatchObject({
      state: 'pending',
      cause: null,
    });
    accept(response);
    await pass(server, {minutes: 5});
    expect(await historyOf(record)).toMatchObject({state: 'sent', attempts: 1});
    expect(textsTo()).toHaveLength(1);
  });

  it('that never answers gets the text once, and its report puts History right', async () => {
    await addRule(company, {priority: 'high', channels: ['email']});
    const wait = holdDeadlines();
    const {record} = await submitUnanswered();
    wait(45);
    await pass(server, {minutes: 5});
    expect(await historyOf(record)).toMatchObject({
      state: 'failed',
      cause: 'timed_out',
    });
    expect(textsTo()).toHaveLength(1);

    await report(TAKEN);
    expect(await historyOf(record)).toMatchObject({state: 'sent', cause: null});
  });

  it('that only reports gets the text once, though nothing else reaches the person', async () => {
    const wait = holdDeadlines();
    const {record} = await submitUnanswered();
    await report(TAKEN);
    wait(45);
    await pass(server, {minutes: 5});
    expect(await historyOf(record)).toMatchObject({state: 'sent', cause: null});
    expect(textsTo()).toHaveLength(1);
  });
});

it.each([
  ['O’Neill’s café – “North”', '0'],
  ['Whangārei', '2'],
])('a text about %s has coding %s', async (name, coding) => {
  await company.submit({
    unitId: await company.addUnit(name, company.units.crew),
  });
  await settled(server);
  expect(textsTo()).toMatchObject([{coding}]);
});

// PostgreSQL 15 gives CET no summer time, and Node does.
it.each(['CET', 'Asia/Almaty', 'Pacific/Chatham'])(
  'a text and an export give the same time in %s',
  async timeZone => {
    await server.database.db
      .updateTable('organisations')
      .set({timeZone})
      .where('id', '=', company.id)
      .execute();
    await renewRevision(server.database.db, company.id);
    await ok(
      company.worker.http.put(`/submissions/${crypto.randomUUID()}`, {
        ...reportOf(
          company.hazard,
          company.units.crew,
          {what: 'Slip'},
          server.clock.now(),
        ),
        filledAt: '2024-06-30T06:05:00Z',
      }),
    );
    await settled(server);

    const csv = String(await ok(company.leader.org.get('/submissions.csv')));
    const [, time] = /2024-06-30 (\d\d:\d\d)/.exec(csv)!;
    expect(textsTo()[0]!.text).toContain(`Written Jun 30, 2024, ${time}.`);
  },
);
