import type {FastifyInstance} from 'fastify';

/** Many HTTP clients send a JSON content type with no body, which Fastify would refuse. */
export function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parse(request, body, done),
  );
}
