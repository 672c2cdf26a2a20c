import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import type {SubmissionDetail} from '@crewline/domain';
import {expect, onTestFinished, test} from 'vitest';
import {seedDemo} from '../../dev/demo/seed';
import {DEMO_LOGINS} from '../../dev/logins';
import {migrate} from '../../server/src/db/migrate';
import {signInToDemo} from '../support/demo';
import {ok} from '../support/http';
import {
  createDeployment,
  type Deployment,
  type ServerProcess,
} from '../support/serverProcess';

const run = promisify(execFile);

async function deploy(): Promise<Deployment> {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.stop());
  return deployment;
}

function imageKeysOf({fields, answers}: SubmissionDetail): string[] {
  return fields
    .filter(({type}) => type === 'photo' || type === 'signature')
    .flatMap(({key}) => (answers[key] as string | string[] | undefined) ?? []);
}

/** All that an admin can read through the API. */
async function readEverything(server: ServerProcess) {
  const {http, org} = await signInToDemo(server, DEMO_LOGINS.admin);
  const setUp = await Promise.all(
    ['', '/units', '/members', '/templates', '/alert-rules'].map(path =>
      ok(org.get(path)),
    ),
  );

  const records: SubmissionDetail[] = [];
  for (let query: string | null = ''; query !== null;) {
    const {items, nextCursor} = await ok(org.get(`/submissions${query}`));
    for (const {id} of items)
      records.push(await ok(org.get(`/submissions/${id}`)));
    query = nextCursor && `?cursor=${encodeURIComponent(nextCursor)}`;
  }

  const images: string[] = [];
  for (const key of records.flatMap(imageKeysOf)) {
    images.push(
      createHash('sha256')
        .update(await ok(http.get(`/media/${key}`)))
        .digest('hex'),
    );
  }
  return {setUp, records, images};
}

test('a dump restored into an empty database gives back every record and image, and work goes on', async () => {
  const [original, copy] = [await deploy(), await deploy()];
  const {db} = original.database;
  await migrate(db);
  await seedDemo(original.database);
  const running = await original.startServer();

  const before = await readEverything(running);
  expect(before.images.length).toBeGreaterThan(50);
  expect(
    await db.selectFrom('submissions').select('id').execute(),
  ).toHaveLength(before.records.length);
  expect(await db.selectFrom('media').select('key').execute()).toHaveLength(
    before.images.length,
  );

  const folder = await mkdtemp(join(tmpdir(), 'crewline-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  const dump = join(folder, 'crewline.dump');
  await run('pg_dump', [
    '--format=custom',
    `--file=${dump}`,
    original.settings.DATABASE_URL!,
  ]);
  await run('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${copy.settings.DATABASE_URL}`,
    dump,
  ]);

  const restored = await copy.startServer();
  expect(await readEverything(restored)).toEqual(before);

  const {org} = await signInToDemo(restored, DEMO_LOGINS.leader);
  const [{id, unitId}] = (await ok(org.get('/submissions?view=needsAction')))
    .items;
  await ok(
    org.post(`/submissions/${id}/events`, {
      id: crypto.randomUUID(),
      action: 'escalate',
      fromUnitId: unitId,
    }),
  );
  await expect
    .poll(() => copy.smtp.received.map(({to}) => to), {timeout: 10_000})
    .toEqual([DEMO_LOGINS['region manager']]);
});
