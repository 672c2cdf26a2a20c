import {sql} from 'kysely';
import type {Db} from '../../../server/src/db/database';

/**
 * Leaves these records as a dump would that was taken after so many of their events, and gives the ids
 * of those that changed. Restoring every table would take too long for thousands of schedules.
 */
export function loseSinceDump(
  db: Db,
  ids: string[],
  dumped: number,
): Promise<string[]> {
  return db.transaction().execute(async transaction => {
    await sql`select from submissions where id = any(${ids}) for update`.execute(
      transaction,
    );
    const {rows} = await sql<{id: string}>`
      with late as (
        delete from status_events where (submission_id, position) in (
          select submission_id, position from status_events where submission_id = any(${ids})
          order by position offset ${dumped}
        ) returning submission_id as id, action
      ),
      gone as (delete from submissions where id in (select id from late where action = 'submit') returning id),
      unsaid as (delete from comments where submission_id in (table gone)),
      unlinked as (delete from submission_media where submission_id in (table gone) returning media_key),
      erased as (delete from media where key in (table unlinked)),
      reopened as (
        update submissions set status = 'submitted', waiting_since = submitted_at
        where id in (select id from late except table gone)
      )
      select distinct id from late`.execute(transaction);
    return rows.map(({id}) => id);
  });
}
