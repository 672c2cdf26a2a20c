import {randomUUID} from 'node:crypto';
import {checkAnswers, type Template} from '@crewline/domain';
import {expect, test} from 'vitest';
import {saveState} from '../../../test/support/earlierState';
import {ok} from '../../../test/support/http';
import {makeJpeg, makePhoto} from '../../../test/support/images';
import type {TestPerson} from '../../../test/support/organisation';
import {until} from '../../src/api/store';
import {cut, only, working} from '../support/link';
import {submit, type RunningApp} from '../support/runningApp';
import {
  drained,
  mendStorage,
  setScene,
  settled,
  storedKeys,
} from '../support/scene';
import {DAY} from '../support/steeredTime';

const scene = setScene();
type App = Awaited<ReturnType<typeof scene.open>>;

const keptOn = (app: RunningApp): string[] => storedKeys(app, 'sent');
const words = async (): Promise<unknown[]> =>
  (await scene.arrived()).map(({answers}) => answers.what).sort();
const tidied = (app: RunningApp): Promise<void> =>
  expect.poll(() => storedKeys(app, 'outbox')).toEqual([]);

async function send(
  app: App,
  what: string,
  ...photos: Buffer[]
): Promise<string> {
  const editor = scene.fill(app.drafts, what);
  if (photos.length > 0) await app.attach(editor, 'photos', ...photos);
  const id = await submit(editor);
  await tidied(app);
  return id;
}

async function withdraw(app: App, id: string): Promise<void> {
  await app.outbox.act(await scene.record(id), 'withdraw', 'Wrong site');
  await tidied(app);
}

/** Resolves once the server has confirmed this many reports and withdrawals. */
async function confirm(app: App, count: number): Promise<void> {
  await app.outbox.sendNow();
  const confirmed = (): unknown =>
    JSON.parse(
      [...app.disk.storage].find(([key]) => key.endsWith('sentCheck'))?.[1] ??
        '{}',
    ).itemIds;
  await expect.poll(confirmed).toHaveLength(count);
}

test('what a restore lost is sent again with its id, time and small copy, though newer reports came first', async () => {
  const app = await scene.open();
  await send(app, 'Before');
  const restore = await saveState(scene.server);
  scene.server.clock.advance({minutes: 1});
  const id = await send(app, 'Lost', await makePhoto());
  const {filledAt, createdAt, photoKeys} = await scene.record(id);
  expect([...app.disk.files.keys()]).toEqual([`${photoKeys[0]}-small`]);
  await confirm(app, 2);

  await restore();
  scene.server.clock.advance({minutes: 1});
  await send(app, 'Newer');
  app.link.seen = [];
  await app.outbox.sendNow();
  await expect.poll(words).toEqual(['Before', 'Lost', 'Newer']);
  await tidied(app);
  expect(app.link.lines('PUT /submissions')).toEqual([
    `PUT /submissions/${id}`,
  ]);
  expect(await scene.record(id)).toMatchObject({
    filledAt,
    createdAt,
    photoKeys,
    clockSuspect: false,
  });
  await ok(scene.company.leader.http.get(`/media/${photoKeys[0]}`));

  expect(app.outbox.resent.get()).toBe(1);
  await app.outbox.resent.dismiss();
  expect(app.outbox.resent.get()).toBe(0);
  expect(keptOn(app)).toHaveLength(3);
});

test('kept reports outlast a sign-in that the restore ended', async () => {
  const restore = await saveState(scene.server);
  const app = await scene.open();
  await send(app, 'Lost');
  await restore();
  await app.outbox.sendNow();
  await until(app.session, ({status}) => status === 'signedOut');
  await app.signIn(scene.company.worker);
  await expect.poll(words).toEqual(['Lost']);
});

