import {Readable} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {OrgChart, SubmissionFilters} from '@crewline/domain';
import {findCaller, type Caller} from '../../http/authentication';
import {ApiError} from '../../http/errors';
import {translate} from '../../messages/translate';
import type {Services} from '../../services';
import {hasBacklog} from '../../submissions/search/backlog';
import {FIRST_BATCH_ROWS, readBatch, sizeAfter, type ExportRow} from './batch';
import {planColumns} from './columns';
import type {Chunk, ExportFormat} from './format';

// Small enough that a writer's scraps are collected young.
const ROWS_PER_CHUNK = 50;

interface Batch {
  chart: OrgChart;
  rows: ExportRow[];
  isLast: boolean;
}

/** Every row of a list as a file, made only as fast as it is read. */
export async function exportSubmissions(
  services: Services,
  caller: Caller,
  filters: SubmissionFilters,
  format: ExportFormat,
): Promise<Readable> {
  const {id: orgId, timeZone} = caller.directory.organisation;
  // A file cannot say that it is incomplete.
  if (filters.q && (await hasBacklog(services.db, orgId)))
    throw new ApiError(
      'indexing',
      'Older records are still being indexed after an upgrade. Export this search again in a few minutes.',
    );
  const t = translate(format.languageFor(caller.member));
  const {columns, layoutOf} = await planColumns(services, caller, filters, {
    t,
    joinsWordings: format.joinsWordings,
    listsFlags: format.listsFlags,
  });

  // A long download ends when its reader loses access.
  const currentReader = (): Promise<Caller> =>
    findCaller(services, caller, orgId);

  async function fetchBatch(
    reader: Caller,
    size: number,
    after?: ExportRow,
  ): Promise<Batch> {
    const rows = await readBatch(services.db, reader, filters, size, after);
    return {chart: reader.directory.chart, rows, isLast: rows.length < size};
  }

  async function* split({chart, rows}: Batch): AsyncGenerator<Chunk> {
    // Rows are let go as they are written.
    while (rows.length > 0) {
      const lines = rows.splice(0, ROWS_PER_CHUNK).flatMap(row => {
        const layout = layoutOf(row.templateId, row.templateVersion);
        return layout ? {row, layout} : [];
      });
      yield {chart, lines};
      // A fast reader never makes us wait, which would stall the next batch and every other request.
      await nextTurn();
    }
  }

  async function* chunks(batch: Batch): AsyncGenerator<Chunk> {
    while (!batch.isLast) {
      // PostgreSQL works on the next batch while this one is written.
      const next = fetchBatch(
        await currentReader(),
        sizeAfter(batch.rows),
        batch.rows.at(-1),
      );
      // A reader who leaves never awaits it.
      next.catch(() => undefined);
      yield* split(batch);
      batch = await next;
    }
    yield* split(batch);
  }

  // Read before the answer starts, so that a bad filter still gets its error.
  const opening = await fetchBatch(caller, FIRST_BATCH_ROWS);
  const file = format.write({columns, chunks: chunks(opening), timeZone, t});
  return Readable.from(file, {objectMode: false});
}
