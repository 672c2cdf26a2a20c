import type {ServerResponse} from 'node:http';
import {
  submissionFiltersSchema,
  trendsQuerySchema,
  trendsSchema,
} from '@crewline/domain';
import {orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {exportSubmissions} from './csv/export';
import {readTrends} from './trends';

const STALLED_READER_MS = 5 * 60_000;

export function registerReports(api: Api, services: Services): void {
  const downloads = new Set<ServerResponse>();
  // A download that is cut off fails visibly. One that is waited for could hold up a restart for good.
  api.addHook('preClose', async () => {
    for (const download of downloads) download.destroy();
  });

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
      const download = reply.raw;
      downloads.add(download);
      download.on('close', () => downloads.delete(download));
      download.setTimeout(STALLED_READER_MS, () => download.destroy());

      const csv = await exportSubmissions(services, caller, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="submissions.csv"')
        .header('cache-control', 'private, no-store')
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
