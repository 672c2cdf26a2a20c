import {
  submissionFiltersSchema,
  type SubmissionFilters,
} from '@crewline/domain';
import {readParams} from '../../../navigation/readParams';

const schema = submissionFiltersSchema.omit({authorId: true});

export function readListParams(
  params?: object,
): Omit<SubmissionFilters, 'authorId'> {
  const read = readParams(schema, params);
  const {from, to, ...undated} = read;
  return from && to && from > to ? undated : read;
}
