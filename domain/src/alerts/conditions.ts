import {findOption, isBlank, type Answer, type Answers} from '../answers';
import type {Field} from '../fields';
import {wordingOf} from '../options';
import {isAtLeast, PRIORITIES, type Priority} from '../priority';
import {foldForSearch} from '../text';
import type {AlertRule, AlertRuleContent, Condition} from '../wire/alerts';

/** What rules are tested against: checked answers, with the form version that they were written on. */
export interface FilledForm {
  templateId: string;
  fields: readonly Field[];
  defaultPriority: Priority;
  answers: Answers;
}

/** A rule that is not saved yet follows nothing, and goes by its words alone. */
export type TestedRule = AlertRuleContent & Pick<AlertRule, 'follows'>;

const YES_NO = new Map([
  ['yes', true],
  ['no', false],
]);

/** The value of an `equals` condition, written as an answer to its field would be. */
export function valueAsAnswer(
  {value}: Condition,
  field: Pick<Field, 'type'>,
): Answer {
  const text = String(value);
  switch (field.type) {
    case 'number':
    case 'scale':
      return Number(text);
    case 'yesNo':
      return YES_NO.get(foldForSearch(text)) ?? text;
    case 'multiChoice':
      return [text];
    default:
      return text;
  }
}

/** The level of a `priorityAtLeast` condition. */
export function conditionLevel({kind, value}: Condition): Priority | undefined {
  if (kind !== 'priorityAtLeast') return undefined;
  return findOption(PRIORITIES, value) as Priority | undefined;
}

/** The fields that a condition reads. `scaleAtMost` with no key reads every scale. */
export function testedFields(
  {kind, fieldKey}: Condition,
  fields: readonly Field[],
): Field[] {
  return testableFields(kind, fields).filter(
    ({key}) => key === fieldKey || (fieldKey === null && kind !== 'equals'),
  );
}

const TESTABLE_TYPES: Record<Condition['kind'], readonly Field['type'][]> = {
  always: [],
  equals: [
    'text',
    'longText',
    'number',
    'yesNo',
    'singleChoice',
    'multiChoice',
    'date',
    'time',
    'scale',
  ],
  scaleAtMost: ['scale'],
  priorityAtLeast: [],
};

/** The fields that a condition of this kind can name. */
export function testableFields<Question extends Field>(
  kind: Condition['kind'],
  fields: readonly Question[],
): Question[] {
  return fields.filter(({type}) => TESTABLE_TYPES[kind].includes(type));
}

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

/** The options that an `equals` rule tests, as this version of the field words them. */
export function testedOptions(
  rule: TestedRule,
  templateId: string,
  field: Field,
): string[] {
  const followed = (followedOptionIds(rule, templateId) ?? []).flatMap(
    id => wordingOf(field, id) ?? [],
  );
  if (followed.length > 0) return followed;
  const named = findOption(field.options, String(rule.condition.value));
  return named === undefined ? [] : [named];
}

function answerEquals(
  rule: TestedRule,
  {templateId, answers}: FilledForm,
  field: Field,
): boolean {
  const {condition} = rule;
  const answer = answers[field.key];
  if (isBlank(answer) || isBlank(condition.value)) return false;
  const typed = String(condition.value);
  switch (field.type) {
    case 'singleChoice':
    case 'multiChoice':
      return testedOptions(rule, templateId, field).some(option =>
        [answer].flat().includes(option),
      );
    case 'text':
    case 'longText':
      return foldForSearch(answer as string) === foldForSearch(typed);
    default:
      return answer === valueAsAnswer(condition, field);
  }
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
    case 'equals':
      return fieldsReadBy(rule, form).some(field =>
        answerEquals(rule, form, field),
      );
    case 'scaleAtMost':
      return fieldsReadBy(rule, form).some(({key}) => {
        const answer = form.answers[key];
        return typeof answer === 'number' && answer <= Number(condition.value);
      });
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
