import type {AnswerByType, Answers, LocationAnswer, Position} from './answers';
import type {Field, FieldType} from './fields';

const EXCERPT = /^.{0,160}/su;

/** The checked answers to fields of the given types, in the form's order. */
export function answersOfType<Type extends FieldType>(
  fields: readonly Field[],
  answers: Answers,
  ...types: Type[]
): AnswerByType[Type][] {
  return fields
    .filter(field => types.includes(field.type as Type) && field.key in answers)
    .map(field => answers[field.key] as AnswerByType[Type]);
}

export function photoKeysOf(
  fields: readonly Field[],
  answers: Answers,
): string[] {
  return answersOfType(fields, answers, 'photo').flat();
}

/** Photos and signatures. */
export function mediaKeysOf(
  fields: readonly Field[],
  answers: Answers,
): string[] {
  return [
    ...new Set(answersOfType(fields, answers, 'photo', 'signature').flat()),
  ];
}

export function positionIn({
  lat,
  lng,
  accuracyM,
}: LocationAnswer): Position | null {
  return lat === undefined || lng === undefined || accuracyM === undefined
    ? null
    : {lat, lng, accuracyM};
}

export function locationOf(
  fields: readonly Field[],
  answers: Answers,
): Position | null {
  return (
    answersOfType(fields, answers, 'location').map(positionIn).find(Boolean) ??
    null
  );
}

/** Its answers stay off lists that others may glance at. */
export function isWellbeingForm(fields: readonly Field[]): boolean {
  return fields.some(field => field.type === 'scale');
}

/** The first text answer, for list rows. */
export function excerptOf(
  fields: readonly Field[],
  answers: Answers,
): string | null {
  if (isWellbeingForm(fields)) return null;
  const [first] = answersOfType(fields, answers, 'text', 'longText');
  return first?.trim().match(EXCERPT)?.[0].replace(/\s+/g, ' ') ?? null;
}
