import type {FastifyInstance} from 'fastify';
import {ApiError} from './errors';

/** Bodies are JSON. An empty one passes under any content type, since HTTP clients differ in what they call it. */
export function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parse(request, body, done),
  );
  app.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, body, done) =>
    done(
      body.length === 0
        ? null
        : new ApiError(
            'malformed',
            'The Content-Type must be application/json, or multipart/form-data for an image.',
          ),
    ),
  );
}
