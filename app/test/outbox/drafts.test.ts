import {randomUUID} from 'node:crypto';
import {checkAnswers, fieldListSchema} from '@crewline/domain';
import {expect, onTestFinished, test} from 'vitest';
import {makeJpeg} from '../../../test/support/images';
import {signedIn} from '../../../test/support/nodeOutbox';
import {until} from '../../src/api/store';
import {cut, losesReply, only, refuses, working} from '../support/link';
import {launchApp, submit} from '../support/runningApp';
import {
  drained,
  fillStorage,
  mendStorage,
  setScene,
  settled,
  storedKeys,
} from '../support/scene';
import {MINUTE, SECOND} from '../support/steeredTime';
import {storedByFirstRelease} from './storedByFirstRelease';

const scene = setScene();

test('a draft saves itself after 5 s with input that is not valid yet, and an untouched one never', async () => {
  const depth = {key: 'depth', label: 'Depth', type: 'number'} as const;
  const form = await scene.addForm({name: 'Trench', fields: [depth]});
  const first = await scene.open();
  await first.drafts.start(form, scene.company.units.crew).save();
  const editor = first.drafts.start(form, scene.company.units.crew);
  editor.setInput('depth', '-1,');
  first.time.advance(5 * SECOND);
  await until(editor, ({unsaved}) => !unsaved);
  first.kill();

  const {drafts} = await scene.reopen(first);
  expect(drafts.get().drafts).toMatchObject([
    {inputs: {depth: '-1,'}, form: {version: 1, fields: [depth]}},
  ]);
});

test('a draft is saved at a pause, and within 5 s when there is none', async () => {
  const {drafts, time} = await scene.open();
  const editor = scene.fill(drafts, '');
  for (let letters = 1; letters <= 12; letters++) {
    editor.setInput('what', 'a'.repeat(letters));
    time.advance(SECOND / 2);
  }
  const first = await until(drafts, view => view.drafts.length > 0);
  expect(String(first.drafts[0]!.inputs.what)).toMatch(/^a{9,10}$/);

  time.advance(SECOND / 5);
  await until(editor, ({unsaved}) => !unsaved);
  expect(drafts.get().drafts).toMatchObject([{revision: 2}]);
});

test('a double tap on Submit as autosave fires leaves one report and no draft', async () => {
  const app = await scene.open();
  app.link.carrier = cut;
  const editor = scene.fill(app.drafts, 'Washout');
  const leave = editor.open();
  app.time.advance(5 * SECOND);
  const [one, other] = await Promise.all([submit(editor), submit(editor)]);
  editor.setInput('what', 'A late keystroke');
  leave();
  await editor.save();

  expect(other).toBe(one);
  await expect.poll(() => storedKeys(app, 'draft')).toEqual([]);
  expect(app.outbox.get().reports).toMatchObject([
    {item: {answers: {what: 'Washout'}}},
  ]);
});

test('with storage full the form stays open and says so, and nothing is sent', async () => {
  const app = await scene.open();
  const editor = scene.fill(app.drafts, 'Washout');
  fillStorage(app);
  await expect(editor.save()).rejects.toThrow('No space');
  await expect(submit(editor)).rejects.toThrow('No space');
  expect(editor.get()).toMatchObject({
    saveFailed: true,
    draft: {inputs: {what: 'Washout'}},
  });
  expect(app.outbox.get().count).toBe(0);

  mendStorage(app);
  app.time.advance(5 * SECOND);
  await until(editor, ({saveFailed}) => !saveFailed);
  await submit(editor);
  await drained(app.outbox);
  expect(await scene.arrived()).toHaveLength(1);
});

test('a queued report still goes, once, when storage has filled up since and a reply is lost', async () => {
  const app = await scene.open();
  app.link.carrier = cut;
  const editor = scene.fill(app.drafts, 'Washout');
  await app.attach(editor, 'photos', await makeJpeg());
  await submit(editor);
  fillStorage(app);

  for (app.link.carrier of [cut, only('PUT', losesReply), working]) {
    await app.outbox.sendNow();
    await settled(app.outbox);
  }
  await expect.poll(() => storedKeys(app, 'outbox')).toEqual([]);
  expect(await scene.arrived()).toHaveLength(1);
});

test('a report that arrived is not called lost when its photos were cleared and it was not', async () => {
  const first = await scene.open();
  const editor = scene.fill(first.drafts, 'Washout');
  await first.attach(editor, 'photos', await makeJpeg());
  first.link.carrier = cut;
  await submit(editor);
  first.device.beforeAccess = ({kind, key}) => {
    if (kind !== 'read' && key.includes('/outbox/'))
      throw new Error('I/O error');
  };
  first.link.carrier = working;
  await first.outbox.sendNow();
  await expect.poll(() => storedKeys(first, 'sent')).toHaveLength(1);
  first.kill();
  first.disk.files.clear();

  const {outbox} = await scene.reopen(first);
  expect((await settled(outbox)).count).toBe(0);
  expect(await scene.arrived()).toHaveLength(1);
});

