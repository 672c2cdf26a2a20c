import {tokensSchema, type Tokens} from '@crewline/domain';
import {jwtDecode} from 'jwt-decode';
import {isRefusal, signInEnded, unreachable} from '../../api/http/apiError';
import {createClient, type Client} from '../../api/http/client';
import {
  createTransport,
  noContent,
  type AuthHeaders,
  type Call,
} from '../../api/http/transport';
import type {Runtime} from '../../api/runtime';
import {ignore} from '../../api/store';
import type {Device} from '../../device/ports';
import type {ClockReading} from './serverClock';
import type {Issued} from './sessionRecord';

/** The share of its life after which an access token is replaced. */
const USABLE_SHARE = 0.85;

/** The tokens of one sign-in. The refresh token lives in the keystore, and tabs take turns with it. */
export interface TokenKeeper {
  client: Client;
  /** Takes tokens that have just been issued. */
  keep(tokens: Tokens): Promise<void>;
  /** Stops the client. */
  end(): void;
  /** Ends the sign-in on its server. */
  revoke(): Promise<void>;
}

interface TokenParts extends Pick<Device, 'secrets' | 'instances'> {
  runtime: Runtime;
  onClockReading(reading: ClockReading): void;
  onExpired(): void;
}

export function bearer(accessToken: string): AuthHeaders {
  return {Authorization: `Bearer ${accessToken}`};
}

export function post(path: string, body: unknown): Call {
  return {method: 'POST', path, body};
}

export function createTokenKeeper(
  {id, serverUrl}: Issued,
  {secrets, instances, runtime, onClockReading, onExpired}: TokenParts,
): TokenKeeper {
  const key = `refresh.${id}`;
  const transport = createTransport(serverUrl, runtime);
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

  /** A page that was frozen gave up its turn, and may wake with a reply that has been overtaken. */
  async function replace(sent: string, successor: string): Promise<void> {
    if ((await secrets.get(key)) === sent) await secrets.set(key, successor);
  }

  /** A new access token, or null when the sign-in is definitely over. */
  async function redeem(): Promise<string | null> {
    const token = await secrets.get(key);
    if (token === null) return null;
    try {
      const call = post('/auth/refresh', {refreshToken: token, deviceId: id});
      const next = await transport.send(tokensSchema, call);
      // The old token works until its successor is used, so a failed write loses nothing.
      await replace(token, next.refreshToken).catch(ignore);
      return next.accessToken;
    } catch (error) {
      if (!isRefusal(error, 'unauthenticated')) throw error;
      // The refusal of a token that another tab has replaced says nothing of the sign-in.
      return (await secrets.get(key)) === token ? null : redeem();
    }
  }

  async function refresh(): Promise<string> {
    const token = await instances.exclusive(key, redeem).catch(() => {
      throw unreachable();
    });
    if (!ended && token === null) onExpired();
    if (ended || token === null) throw signInEnded();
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
    client: createClient(transport, {
      accessToken,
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
    }),
    async keep(tokens) {
      await secrets.set(key, tokens.refreshToken);
      hold(tokens.accessToken);
    },
    end: () => void (ended = true),
    revoke: () =>
      instances.exclusive(key, async () => {
        const token = await secrets.get(key);
        if (token === null) return;
        await transport.send(
          noContent,
          post('/auth/logout', {refreshToken: token}),
        );
        await secrets.remove(key);
      }),
  };
}
