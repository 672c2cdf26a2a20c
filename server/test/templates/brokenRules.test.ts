import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

const note = {key: 'note', label: 'Note', type: 'text'} as const;
const care = {
  key: 'care',
  label: 'Care needed',
  type: 'singleChoice' as const,
  options: ['First aid', 'Hospital'],
};

describe('publishing a form that an alert rule tests', () => {
  let path: string;
  let ruleId: string;

  beforeEach(async () => {
    const form = await company.addForm({
      name: 'Injury',
      unitIds: [company.units.hq],
      fields: [note, care],
    });
    path = `/templates/${form.id}`;
    ruleId = await company.addRule({
      templateId: form.id,
      condition: {kind: 'equals', fieldKey: 'care', value: 'Hospital'},
      priority: 'critical',
      channels: ['sms'],
      recipientRoles: ['manager'],
    });
  });

  async function publish(fields: object[], body = {}) {
    await ok(company.admin.org.patch(path, {fields}));
    return company.admin.org.post(`${path}/publish`, body);
  }

  it.each([
    ['field', [note]],
    ['option', [note, {...care, options: ['First aid']}]],
  ])('stops and names the rule when its %s is dropped', async (_, fields) => {
    expect(await publish(fields)).toMatchObject({
      status: 409,
      body: {
        error: {
          code: 'breaks_rules',
          message: expect.stringContaining(
            'the critical alert for when “Care needed” is “Hospital”',
          ),
          details: {ruleIds: [ruleId], rules: [{id: ruleId}]},
        },
      },
    });
    expect(await ok(company.admin.org.get(path))).toMatchObject({
      version: 1,
      unpublished: {fields},
    });
  });

  it('goes ahead when the rule still fits', async () => {
    expect((await publish([{...care, label: 'Treatment'}])).status).toBe(200);
  });

  it('keeps a confirmed rule active, and does not name it again', async () => {
    await ok(publish([note], {confirmRuleIds: [ruleId]}));
    expect((await ok(publish([{...note, label: 'Notes'}]))).version).toBe(3);
    expect(
      (await ok(company.admin.org.get('/alert-rules'))).items,
    ).toMatchObject([{id: ruleId, active: true}]);
  });
});
