import type {OrgChart} from '@crewline/domain';
import {stringify, type Options} from 'csv-stringify/sync';
import {LRUCache} from 'lru-cache';
import {localTimeWriter} from '../localTime';
import type {Spelling} from './answerCells';
import {blockCells, type Line} from './columns';
import type {Chunk, ExportFormat, Table} from './format';

const LINE_END = '\r\n';
/** PostgreSQL cannot store it, so no cell holds it. */
const BLOCK_END = '\0';
const FOR_SPREADSHEETS: Options = {quoted_string: true, escape_formulas: true};

/** The same few names fill every row, so each goes through the CSV writer once. */
const writtenNames = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: name => stringify([[name]], {...FOR_SPREADSHEETS, eof: false}),
});

function writeName(name: string | undefined): string | undefined {
  return name && writtenNames.memo(name);
}

/** Only names are typed by people. The other cells never need quoting. */
function writeRecord(chart: OrgChart, {row, layout}: Line): string {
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

/** With many forms nearly every cell is empty, so only a row's own block goes through the CSV writer. */
function writeLines({chart, lines}: Chunk, spell: Spelling): string {
  const blocks = stringify(
    lines.map(line => blockCells(line, spell)),
    {...FOR_SPREADSHEETS, record_delimiter: BLOCK_END},
  ).split(BLOCK_END);

  return lines
    .map((line, index) => {
      const {before, width, after} = line.layout.block;
      const answers = width > 0 ? `,${blocks[index]}` : '';
      return `${writeRecord(chart, line)}${','.repeat(before)}${answers}${','.repeat(after)},${line.row.number ?? ''}${LINE_END}`;
    })
    .join('');
}

async function* write({
  columns,
  chunks,
  timeZone,
}: Table): AsyncGenerator<string> {
  const spell: Spelling = {
    yesNo: answer => (answer ? 'yes' : 'no'),
    date: day => day,
    time: clock => clock,
    dateTime: localTimeWriter(timeZone),
  };
  yield stringify([columns.map(({heading}) => heading)], {
    ...FOR_SPREADSHEETS,
    // The byte order mark makes spreadsheets read the file as UTF-8.
    bom: true,
    record_delimiter: LINE_END,
  });
  for await (const chunk of chunks) yield writeLines(chunk, spell);
}

/** For programs, so it is the same whoever reads it. */
export const CSV: ExportFormat = {
  extension: 'csv',
  contentType: 'text/csv; charset=utf-8',
  summary: 'Export every row of a list as CSV',
  languageFor: () => 'en',
  joinsWordings: true,
  listsFlags: false,
  write,
};
