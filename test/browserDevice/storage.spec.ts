import {expect} from '../support/browser';
import {test} from './fixtures';

test('values and files outlive the page, and each store keeps its own', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await page.evaluate(async () => {
    await device.storage.set('note', 'Whangārei');
    await device.files.keep('photo', {
      uri: URL.createObjectURL(new Blob(['bytes'])),
    });
  });
  await page.reload();

  const found = await page.evaluate(async () => {
    const {storage, cache, files} = device;
    const file = await (await fetch((await files.uri('photo'))!)).text();
    const had = await files.has('photo');
    await files.remove('photo');
    return {
      values: [await storage.get('note'), await cache.get('note')],
      file: [had, file],
      removed: [await files.has('photo'), await files.uri('photo')],
    };
  });
  expect(found).toEqual({
    values: ['Whangārei', null],
    file: [true, 'bytes'],
    removed: [false, null],
  });
});

test('a write to full storage rejects, and the old value stays', async ({
  openDevice,
  server,
}) => {
  // Chromium notes the room that it has at the first write, so the app must not have started.
  const page = await openDevice({path: '/health'});
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', {
    origin: server.url,
    quotaSize: 1_000_000,
  });

  const outcome = await page.evaluate(async () => {
    await device.storage.set('draft', 'old');
    const huge = Array.from({length: 100_000}, () =>
      crypto.randomUUID(),
    ).join();
    const written = await device.storage.set('draft', huge).then(
      () => true,
      () => false,
    );
    return {written, kept: (await device.storage.get('draft'))?.slice(0, 10)};
  });
  expect(outcome).toEqual({written: false, kept: 'old'});
});

test('two tabs take turns, and each hears only the other', async ({
  openDevice,
}) => {
  const first = await openDevice();
  const second = await first.context().newPage();
  await second.goto('');
  const tabs = [first, second];

  const heard = await Promise.all(
    tabs.map(tab =>
      tab.evaluateHandle(() => {
        const messages: string[] = [];
        device.instances.onAnnounce(message => messages.push(message));
        return messages;
      }),
    ),
  );
  await Promise.all(
    tabs.map((tab, index) =>
      tab.evaluate(async name => {
        const {instances, storage} = device;
        const addOne = async () =>
          storage.set('count', String(Number(await storage.get('count')) + 1));
        await Promise.all(
          Array.from({length: 10}, () => instances.exclusive('count', addOne)),
        );
        instances.announce(name);
      }, `tab ${index}`),
    ),
  );

  expect(await first.evaluate(() => device.storage.get('count'))).toBe('20');
  await expect
    .poll(() => Promise.all(heard.map(list => list.jsonValue())))
    .toEqual([['tab 1'], ['tab 0']]);
});

test('a connection that is closed with no event is opened again', async ({
  openDevice,
}) => {
  const page = await openDevice({path: '/health'});
  const found = await page.evaluate(async () => {
    const {storage, files} = device;
    const connections = new Set<IDBDatabase>();
    const {transaction} = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...given) {
      connections.add(this);
      return transaction.apply(this, given);
    };
    await Promise.all([storage.set('draft', 'kept'), files.ids()]);
    for (const connection of connections) connection.close();

    await Promise.all([
      storage.set('report', 'saved'),
      storage.remove('draft'),
      files.ids(),
    ]);
    return [await storage.keys(), connections.size];
  });
  expect(found).toEqual([['report'], 4]);
});

test('a frozen tab gives up its lock and its place in the queue, and goes on when it is back', async ({
  openDevice,
}) => {
  const frozen = await openDevice({path: '/health'});
  const other = await frozen.context().newPage();
  await other.goto('/health');

  const work = await frozen.evaluateHandle(async () => {
    const done: string[] = [];
    const finish = await new Promise<() => void>(begun => {
      void device.instances
        .exclusive('token', () => new Promise<void>(end => begun(() => end())))
        .then(() => done.push('begun'));
    });
    const queued = device.instances.exclusive('token', async () =>
      done.push('queued'),
    );
    await navigator.locks.query();
    document.dispatchEvent(new Event('freeze'));
    return {done, finish, queued};
  });
  await other.evaluate(() =>
    device.instances.exclusive('token', async () => {}),
  );
  expect(await work.evaluate(({done}) => done)).toEqual([]);

  const afterwards = await work.evaluate(async ({done, finish, queued}) => {
    document.dispatchEvent(new Event('resume'));
    finish();
    await queued;
    return done;
  });
  expect(afterwards).toEqual(['begun', 'queued']);
});
