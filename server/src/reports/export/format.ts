import type {Language, Member, OrgChart} from '@crewline/domain';
import type {Translate} from '../../messages/translate';
import type {Column, Line} from './columns';

/** A few rows, and the organisation as it stood when they were read. */
export interface Chunk {
  chart: OrgChart;
  lines: Line[];
}

export interface Table {
  columns: Column[];
  chunks: AsyncIterable<Chunk>;
  timeZone: string;
  t: Translate;
}

/** One kind of file that a list is exported as. */
export interface ExportFormat {
  extension: string;
  contentType: string;
  summary: string;
  languageFor(reader: Member): Language;
  /** Answers to a question's earlier words are also given under its newest. */
  joinsWordings: boolean;
  /** Where a form flags answers, one column lists each record's. */
  listsFlags: boolean;
  /** Takes chunks only as fast as what it gives is read. */
  write(table: Table): AsyncIterable<string | Uint8Array>;
}
