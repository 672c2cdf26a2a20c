import {
  WORKBOOK_TYPE,
  type NewSubmission,
  type SubmissionFilters,
} from '@crewline/domain';
import * as z from 'zod';
import type {Download, DownloadedFile, Upload} from '../device/ports';
import {failureOf, unreachable} from './http/apiError';
import {createClient, type Client} from './http/client';
import type {Runtime} from './runtime';
import {createUploads, type Uploads} from './upload';

/** The calls of one member. A path that is given to it begins after `/orgs/{id}`. */
export interface Api extends Client {
  putReport(id: string, report: Omit<NewSubmission, 'orgId'>): Promise<unknown>;
  uploads: Uploads;
  /** Without a `size`, the best copy that has arrived. */
  getImage(key: string, size?: 'small'): Promise<Blob>;
  /** Every row that the filters match. */
  getWorkbook(
    download: Download,
    filters: SubmissionFilters,
    fileName: string,
  ): Promise<DownloadedFile>;
}

export function createApi(
  client: Client,
  orgId: string,
  upload: Upload,
  runtime: Runtime,
): Api {
  const {transport, credentials} = client;
  const basePath = `/orgs/${orgId}`;
  return {
    ...createClient(transport, credentials, basePath),
    putReport: (id, report) =>
      client.put(z.unknown(), `/submissions/${id}`, {...report, orgId}),
    uploads: createUploads(client, orgId, upload, runtime),
    getImage: (key, size) =>
      credentials.authorised(headers =>
        transport.getImage(
          `/media/${key}${size ? `?size=${size}` : ''}`,
          headers,
        ),
      ),
    getWorkbook: (download, filters, fileName) =>
      credentials.authorised(async headers => {
        const url = transport.urlOf(`${basePath}/submissions.xlsx`, filters);
        const answer = await download({
          url,
          headers,
          fileName,
          type: WORKBOOK_TYPE,
        }).catch(() => Promise.reject(unreachable()));
        if ('status' in answer) throw failureOf(answer.status, answer.body);
        return answer;
      }),
  };
}
