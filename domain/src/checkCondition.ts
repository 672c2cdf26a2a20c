import {isBlank, readAnswer} from './answers';
import {
  conditionLevel,
  testedFields,
  testsAnswers,
  valueAsAnswer,
} from './conditions';
import type {Field} from './fields';
import type {Problem, Problems} from './problems';
import type {Condition} from './wire/conditions';

function fieldProblem(
  condition: Condition,
  fields: readonly Field[] | null,
): Problem | undefined {
  const {kind, fieldKey} = condition;
  if (!testsAnswers(kind)) return undefined;
  if (kind === 'equals' && fieldKey === null) return 'required';
  if (!fields || testedFields(condition, fields).length > 0) return undefined;
  const exists = fields.some(({key}) => key === fieldKey);
  if (kind === 'flagged' && (exists || fieldKey === null))
    return 'nothing_flagged';
  return exists ? 'wrong_field_type' : 'unknown_field';
}

function valueProblem(
  condition: Condition,
  fields: readonly Field[] | null,
): Problem | undefined {
  if (condition.kind === 'always' || condition.kind === 'flagged')
    return undefined;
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
      const reading = readAnswer(field, valueAsAnswer(condition, field), 0);
      return 'problem' in reading ? reading.problem : undefined;
    }
  }
}

/** What stops a condition from matching, keyed by its path. `fields` is null for a rule on any form. */
export function checkCondition(
  condition: Condition,
  fields: readonly Field[] | null,
  path = 'condition.',
): Problems {
  const problems: Problems = {};
  const ofField = fieldProblem(condition, fields);
  const ofValue = valueProblem(condition, fields);
  if (ofField) problems[`${path}fieldKey`] = ofField;
  if (ofValue) problems[`${path}value`] = ofValue;
  return problems;
}
