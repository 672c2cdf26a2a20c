import {
  trendsSchema,
  type SubmissionFilters,
  type Trends,
  type TrendsQuery,
} from '@crewline/domain';
import type {Filing} from '../../device/ports';
import {failureOf, unreachable} from '../http/apiError';
import type {SignIn} from '../../core/people/sessionState';

export interface ReportCalls {
  trends(query: TrendsQuery): Promise<Trends>;
  /** Saves every row that the filters match. */
  downloadCsv(
    filing: Pick<Filing, 'download'>,
    filters: SubmissionFilters,
    fileName: string,
  ): Promise<void>;
}

export function createReportCalls(
  {client, transport, credentials}: SignIn,
  orgId: string,
): ReportCalls {
  return {
    trends: query => client.get(trendsSchema, `/orgs/${orgId}/trends`, query),
    downloadCsv: (filing, filters, fileName) =>
      credentials.authorised(async headers => {
        const url = transport.urlOf(`/orgs/${orgId}/submissions.csv`, filters);
        const {status, body} = await filing
          .download({url, headers, fileName})
          .catch(() => Promise.reject(unreachable()));
        if (status !== 200) throw failureOf(status, body);
      }),
  };
}
