import {
  fieldSchema,
  sectionsOf,
  type Field,
  type Section,
} from '@crewline/domain';
import type * as z from 'zod';
import {sameJson} from '../../api/json';
import {awaitedOptionId, following, sourceOf} from './outline/followUps';
import {fieldsOf, headingKey, rowsOf, type Row} from './outline/rows';

/** Saving tidies text and settles option ids, and neither is a change. */
export function savesAlike(
  schema: z.ZodType,
  one: unknown,
  other: unknown,
): boolean {
  const asSaved = (value: unknown): string =>
    JSON.stringify(schema.safeParse(value).data ?? value, (key, inner) =>
      key === 'optionIds' ? undefined : inner,
    );
  return one === other || asSaved(one) === asSaved(other);
}

/** Who has changed something. `both` is a conflict. */
export function changedBy<Value>(
  [base, mine, theirs]: readonly [Value, Value, Value],
  alike: (one: Value, other: Value) => boolean,
): 'me' | 'them' | 'both' {
  if (alike(theirs, base)) return 'me';
  return alike(mine, base) || alike(mine, theirs) ? 'them' : 'both';
}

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

/** With the question that it follows, as the same admin has it. */
type SourcedRow = Row & {source: Field | undefined};
type Outline = Map<string, SourcedRow>;

const isNamedAlike = (one: Section, other: Section): boolean =>
  one.heading === other.heading;
const overlaps = (one: Section, other: Section): boolean =>
  one.fields.some(({key}) => other.fields.some(field => field.key === key));

/** Ways to know a section again, surest first. */
const LIKENESSES: (typeof overlaps)[] = [
  (one, other) => isNamedAlike(one, other) && overlaps(one, other),
  isNamedAlike,
  overlaps,
];

/** Rows by name. A heading keeps the name that it has in `base`, when it is reworded or starts at another question. */
function outlineOf(fields: readonly Field[], base: readonly Field[]): Outline {
  const headed = (list: readonly Field[]): Set<Section> =>
    new Set(sectionsOf(list).filter(({heading}) => heading));
  const [sections, earlier] = [headed(fields), headed(base)];
  const names = new Map<string, string>();
  for (const isLike of LIKENESSES) {
    for (const section of sections) {
      const same = [...earlier].find(other => isLike(section, other));
      if (!same) continue;
      names.set(headingKey(section.key), `base${headingKey(same.key)}`);
      sections.delete(section);
      earlier.delete(same);
    }
  }
  return new Map(
    rowsOf(fields).map(row => [
      names.get(row.key) ?? row.key,
      {...row, source: sourceOf(row.field, fields)},
    ]),
  );
}

/** A question has not changed by taking over a heading, or by following an option that was reworded. */
function meaningOf({field, isHeading, source}: SourcedRow): object {
  const {section, sectionHelp, showIf, ...question} = field;
  if (isHeading) return {section, sectionHelp};
  const value = awaitedOptionId(field, source) ?? showIf?.value;
  return {...question, showIf: showIf && {...showIf, value}};
}

function meanAlike(one?: SourcedRow, other?: SourcedRow): boolean {
  return savesAlike(
    fieldSchema,
    one && meaningOf(one),
    other && meaningOf(other),
  );
}

/** One admin's follow-up takes the words that the other has given to its option. */
function joined(rows: readonly SourcedRow[]): Field[] {
  const questions = rows.flatMap(row => (row.isHeading ? [] : row.field));
  return fieldsOf(
    rows.map(row => ({
      ...row,
      field: following(row.field, row.source, sourceOf(row.field, questions)),
    })),
  );
}

const namesIn = (outline: Outline): string[] => [...outline.keys()];

/** The fields hold my side of each conflict. A heading's conflict is its first question's. */
export function mergeFields(
  baseFields: readonly Field[],
  myFields: readonly Field[],
  theirFields: readonly Field[],
): {fields: Field[]; conflictKeys: string[]} {
  const base = outlineOf(baseFields, baseFields);
  const mine = outlineOf(myFields, baseFields);
  const theirs = outlineOf(theirFields, baseFields);
  const conflictKeys = new Set<string>();

  function rowNamed(name: string): SourcedRow | undefined {
    const sides = [base.get(name), mine.get(name), theirs.get(name)] as const;
    const [baseRow, myRow, theirRow] = sides;
    if (myRow?.field === baseRow?.field) return theirRow;
    const by = changedBy(sides, meanAlike);
    const disputed = by === 'both' && (myRow ?? theirRow);
    if (disputed) conflictKeys.add(disputed.field.key);
    return by === 'them' ? theirRow : myRow;
  }

  const rows = mergeOrder(
    namesIn(base),
    namesIn(mine),
    namesIn(theirs),
  ).flatMap(name => rowNamed(name) ?? []);
  return {fields: joined(rows), conflictKeys: [...conflictKeys]};
}

/** Takes one question as they have it, with any heading that starts there. */
export function withTheirField(
  key: string,
  myFields: readonly Field[],
  theirFields: readonly Field[],
): Field[] {
  const mine = outlineOf(myFields, myFields);
  const theirs = outlineOf(theirFields, myFields);
  return joined(
    interleave(namesIn(mine), namesIn(theirs)).flatMap(name => {
      const isTaken = [mine, theirs].some(
        side => side.get(name)?.field.key === key,
      );
      return (isTaken ? theirs : mine).get(name) ?? [];
    }),
  );
}
