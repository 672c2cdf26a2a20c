import {
  addDays,
  type Priority,
  type SubmissionFilters,
  type Trends,
  type TrendsQuery,
} from '@crewline/domain';

export interface ListsBehind extends Record<
  'total' | 'open' | 'waiting' | 'responded' | 'closed',
  SubmissionFilters
> {
  week(monday: string): SubmissionFilters;
  wellbeing(monday: string): SubmissionFilters;
  form(templateId: string): SubmissionFilters;
  unit(originUnitId: string): SubmissionFilters;
  priority(priority: Priority): SubmissionFilters;
}

/** For each figure, the list that holds just the records that it was taken from. */
export function listsBehind(
  {unitId, templateId}: TrendsQuery,
  {from, to}: Trends,
): ListsBehind {
  const ofAnyAge = {counted: 'reports', unitId, templateId} as const;
  const total = {...ofAnyAge, from, to};
  // A range can begin and end in the middle of a week.
  function week(monday: string): SubmissionFilters {
    const sunday = addDays(monday, 6);
    return {
      ...total,
      from: monday > from ? monday : from,
      to: sunday < to ? sunday : to,
    };
  }
  return {
    total,
    open: {...ofAnyAge, stage: 'unresolved'},
    waiting: {...ofAnyAge, stage: 'waiting'},
    responded: {...total, counted: 'responded'},
    closed: {...total, counted: 'closed'},
    week,
    wellbeing: monday => ({...week(monday), counted: 'wellbeing'}),
    form: id => ({...total, templateId: id}),
    unit: id => ({...total, unitId: undefined, originUnitId: id}),
    priority: priority => ({...total, priority}),
  };
}
