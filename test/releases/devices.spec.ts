import {readdirSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {
  cutNetwork,
  expect,
  restoreNetwork,
  test,
  waitUntilInstalled,
} from '../support/browser';
import {writeStoredData} from '../support/browser/storedData';
import {clientFolder} from '../support/builds';
import {startTestServer, type TestServer} from '../support/server';
import {answerBox, openForm, submitForm, tap} from '../support/steps/forms';
import {historyOf, openList, rowOf} from '../support/steps/submissions';
import {restoreFixture} from './fixture';

const FOLDER = new URL('devices/', import.meta.url);
const WHAT = 'What is the hazard?';

let server: TestServer;
test.beforeEach(
  async () => void (server = await startTestServer({clientFolder})),
);
test.afterEach(() => server.stop());

for (const name of readdirSync(FOLDER)) {
  test(`the devices of ${name} open with no signal, and then send`, async ({
    openApp,
  }) => {
    const kept = await restoreFixture(server, new URL(name, FOLDER));

    /** Only the server's port differs from what was stored. */
    async function openUpdated(device: 'worker' | 'leader'): Promise<Page> {
      const stored = JSON.stringify(kept[device])
        .replaceAll(kept.url, server.url)
        .replaceAll(
          encodeURIComponent(kept.url),
          encodeURIComponent(server.url),
        );
      const page = await openApp({path: `${server.url}/app/`});
      await waitUntilInstalled(page);
      await page.goto(`${server.url}/health`);
      await writeStoredData(page, JSON.parse(stored));
      await cutNetwork(page);
      await page.goto(`${server.url}/app/`);
      return page;
    }

    const worker = await openUpdated('worker');
    await worker.getByRole('button', {name: '1 of 2 answered'}).click();
    await expect(answerBox(worker, WHAT)).toHaveValue('Loose guard');
    await submitForm(worker);
    await openForm(worker, 'Hazard');
    await answerBox(worker, WHAT).fill('After the update');
    await submitForm(worker);
    await openList(worker);
    await rowOf(worker, 'Frayed strop').click();
    await expect(historyOf(worker)).toContainText(/Jo Park closed.*Replaced/);
    await tap(worker, 'Back');

    const leader = await openUpdated('leader');
    await openList(leader);
    for (const page of [worker, leader]) {
      await rowOf(page, 'Hung-up tree').click();
      await expect(page.getByLabel('Add a comment')).toHaveValue('Half a thou');
    }
    await expect(historyOf(leader)).toContainText(
      /You acknowledged it.*Not sent yet.*Tagged out/,
    );

    await restoreNetwork(worker);
    await restoreNetwork(leader);
    await expect(historyOf(worker)).toContainText(
      /Jo Park acknowledged.*Tagged out/,
    );
    // 1.0.0 had no tasks.
    if (kept.taskNote)
      await expect(historyOf(leader)).toContainText(kept.taskNote);
    const records = server.database.db
      .selectFrom('submissions')
      .select('answers')
      .orderBy('filledAt');
    await expect
      .poll(async () => (await records.execute()).map(({answers}) => answers))
      .toEqual([
        {what: 'Frayed strop'},
        {what: 'Hung-up tree'},
        {what: 'Washout', photos: [expect.any(String)]},
        {what: 'Loose guard'},
        {what: 'After the update'},
      ]);
  });
}
