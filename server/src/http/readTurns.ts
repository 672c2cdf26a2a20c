import {setImmediate as nextPass} from 'node:timers/promises';
import type {FastifyInstance, FastifyReply} from 'fastify';
import pLimit from 'p-limit';
import {POOL_SIZE} from '../db/database';
import {joinLine} from '../db/deadlines';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a read whose question is too long for a GET. */
    onlyReads?: boolean;
  }
}

/**
 * After a restart every app reloads at once. Reads take turns at half of the pool, so that a
 * report, an alert or a hello never queues behind them.
 */
export function makeReadsTakeTurns(app: FastifyInstance): void {
  const inTurn = pLimit(POOL_SIZE / 2);
  const oneByOne = pLimit(1);
  const turnEnders = new WeakMap<FastifyReply, () => void>();

  app.addHook('onRequest', (request, reply, proceed) => {
    const {access, onlyReads = request.method === 'GET'} =
      request.routeOptions.config;
    if (!onlyReads || access === 'public') return proceed();

    const ended = new Promise<void>(end => {
      turnEnders.set(reply, end);
      reply.raw.once('close', end);
    });
    const tooLate = joinLine();
    void inTurn(async () => {
      // Node accepts one new connection for each pass of its event loop, so each pass starts only one read.
      await oneByOne(nextPass);
      proceed(tooLate());
      await ended;
    });
  });

  // A turn ends as the answer starts, so a slow download holds up nobody.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    turnEnders.get(reply)?.();
    done();
  });
}
