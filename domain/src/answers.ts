import * as z from 'zod';
import type {Field, FieldType} from './fields';
import {LIMITS} from './limits';
import type {Problem} from './problems';
import {cleanText, findOption, fitsLength} from './text';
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

/** One answer on its own, whether or not its question is asked or required. */
export function readAnswer(
  field: Field,
  raw: unknown,
  nowMs: number,
): Reading<Answer> {
  return isBlank(raw)
    ? {value: undefined}
    : READERS[field.type](raw, field, nowMs);
}
