import {
  inviteAcceptanceSchema,
  invitePreviewSchema,
  inviteSchema,
  newInviteSchema,
  pageOf,
  tokensSchema,
} from '@crewline/domain';
import * as z from 'zod';
import {orgItemParams, orgParams, type Api} from '../../http/api';
import {bearerToken} from '../../http/authentication';
import type {Services} from '../../services';
import {acceptInvite} from './accept';
import {listInvites, resendInvite, revokeInvite, sendInvite} from './manage';
import {openInvite} from './queries';

const codeParams = z.object({code: z.string()});

export function registerInviteRoutes(api: Api, services: Services): void {
  const {db, clock} = services;

  api.get(
    '/invites/:code',
    {
      config: {access: 'public'},
      schema: {
        summary: 'See what an invite offers',
        params: codeParams,
        response: {200: invitePreviewSchema},
      },
    },
    async ({params}) => {
      const {email, orgName, role, unitName, userId} = await openInvite(
        db,
        params.code,
        clock.now(),
      );
      return {email, orgName, role, unitName, hasAccount: userId !== null};
    },
  );

  api.post(
    '/invites/:code/accept',
    {
      config: {access: 'public', line: 'passwords'},
      schema: {
        summary: 'Accept an invite',
        params: codeParams,
        body: inviteAcceptanceSchema,
        response: {200: tokensSchema},
      },
    },
    request =>
      acceptInvite(
        services,
        request.params.code,
        request.body,
        bearerToken(request),
      ),
  );

  api.get(
    '/orgs/:orgId/invites',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'List the unused invites in my scope',
        params: orgParams,
        response: {200: pageOf(inviteSchema)},
      },
    },
    async ({caller}) => ({
      items: await listInvites(db, caller),
      nextCursor: null,
    }),
  );

  api.post(
    '/orgs/:orgId/invites',
    {
      config: {access: 'admin', line: 'invites'},
      schema: {
        summary: 'Invite an address by email',
        params: orgParams,
        body: newInviteSchema,
        response: {201: inviteSchema},
      },
    },
    async ({caller, body}, reply) =>
      reply.code(201).send(await sendInvite(services, caller, body)),
  );

  api.post(
    '/orgs/:orgId/invites/:id/resend',
    {
      config: {access: 'admin', line: 'invites'},
      schema: {
        summary: 'Send an invite again, with a new code',
        params: orgItemParams,
        response: {200: inviteSchema},
      },
    },
    ({caller, params}) => resendInvite(services, caller, params.id),
  );

  api.delete(
    '/orgs/:orgId/invites/:id',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Revoke an invite',
        params: orgItemParams,
        response: {204: z.undefined()},
      },
    },
    async ({caller, params}, reply) => {
      await revokeInvite(db, caller, params.id);
      return reply.code(204).send();
    },
  );
}
