import {hash} from 'node:crypto';
import {
  holdsAnyRole,
  isNews,
  READING_ROLES,
  type AlertPlan,
  type Dormancy,
  type FollowUpPlan,
  type Reminded,
  type Wait,
} from '@crewline/domain';
import {sql, type RawBuilder, type Selectable} from 'kysely';
import type {Directory} from '../../organisations/directory';
import type {AlertTables, DeliveryRow} from '../tables';

export type TimerRow = Selectable<AlertTables['alertTimers']>;

const digests = new WeakMap<Directory, string>();

/** Changes with whatever can bring a step forward, so that a worker's new name wakes no timer. */
export function chainDigest(directory: Directory): string {
  const {chart, organisation} = directory;
  const digest =
    digests.get(directory) ??
    hash(
      'sha1',
      JSON.stringify([
        organisation.chaseSeconds,
        organisation.timeZone,
        chart.units.map(({id, parentId}) => [id, parentId]),
        chart.people
          .filter(person => holdsAnyRole(person, READING_ROLES))
          .map(({id, active, roles, optIn}) => [id, active, roles, optIn]),
      ]),
    );
  digests.set(directory, digest);
  return digest;
}

/** A record without a timer is not being chased. */
export function waitOf(
  timer: TimerRow | undefined,
  deliveries: DeliveryRow[],
): Wait | Dormancy | null {
  if (!timer) return null;
  if (timer.dormancy) return timer.dormancy;
  return {
    deliveries: deliveries.filter(
      ({occasion, kind}) => occasion >= timer.firstOccasion && !isNews(kind),
    ),
    sinceMs: Date.parse(timer.since),
    hasStepped: timer.hasStepped,
  };
}

export function quietCountOf(timer: TimerRow | undefined): Reminded | null {
  return timer?.quietSince
    ? {atMs: Date.parse(timer.quietSince), steps: timer.quietSteps}
    : null;
}

export type TimerSetting = Pick<TimerRow, 'dueAt' | 'chain'>;

/** Null when the plans need no timer. Only the time zone can bring a reminder forward. */
export function timerFor(
  directory: Directory,
  alerts: AlertPlan,
  followUp?: FollowUpPlan,
): TimerSetting | null {
  const times = [alerts, followUp].flatMap(plan => plan?.lookAgainMs ?? []);
  if (!alerts.wait && times.length === 0) return null;
  return {
    dueAt: times.length > 0 ? new Date(Math.min(...times)).toISOString() : null,
    chain: alerts.wait
      ? chainDigest(directory)
      : directory.organisation.timeZone,
  };
}

/** For a statement whose `record` query gives new submissions, each with its `timer` as JSON. */
export const START_TIMERS = sql`
  insert into alert_timers (submission_id, org_id, priority, since, due_at, chain)
  select id, org_id, priority, waiting_since, (timer ->> 'dueAt')::timestamptz, timer ->> 'chain'
  from record where timer is not null`;

/** Makes these timers due. Locked in one order, as another process may be waking the same ones. */
export function wakeTimers(
  which: RawBuilder<unknown>,
  now: Date,
): RawBuilder<unknown> {
  return sql`
    update alert_timers set due_at = least(due_at, ${now})
    where submission_id = any(array(
      select submission_id from alert_timers where ${which} order by submission_id for update
    ))`;
}
