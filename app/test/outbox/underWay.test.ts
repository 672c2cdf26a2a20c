import {checkAnswers} from '@crewline/domain';
import {expect, test} from 'vitest';
import {makeJpeg} from '../../../test/support/images';
import {createStore, until} from '../../src/api/store';
import {submit} from '../support/runningApp';
import {drained, setScene, storedKeys} from '../support/scene';

const scene = setScene();

/** A draft that was left while its two photos were being shrunk. They are ready after `finish`. */
async function leftWhileAdding() {
  const app = await scene.open();
  const ready = createStore(false);
  const {shrink} = app.device.photos;
  app.device.photos.shrink = (...photo) =>
    until(ready, Boolean).then(() => shrink(...photo));
  const editor = scene.fill(app.drafts, 'Washout');
  const leave = editor.open();
  const adding = app.attach(
    editor,
    'photos',
    await makeJpeg(),
    await makeJpeg(),
  );
  await until(editor.underWay, ({length}) => length > 0);
  leave();
  function finish(): Promise<unknown> {
    ready.set(true);
    return adding;
  }
  return {app, draft: app.drafts.get().drafts[0]!, finish};
}

test('a reopened draft waits for the photos that were still being added', async () => {
  const {app, draft, finish} = await leftWhileAdding();
  await Promise.all([submit(app.drafts.edit(draft)), finish()]);
  await drained(app.outbox);

  expect((await scene.record(draft.id)).photoKeys).toHaveLength(2);
  expect(storedKeys(app, 'draft')).toEqual([]);
});

test('a report can go without waiting, and its late photos make no draft', async () => {
  const {app, draft, finish} = await leftWhileAdding();
  const editor = app.drafts.edit(draft);
  const submitting = submit(editor);
  editor.stopWaiting();
  await submitting;
  await finish();
  await drained(app.outbox);

  expect((await scene.record(draft.id)).photoKeys).toEqual([]);
  expect(storedKeys(app, 'draft')).toEqual([]);
  await expect.poll(() => app.disk.files.size).toBe(0);
});

test.each([
  ['come', 2],
  ['are given up on', 0],
  ['go with their tab', 0],
] as const)(
  'Submit waits until the photos of another tab %s',
  async (ending, count) => {
    const {app, draft, finish} = await leftWhileAdding();
    const other = await scene.reopen(app);
    const editor = other.drafts.edit(draft);
    const submitting = submit(editor);
    await until(editor.underWay, ({length}) => length > 0);
    await {
      come: finish,
      'are given up on': editor.stopWaiting,
      'go with their tab': app.kill,
    }[ending]();
    await submitting;
    await drained(other.outbox);

    expect((await scene.record(draft.id)).photoKeys).toHaveLength(count);
    expect(storedKeys(other, 'draft')).toEqual([]);
  },
);

test('two tabs that both wait to submit send one report', async () => {
  const {app, draft, finish} = await leftWhileAdding();
  const tabs = [app, await scene.reopen(app)];
  const editors = tabs.map(({drafts}) => drafts.edit(draft));
  const submitting = editors.map(editor => editor.submit(checkAnswers));
  await until(editors[1]!.underWay, ({length}) => length > 0);
  await Promise.all([finish(), ...submitting]);
  await Promise.all(tabs.map(({outbox}) => drained(outbox)));

  expect(await scene.arrived()).toMatchObject([
    {id: draft.id, photoKeys: {length: 2}},
  ]);
});

test('a draft that is discarded while Submit waits stays discarded', async () => {
  const {app, draft, finish} = await leftWhileAdding();
  const submitting = app.drafts.edit(draft).submit(checkAnswers);
  await app.drafts.discard(draft.id);
  await Promise.all([finish(), submitting]);

  expect([...storedKeys(app, 'draft'), ...storedKeys(app, 'outbox')]).toEqual(
    [],
  );
  expect(await scene.arrived()).toEqual([]);
});

test.each([true, false])(
  'Submit waits for a location, and says if none came (found: %s)',
  async found => {
    const where = {key: 'where', label: 'Where?', type: 'location'} as const;
    const form = await scene.addForm({
      name: 'Spill',
      fields: [...scene.hazard.fields, where],
    });
    const app = await scene.open();
    const editor = scene.fill(app.drafts, 'Diesel', form);
    const fix = {lat: -38, lng: 176, accuracyM: 8};
    void editor.awaitInput('where', async () => {
      await editor.save();
      if (found) editor.setInput('where', fix);
      return found;
    });

    expect(await editor.submit(checkAnswers)).toMatchObject({lacking: !found});
    await drained(app.outbox);
    expect(await scene.arrived()).toMatchObject([
      {location: found ? fix : null},
    ]);
  },
);
