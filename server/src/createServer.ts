import {LIMITS} from '@crewline/domain';
import Fastify, {type FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {registerAccounts} from './accounts';
import {createAccessTokens} from './accounts/accessTokens';
import {createSignInChecks} from './accounts/signInChecks';
import {registerAlerts} from './alerts';
import {startListener} from './db/listener';
import {guardRoutes} from './http/access';
import {serveBrowserClient} from './http/browserClient';
import {drainOnClose} from './http/draining';
import {handleError} from './http/errorHandler';
import {notFound} from './http/errors';
import {registerHealth} from './http/health';
import {parseJsonBodies} from './http/jsonBodies';
import {compressReplies, protectReplies, tagReplies} from './http/replies';
import {RequestLog} from './http/requestLog';
import {compileSerializer} from './http/serialization';
import {RequestThatDeclinesOffers} from './http/upgradeOffers';
import {compileValidator} from './http/validation';
import {makeRequestsTakeTurns} from './limits/requestTurns';
import {cutOffStalls, LONGEST_UPLOAD_MS} from './limits/stalls';
import {registerLive} from './live';
import {createLoops} from './loops';
import {registerMedia} from './media';
import {registerOrganisations} from './organisations';
import {createDirectories} from './organisations/directories';
import {registerPurge} from './purge';
import {registerReplies} from './replies';
import {registerReports} from './reports';
import type {ServerParts, Services} from './services';
import {registerSubmissionReads} from './submissions/read';
import {registerSearchBacklog} from './submissions/search/backlog';
import {registerTasks} from './submissions/tasks';
import {registerSubmissionWrites} from './submissions/write';
import {createRecordWriter} from './submissions/write/recordWriter';
import {registerTemplates} from './templates';
import {createTemplateVersions} from './templates/versions';
import {loadTrustedTime} from './trustedTime';

const AREAS = [
  registerHealth,
  registerAccounts,
  registerOrganisations,
  registerTemplates,
  registerSubmissionWrites,
  registerSubmissionReads,
  registerSearchBacklog,
  registerTasks,
  registerMedia,
  registerAlerts,
  registerReplies,
  registerLive,
  registerReports,
  registerPurge,
];

/** Builds the server on a migrated database. Closing it stops its background work and leaves the pool open. */
export async function createServer(
  parts: ServerParts,
): Promise<FastifyInstance> {
  const {db, unreserved} = parts.database;
  const directories = createDirectories(db);
  const services: Services = {
    ...parts,
    database: {...parts.database, ...unreserved},
    db: unreserved.db,
    wholePool: parts.database,
    trustedTime: await loadTrustedTime(parts),
    accessTokens: createAccessTokens(parts.jwtSecret, parts.clock),
    signInChecks: createSignInChecks(parts.database),
    directories,
    templateVersions: createTemplateVersions(db, directories),
    recordWriter: createRecordWriter(parts.database),
    listener: await startListener(parts.database, parts.log),
    loops: parts.loops ?? createLoops(parts.log),
  };

  const app = Fastify({
    loggerInstance: parts.log,
    logController: new RequestLog(),
    // `parseJsonBodies` raises it for routes that need a sign-in.
    bodyLimit: LIMITS.anonymousBodyBytes,
    trustProxy: parts.trustProxy,
    http: {IncomingMessage: RequestThatDeclinesOffers},
    // Ends a connection that has gone silent. A slow upload that still moves goes on.
    connectionTimeout: 120_000,
    requestTimeout: LONGEST_UPLOAD_MS,
    // A request that reaches a stopping server is answered like any other.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  parseJsonBodies(app);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  drainOnClose(app);
  cutOffStalls(app, services);
  app.addHook('onClose', () => services.listener.stop());
  app.addHook('onReady', async () => services.loops.start());
  app.addHook('onClose', () => services.loops.stop());
  await parts.beforeRoutes?.(app);

  void app.register(async api => {
    tagReplies(api);
    protectReplies(api);
    await compressReplies(api);
    makeRequestsTakeTurns(api);
    guardRoutes(api, services);
    for (const register of AREAS)
      await register(api.withTypeProvider<ZodTypeProvider>(), services);
  });
  if (parts.clientFolder)
    void app.register(serveBrowserClient, {folder: parts.clientFolder});
  return app;
}
