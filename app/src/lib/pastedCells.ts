import Papa from 'papaparse';

/** The rows of a table on the clipboard. */
export function pastedCells(text: string, delimiter: string): string[][] {
  const quoted = Papa.parse<string[]>(text, {delimiter});
  // A spreadsheet copies `"Tiny" Reed` as it is, and such a quote would swallow the rows after it.
  return quoted.errors.length > 0
    ? Papa.parse<string[]>(text, {delimiter, fastMode: true}).data
    : quoted.data;
}