test('someone whom a restore forgot gets their reports and drafts back on joining again, and nobody else does', async () => {
  const {addPerson, units} = scene.company;
  const join = (name: string): Promise<TestPerson> =>
    addPerson(name, [['worker', units.crew]]);
  const restore = await saveState(scene.server);
  const {email, ...newcomer} = await join('Ana Ruiz');
  const app = await scene.open({...newcomer, email});
  await send(app, 'Sent', await makePhoto());
  await confirm(app, 1);
  await scene.fill(app.drafts, 'Half done').save();
  app.link.carrier = cut;
  await scene.queue(app.drafts, 'Unsent');
  await settled(app.outbox);

  await restore();
  app.link.carrier = working;
  await app.outbox.sendNow();
  await until(app.session, ({status}) => status === 'signedOut');
  await app.signIn(await join('Li Wen'));
  await app.sendAll();
  expect(await words()).toEqual([]);

  const again = {...(await join('Ana Ruiz')), email};
  await scene.server.database.db
    .updateTable('users')
    .set({email})
    .where('id', '=', again.userId)
    .execute();
  await app.session.signOut();
  await app.signIn(again);
  await expect.poll(words).toEqual(['Sent', 'Unsent']);
  const authors = (await scene.arrived()).map(({authorId}) => authorId);
  expect(authors).toEqual([again.id, again.id]);
  expect(app.member().drafts.get().drafts).toMatchObject([
    {inputs: {what: 'Half done'}},
  ]);
  expect([...app.disk.storage.keys()].join()).not.toContain(newcomer.id);
});

test('no withdrawn report comes back alive, wherever and whenever it was withdrawn', async () => {
  const app = await scene.open();
  const inDump = await send(app, 'In the dump');
  const restore = await saveState(scene.server);
  await withdraw(app, inDump);
  await withdraw(app, await send(app, 'Withdrawn here'));
  const elsewhere = await send(app, 'Withdrawn at a desk');
  await withdraw(await scene.open(), elsewhere);
  const queued = await scene.record(
    await send(app, 'Withdrawn with no signal'),
  );
  await send(app, 'Standing');
  await confirm(app, 4);
  await expect
    .poll(() => [...app.disk.storage.values()].join())
    .not.toContain('at a desk');
  app.link.carrier = cut;
  await app.outbox.act(queued, 'withdraw');

  await restore();
  app.link.carrier = working;
  await app.outbox.sendNow();
  await expect
    .poll(async () => (await scene.record(inDump)).events.at(-1))
    .toMatchObject({to: 'withdrawn', note: 'Wrong site'});
  await tidied(app);
  await confirm(app, 2);
  expect(await words()).toEqual(['In the dump', 'Standing']);
  await drained(app.outbox);
});

test('a withdrawal that storage could not note still keeps its report out', async () => {
  const app = await scene.open();
  const restore = await saveState(scene.server);
  const record = await scene.record(await send(app, 'Withdrawn'));
  await send(app, 'Standing');
  app.device.beforeAccess = ({kind, key}) => {
    if (kind === 'write' && key.includes('/sent/'))
      throw new Error('No space left');
  };
  await app.outbox.act(record, 'withdraw');
  await app.sendAll();

  await restore();
  mendStorage(app);
  await app.sendAll();
  await expect.poll(words).toContain('Standing');
  await tidied(app);
  expect(await words()).toEqual(['Standing']);
});

test('a full size that could not be removed goes at the next start, though its report is kept', async () => {
  const app = await scene.open();
  app.device.beforeAccess = ({store, kind}) => {
    if (store === 'files' && kind === 'remove') throw new Error('Busy');
  };
  const {photoKeys} = await scene.record(
    await send(app, 'Sent', await makePhoto()),
  );
  app.kill();
  (await scene.launch(app.disk)).resume();
  await expect
    .poll(() => [...app.disk.files.keys()])
    .toEqual([`${photoKeys[0]}-small`]);
});

