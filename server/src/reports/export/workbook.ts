import {
  flaggedFields,
  flaggedPartOf,
  shownStatus,
  WORKBOOK_TYPE,
  type Answers,
  type FieldType,
  type OrgChart,
} from '@crewline/domain';
import {writeXlsxStream, XLSX_MAX_ROWS_PER_SHEET} from 'hucre/xlsx';
import {ApiError} from '../../http/errors';
import type {Translate} from '../../messages/translate';
import {localTimeWriter} from '../localTime';
import type {Cell, Spelling} from './answerCells';
import {blockCells, type Column, type Line} from './columns';
import type {ExportFormat, Table} from './format';

const MOST_COLUMNS = 16_384;
const LONGEST_TEXT = 32_767;
/** Spreadsheets disagree about earlier days, or cannot show them. */
const FIRST_DAY = '1900-03-01';
const DAY_MS = 24 * 3600_000;

const NUMBER_FORMATS: Partial<Record<FieldType, string>> = {
  date: 'yyyy-mm-dd',
  time: 'hh:mm',
  dateTime: 'yyyy-mm-dd hh:mm:ss',
};

/** The library leaves these as they are: what a reader would take for the format's own escape, and two characters that XML forbids. */
const UNESCAPED = /_(?=x[\da-f]{4}_)|[\uFFFE\uFFFF]/gi;

type Value = Exclude<Cell, undefined>;
type Word = (key: string) => string;

function toValue(cell: Cell): Value {
  if (typeof cell !== 'string') return cell ?? null;
  const text =
    cell.length > LONGEST_TEXT ? `${cell.slice(0, LONGEST_TEXT - 1)}…` : cell;
  return text.replace(
    UNESCAPED,
    found =>
      `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** A cell has no zone. The library writes a date's UTC fields, so those are set to what the clocks showed. */
function dateCell(local: string): Cell {
  const [day = '', clock = '00:00'] = local.split(' ');
  const date = new Date(`${day}T${clock}Z`);
  return date >= new Date(FIRST_DAY) ? date : local;
}

/** The same few words fill every row, so each is translated once. */
function wordsOf(t: Translate): Word {
  const words: Record<string, string> = {};
  return key => (words[key] ??= t(`export:${key}`));
}

function recordCells(chart: OrgChart, {row, layout}: Line, word: Word): Cell[] {
  return [
    row.id,
    layout.formName,
    row.templateVersion,
    word(`status.${shownStatus(row)}`),
    word(`priority.${row.priority}`),
    chart.unit(row.unitId)?.name,
    chart.unit(row.originUnitId)?.name,
    chart.person(row.authorId)?.name,
    row.handlerId && chart.person(row.handlerId)?.name,
    ...[row.written, row.received, row.responded, row.closed].map(
      time => time && dateCell(time),
    ),
  ];
}

function flagCells({row, layout: {checks}}: Line, spell: Spelling): Cell[] {
  if (!checks) return [];
  const answers = JSON.parse(row.answersJson) as Answers;
  const flags = flaggedFields(checks, answers).map(field => {
    const part = flaggedPartOf(field, answers);
    return `${field.label}: ${typeof part === 'string' ? part : String(spell.yesNo(part))}`;
  });
  return [flags.join('; ') || null];
}

async function* rowsOf({chunks, timeZone, t}: Table): AsyncGenerator<Value[]> {
  const word = wordsOf(t);
  const writeTime = localTimeWriter(timeZone);
  const spell: Spelling = {
    yesNo: answer => word(answer ? 'yes' : 'no'),
    date: dateCell,
    time: clock => Date.parse(`1970-01-01T${clock}Z`) / DAY_MS,
    dateTime: instant => dateCell(writeTime(instant)),
  };
  for await (const {chart, lines} of chunks)
    for (const line of lines)
      yield [
        ...recordCells(chart, line, word),
        ...flagCells(line, spell),
        ...new Array<Cell>(line.layout.block.before),
        ...blockCells(line, spell),
        ...new Array<Cell>(line.layout.block.after),
        line.row.number,
      ].map(toValue);
}

function widthOf({heading, type}: Column): number {
  const least = type === 'longText' ? 50 : 20;
  return Math.min(Math.max(heading.length + 2, least), 60);
}

/** Rows beyond a sheet's last go on to another, under the same headings. */
export function writeWorkbook(
  table: Table,
  maxRowsPerSheet: number = XLSX_MAX_ROWS_PER_SHEET,
): AsyncIterable<Uint8Array> {
  if (table.columns.length > MOST_COLUMNS)
    throw new ApiError(
      'invalid_values',
      'These forms have more questions than a sheet has columns. Export one form at a time.',
      {fields: {templateId: 'required'}},
    );
  return writeXlsxStream(rowsOf(table), {
    name: table.t('export:sheet'),
    columns: table.columns.map(column => ({
      header: String(toValue(column.heading)),
      numFmt: NUMBER_FORMATS[column.type],
      width: widthOf(column),
    })),
    freezePane: {rows: 1},
    maxRowsPerSheet,
  });
}

/** For people: each cell has its type, so no spreadsheet has to guess it. */
export const WORKBOOK: ExportFormat = {
  extension: 'xlsx',
  contentType: WORKBOOK_TYPE,
  summary: 'Export every row of a list as a workbook, in my language',
  languageFor: reader => reader.language,
  joinsWordings: false,
  listsFlags: true,
  write: writeWorkbook,
};
