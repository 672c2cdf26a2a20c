import {isBlank, type Answer} from './answers';
import type {Field} from './fields';
import {isFlagged} from './flags';
import {PRIORITIES, type Priority} from './priority';
import {findOption, foldForSearch} from './text';
import {isKnown} from './wire/common';
import {CONDITION_KINDS, type Condition} from './wire/conditions';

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

/** The fields that a condition reads. With no key, `scaleAtMost` and `flagged` read every field that they can. */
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
  flagged: ['yesNo', 'singleChoice', 'multiChoice'],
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

function canTest(kind: Condition['kind'], {type, flagged}: Field): boolean {
  if (kind === 'flagged' && !flagged?.length) return false;
  return isKnown(CONDITION_KINDS, kind) && TESTABLE_TYPES[kind].includes(type);
}

/** Whether a condition of this kind is about answers, and not about the report as a whole. */
export function testsAnswers(
  kind: Condition['kind'],
): kind is 'flagged' | 'equals' | 'scaleAtMost' {
  return kind !== 'always' && kind !== 'priorityAtLeast';
}

/** The fields that a condition of this kind can name. */
export function testableFields<Question extends Field>(
  kind: Condition['kind'],
  fields: readonly Question[],
): Question[] {
  return fields.filter(field => canTest(kind, field));
}

function answerEquals(
  condition: Condition,
  field: Field,
  answer: Answer,
): boolean {
  if (isBlank(condition.value)) return false;
  const typed = String(condition.value);
  switch (field.type) {
    case 'singleChoice':
    case 'multiChoice': {
      const option = findOption(field.options, typed);
      return [answer].flat().some(chosen => chosen === option);
    }
    case 'text':
    case 'longText':
      return foldForSearch(answer as string) === foldForSearch(typed);
    default:
      return answer === valueAsAnswer(condition, field);
  }
}

/** The one test of a checked answer, behind both alert rules and follow-up questions. */
export function answerMeets(
  condition: Condition,
  field: Field,
  answer: Answer | undefined,
): boolean {
  if (answer === undefined || !canTest(condition.kind, field)) return false;
  if (condition.kind === 'flagged') return isFlagged(field, answer);
  if (condition.kind === 'equals')
    return answerEquals(condition, field, answer);
  return typeof answer === 'number' && answer <= Number(condition.value);
}
