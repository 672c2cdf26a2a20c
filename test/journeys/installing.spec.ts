import {expect, expectAccessible, signIn, test} from '../support/browser';
import {tap} from '../support/steps/forms';
import {buttonOf} from '../support/steps/submissions';

const AT_RISK = /browser may erase reports/;
const LIKE_AN_IPHONE = `Object.defineProperties(Navigator.prototype, {
  standalone: {value: false},
  maxTouchPoints: {value: 5},
})`;

test('without lasting storage Home offers to install, until the person declines', async ({
  company,
  openApp,
  server,
}) => {
  const page = await openApp();
  await page.addInitScript('delete Navigator.prototype.storage');
  await page.reload();
  await buttonOf(page, 'Sign in').waitFor();
  await expect(page.getByText(AT_RISK)).toBeHidden();
  await signIn(page, server, company.worker);
  await expect(page.getByText(AT_RISK)).toBeVisible();
  await expectAccessible(page);

  const prompts = await page.evaluateHandle(() => {
    const shown: string[] = [];
    const prompt = async () => shown.push('shown');
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), {prompt}));
    return shown;
  });
  await tap(page, 'Install');
  await tap(page, 'Show me how');
  expect(await prompts.jsonValue()).toEqual(['shown']);
  await expect(page.getByText("Open the browser's menu")).toBeVisible();
  await tap(page, 'Done');

  await tap(page, 'No thanks');
  await expect(page.getByText(AT_RISK)).toBeHidden();
  await page.reload();
  await buttonOf(page, 'Hazard').waitFor();
  await expect(page.getByText(AT_RISK)).toBeHidden();
});

test('iOS is asked before sign-in, and nobody is once storage lasts', async ({
  company,
  openApp,
  server,
}) => {
  const page = await openApp();
  await page.addInitScript(LIKE_AN_IPHONE);
  await page.reload();
  await expect(page.getByText('Home Screen before you sign in')).toBeVisible();
  await expect(buttonOf(page, 'Sign in')).toBeInViewport();
  await expectAccessible(page);
  await tap(page, 'Show me how');
  await expect(page.getByText('Tap Share')).toBeVisible();
  await page.goto('invite/ABCD');
  await expect(
    page.getByText('Home Screen before you sign in').last(),
  ).toBeVisible();
  await page.goto('');

  await page.evaluate(() => {
    navigator.storage.persisted = async () => true;
  });
  await signIn(page, server, company.worker);
  await buttonOf(page, 'Hazard').waitFor();
  await expect(page.getByText(AT_RISK)).toBeHidden();
});
