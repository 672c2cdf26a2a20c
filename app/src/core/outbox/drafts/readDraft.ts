import {
  flaggedFields,
  LIMITS,
  shownFields,
  type CheckedAnswers,
  type Field,
  type ReadInputs,
} from '@crewline/domain';
import {idsIn} from '../storage/imageIds';

/** What a draft and a preview both have. */
export interface Entered {
  form: {fields: readonly Field[]};
  inputs: Readonly<Record<string, unknown>>;
}

/** Where a form stands. The answers to hidden questions count for nothing in it. */
export interface DraftReading extends CheckedAnswers {
  fields: readonly Field[];
  shown: Field[];
  flagged: Field[];
  /** How many more photos it can take. Below zero once hidden photos are shown again. */
  photoRoom: number;
}

export function readDraft(
  {form, inputs}: Entered,
  read: ReadInputs,
  nowMs: number,
): DraftReading {
  const {answers, problems} = read(form.fields, inputs, nowMs);
  const shown = shownFields(form.fields, answers);
  const photos = shown
    .filter(({type}) => type === 'photo')
    .flatMap(({key}) => idsIn(inputs[key]));
  return {
    fields: form.fields,
    answers,
    problems,
    shown,
    flagged: flaggedFields(shown, answers),
    photoRoom: LIMITS.photosPerRecord - photos.length,
  };
}
