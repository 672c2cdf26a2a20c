import {checkAnswers} from '@crewline/domain';
import {expect, test} from 'vitest';
import {makeJpeg} from '../../../test/support/images';
import {never} from '../../../test/support/nodeDevice';
import type {QueuedReport} from '../../src/core/outbox/commands';
import {canGoWithoutImages} from '../../src/core/outbox/repairs';
import {idsIn} from '../../src/core/outbox/storage/imageIds';
import {submit} from '../support/runningApp';
import {drained, setScene} from '../support/scene';

const scene = setScene();

/** Its follow-ups are showing. */
async function beginDamageReport() {
  const showIf = {kind: 'equals', fieldKey: 'damaged', value: 'yes'} as const;
  const form = await scene.addForm({
    name: 'Damage',
    fields: [
      {key: 'what', label: 'What?', type: 'text'},
      {key: 'damaged', label: 'Damaged?', type: 'yesNo'},
      {key: 'damage', label: 'Damage', type: 'photo', required: true, showIf},
      {key: 'where', label: 'Where?', type: 'location', showIf},
      {key: 'site', label: 'The site', type: 'photo'},
    ],
  });
  const app = await scene.open();
  const editor = scene.fill(app.drafts, 'Loader', form);
  editor.setInput('damaged', true);
  const filesOf = (key: string): string[] =>
    idsIn(editor.get().draft.inputs[key]);
  return {app, editor, filesOf};
}

test('hidden photos do not count towards the ten, are never uploaded, and are removed after Submit', async () => {
  const {app, editor, filesOf} = await beginDamageReport();
  const six = Array<Buffer>(6).fill(await makeJpeg());
  await app.attach(editor, 'damage', ...six);
  editor.setInput('damaged', false);
  expect((await app.attach(editor, 'site', ...six)).overLimit).toBe(0);
  const hidden = filesOf('damage');
  const stillKept = (): string[] =>
    hidden.filter(id =>
      [...app.disk.files.keys()].some(name => name.includes(id)),
    );
  expect(stillKept()).toHaveLength(6);

  editor.setInput('damaged', true);
  expect(await editor.submit(checkAnswers)).toEqual({
    problems: {site: 'too_many_photos'},
  });
  editor.setInput('damaged', false);
  const id = await submit(editor);
  await drained(app.outbox);

  const {answers, photoKeys} = await scene.record(id);
  expect(Object.keys(answers).sort()).toEqual(['damaged', 'site', 'what']);
  const uploaded = await scene.server.database.db
    .selectFrom('media')
    .select('key')
    .where('orgId', '=', scene.company.id)
    .execute();
  expect(uploaded.map(({key}) => key).sort()).toEqual(photoKeys.toSorted());
  await expect.poll(stillKept).toEqual([]);
});

test('Submit stops waiting for a location once its question is hidden', async () => {
  const {editor} = await beginDamageReport();
  void editor.awaitInput('where', never);
  const submitted = editor.submit(checkAnswers);
  await editor.save();
  expect(editor.isSubmitWaiting()).toBe(true);
  editor.setInput('damaged', false);
  expect(await submitted).toEqual({id: editor.get().draft.id, lacking: false});
});

test('a hidden required question does not stop a report from going without a lost photo', async () => {
  const {form} = (await beginDamageReport()).editor.get().draft;
  const mayGo = (answers: QueuedReport['answers']): boolean =>
    canGoWithoutImages({
      kind: 'report',
      form,
      answers,
      attention: {fileIds: ['lost']},
    } as QueuedReport);
  expect(mayGo({damaged: false, site: ['lost']})).toBe(true);
  expect(mayGo({damaged: true, damage: ['lost']})).toBe(false);
});
