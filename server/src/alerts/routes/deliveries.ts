import {
  countSchema,
  deliveryQuerySchema,
  deliverySchema,
  failureGroupKeySchema,
  failureGroupSchema,
  pageOf,
} from '@crewline/domain';
import {orgParams, type Api} from '../../http/api';
import type {Services} from '../../services';
import {listDeliveries} from '../deliveryList';
import {dismissFailures, listFailureGroups, resendFailures} from '../failures';

export function registerDeliveryRoutes(
  api: Api,
  services: Services,
  wakeSenders: () => void,
): void {
  const {db} = services;

  api.get(
    '/orgs/:orgId/deliveries',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List the deliveries of one submission or, for admins, of all',
        params: orgParams,
        querystring: deliveryQuerySchema,
        response: {200: pageOf(deliverySchema)},
      },
    },
    ({caller, query}) => listDeliveries(db, caller, query),
  );

  api.get(
    '/orgs/:orgId/deliveries/failures',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'List failed deliveries, grouped by member, channel and cause',
        params: orgParams,
        response: {200: pageOf(failureGroupSchema)},
      },
    },
    async ({caller}) => ({
      items: await listFailureGroups(services, caller),
      nextCursor: null,
    }),
  );

  api.post(
    '/orgs/:orgId/deliveries/resend',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Send a group of failed deliveries again',
        params: orgParams,
        body: failureGroupKeySchema,
        response: {200: countSchema},
      },
    },
    ({caller, body}) =>
      resendFailures(services, caller, body).finally(wakeSenders),
  );

  api.post(
    '/orgs/:orgId/deliveries/resend-all',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Send all failed deliveries again',
        params: orgParams,
        response: {200: countSchema},
      },
    },
    ({caller}) => resendFailures(services, caller).finally(wakeSenders),
  );

  api.post(
    '/orgs/:orgId/deliveries/dismiss',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Take a group of failed deliveries off the list of failures',
        params: orgParams,
        body: failureGroupKeySchema,
        response: {200: countSchema},
      },
    },
    ({caller, body}) => dismissFailures(db, caller, body),
  );
}
