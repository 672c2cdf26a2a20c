import {PRIORITIES, type Trends, type TrendsQuery} from '@crewline/domain';
import type {Caller} from '../http/authentication';
import type {Services} from '../services';
import {
  allOf,
  filteredUnits,
  inOrganisation,
  isAmong,
  passesFilters,
  touches,
} from '../submissions/read/conditions';
import {reachOf} from '../submissions/read/units';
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
  const {from, to, mondays} = trendRange(query, today);
  const inRange = passesFilters(caller, {from, to});
  const inScope = allOf(
    inOrganisation(caller),
    touches(reachOf(caller).reads),
    isAmong('originUnitId', filteredUnits(caller, query)),
    passesFilters(caller, {templateId: query.templateId}),
  );

  const [tallies, backlog, published] = await Promise.all([
    readTallies(db, allOf(inScope, inRange), organisation.timeZone),
    readBacklog(db, inScope),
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
