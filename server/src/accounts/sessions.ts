import type {Refresh, Tokens} from '@crewline/domain';
import type {FastifyBaseLogger} from 'fastify';
import {secondsAfter} from '../clock';
import type {Db} from '../db/database';
import {sendSignal} from '../db/signals';
import {ApiError} from '../http/errors';
import type {Services} from '../services';
import type {SignIn} from './accessTokens';
import {hashSecret} from './hashSecret';
import {findSuperseding, newRefreshToken} from './refreshTokens';

export const REFRESH_SECONDS = 90 * 24 * 3600;

function signInEnded(): ApiError {
  return new ApiError(
    'unauthenticated',
    'This sign-in has ended. Sign in again.',
  );
}

async function issueTokens(
  {trustedTime, accessTokens, jwtSecret}: Services,
  transaction: Db,
  signIn: SignIn,
  parent = 0,
): Promise<Tokens> {
  const origin = {sessionId: signIn.sessionId, parent};
  const refreshToken = newRefreshToken(jwtSecret, origin);
  await transaction
    .insertInto('refreshTokens')
    .values({
      hash: hashSecret(refreshToken),
      ...origin,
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
  parent?: number,
): Promise<Tokens> {
  const signIn = await transaction
    .selectFrom('sessions')
    .select(['id as sessionId', 'userId'])
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signInEnded);
  return issueTokens(services, transaction, signIn, parent);
}

/** Its refresh and push tokens go with it. Gives its user, unless it had already ended. */
function endSession(db: Db, sessionId: string): Promise<string | undefined> {
  return db.transaction().execute(async transaction => {
    const ended = await transaction
      .deleteFrom('sessions')
      .where('id', '=', sessionId)
      .returning('userId')
      .executeTakeFirst();
    if (ended) await sendSignal(transaction, {type: 'sessionsEnded', ...ended});
    return ended?.userId;
  });
}

/** Two parties hold this sign-in, and nothing tells which is its owner. */
async function endCopiedSession(
  db: Db,
  sessionId: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const userId = await endSession(db, sessionId);
  if (userId)
    log.warn(
      {userId, sessionId},
      'A superseded refresh token was used, so its sign-in was ended',
    );
}

/**
 * The token in hand stays good, in case this answer is lost. So do the later answers to the request that it came
 * from, one of which a second tab may hold. Any other is superseded, so two holders cannot both go on.
 */
function exchange(
  services: Services,
  hash: Buffer,
  deviceHash: Buffer | null,
): Promise<Tokens | undefined> {
  // A refusal signs the device out, which putting the clock right would not undo.
  const {earliest, latest} = services.trustedTime.bounds();
  return services.db.transaction().execute(async transaction => {
    const token = await transaction
      .selectFrom('refreshTokens')
      .select(['sessionId', 'position', 'parent'])
      .where('hash', '=', hash)
      .where('expiresAt', '>', earliest.toISOString())
      .executeTakeFirst();
    if (!token) return undefined;
    const {sessionId, position, parent} = token;
    const tokens = await continueSession(
      services,
      transaction,
      sessionId,
      position,
    );

    const renewed = await transaction
      .updateTable('refreshTokens')
      .set({expiresAt: secondsAfter(latest, REFRESH_SECONDS)})
      .where('hash', '=', hash)
      .returning('hash')
      .executeTakeFirst();
    // If it was superseded while it waited for the lock, it must not end its successors.
    if (renewed)
      await transaction
        .with('superseded', query =>
          query
            .deleteFrom('refreshTokens')
            .where('sessionId', '=', sessionId)
            .where(row =>
              row('position', '<', position).or('parent', 'not in', [
                position,
                parent,
              ]),
            ),
        )
        .updateTable('sessions')
        .set({deviceHash})
        .where('id', '=', sessionId)
        .execute();
    return tokens;
  });
}

export async function refreshSession(
  services: Services,
  {refreshToken, deviceId}: Refresh,
  log: FastifyBaseLogger,
): Promise<Tokens> {
  const {db, jwtSecret} = services;
  const deviceHash = deviceId ? hashSecret(deviceId) : null;
  const tokens = await exchange(services, hashSecret(refreshToken), deviceHash);
  if (tokens) return tokens;

  const session = await findSuperseding(db, jwtSecret, refreshToken);
  // A request that a device gave up on can arrive after its next ones. A copy that passes for
  // one gains nothing: whichever holder is behind is refused, and the app then signs out.
  if (deviceHash && session?.deviceHash?.equals(deviceHash))
    log.warn(
      {sessionId: session.sessionId},
      'A superseded refresh token was refused as a late request from its own device',
    );
  else if (session) await endCopiedSession(db, session.sessionId, log);
  throw signInEnded();
}

/** An unknown token is already signed out. */
export async function signOut(
  {db, jwtSecret}: Services,
  refreshToken: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const token = await db
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('hash', '=', hashSecret(refreshToken))
    .executeTakeFirst();
  if (token) return void (await endSession(db, token.sessionId));
  const session = await findSuperseding(db, jwtSecret, refreshToken);
  if (session) await endCopiedSession(db, session.sessionId, log);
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
