import {checkCondition} from '../checkCondition';
import {testedFields} from '../conditions';
import type {Field} from '../fields';
import {optionIdOf, wordingOf} from '../options';
import {findOption, foldForSearch} from '../text';
import {
  followedOptionIds,
  isRuleQuestion,
  ruleAppliesTo,
  type TestedRule,
} from './conditions';

export interface FormHistory {
  id: string;
  status: 'draft' | 'published' | 'archived';
  fields: Field[];
  unpublished: {fields: Field[]} | null;
  /** The fields of every published version, newest first. */
  publishedFields: Field[];
}

/** One form's question, in each wording that it has had. */
interface Question {
  form: FormHistory;
  /** As the live version has it, or else the saved edits, or else the last version that asked it. */
  field: Field;
  /** In the live version and the saved edits. Empty once the question has gone. */
  current: Field[];
  all: Field[];
}

function questionsWithKey(
  rule: TestedRule,
  forms: readonly FormHistory[],
): Question[] {
  if (rule.condition.fieldKey === null) return [];
  const tested = (fields: Field[] = []): Field[] =>
    testedFields(rule.condition, fields);
  return forms
    .filter(({id}) => ruleAppliesTo(rule, id))
    .flatMap(form => {
      const current = [form, form.unpublished].flatMap(one =>
        tested(one?.fields),
      );
      const all = [...current, ...tested(form.publishedFields)];
      return all[0] ? {form, field: all[0], current, all} : [];
    });
}

/** Narrows a list by each test in turn, unless that would leave nothing. */
function preferring<Item>(
  items: Item[],
  ...tests: ((item: Item) => boolean)[]
): Item[] {
  return tests.reduce(
    (left, test) => (left.some(test) ? left.filter(test) : left),
    items,
  );
}

function isStillAsked({form, current}: Question): boolean {
  return form.status !== 'archived' && current.length > 0;
}

/** The different questions that a rule could mean by its key, its value and any `fieldLabel`. */
export function questionsMeant(
  rule: TestedRule,
  forms: readonly FormHistory[],
): string[] {
  const labels = preferring(
    questionsWithKey(rule, forms),
    ({form, current}) =>
      current.some(field =>
        isRuleQuestion({...rule, follows: []}, form.id, field),
      ),
    ({all}) =>
      all.some(
        field => !checkCondition(rule.condition, [field])['condition.value'],
      ),
    isStillAsked,
  ).map(({field: {label}}) => [foldForSearch(label), label] as const);
  return [...new Map(labels).values()];
}

function namedOptionId({condition}: TestedRule, {all}: Question): string[] {
  return all
    .flatMap(field => optionIdOf(field, String(condition.value)) ?? [])
    .slice(0, 1);
}

/**
 * The option that the rule tests, then any that it tested until the form dropped them: reports on
 * older versions may still be in an outbox.
 */
function optionsToFollow(
  rule: TestedRule,
  question: Question,
  keepsOption: boolean,
): string[] {
  const followed = followedOptionIds(rule, question.form.id) ?? [];
  const isOffered = (id: string, field = question.field): boolean =>
    wordingOf(field, id) !== undefined;
  const kept = followed
    .slice(0, 1)
    .filter(
      id => keepsOption && question.current.some(one => isOffered(id, one)),
    );
  return [
    ...new Set([
      ...(kept.length > 0 ? kept : namedOptionId(rule, question)),
      ...followed.filter(id => !isOffered(id, question.current.at(-1))),
    ]),
  ];
}

/**
 * Ties a rule to its question and option on each form that asks it, and brings its words up to
 * date. Run when a rule is saved and when a form is published, so that a report needs no history.
 */
export function followQuestion<Rule extends TestedRule>(
  rule: Rule,
  forms: readonly FormHistory[],
  beforeEdit: TestedRule = rule,
): Rule & TestedRule {
  if (rule.condition.fieldKey === null)
    return {...rule, fieldLabel: null, follows: []};
  const questions = questionsWithKey(rule, forms).filter(
    ({form, field, current}) =>
      [field, ...current].some(one => isRuleQuestion(rule, form.id, one)),
  );
  const {value} = rule.condition;
  // An edit to another of the option's wordings, on whichever form, still names it.
  const keepsOption =
    value === beforeEdit.condition.value ||
    questions.some(question =>
      namedOptionId(rule, question).some(
        id => id === followedOptionIds(rule, question.form.id)?.[0],
      ),
    );
  const follows = questions.map(question => ({
    templateId: question.form.id,
    type: question.field.type,
    optionIds: optionsToFollow(rule, question, keepsOption),
  }));

  const worded = preferring(questions, isStillAsked);
  const labels = worded.map(({field}) => field.label);
  const wordings = worded.flatMap(({form, current}) => {
    const [id] = followedOptionIds({...rule, follows}, form.id) ?? [];
    return current.flatMap(field => wordingOf(field, id) ?? []);
  });
  return {
    ...rule,
    follows,
    fieldLabel:
      findOption(labels, rule.fieldLabel) ??
      labels[0] ??
      rule.fieldLabel ??
      null,
    condition: {
      ...rule.condition,
      value: wordings.includes(String(value)) ? value : (wordings[0] ?? value),
    },
  };
}
