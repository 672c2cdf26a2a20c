import type {Field} from '@crewline/domain';
import {v4 as uuid} from 'uuid';
import {withAdded, withItsFollowUps, withReplaced} from './outline/followUps';
import {withHeadingOf} from './outline/rows';

/** Short, because every answer of every report carries one. */
export function newFieldKey(): string {
  return uuid().slice(-12);
}

/**
 * Puts an edited field in its place, or adds a new one. Answers and rules go by key, so a field
 * that changes type takes a new key, and one put back as the live version has it regains its own.
 */
export function withField(
  fields: readonly Field[],
  field: Field,
  liveFields: readonly Field[],
): Field[] {
  const before = fields.find(({key}) => key === field.key);
  const putBack = liveFields.find(
    live =>
      live.type === field.type &&
      live.label === field.label &&
      // Many follow-ups on one form can have the same words.
      live.showIf?.fieldKey === field.showIf?.fieldKey &&
      !fields.some(({key}) => key === live.key),
  );
  const keyed =
    before?.type === field.type
      ? field
      : {...field, key: putBack?.key ?? newFieldKey()};
  return before
    ? withReplaced(fields, before, keyed)
    : withAdded(fields, [keyed]);
}

function withNewKeys(
  fields: readonly Field[],
  needsOne: (place: number) => boolean,
): Field[] {
  let all = [...fields];
  for (const place of fields.keys()) {
    const field = all[place];
    if (field && needsOne(place))
      all = withReplaced(all, field, {...field, key: newFieldKey()});
  }
  return all;
}

/** New keys for the fields whose keys the server refused: someone published a version without them meanwhile. */
export function withoutSpentKeys(
  fields: readonly Field[],
  problems: Record<string, string>,
): Field[] {
  return withNewKeys(fields, place => `fields.${place}.key` in problems);
}

/** Copies a question with the follow-ups under it, and puts the copies below them. */
export function withCopy(
  fields: readonly Field[],
  key: string,
  label: string,
): Field[] {
  const group = withItsFollowUps(fields, key);
  const copies = withNewKeys(
    group.map(field =>
      field.key === key ? withHeadingOf({...field, label}, undefined) : field,
    ),
    () => true,
  );
  return fields.flatMap(field =>
    field === group.at(-1) ? [field, ...copies] : field,
  );
}
