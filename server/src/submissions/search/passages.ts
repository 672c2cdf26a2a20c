import {
  isWellbeingForm,
  matchIn,
  passagesOf,
  type Answers,
  type Search,
  type SearchMatch,
  type TemplateContent,
  type Written,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import type {SubmissionRow} from '../tables';

type LaterWords = Pick<Written, 'comments' | 'events' | 'tasks'>;

export function wordsOnArrival(
  {name, fields}: Pick<TemplateContent, 'name' | 'fields'>,
  answers: Answers,
): Written {
  return {templateName: name, fields, answers};
}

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
      ) as events,
      array(
        select json_build_object('text', text, 'events', array(
          select json_build_object('note', note) from task_events
          where task_id = tasks.id and note is not null order by position
        ))
        from tasks where submission_id = record order by created_at
      ) as tasks
    from unnest(${ids}::uuid[]) as record`.execute(db);
  return new Map(rows.map(({id, ...words}) => [id, words]));
}

/** The words that matched, by record. Those of wellbeing and confidential records stay off lists. */
export async function readMatches(
  services: Services,
  search: Search,
  rows: SubmissionRow[],
): Promise<Record<string, SearchMatch>> {
  const later = await readLaterWords(
    services.db,
    rows.map(({id}) => id),
  );
  const matches: Record<string, SearchMatch> = {};
  for (const row of rows) {
    const form = await formOf(services, row);
    if (row.confidential || isWellbeingForm(form.fields)) continue;
    const record = {...wordsOnArrival(form, row.answers), ...later.get(row.id)};
    const match = matchIn(search, passagesOf(record));
    if (match) matches[row.id] = match;
  }
  return matches;
}
