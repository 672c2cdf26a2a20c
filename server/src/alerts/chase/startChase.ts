import {sql, type RawBuilder} from 'kysely';

/** Starts the chase of the submission that the statement's `record` query gives. */
export function startChaseQuery(firstOccasion: number): RawBuilder<unknown> {
  return sql`
    insert into chases (submission_id, org_id, priority, since, first_occasion)
    select id, org_id, priority, waiting_since, ${firstOccasion} from record`;
}
