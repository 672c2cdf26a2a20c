import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {UpdateNeeded} from '../../components/feedback/UpdateNeeded';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {understandsRule} from '../../lib/understood';
import type {ScreenProps} from '../../navigation/routes';
import {RuleEditor} from './components/RuleEditor';
import {useRuleScene} from './useRuleScene';

export function AlertRule({
  route,
  navigation,
}: ScreenProps<'AlertRule'>): ReactNode {
  const {t} = useTranslation(['rules', 'common']);
  const {scene, queries} = useRuleScene();
  const {id} = route.params;
  const saved = scene?.rules.find(rule => rule.id === id);

  if (scene && (saved ? understandsRule(saved, scene.forms) : id === 'new'))
    return (
      <RuleEditor
        key={id}
        scene={scene}
        saved={saved}
        onDone={() => navigation.popTo('AlertRules')}
      />
    );
  return (
    <InnerScreen title={t('editor.title')}>
      {saved ? (
        <UpdateNeeded to="change" />
      ) : scene ? (
        <EmptyState
          icon={SearchX}
          title={t('editor.missing')}
          hint={t('common:errors.not_found')}
        />
      ) : (
        <NotLoaded queries={queries} />
      )}
    </InnerScreen>
  );
}
