import type {Answers} from '../answers';
import {answerMeets, conditionLevel, testedFields} from '../conditions';
import type {Field} from '../fields';
import {wordingOf} from '../options';
import {isAtLeast, type Priority} from '../priority';
import {foldForSearch} from '../text';
import type {AlertRule, AlertRuleContent} from '../wire/alerts';
import type {Condition} from '../wire/conditions';

/** What rules are tested against: checked answers, with the form version that they were written on. */
export interface FilledForm {
  templateId: string;
  fields: readonly Field[];
  defaultPriority: Priority;
  answers: Answers;
}

/** A rule that is not saved yet follows nothing, and goes by its words alone. */
export type TestedRule = AlertRuleContent & Pick<AlertRule, 'follows'>;

/** Whether a field with the rule's key is the rule's question. Unrelated forms can share a key. */
export function isRuleQuestion(
  rule: TestedRule,
  templateId: string,
  {label}: Field,
): boolean {
  if (rule.templateId !== null || !rule.fieldLabel) return true;
  return (
    followedOptionIds(rule, templateId) !== undefined ||
    foldForSearch(label) === foldForSearch(rule.fieldLabel)
  );
}

/** Undefined when the rule does not follow its question on this form. */
export function followedOptionIds(
  {follows}: TestedRule,
  templateId: string,
): string[] | undefined {
  return follows?.find(form => form.templateId === templateId)?.optionIds;
}

/** A rule's condition as this version of the field words it: one for each option that the rule follows. */
export function conditionsOn(
  rule: TestedRule,
  templateId: string,
  field: Field,
): Condition[] {
  const {condition} = rule;
  const followed = (followedOptionIds(rule, templateId) ?? [])
    .flatMap(id => wordingOf(field, id) ?? [])
    .map(value => ({...condition, value}));
  return followed.length > 0 ? followed : [condition];
}

/** The fields that a rule reads on this version of a form. */
export function fieldsReadBy(
  rule: TestedRule,
  {templateId, fields}: Pick<FilledForm, 'templateId' | 'fields'>,
): Field[] {
  return testedFields(rule.condition, fields).filter(field =>
    isRuleQuestion(rule, templateId, field),
  );
}

function conditionHolds(
  rule: TestedRule,
  form: FilledForm,
  priority: Priority,
): boolean {
  const {condition} = rule;
  switch (condition.kind) {
    case 'always':
      return true;
    case 'flagged':
    case 'equals':
    case 'scaleAtMost':
      return fieldsReadBy(rule, form).some(field =>
        conditionsOn(rule, form.templateId, field).some(worded =>
          answerMeets(worded, field, form.answers[field.key]),
        ),
      );
    case 'priorityAtLeast': {
      const level = conditionLevel(condition);
      return level !== undefined && isAtLeast(priority, level);
    }
  }
}

export function highestPriority(first: Priority, rest: Priority[]): Priority {
  return rest.reduce(
    (highest, next) => (isAtLeast(highest, next) ? highest : next),
    first,
  );
}

/** A raised priority can satisfy more rules, so they are tried again until it settles. */
export function matchRules<Rule extends TestedRule>(
  rules: readonly Rule[],
  form: FilledForm,
): {priority: Priority; matched: Rule[]} {
  const candidates = rules.filter(
    rule => rule.active && ruleAppliesTo(rule, form.templateId),
  );
  let priority = form.defaultPriority;
  for (;;) {
    const matched = candidates.filter(rule =>
      conditionHolds(rule, form, priority),
    );
    const raised = highestPriority(
      priority,
      matched.map(rule => rule.priority),
    );
    if (raised === priority) return {priority, matched};
    priority = raised;
  }
}

export function ruleAppliesTo(
  rule: AlertRuleContent,
  templateId: string,
): boolean {
  return rule.templateId === null || rule.templateId === templateId;
}
