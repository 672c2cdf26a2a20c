import type {PushMessage} from '@crewline/domain';
import type {Page, Worker} from '@playwright/test';
import {expect, waitUntilInstalled} from '../support/browser';
import {test} from './fixtures';

declare const self: ServiceWorkerGlobalScope;

const opened = {orgId: crypto.randomUUID(), submissionId: crypto.randomUUID()};
const push: PushMessage = {
  ...opened,
  type: 'push',
  deliveryId: crypto.randomUUID(),
  priority: 'high',
  title: 'High: Hazard',
  body: 'Crew 4',
};

const show = (page: Page) =>
  page.evaluate(message => device.notifications.show(message), push);
const nextOpened = (page: Page) =>
  page.evaluate(
    () => new Promise(resolve => device.notifications.onOpen(resolve)),
  );
const pushToken = (page: Page) =>
  page.evaluate(() =>
    device.createPushGateway({onPush: () => () => undefined}).register(),
  );
const countShown = (worker: Worker) =>
  worker.evaluate(
    async () => (await self.registration.getNotifications()).length,
  );

/** Gives the address of the window that a tap opens, if any. Only a real tap may open or focus one, so those calls are stood in for. */
function tap(worker: Worker): Promise<string | undefined> {
  return worker.evaluate(async () => {
    let address: string | undefined;
    Object.assign(self.clients, {openWindow: (url: string) => (address = url)});
    Object.assign(WindowClient.prototype, {focus: () => undefined});
    const [notification] = await self.registration.getNotifications();
    const event = new NotificationEvent('notificationclick', {
      notification: notification!,
    });
    await new Promise(waitUntil =>
      self.dispatchEvent(Object.assign(event, {waitUntil})),
    );
    return address;
  });
}

async function closeThenTap(page: Page, worker: Worker): Promise<void> {
  await page.goto('about:blank');
  const countWindows = async () =>
    (await self.clients.matchAll({includeUncontrolled: true})).length;
  await expect.poll(() => worker.evaluate(countWindows)).toBe(0);
  await page.goto((await tap(worker))!);
}

test('a push shows once, and a tap reaches an open app or starts a closed one', async ({
  openDevice,
}) => {
  const page = await openDevice({permissions: ['notifications']});
  await waitUntilInstalled(page);
  const worker = page.context().serviceWorkers()[0]!;
  const token = await pushToken(page);

  await show(page);
  await show(page);
  await expect.poll(() => countShown(worker)).toBe(1);
  expect(await tap(worker)).toBeUndefined();
  expect(await nextOpened(page)).toEqual(opened);
  await expect.poll(() => countShown(worker)).toBe(0);

  await show(page);
  await closeThenTap(page, worker);
  expect(await nextOpened(page)).toEqual(opened);
  expect(page.url()).not.toContain('?');
  expect(token).toBeTruthy();
  expect(await pushToken(page)).toBe(token);

  await show(page);
  await page.evaluate(() => device.notifications.dismissAll());
  await expect.poll(() => countShown(worker)).toBe(0);
});

test('a real alert, tapped after the app has closed, opens its submission', async ({
  openInstalled,
  company,
  server,
}) => {
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'low',
    channels: ['push'],
    recipientRoles: ['leader'],
  });
  const page = await openInstalled(company.leader, {
    permissions: ['notifications'],
  });
  const worker = page.context().serviceWorkers()[0]!;
  const tokens = server.database.db
    .selectFrom('pushTokens')
    .select('token')
    .where('userId', '=', company.leader.userId);
  await expect.poll(() => tokens.execute()).toHaveLength(1);
  const {id} = await company.submit();
  await expect.poll(() => countShown(worker)).toBe(1);

  await closeThenTap(page, worker);
  await expect(page).toHaveURL(`submissions/${id}`);
});

test('without permission there is no push token, and showing rejects', async ({
  openDevice,
}) => {
  const page = await openDevice({permissions: []});
  await waitUntilInstalled(page);
  expect(await pushToken(page)).toBeNull();
  await expect(show(page)).rejects.toThrow(/permission/);
});
