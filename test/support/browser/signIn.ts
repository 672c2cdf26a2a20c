import {hashSync} from '@node-rs/argon2';
import type {Page} from '@playwright/test';
import type {ServerAccess, TestPerson} from '../organisation';

export const PASSWORD = 'correct horse battery';
// The cheapest settings, which the hash carries with it, keep each sign-in quick.
const PASSWORD_HASH = hashSync(PASSWORD, {memoryCost: 8, timeCost: 1});

export async function givePassword(
  {database}: ServerAccess,
  person: TestPerson,
): Promise<void> {
  await database.db
    .updateTable('users')
    .set({passwordHash: PASSWORD_HASH})
    .where('id', '=', person.userId)
    .execute();
}

/** Fills in the Sign in screen that the page is showing, and waits for it to go. */
export async function signIn(
  page: Page,
  server: ServerAccess,
  person: TestPerson,
): Promise<void> {
  await givePassword(server, person);
  const password = page.getByLabel('Password', {exact: true});
  await page.getByLabel('Email address', {exact: true}).fill(person.email);
  await password.fill(PASSWORD);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
  await password.waitFor({state: 'hidden'});
}
