import {readAddresses} from '@crewline/domain';
import Papa from 'papaparse';
import {pastedCells} from '../pastedCells';
import {kindOf, roleNamed, type ColumnKind} from './sheetWords';

/** One row, as it was typed. */
export interface PastedPerson {
  address: string;
  /** Undefined unless `address` is exactly one. */
  email?: string;
  name: string;
  /** A sheet may give a region, a site and a crew. */
  units: string[];
  role: string;
  line: string;
}

export interface Paste {
  people: PastedPerson[];
  /** Titles and headings. */
  skipped: string[];
  hasUnits: boolean;
  hasRoles: boolean;
  /** Of a sheet. With this above them, any of its lines read the same again. */
  headingLine?: string;
}

type Row = string[];
type IsUnit = (cell: string) => boolean;

const HEADING_OF: Record<ColumnKind, string> = {
  email: 'Email',
  name: 'Name',
  unit: 'Unit',
  role: 'Role',
  someoneElse: '',
};

/** Between the cells of a table that was copied from a PDF, an email or a chat. */
const DRAWN_GAP = /[ \u00a0]*\|[ \u00a0]*|[ \u00a0]{2,}/g;
const RULED_LINE = /^[-=:+ |]+$/gm;

const hasAt = (text: string): boolean => text.includes('@');
const filled = (cells: Row): Row => cells.filter(Boolean);

function rowsOf(text: string, delimiter: string): Row[] {
  return pastedCells(text, delimiter)
    .map(row => row.map(cell => cell.trim()))
    .filter(row => row.some(Boolean));
}

function namesEmailAndMore(row: Row): boolean {
  const kinds = row.flatMap(cell => kindOf(cell) ?? []);
  return kinds.includes('email') && kinds.length > 1 && !row.some(hasAt);
}

/** The likeliest of the rows above the first person. */
function findHeading(rows: Row[], isUnit: IsUnit): Row | undefined {
  const wide = rows.filter(row => filled(row).length > 1);
  const known = (row: Row): number =>
    row.some(isUnit) && !row.some(cell => kindOf(cell) === 'email')
      ? 0
      : row.filter(kindOf).length;
  // Above a clear heading, a label and an address ("Prepared by") are a note.
  const clearHeading = wide.findIndex(namesEmailAndMore);
  const firstPerson = wide.findIndex(
    (row, index) =>
      row.some(hasAt) &&
      (index > clearHeading || filled(row).length > 2 || row.length === 2),
  );
  return wide
    .slice(0, Math.max(firstPerson, 0))
    .filter(known)
    .sort((a, b) => known(a) - known(b))
    .at(-1);
}

/** Rows with no heading are told from a list of addresses by a column that holds none. */
function isTable(rows: Row[], delimiter: string): boolean {
  const [first = [], ...rest] = rows.filter(row => row.some(hasAt));
  const isRegular =
    rest.length > 0 &&
    rest.every(row => row.length === first.length) &&
    !first.some(cell => cell.includes('<'));
  return (
    (delimiter === '\t' || isRegular) &&
    first.some(
      (cell, column) =>
        cell && [first, ...rest].every(row => !hasAt(row[column] ?? '')),
    )
  );
}

/** What each column is read as: by its heading, or else by what most of its cells hold. */
function readColumns(
  heading: Row,
  body: Row[],
  isUnit: IsUnit,
): (ColumnKind | undefined)[] {
  const width = body.reduce(
    (most, row) => Math.max(most, row.length),
    heading.length,
  );
  const columns = Array.from({length: width}, (_, index) => {
    const title = heading[index] ?? '';
    const cells = filled(body.map(row => row[index] ?? ''));
    const mostly = (test: (cell: string) => unknown): boolean =>
      cells.filter(test).length * 2 > cells.length;
    const kind: ColumnKind | undefined =
      kindOf(title) ??
      (mostly(isUnit) ? 'unit' : mostly(roleNamed) ? 'role' : undefined);
    return {title, cells, kind};
  });
  const ofKind = (wanted?: ColumnKind): typeof columns =>
    columns.filter(({kind}) => kind === wanted);

  const email =
    ofKind('email').find(
      ({title, cells}) =>
        cells.some(hasAt) && !/personal|home|priva/i.test(title),
    ) ??
    ofKind('email')[0] ??
    ofKind().find(({cells}) => cells.some(hasAt));
  const unheadedName =
    heading.length === 0 &&
    ofKind().find(({cells}) => cells.length > 0 && !/[@\d]/.test(cells.join()));
  /** Beside a Site column of units, a Department that names none is something else. */
  function likeliest(
    kind: ColumnKind,
    test: (cell: string) => unknown,
  ): typeof columns {
    const naming = ofKind(kind).filter(({cells}) => cells.some(test));
    return naming.length > 0 ? naming : ofKind(kind);
  }
  const used = [
    ...likeliest('unit', isUnit),
    ...likeliest('role', roleNamed).slice(0, 1),
    ...ofKind('name'),
  ];
  return columns.map(column => {
    if (column === email) return 'email';
    if (column === unheadedName) return 'name';
    return used.includes(column) ? column.kind : undefined;
  });
}

