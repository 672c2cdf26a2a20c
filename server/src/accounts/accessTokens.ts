import {createSigner, createVerifier} from 'fast-jwt';
import {LRUCache} from 'lru-cache';
import {furthestEnd, type Clock} from '../clock';
import {ApiError} from '../http/errors';

const LIFETIME_SECONDS = 15 * 60;

export interface SignIn {
  userId: string;
  sessionId: string;
}

export interface AccessTokens {
  issue(signIn: SignIn): string;
  /** Checks the signature and expiry only. Throws `unauthenticated`. */
  verify(token: string): SignIn & {expiresAt: Date};
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export function createAccessTokens(secret: string, clock: Clock): AccessTokens {
  const sign = createSigner({key: secret, algorithm: 'HS256'});
  // Expiry is checked below, on the handed-in clock.
  const verifySignature = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  // A device sends the same token for 15 minutes.
  const verified = new LRUCache<string, Claims>({
    max: 10_000,
    memoMethod: token => verifySignature(token) as Claims,
  });

  function readClaims(token: string): Claims {
    try {
      return verified.memo(token);
    } catch {
      throw new ApiError('unauthenticated', 'Send a valid access token.');
    }
  }

  return {
    issue({userId, sessionId}) {
      const iat = Math.floor(clock.now().getTime() / 1000);
      return sign({
        sub: userId,
        sid: sessionId,
        iat,
        exp: iat + LIFETIME_SECONDS,
      });
    },
    verify(token) {
      const {sub, sid, exp} = readClaims(token);
      const expiresAt = new Date(exp * 1000);
      const now = clock.now();
      if (expiresAt <= now || expiresAt > furthestEnd(now, LIFETIME_SECONDS))
        throw new ApiError('unauthenticated', 'The access token has expired.');
      return {userId: sub, sessionId: sid, expiresAt};
    },
  };
}
