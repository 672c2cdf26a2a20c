import {
  checkRule,
  formReaches,
  previewRule,
  type AlertRuleContent,
  type Member,
  type OrgChart,
  type RulePreview,
  type Template,
  type Unit,
} from '@crewline/domain';

/** All that a rule refers to. */
export interface RuleScene {
  chart: OrgChart<Member>;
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
  return previewRule(
    scene.chart,
    rule,
    unitId,
    formOf(scene, rule)?.defaultPriority,
  );
}

/** Why a rule tells nobody as things stand. */
export function flawOf(
  scene: RuleScene,
  rule: AlertRuleContent,
): 'formNotLive' | 'outgrown' | 'reachesNobody' | null {
  const form = formOf(scene, rule);
  if (form?.status === 'draft' || form?.status === 'archived')
    return 'formNotLive';
  if (
    Object.keys(checkRule(scene.chart, rule, form?.fields ?? null)).length > 0
  )
    return 'outgrown';
  return unitsOf(scene, rule).every(
    ({id}) => previewFrom(scene, rule, id).reachesNobody,
  )
    ? 'reachesNobody'
    : null;
}
