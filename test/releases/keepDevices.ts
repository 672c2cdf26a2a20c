import {chromium, expect, type Page} from '@playwright/test';
import {chromiumOptions} from '../support/browser/chromium';
import {cutNetwork, openDevice} from '../support/browser/devices';
import {signIn} from '../support/browser/signIn';
import {readStoredData, type StoredData} from '../support/browser/storedData';
import {buildClient, clientFolder} from '../support/builds';
import {addCompany} from '../support/company';
import {ok} from '../support/http';
import {makeJpeg} from '../support/images';
import type {TestPerson} from '../support/organisation';
import {startTestServer} from '../support/server';
import {
  answerBox,
  attachPhotos,
  openForm,
  submitForm,
  tap,
} from '../support/steps/forms';
import {
  actElsewhere,
  historyOf,
  openList,
  rowOf,
} from '../support/steps/submissions';
import {keepFixture} from './fixture';

// Keeps what this version's screens store on two devices that lose their signal, for later releases to open.
await buildClient();
const server = await startTestServer({clientFolder});
const browser = await chromium.launch(chromiumOptions());

async function storedAfter(
  person: TestPerson,
  work: (page: Page) => Promise<void>,
): Promise<StoredData> {
  const page = await (await openDevice(browser, {}, console.error)).newPage();
  await page.goto(`${server.url}/app/`);
  await signIn(page, server, person);
  await work(page);
  await page.getByLabel('Add a comment').fill('Half a thou');
  await expect
    .poll(async () => JSON.stringify(await readStoredData(page)))
    .toContain('Half a thou');
  return readStoredData(page);
}

try {
  const company = await addCompany(server);
  const closed = await company.submit({answers: {what: 'Frayed strop'}});
  await actElsewhere(company.leader, closed, 'close', 'Replaced');
  const {id} = await company.submit({answers: {what: 'Hung-up tree'}});
  const task = {
    text: 'Tape it off',
    ownerId: company.worker.id,
    dueOn: '2030-01-01',
  };
  await ok(
    company.leader.org.put(
      `/submissions/${id}/tasks/${crypto.randomUUID()}`,
      task,
    ),
  );
  const taskNote = 'Taped on both sides';

  const worker = await storedAfter(company.worker, async page => {
    await expect
      .poll(async () => JSON.stringify(await readStoredData(page)))
      .toContain('Replaced');
    await openForm(page, 'Hazard');
    await cutNetwork(page);
    await answerBox(page, 'What is the hazard?').fill('Washout');
    await attachPhotos(page, [await makeJpeg()]);
    await submitForm(page);
    await openForm(page, 'Hazard');
    await answerBox(page, 'What is the hazard?').fill('Loose guard');
    await tap(page, 'Back');
    await page.getByRole('tab', {name: 'Home'}).click();
    await rowOf(page, task.text).click();
    await answerBox(page, 'What was done?').fill(taskNote);
    await tap(page, 'Mark as done');
    await expect(historyOf(page)).toContainText(taskNote);
    await tap(page, 'Back');
    await openList(page);
    await rowOf(page, 'Hung-up tree').click();
  });

  const leader = await storedAfter(company.leader, async page => {
    await openList(page);
    await rowOf(page, 'Hung-up tree').waitFor();
    await cutNetwork(page);
    await rowOf(page, 'Hung-up tree').click();
    await tap(page, 'Acknowledge');
    await page.getByLabel('Add a comment').fill('Tagged out');
    await tap(page, 'Send comment');
    await expect(historyOf(page)).toContainText('Tagged out');
    await expect(page.getByLabel('Add a comment')).toBeEmpty();
  });

  keepFixture('devices', server, {url: server.url, worker, leader, taskNote});
} finally {
  await browser.close();
  await server.stop();
}
