import type {AlertRule, AlertRuleContent} from '@crewline/domain';
import {useEffect, useEffectEvent, useState} from 'react';
import {sameJson} from '../../api/json';
import {useRuleChanges} from '../../hooks/data/useAlertRules';
import {useSave, type Save} from '../../hooks/ui/useSave';
import {useLanguage} from '../../hooks/words/useLanguage';
import {editsTo, NEW_RULE, typedRuleSchema} from './ruleForm';
import type {RuleScene} from './ruleScene';

export interface RuleDraft {
  scene: RuleScene;
  rule: AlertRuleContent;
  change(part: Partial<AlertRuleContent>): void;
  save: Save<AlertRuleContent>;
  unsaved: boolean;
}

export function useRuleDraft(
  scene: RuleScene,
  saved: AlertRule | undefined,
  onSaved: () => void,
): RuleDraft {
  const language = useLanguage();
  const {addRule, changeRule} = useRuleChanges();
  const [opened] = useState(saved ?? NEW_RULE);
  const [rule, setRule] = useState(opened);
  const [done, setDone] = useState(false);
  const save = useSave({
    schema: typedRuleSchema(scene.forms, language),
    send: values =>
      saved ? changeRule(saved.id, editsTo(opened, values)) : addRule(values),
    onSaved: () => setDone(true),
  });

  // A render later, when the leave guard has stood down.
  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (done) finish();
  }, [done]);

  return {
    scene,
    rule,
    save,
    unsaved: !done && !sameJson(rule, opened),
    change(part) {
      if (save.busy) return;
      setRule({...rule, ...part});
      save.reset();
    },
  };
}
