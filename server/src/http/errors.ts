import {
  ERROR_STATUS,
  PROBLEMS,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  type Problems,
} from '@crewline/domain';

/** A refusal, sent as `{error: {code, message, fields?, details?}}`. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    readonly code: ErrorCode,
    message: string,
    extra: {fields?: Problems; details?: ErrorDetails} = {},
  ) {
    super(message);
    this.status = ERROR_STATUS[code];
    this.body = {error: {code, message, ...extra}};
  }
}

export function accessDenied(message = 'Access denied.'): ApiError {
  return new ApiError('access_denied', message);
}

/** `adminsTold`: they can see that this report was refused. */
export function deactivated(adminsTold = false): ApiError {
  return new ApiError(
    'access_denied',
    'Your membership of this organisation has been deactivated.',
    {details: {deactivated: {adminsTold}}},
  );
}

export function notFound(thing: string): ApiError {
  return new ApiError('not_found', `No such ${thing}.`);
}

/** A refusal whose message spells out each field's problem. */
export function refuseFields(
  fields: Problems,
  code: ErrorCode = 'invalid_values',
  hints?: ReadonlyMap<string, string>,
): ApiError {
  const causes = Object.entries(fields).map(([key, problem]) => {
    const hint = hints?.get(key);
    return `${key} ${PROBLEMS[problem]}${hint ? ` (${hint})` : ''}`;
  });
  return new ApiError(code, `${causes.slice(0, 10).join('; ')}.`, {fields});
}
