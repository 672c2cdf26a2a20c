import {
  alertRuleChangeSchema,
  alertRuleSchema,
  newAlertRuleSchema,
  pageOf,
} from '@crewline/domain';
import * as z from 'zod';
import {orgItemParams, orgParams, type Api} from '../../http/api';
import type {Services} from '../../services';
import {addRule, changeRule, deleteRule} from '../../templates/alertRules';

export function registerRuleRoutes(api: Api, {db}: Services): void {
  api.get(
    '/orgs/:orgId/alert-rules',
    {
      config: {access: 'organisationAdmin'},
      schema: {
        summary: 'List the alert rules, oldest first',
        params: orgParams,
        response: {200: pageOf(alertRuleSchema)},
      },
    },
    ({caller}) => ({items: caller.directory.rules, nextCursor: null}),
  );

  api.post(
    '/orgs/:orgId/alert-rules',
    {
      config: {access: 'organisationAdmin'},
      schema: {
        summary: 'Add an alert rule',
        params: orgParams,
        body: newAlertRuleSchema,
        response: {201: alertRuleSchema},
      },
    },
    async ({caller, body}, reply) =>
      reply.code(201).send(await addRule(db, caller, body)),
  );

  api.patch(
    '/orgs/:orgId/alert-rules/:id',
    {
      config: {access: 'organisationAdmin'},
      schema: {
        summary: 'Change an alert rule, or switch it on or off',
        params: orgItemParams,
        body: alertRuleChangeSchema,
        response: {200: alertRuleSchema},
      },
    },
    ({caller, params, body}) => changeRule(db, caller, params.id, body),
  );

  api.delete(
    '/orgs/:orgId/alert-rules/:id',
    {
      config: {access: 'organisationAdmin'},
      schema: {
        summary: 'Delete an alert rule',
        params: orgItemParams,
        response: {204: z.undefined()},
      },
    },
    async ({caller, params}, reply) => {
      await deleteRule(db, caller, params.id);
      return reply.code(204).send();
    },
  );
}
