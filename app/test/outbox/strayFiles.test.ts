import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {makeJpeg} from '../../../test/support/images';
import {removeStrayFiles} from '../../src/core/outbox/storage/strayFiles';
import {cut} from '../support/link';
import {submit} from '../support/runningApp';
import {setScene, storedKeys} from '../support/scene';

const scene = setScene();

/** With a draft's photo, a queued report's, and one whose draft could not be saved. */
async function withUnsavedPhoto() {
  const app = await scene.open();
  app.link.carrier = cut;
  const [draft, report, unsaved] = ['Draft', 'Report', 'Unsaved'].map(what =>
    scene.fill(app.drafts, what),
  );
  await app.attach(draft!, 'photos', await makeJpeg());
  await app.attach(report!, 'photos', await makeJpeg());
  await submit(report!);
  const files = (): string[] => [...app.disk.files.keys()];
  const held = files();

  await unsaved!.save();
  app.device.beforeAccess = ({store, kind}) => {
    if (store === 'storage' && kind === 'write') throw new Error('No space');
  };
  await expect(
    app.attach(unsaved!, 'photos', await makeJpeg()),
  ).rejects.toThrow('No space');
  const all = files();
  expect(all.length).toBeGreaterThan(held.length);
  return {app, files, held, all};
}

test('the next start removes a photo that no draft holds, and keeps those of someone signed out', async () => {
  const {app, files, held} = await withUnsavedPhoto();
  app.kill();
  app.disk.storage.delete('session');
  const ofLaterRelease = randomUUID();
  app.disk.files.set(ofLaterRelease, await makeJpeg());
  app.disk.storage.set(
    'member/server/org/member/outbox/item',
    JSON.stringify({v: 2, videos: [ofLaterRelease]}),
  );

  (await scene.launch(app.disk)).resume();
  await expect.poll(files).toEqual([...held, ofLaterRelease]);
});

test('a photo stays while the tab that copied it is open', async () => {
  const {app, files, all} = await withUnsavedPhoto();
  await removeStrayFiles((await scene.reopen(app)).device);
  expect(files()).toEqual(all);
});

test.each(['is damaged', 'cannot be read', 'moves as it is read'])(
  'every photo stays when a draft %s',
  async fault => {
    const {app, files, all} = await withUnsavedPhoto();
    app.kill();
    const {storage} = app.disk;
    storage.delete('session');
    const {device} = await scene.launch(app.disk);
    const [draftKey = ''] = storedKeys(app, 'draft');
    const text = storage.get(draftKey)!;

    device.beforeAccess = ({key}) => {
      if (key !== draftKey) return;
      if (fault === 'cannot be read') throw new Error('Disk error');
      if (fault === 'is damaged') storage.set(key, text.slice(0, 60));
      else storage.set(key.replace('/draft/', '/outbox/'), text).delete(key);
    };
    await Promise.allSettled([removeStrayFiles(device)]);
    expect(files()).toEqual(all);
  },
);
