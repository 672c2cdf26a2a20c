import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isDatabaseOutage} from '../db/outage';
import {ApiError} from './errors';

function asRefusal(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      'too_large',
      'A JSON body can be 2 MB at most, or 16 kB where no sign-in is needed.',
    );
  }
  const status = error.statusCode ?? 500;
  return status < 500 ? new ApiError('malformed', error.message) : undefined;
}

function asFailure(error: FastifyError): ApiError {
  return isDatabaseOutage(error)
    ? new ApiError(
        'unavailable',
        'The database is not available. Try again shortly.',
      )
    : new ApiError(
        'internal',
        'Something went wrong on the server. Try again.',
      );
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({err: error}, 'Request failed');
  const {status, body} = refusal ?? asFailure(error);
  const wait = body.error.details?.retryAfterSeconds;
  if (wait) void reply.header('retry-after', wait);
  void reply.code(status).send(body);
}
