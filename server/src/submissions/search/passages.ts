import type {Searchable} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';

type LaterWords = Pick<Searchable, 'comments' | 'events'>;

/** What has been written in each record since it arrived. */
export async function readLaterWords(
  db: Db,
  ids: string[],
): Promise<Map<string, LaterWords>> {
  const {rows} = await sql<LaterWords & {id: string}>`
    select record as id,
      array(
        select json_build_object('text', text) from comments where submission_id = record order by position
      ) as comments,
      array(
        select json_build_object('note', note) from status_events
        where submission_id = record and note is not null order by position
      ) as events
    from unnest(${ids}::uuid[]) as record`.execute(db);
  return new Map(rows.map(({id, ...words}) => [id, words]));
}
