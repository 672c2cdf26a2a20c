import {
  contactSchema,
  idSchema,
  memberChangeSchema,
  memberSchema,
  pageOf,
  roleChangeSchema,
} from '@crewline/domain';
import * as z from 'zod';
import {countAttempt, refuseOverLimit} from '../accounts/attempts';
import {orgItemParams, orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {changeMember} from './members';
import {contactsOf, membersSeenBy} from './people';
import {changeRole} from './roles';

const roleParams = orgItemParams.extend({
  unitId: z.union([idSchema, z.literal('organisation').transform(() => null)]),
});

export function registerMemberRoutes(api: Api, services: Services): void {
  api.get(
    '/orgs/:orgId/members',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List myself and the members in my scope',
        params: orgParams,
        response: {200: pageOf(memberSchema)},
      },
    },
    ({caller}) => ({
      items: membersSeenBy(caller.directory.chart, caller.member),
      nextCursor: null,
    }),
  );

  api.get(
    '/orgs/:orgId/contacts',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List who reads the reports of my units',
        params: orgParams,
        response: {200: pageOf(contactSchema)},
      },
    },
    ({caller}) => ({
      items: contactsOf(caller.directory, caller.member),
      nextCursor: null,
    }),
  );

  api.patch(
    '/orgs/:orgId/members/:id',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Change my profile, or as an admin another member’s',
        params: orgItemParams,
        body: memberChangeSchema,
        response: {200: memberSchema},
      },
    },
    async ({caller, params, body}) => {
      const {db, clock} = services;
      const isOwn = params.id === caller.member.id;
      // Anyone may make this change, and each makes every process read the organisation again.
      if (isOwn)
        await refuseOverLimit(db, 'profileChange', params.id, clock.now());
      const member = await changeMember(services.db, caller, params.id, body);
      if (isOwn)
        await countAttempt(db, 'profileChange', params.id, clock.now());
      return member;
    },
  );

  api.put(
    '/orgs/:orgId/members/:id/roles/:unitId',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Give or change a member’s role on a unit',
        params: roleParams,
        body: roleChangeSchema,
        response: {200: memberSchema},
      },
    },
    ({caller, params: {id, unitId}, body: {role}}) =>
      changeRole(services, caller, {memberId: id, unitId, role}),
  );

  api.delete(
    '/orgs/:orgId/members/:id/roles/:unitId',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'End a member’s role on a unit',
        params: roleParams,
        response: {200: memberSchema},
      },
    },
    ({caller, params: {id, unitId}}) =>
      changeRole(services, caller, {memberId: id, unitId, role: null}),
  );
}
