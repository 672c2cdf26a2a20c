import type {FastifySerializerCompiler} from 'fastify';
import * as z from 'zod';

/** Only the fields that a route's schema lists cross the wire. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  // Compiled on first use, since most routes are seldom called.
  let compiled: z.ZodType | undefined;
  return data => JSON.stringify((compiled ??= z.compile(schema)).parse(data));
};
