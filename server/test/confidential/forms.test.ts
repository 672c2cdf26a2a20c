import {randomUUID} from 'node:crypto';
import {createOrgChart, readersOf} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok, type Reply} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import {
  reportOf,
  type TestForm,
  type TestPerson,
} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {act, addRule, detailOf, settled, toldOf} from '../alerts/story';

let server: TestServer;
let company: Company;
let team: string;
let confidant: TestPerson;
let form: TestForm;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  team = await company.addUnit('People', company.units.hq);
  confidant = await company.addPerson('Dana Ruiz', [['manager', team]]);
  form = await company.addForm({
    name: 'Speak up',
    unitIds: [company.units.region],
    sendToUnitId: team,
    fields: [{key: 'what', label: 'What happened?', type: 'longText'}],
  });
});

async function publish(
  {id}: TestForm,
  sendToUnitId: string | null,
): Promise<Reply> {
  const {org} = company.admin;
  await ok(org.patch(`/templates/${id}`, {sendToUnitId}));
  return org.post(`/templates/${id}/publish`, {});
}

const deactivate = ({id}: TestPerson): Promise<unknown> =>
  ok(company.admin.org.patch(`/members/${id}`, {active: false}));

const itemsOf = async ({org}: TestPerson, path: string) =>
  (await ok(org.get(path))).items;

test('a report is confidential if its own version or the live one says so, and keeps the readers that its author saw', async () => {
  const atTeam = {confidential: true, unitId: team, originUnitId: team};
  await ok(publish(company.hazard, team));
  expect(await company.submit()).toMatchObject(atTeam);
  for (const live of [null, company.units.region]) {
    await ok(publish(form, live));
    const sent = await company.submit({form, unitId: randomUUID()});
    expect(sent).toMatchObject(atTeam);
  }
});

test('an ordinary draft that was sent under a later version’s promise keeps it, and no other unit can be claimed', async () => {
  const {worker, hazard, units} = company;
  const send = (sendToUnitId: string): Promise<Reply> =>
    worker.http.put(`/submissions/${randomUUID()}`, {
      ...reportOf(hazard, units.crew, {what: 'Jo shouts'}),
      sendToUnitId,
    });
  expect((await send(team)).body.error.fields).toEqual({
    templateVersion: 'invalid',
  });

  await ok(publish(hazard, team));
  expect((await send(units.crew)).status).toBe(422);
  for (const live of [units.region, null]) {
    await ok(publish(hazard, live));
    expect(await ok(send(team))).toMatchObject({
      confidential: true,
      originUnitId: team,
    });
  }
  expect(await itemsOf(company.leader, '/submissions')).toEqual([]);
});

test('a report is refused when a restore has given its version’s number to other readers', async () => {
  const {worker, regionManager, units} = company;
  const {version} = await ok(publish(form, units.region));
  const reply = await worker.http.put(`/submissions/${randomUUID()}`, {
    ...reportOf(form, units.crew, {what: 'Ravi shouts'}),
    templateVersion: version,
    sendToUnitId: team,
  });
  expect(await itemsOf(regionManager, '/submissions')).toEqual([]);
  expect(reply.body.error.fields).toEqual({templateVersion: 'invalid'});
});

test('an admin of the unit alone learns which forms were ever sent there, with no report on them', async () => {
  const teamAdmin = await company.addPerson('Claire', [['admin', team]]);
  await ok(publish(form, null));
  expect(await itemsOf(teamAdmin, '/templates/names')).toContainEqual({
    id: form.id,
    name: 'Speak up',
    archived: false,
    sendToUnitId: null,
    everSentTo: [team],
  });
});

test('publishing needs a live unit with someone who can act, and an admin of that unit', async () => {
  const {admin, units} = company;
  const regionAdmin = await company.addPerson('Claire', [
    ['admin', units.region],
  ]);
  const change = regionAdmin.org.patch(`/templates/${form.id}`, {
    sendToUnitId: null,
  });
  expect((await change).status).toBe(403);
  const unknown = admin.org.patch(`/templates/${form.id}`, {
    sendToUnitId: randomUUID(),
  });
  expect((await unknown).body.error.fields).toEqual({
    sendToUnitId: 'not_found',
  });

  const problem = async () => (await publish(form, team)).body.error.fields;
  await deactivate(confidant);
  expect(await problem()).toEqual({sendToUnitId: 'nobody_to_act'});
  await ok(admin.org.patch(`/units/${team}`, {archived: true}));
  expect(await problem()).toEqual({sendToUnitId: 'archived'});
});