test('with 500 kept and nothing changed, one small request settles it, also after a restart', async () => {
  const first = await scene.open();
  const id = await send(first, 'Pattern');
  first.kill();
  const [key = ''] = keptOn(first);
  const text = first.disk.storage.get(key)!;
  for (const other of await Promise.all(
    Array.from({length: 499}, () => scene.company.submit()),
  ))
    first.disk.storage.set(
      key.replace(id, other.id),
      text.replaceAll(id, other.id),
    );
  const second = await scene.reopen(first);
  await confirm(second, 500);
  second.kill();

  const sizes: number[] = [];
  await scene.server.restart();
  scene.server.app.server.on('request', ({url, socket}, reply) => {
    if (url?.endsWith('/check'))
      reply.on('finish', () =>
        sizes.push(socket.bytesRead + socket.bytesWritten),
      );
  });
  const third = await scene.reopen(first);
  await expect.poll(() => sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThan(2500);
  expect(third.link.lines('/submissions')).toHaveLength(1);
});

test('they go after 14 days, with their files, even if their author never comes back', async () => {
  for (const staysSignedIn of [true, false]) {
    const app = await scene.open();
    await send(app, 'Old', await makeJpeg());
    app.kill();
    if (!staysSignedIn) app.disk.storage.delete('session');
    const [key = ''] = keptOn(app);
    const kept = JSON.parse(app.disk.storage.get(key)!);
    const aged = (days: number): string =>
      JSON.stringify({...kept, keptAtMs: kept.keptAtMs - days * DAY});
    const younger = randomUUID();
    app.disk.storage.set(key, aged(14.1));
    app.disk.storage.set(
      key.replace(kept.id, younger),
      aged(13.9)
        .replaceAll(kept.id, younger)
        .replaceAll(kept.fileIds[0], randomUUID()),
    );

    (await scene.launch(app.disk)).link.carrier = only('/check', cut);
    await expect.poll(() => app.disk.files.size).toBe(0);
    expect(keptOn(app)).toEqual([expect.stringContaining(younger)]);
  }
});

test('signing out erases them', async () => {
  const app = await scene.open();
  await send(app, 'Private', await makeJpeg());
  await confirm(app, 1);
  await app.session.signOut();
  await expect
    .poll(() => [...app.disk.storage.keys(), ...app.disk.files.keys()])
    .toEqual(['session']);
});

test('on a full device the oldest give way to a new report', async () => {
  const app = await scene.open();
  const ids: string[] = [];
  for (const what of 'abcdefgh') {
    ids.push(await send(app, what));
    await app.time.advance(1000);
  }
  const {storage} = app.disk;
  const room = storage.size;
  app.device.beforeAccess = ({store, kind, key}) => {
    const grows = store === 'storage' && kind === 'write' && !storage.has(key);
    if (grows && storage.size >= room) throw new Error('No space left');
  };
  await send(app, 'new');
  expect(await words()).toContain('new');
  expect(keptOn(app).join()).not.toContain(ids[0]);
  expect(keptOn(app).join()).toContain(ids[7]);
});

test.each([
  ['is gone', 'not_found'],
  ['means other questions', 'invalid'],
])('a report whose version %s moves to the live one', async (_how, problem) => {
  const {admin} = scene.company;
  const path = `/templates/${scene.hazard.id}`;
  async function publishWith(label: string): Promise<Template> {
    const fields = [
      ...scene.hazard.fields,
      {key: 'extra', label, type: 'yesNo'},
    ];
    await ok(admin.org.patch(path, {fields}));
    return ok(admin.org.post(`${path}/publish`, {}));
  }
  const app = await scene.open();
  const restore = await saveState(scene.server);
  const editor = scene.fill(
    app.drafts,
    'Rockfall',
    await publishWith('Is anyone hurt?'),
  );
  await app.attach(editor, 'photos', await makePhoto());
  const id = await submit(editor);
  await tidied(app);

  await restore();
  const live =
    problem === 'invalid'
      ? await publishWith('Is it fenced off?')
      : scene.hazard;
  await app.outbox.sendNow();
  await until(app.outbox, ({count}) => count === 1);
  const {entries} = await settled(app.outbox);
  expect(entries[0]?.item.attention?.fields).toEqual({
    templateVersion: problem,
  });

  await app.outbox.reopenAsDraft(id);
  const moving = app.drafts.edit(app.drafts.get().drafts[0]!);
  expect(moving.get().draft.form.isLost).toBe(true);
  await moving.restartOn(live, checkAnswers);
  await submit(moving);
  await tidied(app);
  expect(await scene.arrived()).toMatchObject([
    {
      templateVersion: live.version,
      answers: {what: 'Rockfall'},
      photoKeys: [expect.any(String)],
    },
  ]);
});
