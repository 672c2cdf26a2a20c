import {
  alertSchema,
  allowedActions,
  createOrgChart,
  pageOf,
  RESPONDING_ROLES,
  submissionSchema,
  type Submission,
} from '@crewline/domain';
import * as z from 'zod';
import {isRefusal, signInEnded} from '../../api/http/apiError';
import {UNITS} from '../cache/queries';
import {recordLabelSchema} from '../outbox/commands/command';
import type {Account} from '../people/session';
import type {DutyMember, DutyPerson, RecordPush} from './dutyPerson';

/** What an alarm's button does, and to the record as it then stood. */
export const offerSchema = z.object({
  record: recordLabelSchema.extend({
    unitId: z.string(),
    handlerId: z.string().nullable(),
    updatedAt: z.string(),
  }),
  action: z.enum(['acknowledge', 'take']),
});
export type Offer = z.infer<typeof offerSchema>;

interface Finding extends Pick<Submission, 'waiting'> {
  /** Who has it, where the member may know that. */
  handler?: {isThem: boolean; name: string | null};
  offer?: Offer;
}

export const alertPageSchema = pageOf(alertSchema);

async function offerOn(
  record: Submission,
  {api, membership}: DutyMember,
): Promise<Offer | undefined> {
  const {schema, path, query} = UNITS;
  const {items: units} = await api.get({schema, path, query});
  // Whether an admin may act depends on everyone else's roles, which the record's screen has.
  const roles = membership.roles.filter(({role}) =>
    RESPONDING_ROLES.includes(role),
  );
  const action = allowedActions(
    createOrgChart(units, []),
    {id: membership.memberId, roles},
    record,
  ).find(one => one === 'acknowledge' || one === 'take');
  return action && offerSchema.parse({record, action});
}

async function readRecord(
  member: DutyMember,
  id: string,
  before: Offer | undefined,
): Promise<Finding> {
  const record = await member.api.get({
    schema: submissionSchema,
    path: `/submissions/${id}`,
  });
  if (!record.waiting) {
    const isThem = record.handlerId === member.membership.memberId;
    return {waiting: false, handler: {isThem, name: record.handlerName}};
  }
  const unchanged =
    before?.record.updatedAt === record.updatedAt &&
    before.record.unitId === record.unitId;
  return {
    waiting: true,
    offer: unchanged ? before : await offerOn(record, member),
  };
}

async function readAlerts(
  {client}: Account,
  {orgId, submissionId}: RecordPush,
): Promise<Finding> {
  const path = `/orgs/${orgId}/alerts`;
  const {items} = await client.get({schema: alertPageSchema, path});
  const alert = items.find(one => one.submissionId === submissionId);
  return {waiting: alert?.waiting ?? true};
}

export function unlessDenied(error: unknown): undefined {
  if (!isRefusal(error, 'access_denied')) throw error;
}

/** A confidential record is unknown to someone who can no longer read it. */
function unlessHidden(error: unknown): Finding | undefined {
  return isRefusal(error, 'not_found') ? {waiting: false} : unlessDenied(error);
}

/**
 * Asks the server how an alarm's record stands. A rule can name someone who may not read it,
 * and nothing waits for someone who has left its organisation.
 */
export async function lookUp(
  person: DutyPerson,
  push: RecordPush,
  before?: Offer,
): Promise<Finding> {
  const account = person.account();
  if (!account) throw signInEnded();
  // No event tells of joining another organisation.
  if (!person.memberIn(push.orgId)) await person.refresh();
  const member = person.memberIn(push.orgId);
  return (
    (member &&
      (await readRecord(member, push.submissionId, before).catch(
        unlessHidden,
      ))) ??
    (await readAlerts(account, push).catch(unlessDenied)) ?? {waiting: false}
  );
}
