import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {makeJpeg, postImage, uploadImage} from '../../../test/support/images';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {secondsAfter} from '../../src/clock';
import {purgeUnusedMedia} from '../../src/media/purge';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

const upload = () => uploadImage(company.worker, company.id);
const attach = (key: string) =>
  company.submit({answers: {what: 'Slip', photos: [key]}});
const statusFor = async (person: TestPerson, key: string) =>
  (await person.http.get(`/media/${key}`)).status;

test("a photo is its uploader's alone until a record holds it", async () => {
  const {worker, leader, units} = company;
  const mate = await company.addPerson('Li Wen', [['worker', units.crew]]);
  const key = await upload();
  expect(await statusFor(worker, key)).toBe(200);
  expect(await statusFor(leader, key)).toBe(403);

  await attach(key);
  expect(await statusFor(leader, key)).toBe(200);
  expect(await statusFor(mate, key)).toBe(403);
  expect((await server.anonymous.get(`/media/${key}`)).status).toBe(401);
  expect(await statusFor(worker, randomUUID())).toBe(404);
});

test('nobody uploads to an organisation that they are not in', async () => {
  const {admin} = await addCompany(server);
  expect((await postImage(admin, company.id, await makeJpeg())).status).toBe(
    403,
  );
});

test('uploads that no record holds are purged after a week, and the rest are not looked at again', async () => {
  const {db} = server.database;
  const purgeAfter = (days: number) =>
    purgeUnusedMedia(db, secondsAfter(server.clock.now(), days * 24 * 3600));
  const [held, abandoned] = [await upload(), await upload()];
  await attach(held);
  const copy = await db
    .selectFrom('media')
    .selectAll()
    .where('key', '=', abandoned)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('media')
    .values(Array.from({length: 450}, () => ({...copy, key: randomUUID()})))
    .execute();

  expect(await purgeAfter(6)).toBe(0);
  expect(await purgeAfter(8)).toBe(451);
  expect(await statusFor(company.worker, abandoned)).toBe(404);
  expect(await statusFor(company.leader, held)).toBe(200);
  expect(
    await db
      .selectFrom('media')
      .select('key')
      .where('kept', '=', false)
      .execute(),
  ).toEqual([]);
});
