import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {SendFailure} from '../../src/alerts/channels/sendFailure';
import {
  act,
  addRule,
  detailOf,
  expectArrival,
  pass,
  refuse,
  settled,
  toldOf,
} from './story';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
});

async function expectTold(record: {id: string}, lines: string[]) {
  await expect.poll(() => toldOf(company, record)).toEqual(lines);
  await settled(server);
}

function deactivate(person: {id: string}) {
  return ok(company.admin.org.patch(`/members/${person.id}`, {active: false}));
}

describe('a waiting record', () => {
  it('reaches the region at 5 minutes and base at 10, across a restart, reminds base three times, tells the admins, and goes on hourly', async () => {
    await addRule(company);
    const record = await company.submit();
    const told = ['arrival Jo Park: email'];
    expect((await detailOf(company, record)).nextAlert).toEqual({
      at: new Date(Date.parse(record.submittedAt) + 300_000).toISOString(),
      kind: 'chase',
      unitName: 'North Region',
      memberNames: ['Ravi Nair'],
    });

    // A server looks for due steps as it starts, and finishes them before it stops.
    await server.restart(() => server.clock.advance({minutes: 4}));
    await server.restart();
    expect(await toldOf(company, record)).toEqual(told);

    server.clock.advance({minutes: 1});
    told.push('chase Jo Park: push sms', 'chase Ravi Nair: email push sms');
    await expectTold(record, told);
    expect((await detailOf(company, record)).overdue).toBe(false);

    await server.restart(() => server.clock.advance({minutes: 5}));
    told.push('chase Mere Hall: email push sms');
    await expectTold(record, told);
    await expect
      .poll(() => server.smsSender.sent.map(({to}) => to))
      .toContain(company.baseManager.phone);
    await expect
      .poll(() => detailOf(company, record))
      .toMatchObject({overdue: true});
    expect(
      (await ok(company.baseManager.org.get('/alerts'))).items,
    ).toMatchObject([{waiting: true, overdue: true}]);

    for (let reminder = 0; reminder < 3; reminder++) {
      server.clock.advance({minutes: 5});
      told.push('reminder Mere Hall: email push sms');
      await expectTold(record, told);
    }
    server.clock.advance({minutes: 5});
    told.push('chase Alex Moore: email push sms');
    await expectTold(record, told);
    const {nextAlert, deliveries, ...rest} = await detailOf(company, record);
    expect(rest).toMatchObject({...record, overdue: true});
    expect(Date.parse(nextAlert!.at) - Date.parse(deliveries.at(-1)!.at)).toBe(
      3_600_000,
    );

    server.clock.advance({hours: 1});
    for (const name of nextAlert!.memberNames.sort())
      told.push(`reminder ${name}: email push sms`);
    await expectTold(record, told);
    expect(nextAlert!.memberNames).toHaveLength(4);
  });

  it('reaches a leader who is appointed after nobody was left but its author', async () => {
    const {admin, leader, regionManager, baseManager, worker, units} = company;
    await addRule(company);
    for (const person of [leader, regionManager, baseManager])
      await deactivate(person);
    const record = await company.submit({by: admin});

    await ok(
      admin.org.put(`/members/${worker.id}/roles/${units.crew}`, {
        role: 'leader',
      }),
    );
    await expectTold(record, [
      'arrival Alex Moore: email push sms',
      'chase Tama Reed: email push sms',
    ]);
  });

  it.each(['while it runs', 'over a restart'])(
    'is not held up by a fast clock that is put right %s',
    async when => {
      await addRule(company);
      const right = server.clock.now();
      server.clock.set(new Date(right.getTime() + 6 * 3_600_000));
      const record = await company.submit();
      await settled(server);

      const putRight = () => server.clock.set(right);
      await (when === 'while it runs' ? putRight() : server.restart(putRight));
      await expect
        .poll(async () =>
          Date.parse((await detailOf(company, record)).nextAlert!.at),
        )
        .toBeLessThan(right.getTime() + 6 * 60_000);
      server.clock.advance({minutes: 5});
      await expect
        .poll(() => toldOf(company, record))
        .toContain('chase Ravi Nair: email push sms');
    },
  );

  it('is chased no more once it is acknowledged', async () => {
    await addRule(company);
    const [acknowledged, ignored] = [
      await company.submit(),
      await company.submit(),
    ];
    expect(
      (await ok(act(company.leader, acknowledged, 'acknowledge'))).nextAlert,
    ).toBeNull();

    server.clock.advance({minutes: 5});
    await expect.poll(() => toldOf(company, ignored)).toHaveLength(3);
    expect(await toldOf(company, acknowledged)).toEqual([
      'arrival Jo Park: email',
    ]);
  });

  it('is chased afresh from the unit that a hop takes it to', async () => {
    await addRule(company, {
      priority: 'medium',
      recipientMemberIds: [company.baseManager.id],
    });
    const record = await company.submit();
    expect((await detailOf(company, record)).nextAlert).toBeNull();

    await ok(act(company.leader, record, 'escalate'));
    await pass(server, {minutes: 30});
    await expectTold(record, [
      'arrival Jo Park: email',
      'arrival Mere Hall: email',
      'hop Ravi Nair: email push sms',
      'chase Mere Hall: email push sms',
    ]);
  });

  it('follows the times and channels that the admin sets while it waits', async () => {
    await addRule(company, {priority: 'high'});
    const record = await company.submit();
    await ok(company.admin.org.patch('', {chaseSeconds: {high: null}}));
    expect((await detailOf(company, record)).nextAlert).toBeNull();

    await ok(
      company.admin.org.patch('', {
        chaseSeconds: {high: 60},
        chainChannels: ['sms'],
      }),
    );
    server.clock.advance({minutes: 1});
    await expectTold(record, [
      'arrival Jo Park: email',
      'chase Jo Park: sms',
      'chase Ravi Nair: sms',
    ]);
  });
});

