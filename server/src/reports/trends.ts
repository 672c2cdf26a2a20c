import {
  PRIORITIES,
  type SubmissionFilters,
  type Trends,
  type TrendsQuery,
} from '@crewline/domain';
import type {Caller} from '../http/authentication';
import type {Services} from '../services';
import {isListed, type Condition} from '../submissions/read/conditions';
import {localTimeWriter} from './localTime';
import {readPublishedForms} from './publishedForms';
import {readBacklog, readTallies, type Tally} from './trendQueries';
import {trendRange} from './trendRange';

function largestFirst(
  tally: Tally,
  nameOf: (id: string) => string | undefined,
): Trends['byUnit'] {
  return Object.entries(tally ?? {})
    .map(([id, count]) => ({id, name: nameOf(id) ?? '', count}))
    .sort(
      (one, other) =>
        other.count - one.count || one.name.localeCompare(other.name),
    );
}

/** A long range in a large organisation reads every record in it. */
const LONGEST_COUNT_MS = 20_000;

export async function readTrends(
  services: Services,
  caller: Caller,
  query: TrendsQuery,
): Promise<Trends> {
  const {database, clock} = services;
  const db = database.allowing(LONGEST_COUNT_MS);
  const {organisation, chart} = caller.directory;
  const today = localTimeWriter(organisation.timeZone)(clock.now()).slice(
    0,
    10,
  );
  const {unitId, templateId} = query;
  const {from, to, mondays} = trendRange(query, today);
  // Counted by the list's own conditions, so that a figure and the list behind it agree.
  const listed = (filters: SubmissionFilters): Condition =>
    isListed(caller, {counted: 'reports', unitId, templateId, ...filters});

  const [tallies, backlog, published] = await Promise.all([
    readTallies(db, listed({from, to}), organisation.timeZone),
    readBacklog(db, listed({view: 'open'}), listed({stage: 'waiting'})),
    readPublishedForms(services, organisation.id),
  ]);
  const {weeks, wellbeing, forms, units, priorities, ...overall} = tallies;

  return {
    from,
    to,
    ...overall,
    backlog,
    weeks: mondays.map(week => ({
      week,
      count: weeks?.[week] ?? 0,
      wellbeing: wellbeing?.[week] ?? null,
    })),
    byTemplate: largestFirst(
      forms,
      id => published.find(form => form.id === id)?.name,
    ),
    byUnit: largestFirst(units, id => chart.unit(id)?.name),
    byPriority: PRIORITIES.map(priority => ({
      priority,
      count: priorities?.[priority] ?? 0,
    })),
  };
}
