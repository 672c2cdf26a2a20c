import type {FastifyInstance, FastifyReply} from 'fastify';
import type {Services} from '../services';

/** For any request to arrive. A photo of 2 MB takes under 6 minutes at 50 kbit/s. */
export const LONGEST_UPLOAD_MS = 15 * 60_000;

interface Watch {
  limitMs: number;
  isOver(reply: FastifyReply): boolean;
  /** The wait starts again whenever this changes. */
  progress(reply: FastifyReply): number;
}

const ANONYMOUS_BODY: Watch = {
  limitMs: 30_000,
  isOver: ({request}) => request.raw.complete,
  progress: () => 0,
};

const EXPORT: Watch = {
  limitMs: 60_000,
  isOver: ({raw}) => raw.writableFinished,
  progress: ({request}) => request.socket.bytesWritten,
};

/** Ends the connections of strangers who do not finish their body, and of exports that nobody reads. */
export function cutOffStalls(
  app: FastifyInstance,
  {clock, loops}: Services,
): void {
  const watched = new Map<
    FastifyReply,
    {watch: Watch; seen?: {progress: number; atMs: number}}
  >();

  app.addHook('onRequest', (request, reply, proceed) => {
    const {access = 'public', line} = request.routeOptions.config;
    if (line === 'exports') watched.set(reply, {watch: EXPORT});
    else if (access === 'public' && request.method !== 'GET')
      watched.set(reply, {watch: ANONYMOUS_BODY});
    proceed();
  });

  loops.create({name: 'end stalled requests', everyMs: 1000}, async () => {
    const atMs = clock.elapsedMs();
    for (const [reply, {watch, seen}] of watched) {
      const progress = watch.progress(reply);
      if (
        reply.raw.destroyed ||
        reply.request.socket.destroyed ||
        watch.isOver(reply)
      )
        watched.delete(reply);
      else if (!seen || seen.progress !== progress)
        watched.set(reply, {watch, seen: {progress, atMs}});
      else if (atMs - seen.atMs > watch.limitMs) reply.raw.destroy();
    }
  });
}
