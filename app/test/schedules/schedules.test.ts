import {hash, randomUUID} from 'node:crypto';
import {
  mediaKeysOf,
  type FieldInput,
  type Role,
  type SubmissionDetail,
  type Template,
} from '@crewline/domain';
import fc from 'fast-check';
import sharp from 'sharp';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {makeJpeg, makePhoto, makePng} from '../../../test/support/images';
import {addOrganisation, reportOf} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {
  playSchedule,
  unfinished,
  type Cast,
  type Written,
} from './playSchedule';
import type {PlayedTask} from './playTask';
import {schedules, type Schedule} from './schedule';

const SCHEDULES = Number(process.env.OUTBOX_SCHEDULES ?? 60);
const SEED = Number(process.env.OUTBOX_SEED ?? 1);
const SCHEDULES_PER_ORGANISATION = 20;

/** All differ. Three in four go as a small copy and then two or three parts, and the rest go whole. */
const photos = await Promise.all(
  [...Array(16).keys()].map(async n =>
    n % 4 === 1
      ? makeJpeg({width: 9 + n, height: 8})
      : sharp(await makePhoto(`${n}`))
          .extract({left: 0, top: 0, width: 1600, height: 110 + 5 * n})
          .toBuffer(),
  ),
);

const met = {takenBack: 0, lost: 0, tasksDone: 0};
let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function addCast(): Promise<Cast> {
  const organisation = await addOrganisation(server);
  const unitId = await organisation.addUnit('Crew 4');
  const yardId = await organisation.addUnit('Yard');
  const roles: [Role, string][] = [
    ['worker', unitId],
    ['leader', yardId],
  ];
  const people: Cast['people'] = [
    await organisation.addPerson('Tama Reed', roles),
    await organisation.addPerson('Sam Lee', roles),
  ];
  const fields: FieldInput[] = [
    {key: 'what', label: 'What happened?', type: 'text', required: true},
    {key: 'photos', label: 'Photos', type: 'photo'},
    {key: 'signed', label: 'Signature', type: 'signature'},
  ];
  for (const defaultPriority of ['low', 'medium'] as const)
    await organisation.addForm({
      name: defaultPriority,
      defaultPriority,
      unitIds: [unitId],
      fields,
    });
  const forms: Template[] = (await ok(people[0].org.get('/templates'))).items;
  const named = (name: string): Template =>
    forms.find(form => form.name === name)!;
  const yardHand = await organisation.addPerson('Ana Ruiz', [
    ['worker', yardId],
  ]);
  const yardForm = await organisation.addForm({
    name: 'Yard',
    unitIds: [yardId],
    fields,
  });
  return {
    addRecordToLead: () =>
      ok(
        yardHand.http.put(
          `/submissions/${randomUUID()}`,
          reportOf(yardForm, yardId, {what: 'No guard'}, server.clock.now()),
        ),
      ),
    server,
    people,
    unitId,
    forms: {routine: named('low'), urgent: named('medium')},
    photos,
    signature: await makePng({width: 8, height: 8}),
  };
}

const digestOf = (image: Buffer): string => hash('sha256', image);

async function storedImages(keys: string[]) {
  if (keys.length === 0) return [];
  const rows = await server.database.db
    .selectFrom('media')
    .select(['key', 'bytes', 'onlySmall', 'awaitedSince'])
    .where('key', 'in', keys)
    .execute();
  return keys.map(key => rows.find(row => row.key === key)!);
}

/** What the screen never confirmed may be absent. Nothing may be there twice. */
function expectOnce(
  arrived: {authorId: string}[],
  {author, confirmed}: Written,
): void {
  if (confirmed || arrived.length > 0)
    expect(arrived.map(row => row.authorId)).toEqual([author.id]);
}

