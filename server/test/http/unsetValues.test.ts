import {randomUUID} from 'node:crypto';
import {beforeAll, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {refusal} from '../../../test/support/refusal';
import {startTestServer} from '../../../test/support/server';

let company: Company;

beforeAll(async () => {
  const server = await startTestServer();
  company = await addCompany(server);
  return () => server.stop();
});

it('takes null for an optional value, at any depth', async () => {
  const field = {key: 'a', label: 'A', type: 'text'};
  const form = await ok(
    company.admin.org.post('/templates', {
      name: 'Check',
      description: null,
      fields: [{...field, required: null, options: null, dateInput: null}],
    }),
  );
  expect(form).toMatchObject({
    description: '',
    fields: [{...field, required: false, options: [], dateInput: 'popup'}],
  });

  const {id} = await company.submit();
  const event = {id: randomUUID(), action: 'close', fromUnitId: null};
  expect(
    await ok(company.leader.org.post(`/submissions/${id}/events`, event)),
  ).toMatchObject({status: 'closed'});
});

it('refuses null for a value that is needed, or cannot be cleared', async () => {
  const {org} = company.admin;
  for (const body of [{}, {name: null}]) {
    expect(await org.post('/units', body)).toMatchObject(
      refusal(400, {name: 'required'}),
    );
  }
  expect(await org.patch('', {chaseSeconds: null})).toMatchObject(
    refusal(400, {chaseSeconds: 'invalid'}),
  );
});

it('takes an empty field key in a rule as none', async () => {
  const rule = await ok(
    company.admin.org.post('/alert-rules', {
      condition: {kind: 'scaleAtMost', fieldKey: '', value: '2'},
      priority: 'high',
      channels: ['email'],
      recipientRoles: ['leader'],
    }),
  );
  expect(rule.condition.fieldKey).toBeNull();
});

it('answers an empty password or code like any bad credential', async () => {
  const {http, email} = company.worker;
  for (const path of ['/auth/login', '/auth/code/verify']) {
    const reply = await http.post(path, {email, password: '', code: ''});
    expect(reply.status).toBe(400);
  }
});

it('ignores an empty filter, and names a repeated one', async () => {
  const {id} = await company.submit();
  const list = (query: string) =>
    company.leader.org.get(`/submissions?${query}`);
  const {items} = await ok(list('status=&unitId=&from=&limit=&cursor='));
  expect(items).toContainEqual(expect.objectContaining({id}));
  expect(await list('status=closed&status=submitted')).toMatchObject(
    refusal(400, {status: 'duplicate'}),
  );
});
