import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {addRule, detailOf, expectArrival, readAllPages} from './story';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer({smsSender: null});
});
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
});

describe('alert rules', () => {
  const post = (change: object = {}, by = company.admin) =>
    by.org.post('/alert-rules', {
      templateId: company.hazard.id,
      condition: {kind: 'equals', fieldKey: 'what', value: 'Fire'},
      priority: 'critical',
      channels: ['email'],
      recipientRoles: ['leader'],
      ...change,
    });
  const priorityOfFire = async () =>
    (await company.submit({answers: {what: ' FIRE'}})).priority;

  it('take effect when saved, and stop when switched off', async () => {
    const rule = await ok(post());
    expect(await priorityOfFire()).toBe('critical');

    await ok(
      company.admin.org.patch(`/alert-rules/${rule.id}`, {active: false}),
    );
    expect(await priorityOfFire()).toBe('low');
    expect((await ok(company.admin.org.get('/alert-rules'))).items).toEqual([
      {...rule, active: false},
    ]);
  });

  it('are added once, however often their id is sent', async () => {
    const id = crypto.randomUUID();
    const rule = await ok(post({id}));
    expect(await ok(post({id}))).toEqual(rule);
    expect((await ok(company.admin.org.get('/alert-rules'))).items).toEqual([
      rule,
    ]);
  });

  it('raise the priority even with no channel or recipient', async () => {
    await ok(post({channels: [], recipientRoles: []}));
    expect(await priorityOfFire()).toBe('critical');
  });

  it('can be sent back whole and switched off, though their form has outgrown them', async () => {
    const rule = await ok(post());
    const {org} = company.admin;
    const form = `/templates/${company.hazard.id}`;
    await ok(org.patch(form, {fields: [{key: 'a', label: 'A', type: 'text'}]}));
    await ok(org.post(`${form}/publish`, {confirmRuleIds: [rule.id]}));
    const off = {...rule, active: false};
    expect(await ok(org.patch(`/alert-rules/${rule.id}`, off))).toEqual(off);
  });

  it('are refused when they could never work', async () => {
    const other = await addCompany(server);
    const problemsOf = async (change: object) =>
      (await post(change)).body.error.fields;
    expect(await problemsOf({templateId: other.hazard.id})).toEqual({
      templateId: 'not_found',
    });
    expect(await problemsOf({recipientMemberIds: [other.leader.id]})).toEqual({
      recipientMemberIds: 'not_found',
    });
    expect(
      await problemsOf({
        condition: {kind: 'scaleAtMost', fieldKey: 'what', value: 2},
      }),
    ).toEqual({
      'condition.fieldKey': 'wrong_field_type',
    });
  });

  it('can name a field that is not published yet', async () => {
    const fields = [{key: 'hurt', label: 'Anyone hurt?', type: 'yesNo'}];
    await ok(
      company.admin.org.patch(`/templates/${company.hazard.id}`, {fields}),
    );
    expect(
      (
        await post({
          condition: {kind: 'equals', fieldKey: 'hurt', value: 'yes'},
        })
      ).status,
    ).toBe(201);
  });

  it('belong to the admins of the whole organisation', async () => {
    const localAdmin = await company.addPerson('Kim Ito', [
      ['admin', company.units.region],
    ]);
    const other = await addCompany(server);
    const rule = await ok(post());
    expect((await post({}, localAdmin)).status).toBe(403);
    expect(
      (await other.admin.org.patch(`/alert-rules/${rule.id}`, {active: false}))
        .status,
    ).toBe(404);
  });
});

