import pLimit from 'p-limit';
import {WebSocketServer, type WebSocket} from 'ws';
import type {Api} from '../http/api';
import {LIVE_PATH} from '../http/upgradeOffers';
import {withWholePool, type Services} from '../services';
import {createConversation} from './conversation';
import {startHub} from './hub';
import {Peer} from './peer';

const SWEEP_MS = 1000;

const SOCKET_OPTIONS = {
  noServer: true,
  path: LIVE_PATH,
  clientTracking: false,
  maxPayload: 4096,
  // A device that has lost its signal never answers a close, and must not hold up a restart.
  closeTimeout: 2000,
};

export function registerLive(api: Api, services: Services): void {
  const {clock, listener} = services;
  const hub = startHub(withWholePool(services));
  const conversation = createConversation(withWholePool(services), hub);
  const sockets = new WebSocketServer(SOCKET_OPTIONS);
  const peers = new Set<Peer>();

  function accept(socket: WebSocket): void {
    const peer = new Peer(socket, clock);
    const inTurn = pLimit(1);
    peers.add(peer);

    socket.on('message', (data: Buffer) => {
      // Reading stops while messages wait, so a hasty client fills its own buffer and not ours.
      socket.pause();
      void inTurn(async () => {
        await conversation.answer(peer, data.toString());
        if (inTurn.pendingCount === 0) socket.resume();
      });
    });
    // `ws` closes the socket itself after a broken or oversized frame.
    socket.on('error', () => undefined);
    socket.on('close', () => {
      peers.delete(peer);
      hub.leave(peer);
    });
  }

  api.server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, accept),
  );

  listener.events.on('resumed', () => {
    for (const peer of peers) void conversation.resendPushes(peer);
  });

  const sweep = setInterval(() => {
    const nowMs = clock.elapsedMs();
    for (const peer of peers) peer.checkDeadlines(nowMs);
  }, SWEEP_MS).unref();

  api.addHook('preClose', async () => {
    clearInterval(sweep);
    hub.stop();
    sockets.close();
    for (const peer of peers) peer.close('stopping', 'The server is stopping.');
  });
}
