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

  function readClaims(token: string): Claims {
    try {
      return verifySignature(token) as Claims;
    } catch {
      throw new ApiError('unauthenticated', 'Send a valid access token.');
    }
  }

  // An app sends each token many times. Only those with a good signature are kept.
  const verified = new LRUCache({max: 10_000, memoMethod: readClaims});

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
      const {sub, sid, exp} = verified.memo(token);
      const expiresAt = new Date(exp * 1000);
      const now = clock.now();
      if (expiresAt <= now || expiresAt > furthestEnd(now, LIFETIME_SECONDS))
        throw new ApiError('unauthenticated', 'The access token has expired.');
      return {userId: sub, sessionId: sid, expiresAt};
    },
  };
}
