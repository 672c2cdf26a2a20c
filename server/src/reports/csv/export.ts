import {Readable} from 'node:stream';
import type {OrgChart, SubmissionFilters} from '@crewline/domain';
import {stringify, type Options} from 'csv-stringify/sync';
import {findCaller, type Caller} from '../../http/authentication';
import type {Services} from '../../services';
import {localTimeWriter} from '../localTime';
import {answerCells, type Cell, type WriteTime} from './answerCells';
import {readBatch, type ExportRow} from './batch';
import {planColumns, type Layout} from './columns';

// One record can be a few bytes or a megabyte, so batches are sized by what the last one weighed.
const BATCH = {firstRows: 25, mostRows: 1000, bytes: 1024 * 1024};

const FOR_SPREADSHEETS: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
};

interface Batch {
  chart: OrgChart;
  rows: ExportRow[];
  isLast: boolean;
}

function recordHeadings(timeZone: string): string[] {
  return [
    ...['ID', 'Form', 'Version', 'Status', 'Priority'],
    ...['Unit', 'Origin unit', 'Author', 'Handled by'],
    ...['Written', 'Received', 'First response', 'Closed'].map(
      moment => `${moment} (${timeZone})`,
    ),
  ];
}

function cellsOf(
  chart: OrgChart,
  row: ExportRow,
  layout: Layout,
  width: number,
  writeTime: WriteTime,
): Cell[] {
  const cells: Cell[] = [
    row.id,
    layout.formName,
    row.templateVersion,
    row.status,
    row.priority,
    chart.unit(row.unitId)?.name,
    chart.unit(row.originUnitId)?.name,
    chart.person(row.authorId)?.name,
    row.handlerId && chart.person(row.handlerId)?.name,
    row.written,
    row.received,
    row.responded,
    row.closed,
  ];
  cells.length = width;
  for (const {key, type, column} of layout.fields) {
    const answer = row.answers[key];
    if (answer === undefined) continue;
    answerCells(type, answer, writeTime).forEach((cell, part) => {
      cells[column + part] = cell;
    });
  }
  return cells;
}

/** Every row of a list as CSV, made only as fast as it is read. */
export async function exportSubmissions(
  services: Services,
  caller: Caller,
  filters: SubmissionFilters,
): Promise<Readable> {
  const {id: orgId, timeZone} = caller.directory.organisation;
  const writeTime = localTimeWriter(timeZone);
  const {headings, layoutOf} = await planColumns(
    services,
    caller,
    filters,
    recordHeadings(timeZone),
  );

  async function fetchBatch(size: number, after?: ExportRow): Promise<Batch> {
    // A long download ends when its reader loses access.
    const reader = await findCaller(services, caller, orgId);
    const rows = await readBatch(services.db, reader, filters, size, after);
    return {chart: reader.directory.chart, rows, isLast: rows.length < size};
  }

  function write({chart, rows}: Batch): Buffer {
    const records = rows.flatMap(row => {
      const layout = layoutOf(row.templateId, row.templateVersion);
      return layout
        ? [cellsOf(chart, row, layout, headings.length, writeTime)]
        : [];
    });
    return Buffer.from(stringify(records, FOR_SPREADSHEETS));
  }

  async function* chunks(batch: Batch): AsyncGenerator<Buffer> {
    yield Buffer.from(stringify([headings], {...FOR_SPREADSHEETS, bom: true}));
    let size = BATCH.firstRows;
    while (!batch.isLast) {
      // PostgreSQL works on the next batch while this one is written.
      const next = fetchBatch(size, batch.rows.at(-1));
      // A reader who leaves never awaits it.
      next.catch(() => undefined);
      const chunk = write(batch);
      const fitting = Math.ceil(
        (BATCH.bytes * batch.rows.length) / chunk.length,
      );
      size = Math.min(fitting, size * 2, BATCH.mostRows);
      yield chunk;
      batch = await next;
    }
    yield write(batch);
  }

  // Read before the answer starts, so that a bad filter still gets its error.
  const opening = await fetchBatch(BATCH.firstRows);
  return Readable.from(chunks(opening), {objectMode: false});
}
