import {cleanText, fitsLength, foldForSearch, LIMITS} from '@crewline/domain';
import {pastedCells} from '../../../lib/pastedCells';

export interface PastedLine {
  text: string;
  /** From a spreadsheet's further columns. */
  help: string;
  isHeading: boolean;
}

/** A line with its place in an outline. One that is above a deeper one is a heading. */
type OutlineLine = PastedLine & {depth: number};

interface Row {
  /** Without numbers, bullets and boxes to tick. */
  cells: string[];
  depth: number;
}

/** What starts an item, outermost first. A dash needs a space after it, so that -5 stays a number. */
const MARKERS = [
  /^[(A-Z]?\d{1,3}(?:[.)](?!\d)|\s?[-–:](?=\s)|$)/,
  /^(?:\d{1,3}|[A-Z])(?:\.?\d{1,3}){1,3}(?:[.)](?!\d)|$)/,
  /^\(?(?:[a-z]|[ivx]{2,4})[.)](?=\s|$)|^\(?[A-Z]\)/,
  /^(?:[•◦▪■●○·➢►☐☑☒□❑✓✔\uf000-\uf0ff]|[-–—*+](?=\s|$)|\[[ x]?\])(?:\s?\[[ x]?\])?/,
];
/** Only in a list that is mostly numbered, since "12 V socket" has no marker. */
const BARE_NUMBERS = [/^\d{1,3}(?=\s)/, /^\d{1,3}(?:\.\d{1,3}){1,3}(?=\s)/];
const INDENT_DEPTH = MARKERS.length + 1;

const ANSWER = String.raw`(?:pass|fail|yes|no|y|n|ok|n/?a|s[ií]|bien|mal|falla)`;
const ANSWER_CELL = new RegExp(`^(?:${ANSWER}|x|true|false)$`, 'i');
/** A paper form's room for the answer: boxes, a ruled line, or "Yes / No". */
const ANSWER_SPACE = new RegExp(
  String.raw`(?:[☐□❑]|\[ ?\]|_{3}|\.{4}).*$|(?:^| )\(?${ANSWER}(?: ?/ ?${ANSWER}){1,3}\)?$`,
  'i',
);
const COLUMN_TITLE =
  /^(?:no|num|ref|id|section|area|category|group|items?|checks?|(?:check|inspection) items?|question|description|details?|help|guidance|result|status|comments?|notes?|remarks|actions?|seccion|categoria|elemento|punto|pregunta|descripcion|ayuda|resultado|estado|comentarios?|notas?|observaciones)\.?$/;

const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);
const isCapitals = (text: string): boolean =>
  text === text.toUpperCase() && text !== text.toLowerCase();

function readRow(typed: string[], isNumbered: boolean): Row {
  const indent = Math.floor(Math.max(typed[0]?.search(/\S/) ?? 0, 0) / 2);
  let rank = 0;
  let hasStarted = false;
  const cells = typed.map(cell => {
    let text = cell.replace(/\s+/g, ' ').trim();
    const mayBeBare = isNumbered && !hasStarted && rank === 0;
    for (const markers of mayBeBare ? [MARKERS, BARE_NUMBERS] : [MARKERS]) {
      const marker = markers.find(one => one.test(text));
      if (!marker) continue;
      text = text.replace(marker, '');
      if (!hasStarted) rank ||= markers.indexOf(marker) + 1;
      break;
    }
    text = text
      .trim()
      .replace(/^[☐□❑]/, '')
      .replace(ANSWER_SPACE, '')
      .trim();
    if (!hasWords(text) || ANSWER_CELL.test(text)) return '';
    hasStarted = true;
    return text;
  });
  return {cells, depth: indent * INDENT_DEPTH + rank};
}

function readRows(pasted: string): Row[] {
  const text = cleanText(pasted).replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  const table = pastedCells(text, '\t').filter(row => row.some(hasWords));
  // A sheet may have its checks across the top.
  const typed = table.length === 1 ? table.flat().map(cell => [cell]) : table;
  const numbered = typed.filter(row => /^\s*\d/.test(row.join('')));
  const isNumbered = numbered.length > Math.max(typed.length / 2, 1);
  return typed.flatMap(cells => {
    const row = readRow(cells, isNumbered);
    const words = row.cells.filter(Boolean);
    const namesColumns =
      cells.filter(hasWords).length > 1 &&
      row.depth === 0 &&
      words.every(cell => COLUMN_TITLE.test(foldForSearch(cell)));
    return words.length === 0 || namesColumns ? [] : row;
  });
}

/** Sections repeat and notes are sparse, so the checks are the column that varies most. */
function columnOfChecks(rows: readonly Row[]): number {
  const columns: Set<string>[] = [];
  for (const {cells} of rows)
    cells.forEach((cell, place) =>
      (columns[place] ??= new Set([''])).add(cell),
    );
  return columns.reduce(
    (best, {size}, place) => (size > (columns[best]?.size ?? 0) ? place : best),
    0,
  );
}

function linesOf(rows: readonly Row[]): OutlineLine[] {
  const column = columnOfChecks(rows);
  const lines: OutlineLine[] = [];
  let lastSection: string | undefined;
  for (const {cells, depth} of rows) {
    const section = cells.slice(0, column).filter(Boolean).at(-1);
    if (section && section !== lastSection)
      lines.push({text: section, help: '', isHeading: true, depth: 0});
    lastSection = section ?? lastSection;

    const [text, ...notes] = cells.slice(column).filter(Boolean);
    if (!text) continue;
    const above = lines.at(-1);
    // A PDF breaks a long item over two lines.
    if (
      above &&
      above.depth % INDENT_DEPTH > 0 &&
      depth % INDENT_DEPTH === 0 &&
      /^\p{Ll}/u.test(text)
    )
      above.text += ` ${text}`;
    else lines.push({text, help: notes.join(' '), isHeading: false, depth});
  }
  return lines;
}

/** A mark tells headings apart only where most lines lack it. */
const HEADING_MARKS: ((text: string) => boolean)[] = [
  text => text.endsWith(':'),
  text => /^#+ /.test(text),
  text => /^\*\*.+\*\*$/.test(text),
];

/** Reads a checklist as it comes from a document, a message or a spreadsheet. */
export function readChecklist(pasted: string): PastedLine[] {
  const lines = linesOf(readRows(pasted));
  // Numbered, or further down a list, a word such as ROPS is likelier to be a check.
  const startsInCapitals = lines[0]?.depth === 0 && isCapitals(lines[0].text);
  const marks = [
    ...HEADING_MARKS,
    ...(startsInCapitals ? [isCapitals] : []),
  ].filter(
    isMarked =>
      lines.filter(({text}) => isMarked(text)).length <= lines.length / 2,
  );
  return lines.map(({text, help, isHeading, depth}, place) => {
    const next = lines[place + 1];
    const leads =
      next !== undefined &&
      fitsLength(text, LIMITS.name) &&
      (next.depth > depth || marks.some(isMarked => isMarked(text)));
    return {
      text: text.replace(/^#+ |^\*\*|:?\*\*:?$|:$/g, '').trim(),
      help,
      isHeading: isHeading || leads,
    };
  });
}
