import {
  alertSchema,
  allowedActions,
  createOrgChart,
  pageOf,
  RESPONDING_ROLES,
  submissionSchema,
  type Submission,
} from '@crewline/domain';
import {isRefusal} from '../../api/http/apiError';
import {UNITS} from '../cache/queries';
import type {DutyMember} from './dutyPerson';

/** What an alarm's button does, and to the record as it then stood. */
export interface Offer {
  record: Submission;
  action: 'acknowledge' | 'take';
}

interface Finding extends Pick<Submission, 'waiting'> {
  /** Who has it, where the member may know that. */
  handler?: {id: string | null; name: string | null};
  offer?: Offer;
}

const alertPageSchema = pageOf(alertSchema);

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
  return action && {record, action};
}

/** Asks the server how an alarm's record stands. */
export async function lookUp(
  member: DutyMember,
  id: string,
  before: Offer | undefined,
): Promise<Finding> {
  const {api} = member;
  try {
    const record = await api.get({
      schema: submissionSchema,
      path: `/submissions/${id}`,
    });
    if (!record.waiting)
      return {
        waiting: false,
        handler: {id: record.handlerId, name: record.handlerName},
      };
    const unchanged =
      before?.record.updatedAt === record.updatedAt &&
      before.record.unitId === record.unitId;
    return {
      waiting: true,
      offer: unchanged ? before : await offerOn(record, member),
    };
  } catch (error) {
    if (!isRefusal(error, 'access_denied')) throw error;
    // A rule can name someone who may not read the record.
    const {items} = await api.get({schema: alertPageSchema, path: '/alerts'});
    return {
      waiting: items.find(alert => alert.submissionId === id)?.waiting ?? true,
    };
  }
}
