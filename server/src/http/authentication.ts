import type {Member} from '@crewline/domain';
import type {FastifyRequest} from 'fastify';
import type {SignIn} from '../accounts/accessTokens';
import type {SignInChecks} from '../accounts/signInChecks';
import type {Directories} from '../organisations/directories';
import type {Directory} from '../organisations/directory';
import {accessDenied, ApiError, deactivated} from './errors';

/** A signed-in person as an active member of one organisation. */
export interface Caller extends SignIn {
  member: Member;
  directory: Directory;
}

interface Lookups {
  signInChecks: SignInChecks;
  directories: Directories;
}

export function bearerToken(request: FastifyRequest): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}

/** Checks that the sign-in has not been ended, and reads the organisation's revision in the same trip. */
export async function confirmSignIn(
  {signInChecks}: {signInChecks: SignInChecks},
  {sessionId}: SignIn,
  orgId: string | null = null,
): Promise<string | null> {
  const {lasts, revision} = await signInChecks.load({sessionId, orgId});
  if (!lasts) throw new ApiError('unauthenticated', 'This sign-in has ended.');
  return revision;
}

export function callerIn(
  directory: Directory,
  {userId, sessionId}: SignIn,
): Caller {
  const member = directory.memberOfUser(userId);
  if (!member) throw accessDenied();
  if (!member.active) throw deactivated();
  return {userId, sessionId, member, directory};
}

/** The organisation as it now stands, for a sign-in that lasts. It grants nothing. */
export async function findDirectory(
  services: Lookups,
  signIn: SignIn,
  orgId: string,
): Promise<Directory> {
  const revision = await confirmSignIn(services, signIn, orgId);
  if (revision === null) throw accessDenied();
  return services.directories.at(orgId, revision);
}

export async function findCaller(
  services: Lookups,
  signIn: SignIn,
  orgId: string,
): Promise<Caller> {
  return callerIn(await findDirectory(services, signIn, orgId), signIn);
}
