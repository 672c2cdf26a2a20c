import type {Page, Request} from '@playwright/test';
import {expect, test} from '../support/browser';
import {expectConnection, rowOf} from '../support/steps/submissions';

const STRIDE_SECONDS = 5;

/** Moves the page's clock in strides, and lets its requests finish between them so that none times out. */
function clockOf(page: Page): (seconds: number) => Promise<void> {
  const inFlight = new Set<Request>();
  page.on('request', request => inFlight.add(request));
  page.on('requestfinished', request => inFlight.delete(request));
  page.on('requestfailed', request => inFlight.delete(request));
  return async seconds => {
    for (let passed = 0; passed < seconds; passed += STRIDE_SECONDS) {
      await expect.poll(() => inFlight.size).toBe(0);
      await page.clock.runFor(STRIDE_SECONDS * 1000);
    }
  };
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
  const passSeconds = clockOf(page);

  async function mendLink(): Promise<void> {
    link = 'open';
    const chip = page.getByText('Live', {exact: true}).filter({visible: true});
    await expect(async () => {
      await passSeconds(STRIDE_SECONDS);
      await expect(chip).toBeVisible({timeout: 300});
    }).toPass({intervals: [0]});
  }

  await test.step('blocked from the start', async () => {
    await company.submit({answers: {what: 'Slip 1'}});
    await passSeconds(30);
    await expect(rowOf(page, 'Slip 1')).toBeVisible();
    await expectConnection(page, 'Reconnecting');
    await mendLink();
  });

  await test.step('silent without closing', async () => {
    link = 'silent';
    await passSeconds(35);
    await expectConnection(page, 'Reconnecting');
    await company.submit({answers: {what: 'Slip 2'}});
    await passSeconds(30);
    await expect(rowOf(page, 'Slip 2')).toBeVisible();
    await mendLink();
  });

  await company.submit({answers: {what: 'Slip 3'}});
  await expect(rowOf(page, 'Slip')).toHaveText([/Slip 3/, /Slip 2/, /Slip 1/]);
});