describe('a step at once', () => {
  it('reaches the next level when the crew’s only leader is deactivated', async () => {
    await addRule(company, {priority: 'medium'});
    await deactivate(company.leader);
    expect(await toldOf(company, await company.submit())).toEqual([
      'arrival Ravi Nair: email push',
    ]);
  });

  it('reaches the admins when nobody leads on the path', async () => {
    await addRule(company);
    for (const person of [
      company.leader,
      company.regionManager,
      company.baseManager,
    ])
      await deactivate(person);
    expect(await toldOf(company, await company.submit())).toEqual([
      'arrival Alex Moore: email push sms',
    ]);
  });

  it('goes past a leader who wrote the report', async () => {
    await addRule(company);
    expect(
      await toldOf(company, await company.submit({by: company.leader})),
    ).toEqual(['arrival Jo Park: email', 'arrival Ravi Nair: email push sms']);
  });

  it('follows when the only channel that a leader takes is push, and the app is closed', async () => {
    const {leader} = company;
    await addRule(company, {
      priority: 'high',
      channels: ['email', 'sms', 'push'],
    });
    await ok(
      leader.org.patch(`/members/${leader.id}`, {
        optIn: {email: false, sms: false},
      }),
    );
    await (await connectLive(server, company.id, leader, 'phone-2')).close();
    await expectTold(await company.submit(), [
      'arrival Jo Park: email push sms',
      'chase Ravi Nair: email push sms',
    ]);
  });

  it('does not wait for a device that is away', async () => {
    await addRule(company, {channels: ['sms', 'push']});
    await ok(
      company.leader.org.patch(`/members/${company.leader.id}`, {phone: null}),
    );
    await (
      await connectLive(server, company.id, company.leader, 'phone-1')
    ).close();
    const record = await company.submit();

    await expect
      .poll(() => toldOf(company, record))
      .toContain('chase Ravi Nair: email push sms');
    await expectArrival(company, record, [
      {state: 'pending', cause: 'device_away'},
      {state: 'failed', cause: 'no_phone'},
    ]);
  });
});

describe('a rule that names someone else', () => {
  it('does not keep a serious report from the nearest leader', async () => {
    await addRule(company, {priority: 'high', recipientRoles: ['admin']});
    await expectTold(await company.submit(), [
      'arrival Alex Moore: email',
      'arrival Jo Park: email push sms',
    ]);
  });

  it.each([
    [
      'refused',
      () => refuse(server.mailer, new SendFailure('refused', '550', false)),
    ],
    ['member_deactivated', () => deactivate(company.baseManager)],
  ])(
    'tells nobody else of a low report when its delivery fails as %s, and shows the admins',
    async (cause, spoil) => {
      const {admin, baseManager} = company;
      await addRule(company, {
        priority: 'low',
        recipientRoles: [],
        recipientMemberIds: [baseManager.id],
      });
      await spoil();
      const record = await company.submit();
      await pass(server, {minutes: 5});

      expect((await detailOf(company, record)).deliveries).toMatchObject([
        {memberName: 'Mere Hall', state: 'failed', cause},
      ]);
      expect(
        (await ok(admin.org.get('/deliveries/failures'))).items,
      ).toMatchObject([{cause, records: [{id: record.id}]}]);
    },
  );
});
