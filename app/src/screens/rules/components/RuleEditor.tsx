import type {AlertRule} from '@crewline/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Copy from 'lucide-react-native/icons/copy';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {InnerScreen} from '../../../components/layout/InnerScreen';
import {FieldError} from '../../../components/inputs/Labelled';
import {LeaveGuard} from '../../../components/dialogs/LeaveGuard';
import {Banner} from '../../../components/feedback/Banner';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {showToast} from '../../../components/feedback/Toasts';
import {useRuleSentence} from '../../../hooks/words/useRuleSentence';
import {understandsRule} from '../../../lib/understood';
import {useIsDesk} from '../../../themes/useIsDesk';
import type {RuleScene} from '../ruleScene';
import {useRuleDraft} from '../useRuleDraft';
import {ReachCard} from './ReachCard';
import {ThenCard} from './ThenCard';
import {WhenCard} from './WhenCard';

interface RuleEditorProps {
  scene: RuleScene;
  /** Undefined for a new rule. */
  saved: AlertRule | undefined;
  onDone(): void;
}

export function RuleEditor({scene, saved, onDone}: RuleEditorProps): ReactNode {
  const {t} = useTranslation('rules');
  const isDesk = useIsDesk();
  const sentenceOf = useRuleSentence();
  const draft = useRuleDraft(scene, saved, () => {
    showToast(t('editor.saved'));
    onDone();
  });
  const {rule, change, save} = draft;
  const sentence = sentenceOf(rule);
  const isRepeated = draft.others.some(
    other =>
      other.templateId === rule.templateId &&
      understandsRule(other, scene.forms) &&
      sentenceOf(other) === sentence,
  );

  return (
    <InnerScreen
      wide={isDesk}
      title={t(saved ? 'editor.title' : 'list.add')}
      footer={
        <View className="flex-1 gap-2">
          {isRepeated && (
            <Banner icon={Copy} fill="high" message={t('editor.repeated')} />
          )}
          <FieldError message={save.errorBeyond()} />
          <Button
            label={t('editor.save')}
            busy={save.busy}
            onPress={() => save.submit(rule)}
          />
        </View>
      }>
      <View className={isDesk ? 'flex-row gap-2.5' : 'gap-2.5'}>
        <View className={isDesk ? 'w-3/5 gap-2.5' : 'gap-2.5'}>
          <WhenCard {...draft} />
          <ThenCard {...draft} />
        </View>
        <View className={isDesk ? 'flex-1 gap-2.5' : 'gap-2.5'}>
          <Banner icon={BellRing} message={sentence} />
          <ReachCard scene={scene} rule={rule} />
          <Card>
            <SwitchRow
              title={t('editor.active')}
              detail={t('editor.activeHint')}
              value={rule.active}
              onChange={active => change({active})}
            />
          </Card>
        </View>
      </View>
      <LeaveGuard unsaved={draft.unsaved} />
    </InnerScreen>
  );
}
