import {
  commentSchema,
  countSchema,
  pageOf,
  submissionDetailSchema,
  submissionSchema,
  type Comment,
  type NewComment,
  type NewEvent,
  type NewSubmission,
  type Page,
  type Submission,
  type SubmissionDetail,
  type SubmissionFilters,
} from '@crewline/domain';
import type {Client} from '../http/client';

const submissionPageSchema = pageOf(submissionSchema);

/** Screens only read. The three writes are the outbox's. */
export interface SubmissionCalls {
  list(
    query: SubmissionFilters & {cursor?: string; limit?: number},
  ): Promise<Page<Submission>>;
  countNeedingAction(): Promise<number>;
  get(id: string): Promise<SubmissionDetail>;
  put(id: string, report: Omit<NewSubmission, 'orgId'>): Promise<Submission>;
  addEvent(id: string, event: NewEvent): Promise<SubmissionDetail>;
  addComment(id: string, comment: NewComment): Promise<Comment>;
}

export function createSubmissionCalls(
  client: Client,
  orgId: string,
): SubmissionCalls {
  const path = `/orgs/${orgId}/submissions`;
  // An id can come from a link.
  const pathOf = (id: string): string => `${path}/${encodeURIComponent(id)}`;
  return {
    list: query => client.get(submissionPageSchema, path, query),
    countNeedingAction: async () =>
      (await client.get(countSchema, `${path}/count`)).count,
    get: id => client.get(submissionDetailSchema, pathOf(id)),
    put: (id, report) =>
      client.put(submissionSchema, `/submissions/${id}`, {...report, orgId}),
    addEvent: (id, event) =>
      client.post(submissionDetailSchema, `${pathOf(id)}/events`, event),
    addComment: (id, comment) =>
      client.post(commentSchema, `${pathOf(id)}/comments`, comment),
  };
}
