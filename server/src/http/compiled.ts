import * as z from 'zod';

const twins = new WeakMap<z.ZodType, z.ZodType>();

/** The schema as generated code. It is made on first use, since most routes are seldom called. */
export function compiled(schema: z.ZodType): z.ZodType {
  let twin = twins.get(schema);
  if (!twin) twins.set(schema, (twin = z.compile(schema)));
  return twin;
}
