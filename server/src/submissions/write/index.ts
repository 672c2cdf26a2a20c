import {
  commentSchema,
  idSchema,
  newCommentSchema,
  newEventSchema,
  newSubmissionSchema,
  submissionDetailSchema,
  submissionSchema,
} from '@crewline/domain';
import * as z from 'zod';
import {orgItemParams, type Api} from '../../http/api';
import {callerIn, findDirectory} from '../../http/authentication';
import {deactivated} from '../../http/errors';
import {withWholePool, type Services} from '../../services';
import {readSubmissionDetail} from '../read/detail';
import {acceptReport} from './acceptReport';
import {addComment} from './addComment';
import {addEvent} from './addEvent';
import {registerRefusedReports, tellAdmins} from './refusedReports';

export function registerSubmissionWrites(api: Api, services: Services): void {
  const urgent = withWholePool(services);
  registerRefusedReports(api, services);

  api.put(
    '/submissions/:id',
    {
      config: {access: 'token', line: 'reports'},
      schema: {
        summary: 'Send a report. Sending the same one again changes nothing.',
        params: z.object({id: idSchema}),
        body: newSubmissionSchema,
        response: {200: submissionSchema, 201: submissionSchema},
      },
    },
    async ({signIn, params, body}, reply) => {
      const directory = await findDirectory(services, signIn, body.orgId);
      const member = directory.memberOfUser(signIn.userId);
      if (member && !member.active) {
        const report = {...body, ...params};
        throw deactivated(
          await tellAdmins(services, directory, member, report),
        );
      }
      const {isNew, submission} = await acceptReport(
        urgent,
        callerIn(directory, signIn),
        params.id,
        body,
      );
      return reply.code(isNew ? 201 : 200).send(submission);
    },
  );

  api.post(
    '/orgs/:orgId/submissions/:id/events',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Acknowledge, take, escalate, close or withdraw a submission',
        params: orgItemParams,
        body: newEventSchema,
        response: {200: submissionDetailSchema},
      },
    },
    async ({caller, params, body}) => {
      const row = await addEvent(services, caller, params.id, body);
      return readSubmissionDetail(services, caller.directory, row);
    },
  );

  api.post(
    '/orgs/:orgId/submissions/:id/comments',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Comment on a submission',
        params: orgItemParams,
        body: newCommentSchema,
        response: {200: commentSchema, 201: commentSchema},
      },
    },
    async ({caller, params, body}, reply) => {
      const {isNew, comment} = await addComment(
        services,
        caller,
        params.id,
        body,
      );
      return reply.code(isNew ? 201 : 200).send(comment);
    },
  );
}