describe('failed deliveries', () => {
  const failuresFor = async (admin: TestPerson) => {
    const {items} = await ok(admin.org.get('/deliveries/failures'));
    return items
      .map(
        (group: Record<string, string>) =>
          `${group.memberName} ${group.cause} ${group.count}`,
      )
      .sort();
  };

  async function submitAndFail() {
    const record = await company.submit();
    await expectArrival(company, record, [
      {state: 'sent'},
      {state: 'failed', attempts: 1, cause: 'channel_not_set_up'},
    ]);
    return record;
  }

  beforeEach(async () => {
    await addRule(company, {channels: ['email', 'sms', 'push']});
  });

  it('are grouped with their records, and can be dismissed. Push that was never turned on is not among them', async () => {
    const records = [await submitAndFail(), await submitAndFail()];
    const {admin, leader} = company;
    expect(
      (await ok(admin.org.get('/deliveries/failures'))).items,
    ).toMatchObject([
      {
        memberName: 'Jo Park',
        cause: 'channel_not_set_up',
        count: 2,
        records: records.reverse().map(({id, submittedAt}) => ({
          id,
          submittedAt,
          templateName: 'Hazard',
          unitName: 'Crew 4',
        })),
      },
    ]);

    await ok(
      admin.org.post('/deliveries/dismiss', {
        memberId: leader.id,
        channel: 'sms',
        cause: 'channel_not_set_up',
      }),
    );
    expect(await failuresFor(admin)).toEqual([]);
    expect(await detailOf(company, records[0]!)).toMatchObject({
      deliveries: [{state: 'sent'}, {state: 'failed'}],
      skipped: [{channel: 'push', cause: 'no_device'}],
    });
  });

  it('are listed page by page, to admins whose scope holds them', async () => {
    const record = await submitAndFail();
    await submitAndFail();
    const south = await company.addUnit('South Region', company.units.hq);
    const southAdmin = await company.addPerson('Kim Ito', [['admin', south]]);
    const northAdmin = await company.addPerson('Sam Lee', [
      ['admin', company.units.region],
    ]);

    for (const admin of [company.admin, northAdmin]) {
      const failed = await readAllPages(
        admin,
        '/deliveries?state=failed&limit=1',
      );
      expect(new Set(failed.map(({id}) => id)).size).toBe(2);
      expect(await readAllPages(admin, '/deliveries?limit=3')).toHaveLength(4);
    }
    expect(await readAllPages(southAdmin, '/deliveries?state=failed')).toEqual(
      [],
    );
    expect(await failuresFor(southAdmin)).toEqual([]);

    const group = {
      memberId: company.leader.id,
      channel: 'push',
      cause: 'no_device',
    };
    const ofRecord = `/deliveries?submissionId=${record.id}`;
    expect(await readAllPages(company.leader, ofRecord)).toHaveLength(2);
    const refusals = await Promise.all([
      southAdmin.org.post('/deliveries/resend', group),
      southAdmin.org.get(ofRecord),
      company.leader.org.get('/deliveries?state=failed'),
      company.admin.org.get(`/deliveries?submissionId=${randomUUID()}`),
      company.admin.org.get('/deliveries?cursor=nonsense'),
    ]);
    expect(refusals.map(({status}) => status)).toEqual([
      403, 403, 403, 404, 400,
    ]);
  });
});

describe('channels', () => {
  const test = (channel: string) =>
    ok(company.admin.org.post(`/channels/${channel}/test`, {}));

  it('say whether they are set up, and send the admin a test', async () => {
    expect((await ok(company.admin.org.get('/channels'))).items).toEqual([
      {channel: 'email', setUp: true, fault: null},
      {channel: 'sms', setUp: false, fault: null},
      {channel: 'push', setUp: true, fault: null},
    ]);
    expect(await ok(company.leader.org.get(''))).toMatchObject({
      sendsTexts: false,
    });
    expect(await test('sms')).toMatchObject({
      sent: false,
      cause: 'channel_not_set_up',
    });
    expect(await test('push')).toMatchObject({sent: false, cause: 'no_device'});
    expect(await test('email')).toMatchObject({sent: true});
    expect(server.mailer.sent.map(({to}) => to)).toContain(company.admin.email);
  });

  it('count a test push as sent only when the device confirms it', async () => {
    const device = await connectLive(
      server,
      company.id,
      company.admin,
      'desk-1',
    );
    const ignored = test('push');
    await device.next('push');
    const confirmed = test('push');
    const {deliveryId} = await device.next('push');
    device.send({type: 'push.received', deliveryId});

    expect(await confirmed).toMatchObject({sent: true});
    expect(await ignored).toMatchObject({sent: false, cause: 'device_away'});
  });
});
