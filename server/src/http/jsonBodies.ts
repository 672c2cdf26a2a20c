import {LIMITS} from '@crewline/domain';
import type {FastifyInstance} from 'fastify';
import {refuseCrowdedJson} from '../limits/crowdedJson';
import {ApiError} from './errors';

/** Bodies are JSON. An empty one passes under any content type, since HTTP clients differ in what they call it. */
export function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addHook('onRoute', route => {
    const {access = 'public'} = route.config ?? {};
    if (access !== 'public') route.bodyLimit = LIMITS.jsonBodyBytes;
  });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => {
      const refusal = refuseCrowdedJson(body);
      if (refusal || body === '') done(refusal, undefined);
      else void parse(request, body, done);
    },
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
