import {
  foldForSearch,
  testableFields,
  type Answers,
  type Field,
  type FieldType,
  type SubmissionFilters,
} from '@crewline/domain';
import type {Caller} from '../../http/authentication';
import type {Translate} from '../../messages/translate';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import {countSubmissions} from '../../submissions/read/list';
import {readPublishedForms, type PublishedForm} from '../publishedForms';
import {
  answerCells,
  answerHeadings,
  type Cell,
  type Spelling,
} from './answerCells';
import type {ExportRow} from './batch';

export interface Column {
  heading: string;
  type: FieldType;
}

interface PlacedField extends Pick<Field, 'key' | 'type'> {
  /** Of its first cell, within the form's block. */
  column: number;
}

/** Where one form version's answers go. */
interface Layout {
  formName: string;
  fields: PlacedField[];
  /** The questions that can be flagged. Undefined when the table has no column for flags. */
  checks?: Field[];
  /** How many answer columns are this form's, and how many of other forms lie on each side. */
  block: {before: number; width: number; after: number};
}

export interface Line {
  row: ExportRow;
  layout: Layout;
}

interface Plan {
  columns: Column[];
  /** Undefined for a form version that had no row in the list when the export began. */
  layoutOf(templateId: string, version: number): Layout | undefined;
}

interface HeadingStyle {
  t: Translate;
  joinsWordings: boolean;
  listsFlags: boolean;
}

const RECORD_COLUMNS: Record<string, FieldType> = {
  id: 'text',
  form: 'text',
  version: 'number',
  status: 'singleChoice',
  priority: 'singleChoice',
  unit: 'text',
  originUnit: 'text',
  author: 'text',
  handler: 'text',
  written: 'dateTime',
  received: 'dateTime',
  responded: 'dateTime',
  closed: 'dateTime',
};

async function listedForms(
  services: Services,
  caller: Caller,
  filters: SubmissionFilters,
): Promise<PublishedForm[]> {
  const listed: PublishedForm[] = [];
  for (const form of await readPublishedForms(services, caller.member.orgId)) {
    if (filters.templateId && filters.templateId !== form.id) continue;
    const ofForm = {...filters, templateId: form.id};
    const counts = await countSubmissions(services.db, caller, {ofForm}, 1);
    if (counts.ofForm) listed.push(form);
  }
  return listed;
}

/** New words may ask something else, so they count as another question. Mended case, accents or spacing do not. */
function readsAlike(one: Field, other: Field): boolean {
  return foldForSearch(one.label) === foldForSearch(other.label);
}

/** A column for each wording of each field. The newest version gives the order, and earlier words follow the newer. */
async function planForm(
  services: Services,
  orgId: string,
  form: PublishedForm,
  {t, joinsWordings}: HeadingStyle,
): Promise<{columns: Column[]; versions: Omit<Layout, 'block'>[]}> {
  const versions = [];
  for (
    let templateVersion = 1;
    templateVersion <= form.version;
    templateVersion++
  )
    versions.push(
      await formOf(services, {orgId, templateId: form.id, templateVersion}),
    );

  const idOf = ({key, type}: Field): string => `${key}/${type}`;
  const wordings = new Map<string, (Field & PlacedField)[]>();
  for (const field of versions.toReversed().flatMap(({fields}) => fields)) {
    const known = wordings.get(idOf(field)) ?? [];
    if (!known.some(wording => readsAlike(wording, field)))
      wordings.set(idOf(field), [...known, {...field, column: 0}]);
  }

  const columns: Column[] = [];
  for (const wording of [...wordings.values()].flat()) {
    const {type, label} = wording;
    wording.column = columns.length;
    for (const heading of answerHeadings(type, label, t))
      columns.push({heading, type});
  }

  const placesOf = (field: Field): PlacedField[] =>
    (wordings.get(idOf(field)) ?? []).filter(
      (wording, index) =>
        readsAlike(wording, field) || (joinsWordings && index === 0),
    );
  return {
    columns,
    versions: versions.map(({name, fields}) => ({
      formName: name,
      fields: fields.flatMap(placesOf),
      checks: testableFields('flagged', fields),
    })),
  };
}

function numberRepeats(columns: Column[]): Column[] {
  const taken = new Set<string>();
  return columns.map(column => {
    let {heading} = column;
    for (let copy = 2; taken.has(heading); copy++)
      heading = `${column.heading} (${copy})`;
    taken.add(heading);
    return {...column, heading};
  });
}

/** The record's own columns, a block for each form that has a row in the list, and the record's number. */
export async function planColumns(
  services: Services,
  caller: Caller,
  filters: SubmissionFilters,
  style: HeadingStyle,
): Promise<Plan> {
  const {id: orgId, timeZone} = caller.directory.organisation;
  const forms = [];
  for (const form of await listedForms(services, caller, filters))
    forms.push({...form, ...(await planForm(services, orgId, form, style))});

  const ofRecord = Object.entries(RECORD_COLUMNS).map(([name, type]) => ({
    heading: style.t(`export:record.${name}`, {timeZone}),
    type,
  }));
  const hasFlags =
    style.listsFlags &&
    forms.some(({versions}) => versions.some(({checks}) => checks?.length));
  if (hasFlags)
    ofRecord.push({heading: style.t('export:record.flags'), type: 'longText'});
  const ofForms = forms.flatMap(({name, columns}, _index, all) =>
    columns.map(({heading, type}) => ({
      heading: all.length > 1 ? `${name}: ${heading}` : heading,
      type,
    })),
  );

  const layouts = new Map<string, Layout[]>();
  let before = 0;
  for (const {id, columns, versions} of forms) {
    const width = columns.length;
    const block = {before, width, after: ofForms.length - before - width};
    layouts.set(
      id,
      versions.map(({checks, ...version}) => ({
        ...version,
        block,
        checks: hasFlags ? checks : undefined,
      })),
    );
    before += width;
  }
  // Last, so that programs which read the columns by their places still can.
  const number: Column = {
    heading: style.t('export:record.number'),
    type: 'number',
  };
  return {
    columns: numberRepeats([...ofRecord, ...ofForms, number]),
    layoutOf: (templateId, version) => layouts.get(templateId)?.[version - 1],
  };
}

/** The cells of a line's own block. */
export function blockCells({row, layout}: Line, spell: Spelling): Cell[] {
  const answers = JSON.parse(row.answersJson) as Answers;
  const cells = new Array<Cell>(layout.block.width);
  for (const {key, type, column} of layout.fields) {
    const answer = answers[key];
    if (answer === undefined) continue;
    let next = column;
    for (const cell of answerCells(type, answer, spell)) cells[next++] = cell;
  }
  return cells;
}
