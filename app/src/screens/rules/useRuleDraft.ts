import type {AlertRule, AlertRuleContent, TestedRule} from '@crewline/domain';
import {useEffect, useEffectEvent, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {sameJson} from '../../api/json';
import {useAlertRules, useRuleChanges} from '../../hooks/data/useAlertRules';
import {useSave, type Save} from '../../hooks/ui/useSave';
import {useLanguage} from '../../hooks/words/useLanguage';
import {editsTo, NEW_RULE, typedRuleSchema} from './ruleForm';
import type {RuleScene} from './ruleScene';
import {useUnsavedState} from '../../hooks/ui/useUnsavedState';

export interface RuleDraft {
  scene: RuleScene;
  rule: TestedRule;
  change(part: Partial<TestedRule>): void;
  save: Save<AlertRuleContent>;
  unsaved: boolean;
  /** The saved rules besides this one. */
  others: AlertRule[];
}

export function useRuleDraft(
  scene: RuleScene,
  saved: AlertRule | undefined,
  onSaved: () => void,
): RuleDraft {
  const language = useLanguage();
  const rules = useAlertRules().data ?? [];
  const {addRule, changeRule} = useRuleChanges();
  const [opened] = useUnsavedState('opened', saved ?? NEW_RULE);
  const [rule, setRule] = useUnsavedState<TestedRule>('rule', opened);
  const [newId] = useUnsavedState('id', () => uuid());
  const [done, setDone] = useState(false);
  const save = useSave({
    schema: typedRuleSchema(scene.forms, language),
    async send(values) {
      if (saved) return changeRule(saved.id, editsTo(opened, values));
      // After a lost reply, this gives the rule as it was first sent.
      const added = await addRule({...values, id: newId});
      const since = editsTo(added, values);
      return Object.keys(since).length > 0 ? changeRule(newId, since) : added;
    },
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
    others: rules.filter(({id}) => id !== (saved?.id ?? newId)),
    unsaved: !done && !sameJson(rule, opened),
    change(part) {
      if (save.busy) return;
      setRule({...rule, ...part});
      save.reset();
    },
  };
}
