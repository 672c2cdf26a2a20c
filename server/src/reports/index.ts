import {
  submissionFiltersSchema,
  trendsQuerySchema,
  trendsSchema,
} from '@crewline/domain';
import {orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {CSV} from './export/csv';
import {exportSubmissions} from './export/export';
import {WORKBOOK} from './export/workbook';
import {readTrends} from './trends';

export function registerReports(api: Api, services: Services): void {
  for (const format of [CSV, WORKBOOK]) {
    const fileName = `submissions.${format.extension}`;
    api.get(
      `/orgs/:orgId/${fileName}`,
      {
        config: {access: 'member', line: 'exports'},
        exposeHeadRoute: false,
        schema: {
          summary: format.summary,
          params: orgParams,
          querystring: submissionFiltersSchema,
        },
      },
      async ({caller, query}, reply) => {
        const file = await exportSubmissions(services, caller, query, format);
        return reply
          .type(format.contentType)
          .header('content-disposition', `attachment; filename="${fileName}"`)
          .send(file);
      },
    );
  }

  api.get(
    '/orgs/:orgId/trends',
    {
      config: {access: 'managerOrAdmin', line: 'trends'},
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
