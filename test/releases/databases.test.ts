import {readdirSync} from 'node:fs';
import {fieldSchema, type AlertRule} from '@crewline/domain';
import {expect, onTestFinished, test} from 'vitest';
import {DEMO_LOGINS} from '../../dev/logins';
import manifest from '../../package.json';
import {readEverything, signInToDemo} from '../support/demo';
import {ok} from '../support/http';
import {reportOf} from '../support/organisation';
import {startTestServer} from '../support/server';
import {restoreFixture} from './fixture';

const FOLDER = new URL('fixtures/', import.meta.url);
const fixtures = readdirSync(FOLDER);

test('this version has kept its database', () => {
  expect(fixtures).toContain(`${manifest.version}.json.br`);
});

async function upgradeFrom(name: string, more?: string) {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const {readable} = await restoreFixture(server, new URL(name, FOLDER), more);
  return {server, readable};
}

test.each(fixtures)(
  'the database of %s opens whole, and work goes on',
  async name => {
    const {server, readable} = await upgradeFrom(name);
    expect(readable.images.length).toBeGreaterThan(50);
    expect(await readEverything(server)).toMatchObject(readable);

    const {org} = await signInToDemo(server, DEMO_LOGINS.leader);
    const [{id}] = (await ok(org.get('/submissions?view=needsAction'))).items;
    const closing = {id: crypto.randomUUID(), action: 'close'};
    expect(
      await ok(org.post(`/submissions/${id}/events`, closing)),
    ).toMatchObject({status: 'closed'});
  },
);

test('a sign-in of 1.0.0 goes on, and signing out with its token ends a copy', async () => {
  const [id, refreshToken] = [crypto.randomUUID(), 'x'.repeat(43)];
  const {server} = await upgradeFrom(
    '1.0.0.json.br',
    `insert into sessions select '${id}', id, now() from users limit 1;
    insert into refresh_tokens (hash, session_id, expires_at)
    select sha256('${refreshToken}'), '${id}', max(expires_at) from refresh_tokens`,
  );
  const refresh = (tokens: object) =>
    server.anonymous.post('/auth/refresh', tokens);
  const copy = await ok(refresh(await ok(refresh({refreshToken}))));
  await ok(server.anonymous.post('/auth/logout', {refreshToken}));
  expect((await refresh(copy)).status).toBe(401);
});

test('the rules of 1.0.0 follow the options that it reworded, and its set-up stays over', async () => {
  const [form, newOrganisation] = [crypto.randomUUID(), crypto.randomUUID()];
  const content = (options: string[]): string => {
    const field = {key: 'what', label: 'Care', type: 'singleChoice', options};
    const fields = JSON.stringify([fieldSchema.parse(field)]);
    return `(select content || '{"fields": ${fields}, "defaultPriority": "low"}' from template_versions limit 1)`;
  };
  const rule = (on: string, value: string, priority: string): string =>
    `insert into alert_rules (org_id, template_id, condition, priority, channels, recipient_member_ids, recipient_roles, active)
    select id, ${on}, '{"kind": "equals", "fieldKey": "what", "value": "${value}"}', '${priority}', '{email}', '{}', '{leader}', true
    from organisations`;
  const {server} = await upgradeFrom(
    '1.0.0.json.br',
    `insert into templates select '${form}', id, 'published', 2, ${content(['Nothing', 'Clinic', 'Kept in'])}, now() from organisations;
    insert into template_versions values
      ('${form}', 1, ${content(['None', 'Doctor', 'Hospital'])}, now()),
      ('${form}', 2, ${content(['None', 'Clinic', 'Admitted'])}, now());
    ${rule(`'${form}'`, 'Admitted', 'critical')};
    ${rule(`'${form}'`, 'Doctor', 'high')};
    ${rule('null', 'Fire', 'critical')};
    insert into organisations (id, name, time_zone, country, created_at) values ('${newOrganisation}', 'New', 'UTC', 'NZ', now())`,
  );
  const {http, org} = await signInToDemo(server, DEMO_LOGINS.admin);
  const published = await ok(org.post(`/templates/${form}/publish`, {}));

  for (const [templateVersion, what, priority] of [
    [1, 'Hospital', 'critical'],
    [1, 'Doctor', 'high'],
    [2, 'Clinic', 'high'],
    [3, 'Kept in', 'critical'],
    [3, 'Nothing', 'low'],
  ] as const) {
    const report = reportOf(published, published.unitIds[0], {what});
    const path = `/submissions/${crypto.randomUUID()}`;
    expect(
      await ok(http.put(path, {...report, templateVersion})),
    ).toMatchObject({priority});
  }
  const rules: AlertRule[] = (await ok(org.get('/alert-rules'))).items;
  expect(
    rules
      .filter(({condition}) => condition.value === 'Fire')
      .map(({fieldLabel, follows}) => [fieldLabel, follows?.length]),
  ).toEqual([
    ['What happened?', 2],
    ['What is the hazard?', 1],
  ]);
  expect(
    await server.database.db
      .selectFrom('organisations')
      .select('id')
      .where('settingUp', '=', true)
      .execute(),
  ).toEqual([{id: newOrganisation}]);
});
