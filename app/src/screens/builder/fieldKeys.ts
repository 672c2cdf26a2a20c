import type {Field} from '@crewline/domain';
import {v4 as uuid} from 'uuid';

/** Short, because every answer of every report carries one. */
export function newFieldKey(): string {
  return uuid().slice(-12);
}

/**
 * Puts an edited field in its place, or a new one at the end. Answers and rules go by key, so a
 * field that changes type takes a new key, and one put back as the live version has it regains its own.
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
      !fields.some(({key}) => key === live.key),
  );
  const keyed =
    before?.type === field.type
      ? field
      : {...field, key: putBack?.key ?? newFieldKey()};
  return before
    ? fields.map(other => (other === before ? keyed : other))
    : [...fields, keyed];
}

/** New keys for the fields whose keys the server refused: someone published a version without them meanwhile. */
export function withoutSpentKeys(
  fields: readonly Field[],
  problems: Record<string, string>,
): Field[] {
  return fields.map((field, index) =>
    problems[`fields.${index}.key`] ? {...field, key: newFieldKey()} : field,
  );
}
