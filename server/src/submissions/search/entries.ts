import {textsOf, wordsOf, type Written} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../../db/database';

// PostgreSQL refuses an entry of a megabyte, and that must never refuse a report or a comment.
const MOST_LETTERS_AT_ONCE = 100_000;
const FULL_ENTRY_BYTES = 400_000;

/** Each different word once, with spaces between. */
export function wordList(texts: readonly string[]): string {
  const words = new Set<string>();
  for (const text of texts)
    for (const word of wordsOf(text)) words.add(word.text);
  const list = [...words].join(' ');
  return list.length > MOST_LETTERS_AT_ONCE
    ? list.slice(0, list.lastIndexOf(' ', MOST_LETTERS_AT_ONCE))
    : list;
}

/** Indexes records. `source` gives each one's whole row as `stored`, and its `wordList` as `words`. */
export function insertEntries(
  source: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    insert into search_entries (submission_id, origin_unit_id, unit_id, author_id, submitted_at, words)
    select (stored).id, (stored).origin_unit_id, (stored).unit_id, (stored).author_id, (stored).submitted_at,
      array_to_tsvector(shelved(stored, search_marks(stored) || ' ' || words))
    from ${source}`;
}

/** For records that are stored already. */
export async function indexRecords(
  db: Db,
  records: (Written & {id: string})[],
): Promise<void> {
  const entries = records.map(record => ({
    id: record.id,
    words: wordList(textsOf(record)),
  }));
  await insertEntries(sql`
    json_to_recordset(${JSON.stringify(entries)}) as entry (id uuid, words text)
    join submissions stored using (id)`).execute(db);
}

/** Lets a record be found by more words. The transaction must hold the record's lock. */
export async function addWords(
  transaction: Db,
  submissionId: string,
  text: string,
): Promise<void> {
  await sql`
    update search_entries set words = words || array_to_tsvector(shelved(submissions, ${wordList([text])}))
    from submissions
    where id = ${submissionId} and submission_id = id
      and octet_length(words::text) < ${FULL_ENTRY_BYTES}`.execute(transaction);
}
