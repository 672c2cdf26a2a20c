import {randomUUID} from 'node:crypto';
import {
  inExactTerms,
  type Action,
  type NewAlertRule,
  type NewEvent,
  type Submission,
  type SubmissionDetail,
} from '@crewline/domain';
import {sql} from 'kysely';
import {expect, onTestFinished} from 'vitest';
import type {Company} from '../../../test/support/company';
import {ok, type Reply} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';
import type {RecordingSender} from '../../../test/support/recordingSenders';
import type {TestServer} from '../../../test/support/server';
import {IS_LEASED} from '../../src/alerts/queue/claim';

/** Acts on the record as the person last saw it. */
export function act(
  by: TestPerson,
  record: Pick<Submission, 'id' | 'unitId'>,
  action: Action,
  more: Partial<NewEvent> = {},
): Promise<Reply> {
  return by.org.post(`/submissions/${record.id}/events`, {
    id: randomUUID(),
    action,
    fromUnitId: record.unitId,
    ...more,
  });
}

/** By default every report is critical, and the leader gets an email. */
export function addRule(
  company: Company,
  rule: Partial<NewAlertRule> = {},
): Promise<string> {
  return company.addRule({
    condition: {kind: 'always'},
    priority: 'critical',
    channels: ['email'],
    recipientRoles: ['leader'],
    ...rule,
  });
}

export function detailOf(
  company: Company,
  record: {id: string},
): Promise<SubmissionDetail> {
  return ok(company.admin.org.get(`/submissions/${record.id}`));
}

/** A line for each occasion and member, such as `chase Ravi Nair: email push sms`, whatever became of the messages. */
export async function toldOf(
  company: Company,
  record: {id: string},
): Promise<string[]> {
  const detail = await detailOf(company, record);
  const deliveries = [
    ...detail.deliveries.map(inExactTerms),
    ...detail.skipped,
  ].sort(
    (a, b) =>
      a.occasion - b.occasion ||
      a.memberName.localeCompare(b.memberName) ||
      a.channel.localeCompare(b.channel),
  );
  const lines = new Map<string, string>();
  for (const {occasion, kind, memberName, channel} of deliveries) {
    const key = `${occasion} ${memberName}`;
    lines.set(key, `${lines.get(key) ?? `${kind} ${memberName}:`} ${channel}`);
  }
  return [...lines.values()];
}

/** Waits until the arrival's deliveries, in the order of their channels' names, look like this. */
export async function expectArrival(
  company: Company,
  record: {id: string},
  deliveries: object[],
): Promise<void> {
  await expect
    .poll(async () =>
      (await detailOf(company, record)).deliveries.filter(
        ({kind}) => kind === 'arrival',
      ),
    )
    .toMatchObject(deliveries);
}

export async function readAllPages(
  person: TestPerson,
  path: string,
): Promise<{id: string}[]> {
  const items = [];
  let next = path;
  for (;;) {
    const page = await ok(person.org.get(next));
    items.push(...page.items);
    if (!page.nextCursor) return items;
    next = `${path}&cursor=${page.nextCursor}`;
  }
}

/** Waits until the server has done all that is due. */
export async function settled(server: TestServer): Promise<void> {
  async function unfinished(): Promise<unknown[]> {
    server.tick();
    const asked = server.clock.now();
    const {rows} = await sql<{work: string; dueAt: string | null}>`
      select work, min(due_at) as due_at from (
        select 'sweep', ${asked}::timestamptz from organisations left join alert_sweeps on org_id = id
        where organisations.revision is distinct from alert_sweeps.revision
        union all
        select 'timer', case when since > ${asked} then ${asked} else due_at end from alert_timers
        union all
        select 'reminder', ${asked} from reminders where not gathered
        union all
        select channel, case when (day is not null and tried_at is null) or ${IS_LEASED} then ${asked} else due_at end
        from deliveries where state = 'pending'
      ) works (work, due_at) group by work`.execute(server.database.db);
    // Work that ended while the query was on its way has made the next due later than `asked`.
    const answered = server.clock.now().toISOString();
    return rows.filter(({dueAt}) => dueAt !== null && dueAt <= answered);
  }
  await expect.poll(unfinished, {interval: 15, timeout: 30_000}).toEqual([]);
  await server.atRest();
}

/** Lets time pass, stopping wherever the server has something to do. */
export async function pass(
  server: TestServer,
  {minutes}: {minutes: number},
): Promise<void> {
  const {clock, database} = server;
  const end = new Date(clock.now().getTime() + minutes * 60_000);
  await settled(server);
  while (clock.now() < end) {
    const {rows} = await sql<{next: string}>`
      select least(
        ${end},
        (select min(due_at) from alert_timers),
        (select min(due_at) from deliveries where state = 'pending')
      ) as next`.execute(database.db);
    // What comes due within a few seconds is taken together.
    const nextMs = Math.min(
      Date.parse(rows[0]!.next) + 4000,
      end.getTime() + 1,
    );
    clock.advance({
      seconds: Math.max(nextMs - clock.now().getTime(), 0) / 1000,
    });
    await settled(server);
  }
}

/** Fails every message until the test ends, or until what it gives is called. */
export function refuse<Message>(
  sender: RecordingSender<Message>,
  error = new Error('Down'),
): () => void {
  const mend = () => void (sender.handOver = () => Promise.resolve());
  sender.handOver = () => Promise.reject(error);
  onTestFinished(mend);
  return mend;
}
