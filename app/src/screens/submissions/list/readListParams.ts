import {
  submissionFiltersSchema,
  type SubmissionFilters,
} from '@crewline/domain';

const {shape} = submissionFiltersSchema.omit({authorId: true});

/** An address may be cut off or mistyped, so whatever the server would refuse is left out. */
export function readListParams(
  params: object = {},
): Omit<SubmissionFilters, 'authorId'> {
  const given = new Map(Object.entries(params));
  const read: SubmissionFilters = Object.fromEntries(
    Object.entries(shape).flatMap(([name, schema]) => {
      const value = schema.safeParse(given.get(name)).data;
      return value ? [[name, value]] : [];
    }),
  );
  const {from, to, ...undated} = read;
  return from && to && from > to ? undated : read;
}
