import {fieldSchema, fitsLength, LIMITS, type Field} from '@crewline/domain';
import {newFieldKey} from '../fieldKeys';
import type {PastedLine} from './readChecklist';

export function limitOf({isHeading}: PastedLine): number {
  return isHeading ? LIMITS.name : LIMITS.label;
}

export function isTooLong(line: PastedLine): boolean {
  return (
    !fitsLength(line.text, limitOf(line)) ||
    !fitsLength(line.help, LIMITS.label)
  );
}

/** A question for each line, answered as `model` is. */
export function checksOf(lines: readonly PastedLine[], model: Field): Field[] {
  return lines.flatMap(({text, help, isHeading}, place) => {
    if (isHeading) return [];
    const above = lines[place - 1];
    const heading = above?.isHeading ? above : undefined;
    return fieldSchema.parse({
      ...model,
      key: newFieldKey(),
      label: text,
      optionIds: undefined,
      help: help || undefined,
      section: heading?.text,
      sectionHelp: heading?.help || undefined,
    });
  });
}

/** Asked once, however many checks have failed. */
export function failureQuestions(labels: {
  wrong: string;
  photos: string;
}): Field[] {
  return [
    {type: 'longText', label: labels.wrong, required: true},
    {type: 'photo', label: labels.photos},
  ].map(question =>
    fieldSchema.parse({
      ...question,
      key: newFieldKey(),
      showIf: {kind: 'flagged'},
    }),
  );
}
