import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import type {ScreenProps} from '../../navigation/routes';
import {ChaseCard} from './components/ChaseCard';
import {RuleCard} from './components/RuleCard';
import {useRuleScene} from './useRuleScene';

export function AlertRules({navigation}: ScreenProps<'AlertRules'>): ReactNode {
  const {t} = useTranslation('rules');
  const {scene, queries} = useRuleScene();
  const open = (id: string): void => navigation.navigate('AlertRule', {id});

  return (
    <InnerScreen
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      footer={
        scene && (
          <Button
            icon={Plus}
            label={t('list.add')}
            className="grow"
            onPress={() => open('new')}
          />
        )
      }>
      {scene ? (
        <>
          {scene.rules.length === 0 && (
            <EmptyState
              icon={BellRing}
              title={t('list.emptyTitle')}
              hint={t('list.emptyHint')}
            />
          )}
          {scene.rules.map(rule => (
            <RuleCard
              key={rule.id}
              rule={rule}
              scene={scene}
              onOpen={() => open(rule.id)}
            />
          ))}
          <ChaseCard />
        </>
      ) : (
        <NotLoaded queries={queries} />
      )}
    </InnerScreen>
  );
}
