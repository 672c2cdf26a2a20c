import {jwtDecode} from 'jwt-decode';
import {isRefusal, signInEnded} from '../../api/http/apiError';
import type {AuthHeaders} from '../../api/http/transport';
import type {Runtime} from '../../api/runtime';
import type {RefreshToken} from './refreshToken';
import type {ClockReading} from './serverClock';

/** The share of its life after which an access token is replaced. */
const USABLE_SHARE = 0.85;

/** The access token of one sign-in. It never hands out another's. */
export interface Credentials {
  accessToken(): Promise<string>;
  /** Runs a request, and once more with a new token if the server turns the first down. */
  authorised<Result>(
    request: (headers: AuthHeaders) => Promise<Result>,
  ): Promise<Result>;
  /** Takes a token that has just been issued. */
  hold(accessToken: string): void;
  /** Drops a token that the server has turned down. */
  forget(accessToken: string): void;
  end(): void;
}

interface CredentialParts {
  refreshToken: RefreshToken;
  runtime: Runtime;
  onClockReading(reading: ClockReading): void;
  onExpired(): void;
}

export function bearer(accessToken: string): AuthHeaders {
  return {Authorization: `Bearer ${accessToken}`};
}

export function createCredentials({
  refreshToken,
  runtime,
  onClockReading,
  onExpired,
}: CredentialParts): Credentials {
  let held: {token: string; sinceMs: number; usableMs: number} | null = null;
  let refreshing: Promise<string> | null = null;
  let ended = false;

  function hold(token: string): void {
    const {iat = 0, exp = 0} = jwtDecode(token);
    const sinceMs = runtime.now();
    held = {token, sinceMs, usableMs: (exp - iat) * 1000 * USABLE_SHARE};
    onClockReading({deviceMs: sinceMs, serverMs: iat * 1000});
  }

  function forget(token: string): void {
    if (held?.token === token) held = null;
  }

  async function refresh(): Promise<string> {
    const token = await refreshToken.redeem();
    if (ended) throw signInEnded();
    if (token === null) {
      onExpired();
      throw signInEnded();
    }
    hold(token);
    return token;
  }

  async function accessToken(): Promise<string> {
    if (ended) throw signInEnded();
    // The token's age is used, never its expiry time, so a wrong clock cannot cause a loop.
    if (held && Math.abs(runtime.now() - held.sinceMs) < held.usableMs)
      return held.token;
    refreshing ??= refresh().finally(() => (refreshing = null));
    return refreshing;
  }

  return {
    accessToken,
    hold,
    forget,
    async authorised(request) {
      const token = await accessToken();
      try {
        return await request(bearer(token));
      } catch (error) {
        if (!isRefusal(error, 'unauthenticated')) throw error;
        forget(token);
        return request(bearer(await accessToken()));
      }
    },
    end() {
      ended = true;
      held = null;
    },
  };
}
