import {checkAnswers, isBlank} from '../answers';
import {hasOptions, type Field} from '../fields';
import type {OrgChart} from '../orgChart';
import type {Problem, Problems} from '../problems';
import type {AlertRuleContent, Condition} from '../wire/alerts';
import {
  conditionLevel,
  fieldsReadBy,
  ruleAppliesTo,
  testedFields,
  testedOptions,
  valueAsAnswer,
  type TestedRule,
} from './conditions';

function fieldProblem(
  condition: Condition,
  fields: readonly Field[] | null,
): Problem | undefined {
  const {kind, fieldKey} = condition;
  if (kind === 'always' || kind === 'priorityAtLeast') return undefined;
  if (kind === 'equals' && fieldKey === null) return 'required';
  if (!fields || testedFields(condition, fields).length > 0) return undefined;
  return fields.some(({key}) => key === fieldKey)
    ? 'wrong_field_type'
    : 'unknown_field';
}

function valueProblem(
  condition: Condition,
  fields: readonly Field[] | null,
): Problem | undefined {
  if (condition.kind === 'always') return undefined;
  if (isBlank(condition.value)) return 'required';
  switch (condition.kind) {
    case 'priorityAtLeast':
      return conditionLevel(condition) ? undefined : 'not_an_option';
    case 'scaleAtMost': {
      const limit = Number(condition.value);
      if (!Number.isInteger(limit)) return 'invalid';
      if (limit < 1) return 'below_min';
      return limit > 5 ? 'above_max' : undefined;
    }
    case 'equals': {
      // A value that the form would refuse as an answer can never match.
      const [field] = testedFields(condition, fields ?? []);
      if (!field) return undefined;
      const answers = {[field.key]: valueAsAnswer(condition, field)};
      return checkAnswers([field], answers, 0).problems[field.key];
    }
  }
}

/** What stops a condition from matching, keyed by its path. `fields` is null for a rule on any form. */
export function checkCondition(
  condition: Condition,
  fields: readonly Field[] | null,
): Problems {
  const problems: Problems = {};
  const ofField = fieldProblem(condition, fields);
  const ofValue = valueProblem(condition, fields);
  if (ofField) problems['condition.fieldKey'] = ofField;
  if (ofValue) problems['condition.value'] = ofValue;
  return problems;
}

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
    hasOptions(field.type)
      ? testedOptions(rule, templateId, field).length > 0
      : !valueProblem(rule.condition, [field]),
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
