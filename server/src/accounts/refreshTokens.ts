import {createHmac, randomBytes, timingSafeEqual} from 'node:crypto';
import type {Db} from '../db/database';
import {hashSecret} from './hashSecret';

interface Origin {
  sessionId: string;
  /** The position of the token that it was exchanged for, or 0. */
  parent: number;
}

function signed(secret: string, claims: string): string {
  const mac = createHmac('sha256', secret).update(`refresh token ${claims}`);
  return `${claims}.${mac.digest('base64url')}`;
}

/** Only its stored hash makes a token good. It states its origin, so that it is still known once that is deleted. */
export function newRefreshToken(
  secret: string,
  {sessionId, parent}: Origin,
): string {
  const random = randomBytes(32).toString('base64url');
  return signed(secret, `${sessionId}.${parent}.${random}`);
}

async function originOf(
  db: Db,
  secret: string,
  token: string,
): Promise<Origin | undefined> {
  const hash = hashSecret(token);
  const [sessionId = '', parent, random] = token.split('.');
  const genuine = signed(secret, `${sessionId}.${parent}.${random}`);
  if (timingSafeEqual(hash, hashSecret(genuine)))
    return {sessionId, parent: Number(parent)};

  const unsigned = await db
    .selectFrom('unsignedRefreshTokens')
    .select('sessionId')
    .where('hash', '=', hash)
    .executeTakeFirst();
  return unsigned && {...unsigned, parent: 0};
}

/** The sign-in that has moved on from this token. One that a restore lost is ahead of its sign-in instead. */
export async function findSuperseding(
  db: Db,
  secret: string,
  token: string,
): Promise<{sessionId: string; deviceHash: Buffer | null} | undefined> {
  const origin = await originOf(db, secret, token);
  if (!origin) return undefined;
  const stored = db
    .selectFrom('refreshTokens')
    .select('hash')
    .where('sessionId', '=', origin.sessionId);
  return db
    .selectFrom('sessions')
    .select(['id as sessionId', 'deviceHash'])
    .where('id', '=', origin.sessionId)
    .where(({exists}) => exists(stored.where('parent', '>', origin.parent)))
    .where(({exists, not}) =>
      not(exists(stored.where('hash', '=', hashSecret(token)))),
    )
    .executeTakeFirst();
}
