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
  {db, clock}: Services,
  wakeSenders: () => void,
): void {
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
      items: await listFailureGroups(db, caller),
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
    async ({caller, body}) => {
      const resent = await resendFailures(db, caller, body, clock.now());
      wakeSenders();
      return resent;
    },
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
