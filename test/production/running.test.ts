import {sql} from 'kysely';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../support/company';
import {ok} from '../support/http';
import {uploadImage} from '../support/images';
import {connectLive} from '../support/live';
import {
  createDeployment,
  type Deployment,
  type ServerProcess,
} from '../support/serverProcess';

let deployment: Deployment;
let server: ServerProcess;
let company: Company;

beforeAll(async () => {
  deployment = await createDeployment();
});
beforeEach(async () => {
  server = await deployment.startServer();
  company = await addCompany(server);
  return () => server.stop();
});
afterAll(() => deployment.stop());

async function mailed(pattern: RegExp): Promise<string> {
  const find = () =>
    deployment.smtp.received
      .map(({text}) => pattern.exec(text)?.[1])
      .findLast(Boolean);
  await expect.poll(find).toBeDefined();
  return find()!;
}

test('the log is JSON lines with no secret, invite code or answer, even from a database error', async () => {
  const {anonymous, database} = server;
  const email = 'new.starter@example.com';
  const password = 'a long private phrase';
  const answer = 'Asbestos in the smoko hut';

  await ok(
    company.admin.org.post('/invites', {
      email,
      role: 'worker',
      unitId: company.units.crew,
    }),
  );
  const invite = await mailed(/\/app\/invite\/(\S+)/);
  await anonymous.get(`/app/invite/${invite}`);
  await anonymous.get(`/mistyped/${invite}`);
  await anonymous.get(`/invites/${invite}%zz`);
  const tokens = await ok(
    anonymous.post(`/invites/${invite}/accept`, {
      name: 'New Starter',
      password,
    }),
  );
  await ok(anonymous.post('/auth/code/request', {email}));
  const code = await mailed(/(?:^|\s)(\d{6})\b/);
  await ok(anonymous.post('/auth/code/verify', {email, code}));

  // PostgreSQL reports a failed check with the whole row.
  const {id} = await company.submit({answers: {what: answer}});
  await sql`alter table comments add constraint refuses_all check (false) not valid`.execute(
    database.db,
  );
  const failed = await company.leader.org.post(`/submissions/${id}/comments`, {
    id: crypto.randomUUID(),
    text: answer,
  });
  await sql`alter table comments drop constraint refuses_all`.execute(
    database.db,
  );
  expect(failed.status).toBe(500);

  await server.stop();
  const log = server.process.output();
  const lines = log
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({
      method: 'POST',
      route: '/invites/:code/accept',
      status: 200,
    }),
  );
  expect(lines.find(({level}) => level === 'error').err).toMatchObject({
    code: '23514',
    message: expect.stringContaining('refuses_all'),
  });
  for (const secret of [
    invite,
    password,
    answer,
    email,
    tokens.accessToken,
    tokens.refreshToken,
    server.jwtSecret,
    deployment.smtp.password,
  ])
    expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`[" ]${code}\\b`));
});

test('SIGTERM lets a request finish, closes sockets and exits cleanly', async () => {
  const {db} = server.database;
  const live = await connectLive(server, company.id, company.leader);

  const {report, exitCode} = await db.transaction().execute(async holdUp => {
    await sql`lock table status_events`.execute(holdUp);
    const report = company.submit();
    const waiting = sql`select from pg_locks where not granted and relation = 'status_events'::regclass`;
    await expect
      .poll(async () => (await waiting.execute(db.withoutPlugins())).rows)
      .not.toHaveLength(0);
    const exitCode = server.stop('SIGTERM');
    await server.process.printed('Stopping');
    return {report, exitCode};
  });

  expect((await report).status).toBe('submitted');
  expect((await live.closed).reason).toBe('The server is stopping.');
  expect(await exitCode).toBe(0);
  expect(server.process.output()).toContain('"Stopped"');
});

test('the purge clears expired codes and unused uploads, and keeps a record’s photo', async () => {
  const {db} = server.database;
  const {worker} = company;
  const [used, unused] = [
    await uploadImage(worker, company.id),
    await uploadImage(worker, company.id),
  ];
  await company.submit({answers: {what: 'Slip', photos: [used]}});
  await ok(server.anonymous.post('/auth/code/request', {email: worker.email}));
  const codes = () => db.selectFrom('oneTimeCodes').select('email').execute();
  expect(await codes()).toHaveLength(1);

  await server.stop();
  const lastYear = new Date(Date.now() - 365 * 86_400_000);
  await db.updateTable('media').set({createdAt: lastYear}).execute();
  await db.updateTable('oneTimeCodes').set({expiresAt: lastYear}).execute();
  await server.start();

  await expect
    .poll(async () => (await worker.http.get(`/media/${unused}`)).status)
    .toBe(404);
  expect((await worker.http.get(`/media/${used}`)).status).toBe(200);
  expect(await codes()).toEqual([]);
});

test('it still stops when the reader of its log has gone', async () => {
  const {process, stop} = await deployment.startServer();
  process.child.stdout?.destroy();
  expect(await stop()).toBe(0);
});
