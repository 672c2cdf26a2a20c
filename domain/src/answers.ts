import * as z from 'zod';
import type {Field, FieldType} from './fields';
import {LIMITS} from './limits';
import type {Problem, Problems} from './problems';
import {cleanText, fitsLength, foldForSearch} from './text';
import {idSchema, typedText} from './wire/common';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0),
});
export type Position = z.infer<typeof positionSchema>;

const locationAnswerSchema = positionSchema
  .partial()
  .extend({description: typedText(LIMITS.text).optional()})
  .refine(({lat, lng, accuracyM}) => {
    const missing = [lat, lng, accuracyM].filter(part => part === undefined);
    return missing.length === 0 || missing.length === 3;
  });
export type LocationAnswer = z.infer<typeof locationAnswerSchema>;

export interface AnswerByType extends Record<FieldType, unknown> {
  text: string;
  longText: string;
  number: number;
  yesNo: boolean;
  singleChoice: string;
  multiChoice: string[];
  /** `2027-03-01` */
  date: string;
  /** `14:05` */
  time: string;
  /** `2027-03-01T14:05:00+13:00` */
  dateTime: string;
  /** Media keys. In a draft or the outbox, ids of files on the device. Both are UUIDs. */
  photo: string[];
  location: LocationAnswer;
  signature: string;
  scale: number;
}
export type Answer = AnswerByType[FieldType];
export type Answers = Record<string, Answer>;

/** An undefined `value` is a blank answer. */
type Reading<Value> = {value: Value | undefined} | {problem: Problem};
type Reader<Value> = (
  raw: unknown,
  field: Field,
  nowMs: number,
) => Reading<Value>;

function readWith<Value>(
  schema: z.ZodType<Value>,
): (raw: unknown) => Reading<Value> {
  return raw => {
    const parsed = schema.safeParse(raw);
    if (parsed.success) return {value: parsed.data};
    return {
      problem:
        parsed.error.issues[0]?.message === 'too_long' ? 'too_long' : 'invalid',
    };
  };
}

function readText(limit: number): Reader<string> {
  return raw => {
    if (typeof raw !== 'string') return {problem: 'invalid'};
    const value = cleanText(raw);
    return fitsLength(value, limit) ? {value} : {problem: 'too_long'};
  };
}

function readNumber(
  raw: unknown,
  {min, max}: Pick<Field, 'min' | 'max'>,
): Reading<number> {
  if (typeof raw !== 'number' || !Number.isFinite(raw))
    return {problem: 'not_a_number'};
  if (min !== null && raw < min) return {problem: 'below_min'};
  if (max !== null && raw > max) return {problem: 'above_max'};
  return {value: raw};
}

const foldedOptions = new WeakMap<readonly string[], string[]>();

/** The option that was meant: the exact one, or the only one that differs just in case or spacing. */
export function findOption(
  options: readonly string[],
  typed: unknown,
): string | undefined {
  if (typeof typed !== 'string') return undefined;
  if (options.includes(typed)) return typed;
  // Folded once, or a choice of 200 would fold 200 options 200 times.
  const all = foldedOptions.get(options) ?? options.map(foldForSearch);
  foldedOptions.set(options, all);
  const folded = foldForSearch(typed);
  const alike = options.filter((_option, index) => all[index] === folded);
  return alike.length === 1 ? alike[0] : undefined;
}

/** Repeats are forgiven, but a list longer than any answer could be is not looked into. */
function isTooLongToRead(raw: unknown): boolean {
  return Array.isArray(raw) && raw.length > LIMITS.optionsPerField;
}

const readPhotos = readWith(
  z.array(idSchema).transform(keys => [...new Set(keys)]),
);
const readDateTime = readWith(
  z.union([
    z.iso.datetime({offset: true}),
    z.iso.datetime({offset: true, precision: -1}),
  ]),
);
const readLocation = readWith(locationAnswerSchema);

const READERS: {[Type in FieldType]: Reader<AnswerByType[Type]>} = {
  text: readText(LIMITS.text),
  longText: readText(LIMITS.longText),
  number: readNumber,
  yesNo: readWith(z.boolean()),
  singleChoice: (raw, {options}) => {
    const value = findOption(options, raw);
    return value === undefined ? {problem: 'not_an_option'} : {value};
  },
  multiChoice: (raw, {options}) => {
    if (!Array.isArray(raw)) return {problem: 'invalid'};
    if (isTooLongToRead(raw)) return {problem: 'too_many'};
    const chosen = raw.map(typed => findOption(options, typed));
    return chosen.every(option => option !== undefined)
      ? {value: [...new Set(chosen)]}
      : {problem: 'not_an_option'};
  },
  date: readWith(z.iso.date()),
  time: readWith(z.iso.time({precision: -1})),
  dateTime: (raw, _field, nowMs) => {
    const reading = readDateTime(raw);
    const tooLate =
      'value' in reading &&
      Date.parse(reading.value ?? '') > nowMs + LIMITS.futureToleranceMs;
    return tooLate ? {problem: 'in_future'} : reading;
  },
  photo: raw =>
    isTooLongToRead(raw) ? {problem: 'too_many_photos'} : readPhotos(raw),
  location: raw => {
    if (typeof raw !== 'object') return {problem: 'invalid'};
    const parts = Object.entries(raw ?? {}).filter(
      ([, part]) => !isBlank(part),
    );
    if (parts.length === 0) return {value: undefined};
    const reading = readLocation(Object.fromEntries(parts));
    if ('problem' in reading) return reading;
    if (reading.value?.lat !== undefined || reading.value?.description)
      return reading;
    // A position under other names is a mistake, not a blank.
    return {problem: 'invalid'};
  },
  signature: readWith(idSchema),
  scale: raw =>
    Number.isInteger(raw)
      ? readNumber(raw, {min: 1, max: 5})
      : {problem: 'invalid'},
};

/** 0, No and scale 1 are answers. Blank text and an empty list are not. */
export function isBlank(raw: unknown): boolean {
  if (typeof raw === 'string') return !/[^\s\0]/.test(raw);
  if (Array.isArray(raw)) return raw.length === 0;
  return raw === undefined || raw === null;
}

export interface CheckedAnswers {
  /** The valid answers, cleaned, without the blank ones. */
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
  const answers: Answers = {};
  const problems: Problems = {};
  let photoCount = 0;

  for (const field of fields) {
    const given = raw[field.key];
    const reading = isBlank(given)
      ? {value: undefined}
      : READERS[field.type](given, field, nowMs);
    if ('problem' in reading) {
      problems[field.key] = reading.problem;
    } else if (reading.value === undefined) {
      if (field.required) problems[field.key] = 'required';
    } else if (
      field.type === 'photo' &&
      (photoCount += (reading.value as string[]).length) >
        LIMITS.photosPerRecord
    ) {
      problems[field.key] = 'too_many_photos';
    } else {
      answers[field.key] = reading.value;
    }
  }

  // Dropping an answer in silence would lose part of a report.
  const known = new Set(fields.map(field => field.key));
  for (const key of Object.keys(raw)) {
    if (!known.has(key) && !isBlank(raw[key])) problems[key] = 'unknown_field';
  }
  return {answers, problems};
}
