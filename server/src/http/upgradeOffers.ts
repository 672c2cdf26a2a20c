import {IncomingMessage} from 'node:http';

export const LIVE_PATH = '/live';

/**
 * Node gives every request that offers another protocol to the `upgrade` listener, and never to a route.
 * This declines all offers but the live socket's. `shouldUpgradeCallback` does the same from Node 22.21 on.
 */
export class RequestThatDeclinesOffers extends IncomingMessage {
  // Only declared, because the parent's constructor sets it.
  declare private offersUpgrade: boolean | null;

  set upgrade(offered: boolean | null) {
    this.offersUpgrade = offered;
  }

  get upgrade(): boolean | null {
    return (
      this.offersUpgrade &&
      // A tunnel is no offer, and Node closes it.
      (this.method === 'CONNECT' ||
        (this.url?.split('?')[0] === LIVE_PATH &&
          this.headers.upgrade?.toLowerCase() === 'websocket'))
    );
  }
}
