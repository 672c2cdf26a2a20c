import {isDeepStrictEqual} from 'node:util';
import {
  checkRule,
  type AlertRule,
  type AlertRuleContent,
  type Field,
} from '@crewline/domain';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {notFound, refuseFields} from '../http/errors';
import {changeOrganisation} from '../organisations/changeOrganisation';
import {readTemplates} from '../templates/queries';

/** The live version's fields, then those of edits not yet published, so a rule can be ready for them. */
async function readFieldSets(
  db: Db,
  orgId: string,
  templateId: string,
): Promise<Field[][]> {
  const [template] = await readTemplates(db, {orgId, id: templateId});
  if (!template) throw refuseFields({templateId: 'not_found'});
  return [template, template.unpublished ?? template].map(form => form.fields);
}

async function requireWorkable(
  db: Db,
  {directory}: Caller,
  rule: AlertRule,
): Promise<void> {
  const fieldSets = rule.templateId
    ? await readFieldSets(db, rule.orgId, rule.templateId)
    : [null];
  const checks = fieldSets.map(fields =>
    checkRule(directory.chart, rule, fields),
  );
  if (checks.every(problems => Object.keys(problems).length > 0))
    throw refuseFields(checks[0] ?? {});
}

function saveRule(db: Db, rule: AlertRule): Promise<AlertRule> {
  const content = {
    templateId: rule.templateId,
    condition: JSON.stringify(rule.condition),
    priority: rule.priority,
    channels: [...new Set(rule.channels)],
    recipientMemberIds: [...new Set(rule.recipientMemberIds)],
    recipientRoles: [...new Set(rule.recipientRoles)],
    active: rule.active,
  };
  return db
    .insertInto('alertRules')
    .values({id: rule.id, orgId: rule.orgId, ...content})
    .onConflict(conflict => conflict.column('id').doUpdateSet(content))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function addRule(
  db: Db,
  admin: Caller,
  content: AlertRuleContent,
): Promise<AlertRule> {
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const rule = {
      ...content,
      id: crypto.randomUUID(),
      orgId: caller.member.orgId,
    };
    await requireWorkable(transaction, caller, rule);
    return saveRule(transaction, rule);
  });
}

export function changeRule(
  db: Db,
  admin: Caller,
  id: string,
  change: Partial<AlertRuleContent>,
): Promise<AlertRule> {
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const present = caller.directory.rules.find(rule => rule.id === id);
    if (!present) throw notFound('alert rule');
    const rule = {...present, ...change};
    // A rule that its form has outgrown can always be switched off.
    const onlySwitchesOff = isDeepStrictEqual(rule, {
      ...present,
      active: false,
    });
    if (!onlySwitchesOff) await requireWorkable(transaction, caller, rule);
    return saveRule(transaction, rule);
  });
}
