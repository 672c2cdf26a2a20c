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

const WORKERS_READS = [
  '',
  '/units?view=mine',
  '/members',
  '/contacts',
  '/templates',
  '/submissions',
  '/alerts',
];

function read(
  person: TestPerson,
  path: string,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(`${server.url}/orgs/${company.id}${path}`, {
    headers: {authorization: `Bearer ${person.accessToken()}`, ...headers},
  });
}

/** Those of the reads that bring a body again after the change. */
async function downloadsAfter(
  person: TestPerson,
  change: () => Promise<unknown>,
  paths = WORKERS_READS,
): Promise<string[]> {
  const before = await Promise.all(paths.map(path => read(person, path)));
  await change();
  const after = await Promise.all(
    paths.map((path, index) =>
      read(person, path, {
        'if-none-match': before[index]?.headers.get('etag') ?? '',
      }),
    ),
  );
  return paths.filter((_, index) => after[index]?.status !== 304);
}

test('an admin downloads nothing again while nothing changes', async () => {
  await company.submit();
  const paths = [...WORKERS_READS, '/units', '/alert-rules'];
  expect(await downloadsAfter(company.admin, async () => {}, paths)).toEqual(
    [],
  );
});

test('a worker downloads only what a change has touched', async () => {
  const {admin, leader, worker, units} = company;
  const far = await company.addUnit('South Region', units.hq);
  await company.submit();
  const rename = (id: string) => () =>
    ok(admin.org.patch(`/units/${id}`, {name: 'Renamed'}));

  expect(await downloadsAfter(worker, rename(far))).toEqual([]);
  expect(
    await downloadsAfter(worker, () =>
      company.addForm({name: 'Quarry check', unitIds: [far]}),
    ),
  ).toEqual([]);
  expect(await downloadsAfter(worker, rename(units.crew))).toEqual([
    '/units?view=mine',
    '/submissions',
  ]);
  expect(
    await downloadsAfter(worker, () =>
      ok(leader.org.patch(`/members/${leader.id}`, {name: 'Jo Reed'})),
    ),
  ).toEqual(['/contacts']);
  expect(await downloadsAfter(worker, company.submit)).toEqual([
    '/submissions',
  ]);
});

test('a list of records is downloaded again after any change to what it shows', async () => {
  const {leader, worker, units} = company;
  const {id} = await company.submit();
  const rename = (person: TestPerson) => () =>
    ok(person.org.patch(`/members/${person.id}`, {name: 'Renamed'}));
  const changes = [
    () =>
      server.database.db
        .updateTable('submissions')
        .set({overdue: true})
        .where('id', '=', id)
        .execute(),
    () =>
      ok(
        leader.org.post(`/submissions/${id}/events`, {
          id: crypto.randomUUID(),
          action: 'acknowledge',
          fromUnitId: units.crew,
        }),
      ),
    rename(leader),
    rename(worker),
  ];
  const paths = ['/submissions'];
  for (const change of changes)
    expect(await downloadsAfter(worker, change, paths)).toEqual(paths);
});

test('a tag is found in a list, and gets nobody past a refusal', async () => {
  const {admin, worker} = company;
  const tag = (await read(worker, '/templates')).headers.get('etag');
  const ask = () =>
    read(worker, '/templates', {'if-none-match': `"other", ${tag}`});
  const unchanged = await ask();
  expect([unchanged.status, await unchanged.text()]).toEqual([304, '']);
  expect(unchanged.headers.get('etag')).toBe(tag);
  expect(unchanged.headers.get('cache-control')).toBe('no-store');

  await ok(admin.org.patch(`/members/${worker.id}`, {active: false}));
  const refused = await ask();
  expect([refused.status, refused.headers.get('etag')]).toEqual([403, null]);
});

test('large reads are compressed, and small ones and answers to writes are not', async () => {
  const {worker, hazard, units} = company;
  const answers = {what: 'Washout on the access road. '.repeat(100).trim()};
  const written = await worker.http.put(
    `/submissions/${crypto.randomUUID()}`,
    reportOf(hazard, units.crew, answers),
  );
  expect(written.body.answers).toEqual(answers);
  expect(written.headers.get('content-encoding')).toBeNull();

  for (const path of ['/submissions', '/submissions.csv']) {
    const plain = await read(worker, path, {'accept-encoding': 'identity'});
    expect(plain.headers.get('content-encoding')).toBeNull();
    const text = await plain.text();
    expect(text).toContain(answers.what);
    for (const encoding of ['gzip', 'br']) {
      const packed = await read(worker, path, {'accept-encoding': encoding});
      expect(packed.headers.get('content-encoding')).toBe(encoding);
      expect(packed.headers.get('etag')).toBe(plain.headers.get('etag'));
      expect(await packed.text()).toBe(text);
    }
  }
  const small = await read(worker, '/alerts/count');
  expect(small.headers.get('content-encoding')).toBeNull();
});

test('my units are those in line with my roles, and all of them for an admin', async () => {
  const {worker, regionManager, units} = company;
  await company.addUnit('Crew 5', units.region);
  const south = await company.addUnit('South Region', units.hq);
  const southAdmin = await company.addPerson('Sam Okoro', [['admin', south]]);
  async function names(person: TestPerson, query: string): Promise<string[]> {
    const {items} = await ok(person.org.get(`/units${query}`));
    return items.map(({name}: {name: string}) => name);
  }

  const north = ['Crew 4', 'Crew 5', 'HQ', 'North Region'];
  const all = [...north, 'South Region'];
  expect(await names(worker, '?view=mine')).toEqual([
    'Crew 4',
    'HQ',
    'North Region',
  ]);
  expect(await names(regionManager, '?view=mine')).toEqual(north);
  expect(await names(southAdmin, '?view=mine')).toEqual(all);
  expect(await names(worker, '')).toEqual(all);
  expect(await names(worker, '?view=')).toEqual(all);
});

test('my units keep those that a move took out of my line', async () => {
  const {admin, worker, regionManager, units} = company;
  const south = await company.addUnit('South Region', units.hq);
  await company.addUnit('Crew 9', south);
  await ok(admin.org.patch(`/units/${units.crew}`, {parentId: south}));

  for (const {org} of [worker, regionManager])
    expect((await ok(org.get('/units?view=mine'))).items).toMatchObject(
      ['Crew 4', 'HQ', 'North Region', 'South Region'].map(name => ({name})),
    );
});
