import {fileURLToPath} from 'node:url';
import {
  createLogger,
  createServer,
  type Logger,
  type ViteDevServer,
} from 'vite';
import {SetupError} from './setupError';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

/** Closing a tab resets its `/live` socket, which Vite would print as two errors among the mail and texts. */
function quietLogger(): Logger {
  const logger = createLogger('warn', {allowClearScreen: false});
  return {
    ...logger,
    error(message, options) {
      if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message))
        logger.error(message, options);
    },
  };
}

/** Vite serves the dev entry under `/app/`, and passes everything else to the API. */
export async function serveClient(
  port: number,
  apiUrl: string,
): Promise<ViteDevServer> {
  const vite = await createServer({
    configFile: here('../app/vite.config.mts'),
    root: here('browser'),
    customLogger: quietLogger(),
    server: {
      host: process.env.HOST || '127.0.0.1',
      port,
      strictPort: true,
      proxy: {'^/(?!app(/|$))[^?]': {target: apiUrl, ws: true}},
      warmup: {clientFiles: ['./main.ts']},
    },
  });
  await vite.listen().catch((error: Error) => {
    throw error.message.includes('already in use')
      ? new SetupError(
          `Port ${port} is in use. Stop the program that has it, or set PORT to another.`,
        )
      : error;
  });
  return vite;
}
