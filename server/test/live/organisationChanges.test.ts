import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok, type Reply} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {judgeChange, takeSnapshot} from '../../src/live/changes';
import {readDirectory} from '../../src/organisations/directory';

let server: TestServer;
let company: Company;
let farWorker: TestPerson;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  company = await addCompany(server);
  const south = await company.addUnit('South Region', company.units.hq);
  farWorker = await company.addPerson('Li Wen', [['worker', south]]);
});
afterAll(() => server.stop());

const names = (...people: {name: string}[]) =>
  people.map(({name}) => name).sort();

async function toldOf(
  change: () => Promise<Reply>,
): Promise<Record<string, string[]>> {
  const {db} = server.database;
  const snapshot = async () =>
    takeSnapshot(db, await readDirectory(db, company.id));
  const before = await snapshot();
  await ok(change());
  const after = await snapshot();
  const urgencyFor = judgeChange(before, after);
  const told = (urgency: string) =>
    names(
      ...after.directory.chart.people.filter(
        member => urgencyFor(member) === urgency,
      ),
    );
  return {now: told('now'), soon: told('soon')};
}

const editProfile = (person: TestPerson, change: object) => () =>
  person.org.patch(`/members/${person.id}`, change);

test('a profile edit that no other device holds reaches only its owner and the admins', async () => {
  const {worker, leader, admin} = company;
  expect(await toldOf(editProfile(worker, {phone: '021 555 0101'}))).toEqual({
    now: names(worker, admin),
    soon: [],
  });
  expect(await toldOf(editProfile(leader, {language: 'es'}))).toEqual({
    now: names(leader, admin),
    soon: [],
  });
});

test("a leader's new number reaches those who might call it", async () => {
  const {worker, leader, regionManager, baseManager, admin} = company;
  expect(await toldOf(editProfile(leader, {phone: '021 555 0102'}))).toEqual({
    now: names(leader, admin),
    soon: names(worker, regionManager, baseManager),
  });
});

test('a worker’s leaving and return reach those who read their reports', async () => {
  const {worker, leader, regionManager, baseManager, admin} = company;
  for (const active of [false, true])
    expect(
      await toldOf(() => admin.org.patch(`/members/${worker.id}`, {active})),
    ).toEqual({
      now: names(worker, admin),
      soon: names(leader, regionManager, baseManager),
    });
});

test('a draft reaches the admins, and publishing it reaches everyone', async () => {
  const {admin, hazard} = company;
  const client = await connectLive(server, company.id, farWorker);
  const path = `/templates/${hazard.id}`;
  expect(await toldOf(() => admin.org.patch(path, {name: 'Hazards'}))).toEqual({
    now: names(admin),
    soon: [],
  });

  const {soon} = await toldOf(() => admin.org.post(`${path}/publish`, {}));
  expect(soon).toHaveLength(5);
  await client.next('organisation.changed');
});

test('a message for more sockets than go at once reaches each of them', async () => {
  const clients = await Promise.all(
    Array.from({length: 50}, () => connectLive(server, company.id, farWorker)),
  );
  await ok(
    company.admin.org.patch(`/units/${company.units.hq}`, {name: 'Base'}),
  );
  await expect
    .poll(() =>
      clients.map(client => client.received('organisation.changed').length),
    )
    .toEqual(Array(50).fill(1));
});
