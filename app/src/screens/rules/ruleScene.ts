import {
  canMatch,
  formReaches,
  previewRule,
  ruleAppliesTo,
  testsAnswers,
  type AlertRuleContent,
  type Chain,
  type RulePreview,
  type Template,
  type TestedRule,
  type Unit,
} from '@crewline/domain';

/** All that a rule refers to. */
export interface RuleScene extends Chain {
  forms: Template[];
}

export function formOf(
  {forms}: RuleScene,
  rule: AlertRuleContent,
): Template | undefined {
  return forms.find(({id}) => id === rule.templateId);
}

/** The live units whose reports the rule can match, parents first. */
export function unitsOf(scene: RuleScene, rule: AlertRuleContent): Unit[] {
  const given = formOf(scene, rule)?.unitIds ?? [];
  return scene.chart
    .subtree(null)
    .filter(
      ({id, archived}) =>
        !archived &&
        (given.length === 0 || formReaches(scene.chart, given, id)),
    );
}

export function previewFrom(
  scene: RuleScene,
  rule: AlertRuleContent,
  unitId: string,
): RulePreview {
  const {defaultPriority, sendToUnitId} = formOf(scene, rule) ?? {};
  return previewRule(scene, rule, unitId, defaultPriority, sendToUnitId);
}

/** Why a rule tells nobody as things stand. */
export function flawOf(
  scene: RuleScene,
  rule: TestedRule,
):
  | 'formNotLive'
  | 'outgrown'
  | 'notAsked'
  | 'nothingFlagged'
  | 'reachesNobody'
  | null {
  const form = formOf(scene, rule);
  if (form?.status === 'draft' || form?.status === 'archived')
    return 'formNotLive';
  const isAsked = scene.forms.some(
    ({id, status, fields}) =>
      (form || status === 'published') &&
      ruleAppliesTo(rule, id) &&
      canMatch(rule, id, fields),
  );
  if (testsAnswers(rule.condition.kind) && !isAsked) {
    if (rule.condition.kind === 'flagged') return 'nothingFlagged';
    return form ? 'outgrown' : 'notAsked';
  }
  return unitsOf(scene, rule).every(
    ({id}) => previewFrom(scene, rule, id).reachesNobody,
  )
    ? 'reachesNobody'
    : null;
}
