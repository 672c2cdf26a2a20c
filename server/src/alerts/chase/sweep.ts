import {reassignmentOf, type Custody, type Dormancy} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import {tryEach} from '../../loops';
import type {Directory} from '../../organisations/directory';
import type {Services} from '../../services';
import {chainDigest, wakeTimers} from './timers';

const BATCH = 10;

type Place = Omit<Custody, 'hops' | 'waiting'>;

/** The places, each shared by any number of open records, that those records have to leave. */
async function placesToLeave(
  db: Db,
  {chart, organisation}: Directory,
): Promise<Place[]> {
  const archived = chart.units.filter(unit => unit.archived).map(({id}) => id);
  const places = sql`select status, handler_id, unit_id, origin_unit_id from submissions`;
  const {rows} = await sql<Place>`
    ${places} where org_id = ${organisation.id}
      and (status in ('acknowledged', 'escalated') or (status = 'submitted' and unit_id <> origin_unit_id))
    union
    ${places} where org_id = ${organisation.id} and waiting_since is not null
      and origin_unit_id = any(${archived}) and status = 'submitted'`.execute(
    db,
  );
  // Further hops only choose where a record goes, never whether.
  return rows.filter(place =>
    reassignmentOf(chart, {
      ...place,
      waiting: place.handlerId === null,
      hops: place.status === 'escalated' ? 1 : 0,
    }),
  );
}

async function sweep(
  db: Db,
  directory: Directory,
  dormancy: Dormancy | null,
  now: Date,
): Promise<void> {
  const {revision, organisation, chart} = directory;
  const orgId = organisation.id;
  const places = await placesToLeave(db, directory);
  if (places.length > 0) {
    await sql`
      insert into alert_timers (submission_id, org_id, priority, since, due_at, dormancy)
      select id, org_id, priority, ${now}, ${now}, ${dormancy}
      from submissions,
        json_to_recordset(${JSON.stringify(places)})
          as place (status status, "handlerId" uuid, "unitId" uuid, "originUnitId" uuid)
      where origin_unit_id = "originUnitId" and submissions.status = place.status
        and unit_id = "unitId" and handler_id is not distinct from "handlerId"
        and (handler_id is not null or waiting_since is not null)
      order by id
      on conflict (submission_id) do update set due_at = excluded.due_at, priority = excluded.priority`.execute(
      db,
    );
  }
  const leavers = chart.people.filter(({active}) => !active).map(({id}) => id);
  await wakeTimers(
    sql`org_id = ${orgId} and (
      chain not in (${chainDigest(directory)}, ${organisation.timeZone})
      or submission_id in (select submission_id from tasks where state = 'open' and owner_id = any(${leavers}))
    )`,
    now,
  ).execute(db);
  await db
    .insertInto('alertSweeps')
    .values({orgId, revision})
    .onConflict(conflict => conflict.column('orgId').doUpdateSet({revision}))
    .execute();
}

/** Makes due the records that a change to their organisation may concern. True when it found one that changed. */
export async function sweepChangedOrganisations({
  db,
  directories,
  clock,
}: Services): Promise<boolean> {
  const changed = await db
    .selectFrom('organisations')
    .leftJoin('alertSweeps', 'orgId', 'id')
    .select(['id', 'organisations.revision'])
    .select(
      sql<boolean>`org_id is not null and alert_sweeps.revision is null`.as(
        'isUpgraded',
      ),
    )
    .whereRef(
      'organisations.revision',
      'is distinct from',
      'alertSweeps.revision',
    )
    .limit(BATCH)
    .execute();
  await tryEach(changed, async ({id, revision, isUpgraded}) =>
    sweep(
      db,
      await directories.at(id, revision),
      isUpgraded ? 'inherited' : null,
      clock.now(),
    ),
  );
  return changed.length > 0;
}
