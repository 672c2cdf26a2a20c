import {setImmediate as nextTurn} from 'node:timers/promises';
import {sql} from 'kysely';
import {pino} from 'pino';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {renewLeases} from '../../src/alerts/queue/claim';
import {watchClock} from '../../src/alerts/rewind';
import {secondsAfter} from '../../src/clock';
import {createServer} from '../../src/createServer';
import {
  addRule,
  detailOf,
  expectArrival,
  refuse,
  settled,
  toldOf,
} from './story';

let server: TestServer;
let company: Company;
/** Ends the hang of each mail that `hangMail` is holding. */
let releases: (() => void)[];

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  releases = [];
  company = await addCompany(server);
  await ok(
    company.admin.org.patch('', {chaseSeconds: {high: null, critical: null}}),
  );
});
afterEach(mendMail);

function hangMail() {
  server.mailer.handOver = async ({to}) => {
    if (to === company.leader.email)
      await new Promise<void>(release => releases.push(release));
  };
}

function mendMail() {
  server.mailer.handOver = () => Promise.resolve();
  for (const release of releases) release();
}

function mailToLeader() {
  return server.mailer.sent.filter(({to}) => to === company.leader.email);
}

describe('retries', () => {
  it('gives mail four attempts, at least 10, 30 and 75 seconds apart, while the text goes once', async () => {
    await addRule(company, {channels: ['email', 'sms']});
    const tries: number[] = [];
    server.mailer.handOver = async ({to}) => {
      if (to !== company.leader.email) return;
      tries.push(server.clock.now().getTime());
      throw new Error('smtp://crewline:hunter2@mail');
    };
    const record = await company.submit();

    for (const [index, seconds] of [10, 30, 75].entries()) {
      await expect.poll(() => tries).toHaveLength(index + 1);
      // Stopping records the attempt that is under way.
      await server.restart(() =>
        server.clock.advance({seconds: seconds * 1.15}),
      );
      await expect.poll(() => tries).toHaveLength(index + 2);
      expect(tries[index + 1]! - tries[index]!).toBeGreaterThanOrEqual(
        seconds * 1000,
      );
    }
    await expectArrival(company, record, [
      {
        state: 'failed',
        attempts: 4,
        lastError: 'The message could not be handed over.',
      },
      {state: 'sent', attempts: 1},
    ]);
    expect(await toldOf(company, record)).toEqual([
      'arrival Jo Park: email sms',
    ]);
  });

  it('takes over from a sender that died, and still stops at four attempts', async () => {
    await addRule(company, {channels: ['email', 'sms']});
    const record = await company.submit();
    await expectArrival(company, record, [{state: 'sent'}, {state: 'sent'}]);

    // As a killed process leaves them: claimed, and never reported on.
    await sql`
      update deliveries set state = 'pending', sent_at = null, due_at = at + interval '30 seconds',
        attempts = case channel when 'email' then 4 else 1 end
      where submission_id = ${record.id}`.execute(server.database.db);
    server.clock.advance({seconds: 30});

    await expectArrival(company, record, [
      {state: 'failed', attempts: 4, cause: 'timed_out'},
      {state: 'sent', attempts: 2},
    ]);
    expect(mailToLeader()).toHaveLength(1);
  });

  it('sends each message once when the database connections are cut mid-send', async () => {
    await addRule(company);
    hangMail();
    const record = await company.submit();
    await expect.poll(() => releases).toHaveLength(1);

    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
        and backend_type = 'client backend'`.execute(server.database.db);
    server.clock.advance({minutes: 1});
    mendMail();

    await expectArrival(company, record, [{state: 'sent', attempts: 1}]);
    await expectArrival(company, await company.submit(), [{state: 'sent'}]);
    expect(mailToLeader()).toHaveLength(2);
  });
});

describe('renewing leases', () => {
  const deliveriesOf = (record: {id: string}) =>
    server.database.db
      .selectFrom('deliveries')
      .select(['id', 'dueAt'])
      .where('submissionId', '=', record.id)
      .orderBy('channel')
      .execute();

  it('keeps a mail and a text for as long as they are under way', async () => {
    await addRule(company, {channels: ['email', 'sms']});
    hangMail();
    server.smsSender.handOver = () =>
      new Promise(release => releases.push(release));
    onTestFinished(
      () => void (server.smsSender.handOver = () => Promise.resolve()),
    );
    const record = await company.submit();
    await expect.poll(() => releases).toHaveLength(2);

    server.clock.advance({minutes: 1});
    const now = server.clock.now().toISOString();
    await expect
      .poll(async () =>
        (await deliveriesOf(record)).map(({dueAt}) => dueAt! > now),
      )
      .toEqual([true, true]);
  });

  it('goes on past a process that finds the lease ahead of its clock', async () => {
    await addRule(company);
    hangMail();
    const record = await company.submit();
    await expect.poll(() => releases).toHaveLength(1);

    const now = server.clock.now();
    const clock = {...server.clock, now: () => secondsAfter(now, -15)};
    await watchClock({db: server.database.db, clock})();
    const [mail] = await deliveriesOf(record);
    expect(Date.parse(mail!.dueAt!)).toBeGreaterThan(+now);
  });

  it('leaves the time of a retry alone when it reaches the database after the failure', async () => {
    await addRule(company, {priority: 'medium'});
    refuse(server.mailer);
    const record = await company.submit();
    await expectArrival(company, record, [
      {state: 'pending', cause: 'unreachable'},
    ]);

    const failed = await deliveriesOf(record);
    await renewLeases(
      server.database.db,
      failed.map(({id}) => id),
      server.clock.now(),
    );
    expect(await deliveriesOf(record)).toEqual(failed);
  });
});

describe('sharing the work', () => {
  it('sends a critical alert ahead of forty high ones that are stuck', async () => {
    await addRule(company, {priority: 'high'});
    const injury = await company.addForm({
      name: 'Injury',
      defaultPriority: 'critical',
    });
    hangMail();
    await Promise.all(Array.from({length: 40}, () => company.submit()));
    await expect.poll(() => releases).toHaveLength(9);

    server.mailer.handOver = () => Promise.resolve();
    await company.submit({form: injury, answers: {}});
    await expect
      .poll(mailToLeader)
      .toMatchObject([{subject: 'Critical: Injury #41, Crew 4'}]);

    mendMail();
    await expect.poll(mailToLeader).toHaveLength(41);
  });

  it('sends and chases once with two servers on one database', async () => {
    const second = await createServer({
      ...server,
      log: pino({level: 'error'}),
      publicUrl: server.url,
    });
    onTestFinished(() => second.close());
    await second.ready();
    await addRule(company);
    await ok(
      company.admin.org.patch('', {
        chaseSeconds: {critical: 300},
        chainChannels: ['email'],
      }),
    );

    const records = await Promise.all(
      Array.from({length: 20}, () => company.submit()),
    );
    for (const record of records)
      await expectArrival(company, record, [{state: 'sent', attempts: 1}]);
    server.clock.advance({minutes: 5});
    for (const record of records) {
      await expect
        .poll(() => toldOf(company, record))
        .toEqual(['arrival Jo Park: email', 'chase Ravi Nair: email']);
    }
    expect(mailToLeader()).toHaveLength(20);
  });
});

describe('push', () => {
  beforeEach(async () => {
    await addRule(company, {channels: ['push']});
    await (
      await connectLive(server, company.id, company.leader, 'phone-1')
    ).close();
  });

  async function submitAndOffer() {
    const record = await company.submit();
    await expect
      .poll(() =>
        server.pushSender.sent.map(({message}) => message.submissionId),
      )
      .toContain(record.id);
    return record;
  }

  it('waits for a device that is away, and is sent when that device confirms', async () => {
    const record = await submitAndOffer();
    const device = await connectLive(
      server,
      company.id,
      company.leader,
      'phone-1',
    );
    const {deliveryId} = await device.next('push');

    const other = await connectLive(server, company.id, company.worker);
    other.send({type: 'push.received', deliveryId});
    await other.flush();
    expect((await detailOf(company, record)).deliveries).toMatchObject([
      {id: deliveryId, state: 'pending'},
    ]);

    device.send({type: 'push.received', deliveryId});
    await expectArrival(company, record, [{state: 'sent', attempts: 1}]);
    await other.next('submission.alerts');
  });

  it('fails after 24 hours', async () => {
    const record = await submitAndOffer();
    await server.restart(() => server.clock.advance({hours: 23}));
    await expectArrival(company, record, [
      {state: 'pending', cause: 'device_away'},
    ]);
    server.clock.advance({hours: 1});
    await expectArrival(company, record, [
      {state: 'failed', cause: 'device_away', attempts: 1},
    ]);
  });
});

describe('a clock that is set back', () => {
  const setBack = (minutes: number) =>
    server.clock.set(secondsAfter(server.clock.now(), -60 * minutes));

  it('does not take news that it sent early for news of the last hour', async () => {
    const record = await company.submit();
    async function comment() {
      await ok(
        company.leader.org.post(`/submissions/${record.id}/comments`, {
          id: crypto.randomUUID(),
          text: 'Which ladder?',
        }),
      );
      await settled(server);
    }

    server.clock.advance({days: 3});
    await comment();
    setBack(24 * 60);
    await comment();
    expect(
      server.mailer.sent.filter(({to}) => to === company.worker.email),
    ).toHaveLength(2);
  });

  it('brings back a retry that was timed just before, and stored just after', async () => {
    await addRule(company, {priority: 'medium'});
    hangMail();
    const hang = server.mailer.handOver;
    server.mailer.handOver = mail =>
      hang(mail).then(() => Promise.reject(new Error('Down')));
    await Promise.all([company.submit(), company.submit()]);
    await expect.poll(() => releases).toHaveLength(2);

    // The second failure waits while the first is being stored.
    for (const fail of releases) {
      fail();
      await nextTurn();
    }
    setBack(60);
    await server.restart(mendMail);
    await expect.poll(mailToLeader).toHaveLength(2);
  });
});
