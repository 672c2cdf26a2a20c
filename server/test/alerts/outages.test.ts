import {sql} from 'kysely';
import {pino} from 'pino';
import {afterEach, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import type {TestPerson} from '../../../test/support/organisation';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {SendFailure} from '../../src/alerts/channels/sendFailure';
import {act, addRule, detailOf, pass, refuse, settled, toldOf} from './story';

let server: TestServer;
let company: Company;
let errors: object[];

beforeEach(async () => {
  errors = [];
  const log = pino(
    {level: 'error'},
    {write: line => errors.push(JSON.parse(line))},
  );
  server = await startTestServer({log});
  company = await addCompany(server);
});
afterEach(() => server.stop());

const mailTo = ({email}: Pick<TestPerson, 'email'>) =>
  server.mailer.sent.filter(({to}) => to === email).map(({text}) => text);
const saying = (words: string) => [expect.stringContaining(words)];
const noSuchAddress = new SendFailure('refused', '550', false);

it('tells everyone once, within two minutes of the end of a 32-minute outage, and claims nothing before', async () => {
  const {admin, leader, regionManager, baseManager} = company;
  await addRule(company);
  const mends = [refuse(server.mailer), refuse(server.smsSender)];
  const record = await company.submit();
  await pass(server, {minutes: 32});

  const {overdue, deliveries, nextAlert} = await detailOf(company, record);
  expect(overdue).toBe(false);
  expect(nextAlert).not.toBeNull();
  expect(deliveries.filter(({sentAt}) => sentAt)).toEqual([]);
  expect(Math.max(...deliveries.map(({attempts}) => attempts))).toBe(4);
  expect(errors[0]).toMatchObject({
    submissionId: record.id,
    msg: 'A serious alert has reached nobody',
  });
  expect(await server.anonymous.get('/health/alerts')).toMatchObject(
    refusal(503, 'unavailable'),
  );
  expect((await server.anonymous.get('/health')).status).toBe(200);
  expect((await ok(admin.org.get('/channels'))).items).toMatchObject([
    {fault: {cause: 'unreachable'}},
    {fault: {cause: 'unreachable'}},
    {fault: null},
  ]);

  for (const mend of mends) mend();
  await pass(server, {minutes: 2});
  for (const person of [leader, regionManager, baseManager, admin])
    expect(mailTo(person), person.name).toEqual(saying(record.id));
  expect((await detailOf(company, record)).overdue).toBe(true);
  await expect
    .poll(async () => (await server.anonymous.get('/health/alerts')).status)
    .toBe(200);
});

it('shows that a channel works again, though the database failed as that was noted', async () => {
  const health = async () =>
    (await server.anonymous.get('/health/alerts')).status;
  await addRule(company, {priority: 'medium'});
  const mend = refuse(server.mailer);
  await company.submit();
  await expect.poll(health).toBe(503);

  await sql`
    create sequence tries;
    create function fail_once() returns trigger language plpgsql
      as $$ begin assert nextval('tries') > 1; return old; end $$;
    create trigger fail_once before delete on channel_faults for each row execute function fail_once()`.execute(
    server.database.db,
  );
  mend();
  await pass(server, {minutes: 1});
  await expect.poll(health).toBe(200);
});

it('keeps the history short, and keeps trying, through hours of outage with the chase off', async () => {
  await addRule(company);
  await ok(
    company.admin.org.patch('', {
      chaseSeconds: {critical: null},
      chainChannels: ['email'],
    }),
  );
  const mend = refuse(server.mailer);
  const record = await company.submit();
  await pass(server, {minutes: 20});
  server.clock.advance({hours: 5});
  await settled(server);
  expect(
    (await toldOf(company, record)).filter(line => line.includes('Jo')),
  ).toEqual(['arrival Jo Park: email', 'retry Jo Park: email']);

  mend();
  await pass(server, {minutes: 2});
  expect(mailTo(company.leader)).toHaveLength(1);
  expect(
    (await ok(company.admin.org.get('/deliveries/failures'))).items,
  ).toEqual([]);
});

it('repeats a text that may have gone only at a step, once someone else has been reached', async () => {
  const {leader} = company;
  await addRule(company, {priority: 'high', channels: ['sms']});
  await ok(leader.org.patch(`/members/${leader.id}`, {optIn: {email: false}}));
  const tries: string[] = [];
  server.smsSender.handOver = async ({to}) => {
    tries.push(to);
    throw new SendFailure('timed_out');
  };
  await company.submit();
  await pass(server, {minutes: 40});
  expect(tries.filter(to => to === leader.phone)).toHaveLength(2);
});

const newsOfClosing = () => ({
  to: company.worker.email,
  subject: 'Closed: Hazard #1',
});

describe('a message that is still to go', () => {
  it.each(['close', 'withdraw'] as const)(
    'asks for no response after a %s',
    async action => {
      const {leader, worker, regionManager} = company;
      await addRule(company, {recipientRoles: []});
      await (await connectLive(server, company.id, leader, 'phone-1')).close();
      const mend = refuse(server.mailer);
      const record = await company.submit();
      await pass(server, {minutes: 5.1});

      await ok(
        act(action === 'close' ? regionManager : worker, record, action),
      );
      mend();
      await pass(server, {minutes: 5});
      const device = await connectLive(server, company.id, leader, 'phone-1');
      await device.flush();
      expect([...server.mailer.sent, ...device.received('push')]).toMatchObject(
        action === 'close' ? [newsOfClosing()] : [],
      );
    },
  );

  it('tells someone whom a rule copies how the record now stands', async () => {
    await addRule(company, {recipientRoles: ['admin']});
    const mend = refuse(server.mailer);
    const record = await company.submit();
    await settled(server);
    await ok(act(company.leader, record, 'acknowledge'));
    mend();
    await pass(server, {minutes: 1});

    expect(mailTo(company.admin)).toEqual(saying('Someone has it now.'));
    expect(mailTo(company.leader)).toEqual([]);
  });

  it.each<[string, (person: TestPerson) => Promise<unknown>]>([
    [
      'opted_out',
      ({id, org}) => ok(org.patch(`/members/${id}`, {optIn: {email: false}})),
    ],
    [
      'not_needed',
      ({id}) =>
        ok(
          company.admin.org.put(`/members/${id}/roles/${company.units.crew}`, {
            role: 'worker',
          }),
        ),
    ],
  ])(
    'is skipped as %s when its recipient has changed',
    async (cause, change) => {
      await addRule(company, {priority: 'low'});
      const mend = refuse(server.mailer);
      const record = await company.submit();
      await settled(server);
      await change(company.leader);
      mend();
      await pass(server, {minutes: 1});

      expect(server.mailer.sent).toEqual([]);
      expect(await detailOf(company, record)).toMatchObject({
        deliveries: [],
        skipped: [{cause}],
      });
    },
  );
});

describe('Resend all', () => {
  async function failRepeatedly() {
    await addRule(company, {recipientRoles: []});
    const mend = refuse(server.mailer, noSuchAddress);
    const record = await company.submit();
    await pass(server, {minutes: 29});
    mend();
    return record;
  }
  const resendAll = () =>
    ok(company.admin.org.post('/deliveries/resend-all', {}));

  it('gives each person one message about a record, also when it is tapped twice', async () => {
    await failRepeatedly();
    const answers = await Promise.all([resendAll(), resendAll()]);
    await settled(server);

    expect(answers.map(({count}) => count).sort()).toEqual([0, 3]);
    for (const person of [company.leader, company.baseManager])
      expect(mailTo(person)).toEqual(saying('Overdue at Crew 4'));
    expect(
      (await ok(company.admin.org.get('/deliveries/failures'))).items,
    ).toEqual([]);
  });

  it('sends nothing about a record that has been closed, and leaves its history alone', async () => {
    const record = await failRepeatedly();
    await ok(act(company.leader, record, 'close'));
    await settled(server);
    const closed = await detailOf(company, record);
    expect(await resendAll()).toEqual({count: 0});
    await settled(server);
    expect(await detailOf(company, closed)).toEqual(closed);
    expect(server.mailer.sent).toMatchObject([newsOfClosing()]);
  });
});

describe('an invite or a code', () => {
  const email = 'new.hand@example.com';
  const invite = () =>
    ok(
      company.admin.org.post('/invites', {
        email,
        role: 'worker',
        unitId: company.units.crew,
      }),
    );
  const askForCode = () =>
    ok(
      server.anonymous.post('/auth/code/request', {
        email: company.worker.email,
      }),
    );

  it('waits out an outage and a restart, and only the latest goes', async () => {
    const mend = refuse(server.mailer);
    for (const send of [invite, askForCode, askForCode]) await send();
    expect(await invite()).toMatchObject({emailed: false, sending: true});
    await server.restart(mend);
    await pass(server, {minutes: 1});

    expect(mailTo({email})).toHaveLength(1);
    expect((await ok(company.admin.org.get('/invites'))).items).toMatchObject([
      {emailed: true, sending: false},
    ]);
    const [mail, ...more] = mailTo(company.worker);
    expect(more).toEqual([]);
    await ok(
      server.anonymous.post('/auth/code/verify', {
        email: company.worker.email,
        code: /\d{6}/.exec(mail!)![0],
      }),
    );
    expect(
      await server.database.db.selectFrom('deliveries').select('id').execute(),
    ).toEqual([]);
  });

  it('is given up when it can no longer go, or no longer be used', async () => {
    const mend = refuse(server.mailer);
    await invite();
    await pass(server, {minutes: 40});
    await askForCode();
    await pass(server, {minutes: 1});
    mend();
    server.clock.advance({hours: 1});
    await pass(server, {minutes: 40});

    expect(server.mailer.sent).toEqual([]);
    expect((await ok(company.admin.org.get('/invites'))).items).toMatchObject([
      {emailed: false, sending: false},
    ]);
  });
});

it('tries the last person’s other channels at once when a rule chose one that cannot reach them', async () => {
  const {admin, leader, regionManager, baseManager} = company;
  for (const {id} of [leader, regionManager])
    await ok(admin.org.patch(`/members/${id}`, {active: false}));
  await addRule(company, {
    priority: 'high',
    channels: ['push'],
    recipientRoles: [],
    recipientMemberIds: [baseManager.id, admin.id],
  });
  await company.submit();
  await settled(server);
  expect(server.mailer.sent.map(({to}) => to)).toContain(baseManager.email);
  expect(errors).toEqual([]);
});
