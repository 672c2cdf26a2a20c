import {setImmediate as nextPass} from 'node:timers/promises';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import pLimit from 'p-limit';
import {ApiError} from '../http/errors';
import {createLine, type Line, type Turn} from './line';
import {REQUEST_LINES, type LineName} from './requestLines';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Where it waits before its handler runs. By default `anonymous`, `reads` or `writes`. */
    line?: LineName | 'none';
  }
  interface FastifyRequest {
    turns: RequestTurns;
  }
}

/** Above a usual report, a small copy and a part of a full size. */
const LARGE_BODY_BYTES = 20 * 1024;

/** One request's turns. Hanging up frees a place in line, but not a turn whose work has begun. */
class RequestTurns {
  private readonly taken: {name: LineName; turn: Turn}[] = [];
  private isWorking = false;
  private isGone = false;

  constructor(
    private readonly lines: Record<LineName, Line>,
    private readonly reply: FastifyReply,
  ) {
    const leave = (): void => {
      this.isGone = true;
      if (!this.isWorking) this.release();
    };
    reply.raw.once('close', leave);
    if (reply.raw.socket) return;
    // Node never closes a pipelined reply that has not had its go on the socket.
    const socket = reply.request.socket.setMaxListeners(0).once('close', leave);
    reply.raw.once('socket', () => socket.off('close', leave));
  }

  async waitIn(name: LineName): Promise<void> {
    this.stopIfGone();
    const names = REQUEST_LINES[name].by(this.reply.request);
    const turn = this.lines[name].join(names);
    this.taken.push({name, turn});
    await turn.wait;
  }

  /** Waits for a turn that is then kept until there is an answer. */
  async workIn(name: LineName): Promise<void> {
    await this.waitIn(name);
    this.stopIfGone();
    this.isWorking = true;
  }

  release(): void {
    this.isWorking = false;
    for (const {name, turn} of this.taken)
      if (this.isGone || REQUEST_LINES[name].until === 'answered') turn.end();
  }

  private stopIfGone(): void {
    if (this.isGone) throw new ApiError('malformed', 'The caller hung up.');
  }
}

function hasLargeBody({headers}: FastifyRequest): boolean {
  return (
    headers['transfer-encoding'] !== undefined ||
    Number(headers['content-length']) > LARGE_BODY_BYTES
  );
}

function usualLine({signIn, method}: FastifyRequest): LineName {
  if (!signIn) return 'anonymous';
  return method === 'GET' || method === 'HEAD' ? 'reads' : 'writes';
}

/** Call it before any hook that waits, so that it hears of each caller who hangs up. */
export function makeRequestsTakeTurns(app: FastifyInstance): void {
  const lines = Object.fromEntries(
    Object.entries(REQUEST_LINES).map(([name, rules]) => [
      name,
      createLine(rules),
    ]),
  ) as Record<LineName, Line>;
  const oneByOne = pLimit(1);
  app.decorateRequest('turns');

  app.addHook('onRequest', (request, reply, proceed) => {
    request.turns = new RequestTurns(lines, reply);
    proceed();
  });

  app.addHook('preParsing', (request, _reply, _body, proceed) => {
    if (!request.signIn || !hasLargeBody(request)) return proceed();
    request.turns.waitIn('largeBodies').then(() => proceed(), proceed);
  });

  // After the body has come, so that a slow sender holds up nobody.
  app.addHook('preHandler', async request => {
    const {line = usualLine(request)} = request.routeOptions.config;
    if (line === 'none') return;
    if (line === 'reads' || line === 'trends')
      await request.turns.waitIn('openReplies');
    await request.turns.workIn(line);
    // Node accepts one new connection for each pass of its event loop, so each pass starts only one read.
    if (line === 'reads') await oneByOne(nextPass);
  });

  app.addHook('onSend', (request, _reply, _payload, done) => {
    request.turns?.release();
    done();
  });
}