/** Each change once and in order. The last may have been stored just as the app ended, and never confirmed. */
async function checkTask(
  {people}: Cast,
  {record, byId, confirmed, done}: PlayedTask,
): Promise<void> {
  const {tasks = [], events}: SubmissionDetail = await ok(
    people[0].org.get(`/submissions/${record.id}`),
  );
  const changes = tasks.flatMap(task => task.events);
  const arrived = [...changes, ...events.slice(1)];
  expect(arrived.slice(0, confirmed.length).map(({action}) => action)).toEqual(
    confirmed,
  );
  expect(arrived.length).toBeLessThanOrEqual(confirmed.length + 1);
  expect(new Set(arrived.map(({action}) => action)).size).toBe(arrived.length);
  expect(changes.filter(one => one.late || one.byMemberId !== byId)).toEqual(
    [],
  );

  const finished = changes.find(({action}) => action === 'done');
  if (!finished) return;
  const images = await storedImages(finished.photoKeys);
  expect(finished.note).toBe(done?.note);
  expect(images.map(({bytes}) => digestOf(bytes))).toEqual(
    done?.images.map(digestOf),
  );
  met.tasksDone++;
}

async function check(cast: Cast, schedule: Schedule): Promise<number> {
  const {reports, comments, tasks, takenBack, lost, disk} = await playSchedule(
    cast,
    schedule,
  );
  const {db} = server.database;
  const authors = cast.people.map(({id}) => id);
  const records = await db
    .selectFrom('submissions')
    .select(['id', 'authorId', 'answers', 'status'])
    .where('authorId', 'in', authors)
    .execute();

  for (const [text, written] of reports) {
    const all = records.filter(({answers}) => answers.what === text);
    // One that was taken back ends as a withdrawn record, or as a draft that is then sent.
    const isWithdrawn = all.some(({status}) => status === 'withdrawn');
    const arrived = all.filter(({status}) => status !== 'withdrawn');
    if (isWithdrawn || lost.includes(written.recordId!))
      written.confirmed = false;
    expectOnce(arrived, written);
    for (const {id, answers} of arrived) {
      const images = await storedImages(
        mediaKeysOf(cast.forms.routine.fields, answers),
      );
      // A full size that had left the device before a restore cannot come back.
      const wasLost = lost.includes(written.recordId ?? id);
      const expected = written.images.map((image, index) =>
        wasLost && images[index]?.onlySmall ? 'given up' : digestOf(image),
      );
      expect(
        images.map(({bytes, onlySmall, awaitedSince}) =>
          onlySmall && !awaitedSince ? 'given up' : digestOf(bytes),
        ),
      ).toEqual(expected);
    }
  }
  const alive = records.filter(({status}) => status !== 'withdrawn');
  expect(alive.filter(({id}) => takenBack.includes(id))).toEqual([]);
  for (const [text, written] of comments) {
    if (lost.includes(written.recordId!)) written.confirmed = false;
    const arrived = db
      .selectFrom('comments')
      .select('authorId')
      .where(
        'submissionId',
        'in',
        records.map(({id}) => id),
      )
      .where('text', '=', text);
    expectOnce(await arrived.execute(), written);
  }
  for (const task of tasks) await checkTask(cast, task);
  expect(unfinished(disk)).toEqual(['session']);
  const kept = [...disk.storage]
    .filter(([key]) => key.includes('/sent/'))
    .flatMap(([, text]) => JSON.parse(text).fileIds);
  expect([...disk.files.keys()].filter(id => !kept.includes(id))).toEqual([]);
  met.takenBack += takenBack.length;
  met.lost += lost.length;
  return [...reports.values()].filter(({confirmed}) => confirmed).length;
}

test(
  'through any faults, every report and task arrives once, whole and under its author',
  {timeout: 60_000 + SCHEDULES * 2000},
  async ({annotate}) => {
    let cast: Cast;
    let played = 0;
    let confirmed = 0;
    await fc.assert(
      fc.asyncProperty(schedules, async schedule => {
        if (played++ % SCHEDULES_PER_ORGANISATION === 0) cast = await addCast();
        confirmed += await check(cast, schedule);
      }),
      {seed: SEED, numRuns: SCHEDULES, endOnFailure: true, timeout: 60_000},
    );
    await annotate(
      `${confirmed} reports in ${played} schedules: ${met.takenBack} taken back, ${met.lost} lost by a restore. ${met.tasksDone} tasks done.`,
    );
    expect(confirmed).toBeGreaterThan(SCHEDULES);
    expect(met.tasksDone).toBeGreaterThanOrEqual(Math.floor(SCHEDULES / 10));
    expect(Math.min(met.takenBack, met.lost)).toBeGreaterThanOrEqual(
      Math.floor(SCHEDULES / 30),
    );
  },
);
