import type {Device} from '../../device/ports';
import {createAuthCalls} from '../../api/accounts/authCalls';
import {isRefusal, unreachable} from '../../api/http/apiError';
import {createTransport} from '../../api/http/transport';
import type {Runtime} from '../../api/runtime';
import {ignore} from '../../api/store';
import type {Issued} from './sessionRecord';

/** One sign-in's refresh token. It lives in the keystore, and tabs take turns with it. */
export interface RefreshToken {
  keep(token: string): Promise<void>;
  /** A new access token, or null when the sign-in is definitely over. */
  redeem(): Promise<string | null>;
  revoke(): Promise<void>;
}

export function createRefreshToken(
  {id, serverUrl}: Issued,
  {secrets, instances}: Pick<Device, 'secrets' | 'instances'>,
  runtime: Runtime,
): RefreshToken {
  const key = `refresh.${id}`;
  const auth = createAuthCalls(createTransport(serverUrl, runtime));

  return {
    keep: token => secrets.set(key, token),

    redeem: () =>
      instances.exclusive(key, async () => {
        try {
          const token = await secrets.get(key);
          if (token === null) return null;
          const next = await auth.refresh(token);
          // The old token works until its successor is used, so a failed write loses nothing.
          await secrets.set(key, next.refreshToken).catch(ignore);
          return next.accessToken;
        } catch (error) {
          if (isRefusal(error, 'unauthenticated')) return null;
          throw unreachable();
        }
      }),

    revoke: () =>
      instances.exclusive(key, async () => {
        const token = await secrets.get(key);
        if (token === null) return;
        await auth.logout(token);
        await secrets.remove(key);
      }),
  };
}
