import type {Delivery, Priority, Submission} from '@crewline/domain';
import {expect, type BrowserContext, type Page} from '@playwright/test';
import type {Company} from '../company';
import {ok} from '../http';
import type {ServerAccess, TestPerson} from '../organisation';
import {onlyReportOf, submitForm, tap} from './forms';

export const WITH_PUSH = {permissions: ['notifications']};

export async function waitUntilRegistered(
  {database}: ServerAccess,
  {userId}: TestPerson,
): Promise<void> {
  const tokens = database.db
    .selectFrom('pushTokens')
    .select('token')
    .where('userId', '=', userId);
  await expect.poll(() => tokens.execute()).toHaveLength(1);
}

/** The titles of the notifications that the device is showing. */
export function notificationsOn(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({title}) => title);
  });
}

/**
 * Hands the newest notification to the service worker as tapped. Only a person's tap lets it
 * raise or open a window, so the one that it asks for is opened here.
 */
export async function tapNotification(device: BrowserContext): Promise<Page> {
  const asked = await device.serviceWorkers()[0]!.evaluate<
    string | undefined
  >(`(async () => {
    let asked, handled;
    clients.openWindow = async url => void (asked = url);
    const notification = (await registration.getNotifications()).at(-1);
    const event = new NotificationEvent('notificationclick', {notification});
    event.waitUntil = work => void (handled = work.catch(() => {}));
    dispatchEvent(event);
    await handled;
    return asked;
  })()`);
  if (!asked) return device.pages()[0]!;
  const page = await device.newPage();
  await page.goto(asked);
  return page;
}

/** A score of 2 or lower alerts the leader role on every channel, at high priority. */
export async function addWellbeingRule(
  company: Company,
  defaultPriority: Priority,
): Promise<void> {
  const form = await company.addForm({
    name: 'Wellbeing check-in',
    unitIds: [company.units.hq],
    defaultPriority,
    fields: [{key: 'feeling', label: 'How are you feeling?', type: 'scale'}],
  });
  await company.addRule({
    templateId: form.id,
    condition: {kind: 'scaleAtMost', fieldKey: 'feeling', value: 2},
    priority: 'high',
    channels: ['push', 'email', 'sms'],
    recipientRoles: ['leader'],
  });
}

/** From the worker's Home. */
export async function checkIn(
  page: Page,
  worker: TestPerson,
  score: RegExp,
): Promise<Submission> {
  await tap(page, 'Wellbeing check-in');
  await page.getByRole('radio', {name: score}).click();
  await submitForm(page);
  return onlyReportOf(worker);
}

/** Such as `email sent`, in order of channel. */
export async function deliveriesOf(
  reader: TestPerson,
  submissionId: string,
): Promise<string[]> {
  const {items} = await ok(
    reader.org.get(`/deliveries?submissionId=${submissionId}`),
  );
  return (items as Delivery[])
    .map(({channel, state}) => `${channel} ${state}`)
    .sort();
}
