import type {Locator, Page} from '@playwright/test';
import {boxOf, headingOf} from './account';
import {tap} from './forms';

/** The row with exactly this title, whatever follows it. */
export function rowTitled(
  within: Page | Locator,
  title: string,
  role: 'button' | 'radio' = 'button',
): Locator {
  return within.getByRole(role, {name: new RegExp(`^${title}( |$)`)});
}

/** From a desk. */
export async function openAdmin(
  page: Page,
  place: 'Units' | 'Members' | 'Forms' | 'Alert rules',
): Promise<void> {
  await page.getByRole('tab', {name: 'Admin'}).click();
  await headingOf(page, 'Admin').waitFor();
  await rowTitled(page, place).click();
}

export function selectOf(page: Page, label: string): Locator {
  return rowTitled(page, `${label}:`);
}

export async function choose(
  page: Page,
  label: string,
  choice: string,
): Promise<void> {
  await selectOf(page, label).click();
  await rowTitled(page, choice, 'radio').click();
}

/** Presses the dialog's button, and waits for the dialog to go. */
export async function confirm(page: Page, name: string): Promise<void> {
  const dialog = page.getByRole('dialog');
  await tap(dialog, name);
  await dialog.waitFor({state: 'hidden'});
}

/** From Units. */
export async function addUnit(
  page: Page,
  name: string,
  under?: string,
): Promise<void> {
  await tap(page, 'Add a unit');
  await boxOf(page, 'Unit name').fill(name);
  if (under) await choose(page, 'Sits under', under);
  await confirm(page, 'Save');
}

/** From Members. */
export async function invite(
  page: Page,
  email: string,
  role: string,
  unit: string,
): Promise<void> {
  await tap(page, 'Invite people');
  await boxOf(page, 'Email addresses').fill(email);
  await page.getByRole('radio', {name: role}).click();
  await choose(page, 'Unit', unit);
  await tap(page, 'Send invite');
  await headingOf(page, '1 of 1 invite sent').waitFor();
  await confirm(page, 'Done');
}
