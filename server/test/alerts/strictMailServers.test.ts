import {pino} from 'pino';
import type {SMTPServerOptions} from 'smtp-server';
import {describe, expect, it, onTestFinished} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {
  smtpRefusal,
  startSmtpServer,
  type TestSmtpServer,
} from '../../../test/support/smtp';
import {RateLimited} from '../../src/alerts/channels/sendFailure';
import {smtpFailure} from '../../src/alerts/channels/smtpFailure';
import {createSmtpMailer} from '../../src/alerts/channels/smtpMailer';
import {IS_LEASED} from '../../src/alerts/queue/claim';
import {addRule, detailOf, pass, settled} from './story';

let smtp: TestSmtpServer;
let server: TestServer;
let company: Company;

/** Mail is the only channel, and every report is high. */
async function startWith(options: SMTPServerOptions): Promise<void> {
  smtp = await startSmtpServer(options);
  const mailer = createSmtpMailer({url: smtp.url, from: 'alerts@example.com'});
  server = await startTestServer({
    mailer,
    smsSender: null,
    log: pino({level: 'fatal'}),
  });
  onTestFinished(async () => {
    await server.stop();
    mailer.close();
    await smtp.stop();
  });
  company = await addCompany(server);
  await addRule(company, {priority: 'high'});
}

const nowMs = () => server.clock.now().getTime();
const mailTo = (email: string) => smtp.received.filter(({to}) => to === email);
const times = <Item>(length: number, make: (index: number) => Promise<Item>) =>
  Promise.all(Array.from({length}, (_, index) => make(index)));
const invite = (index: number) =>
  ok(
    company.admin.org.post('/invites', {
      email: `new${index}@example.com`,
      role: 'worker',
      unitId: company.units.crew,
    }),
  );
const invited = () =>
  smtp.received.map(({to}) => to).filter(to => to.startsWith('new'));
const alertHealth = async () =>
  (await server.anonymous.get('/health/alerts')).status;

describe('with 3 connections and 30 a minute', () => {
  function startLimited(): Promise<void> {
    const takenMs: number[] = [];
    const limit: SMTPServerOptions['onMailFrom'] = (
      _address,
      _session,
      done,
    ) => {
      if (takenMs.filter(ms => ms > nowMs() - 60_000).length >= 30)
        return done(smtpRefusal(432, '4.3.2 Submission rate exceeded'));
      takenMs.push(nowMs());
      done();
    };
    return startWith({maxClients: 3, onMailFrom: limit});
  }

  /** Mail that is held back stays due, so `pass` would wait for it. */
  async function nextMinute(mailsByThen: number): Promise<void> {
    const leased = () =>
      server.database.db
        .selectFrom('deliveries')
        .select('id')
        .where(IS_LEASED)
        .execute();
    await expect.poll(leased).toEqual([]);
    server.clock.advance({minutes: 1});
    server.tick();
    await expect
      .poll(() => smtp.received.length)
      .toBeGreaterThanOrEqual(mailsByThen);
  }

  it('30 alerts and 100 invites all arrive once, the alerts before the invites that wait', async () => {
    await startLimited();
    await times(100, invite);
    await times(30, () => company.submit());
    for (const mails of [60, 80, 100, 120, 130]) await nextMinute(mails);
    await settled(server);

    expect(mailTo(company.leader.email)).toHaveLength(30);
    expect(invited()).toHaveLength(100);
    expect(new Set(invited()).size).toBe(100);
    const order = smtp.received.map(({to}) => to);
    // The first minute's 30 were invites, and the second minute's are the alerts.
    expect(order.lastIndexOf(company.leader.email)).toBeLessThan(60);
    expect(await alertHealth()).toBe(200);
  });

  it('an alert does not wait while invites go at the limit', async () => {
    await startLimited();
    await times(60, invite);
    await nextMinute(53);
    await company.submit();
    await expect.poll(() => mailTo(company.leader.email)).toHaveLength(1);
    expect(invited().length).toBeLessThan(60);
  });
});

describe('with five minutes of greylisting', () => {
  function startGreylisting(
    isKnown: (address: string) => boolean,
  ): Promise<void> {
    const firstSeenMs = new Map<string, number>();
    return startWith({
      onRcptTo({address}, _session, done) {
        const sinceMs = firstSeenMs.get(address) ?? nowMs();
        firstSeenMs.set(address, sinceMs);
        if (isKnown(address) || nowMs() - sinceMs >= 5 * 60_000) return done();
        done(smtpRefusal(450, '4.2.0 Greylisted'));
      },
    });
  }

  it('an alert, an invite and a code arrive, and the next level does not wait for them', async () => {
    await startGreylisting(address => address === company.regionManager.email);
    const {leader, regionManager, worker} = company;
    const record = await company.submit();
    await invite(1);
    await ok(
      server.anonymous.post('/auth/code/request', {email: worker.email}),
    );
    await settled(server);
    expect(smtp.received).toMatchObject([{to: regionManager.email}]);
    expect(await alertHealth()).toBe(200);

    await pass(server, {minutes: 7});
    expect(mailTo(leader.email)).toHaveLength(1);
    expect((await detailOf(company, record)).deliveries[0]).toMatchObject({
      state: 'sent',
      attempts: 4,
    });
    expect(invited()).toHaveLength(1);
    const [code] = /\d{6}/.exec(mailTo(worker.email)[0]!.text)!;
    await ok(
      server.anonymous.post('/auth/code/verify', {email: worker.email, code}),
    );
  });

  it('the next level does not wait in a busy minute either', async () => {
    await startGreylisting(address => address !== company.leader.email);
    await times(25, invite);
    await settled(server);
    const record = await company.submit();
    await settled(server);
    expect(mailTo(company.regionManager.email)).toHaveLength(1);
    expect((await detailOf(company, record)).deliveries[0]).toMatchObject({
      state: 'pending',
      cause: 'refused',
      exactCause: 'deferred',
    });

    await pass(server, {minutes: 8});
    expect(mailTo(company.leader.email)).toHaveLength(1);
  });
});

it('a 550 has the next level told at once, and is no fault of the channel', async () => {
  await startWith({
    onRcptTo: ({address}, _session, done) =>
      done(
        address === company.leader.email
          ? smtpRefusal(550, '5.1.1 No such user')
          : null,
      ),
  });
  const record = await company.submit();
  await settled(server);

  expect(smtp.received).toMatchObject([{to: company.regionManager.email}]);
  expect((await detailOf(company, record)).deliveries[0]).toMatchObject({
    memberId: company.leader.id,
    cause: 'refused',
    lastError: 'The mail server refused the address (550).',
  });
  expect(await alertHealth()).toBe(200);
});

it.each([
  ['432 4.3.2 Concurrent connections', true],
  ['421 4.4.2 Message submission rate is over the limit', true],
  ['450 4.7.1 Error: too much mail from this client', true],
  ['454 Throttling failure', true],
  ['451 4.7.1 Try again later', false],
  ['451 Greylisted for a limited time', false],
  ['452 4.2.2 Mailbox quota exceeded', false],
  ['552 5.3.4 Message size limit exceeded', false],
])('"%s" is a rate limit: %s', (response, isLimit) => {
  const failure = smtpFailure({response, responseCode: parseInt(response, 10)});
  expect(failure instanceof RateLimited).toBe(isLimit);
});
