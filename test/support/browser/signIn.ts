import {randomUUID} from 'node:crypto';
import {hashSync} from '@node-rs/argon2';
import type {Page} from '@playwright/test';
import type * as z from 'zod';
import type {recordSchema} from '../../../app/src/core/people/sessionRecord';
import {ok} from '../http';
import type {ServerAccess, TestPerson} from '../organisation';
import {writeStoredData} from './storedData';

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

/** Leaves in the browser what that screen would have, without loading the app. */
export async function storeSignIn(
  page: Page,
  server: ServerAccess,
  person: TestPerson,
): Promise<void> {
  const {http, email} = person;
  await givePassword(server, person);
  const [{refreshToken}, me] = await Promise.all([
    ok(http.post('/auth/login', {email, password: PASSWORD})),
    ok(http.get('/me')),
    page.goto('/ping'),
  ]);
  const id = randomUUID();
  const serverUrl = new URL(page.url()).origin;
  const orgId = me.memberships.length === 1 ? me.memberships[0].orgId : null;
  const session: z.input<typeof recordSchema> = {
    v: 1,
    serverUrl,
    account: {id, serverUrl, me, orgId},
    expired: false,
    toRevoke: [],
    clock: null,
  };
  await writeStoredData(page, {
    secrets: {[`refresh.${id}`]: refreshToken},
    storage: {session: JSON.stringify(session)},
  });
}
