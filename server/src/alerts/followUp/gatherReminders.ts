import {NEWS_CHANNELS} from '@crewline/domain';
import {sql} from 'kysely';
import {secondsAfter} from '../../clock';
import type {Services} from '../../services';
import {CLOCK_TOLERANCE_SECONDS} from '../rewind';
import {isUnlisted} from './taskEvents';

/** A record that cannot be reviewed holds up its organisation's messages no longer than this. */
const PATIENCE_SECONDS = 30 * 60;

/**
 * Queues one message for each person's reminders, once all of their organisation's records that were due
 * have been reviewed, by whichever process. It replaces their earlier reminders. True when it queued any.
 */
export async function gatherReminders({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Promise<boolean> {
  const now = clock.now();
  // The morning may have begun for another process, or since this one read its clock.
  const latestNow = secondsAfter(now, CLOCK_TOLERANCE_SECONDS);
  const {rows: ready} = await sql<{orgId: string}>`
    select org_id from (select org_id, min(at) from reminders where not gathered group by org_id) first
    where min <= ${secondsAfter(now, -PATIENCE_SECONDS)}
      or not exists (select from alert_timers where org_id = first.org_id and due_at <= least(min, ${latestNow}))`.execute(
    db,
  );
  for (const {orgId} of ready)
    await sql`
      with gathered as (
        update reminders set gathered = true where org_id = ${orgId} and not gathered
        returning member_id, day, (select confidential from submissions where id = submission_id)
      ),
      morning as (select member_id, day, bool_and(confidential) is true as confidential from gathered group by member_id, day),
      earlier as (
        delete from reminders using morning
        where reminders.member_id = morning.member_id and reminders.day < morning.day and gathered
      )
      insert into deliveries (id, org_id, member_id, day, kind, channel, priority, at, due_at, dismissed)
      select gen_random_uuid(), ${orgId}, member_id, day, 'reminders', channel, 'low', ${now}, ${now},
        ${isUnlisted(sql`confidential`)}
      from morning, unnest(${NEWS_CHANNELS}::text[]) channel
      on conflict do nothing`.execute(db);
  return ready.length > 0;
}
