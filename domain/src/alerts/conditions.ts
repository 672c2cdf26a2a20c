import {findOption, isBlank, type Answer, type Answers} from '../answers';
import type {Field} from '../fields';
import {isAtLeast, PRIORITIES, type Priority} from '../priority';
import {foldForSearch} from '../text';
import type {AlertRuleContent, Condition} from '../wire/alerts';

/** What rules are tested against: checked answers, with the form version that they were written on. */
export interface FilledForm {
  templateId: string;
  fields: readonly Field[];
  defaultPriority: Priority;
  answers: Answers;
}

const YES_NO = new Map([
  ['yes', true],
  ['no', false],
]);

/** The value of an `equals` condition, written as an answer to its field would be. */
export function valueAsAnswer({value}: Condition, field: Field): Answer {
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
export function testableFields(
  kind: Condition['kind'],
  fields: readonly Field[],
): Field[] {
  return fields.filter(({type}) => TESTABLE_TYPES[kind].includes(type));
}

function answerEquals(
  condition: Condition,
  field: Field,
  answer: Answer | undefined,
): boolean {
  if (isBlank(answer) || isBlank(condition.value)) return false;
  const typed = String(condition.value);
  switch (field.type) {
    case 'singleChoice':
    case 'multiChoice':
      return [answer].flat().includes(findOption(field.options, typed));
    case 'text':
    case 'longText':
      return foldForSearch(answer as string) === foldForSearch(typed);
    default:
      return answer === valueAsAnswer(condition, field);
  }
}

function conditionHolds(
  condition: Condition,
  {fields, answers}: FilledForm,
  priority: Priority,
): boolean {
  switch (condition.kind) {
    case 'always':
      return true;
    case 'equals':
      return testedFields(condition, fields).some(field =>
        answerEquals(condition, field, answers[field.key]),
      );
    case 'scaleAtMost':
      return testedFields(condition, fields).some(({key}) => {
        const answer = answers[key];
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
export function matchRules<Rule extends AlertRuleContent>(
  rules: readonly Rule[],
  form: FilledForm,
): {priority: Priority; matched: Rule[]} {
  const candidates = rules.filter(
    rule => rule.active && ruleAppliesTo(rule, form.templateId),
  );
  let priority = form.defaultPriority;
  for (;;) {
    const matched = candidates.filter(rule =>
      conditionHolds(rule.condition, form, priority),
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
