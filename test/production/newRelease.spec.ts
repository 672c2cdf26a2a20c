import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {
  test as base,
  cutNetwork,
  expect,
  restoreNetwork,
} from '../support/browser';
import {clientFolder} from '../support/builds';
import {makeJpeg} from '../support/images';
import {startTestServer} from '../support/server';
import {
  answerBox,
  attachPhotos,
  onlyReportOf,
  openForm,
  submitForm,
} from '../support/steps/forms';

let folder: string;

/** A server with its own copy of the client, so that releasing disturbs no other test. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, provide) {
    folder = await mkdtemp(join(tmpdir(), 'crewline-'));
    await cp(clientFolder, folder, {recursive: true});
    const server = await startTestServer({clientFolder: folder});
    await provide(server);
    await server.stop();
    await rm(folder, {recursive: true});
  },
});

async function edit(file: string, from: RegExp, to: string): Promise<void> {
  const text = await readFile(join(folder, file), 'utf8');
  expect(text).toMatch(from);
  await writeFile(join(folder, file), text.replace(from, to));
  for (const ending of ['.gz', '.br'])
    await rm(join(folder, file + ending), {force: true});
}

/** Changes the page and its entry in the service worker's list, as a build does. */
async function release(name: string): Promise<void> {
  await edit('index.html', /<body[^>]*>/, `<body data-release="${name}">`);
  await edit('serviceWorker.js', /\w+(?=","url":"index\.html")/, name);
}

const bodyOf = (page: Page) => page.locator('body');

test('a new release leaves a form being typed alone, and starts next time with the outbox whole', async ({
  openInstalled,
  company,
}) => {
  const page = await openInstalled(company.worker);
  const hazard = answerBox(page, 'What is the hazard?');
  // Uploads stay blocked when the network is back, so that the report is still queued for the new release.
  await page.route('**/media?*', route => route.abort());
  await openForm(page, 'Hazard');
  await cutNetwork(page);
  await hazard.fill('Washout at the bridge');
  await attachPhotos(page, [await makeJpeg()]);
  await submitForm(page);
  await openForm(page, 'Hazard');
  await hazard.fill('Half a sentence');

  await release('second');
  const takeover = await page.evaluateHandle(() => ({
    done: new Promise<void>(resolve =>
      navigator.serviceWorker.addEventListener('controllerchange', () =>
        resolve(),
      ),
    ),
  }));
  await restoreNetwork(page);
  await takeover.evaluate(({done}) => done);
  await hazard.pressSequentially(', finished');
  await expect(hazard).toHaveValue('Half a sentence, finished');
  await expect(bodyOf(page)).not.toHaveAttribute('data-release', 'second');

  await page.goto('home');
  await expect(bodyOf(page)).toHaveAttribute('data-release', 'second');
  await page.unrouteAll();
  await page.reload();
  expect(await onlyReportOf(company.worker)).toMatchObject({
    answers: {what: 'Washout at the bridge'},
    photoKeys: [expect.any(String)],
  });
});

test('a page that nobody has touched moves to a new release by itself', async ({
  openInstalled,
  company,
}) => {
  const page = await openInstalled(company.leader);
  await release('third');
  await page.reload({waitUntil: 'commit'});
  await expect(bodyOf(page)).toHaveAttribute('data-release', 'third');
});
