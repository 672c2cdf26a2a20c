import {holdsAnyRole, idSchema, runsWholeOrganisation} from '@crewline/domain';
import type {FastifyInstance} from 'fastify';
import type {SignIn} from '../accounts/accessTokens';
import type {Services} from '../services';
import {
  bearerToken,
  confirmSignIn,
  findCaller,
  type Caller,
} from './authentication';
import {accessDenied, notFound} from './errors';

/** For routes under `/orgs/:orgId`. The route itself checks the scope of what it touches. */
const MEMBER_ACCESS = {
  member: () => true,
  managerOrAdmin: ({member}) => holdsAnyRole(member, ['manager', 'admin']),
  admin: ({member}) => holdsAnyRole(member, ['admin']),
  organisationAdmin: ({member, directory}) =>
    runsWholeOrganisation(directory.chart, member),
} satisfies Record<string, (caller: Caller) => boolean>;

/** `token` only verifies the token: it is for routes that learn the organisation later and then find the caller. */
export type Access =
  'public' | 'token' | 'signedIn' | keyof typeof MEMBER_ACCESS;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set unless the route is public. */
    signIn: SignIn;
    /** Set on routes under `/orgs/:orgId`. */
    caller: Caller;
  }
}

/** Checks each route's `config.access` before its body is read. A route without one stops the start. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('signIn');
  app.decorateRequest('caller');

  app.addHook('onRoute', route => {
    if (!route.config?.access)
      throw new Error(`${route.url} does not say who may call it`);
  });

  app.addHook('onRequest', async request => {
    const {access = 'signedIn'} = request.routeOptions.config;
    if (access === 'public') return;
    request.signIn = services.accessTokens.verify(bearerToken(request));
    if (access === 'token') return;
    if (access === 'signedIn') {
      await confirmSignIn(services, request.signIn);
      return;
    }

    const orgId = idSchema.safeParse(
      (request.params as {orgId?: string}).orgId,
    );
    if (!orgId.success) throw notFound('organisation');
    request.caller = await findCaller(services, request.signIn, orgId.data);
    if (!MEMBER_ACCESS[access](request.caller)) throw accessDenied();
  });
}
