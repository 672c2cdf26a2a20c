import type {Answers, OrgChart} from '@crewline/domain';
import {stringify, type Options} from 'csv-stringify/sync';
import {LRUCache} from 'lru-cache';
import {answerCells, type Cell, type WriteTime} from './answerCells';
import type {ExportRow} from './batch';
import type {Columns, Layout} from './columns';

const LINE_END = '\r\n';
/** PostgreSQL cannot store it, so no cell holds it. */
const BLOCK_END = '\0';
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

/** The same few names fill every row, so each goes through the CSV writer once. */
const writtenNames = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: name => stringify([[name]], {...FOR_SPREADSHEETS, eof: false}),
});

function writeName(name: string | undefined): string | undefined {
  return name && writtenNames.memo(name);
}

/** Only names are typed by people. The other cells never need quoting. */
function writeRecord(chart: OrgChart, row: ExportRow, layout: Layout): string {
  return [
    row.id,
    writeName(layout.formName),
    row.templateVersion,
    row.status,
    row.priority,
    writeName(chart.unit(row.unitId)?.name),
    writeName(chart.unit(row.originUnitId)?.name),
    writeName(chart.person(row.authorId)?.name),
    row.handlerId && writeName(chart.person(row.handlerId)?.name),
    row.written,
    row.received,
    row.responded,
    row.closed,
  ].join();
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

/** With many forms nearly every cell is empty, so only a row's own block goes through the CSV writer. */
export function writeLines(
  rows: ExportRow[],
  {layoutOf}: Columns,
  chart: OrgChart,
  writeTime: WriteTime,
): string {
  const lines = rows.flatMap(row => {
    const layout = layoutOf(row.templateId, row.templateVersion);
    return layout ? {row, layout} : [];
  });
  const blocks = stringify(
    lines.map(({row, layout}) => formCells(row, layout, writeTime)),
    {...FOR_SPREADSHEETS, record_delimiter: BLOCK_END},
  ).split(BLOCK_END);

  return lines
    .map(({row, layout}, index) => {
      const {before, width, after} = layout.block;
      const answers = width > 0 ? `,${blocks[index]}` : '';
      return `${writeRecord(chart, row, layout)}${','.repeat(before)}${answers}${','.repeat(after)}${LINE_END}`;
    })
    .join('');
}
