import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {createHttpClient, ok} from '../support/http';
import {
  createDeployment,
  runNode,
  type Deployment,
} from '../support/serverProcess';

let deployment: Deployment;
beforeAll(async () => {
  deployment = await createDeployment();
});
afterAll(() => deployment.stop());

async function finish(...command: Parameters<typeof runNode>) {
  const run = runNode(...command);
  return {code: await run.ended, lines: run.output().trim().split('\n')};
}

function orgCreate(...args: string[]) {
  const {DATABASE_URL, PUBLIC_URL} = deployment.settings;
  return finish(['--import', 'tsx', 'server/src/orgCreate.ts', ...args], {
    DATABASE_URL,
    PUBLIC_URL,
  });
}

function start(settings: Deployment['settings']) {
  return finish(['server/dist/main.js'], {...deployment.settings, ...settings});
}

describe('org:create', () => {
  test('migrates an empty database and ends with an invite that makes the first admin', async () => {
    const {code, lines} = await orgCreate(
      '--name',
      'Tōtara Roading',
      '--email',
      'Pat@Example.com',
      '--time-zone',
      'Pacific/Auckland',
      '--country',
      'NZ',
    );
    expect(code).toBe(0);
    const [, invite] =
      /^https:\/\/safety\.example\.com\/app\/invite\/(\S+)$/.exec(
        lines.at(-1)!,
      )!;

    const server = await deployment.startServer();
    const {accessToken} = await ok(
      server.anonymous.post(`/invites/${invite}/accept`, {name: 'Pat'}),
    );
    expect(
      await ok(createHttpClient(server.url, () => accessToken).get('/me')),
    ).toMatchObject({
      email: 'pat@example.com',
      memberships: [
        {orgName: 'Tōtara Roading', roles: [{unitId: null, role: 'admin'}]},
      ],
    });
  });

  test.each([
    [['--name', 'Tōtara'], '--email is missing'],
    [
      ['--name', 'Tōtara', '--email', 'pat@example.com', '--time-zone', 'Mars'],
      'time zone',
    ],
  ])('names what is wrong with %j', async (args, cause) => {
    const {code, lines} = await orgCreate(...args);
    expect(code).toBe(1);
    expect(lines[0]).toContain(cause);
  });
});

describe('start', () => {
  test('names each missing or bad setting, and nothing else', async () => {
    expect(await start({JWT_SECRET: 'short', SMTP_URL: undefined})).toEqual({
      code: 1,
      lines: [
        expect.stringMatching(/^JWT_SECRET is not valid/),
        expect.stringMatching(/^SMTP_URL is not set/),
      ],
    });
  });

  test('names DATABASE_URL when there is no such database', async () => {
    const DATABASE_URL = deployment.settings.DATABASE_URL!.replace(
      'crewline_test_',
      'crewline_absent_',
    );
    expect(await start({DATABASE_URL})).toEqual({
      code: 1,
      lines: [expect.stringMatching(/^DATABASE_URL /)],
    });
  });

  test('names PORT when it is taken', async () => {
    const {code, lines} = await start({
      PORT: new URL(deployment.smtp.url).port,
    });
    expect(code).toBe(1);
    expect(lines).toContainEqual(
      expect.stringMatching(/^HOST and PORT .*EADDRINUSE/),
    );
  });
});
