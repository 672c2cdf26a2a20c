import {expect, test, vi} from 'vitest';
import {createNodeDevice} from '../../test/support/nodeDevice';
import {nodeRuntime} from '../../test/support/nodeOutbox';
import {makeJpeg} from '../../test/support/images';
import {createCore} from '../src/core/createCore';
import {cut} from './support/link';
import {submit} from './support/runningApp';
import {setScene, storedKeys} from './support/scene';

vi.mock('react', () => {
  throw new Error('The core imports React');
});

const scene = setScene();

test('with no screen, the core sends a queued report and its photo, and fetches nothing', async () => {
  const app = await scene.open();
  app.link.carrier = cut;
  const editor = scene.fill(app.drafts, 'Washout');
  await app.attach(editor, 'photos', await makeJpeg());
  const id = await submit(editor);
  app.kill();

  const openSocket = vi.fn();
  const device = createNodeDevice(scene.server.url, app.disk);
  const core = createCore(device, {...nodeRuntime, openSocket});
  await expect.poll(() => storedKeys(app, 'outbox')).toEqual([]);

  expect(await scene.arrived()).toMatchObject([
    {id, authorId: scene.company.worker.id, photoKeys: [expect.any(String)]},
  ]);
  expect(openSocket).not.toHaveBeenCalled();
  expect(app.disk.cache.size).toBe(0);
  await core.session.signOut();
});
