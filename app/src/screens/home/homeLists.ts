import type {SubmissionFilters} from '@crewline/domain';

// The lists that Home asks for. The benchmark of reconnects asks for the same.

/** Clean checks are only counted. */
export const RECENT_IN_MY_UNITS: SubmissionFilters = {filed: 'false'};

export function seriousList(
  stage: SubmissionFilters['stage'],
): SubmissionFilters & {limit: number} {
  return {stage, serious: 'true', limit: 6};
}
