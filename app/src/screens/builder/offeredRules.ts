import {
  checkCondition,
  followQuestion,
  ruleAppliesTo,
  type TemplateContent,
  type TemplateWithRules,
  type TestedRule,
} from '@crewline/domain';
import type {RuleForm} from '../../lib/ruleSentence';

/** What a new form starts with. Its id is chosen here, so that saving it twice adds it once. */
export type FormStart = TemplateWithRules & {id: string};

export interface OfferedRule extends TestedRule {
  /** Among the rules that the form started with. */
  place: number;
}

export function asDraft(id: string, content: TemplateContent): RuleForm {
  return {...content, id, status: 'draft', unpublished: null};
}

/** A new form's rules in the words that the form now has, without those whose question or answer it has lost. */
export function offeredRules(
  start: FormStart,
  edited: TemplateContent,
): OfferedRule[] {
  const follow = (rule: OfferedRule, content: TemplateContent): OfferedRule =>
    followQuestion(rule, [
      {...asDraft(start.id, content), publishedFields: []},
    ]);
  return start.alertRules
    .map((rule, place) => follow({...rule, place, templateId: start.id}, start))
    .map(rule => follow(rule, edited))
    .filter(
      ({condition}) =>
        Object.keys(checkCondition(condition, edited.fields)).length === 0,
    );
}

export function coversEveryFlag(
  rules: readonly TestedRule[],
  templateId: string,
): boolean {
  return rules.some(
    rule =>
      rule.active &&
      ruleAppliesTo(rule, templateId) &&
      rule.condition.kind === 'flagged' &&
      rule.condition.fieldKey === null,
  );
}
