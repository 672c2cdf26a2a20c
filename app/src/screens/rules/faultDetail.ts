import {failureCauseSchema, isKnown, type FailureCause} from '@crewline/domain';

const SERVICE_FAULTS: readonly FailureCause[] = [
  'refused',
  'unreachable',
  'deferred',
  'tls',
];

/** The server's own words are in English, so they show only where they add something for its operator, such as a status code. */
export function faultDetail({
  cause,
  lastError,
}: {
  cause: FailureCause;
  lastError: string | null;
}): string | null {
  const adds =
    SERVICE_FAULTS.includes(cause) ||
    !isKnown(failureCauseSchema.options, cause);
  return adds ? lastError : null;
}
