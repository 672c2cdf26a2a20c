import type {FastifyInstance} from 'fastify';

const GRACE_MS = 5000;

/** A stopping server gives requests a little time. Left alone, Node would wait out every keep-alive and slow upload. */
export function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const {server} = app;
    if (!server.listening) return;
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(cutOff);
    });
  });
}
