import {fileURLToPath} from 'node:url';
import {
  createLogger,
  createServer,
  type Logger,
  type ViteDevServer,
} from 'vite';
import {SetupError} from './setupError';

export const DEV_PORT = 5173;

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
export async function serveClient(apiUrl: string): Promise<ViteDevServer> {
  const vite = await createServer({
    configFile: here('../app/vite.config.mts'),
    root: here('browser'),
    customLogger: quietLogger(),
    server: {
      host: process.env.HOST || '127.0.0.1',
      port: DEV_PORT,
      strictPort: true,
      proxy: {'^/(?!app(/|$))[^?]': {target: apiUrl, ws: true}},
      warmup: {clientFiles: ['./main.ts']},
    },
  });
  await vite.listen().catch((error: Error) => {
    throw error.message.includes('already in use')
      ? new SetupError(
          `Port ${DEV_PORT} is in use. Stop the program that has it.`,
        )
      : error;
  });
  return vite;
}
