import {LogController, type FastifyReply, type FastifyRequest} from 'fastify';

/** One line a request. It names the route and never the address, which can hold an invite code. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    reply.log[error ? 'warn' : 'info'](
      {
        ip: request.ip,
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        err: error ?? undefined,
      },
      'Request answered',
    );
  }
}
