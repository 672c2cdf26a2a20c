import type {Page} from '@playwright/test';
import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  signIn,
  test,
  waitUntilInstalled,
} from '../support/browser';
import {answerBox, openForm, tap} from '../support/steps/forms';

/** As on a first visit, before the app's files are all on the device. */
const NOT_INSTALLED = {serviceWorkers: 'block'} as const;

const heading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});

for (const colorScheme of ['light', 'dark'] as const)
  test(`the name and a sign of loading show before any script, in ${colorScheme}`, async ({
    openApp,
  }) => {
    const page = await openApp({path: 'about:blank', colorScheme});
    await page.route('**/*.js', route => route.abort());
    await page.goto('');
    await expect(heading(page, 'Crewline')).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expect(page.getByRole('link')).toBeHidden();
    await expectAccessible(page);

    await page.locator('a').evaluate(link => link.getAnimations()[0]!.finish());
    await page.unrouteAll();
    await page.getByRole('link', {name: 'Try again'}).click();
    await expect(page.getByLabel('Email address')).toBeVisible();
  });

test('parts that were never opened load with no network', async ({
  openInstalled,
  company,
}) => {
  const page = await openInstalled(company.admin);
  await page.getByText('Hazard').waitFor();
  const fetched = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({name}) => name),
  );
  expect(fetched.join()).not.toMatch(/\/(FormBuilder|Trends|adminScreens|es)-/);
  await cutNetwork(page);

  await page.goto('admin');
  await expect(page.getByRole('button', {name: /^Units/})).toBeVisible();
  await page.goto('admin/forms/new');
  await expect(heading(page, 'Form builder')).toBeVisible();
  await page.goto('trends');
  await expect(heading(page, 'No connection')).toBeVisible();
});

test('Spanish loads with no network on a device that has only shown English', async ({
  openApp,
}) => {
  const page = await openApp();
  await waitUntilInstalled(page);
  await cutNetwork(page);
  await page.addInitScript(
    `Object.defineProperty(navigator, 'languages', {value: ['es-MX']})`,
  );
  await page.reload();
  await expect(
    page.getByRole('button', {name: 'Iniciar sesión'}),
  ).toBeVisible();
});

test('a part that does not load says so, keeps the page while there is no signal, and loses no draft', async ({
  openApp,
  server,
  company,
}) => {
  const page = await openApp({...NOT_INSTALLED, viewport: DESK});
  await signIn(page, server, company.admin);
  await openForm(page, 'Hazard');
  await cutNetwork(page);
  await answerBox(page, 'What is the hazard?').fill('Half a sentence');
  await page.getByRole('tab', {name: 'Admin'}).click();
  await tap(page, 'Try again');
  await expect(heading(page, 'This did not load')).toBeVisible();
  await expectAccessible(page);

  // The signal is back, but a release has replaced the file that this page knows.
  let replaced = true;
  page.once('load', () => (replaced = false));
  await page.route('**/adminScreens-*', route =>
    replaced ? route.fulfill({status: 404}) : route.continue(),
  );
  await restoreNetwork(page);
  await tap(page, 'Try again');
  await expect(page.getByRole('button', {name: /^Units/})).toBeVisible();

  await page.getByRole('tab', {name: 'New form'}).click();
  await page.getByRole('button', {name: /^Continue/}).click();
  await expect(answerBox(page, 'What is the hazard?')).toHaveValue(
    'Half a sentence',
  );
});

test('without its language or the members’ screens, Sign in still works and each offers another try', async ({
  openApp,
  server,
  company,
}) => {
  const page = await openApp({
    ...NOT_INSTALLED,
    path: 'about:blank',
    locale: 'es-MX',
  });
  await page.route(/\/(es|MemberStack)-/, route => route.abort());
  await page.goto('');
  await expect(page.getByText('No se pudo cargar el español')).toBeVisible();
  const rosa = await company.addPerson(
    'Rosa Díaz',
    [['worker', company.units.crew]],
    {language: 'es'},
  );
  await signIn(page, server, rosa);
  await expect(heading(page, 'This did not load')).toBeVisible();

  await page.unrouteAll();
  await tap(page, 'Try again');
  await expect(page.getByRole('tablist')).toBeVisible();
  await tap(page, 'Reintentar');
  await expect(heading(page, 'Inicio')).toBeVisible();
});
