import {
  alertQuerySchema,
  alertSchema,
  alertsReadSchema,
  countSchema,
  pageOf,
} from '@crewline/domain';
import {orgParams, type Api} from '../../http/api';
import type {Services} from '../../services';
import {countUnacknowledged, listAlerts, markRead} from '../myAlerts';

export function registerAlertRoutes(api: Api, services: Services): void {
  const {db} = services;

  api.get(
    '/orgs/:orgId/alerts',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List my alerts, newest first',
        params: orgParams,
        querystring: alertQuerySchema,
        response: {200: pageOf(alertSchema)},
      },
    },
    ({caller, query}) => listAlerts(services, caller, query),
  );

  api.get(
    '/orgs/:orgId/alerts/count',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Count the waiting records that I have been alerted to',
        params: orgParams,
        response: {200: countSchema},
      },
    },
    ({caller}) => countUnacknowledged(db, caller),
  );

  api.post(
    '/orgs/:orgId/alerts/read',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Mark my alerts on one submission as read',
        params: orgParams,
        body: alertsReadSchema,
        response: {200: countSchema},
      },
    },
    ({caller, body}) => markRead(db, caller.member.id, body.submissionId),
  );
}
