import {alertRuleChangeSchema, type AlertRule} from '@crewline/domain';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PriorityBadge} from '../../../components/basics/Badge';
import {IconButton} from '../../../components/basics/Button';
import {ChangeDialog} from '../../../components/dialogs/ChangeDialog';
import {Card} from '../../../components/layout/Card';
import {FieldError} from '../../../components/inputs/Labelled';
import {ListRow} from '../../../components/layout/ListRow';
import {Banner} from '../../../components/feedback/Banner';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {useRuleChanges} from '../../../hooks/data/useAlertRules';
import {useRuleSentence} from '../../../hooks/words/useRuleSentence';
import {useSave} from '../../../hooks/ui/useSave';
import {understandsRule} from '../../../lib/understood';
import {flawOf, formOf, type RuleScene} from '../ruleScene';

interface RuleCardProps {
  rule: AlertRule;
  scene: RuleScene;
  onOpen(): void;
}

export function RuleCard({rule, scene, onOpen}: RuleCardProps): ReactNode {
  const {t} = useTranslation('rules');
  const sentenceOf = useRuleSentence();
  const understood = understandsRule(rule, scene.forms);
  const sentence = understood ? sentenceOf(rule) : t('list.newer');
  const {changeRule, deleteRule} = useRuleChanges();
  const [deleting, setDeleting] = useState(false);
  const save = useSave({
    schema: alertRuleChangeSchema,
    send: change => changeRule(rule.id, change),
  });
  const flaw = useMemo(
    () => (rule.active && understood ? flawOf(scene, rule) : null),
    [scene, rule, understood],
  );

  return (
    <Card
      role="group"
      aria-label={sentence}
      title={formOf(scene, rule)?.name ?? t('when.anyForm')}
      aside={<PriorityBadge priority={rule.priority} />}>
      <ListRow title={sentence} onPress={onOpen} />
      {flaw && (
        <Banner icon={TriangleAlert} fill="high" message={t(`flaw.${flaw}`)} />
      )}
      <View className="-mb-2 flex-row items-center gap-4 border-t border-line pt-2">
        <View className="flex-1">
          <SwitchRow
            title={t(rule.active ? 'list.on' : 'list.off')}
            value={rule.active}
            disabled={save.busy || !understood}
            onChange={active => save.submit({active})}
          />
        </View>
        <IconButton
          icon={Trash}
          label={t('delete.action')}
          disabled={!understood}
          onPress={() => setDeleting(true)}
        />
      </View>
      {deleting && (
        <ChangeDialog
          destructive
          words={{
            title: t('delete.title'),
            message: t('delete.message', {sentence}),
            confirm: t('delete.confirm'),
            done: t('delete.done'),
          }}
          make={() => deleteRule(rule.id)}
          onClose={() => setDeleting(false)}
        />
      )}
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
