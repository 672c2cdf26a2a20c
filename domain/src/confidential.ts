import type {OrgChart, RoleHolder} from './orgChart';
import type {Problem} from './problems';
import {canRead, RESPONDING_ROLES, type RecordPlace} from './scope';

/** A version of a form. One from before forms could be confidential has no such setting. */
interface Addressed {
  sendToUnitId?: string | null;
}

export function isConfidential({sendToUnitId}: Addressed): boolean {
  return Boolean(sendToUnitId);
}

/** Why confidential reports cannot be sent to a unit, or null when they can. */
export function sendToProblem(chart: OrgChart, unitId: string): Problem | null {
  const unit = chart.unit(unitId);
  if (!unit) return 'not_found';
  if (unit.archived) return 'archived';
  return chart.holders(unitId, RESPONDING_ROLES).length > 0
    ? null
    : 'nobody_to_act';
}

/**
 * The one unit that a report belongs to, or null when it is not confidential. The version that was
 * filled comes first, since its readers are the ones that the author was shown.
 */
export function confidentialUnitId(
  filled: Addressed | undefined,
  live: Addressed | undefined,
): string | null {
  return filled?.sendToUnitId ?? live?.sendToUnitId ?? null;
}

/** The person must not learn even that the record exists. */
export function isHiddenFrom(
  chart: OrgChart,
  person: RoleHolder,
  record: RecordPlace,
): boolean {
  return record.confidential === true && !canRead(chart, person, record);
}
