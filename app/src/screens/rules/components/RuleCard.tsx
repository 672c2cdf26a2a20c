import {alertRuleChangeSchema, type AlertRule} from '@crewline/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PriorityBadge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {FieldError} from '../../../components/Labelled';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {SwitchRow} from '../../../components/SwitchRow';
import {useRuleChanges} from '../../../hooks/alertRules';
import {useRuleSentence} from '../../../hooks/useRuleSentence';
import {useSave} from '../../../hooks/useSave';
import {flawOf, formOf, type RuleScene} from '../ruleScene';

interface RuleCardProps {
  rule: AlertRule;
  scene: RuleScene;
  onOpen(): void;
}

export function RuleCard({rule, scene, onOpen}: RuleCardProps): ReactNode {
  const {t} = useTranslation('rules');
  const sentence = useRuleSentence()(rule);
  const {changeRule} = useRuleChanges();
  const save = useSave({
    schema: alertRuleChangeSchema,
    send: change => changeRule(rule.id, change),
  });
  const flaw = useMemo(
    () => (rule.active ? flawOf(scene, rule) : null),
    [scene, rule],
  );

  return (
    <Card
      role="group"
      aria-label={sentence}
      title={formOf(scene, rule)?.name ?? t('when.anyForm')}
      aside={<PriorityBadge priority={rule.priority} />}>
      <ListRow title={sentence} onPress={onOpen} />
      {flaw && (
        <Notice icon={TriangleAlert} fill="high" message={t(`flaw.${flaw}`)} />
      )}
      <View className="-mb-2 border-t border-line pt-1">
        <SwitchRow
          title={t(rule.active ? 'list.on' : 'list.off')}
          value={rule.active}
          disabled={save.busy}
          onChange={active => save.submit({active})}
        />
      </View>
      <FieldError
        message={
          save.problemAt('condition.fieldKey') ||
          save.problemAt('condition.value')
            ? t('flaw.outgrown')
            : save.errorBeyond()
        }
      />
    </Card>
  );
}
