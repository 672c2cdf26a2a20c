import {
  submissionFiltersSchema,
  trendsQuerySchema,
  trendsSchema,
} from '@crewline/domain';
import {orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {exportSubmissions} from './csv/export';
import {readTrends} from './trends';

export function registerReports(api: Api, services: Services): void {
  api.get(
    '/orgs/:orgId/submissions.csv',
    {
      config: {access: 'member'},
      exposeHeadRoute: false,
      schema: {
        summary: 'Export every row of a list as CSV',
        params: orgParams,
        querystring: submissionFiltersSchema,
      },
    },
    async ({caller, query}, reply) => {
      const csv = await exportSubmissions(services, caller, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="submissions.csv"')
        .send(csv);
    },
  );

  api.get(
    '/orgs/:orgId/trends',
    {
      config: {access: 'managerOrAdmin'},
      schema: {
        summary: 'Read counts, response times and wellbeing by week',
        params: orgParams,
        querystring: trendsQuerySchema,
        response: {200: trendsSchema},
      },
    },
    ({caller, query}) => readTrends(services, caller, query),
  );
}
