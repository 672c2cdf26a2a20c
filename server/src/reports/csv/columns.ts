import type {Field, SubmissionFilters} from '@crewline/domain';
import type {Caller} from '../../http/authentication';
import type {Services} from '../../services';
import {formOf} from '../../submissions/present';
import {countSubmissions} from '../../submissions/read/list';
import {readPublishedForms, type PublishedForm} from '../publishedForms';
import {answerHeadings} from './answerCells';

interface PlacedField extends Pick<Field, 'key' | 'type'> {
  /** Of its first cell. */
  column: number;
}

/** Where one form version's answers go. */
export interface Layout {
  formName: string;
  fields: PlacedField[];
}

interface Columns {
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

/**
 * After the record's own columns, one for each field of each version of the listed forms.
 * The newest version gives the wording and the order.
 */
export async function planColumns(
  services: Services,
  caller: Caller,
  filters: SubmissionFilters,
  recordHeadings: string[],
): Promise<Columns> {
  const {orgId} = caller.member;
  const forms = await listedForms(services, caller, filters);
  const headings = new Set(recordHeadings);
  const columns = new Map<string, number>();
  const versions = new Map<string, Layout>();

  function addHeading(wording: string): void {
    let heading = wording;
    for (let copy = 2; headings.has(heading); copy++)
      heading = `${wording} (${copy})`;
    headings.add(heading);
  }

  function place(form: PublishedForm, {key, type, label}: Field): PlacedField {
    const identity = `${form.id}/${key}/${type}`;
    let column = columns.get(identity);
    if (column === undefined) {
      column = headings.size;
      columns.set(identity, column);
      answerHeadings(
        type,
        forms.length > 1 ? `${form.name}: ${label}` : label,
      ).forEach(addHeading);
    }
    return {key, type, column};
  }

  for (const form of forms) {
    for (let version = form.version; version >= 1; version--) {
      const {name, fields} = await formOf(services, {
        orgId,
        templateId: form.id,
        templateVersion: version,
      });
      versions.set(`${form.id}/${version}`, {
        formName: name,
        fields: fields.map(field => place(form, field)),
      });
    }
  }
  return {
    headings: [...headings],
    layoutOf: (templateId, version) => versions.get(`${templateId}/${version}`),
  };
}
