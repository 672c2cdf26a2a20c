import {
  recordCountsSchema,
  sentCheckResultSchema,
  sentCheckSchema,
  submissionDetailSchema,
  submissionPageSchema,
  submissionQuerySchema,
} from '@crewline/domain';
import {orgItemParams, orgParams, type Api} from '../../http/api';
import {findReadableSubmission} from '../../records';
import {sendIfChanged} from '../../http/replies';
import type {Services} from '../../services';
import {checkSent} from './checkSent';
import {readSubmissionDetail} from './detail';
import {listSubmissions, readCounts} from './list';

export function registerSubmissionReads(api: Api, services: Services): void {
  const {db} = services;

  api.get(
    '/orgs/:orgId/submissions',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List or search the submissions that I may read',
        params: orgParams,
        querystring: submissionQuerySchema,
        response: {200: submissionPageSchema},
      },
    },
    async ({caller, query}, reply) =>
      sendIfChanged(reply, await listSubmissions(services, caller, query)),
  );

  api.get(
    '/orgs/:orgId/submissions/count',
    {
      config: {access: 'member'},
      schema: {
        summary:
          'Count the submissions that need my action, are serious or were filed today, each up to 100',
        params: orgParams,
        response: {200: recordCountsSchema},
      },
    },
    ({caller}) => readCounts(services, caller),
  );

  api.post(
    '/orgs/:orgId/submissions/check',
    {
      config: {access: 'member', line: 'reads'},
      schema: {
        summary: 'Find which of the reports that I sent are missing',
        params: orgParams,
        body: sentCheckSchema,
        response: {200: sentCheckResultSchema},
      },
    },
    ({caller, body}) => checkSent(db, caller.member.id, body),
  );

  api.get(
    '/orgs/:orgId/submissions/:id',
    {
      config: {access: 'member'},
      schema: {
        summary:
          'Read a submission with its form, history, comments and alerts',
        params: orgItemParams,
        response: {200: submissionDetailSchema},
      },
    },
    async ({caller, params}) => {
      const row = await findReadableSubmission(db, caller, params.id);
      return readSubmissionDetail(services, caller.directory, row);
    },
  );
}
