import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {notFound} from './errors';

/** Files under `assets/` are named by their content. The rest must be checked each time. */
const cacheControlFor = (route = ''): string =>
  route.startsWith('/app/assets/')
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  workerSrc: ["'self'"],
  manifestSrc: ["'self'"],
  fontSrc: ["'self'"],
  // react-native-web and React Navigation write their style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // blob: and data: are photos and signatures that are already on the device.
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Serves the built browser client under `/app/`. */
export async function serveBrowserClient(
  app: FastifyInstance,
  {folder}: {folder: string},
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: CONTENT_SECURITY_POLICY,
    },
    strictTransportSecurity: {includeSubDomains: false},
  });
  await app.register(serveStatic, {
    root: folder,
    prefix: '/app/',
    wildcard: false,
    index: false,
    globIgnore: ['**/*.{br,gz}'],
    preCompressed: true,
    cacheControl: false,
    setHeaders: reply =>
      void reply.header(
        'cache-control',
        cacheControlFor(reply.request.routeOptions.url),
      ),
  });

  // Any other address is a screen, unless it names a file of another release.
  app.get('/app/*', (request, reply) => {
    if (request.url.startsWith('/app/assets/')) throw notFound('file');
    return reply.sendFile('index.html');
  });
  for (const path of ['/', '/app'])
    app.get(path, (_request, reply) => reply.redirect('/app/'));
}
