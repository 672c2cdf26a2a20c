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

/** Where a form stands. Only `inputs` holds anything of a hidden question. */
export interface DraftReading extends Entered, CheckedAnswers {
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
    form,
    inputs,
    answers,
    problems,
    shown,
    flagged: flaggedFields(shown, answers),
    photoRoom: LIMITS.photosPerRecord - photos.length,
  };
}
