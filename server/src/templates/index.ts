import {
  pageOf,
  publishSchema,
  templateChangeSchema,
  templateSchema,
  templateWithRulesSchema,
} from '@crewline/domain';
import {orgItemParams, orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {
  addTemplate,
  archiveTemplate,
  publishTemplate,
  saveDraft,
} from './editing';
import {listTemplates, showTemplate} from './reading';

export function registerTemplates(api: Api, services: Services): void {
  const {db} = services;

  api.get(
    '/orgs/:orgId/templates',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List the forms that I can fill or edit',
        params: orgParams,
        response: {200: pageOf(templateSchema)},
      },
    },
    async ({caller}) => ({
      items: await listTemplates(db, caller),
      nextCursor: null,
    }),
  );

  api.get(
    '/orgs/:orgId/templates/:id',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Read a form',
        params: orgItemParams,
        response: {200: templateSchema},
      },
    },
    ({caller, params}) => showTemplate(db, caller, params.id),
  );

  api.post(
    '/orgs/:orgId/templates',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Start a form as a draft, with any alert rules for it',
        params: orgParams,
        body: templateWithRulesSchema,
        response: {201: templateSchema},
      },
    },
    async ({caller, body}, reply) =>
      reply.code(201).send(await addTemplate(services, caller, body)),
  );

  api.patch(
    '/orgs/:orgId/templates/:id',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Save edits to a form without publishing them',
        params: orgItemParams,
        body: templateChangeSchema,
        response: {200: templateSchema},
      },
    },
    ({caller, params, body}) => saveDraft(services, caller, params.id, body),
  );

  api.post(
    '/orgs/:orgId/templates/:id/publish',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Publish a form as its next version',
        params: orgItemParams,
        body: publishSchema,
        response: {200: templateSchema},
      },
    },
    ({caller, params, body}) =>
      publishTemplate(services, caller, params.id, body.confirmRuleIds),
  );

  api.post(
    '/orgs/:orgId/templates/:id/archive',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Take a form out of use',
        params: orgItemParams,
        response: {200: templateSchema},
      },
    },
    ({caller, params}) => archiveTemplate(services, caller, params.id),
  );
}
