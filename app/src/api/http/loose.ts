import {isBlank} from '@crewline/domain';
import * as z from 'zod';

type Schema = z.core.$ZodType;

const made = new WeakMap<Schema, Schema>();

/**
 * A wire schema as the app reads it, since the server may be newer. Limits are not checked, and
 * unknown properties and enum values are kept as they came, so a stored copy is whole for the
 * next release. An enum can therefore hold a value that its type does not name: see `isKnown`.
 */
export function loose<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  if (!made.has(schema)) made.set(schema, loosen(schema));
  return made.get(schema) as z.ZodType<Value>;
}

function loosen(schema: Schema, key?: string): Schema {
  if (schema instanceof z.ZodEnum || schema instanceof z.ZodString)
    return z.string();
  if (schema instanceof z.ZodNumber) return z.number();
  if (schema instanceof z.ZodNullable)
    return z.nullable(loosen(schema.unwrap()));
  if (schema instanceof z.ZodOptional)
    return z.optional(loosen(schema.unwrap()));
  if (schema instanceof z.ZodDefault)
    return z.prefault(loosen(schema.unwrap()), () => schema.parse(undefined));
  if (schema instanceof z.ZodRecord)
    return z.record(z.string(), loosen(schema.valueType));
  if (schema instanceof z.ZodArray) return loosenList(schema.element, key);
  if (schema instanceof z.ZodObject) return loosenObject(schema.shape);
  if (schema instanceof z.ZodDiscriminatedUnion) {
    const {discriminator} = schema.def;
    const kinds = schema.options as z.ZodObject[];
    return z.union(kinds.map(({shape}) => loosenObject(shape, discriminator)));
  }
  if (schema instanceof z.ZodUnion)
    return z.union(schema.options.map(option => loosen(option)));
  return schema;
}

/** A row that cannot be read at all is left out. A part, such as a form's question, never is. */
function loosenList(element: Schema, key?: string): Schema {
  const item = loosen(element);
  const holdsRows =
    key === 'items' ||
    (element instanceof z.ZodObject && 'id' in element.shape);
  if (!holdsRows) return z.array(item);
  return z
    .array(z.catch(item, undefined))
    .transform(rows => rows.filter(row => row !== undefined));
}

function loosenObject(shape: z.ZodRawShape, discriminator?: string): Schema {
  const parts = Object.entries(shape);
  const objectOf = (read: typeof loosen): z.ZodType<Record<string, unknown>> =>
    z.looseObject(
      Object.fromEntries(
        parts.map(([key, part]) => [
          key,
          key === discriminator ? part : read(part, key),
        ]),
      ),
    );
  const usual = objectOf(loosen);
  if (!parts.some(([, part]) => part instanceof z.ZodDefault)) return usual;

  // A new kind of question or condition may give its settings another shape.
  const ofNewKind = objectOf((part, key) =>
    part instanceof z.ZodDefault
      ? z.catch(loosen(part), () => part.parse(undefined))
      : loosen(part, key),
  ).refine(value =>
    parts.some(
      ([key, part]) =>
        part instanceof z.ZodEnum && !part.safeParse(value[key]).success,
    ),
  );
  return z.union([usual, ofNewKind]);
}

/** Whether every part that was set in `given` is still there once it has been read. */
export function survives(given: unknown, read: unknown): boolean {
  if (isBlank(given) || given === false) return true;
  if (read === undefined || read === null) return false;
  return (
    typeof given !== 'object' ||
    Object.entries(given as object).every(([key, part]) =>
      survives(part, (read as Record<string, unknown>)[key]),
    )
  );
}
