import type {InviteAcceptance, Tokens} from '@crewline/domain';
import {expect} from 'vitest';
import type {Company} from '../../../test/support/company';
import {
  createHttpClient,
  ok,
  type HttpClient,
} from '../../../test/support/http';
import type {TestServer} from '../../../test/support/server';
import type {Mail} from '../../src/senders';

export const PASSWORD = 'muddy boots at dawn';

export function newAddress(): string {
  return `${crypto.randomUUID()}@example.com`;
}

export function mailsTo(server: TestServer, email: string): Mail[] {
  return server.mailer.sent.filter(({to}) => to === email);
}

function readLatest(
  server: TestServer,
  email: string,
  pattern: RegExp,
): string {
  const found = mailsTo(server, email).at(-1)?.text.match(pattern)?.[1];
  if (!found) throw new Error(`No ${pattern} in the last mail to ${email}`);
  return found;
}

export function inviteCodeOf(server: TestServer, email: string): string {
  return readLatest(server, email, /\/app\/invite\/(\w+)/);
}

/** The long code in the link of the latest mail. */
export function longCodeOf(server: TestServer, email: string): string {
  return readLatest(server, email, /&code=(\w+)/);
}

/** Asks for a one-time code and reads it from the mail. */
export async function fetchCode(
  server: TestServer,
  email: string,
  typed = email,
): Promise<string> {
  const before = mailsTo(server, email).length;
  await ok(server.anonymous.post('/auth/code/request', {email: typed}));
  await expect.poll(() => mailsTo(server, email)).toHaveLength(before + 1);
  return readLatest(server, email, /\b(\d{6})\b/);
}

export function signedIn(
  server: TestServer,
  {accessToken}: Tokens,
): HttpClient {
  return createHttpClient(server.url, () => accessToken);
}

/** A new worker on the company's crew, who joined through an invite. */
export async function joinCrew(
  server: TestServer,
  {admin, units}: Company,
  details: Partial<InviteAcceptance> = {password: PASSWORD},
): Promise<Tokens & {email: string}> {
  const email = newAddress();
  await ok(
    admin.org.post('/invites', {email, role: 'worker', unitId: units.crew}),
  );
  const path = `/invites/${inviteCodeOf(server, email)}/accept`;
  return {
    email,
    ...(await ok(server.anonymous.post(path, {name: 'Sam Lee', ...details}))),
  };
}
