import {randomUUID} from 'node:crypto';
import {fieldSchema, fingerprintOf, type RefusedReport} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {reportOf, type TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

const check = (body: object, by = company.worker) =>
  ok(by.org.post('/submissions/check', body));
const setActive = (active: boolean) =>
  ok(company.admin.org.patch(`/members/${company.worker.id}`, {active}));
const send = (id: string, change = {}, by = company.worker) =>
  by.http.put(`/submissions/${id}`, {
    ...reportOf(company.hazard, company.units.crew, {what: 'Cut my hand'}),
    ...change,
  });
const refusedFor = async (admin: TestPerson): Promise<RefusedReport[]> =>
  (await ok(admin.org.get('/refused-reports'))).items;

test('a check tells nothing of another person’s record, even to one who may read it', async () => {
  const {id} = await company.submit();
  for (const asked of [id, randomUUID()])
    expect(await check({ids: [asked]}, company.leader)).toEqual({
      changed: false,
      missing: [asked],
      withdrawn: [],
      checkpoint: null,
    });
});

test('a checkpoint holds through later reports and responses, and not through a withdrawal', async () => {
  const ids = [(await company.submit()).id, (await company.submit()).id];
  const act = (by: TestPerson, id: unknown, action: string) =>
    ok(by.org.post(`/submissions/${id}/events`, {id: randomUUID(), action}));
  const {checkpoint, missing} = await check({ids});
  expect(missing).toEqual([]);

  server.clock.advance({minutes: 1});
  await company.submit();
  await act(company.leader, ids[0], 'acknowledge');
  expect(await check({ids: [], checkpoint})).toMatchObject({changed: false});

  await act(company.worker, ids[1], 'withdraw');
  expect(await check({ids: [], checkpoint})).toMatchObject({changed: true});
  expect(await check({ids})).toMatchObject({withdrawn: [ids[1]]});
});

test('answers to other questions than the version has are refused', async () => {
  const {fields} = await ok(
    company.worker.org.get(`/templates/${company.hazard.id}`),
  );
  const other = [{...fields[0], label: 'What went well?'}, fields[1]];
  const refusal = await send(randomUUID(), {fingerprint: fingerprintOf(other)});
  expect(refusal.body.error.fields).toEqual({templateVersion: 'invalid'});
  await ok(send(randomUUID(), {fingerprint: fingerprintOf(fields)}));
});

test('a fingerprint stays what released apps send', () => {
  const field = fieldSchema.parse({key: 'a', label: '¿Qué?', type: 'text'});
  expect(fingerprintOf([field])).toBe('ee1f7872');
});

test('a deactivated member’s report is listed once, with no answers, until it arrives', async () => {
  const id = randomUUID();
  await setActive(false);
  for (const {status, body} of await Promise.all([send(id), send(id)]))
    expect([status, body.error.details]).toEqual([
      403,
      {deactivated: {adminsTold: true}},
    ]);
  expect(await refusedFor(company.admin)).toEqual([
    {
      id,
      memberId: company.worker.id,
      memberName: 'Tama Reed',
      templateName: 'Hazard',
      refusedAt: expect.any(String),
    },
  ]);
  const stored = server.database.db.selectFrom('refusedReports').selectAll();
  expect(JSON.stringify(await stored.execute())).not.toContain('Cut my hand');

  await setActive(true);
  await ok(send(id));
  expect(await refusedFor(company.admin)).toEqual([]);
});

test('only the unit’s admins see or dismiss it, and another try does not bring it back', async () => {
  const {addPerson, addUnit, units} = company;
  const near = await addPerson('Near', [['admin', units.region]]);
  const far = await addPerson('Far', [
    ['admin', await addUnit('Yard', units.hq)],
  ]);
  const id = randomUUID();
  await setActive(false);
  await send(id);

  expect(await refusedFor(far)).toEqual([]);
  await far.org.delete(`/refused-reports/${id}`);
  expect(await refusedFor(near)).toHaveLength(1);
  await ok(near.org.delete(`/refused-reports/${id}`));
  await send(id);
  expect(await refusedFor(company.admin)).toEqual([]);
});

test('nothing is listed for a stranger, or for a report that had already arrived', async () => {
  const {id} = await company.submit();
  await setActive(false);
  const stranger = (await addCompany(server)).worker;
  expect((await send(randomUUID(), {}, stranger)).body.error).toEqual({
    code: 'access_denied',
    message: 'Access denied.',
  });
  expect((await send(id)).body.error.details).toEqual({
    deactivated: {adminsTold: false},
  });
  expect(await refusedFor(company.admin)).toEqual([]);
});

test('one former member gets 50 onto the list, however they are sent or dismissed', async () => {
  await setActive(false);
  await Promise.all(Array.from({length: 60}, () => send(randomUUID())));
  const listed = await refusedFor(company.admin);
  expect(listed).toHaveLength(50);
  await ok(company.admin.org.delete(`/refused-reports/${listed[0]?.id}`));
  await send(randomUUID());
  expect(await refusedFor(company.admin)).toHaveLength(49);
});
