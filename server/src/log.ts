import pg from 'pg';
import {pino, type DestinationStream, type Logger} from 'pino';

interface LoggedError {
  type: string;
  code?: string;
  message?: string;
  stack?: string;
  cause?: LoggedError;
}

/** These quote the value that they could not read, which may be someone's answer. */
function quotesItsInput(error: Error): boolean {
  const isDataException =
    error instanceof pg.DatabaseError && /^22/.test(error.code ?? '');
  return isDataException || error instanceof SyntaxError;
}

/** Keeps only listed parts: database errors also carry whole rows, and addresses can carry passwords. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return {type: typeof error};
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    message: quotesItsInput(error)
      ? undefined
      : error.message.replace(/\b[a-z]+:\/\/\S+/gi, '[address]'),
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** JSON lines. By default they go to standard output in batches, which spares each request a system call. */
export function createLog(
  destination: DestinationStream = pino.destination({
    sync: false,
    minLength: 4096,
    periodicFlush: 100,
  }),
): Logger {
  return pino(
    {
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: {level: level => ({level})},
      serializers: {err: describeError},
      // Fastify's own rare warnings describe the request by its address.
      redact: {paths: ['req.url'], remove: true},
    },
    destination,
  );
}
