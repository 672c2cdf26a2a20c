import type {SubmissionFilters} from '@crewline/domain';
import type * as z from 'zod';

/** An address may be cut off or mistyped, so whatever the server would refuse is left out. */
export function readParams<Filters extends SubmissionFilters>(
  {shape}: z.ZodType<Filters> & {shape: Record<string, z.ZodType>},
  params: object = {},
): Filters {
  const given = new Map(Object.entries(params));
  return Object.fromEntries(
    Object.entries(shape).flatMap(([name, schema]) => {
      const value = schema.safeParse(given.get(name)).data;
      return value ? [[name, value]] : [];
    }),
  ) as Filters;
}
