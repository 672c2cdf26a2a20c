import type {Page} from '@playwright/test';
import {expect, test} from '../support/browser';
import {expectConnection, rowOf} from '../support/steps/submissions';

/** In strides short enough that no request in flight runs out of time. */
async function passSeconds(page: Page, seconds: number): Promise<void> {
  for (let passed = 0; passed < seconds; passed += 5)
    await page.clock.fastForward(5000);
}

test('the list polls while its socket is blocked or silent, and shows each row once', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.leader);
  let link: 'blocked' | 'open' | 'silent' = 'blocked';
  await page.routeWebSocket('**/live', socket => {
    if (link === 'blocked') return socket.close();
    socket.connectToServer().onMessage(message => {
      if (link === 'open') socket.send(message);
    });
  });
  await page.clock.install();
  await page.goto('submissions');
  await page.getByRole('heading', {name: 'Nothing needs you'}).waitFor();

  await test.step('blocked from the start', async () => {
    await company.submit({answers: {what: 'Slip 1'}});
    await passSeconds(page, 30);
    await expect(rowOf(page, 'Slip 1')).toBeVisible();
    await expectConnection(page, 'Reconnecting');
  });

  link = 'open';
  await passSeconds(page, 30);
  await expectConnection(page, 'Live');

  await test.step('silent without closing', async () => {
    link = 'silent';
    await passSeconds(page, 35);
    await expectConnection(page, 'Reconnecting');
    await company.submit({answers: {what: 'Slip 2'}});
    await passSeconds(page, 30);
    await expect(rowOf(page, 'Slip 2')).toBeVisible();
  });

  link = 'open';
  await passSeconds(page, 50);
  await expectConnection(page, 'Live');
  await company.submit({answers: {what: 'Slip 3'}});
  await expect(rowOf(page, 'Slip')).toHaveText([/Slip 3/, /Slip 2/, /Slip 1/]);
});
