import type {Page} from '@playwright/test';
import {signIn} from '../browser/signIn';
import type {ServerAccess, TestPerson} from '../organisation';
import {headingOf, openProfile} from './account';
import {tap} from './forms';

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await tap(page, digit);
}

export async function choosePin(page: Page, pin: string): Promise<void> {
  await enterPin(page, pin);
  await headingOf(page, 'Enter it again').waitFor();
  await enterPin(page, pin);
}

export function waitUntilLocked(page: Page): Promise<void> {
  return headingOf(page, 'Who is using this?').waitFor();
}

/** From any tab of a device that is not yet shared. */
export async function startSharing(page: Page, pin: string): Promise<void> {
  await openProfile(page);
  await page.getByRole('button', {name: /^Switch person/}).click();
  await choosePin(page, pin);
  await waitUntilLocked(page);
}

/** From any tab. */
export async function switchPerson(page: Page): Promise<void> {
  await tap(page, 'Switch person');
  await waitUntilLocked(page);
}

/** From the names. Ends on their Home. */
export async function addSomeone(
  page: Page,
  server: ServerAccess,
  person: TestPerson,
  pin: string,
): Promise<void> {
  await tap(page, 'Add someone');
  await signIn(page, server, person);
  await choosePin(page, pin);
  await headingOf(page, 'Home').waitFor();
}

export async function unlock(
  page: Page,
  {name}: TestPerson,
  pin: string,
): Promise<void> {
  await page.getByRole('button', {name}).click();
  await enterPin(page, pin);
}
