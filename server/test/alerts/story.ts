import {randomUUID} from 'node:crypto';
import type {
  Action,
  NewAlertRule,
  NewEvent,
  Submission,
  SubmissionDetail,
} from '@crewline/domain';
import {expect} from 'vitest';
import type {Company} from '../../../test/support/company';
import {ok, type Reply} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';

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

/** A line for each occasion and member, such as `chase Ravi Nair: email push sms`. */
export async function toldOf(
  company: Company,
  record: {id: string},
): Promise<string[]> {
  const {deliveries} = await detailOf(company, record);
  deliveries.sort(
    (a, b) =>
      a.occasion - b.occasion || a.memberName.localeCompare(b.memberName),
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
