import {randomBytes} from 'node:crypto';
import type {Tokens} from '@crewline/domain';
import {secondsAfter} from '../clock';
import type {Db} from '../db/database';
import {sendSignal} from '../db/signals';
import {ApiError} from '../http/errors';
import type {Services} from '../services';
import type {SignIn} from './accessTokens';
import {hashSecret} from './hashSecret';

export const REFRESH_SECONDS = 90 * 24 * 3600;

function signInEnded(): ApiError {
  return new ApiError(
    'unauthenticated',
    'This sign-in has ended. Sign in again.',
  );
}

async function issueTokens(
  {trustedTime, accessTokens}: Services,
  transaction: Db,
  signIn: SignIn,
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await transaction
    .insertInto('refreshTokens')
    .values({
      hash: hashSecret(refreshToken),
      sessionId: signIn.sessionId,
      expiresAt: secondsAfter(trustedTime.bounds().latest, REFRESH_SECONDS),
    })
    .execute();
  return {accessToken: accessTokens.issue(signIn), refreshToken};
}

export async function startSession(
  services: Services,
  transaction: Db,
  userId: string,
): Promise<Tokens> {
  const signIn = await transaction
    .insertInto('sessions')
    .values({userId, createdAt: services.clock.now()})
    .returning(['id as sessionId', 'userId'])
    .executeTakeFirstOrThrow();
  return issueTokens(services, transaction, signIn);
}

/** New tokens for a sign-in. The lock holds off a sign-out until they are stored, so it ends them too. */
export async function continueSession(
  services: Services,
  transaction: Db,
  sessionId: string,
): Promise<Tokens> {
  const signIn = await transaction
    .selectFrom('sessions')
    .select(['id as sessionId', 'userId'])
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signInEnded);
  return issueTokens(services, transaction, signIn);
}

/** The token in hand stays good, in case this answer is lost. Its use shows that the ones before it are no longer needed. */
export function refreshSession(
  services: Services,
  refreshToken: string,
): Promise<Tokens> {
  // A refusal signs the device out, which putting the clock right would not undo.
  const {earliest, latest} = services.trustedTime.bounds();
  const hash = hashSecret(refreshToken);
  return services.db.transaction().execute(async transaction => {
    const {sessionId, position} = await transaction
      .selectFrom('refreshTokens')
      .select(['sessionId', 'position'])
      .where('hash', '=', hash)
      .where('expiresAt', '>', earliest.toISOString())
      .executeTakeFirstOrThrow(signInEnded);
    const tokens = await continueSession(services, transaction, sessionId);
    await transaction
      .with('superseded', query =>
        query
          .deleteFrom('refreshTokens')
          .where('sessionId', '=', sessionId)
          .where('position', '<', position),
      )
      .updateTable('refreshTokens')
      .set({expiresAt: secondsAfter(latest, REFRESH_SECONDS)})
      .where('hash', '=', hash)
      .execute();
    return tokens;
  });
}

/** The session's refresh and push tokens go with it. An unknown token is already signed out. */
export function endSession(db: Db, refreshToken: string): Promise<void> {
  return db.transaction().execute(async transaction => {
    const ended = await transaction
      .deleteFrom('sessions')
      .where('id', '=', query =>
        query
          .selectFrom('refreshTokens')
          .select('sessionId')
          .where('hash', '=', hashSecret(refreshToken)),
      )
      .returning('userId')
      .executeTakeFirst();
    if (ended) await sendSignal(transaction, {type: 'sessionsEnded', ...ended});
  });
}

export async function endOtherSessions(
  transaction: Db,
  {userId, sessionId}: SignIn,
): Promise<void> {
  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', sessionId)
    .execute();
  await sendSignal(transaction, {type: 'sessionsEnded', userId});
}