function onlyAddressIn(cell: string): string | undefined {
  const {addresses, unreadable} = readAddresses(cell);
  return addresses.length === 1 && unreadable.length === 0
    ? addresses[0]
    : undefined;
}

function readSheet(
  text: string,
  delimiter: string,
  isUnit: IsUnit,
): Paste | undefined {
  const rows = rowsOf(text, delimiter);
  const heading = findHeading(rows, isUnit);
  if (!heading && !isTable(rows, delimiter)) return undefined;

  // Where there are only names and addresses, a name alone is someone who lacks one.
  const isTitle = (row: Row): boolean =>
    row.join() === heading?.join() ||
    (filled(row).length === 1 && row.length !== 2 && !row.some(hasAt));
  const body = new Set(
    rows
      .slice(heading ? rows.indexOf(heading) + 1 : 0)
      .filter(row => !isTitle(row)),
  );
  const kinds = readColumns(
    heading ?? [],
    [...body].filter(row => row.length > 1),
    isUnit,
  );
  const lineOf = (row: Row): string => Papa.unparse([row], {delimiter});

  function personIn(row: Row): PastedPerson {
    const cells = (kind: ColumnKind): Row =>
      filled(row.filter((_, column) => kinds[column] === kind));
    const address = cells('email').join();
    return {
      address,
      email: onlyAddressIn(address),
      name: cells('name').join(' '),
      units: cells('unit'),
      role: cells('role').join(),
      line: lineOf(row),
    };
  }
  return {
    // An address may have been typed under the sheet.
    people: [...body].flatMap(row =>
      row.length === 1 ? readList(row.join()).people : personIn(row),
    ),
    skipped: rows
      .filter(row => !body.has(row))
      .map(row => filled(row).join(', ')),
    hasUnits: kinds.includes('unit'),
    hasRoles: kinds.includes('role'),
    headingLine: lineOf(
      kinds.map((kind, column) => {
        const title = heading?.[column] ?? '';
        return kind && kindOf(title) !== kind ? HEADING_OF[kind] : title;
      }),
    ),
  };
}

function readList(text: string): Paste {
  const lines = filled(text.split(/[\r\n]+/).map(line => line.trim()));
  const above = lines.slice(0, Math.max(lines.findIndex(hasAt), 0));
  const skipped = above.slice(0, above.map(kindOf).lastIndexOf('email') + 1);
  const {addresses, unreadable} = readAddresses(
    lines.slice(skipped.length).join('\n'),
  );
  const person = (address: string): PastedPerson => ({
    address,
    name: '',
    units: [],
    role: '',
    line: address,
  });
  return {
    people: [
      ...unreadable.map(person),
      ...addresses.map(email => ({...person(email), email})),
    ],
    skipped,
    hasUnits: false,
    hasRoles: false,
  };
}

/** Reads rows that were copied from a spreadsheet, a CSV file or a document, or else a list of addresses. */
export function readPaste(text: string, isUnit: IsUnit): Paste {
  for (const delimiter of ['\t', ';', ',']) {
    const sheet = readSheet(text, delimiter, isUnit);
    if (sheet) return sheet;
  }
  const drawn = text.replace(RULED_LINE, '').replace(DRAWN_GAP, '\t');
  const isDrawnTable = rowsOf(drawn, '\t').some(namesEmailAndMore);
  return (isDrawnTable && readSheet(drawn, '\t', isUnit)) || readList(text);
}
