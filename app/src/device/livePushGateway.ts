import {v4 as uuid} from 'uuid';
import type {Device, PushGateway, PushSource} from './ports';

const TOKEN_KEY = 'pushToken';

/** Push with no vendor: the token is this device's own random name, and messages come over `/live`. */
export function createLivePushGateway(
  {storage, permissions}: Pick<Device, 'storage' | 'permissions'>,
  source: PushSource,
): PushGateway {
  // Made once, so that two calls at the same time store the same token.
  const newToken = uuid();
  return {
    async register() {
      if ((await permissions.check('notifications')) !== 'granted') return null;
      const token = await storage.get(TOKEN_KEY);
      if (token) return token;
      await storage.set(TOKEN_KEY, newToken);
      return newToken;
    },
    onMessage: listener => source.onPush(listener),
  };
}