test('a rule that names only outsiders falls to the nearest reader, also once the unit is empty or archived', async () => {
  const {admin, leader, units} = company;
  await addRule(company, {
    priority: 'medium',
    recipientRoles: [],
    recipientMemberIds: [leader.id],
  });
  const told = async () => toldOf(company, await company.submit({form}));
  expect(await told()).toEqual(['arrival Dana Ruiz: email push']);
  await deactivate(confidant);
  expect(await told()).toEqual(['arrival Mere Hall: email push']);
  await ok(admin.org.patch(`/units/${team}`, {archived: true}));
  expect(await told()).toEqual(['arrival Mere Hall: email push']);

  await settled(server);
  expect(
    await itemsOf(company.baseManager, '/submissions?view=needsAction'),
  ).toMatchObject(Array(3).fill({originUnitId: team, unitId: units.hq}));
  expect(await itemsOf(company.regionManager, '/submissions')).toEqual([]);
});

test('a worker’s device learns of every reader, and hears when they change', async () => {
  const {worker, admin, leader} = company;
  async function readers(): Promise<string[]> {
    const chart = createOrgChart(
      await itemsOf(worker, '/units?view=mine'),
      await itemsOf(worker, '/contacts'),
    );
    const place = {authorId: '', unitId: team, originUnitId: team};
    return [...readersOf(chart, place)].map(({name}) => name);
  }
  expect(await readers()).toEqual(['Dana Ruiz', 'Mere Hall', 'Alex Moore']);

  const phone = await connectLive(server, company.id, worker);
  await ok(
    admin.org.put(`/members/${leader.id}/roles/${team}`, {role: 'leader'}),
  );
  await phone.next('organisation.changed');
  expect(await readers()).toContain('Jo Park');
  await phone.close();
});

test('no message or alert names the form, and a reader who loses their role loses the alerts too', async () => {
  const phone = await connectLive(server, company.id, confidant, randomUUID());
  await addRule(company);
  const {id} = await company.submit({form});
  await settled(server);
  const messages = [server.mailer, server.smsSender, server.pushSender]
    .flatMap(({sent}) => sent.map(one => JSON.stringify(one)))
    .filter(one => one.includes(id));
  expect(messages).toEqual(
    Array(3).fill(expect.stringContaining('Confidential report')),
  );
  expect(messages.join()).not.toMatch(/Speak up|Washout|Tama|Crew 4/);
  expect(await itemsOf(confidant, '/alerts')).toMatchObject([
    {templateName: 'Confidential report', unitName: 'People'},
  ]);
  expect(await itemsOf(confidant, '/templates/names')).toContainEqual(
    expect.objectContaining({name: 'Speak up'}),
  );

  await ok(
    company.admin.org.put(`/members/${confidant.id}/roles/${team}`, {
      role: 'worker',
    }),
  );
  expect(await itemsOf(confidant, '/alerts')).toEqual([]);
  expect(await ok(confidant.org.get('/alerts/count'))).toEqual({count: 0});
  await phone.close();
});

test('a deactivated member’s attempt is listed, unnamed, only to admins who could have read it', async () => {
  const {admin, worker, units} = company;
  const regionAdmin = await company.addPerson('Claire', [
    ['admin', units.region],
  ]);
  await deactivate(worker);
  await worker.http.put(
    `/submissions/${randomUUID()}`,
    reportOf(form, units.crew, {what: 'Threats'}),
  );
  expect(await itemsOf(admin, '/refused-reports')).toMatchObject([
    {templateName: 'Confidential report'},
  ]);
  expect(await itemsOf(regionAdmin, '/refused-reports')).toEqual([]);
});

test('that holds when a restore has lost the version that made the form confidential', async () => {
  const {admin, worker, units, hazard} = company;
  const regionAdmin = await company.addPerson('Claire', [
    ['admin', units.region],
  ]);
  await deactivate(worker);
  // The unit may be lost too.
  for (const sendToUnitId of [team, randomUUID()])
    await worker.http.put(`/submissions/${randomUUID()}`, {
      ...reportOf(hazard, units.crew, {what: 'Threats'}),
      sendToUnitId,
    });
  expect(await itemsOf(admin, '/refused-reports')).toMatchObject(
    Array(2).fill({templateName: 'Confidential report'}),
  );
  expect(await itemsOf(regionAdmin, '/refused-reports')).toEqual([]);
});

test('its author’s messages do not even call it confidential, and its texts delay no other record’s', async () => {
  const {worker, baseManager} = company;
  await addRule(company, {
    priority: 'high',
    channels: ['sms'],
    recipientMemberIds: [baseManager.id],
  });
  for (let count = 0; count < 5; count++) await company.submit({form});
  await ok(act(confidant, await company.submit({form}), 'close'));
  await settled(server);
  const mail = server.mailer.sent.filter(({to}) => to === worker.email);
  expect(mail).toMatchObject([{subject: 'Report closed'}]);
  expect(JSON.stringify(mail)).not.toMatch(/confidential|Speak up|People/i);

  const ordinary = await company.submit();
  await settled(server);
  expect((await detailOf(company, ordinary)).deliveries).toContainEqual(
    expect.objectContaining({memberId: baseManager.id, state: 'sent'}),
  );
});
