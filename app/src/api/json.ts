import type * as z from 'zod';

/** Undefined when the text is not JSON, or not of this shape. */
export function parseJson<Value>(
  schema: z.ZodType<Value>,
  text: string,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

export function sameJson(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}
