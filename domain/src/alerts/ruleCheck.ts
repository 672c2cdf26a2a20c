import {checkCondition} from '../checkCondition';
import type {Field} from '../fields';
import type {OrgChart} from '../orgChart';
import type {Problems} from '../problems';
import type {AlertRuleContent} from '../wire/alerts';
import {
  conditionsOn,
  fieldsReadBy,
  ruleAppliesTo,
  type TestedRule,
} from './conditions';

/** A rule with no channel or no recipient passes, since it still raises the priority. */
export function checkRule(
  chart: OrgChart,
  {condition, recipientMemberIds}: AlertRuleContent,
  fields: readonly Field[] | null,
): Problems {
  const problems = checkCondition(condition, fields);
  if (recipientMemberIds.some(id => !chart.person(id)))
    problems.recipientMemberIds = 'not_found';
  return problems;
}

/** Whether some answer on this version of a form satisfies a rule that tests a question. */
export function canMatch(
  rule: TestedRule,
  templateId: string,
  fields: readonly Field[],
): boolean {
  return fieldsReadBy(rule, {templateId, fields}).some(field =>
    conditionsOn(rule, templateId, field).some(
      worded => !checkCondition(worded, [field])['condition.value'],
    ),
  );
}

/** Active rules that a report on the old version could match, and one on the new version cannot. */
export function rulesBrokenBy<Rule extends TestedRule>(
  rules: readonly Rule[],
  templateId: string,
  oldFields: readonly Field[],
  newFields: readonly Field[],
): Rule[] {
  return rules.filter(
    rule =>
      rule.active &&
      ruleAppliesTo(rule, templateId) &&
      canMatch(rule, templateId, oldFields) &&
      !canMatch(rule, templateId, newFields),
  );
}
