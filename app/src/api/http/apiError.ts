import {
  errorBodySchema,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
} from '@crewline/domain';
import {parseJson} from '../json';
import {loose} from './loose';

/**
 * `refused`: Crewline itself said no, with a 4xx and its own error body. `unreachable`: anything
 * else, such as no answer, a timeout, a 5xx or a Wi-Fi sign-in page.
 */
export class ApiError extends Error {
  readonly kind: 'refused' | 'unreachable';
  /** Null when nothing answered. */
  readonly status: number | null;
  readonly code: string;
  /** Problem codes by field. */
  readonly fields: Record<string, string>;
  readonly details: ErrorDetails;

  constructor(
    kind: ApiError['kind'],
    status: number | null,
    {code, message, fields = {}, details = {}}: ErrorBody['error'],
  ) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export function unreachable(status: number | null = null): ApiError {
  return new ApiError('unreachable', status, {
    code: 'unreachable',
    message: 'The server could not be reached.',
  });
}

export function signInEnded(): ApiError {
  return new ApiError('refused', 401, {
    code: 'unauthenticated',
    message: 'This sign-in has ended.',
  });
}

export function failureOf(status: number, body: string): ApiError {
  const refusal =
    status >= 400 && status < 500 && parseJson(loose(errorBodySchema), body);
  return refusal
    ? new ApiError('refused', status, refusal.error)
    : unreachable(status);
}

/** Whether Crewline refused, with one of these codes if any are given. */
export function isRefusal(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError & {kind: 'refused'} {
  return (
    error instanceof ApiError &&
    error.kind === 'refused' &&
    (codes.length === 0 || codes.some(code => code === error.code))
  );
}

export function isUnreachable(
  error: unknown,
): error is ApiError & {kind: 'unreachable'} {
  return error instanceof ApiError && error.kind === 'unreachable';
}

/** The same request may well succeed in a moment. */
export function mayPass(error: unknown): boolean {
  return isUnreachable(error) || isRefusal(error, 'busy');
}
