import {
  pageOf,
  publishSchema,
  templateChangeSchema,
  templateNameSchema,
  templateSchema,
  templateWithRulesSchema,
} from '@crewline/domain';
import * as z from 'zod';
import {orgItemParams, orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {
  addTemplate,
  archiveTemplate,
  deleteTemplate,
  publishTemplate,
  saveDraft,
} from './editing';
import {listTemplateNames, listTemplates, showTemplate} from './reading';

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
    '/orgs/:orgId/templates/names',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Name every form that my units have had, archived ones too',
        params: orgParams,
        response: {200: pageOf(templateNameSchema)},
      },
    },
    async ({caller}) => ({
      items: await listTemplateNames(db, caller),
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
      publishTemplate(services, caller, params.id, body),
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

  api.delete(
    '/orgs/:orgId/templates/:id',
    {
      config: {access: 'admin'},
      schema: {
        summary:
          'Discard a form that was never published, with its alert rules',
        params: orgItemParams,
        querystring: publishSchema.pick({seenAt: true}),
        response: {204: z.undefined()},
      },
    },
    async ({caller, params, query}, reply) => {
      await deleteTemplate(db, caller, params.id, query.seenAt);
      return reply.code(204).send();
    },
  );
}
