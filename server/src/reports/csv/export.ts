import {Readable} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {OrgChart, SubmissionFilters} from '@crewline/domain';
import {findCaller, type Caller} from '../../http/authentication';
import type {Services} from '../../services';
import {localTimeWriter} from '../localTime';
import {FIRST_BATCH_ROWS, readBatch, sizeAfter, type ExportRow} from './batch';
import {planColumns} from './columns';
import {recordHeadings, writeHeadings, writeLines} from './lines';

// Small enough that the CSV writer's scraps are collected young.
const ROWS_PER_CHUNK = 50;

interface Batch {
  chart: OrgChart;
  rows: ExportRow[];
  isLast: boolean;
}

/** Every row of a list as CSV, made only as fast as it is read. */
export async function exportSubmissions(
  services: Services,
  caller: Caller,
  filters: SubmissionFilters,
): Promise<Readable> {
  const {id: orgId, timeZone} = caller.directory.organisation;
  const writeTime = localTimeWriter(timeZone);
  const columns = await planColumns(
    services,
    caller,
    filters,
    recordHeadings(timeZone),
  );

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

  async function* write({chart, rows}: Batch): AsyncGenerator<string> {
    // Rows are let go as they are written.
    while (rows.length > 0) {
      const chunk = rows.splice(0, ROWS_PER_CHUNK);
      yield writeLines(chunk, columns, chart, writeTime);
      // A fast reader never makes us wait, which would stall the next batch and every other request.
      await nextTurn();
    }
  }

  async function* chunks(batch: Batch): AsyncGenerator<string> {
    yield writeHeadings(columns);
    while (!batch.isLast) {
      // PostgreSQL works on the next batch while this one is written.
      const next = fetchBatch(
        await currentReader(),
        sizeAfter(batch.rows),
        batch.rows.at(-1),
      );
      // A reader who leaves never awaits it.
      next.catch(() => undefined);
      yield* write(batch);
      batch = await next;
    }
    yield* write(batch);
  }

  // Read before the answer starts, so that a bad filter still gets its error.
  const opening = await fetchBatch(caller, FIRST_BATCH_ROWS);
  return Readable.from(chunks(opening), {objectMode: false});
}
