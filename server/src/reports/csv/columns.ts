import type {Field, SubmissionFilters} from '@crewline/domain';
import type {Caller} from '../../http/authentication';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import {countSubmissions} from '../../submissions/read/list';
import {readPublishedForms, type PublishedForm} from '../publishedForms';
import {answerHeadings} from './answerCells';

interface PlacedField extends Pick<Field, 'key' | 'type'> {
  /** Of its first cell, within the form's block. */
  column: number;
}

/** Where one form version's answers go. */
export interface Layout {
  formName: string;
  fields: PlacedField[];
  /** How many answer columns are this form's, and how many of other forms lie on each side. */
  block: {before: number; width: number; after: number};
}

export interface Columns {
  headings: string[];
  /** Undefined for a form version that had no row in the list when the export began. */
  layoutOf(templateId: string, version: number): Layout | undefined;
}

async function listedForms(
  services: Services,
  caller: Caller,
  filters: SubmissionFilters,
): Promise<PublishedForm[]> {
  const listed: PublishedForm[] = [];
  for (const form of await readPublishedForms(services, caller.member.orgId)) {
    if (filters.templateId && filters.templateId !== form.id) continue;
    const ofForm = {...filters, templateId: form.id};
    if (await countSubmissions(services.db, caller, ofForm, 1))
      listed.push(form);
  }
  return listed;
}

/** A column for each field of any version. The newest version gives the wording and the order. */
async function planForm(
  services: Services,
  orgId: string,
  form: PublishedForm,
): Promise<{labels: string[]; versions: Omit<Layout, 'block'>[]}> {
  const labels: string[] = [];
  const columns = new Map<string, number>();
  const versions = [];

  function place({key, type, label}: Field): PlacedField {
    const column = columns.get(`${key}/${type}`) ?? labels.length;
    if (column === labels.length) labels.push(...answerHeadings(type, label));
    columns.set(`${key}/${type}`, column);
    return {key, type, column};
  }

  for (
    let templateVersion = form.version;
    templateVersion > 0;
    templateVersion--
  ) {
    const {name, fields} = await formOf(services, {
      orgId,
      templateId: form.id,
      templateVersion,
    });
    versions.unshift({formName: name, fields: fields.map(place)});
  }
  return {labels, versions};
}

function numberRepeats(wordings: string[]): string[] {
  const headings = new Set<string>();
  for (const wording of wordings) {
    let heading = wording;
    for (let copy = 2; headings.has(heading); copy++)
      heading = `${wording} (${copy})`;
    headings.add(heading);
  }
  return [...headings];
}

/** The record's own columns, then a block for each form that has a row in the list. */
export async function planColumns(
  services: Services,
  caller: Caller,
  filters: SubmissionFilters,
  recordHeadings: string[],
): Promise<Columns> {
  const forms = [];
  for (const form of await listedForms(services, caller, filters))
    forms.push({
      ...form,
      ...(await planForm(services, caller.member.orgId, form)),
    });
  const formHeadings = forms.flatMap(({name, labels}, _index, all) =>
    all.length > 1 ? labels.map(label => `${name}: ${label}`) : labels,
  );

  const layouts = new Map<string, Layout[]>();
  let before = 0;
  for (const {id, labels, versions} of forms) {
    const width = labels.length;
    const block = {before, width, after: formHeadings.length - before - width};
    layouts.set(
      id,
      versions.map(version => ({...version, block})),
    );
    before += width;
  }
  return {
    headings: numberRepeats([...recordHeadings, ...formHeadings]),
    layoutOf: (templateId, version) => layouts.get(templateId)?.[version - 1],
  };
}
