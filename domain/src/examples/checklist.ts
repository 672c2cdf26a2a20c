import type {FieldInput} from '../fields';
import type {Condition} from '../wire/conditions';
import type {Say} from './example';

export const ANY_FLAGGED: Condition = {
  kind: 'flagged',
  fieldKey: null,
  value: null,
};

type Check = Omit<FieldInput, 'key' | 'label'>;

export function passOrFail(say: Say, advice: string): Check {
  const fail = say('Fail', 'Falla');
  return {
    type: 'singleChoice',
    required: true,
    options: [say('Pass', 'Bien'), fail, 'N/A'],
    flagged: [fail],
    advice,
  };
}

/** Checks that are answered alike, under one heading. `labels` is by key. */
export function sectionOf(
  heading: Pick<FieldInput, 'section' | 'sectionHelp'>,
  check: Check,
  labels: Record<string, string>,
): FieldInput[] {
  return Object.entries(labels).map(([key, label], place) => ({
    ...check,
    ...(place === 0 && heading),
    key,
    label,
  }));
}
