import {
  fieldSchema,
  templateContentSchema,
  type Field,
  type TemplateContent,
} from '@crewline/domain';
import type * as z from 'zod';
import {sameJson} from '../../api/json';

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

/** Saving tidies text and settles option ids, and neither is a change. */
function savesAlike(schema: z.ZodType, one: unknown, other: unknown): boolean {
  const asSaved = (value: unknown): string =>
    JSON.stringify(schema.safeParse(value).data ?? value, (key, inner) =>
      key === 'optionIds' ? undefined : inner,
    );
  return one === other || asSaved(one) === asSaved(other);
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

const keysOf = ({fields}: TemplateContent): string[] =>
  fields.map(({key}) => key);

/** Adds the keys that `order` lacks, each after the one that it follows in `other`. */
function interleave(
  order: readonly string[],
  other: readonly string[],
): string[] {
  const all = [...order];
  let place = 0;
  for (const key of other) {
    if (!all.includes(key)) all.splice(place, 0, key);
    place = all.indexOf(key) + 1;
  }
  return all;
}

/** Their order, unless I have moved a question. */
function mergeOrder(
  base: string[],
  mine: string[],
  theirs: string[],
): string[] {
  const unmoved = sameJson(
    mine.filter(key => base.includes(key)),
    base.filter(key => mine.includes(key)),
  );
  return unmoved ? interleave(theirs, mine) : interleave(mine, theirs);
}

/** Joins what two admins have made of the same form, question by question. */
export function mergeForms(
  base: TemplateContent,
  mine: TemplateContent,
  theirs: TemplateContent,
): Merged {
  const conflicts: Conflict[] = [];

  function sideOf(place: Conflict, isUntouched: boolean): TemplateContent {
    if (isUntouched) return theirs;
    if (!differAt(place, theirs, base)) return mine;
    if (!differAt(place, mine, base) || !differAt(place, mine, theirs))
      return theirs;
    conflicts.push(place);
    return mine;
  }
  const details = DETAILS.reduce(
    (so, part) => ({
      ...so,
      [part]: sideOf({part}, mine[part] === base[part])[part],
    }),
    theirs,
  );

  function question(key: string): Field | undefined {
    const isUntouched = fieldAt(mine, key) === fieldAt(base, key);
    return fieldAt(sideOf({part: 'fields', key}, isUntouched), key);
  }

  const content = {
    ...details,
    unitIds: [...new Set([...theirs.unitIds, ...mine.unitIds])].filter(
      id =>
        !base.unitIds.includes(id) ||
        (mine.unitIds.includes(id) && theirs.unitIds.includes(id)),
    ),
    fields: mergeOrder(keysOf(base), keysOf(mine), keysOf(theirs)).flatMap(
      key => question(key) ?? [],
    ),
  };
  return {content, conflicts};
}

export function withTheirs(
  conflict: Conflict,
  mine: TemplateContent,
  theirs: TemplateContent,
): TemplateContent {
  if (conflict.part !== 'fields')
    return {...mine, [conflict.part]: theirs[conflict.part]};
  const fields = interleave(keysOf(mine), keysOf(theirs)).flatMap(
    key => fieldAt(key === conflict.key ? theirs : mine, key) ?? [],
  );
  return {...mine, fields};
}