test('a failed read is an error, never an empty outbox, and it is read again', async () => {
  const first = await scene.open();
  first.link.carrier = cut;
  const unreadable = await scene.queue(first.drafts, 'unreadable');
  await scene.queue(first.drafts, 'readable');
  first.kill();

  const app = launchApp(scene.server, first.disk);
  onTestFinished(app.kill);
  let failing = '';
  app.device.beforeAccess = ({key}) => {
    if (key !== 'session' && key.endsWith(failing))
      throw new Error('I/O error');
  };
  await app.session.reload();
  const {outbox, drafts} = app.member();
  expect((await settled(outbox)).status).toBe('failed');
  await until(drafts, ({status}) => status === 'failed');

  failing = unreadable;
  await outbox.sendNow();
  expect((await settled(outbox)).status).toBe('failed');
  expect(await scene.arrived()).toHaveLength(1);

  mendStorage(app);
  app.time.advance(MINUTE);
  await drained(outbox);
  expect(await scene.arrived()).toHaveLength(2);
});

test('a restart on a newer version carries over each answer that is still valid', async () => {
  const fieldsWith = (options: string[], codeType: string) =>
    fieldListSchema.parse([
      {key: 'what', label: 'What', type: 'text'},
      {key: 'ground', label: 'Ground', type: 'singleChoice', options},
      {key: 'code', label: 'Code', type: codeType},
      {key: 'safe', label: 'Safe?', type: 'yesNo'},
    ]);
  const photos = scene.hazard.fields[1]!;
  const old = {
    ...scene.hazard,
    fields: [...fieldsWith(['Clay'], 'text'), photos],
  };
  const app = await scene.open();
  const editor = scene.fill(app.drafts, 'Washout', old);
  for (const [key, input] of Object.entries({
    ground: 'Clay',
    code: '10:30',
    safe: false,
  }))
    editor.setInput(key, input);
  await app.attach(editor, 'photos', await makeJpeg());

  await editor.restartOn(
    {...old, version: 2, fields: fieldsWith(['Rock'], 'time')},
    checkAnswers,
  );
  const [draft] = app.drafts.get().drafts;
  expect([draft?.form.version, draft?.inputs]).toEqual([
    2,
    {what: 'Washout', safe: false},
  ]);
  expect(app.disk.files.size).toBe(0);
});

test('a refused report reopens as one draft, under a new id and with its photos', async () => {
  const app = await scene.open();
  app.link.carrier = only('PUT', refuses(403, 'access_denied'));
  const editor = scene.fill(app.drafts, 'Washout');
  await app.attach(editor, 'photos', await makeJpeg());
  const id = await submit(editor);
  await settled(app.outbox);

  const {reopenAsDraft} = app.outbox;
  const [draftId, second] = await Promise.all([
    reopenAsDraft(id),
    reopenAsDraft(id),
  ]);
  expect([draftId === id, second, app.outbox.get().count]).toEqual([
    false,
    null,
    0,
  ]);

  app.link.carrier = working;
  await submit(app.drafts.edit(app.drafts.get().drafts[0]!));
  await drained(app.outbox);
  expect(await scene.arrived()).toMatchObject([
    {id: draftId, photoKeys: [expect.any(String)]},
  ]);
});

test('two tabs on one draft keep both sets of answers, also after one of them submits', async () => {
  const where = {key: 'where', label: 'Where', type: 'text'} as const;
  const form = await scene.addForm({
    name: 'Near miss',
    fields: [...scene.hazard.fields, where],
  });
  const one = await scene.open();
  const here = scene.fill(one.drafts, 'Slip', form);
  await here.save();
  const other = await scene.reopen(one);
  const there = other.drafts.edit(other.drafts.get().drafts[0]!);
  here.open();
  there.open();

  here.setInput('what', 'Slip on the ramp');
  there.setInput('where', 'Skid 3');
  await Promise.all([here.save(), there.save()]);
  const both = {what: 'Slip on the ramp', where: 'Skid 3'};
  await expect
    .poll(() => [here, there].map(tab => tab.get().draft.inputs))
    .toEqual([both, both]);

  await submit(here);
  await until(there, ({finishedElsewhere}) => finishedElsewhere);
  there.setInput('where', 'Skid 4');
  await submit(there);
  await drained(other.outbox);
  const places = (await scene.arrived()).map(({answers}) => answers.where);
  expect(places).toEqual(['Skid 3', 'Skid 4']);
});

test('what the first release stored opens and sends, and a later format is left alone', async () => {
  const {company, server, hazard} = scene;
  const first = await scene.open();
  first.kill();
  const ids = {
    signIn: signedIn(first.session).signInId,
    org: company.id,
    member: company.worker.id,
    unit: company.units.crew,
    form: hazard.id,
    report: randomUUID(),
    file: randomUUID(),
  };
  const stored = storedByFirstRelease(server.url, ids);
  for (const [key, text] of Object.entries(stored))
    first.disk.storage.set(key, text);
  const laterKey = storedKeys(first, 'outbox')[0]!.replace(ids.report, 'later');
  first.disk.storage.set(laterKey, '{"v":99}');
  first.disk.files.set(ids.file, await makeJpeg());

  const {outbox, drafts} = await scene.reopen(first);
  expect(await settled(outbox)).toMatchObject({
    entries: [],
    damaged: [{id: 'later'}],
  });
  expect(drafts.get().drafts).toMatchObject([{inputs: {what: 'Half writ'}}]);
  expect(await scene.record(ids.report)).toMatchObject({
    status: 'withdrawn',
    photoKeys: [expect.any(String)],
    comments: [{text: 'Wrong road'}],
  });
});
