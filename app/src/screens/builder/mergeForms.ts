import {
  fieldSchema,
  templateContentSchema,
  type Field,
  type TemplateContent,
} from '@crewline/domain';
import {
  changedBy,
  mergeFields,
  savesAlike,
  withTheirField,
} from './mergeFields';

export type Part = keyof TemplateContent;
export const PARTS = templateContentSchema.keyof().options;

/** A setting that is taken whole from one side. */
export type Detail = Exclude<Part, 'unitIds' | 'fields'>;
const DETAILS = PARTS.filter(part => part !== 'unitIds' && part !== 'fields');

/** Something that two admins have changed in different ways. */
export type Conflict = {part: Detail} | {part: 'fields'; key: string};

export interface Merged {
  /** It holds my side of each conflict. */
  content: TemplateContent;
  conflicts: Conflict[];
}

export function agreeOn(
  part: Part,
  one: TemplateContent,
  other: TemplateContent,
): boolean {
  return savesAlike(templateContentSchema.shape[part], one[part], other[part]);
}

export function fieldAt(form: TemplateContent, key: string): Field | undefined {
  return form.fields.find(field => field.key === key);
}

export function differAt(
  place: Conflict,
  one: TemplateContent,
  other: TemplateContent,
): boolean {
  return place.part === 'fields'
    ? !savesAlike(
        fieldSchema,
        fieldAt(one, place.key),
        fieldAt(other, place.key),
      )
    : !agreeOn(place.part, one, other);
}

/** Joins what two admins have made of the same form, question by question. */
export function mergeForms(
  base: TemplateContent,
  mine: TemplateContent,
  theirs: TemplateContent,
): Merged {
  const {fields, conflictKeys} = mergeFields(
    base.fields,
    mine.fields,
    theirs.fields,
  );
  const unitIds = [...new Set([...theirs.unitIds, ...mine.unitIds])].filter(
    id =>
      !base.unitIds.includes(id) ||
      (mine.unitIds.includes(id) && theirs.unitIds.includes(id)),
  );
  let content = {...theirs, unitIds, fields};
  const conflicts: Conflict[] = [];
  for (const part of DETAILS) {
    if (mine[part] === base[part]) continue;
    const by = changedBy([base, mine, theirs], (one, other) =>
      agreeOn(part, one, other),
    );
    if (by !== 'them') content = {...content, [part]: mine[part]};
    if (by === 'both') conflicts.push({part});
  }
  for (const key of conflictKeys) conflicts.push({part: 'fields', key});
  return {content, conflicts};
}

export function withTheirs(
  conflict: Conflict,
  mine: TemplateContent,
  theirs: TemplateContent,
): TemplateContent {
  return conflict.part === 'fields'
    ? {
        ...mine,
        fields: withTheirField(conflict.key, mine.fields, theirs.fields),
      }
    : {...mine, [conflict.part]: theirs[conflict.part]};
}
