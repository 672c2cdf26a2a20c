import {isDeepStrictEqual} from 'node:util';
import {
  checkRule,
  findOption,
  followedOptionIds,
  followQuestion,
  questionsMeant,
  ruleAppliesTo,
  type AlertRule,
  type AlertRuleContent,
  type FormHistory,
} from '@crewline/domain';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {ApiError, notFound, refuseFields} from '../http/errors';
import {changeOrganisation} from '../organisations/changeOrganisation';
import {readFormHistories} from './queries';

function readFormsFor(
  db: Db,
  {member}: Caller,
  rules: readonly AlertRule[],
): Promise<FormHistory[]> {
  const keys = rules.flatMap(({condition}) => condition.fieldKey ?? []);
  return readFormHistories(db, member.orgId, keys);
}

/** Settles which question a new or changed rule means. It keeps what it follows while that is the same one. */
function chooseQuestion(
  rule: AlertRule,
  forms: FormHistory[],
  before?: AlertRule,
): AlertRule {
  const labels = questionsMeant(rule, forms);
  // A PATCH may carry the whole rule, with the label as it once read.
  const named = rule.fieldLabel !== before?.fieldLabel && rule.fieldLabel;
  const keepsKey = before?.condition.fieldKey === rule.condition.fieldKey;
  if (keepsKey && before.fieldLabel && !findOption(labels, named))
    return {...rule, fieldLabel: before.fieldLabel};
  if (named) return {...rule, follows: []};
  if (labels.length > 1) {
    const choices = labels.map(label => `“${label}”`).join(' or ');
    throw refuseFields(
      {'condition.fieldKey': 'ambiguous_question'},
      'invalid_values',
      new Map([['condition.fieldKey', `give fieldLabel as ${choices}`]]),
    );
  }
  return {...rule, fieldLabel: labels[0] ?? null, follows: []};
}

/** Edits that are not published yet count too, so a rule can be ready for them. */
function requireWorkable(
  {directory}: Caller,
  rule: AlertRule,
  forms: FormHistory[],
): void {
  const form = forms.find(({id}) => id === rule.templateId);
  if (rule.templateId && !form) throw refuseFields({templateId: 'not_found'});
  const checks = [form, form?.unpublished ?? form].map(content =>
    checkRule(directory.chart, rule, content?.fields ?? null),
  );
  if (checks.every(problems => Object.keys(problems).length > 0))
    throw refuseFields(checks[0] ?? {});
}

async function storeRule(db: Db, rule: AlertRule): Promise<AlertRule> {
  const content = {
    templateId: rule.templateId,
    condition: JSON.stringify(rule.condition),
    fieldLabel: rule.fieldLabel,
    follows: JSON.stringify(rule.follows),
    priority: rule.priority,
    channels: [...new Set(rule.channels)],
    recipientMemberIds: [...new Set(rule.recipientMemberIds)],
    recipientRoles: [...new Set(rule.recipientRoles)],
    active: rule.active,
  };
  const stored = await db
    .insertInto('alertRules')
    .values({id: rule.id, orgId: rule.orgId, ...content})
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(content)
        .where('alertRules.orgId', '=', rule.orgId)
        .where('alertRules.deleted', '=', false),
    )
    .returningAll()
    .executeTakeFirst();
  if (!stored) throw new ApiError('id_taken', 'This id has been used.');
  return stored;
}

/** Checks and stores a rule, within a change to the organisation. */
export async function saveRule(
  transaction: Db,
  caller: Caller,
  given: AlertRule,
  before?: AlertRule,
): Promise<AlertRule> {
  const forms = await readFormsFor(transaction, caller, [given]);
  const rule = followQuestion(
    chooseQuestion(given, forms, before),
    forms,
    before,
  );
  requireWorkable(caller, rule, forms);
  return storeRule(transaction, rule);
}

/** Brings the rules that can match a form up to the version just published, and returns them. */
export async function followPublished(
  transaction: Db,
  caller: Caller,
  templateId: string,
): Promise<AlertRule[]> {
  const rules = caller.directory.rules.filter(rule =>
    ruleAppliesTo(rule, templateId),
  );
  const forms = await readFormsFor(transaction, caller, rules);
  const followed = [];
  for (const rule of rules) {
    // Another form's draft may yet become something else, so it joins when it is published.
    const next = followQuestion(
      rule,
      forms.filter(({id}) => id === templateId || followedOptionIds(rule, id)),
    );
    if (!isDeepStrictEqual(next, rule)) await storeRule(transaction, next);
    followed.push(next);
  }
  return followed;
}

export function addRule(
  db: Db,
  admin: Caller,
  {id = crypto.randomUUID(), ...content}: AlertRuleContent & {id?: string},
): Promise<AlertRule> {
  const {orgId} = admin.member;
  return changeOrganisation(
    db,
    admin,
    async (transaction, caller) =>
      caller.directory.rules.find(rule => rule.id === id) ??
      saveRule(transaction, caller, {...content, id, orgId}),
  );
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
    return isDeepStrictEqual(rule, {...present, active: false})
      ? storeRule(transaction, rule)
      : saveRule(transaction, caller, rule, present);
  });
}

/** The row stays, so that deliveries still name a rule and a late repeat of its `POST` cannot bring it back. */
export function deleteRule(db: Db, admin: Caller, id: string): Promise<void> {
  return changeOrganisation(db, admin, async transaction => {
    await transaction
      .updateTable('alertRules')
      .set({deleted: true})
      .where('orgId', '=', admin.member.orgId)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('alert rule'));
  });
}
