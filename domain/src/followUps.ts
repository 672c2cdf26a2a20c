import type {Answers} from './answers';
import {answerMeets} from './conditions';
import type {Field} from './fields';
import type {ShowIf} from './wire/conditions';

/**
 * The questions that these valid answers lead to, in one pass down the form. An answer to a
 * hidden question meets no condition, so hiding a follow-up also hides its own.
 */
export function shownFields(
  fields: readonly Field[],
  answers: Answers,
): Field[] {
  const shown: Field[] = [];
  const shownByKey = new Map<string, Field>();
  const searches = new Map<string, {next: number; lastMet: number}>();
  let sectionStart = 0;

  const meets = (showIf: ShowIf, field: Field | undefined): boolean =>
    field !== undefined && answerMeets(showIf, field, answers[field.key]);

  /** Follow-ups with the same condition share a search, so it looks at each answer once. */
  function lastPlaceMeeting(showIf: ShowIf): number {
    const name = `${showIf.kind} ${showIf.value}`;
    const search = searches.get(name) ?? {next: 0, lastMet: -1};
    searches.set(name, search);
    for (; search.next < shown.length; search.next++)
      if (meets(showIf, shown[search.next])) search.lastMet = search.next;
    return search.lastMet;
  }

  function isAsked({showIf}: Field): boolean {
    if (!showIf || showIf.kind === 'always') return true;
    if (showIf.fieldKey) return meets(showIf, shownByKey.get(showIf.fieldKey));
    return lastPlaceMeeting(showIf) >= (showIf.inSection ? sectionStart : 0);
  }

  for (const field of fields) {
    if (field.section) sectionStart = shown.length;
    if (!isAsked(field)) continue;
    shown.push(field);
    shownByKey.set(field.key, field);
  }
  return shown;
}

export interface Section {
  /** Of the field that it starts at, shown or not. */
  key: string;
  /** Questions above the first heading have none. */
  heading?: string;
  help?: string;
  fields: Field[];
}

/** The `shown` questions under their headings. A heading outlives a hidden first question, and goes when all are hidden. */
export function sectionsOf(
  fields: readonly Field[],
  shown: readonly Field[] = fields,
): Section[] {
  const shownKeys = new Set(shown.map(({key}) => key));
  const sections: Section[] = [];
  for (const field of fields) {
    const {key, section, sectionHelp} = field;
    if (section)
      sections.push({key, heading: section, help: sectionHelp, fields: []});
    else if (sections.length === 0) sections.push({key, fields: []});
    if (shownKeys.has(key)) sections.at(-1)?.fields.push(field);
  }
  return sections.filter(section => section.fields.length > 0);
}
