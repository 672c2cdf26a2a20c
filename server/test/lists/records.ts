import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import type {Submission, TemplateContent} from '@crewline/domain';
import {parse} from 'csv-parse/sync';
import {sql} from 'kysely';
import type {Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import type {
  ServerAccess,
  TestPerson,
} from '../../../test/support/organisation';
import {indexRecords} from '../../src/submissions/search/entries';
import {wordsOnArrival} from '../../src/submissions/search/passages';
import type {SubmissionRow} from '../../src/submissions/tables';

export type Given = Partial<SubmissionRow>;
type Placed = Given &
  Pick<SubmissionRow, 'orgId' | 'templateId' | 'authorId' | 'originUnitId'>;
type Query = Record<string, string>;

/** Stores records as they are given, in states and at times that would take many calls to reach. */
export async function storeRecords(
  server: ServerAccess,
  records: Placed[],
): Promise<SubmissionRow[]> {
  // Otherwise the check that follows a change to the organisation could move them.
  const unswept = server.database.db
    .selectFrom('organisations')
    .select('revision')
    .except(server.database.db.selectFrom('alertSweeps').select('revision'));
  while (await unswept.executeTakeFirst()) await delay(10);

  const rows = records.map((given, index): SubmissionRow => {
    const at =
      given.submittedAt ??
      new Date(
        server.clock.now().getTime() - records.length + index,
      ).toISOString();
    const status = given.status ?? 'submitted';
    return {
      id: randomUUID(),
      number: null,
      templateVersion: 1,
      unitId: given.originUnitId,
      handlerId: null,
      createdAt: at,
      filledAt: at,
      submittedAt: at,
      updatedAt: at,
      waitingSince: status === 'submitted' ? at : null,
      respondedAt: null,
      closedAt: null,
      priority: 'low',
      status,
      overdue: false,
      clockSuspect: false,
      confidential: false,
      filedItself: false,
      wellbeing: null,
      contentHash: Buffer.alloc(0),
      answers: {what: 'Loose rock'},
      ...given,
    };
  });
  const {db} = server.database;
  const stored = await db
    .insertInto('submissions')
    .values(
      rows.map(row => ({
        ...row,
        number: sql<number>`nextval(record_numbers(${row.orgId}))`,
        answers: JSON.stringify(row.answers),
      })),
    )
    .returningAll()
    .returning(
      sql<TemplateContent>`(
        select content from template_versions
        where template_id = submissions.template_id and version = template_version
      )`.as('form'),
    )
    .execute();
  await indexRecords(
    db,
    stored.map(({id, form, answers}) => ({
      id,
      ...wordsOnArrival(form, answers),
    })),
  );
  return stored;
}

/** By default the worker's hazard reports for Crew 4, oldest first. Gives their ids. */
export async function addRecords(
  server: ServerAccess,
  company: Company,
  records: Given[],
): Promise<string[]> {
  const rows = await storeRecords(
    server,
    records.map(given => ({
      orgId: company.id,
      templateId: company.hazard.id,
      authorId: company.worker.id,
      originUnitId: company.units.crew,
      ...given,
    })),
  );
  return rows.map(({id}) => id);
}

/** Follows the cursors to the end. */
export async function listedIds(
  person: TestPerson,
  query: Query = {},
  betweenPages?: () => Promise<unknown>,
): Promise<string[]> {
  const ids: string[] = [];
  const search = new URLSearchParams(query);
  for (;;) {
    const page = await ok(person.org.get(`/submissions?${search}`));
    ids.push(...page.items.map(({id}: Submission) => id));
    if (!page.nextCursor) return ids;
    search.set('cursor', page.nextCursor);
    await betweenPages?.();
  }
}

export async function exported(
  person: TestPerson,
  query: Query = {},
): Promise<Record<string, string>[]> {
  const csv = await ok(
    person.org.get(`/submissions.csv?${new URLSearchParams(query)}`),
  );
  return parse(csv, {bom: true, columns: true});
}

export async function exportedIds(
  person: TestPerson,
  query: Query = {},
): Promise<unknown[]> {
  return (await exported(person, query)).map(row => row.ID);
}
