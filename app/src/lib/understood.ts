import {
  alertRuleSchema,
  canRead,
  CONDITION_KINDS,
  conditionLevel,
  FIELD_TYPES,
  isKnown,
  ROLES,
  templateSchema,
  type AlertRule,
  type Field,
  type OrgChart,
  type RecordPlace,
  type RoleHolder,
  type Template,
} from '@crewline/domain';
import type * as z from 'zod';
import {survives} from '../api/http/loose';
import {fieldOfRule} from './ruleSentence';

// A newer server sends values that this release has never met. These say what it can still do with them.

const FORM_STATUSES = templateSchema.shape.status.options;

/** `canRead`, where a role that is newer than this app may read too. */
export function mayRead(
  chart: OrgChart,
  {id, roles}: RoleHolder,
  record: RecordPlace,
): boolean {
  const assumed = roles.map(held =>
    isKnown(ROLES, held.role) ? held : {...held, role: 'leader' as const},
  );
  return canRead(chart, {id, roles: assumed}, record);
}

/** Even an optional question counts, because a rule may alert on its answer. */
export function canFill(form: {fields: Field[]; status?: string}): boolean {
  return (
    (form.status === undefined || isKnown(FORM_STATUSES, form.status)) &&
    form.fields.every(
      ({type, showIf}) =>
        isKnown(FIELD_TYPES, type) &&
        (!showIf || isKnown(CONDITION_KINDS, showIf.kind)),
    )
  );
}

export function understandsForm(form: Template): boolean {
  return savesWhole(templateSchema, form);
}

export function understandsRule(
  rule: AlertRule,
  forms: readonly Template[],
): boolean {
  const {condition} = rule;
  const field = fieldOfRule(rule, forms);
  return (
    savesWhole(alertRuleSchema, rule) &&
    (condition.kind !== 'priorityAtLeast' ||
      conditionLevel(condition) !== undefined) &&
    (!field || isKnown(FIELD_TYPES, field.type))
  );
}

/** The parts that the schema names hold nothing that it would refuse or drop. A PATCH leaves any others alone. */
function savesWhole(schema: z.ZodObject, item: object): boolean {
  const {data} = schema.safeParse(item);
  return (
    data !== undefined &&
    Object.entries(item).every(
      ([key, part]) => !(key in data) || survives(part, data[key]),
    )
  );
}
