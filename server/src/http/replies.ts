import {hash} from 'node:crypto';
import compress from '@fastify/compress';
import type {FastifyInstance, FastifyReply} from 'fastify';
import manifest from '../../package.json' with {type: 'json'};

const NEVER_A_PAGE = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** Tags the reply with a hash of the text, and says whether the caller already has that tag. */
function tagWith(reply: FastifyReply, text: string): boolean {
  const tag = `"${hash('sha256', text, 'base64url').slice(0, 22)}"`;
  // Weak, because it stands for the body in any encoding.
  void reply.header('etag', `W/${tag}`);
  return reply.request.headers['if-none-match']?.includes(tag) ?? false;
}

/**
 * Tags each JSON read by its body, and answers 304 to a caller who has that body.
 * The route has run in full by then, so a tag can neither be stale nor get past a refusal.
 */
export function tagReplies(api: FastifyInstance): void {
  api.addHook('onSend', (request, reply, body, done) => {
    const needsTag =
      request.method === 'GET' &&
      reply.statusCode === 200 &&
      typeof body === 'string' &&
      !reply.hasHeader('etag');
    if (!needsTag || !tagWith(reply, body)) return done();
    void reply.code(304).removeHeader('content-type');
    done(null, null);
  });
}

/** A body that costs much more to make than to recognise. */
export interface LazyBody<Body> {
  /** Plain data that differs whenever the body would. */
  sources: unknown;
  make(): Promise<Body>;
}

/** Tags a read by its sources, so that an unchanged body is never made. Another release may make another body of them. */
export async function sendIfChanged(
  reply: FastifyReply,
  body: LazyBody<unknown>,
): Promise<void> {
  await (tagWith(reply, JSON.stringify([manifest.version, body.sources]))
    ? reply.code(304).send()
    : reply.send(await body.make()));
}

/** Replies hold health data, so no cache but the app's own may keep them. */
export function protectReplies(api: FastifyInstance): void {
  api.addHook('onSend', (_request, reply, _body, done) => {
    void reply.header('cache-control', 'no-store');
    if (reply.statusCode !== 304) void reply.headers(NEVER_A_PAGE);
    done();
  });
}

/**
 * Only reads are compressed. Tokens and codes are given in answer to writes, and the compressed
 * size of a reply that also echoes the request could give them away.
 */
export async function compressReplies(api: FastifyInstance): Promise<void> {
  api.addHook('onRoute', route => {
    if (route.method !== 'GET') route.compress = false;
  });
  await api.register(compress, {globalDecompression: false, threshold: 1024});
}
