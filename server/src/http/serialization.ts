import type {FastifySerializerCompiler} from 'fastify';
import type * as z from 'zod';
import {compiled} from './compiled';

/** Only the fields that a route's schema lists cross the wire. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> =
  ({schema}) =>
  data =>
    JSON.stringify(compiled(schema).parse(data));
