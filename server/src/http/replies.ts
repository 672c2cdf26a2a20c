import {hash} from 'node:crypto';
import compress from '@fastify/compress';
import type {FastifyInstance} from 'fastify';

const NEVER_A_PAGE = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/**
 * Tags each JSON read with a hash of its body, and answers 304 to a caller who has that body.
 * The route has run in full by then, so a tag can neither be stale nor get past a refusal.
 */
export function tagReplies(api: FastifyInstance): void {
  api.addHook('onSend', (request, reply, body, done) => {
    const isRead = request.method === 'GET' && reply.statusCode === 200;
    if (!isRead || typeof body !== 'string') return done();

    const tag = `"${hash('sha256', body, 'base64url').slice(0, 22)}"`;
    // Weak, because it stands for the body in any encoding.
    void reply.header('etag', `W/${tag}`);
    if (!request.headers['if-none-match']?.includes(tag)) return done();
    void reply.code(304).removeHeader('content-type');
    done(null, null);
  });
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
