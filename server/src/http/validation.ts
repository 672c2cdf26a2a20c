import {isProblem, PROBLEMS, problemsOf} from '@crewline/domain';
import type {FastifySchemaCompiler} from 'fastify';
import type * as z from 'zod';
import {ApiError} from './errors';

const MOST_ISSUES = 50;

function describe(issue: z.core.$ZodIssue, part: string): string {
  const place = issue.path.join('.') || part;
  if (!isProblem(issue.message)) return `${place}: ${issue.message}`;
  const limit =
    issue.code === 'custom'
      ? (issue.params?.limit as number | undefined)
      : undefined;
  return `${place} ${PROBLEMS[issue.message]}${limit ? ` (the limit is ${limit})` : ''}`;
}

/** A body of the right shape with bad values is 422. Anything else that a schema refuses is 400. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({schema, httpPart = 'body'}) =>
  (data: unknown) => {
    const parsed = schema.safeParse(data ?? {});
    if (parsed.success) return {value: parsed.data};

    const issues = parsed.error.issues.slice(0, MOST_ISSUES);
    const wellFormed =
      httpPart === 'body' &&
      issues.every(issue => issue.code !== 'invalid_type');
    const message = `${issues.map(issue => describe(issue, httpPart)).join('; ')}.`;
    return {
      error: new ApiError(
        wellFormed ? 'invalid_values' : 'malformed',
        message,
        {fields: problemsOf(issues)},
      ),
    };
  };
