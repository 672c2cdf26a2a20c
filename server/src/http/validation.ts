import {isProblem, PROBLEMS, problemsOf, type Problem} from '@crewline/domain';
import type {FastifySchemaCompiler} from 'fastify';
import type * as z from 'zod';
import {compiled} from './compiled';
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

type Holder = Record<PropertyKey, unknown> | undefined;
type IsUnset = (value: unknown, path: PropertyKey[]) => boolean;

/** How clients write "not given". At the top of a PATCH, null asks to clear the value, so its refusal stands. */
function unsetIn(httpPart: string, method: string): IsUnset {
  if (httpPart !== 'body') return value => value === '';
  return (value, path) =>
    value === null && (method !== 'PATCH' || path.length > 1);
}

function dropUnset(data: unknown, path: PropertyKey[], isUnset: IsUnset): void {
  const key = path.at(-1);
  const holder = path
    .slice(0, -1)
    .reduce((outer, step) => outer?.[step] as Holder, data as Holder);
  if (holder && typeof key === 'string' && isUnset(holder[key], path))
    delete holder[key];
}

function plainCause(
  {input}: z.core.$ZodRawIssue,
  httpPart: string,
): Problem | undefined {
  if (input === undefined) return 'required';
  return httpPart !== 'body' && Array.isArray(input) ? 'duplicate' : undefined;
}

/** A body of the right shape with bad values is 422, unless they are credentials. Anything else that a schema refuses is 400. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({schema, method, url, httpPart = 'body'}) =>
  (data: unknown) => {
    const asSent = compiled(schema).safeParse(data ?? {});
    if (asSent.success) return {value: asSent.data};

    const isUnset = unsetIn(httpPart, method);
    for (const {code, path} of asSent.error.issues)
      if (code !== 'custom') dropUnset(data, path, isUnset);
    const parsed = schema.safeParse(data ?? {}, {
      error: issue => plainCause(issue, httpPart),
    });
    if (parsed.success) return {value: parsed.data};

    const issues = parsed.error.issues.slice(0, MOST_ISSUES);
    const wellFormed =
      httpPart === 'body' &&
      !url.startsWith('/auth/') &&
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
