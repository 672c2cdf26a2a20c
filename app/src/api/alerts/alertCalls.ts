import {
  alertSchema,
  countSchema,
  pageOf,
  type Alert,
  type Page,
} from '@crewline/domain';
import type {Client} from '../http/client';

const alertPageSchema = pageOf(alertSchema);

export type AlertView = 'all' | 'unacknowledged';

export interface AlertCalls {
  list(query: {view: AlertView; cursor?: string}): Promise<Page<Alert>>;
  countUnacknowledged(): Promise<number>;
  markRead(submissionId: string): Promise<{count: number}>;
}

export function createAlertCalls(client: Client, orgId: string): AlertCalls {
  const path = `/orgs/${orgId}/alerts`;
  return {
    list: query => client.get(alertPageSchema, path, query),
    countUnacknowledged: async () =>
      (await client.get(countSchema, `${path}/count`)).count,
    markRead: submissionId =>
      client.post(countSchema, `${path}/read`, {submissionId}),
  };
}
