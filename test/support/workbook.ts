import readWorkbook from 'read-excel-file/node';

export type SheetRow = Record<string, unknown>;

/** A time is stored as a fraction of a day. Spreadsheets round it, and this reader does not. */
function asShown(cell: unknown): unknown {
  return cell instanceof Date
    ? new Date(Math.round(+cell / 1000) * 1000)
    : cell;
}

/** Each sheet's rows by their headings, as a library other than the writer reads them. */
export async function sheetsOf(
  file: Buffer,
): Promise<Record<string, SheetRow[]>> {
  const sheets = await readWorkbook(file, {trim: false});
  return Object.fromEntries(
    sheets.map(({sheet, data: [headings = [], ...rows]}) => [
      sheet,
      rows.map(row =>
        Object.fromEntries(
          headings.map((heading, index) => [heading, asShown(row[index])]),
        ),
      ),
    ]),
  );
}
