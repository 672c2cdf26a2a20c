import {randomUUID} from 'node:crypto';
import {expect, type Locator, type Page} from '@playwright/test';
import type {Mail} from '../../../server/src/senders';
import {tap} from './forms';

/** Tests share a server, and an address has one account on it. */
export function newAddress(name: string): string {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`;
}

export function boxOf(within: Page | Locator, name: string): Locator {
  return within.getByRole('textbox', {name, exact: true});
}

export function headingOf(page: Page, name: string): Locator {
  return page.getByRole('heading', {name, exact: true});
}

/** The error inside the smallest part of the screen that holds both it and this control, and no other text box. */
export function errorBeside(control: Locator): Locator {
  return control
    .locator(
      'xpath=ancestor::*[.//*[@role="alert"]][1][count(.//input | .//textarea) < 2]',
    )
    .getByRole('alert');
}

/** Waits for the newest email to this address that holds the pattern. */
async function mailed(
  inbox: Mail[],
  address: string,
  pattern: RegExp,
): Promise<string> {
  const find = (): string | undefined =>
    inbox
      .flatMap(({to, text}) => (to === address && pattern.exec(text)) || [])
      .at(-1);
  await expect.poll(find).toBeDefined();
  return find()!;
}

export const inviteLinkFor = (
  inbox: Mail[],
  address: string,
): Promise<string> => mailed(inbox, address, /http\S+\/app\/invite\/\w+/);
export const inviteCodeFor = (
  inbox: Mail[],
  address: string,
): Promise<string> => mailed(inbox, address, /(?:\w{4}-){6}\w{4}/);
export const signInLinkFor = (
  inbox: Mail[],
  address: string,
): Promise<string> => mailed(inbox, address, /http\S+\/app\/sign-in#\S+/);
export const oneTimeCodeFor = (
  inbox: Mail[],
  address: string,
): Promise<string> => mailed(inbox, address, /\b\d{6}\b/);

/** On the invite that is open. Ends on Home. */
export async function acceptInvite(
  page: Page,
  name: string,
  password = '',
): Promise<void> {
  await boxOf(page, 'Your name').fill(name);
  if (password) await boxOf(page, 'Choose a password').fill(password);
  await tap(page, 'Accept invite');
  await headingOf(page, 'Home').waitFor();
}

export async function enterPassword(
  page: Page,
  email: string,
  password: string,
): Promise<void> {
  await boxOf(page, 'Email address').fill(email);
  await boxOf(page, 'Password').fill(password);
  await boxOf(page, 'Password').press('Enter');
}

/** From any tab. */
export function openProfile(page: Page): Promise<void> {
  return page.getByRole('button', {name: /^Profile/}).click();
}

/** From Profile, with an empty outbox. */
export async function signOut(page: Page): Promise<void> {
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await headingOf(page, 'Crewline').waitFor();
}
