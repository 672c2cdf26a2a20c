import type {Device} from '../../device/ports';
import {createAuthCalls} from '../accounts/authCalls';
import {isRefusal, unreachable} from '../http/apiError';
import {createTransport} from '../http/transport';
import type {Runtime} from '../runtime';
import {ignore} from '../store';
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
  {secrets, siblings}: Pick<Device, 'secrets' | 'siblings'>,
  runtime: Runtime,
): RefreshToken {
  const key = `refresh.${id}`;
  const auth = createAuthCalls(createTransport(serverUrl, runtime));

  return {
    keep: token => secrets.set(key, token),

    redeem: () =>
      siblings.exclusive(key, async () => {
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
      siblings.exclusive(key, async () => {
        const token = await secrets.get(key);
        if (token === null) return;
        await auth.logout(token);
        await secrets.remove(key);
      }),
  };
}
