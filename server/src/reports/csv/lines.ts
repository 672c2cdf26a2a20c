import type {Answers, OrgChart} from '@crewline/domain';
import {stringify, type Options} from 'csv-stringify/sync';
import {answerCells, type Cell, type WriteTime} from './answerCells';
import type {ExportRow} from './batch';
import type {Columns, Layout} from './columns';

const LINE_END = '\r\n';
/** PostgreSQL cannot store it, so no cell holds it. */
const PIECE_END = '\0';
const FOR_SPREADSHEETS: Options = {quoted_string: true, escape_formulas: true};

export function recordHeadings(timeZone: string): string[] {
  return [
    ...['ID', 'Form', 'Version', 'Status', 'Priority'],
    ...['Unit', 'Origin unit', 'Author', 'Handled by'],
    ...['Written', 'Received', 'First response', 'Closed'].map(
      moment => `${moment} (${timeZone})`,
    ),
  ];
}

function recordCells(chart: OrgChart, row: ExportRow, layout: Layout): Cell[] {
  return [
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
}

function formCells(
  row: ExportRow,
  layout: Layout,
  writeTime: WriteTime,
): Cell[] {
  const answers = JSON.parse(row.answersJson) as Answers;
  const cells = new Array<Cell>(layout.block.width);
  for (const {key, type, column} of layout.fields) {
    const answer = answers[key];
    if (answer === undefined) continue;
    let next = column;
    for (const cell of answerCells(type, answer, writeTime))
      cells[next++] = cell;
  }
  return cells;
}

/** The byte order mark makes spreadsheets read the file as UTF-8. */
export function writeHeadings({headings}: Columns): string {
  return stringify([headings], {
    ...FOR_SPREADSHEETS,
    bom: true,
    record_delimiter: LINE_END,
  });
}

/** With many forms nearly every cell is empty. Only a row's two filled pieces go through the CSV writer. */
export function writeLines(
  rows: ExportRow[],
  {layoutOf}: Columns,
  chart: OrgChart,
  writeTime: WriteTime,
): string {
  const blocks: Layout['block'][] = [];
  const cells: Cell[][] = [];
  for (const row of rows) {
    const layout = layoutOf(row.templateId, row.templateVersion);
    if (!layout) continue;
    blocks.push(layout.block);
    cells.push(
      recordCells(chart, row, layout),
      formCells(row, layout, writeTime),
    );
  }

  const pieces = stringify(cells, {
    ...FOR_SPREADSHEETS,
    record_delimiter: PIECE_END,
  }).split(PIECE_END);
  return blocks
    .map(({before, width, after}, index) => {
      const answers = width > 0 ? `,${pieces[2 * index + 1]}` : '';
      return `${pieces[2 * index]}${','.repeat(before)}${answers}${','.repeat(after)}${LINE_END}`;
    })
    .join('');
}
