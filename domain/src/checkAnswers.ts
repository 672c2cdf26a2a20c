import {isBlank, readAnswer, type Answers} from './answers';
import type {Field} from './fields';
import {shownFields} from './followUps';
import {LIMITS} from './limits';
import type {Problems} from './problems';

export interface CheckedAnswers {
  /** The valid answers, cleaned, without the blank ones and those to hidden questions. */
  answers: Answers;
  /** Empty when the form can be submitted. */
  problems: Problems;
}

/** The one check of a filled form, run by the app before queueing and by the server on arrival. */
export function checkAnswers(
  fields: readonly Field[],
  raw: Readonly<Record<string, unknown>>,
  nowMs: number,
): CheckedAnswers {
  const valid: Answers = {};
  const invalid: Problems = {};
  for (const field of fields) {
    const reading = readAnswer(field, raw[field.key], nowMs);
    if ('problem' in reading) invalid[field.key] = reading.problem;
    else if (reading.value !== undefined) valid[field.key] = reading.value;
  }

  const answers: Answers = {};
  const problems: Problems = {};
  let photoCount = 0;
  for (const {key, type, required} of shownFields(fields, valid)) {
    const answer = valid[key];
    if (answer === undefined) {
      if (invalid[key] || required) problems[key] = invalid[key] ?? 'required';
    } else if (
      type === 'photo' &&
      (photoCount += (answer as string[]).length) > LIMITS.photosPerRecord
    ) {
      problems[key] = 'too_many_photos';
    } else {
      answers[key] = answer;
    }
  }

  // Dropping an answer in silence would lose part of a report.
  const known = new Set(fields.map(field => field.key));
  for (const key of Object.keys(raw)) {
    if (!known.has(key) && !isBlank(raw[key])) problems[key] = 'unknown_field';
  }
  return {answers, problems};
}
