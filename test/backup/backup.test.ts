import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {seedDemo} from '../../dev/demo/seed';
import {DEMO_LOGINS} from '../../dev/logins';
import {migrate} from '../../server/src/db/migrate';
import {readEverything, signInToDemo} from '../support/demo';
import {ok} from '../support/http';
import {createDeployment, type Deployment} from '../support/serverProcess';

const run = promisify(execFile);

async function deploy(): Promise<Deployment> {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.stop());
  return deployment;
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
  const [newest] = (await ok(org.get('/submissions'))).items;
  const {items} = await ok(org.get(`/submissions?q=%23${newest.number}`));
  expect(items).toEqual([newest]);
  // The step in the restore checklist.
  const skipped = await sql`
    select setval(record_numbers(id), nextval(record_numbers(id)) + 10000) from organisations
  `.execute(copy.database.db);
  expect(skipped.rows).toEqual([{setval: before.records.length + 10_001}]);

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
